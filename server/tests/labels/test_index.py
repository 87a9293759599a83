import pytest

from curlprint.labels.index import IngredientIndex
from tests.factories.ingredient_rows import build_entry


@pytest.mark.parametrize(
    "name", ["COCOS NUCIFERA OIL", "coconut-oil", "Huile de Côco", "CoconutOil"]
)
def test_finds_an_entry_by_any_spelling_of_any_name(name):
    entry = build_entry("Cocos Nucifera Oil", common_name="Coconut oil", aliases=["Huile de coco"])

    assert IngredientIndex([entry]).find_entry(name) == entry


def test_an_inci_name_outranks_another_entrys_alias():
    entries = [
        build_entry("Tocopherol"),
        build_entry("Tocopheryl Acetate", aliases=["Tocopherol"]),
    ]

    assert IngredientIndex(entries).find_entry("Tocopherol") == entries[0]


def test_finds_a_name_mixed_with_words_of_its_synonym():
    entry = build_entry("Cocos Nucifera Oil", common_name="Coconut oil")
    words = ["cocos", "nucifera", "coconut", "oil"]

    assert IngredientIndex([entry]).find_entry_by_mixed_names(words) == entry


def test_mixed_words_must_include_one_whole_name():
    entry = build_entry("Cocos Nucifera Oil", common_name="Coconut oil")

    assert IngredientIndex([entry]).find_entry_by_mixed_names(["cocos", "coconut"]) is None


@pytest.mark.parametrize(
    "name",
    [
        "COCOS NUCIFERA (COCONUT) OIL",
        "Coconut Oil (Cocos Nucifera Oil)",
        "Cocos Nucifera Oil / Coconut Oil",
    ],
)
def test_finds_the_inci_and_common_names_printed_together(name):
    entry = build_entry("Cocos Nucifera Oil", common_name="Coconut oil")

    item = IngredientIndex([entry]).find_item_by_spelling(name)

    assert (item.name, item.match.entry) == (name, entry)
