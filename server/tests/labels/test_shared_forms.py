import pytest

from curlprint.labels.shared_forms import distribute_shared_forms, expand_vitamin_lists


@pytest.mark.parametrize(
    ("fragments", "expected"),
    [
        (
            ["Extracts of Sage", "Nettle and Aloe"],
            ["Sage Extract", "Nettle Extract", "Aloe Extract"],
        ),
        (["Essential Oils of: Lavender", "Glycerin"], ["Lavender Essential Oil", "Glycerin"]),
        (["Aqueous Extract of Sage", "Olive Oil"], ["Water", "Sage Extract", "Olive Oil"]),
        (
            ["Mica", "Olive", "Jojoba & Argan Oils"],
            ["Mica", "Olive Oil", "Jojoba Oil", "Argan Oil"],
        ),
        (["Herbal Extracts: Sage", "Mica"], ["Sage Extract", "Mica"]),
        (["Cetyl and Stearyl Alcohol"], ["Cetyl Alcohol", "Stearyl Alcohol"]),
        (["Lanolin and Cetyl Alcohol"], ["Lanolin", "Cetyl Alcohol"]),
        (["Sodium Lauryl and Laureth Sulfate"], ["Sodium Lauryl Sulfate", "Laureth Sulfate"]),
        (["Honey and Argan Oil"], ["Honey and Argan Oil"]),
    ],
)
def test_completes_only_the_names_that_lack_the_form(fragments, expected, index):
    assert distribute_shared_forms(fragments, index) == expected


def test_expands_a_list_of_vitamin_letters():
    text = expand_vitamin_lists("Vitamins A, B5 & E, C12-15 Alkyl Benzoate")

    assert text == "Vitamin A, Vitamin B5, Vitamin E, C12-15 Alkyl Benzoate"
