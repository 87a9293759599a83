import pytest

from curlprint.labels.analysis import analyze_label
from curlprint.labels.index import IngredientIndex
from curlprint.labels.suggestions import list_doubtful_names
from tests.factories.ingredient_rows import build_entry


def suggest_names(text, dictionary_names):
    index = IngredientIndex(map(build_entry, dictionary_names))
    doubtful_names = list_doubtful_names(analyze_label(text, index), index)
    return {doubtful.name: doubtful.suggestions for doubtful in doubtful_names}


@pytest.mark.parametrize(
    ("name", "dictionary_name"),
    [
        ("Penoryethanl", "Phenoxyethanol"),
        ("Glycerim", "Glycerin"),
        ("Behetrimonium Chloride", "Behentrimonium Chloride"),
    ],
    ids=["unknown", "misspelling", "inferred"],
)
def test_suggests_the_closest_name(name, dictionary_name):
    assert suggest_names(name, [dictionary_name, "Mica"]) == {name: [dictionary_name]}


def test_prefers_the_name_with_the_same_beginning():
    assert suggest_names("Panthen", ["Xanthan", "Panthenol"]) == {
        "Panthen": ["Panthenol", "Xanthan"]
    }


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Huile de cocco", "Coconut oil"), ("Cocos Nucifra Oil", "Cocos Nucifera Oil")],
)
def test_suggests_the_closer_of_the_inci_and_common_names(name, expected):
    entry = build_entry("Cocos Nucifera Oil", common_name="Coconut oil", aliases=["Huile de coco"])
    index = IngredientIndex([entry])

    [doubtful_name] = list_doubtful_names(analyze_label(name, index), index)

    assert doubtful_name.suggestions == [expected]


def test_suggests_at_most_three_names():
    names = ["Cetyl Alcohol", "Ethyl Alcohol", "Butyl Alcohol", "Decyl Alcohol"]

    assert len(suggest_names("Cethyl Alcohol", names)["Cethyl Alcohol"]) == 3


def test_suggests_nothing_for_a_name_unlike_any_entry():
    assert suggest_names("Zorblax", ["Glycerin"]) == {"Zorblax": []}


def test_exact_and_well_formed_names_are_not_doubtful():
    assert suggest_names("Polyquaternium-7, Polyquaternium-73", ["Polyquaternium-7"]) == {}


def test_a_family_member_with_a_letter_in_its_number_is_doubtful():
    assert suggest_names("Laureth-9O", ["Mica"]) == {"Laureth-9O": []}
