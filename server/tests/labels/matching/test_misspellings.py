import pytest

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.misspellings import find_misspelled_entry
from tests.factories.ingredient_rows import build_entry


def correct_name(name, dictionary_names):
    index = IngredientIndex(map(build_entry, dictionary_names))
    entry = find_misspelled_entry(extract_words(name), index)
    return entry and entry.inci_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Dimethycone", "Dimethicone"),
        ("Cetearl Alcohol", "Cetearyl Alcohol"),
        ("Sodiun Chioride", "Sodium Chloride"),
        ("Polyquatemium-7", "Polyquaternium-7"),
        ("Olive 0il", "Olive Oil"),
        ("Citric Acd", "Citric Acid"),
        ("Cocam dopropyl Betaine", "Cocamidopropyl Betaine"),
    ],
)
def test_corrects_a_misspelling(name, expected):
    assert correct_name(name, [expected]) == expected


@pytest.mark.parametrize(
    ("name", "dictionary_name"),
    [
        ("Polyquaternium-73", "Polyquaternium-7"),
        ("Vitamin K", "Vitamin E"),
        ("Sodium Sulfite", "Sodium Sulfate"),
        ("Dimethiconol", "Dimethicone"),
        ("Ethylparaben", "Methylparaben"),
        ("Thiodiglycolic Acid", "Thioglycolic Acid"),
        ("Brassicyl Valinate Mesylate", "Brassicyl Valinate Esylate"),
        ("Sodium Decylbenzenesulfonate", "Sodium Dodecylbenzenesulfonate"),
        ("Hydrolyzed Milk", "Hydrolyzed Silk"),
        ("Cocamide DEA", "Cocamide MEA"),
        ("Hornet Extract", "Honey Extract"),
    ],
)
def test_does_not_turn_one_ingredient_into_another(name, dictionary_name):
    assert correct_name(name, [dictionary_name]) is None


def test_rejects_a_name_equally_close_to_two_entries():
    assert correct_name("Cethyl Alcohol", ["Cetyl Alcohol", "Ethyl Alcohol"]) is None


def test_does_not_correct_a_word_of_another_entry():
    assert correct_name("Sodium Malate", ["Sodium Maleate", "Diethyl Malate"]) is None
