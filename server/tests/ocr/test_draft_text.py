import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from curlprint.labels.errors import LabelLimitError
from curlprint.ocr.service import build_label_draft
from tests.factories.text_boxes import build_recognized_photo, build_text_box


def test_joins_a_name_that_wraps(read_lines):
    draft = read_lines("Ingredients: Aqua, Cetearyl", "Alcohol, Glycerin.")

    assert draft.text == "Aqua, Cetearyl Alcohol, Glycerin."


@pytest.mark.parametrize(
    ("line_end", "line_start", "expected_name"),
    [("Dimethi-", "cone", "Dimethicone"), ("Coco-", "Glucoside", "Coco-Glucoside")],
)
def test_joins_a_name_that_wraps_at_a_hyphen(read_lines, line_end, line_start, expected_name):
    draft = read_lines(f"Ingredients: Aqua, {line_end}", f"{line_start}, Glycerin.")

    assert draft.text == f"Aqua, {expected_name}, Glycerin."


def test_keeps_the_line_breaks_of_a_list_without_separators(read_lines):
    draft = read_lines("Ingredients", "Aqua", "Glycerin", "Panthenol")

    assert draft.text == "Aqua\nGlycerin\nPanthenol"


def test_restores_spaces_after_commas_between_names(read_lines):
    draft = read_lines("Ingredients：Aqua，Glycerin ,Parfum, 1,2-Hexanediol.")

    assert draft.text == "Aqua, Glycerin, Parfum, 1,2-Hexanediol."


def test_does_not_correct_a_misread_name(read_lines):
    draft = read_lines("Ingredients: Aqua, Cethyl Alcohol, Glycerin.")

    assert draft.text == "Aqua, Cethyl Alcohol, Glycerin."


def test_orders_boxes_by_line_and_then_from_left_to_right(read_lines):
    draft = read_lines(
        build_text_box("Parfum, Limonene, Citric Acid.", row=1),
        build_text_box("Glycerin,", row=-0.2, column=19),
        build_text_box("Ingredients: Aqua,", row=0),
    )

    assert draft.text == "Aqua, Glycerin, Parfum, Limonene, Citric Acid."


@pytest.mark.parametrize(
    "heading",
    [
        "INGREDIENTS:",
        "INGREDIENTS ",
        "Ingredients - ",
        "lngredlents: ",
        "Ingredients/Ingrédients: ",
        "Ingredients (INCI): ",
        "Ingredient list: ",
        "1199045 C - INGREDIENTS : ",
        "Rinse well. Ingredients; ",
    ],
)
def test_starts_after_the_heading(read_lines, heading):
    assert read_lines(f"{heading}Aqua, Glycerin.").text == "Aqua, Glycerin."


@pytest.mark.parametrize("heading", ["INGREDIENTS", "INGREDIENTS / INGRÉDIENTS / INGREDIENTES"])
def test_starts_below_a_heading_on_its_own_line(read_lines, heading):
    assert read_lines(heading, "Aqua, Glycerin.").text == "Aqua, Glycerin."


@pytest.mark.parametrize("line", ["Zinc Oxide, Parfum.", "ZINC PYRITHIONE, PARFUM."])
def test_does_not_take_a_name_for_a_heading(read_lines, line):
    assert read_lines("Ingredients: Aqua,", line).text == f"Aqua, {line}"


@pytest.mark.parametrize(
    "line",
    [
        "Shea Butter & Honey",
        "ingredients like shea butter, honey",
        "Keyingredients: Shea Butter, Honey",
        "Key lngredents: Shea Butter, Honey",
        "Key ingredients: Shea Butter, Honey, Biotin, Coconut Oil",
    ],
)
def test_omits_names_in_marketing_text_above_the_list(read_lines, line):
    assert read_lines(line, "Ingredients: Aqua, Glycerin.").text == "Aqua, Glycerin."


@pytest.mark.parametrize(
    "line",
    [
        "Caution: avoid contact with eyes.",
        "No sulfates, no parabens, no mineral oil.",
        "Made with shea butter and honey for your curls.",
        "Key ingredients: Shea Butter, Honey",
        "250 ml",
    ],
)
def test_omits_pack_text_below_the_list(read_lines, line):
    assert read_lines("Ingredients: Aqua, Glycerin.", line).text == "Aqua, Glycerin."


def test_omits_a_name_that_stands_in_a_later_paragraph(read_lines):
    draft = read_lines("Ingredients: Aqua, Glycerin.", "", "KERATIN")

    assert draft.text == "Aqua, Glycerin."


def test_omits_pack_text_on_the_last_line_of_the_list(read_lines):
    draft = read_lines("Ingredients: Aqua, Glycerin. Made in the USA.")

    assert draft.text == "Aqua, Glycerin."


def test_omits_a_column_beside_the_list(read_lines):
    draft = read_lines(
        "Ingredients: Aqua,", "Glycerin, Parfum.", build_text_box("Apply daily", row=0, column=25)
    )

    assert draft.text == "Aqua, Glycerin, Parfum."


def test_keeps_a_last_line_of_unknown_names(read_lines):
    draft = read_lines("Ingredients: Aqua, Glycerin,", "Zorbex, Quillon.", "Made in the USA.")

    assert draft.text == "Aqua, Glycerin, Zorbex, Quillon."


def test_continues_past_a_comma_that_was_read_as_a_period(read_lines):
    draft = read_lines("Ingredients: Aqua, Glycerin.", "Dimethicone, Parfum.")

    assert draft.text == "Aqua, Glycerin. Dimethicone, Parfum."


def test_keeps_a_may_contain_paragraph(read_lines):
    draft = read_lines("Ingredients: Aqua, Glycerin.", "", "May contain: Dimethicone.")

    assert draft.text == "Aqua, Glycerin. May contain: Dimethicone."


def test_keeps_active_and_inactive_ingredients(read_lines):
    draft = read_lines(
        "Active ingredient: Salicylic Acid.",
        "Warnings: for external use only.",
        "Inactive ingredients: Aqua, Glycerin.",
    )

    assert draft.text == "Salicylic Acid.\n\nAqua, Glycerin."


def test_keeps_names_that_precede_a_second_heading_on_its_line(read_lines):
    draft = read_lines("Active ingredient: Salicylic Acid. Other ingredients: Aqua, Glycerin.")

    assert draft.text == "Salicylic Acid.\n\nAqua, Glycerin."


def test_refuses_a_list_past_the_ingredient_limit(read_lines):
    lines = [f"Polyquaternium-{number}, PEG-{number} Stearate," for number in range(1, 102)]

    with pytest.raises(LabelLimitError):
        read_lines("Ingredients:", *lines)


FRAGMENTS = st.sampled_from(["Ingredients:", "Aqua", "Glycerin,", "to the", ". ", "®", "\x00", "("])
BOXES = st.builds(
    build_text_box,
    text=st.lists(FRAGMENTS | st.text(max_size=3), min_size=1, max_size=5).map(" ".join),
    row=st.integers(0, 4),
    column=st.integers(0, 30),
)


@settings(max_examples=300)
@given(boxes=st.lists(BOXES, max_size=8))
def test_has_text_exactly_when_the_outcome_is_complete_or_partial(index, boxes):
    draft = build_label_draft(build_recognized_photo(*boxes), index)

    assert bool(draft.text) == (draft.outcome in ("complete", "partial"))
