import pytest

from curlprint.labels.analysis import analyze_label
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.schemas import MAX_INGREDIENT_COUNT, MAX_LABEL_LENGTH


def test_reports_how_each_name_was_matched(index):
    items = analyze_label("Glycerin, Glycerim, Polyquaternium-999, Zorblax", index).ingredients

    assert [item.match_kind for item in items] == ["exact", "misspelling", "inferred", "unknown"]


def test_reads_a_family_name_one_edit_from_an_entry_as_that_entry(index):
    [item] = analyze_label("Cocomidopropyl Betaine", index).ingredients

    assert item.inci_name == "Cocamidopropyl Betaine"


def test_infers_a_family_name_two_edits_from_an_entry(index):
    [item] = analyze_label("Soyamidopropyl Betaine", index).ingredients

    assert item.match_kind == "inferred"


def test_gives_the_common_name_of_the_matched_entry(index):
    [item] = analyze_label("Butyrospermum Parkii (Shea) Butter", index).ingredients

    assert item.common_name == "Shea butter"


def test_lists_may_contain_items_separately(index):
    analysis = analyze_label("Water, Mica. May contain: Limonene", index)

    assert [item.name for item in analysis.may_contain] == ["Limonene"]


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("", "ingredients-unknown"),
        ("See packaging", "ingredients-unknown"),
        ("Aqua (Water)", "incomplete-label"),
        ("Glycerin, Zorblax, Xqzt", "incomplete-label"),
        ("Glycerin, Zorblax", None),
        ("Castor Oil", None),
        ("Water, p-Phenylenediamine", "chemical-treatment"),
        ("Water, Ammonium Thioglycolate", "chemical-treatment"),
        ("Water, Mica. May contain: p-Phenylenediamine", "chemical-treatment"),
    ],
)
def test_sets_the_unscored_reason(text, expected_reason, index):
    assert analyze_label(text, index).unscored_reason == expected_reason


@pytest.mark.parametrize(
    ("product_name", "expected_reason"),
    [
        ("No-Lye Conditioning Relaxer", "chemical-treatment"),
        ("Défrisant doux", "chemical-treatment"),
        ("Post-Relaxer Conditioner", None),
        ("Relaxing Lavender Mask", None),
    ],
)
def test_recognizes_a_relaxer_by_its_name(product_name, expected_reason, index):
    analysis = analyze_label("Water, Petrolatum", index, product_name=product_name)

    assert analysis.unscored_reason == expected_reason


def test_accepts_the_maximum_ingredient_count(parse_names):
    assert len(parse_names("Mica, " * MAX_INGREDIENT_COUNT)) == MAX_INGREDIENT_COUNT


def test_refuses_too_many_ingredients(index):
    with pytest.raises(LabelLimitError, match="<= 200 ingredients, got 201"):
        analyze_label("Mica, " * (MAX_INGREDIENT_COUNT + 1), index)


def test_refuses_too_long_a_label(index):
    with pytest.raises(LabelLimitError, match="<= 10000 characters, got 10001"):
        analyze_label("a" * (MAX_LABEL_LENGTH + 1), index)


@pytest.mark.parametrize("name", ["Aniseed Oil", "Agarwood Oil", "Cedar Oil", "Fennel Seed Oil"])
def test_reads_the_common_name_of_an_essential_oil_as_fragrance(name, index):
    [item] = analyze_label(name, index).ingredients

    assert item.functions == ["fragrance"]


@pytest.mark.parametrize("name", ["Chilean Rose Hip Oil", "Egyptian Black Cumin Oil"])
def test_classifies_an_oil_by_its_longest_plant_name(name, index):
    [item] = analyze_label(name, index).ingredients

    assert item.functions == ["oil", "emollient"]
