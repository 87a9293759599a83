import pytest

from curlprint.labels.text.names import clean_name, extract_name_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("*Shea  Butter**.", "Shea Butter"),
        ("Cetyl\nAlcohol", "Cetyl Alcohol"),
        ("Water (Aqua", "Water Aqua"),
        ("Lavender Oil(1)", "Lavender Oil"),
        ("Water ( Aqua )", "Water (Aqua)"),
        ("Alcohol Denat.", "Alcohol Denat."),
        ("Sodium chlorideFragranceDMDM hydantoin", "Sodium chloride Fragrance DMDM hydantoin"),
    ],
)
def test_cleans_the_name(text, expected):
    assert clean_name(text) == expected


@pytest.mark.parametrize(
    "name",
    [
        "Certified Organic Olive Oil",
        "Cold-Pressed Extra Virgin Olive Oil",
        "Infused Olive Oil",
        "Powdered Olive Oil",
        "Olive (Olea Europaea) Oil",
        "Olive Oil sourced from Greece",
    ],
)
def test_name_words_omit_qualifiers_and_parentheticals(name):
    assert extract_name_words(name) == ["olive", "oil"]


@pytest.mark.parametrize("form", ["Granular", "Anhydrous", "Monohydrate"])
def test_name_words_omit_the_physical_form(form):
    assert extract_name_words(f"Sodium Citrate {form}") == ["sodium", "citrate"]
