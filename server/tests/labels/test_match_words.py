import pytest

from curlprint.labels.analysis import analyze_label
from curlprint.labels.match_words import extract_match_words


def matches_term(name, term, index):
    [item] = analyze_label(name, index).ingredients
    return set(extract_match_words(term)) <= set(item.match_words)


def test_ignores_case_accents_punctuation_and_repeats():
    assert extract_match_words("Karité/KARITE (PEG-8)") == ["karite", "peg", "8"]


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("parabens", "paraben"),
        ("sulphates", "sulfate"),
        ("berries", "berry"),
        ("waxes", "wax"),
        ("mangoes", "mango"),
        ("aloes", "aloe"),
        ("lemongrass", "lemongrass"),
        ("sls", "sls"),
    ],
)
def test_reduces_a_word_to_its_singular(word, expected):
    assert extract_match_words(word) == [expected]


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Simmondsia Chinensis Seed Oil", "Jojoba oil"),
        ("Methylparaben", "parabens"),
        ("Sodium Lauryl Sulfate", "SLS"),
        ("Potassium Isodecylparaben", "parabens"),
        ("Secale Montanum Seed Extract", "gluten"),
        ("Zorblax Complex", "zorblax"),
    ],
)
def test_the_term_matches_the_item(name, term, index):
    assert matches_term(name, term, index)


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Sodium Benzoate", "oat"),
        ("Sodium Laureth Sulfate", "sodium lauryl sulfate"),
        ("Ricinus Communis Seed Oil", "black seed oil"),
    ],
)
def test_the_term_does_not_match_the_item(name, term, index):
    assert not matches_term(name, term, index)
