import pytest

from curlprint.labels.text.splitting import split_sentences


@pytest.mark.parametrize("separator", [",", "; ", " • ", "\t", "\n", " - ", " * ", " (and) "])
def test_splits_at_the_separator(separator):
    assert split_sentences(f"Mica{separator}Talc") == [["Mica", "Talc"]]


@pytest.mark.parametrize("sentence_end", [". ", ".", "! ", "\n\n"])
def test_ends_the_sentence(sentence_end):
    assert split_sentences(f"Mica{sentence_end}Talc") == [["Mica"], ["Talc"]]


@pytest.mark.parametrize(
    "name",
    [
        "1,2-Hexanediol",
        "1, 2-Hexanediol",
        "1,10-Decanediol",
        "2-Oleamido-1,3-Octadecanediol",
        "N,N-Dimethylurea",
        "Water (Aqua, Eau)",
        "Blend (Mica (CI 77019), Talc)",
        "Ext. D&C Violet No. 2",
        "St. John's Wort",
        "C.I. 77491",
        "Cetearyl\nAlcohol",
    ],
)
def test_keeps_the_name_whole(name):
    assert split_sentences(f"Mica, {name}, Talc") == [["Mica", name, "Talc"]]


def test_splits_between_a_number_and_a_locant():
    assert split_sentences("Laureth-4,1,2-Hexanediol") == [["Laureth-4", "1,2-Hexanediol"]]


def test_an_unclosed_parenthesis_protects_nothing():
    assert split_sentences("Water (Aqua, Mica") == [["Water (Aqua", "Mica"]]
