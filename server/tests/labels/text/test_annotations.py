import pytest

from curlprint.labels.text.annotations import remove_annotations, separate_statements
from curlprint.labels.text.splitting import split_sentences


@pytest.mark.parametrize(
    "text",
    [
        "Mica 0.5%",
        "Mica <0,5 % w/w",
        "Mica 8.5 fl. oz",
        "Mica 2,000 ppm",
        "Mica F.I.L. C12345/1",
        "Mica (D43210/1)",
        "1234567 A Mica",
        "Mica www.example.com/hair",
        "Contains less than 2% of: Mica",
    ],
)
def test_removes_the_annotation(text):
    assert remove_annotations(text).strip() == "Mica"


@pytest.mark.parametrize("name", ["CI 77491", "PEG-14M", "Polysorbate 20", "May contain Mica"])
def test_keeps_numbers_and_words_that_matter(name):
    assert remove_annotations(name) == name


@pytest.mark.parametrize("statement", ["Made in Ghana", "Directions: rinse", "*Certified Organic"])
def test_a_standard_statement_starts_a_sentence(statement):
    assert split_sentences(separate_statements(f"Mica {statement}")) == [["Mica"], [statement]]
