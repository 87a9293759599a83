import pytest

from tests.factories.text_boxes import build_text_box

FIRST_LINE = "Ingredients: Aqua, Glycerin, Dimethicone,"
MIDDLE_LINE = "Cetearyl Alcohol, Panthenol, Citric Acid,"
LAST_LINE = "Parfum, Limonene."
DIRECTIONS = "Apply to wet hair from roots to ends, then rinse well."


def test_a_fully_read_list_is_complete(read_lines):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, LAST_LINE, DIRECTIONS).outcome == "complete"


def test_a_list_with_one_unknown_name_is_complete(read_lines):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, "Zorbex, Limonene.").outcome == "complete"


def test_a_short_last_line_needs_no_period(read_lines):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, "Parfum").outcome == "complete"


def test_many_doubtful_names_make_a_list_partial(read_lines):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, "Prfm, Lmnne, Linalool.").outcome == "partial"


@pytest.mark.parametrize("name", ["Hydrolyzed Whea Protein", "Laureth-9O"])
def test_a_misread_name_that_a_family_rule_accepts_makes_a_list_partial(read_lines, name):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, f"{name}.").outcome == "partial"


def test_several_lost_commas_make_a_list_partial(read_lines):
    lines = [line.replace(",", "") for line in (FIRST_LINE, MIDDLE_LINE)]

    assert read_lines(*lines, LAST_LINE).outcome == "partial"


def test_a_missing_heading_makes_a_list_partial(read_lines):
    assert read_lines(MIDDLE_LINE, LAST_LINE).outcome == "partial"


def test_a_low_confidence_line_makes_a_list_partial(read_lines):
    doubtful_line = build_text_box(MIDDLE_LINE, row=1, confidence=0.85)

    assert read_lines(FIRST_LINE, doubtful_line, LAST_LINE).outcome == "partial"


def test_a_line_at_the_edge_of_the_frame_makes_a_list_partial(read_lines):
    cropped_line = build_text_box(MIDDLE_LINE, row=1, frame_distance=2)

    assert read_lines(FIRST_LINE, cropped_line, LAST_LINE).outcome == "partial"


def test_a_last_line_without_room_for_another_makes_a_list_partial(read_lines):
    last_line = build_text_box(LAST_LINE, row=2, frame_distance=20)

    assert read_lines(FIRST_LINE, MIDDLE_LINE, last_line).outcome == "partial"


def test_a_skipped_line_makes_a_list_partial(read_lines):
    assert read_lines(FIRST_LINE, "", MIDDLE_LINE, LAST_LINE).outcome == "partial"


def test_a_skipped_line_between_the_only_two_makes_a_list_partial(read_lines):
    assert read_lines(FIRST_LINE, "", LAST_LINE).outcome == "partial"


def test_a_gap_within_a_line_makes_a_list_partial(read_lines):
    after_gap = build_text_box("Citric Acid,", row=1, column=29)

    assert read_lines(FIRST_LINE, "Cetearyl Alcohol,", LAST_LINE, after_gap).outcome == "partial"


def test_a_line_that_ends_early_makes_a_list_partial(read_lines):
    assert read_lines(FIRST_LINE, "Cetearyl Alcohol,", LAST_LINE).outcome == "partial"


@pytest.mark.parametrize("last_line", ["Parfum,", "Parfum, Limo-", MIDDLE_LINE.rstrip(",")])
def test_an_unfinished_last_line_makes_a_list_partial(read_lines, last_line):
    assert read_lines(FIRST_LINE, last_line).outcome == "partial"


def test_names_in_a_second_column_make_a_list_partial(read_lines):
    second_column = build_text_box(MIDDLE_LINE, row=0, column=50)

    assert read_lines(FIRST_LINE, LAST_LINE, second_column).outcome == "partial"


def test_a_readable_list_out_of_focus_is_partial(read_lines):
    assert read_lines(FIRST_LINE, MIDDLE_LINE, LAST_LINE, sharpness=1.6).outcome == "partial"


def test_a_mostly_unknown_list_out_of_focus_is_blurred(read_lines):
    draft = read_lines("Ingredients: Aqua, Gtcrn, Dmthcn, Pnthnl, Prfm.", sharpness=1.4)

    assert draft.outcome == "blurred"


def test_a_list_read_with_low_confidence_is_blurred(read_lines):
    assert read_lines(build_text_box(FIRST_LINE, row=0, confidence=0.7)).outcome == "blurred"


def test_illegible_text_among_sharp_edges_is_blurred(read_lines):
    boxes = [build_text_box("Aci ocnu i nn nunm", row, confidence=0.6) for row in range(5)]

    assert read_lines(*boxes).outcome == "blurred"


def test_a_photo_out_of_focus_without_text_is_blurred(read_lines):
    assert read_lines(sharpness=1.2).outcome == "blurred"


def test_a_sharp_photo_without_text_has_no_list(read_lines):
    assert read_lines().outcome == "no-list"


def test_the_front_of_a_pack_has_no_list(read_lines):
    assert read_lines("Shea Butter, Coconut Oil & Honey", DIRECTIONS).outcome == "no-list"
