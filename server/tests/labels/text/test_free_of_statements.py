import pytest

from curlprint.labels.match_words import extract_words
from curlprint.labels.text.free_of_statements import remove_free_of_statements


@pytest.mark.parametrize(
    "text",
    [
        "Mica. No sulfates, no silicones.",
        "Mica. Contains no: SLS, Amodimethicone, Alcohol",
        "Mica\nFormulated without isopropyl alcohol,\nkeratin or fragrance",
        "Sulfate, Silicone, Fragrance and Paraben Free. Mica",
        "Mica, free of sulfates, mineral oil, and fragrance",
        "Mica, No Sulfates, Parabens or Silicones",
        "Mica, silicone- and fragrance-free",
        "Mica, 0% alcohol",
        "Mica. 0% Sulfates, Alcohol, Dyes",
        "Mica. We never use: dimethicone, phenoxyethanol",
        "Mica. Always free of sulfates (SLS & SLES), parabens",
        "Mica. Sans silicone ni parfum",
        "Mica. Formulated without the following banned ingredients: SLS, keratin",
        "Mica. Excluded ingredients: SLS, keratin",
        "Mica. Does not contain water-insoluble silicones or fragrance",
        "Mica.\nFree from:\n- SLS\n- Dimethicone",
    ],
)
def test_removes_the_statement(text):
    assert extract_words(remove_free_of_statements(text)) == ["mica"]


@pytest.mark.parametrize(
    "text",
    [
        "Mica, Fragrance, Paraben Free",
        "Mica, No Parabens, Fragrance",
        "Mica free of dyes, Fragrance",
        "Mica, Phthalate-Free Fragrance",
        "Mica (contains no talc), Fragrance",
        "Free from:\nSulfates\nMica, Fragrance",
    ],
)
def test_keeps_the_ingredient_beside_a_statement(text):
    assert extract_words(remove_free_of_statements(text)) == ["mica", "fragrance"]


def test_keeps_the_ingredient_joined_to_a_qualified_name():
    text = "Mica, Dimethicone and Phthalate-Free Fragrance"

    assert "Dimethicone" in remove_free_of_statements(text)


@pytest.mark.parametrize("text", ["Red\nNo. 40, Fragrance", "No Frizz Serum: Dimethicone"])
def test_keeps_a_no_that_negates_no_substance(text):
    assert remove_free_of_statements(text) == text


def test_keeps_a_list_that_follows_a_statement_without_a_period():
    text = "Free of parabens Sodium Coco-Sulfate, " + "Sodium Chloride, " * 15

    assert "Sodium Coco-Sulfate" in remove_free_of_statements(text)
