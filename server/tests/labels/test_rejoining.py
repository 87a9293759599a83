import pytest

from curlprint.labels.rejoining import rejoin_hyphenated_words


def test_rejoins_a_hyphenated_word(index):
    assert rejoin_hyphenated_words("SODIUM CHLO - RIDE - MICA", index) == "SODIUM CHLORIDE - MICA"


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Cetearyl, Alcohol", "Cetearyl Alcohol"),
        ("Tridecyl\nAlcohol", "Tridecyl Alcohol"),
        ("Erucyl Trimonium, Chloride", "Erucyl Trimonium Chloride"),
        ("Sodium Laureth. Sulfate", "Sodium Laureth Sulfate"),
    ],
)
def test_rejoins_a_name_around_a_stray_separator(text, expected_name, parse_names):
    assert parse_names(text) == [expected_name]


def test_does_not_join_an_unknown_name_to_its_neighbor(parse_names):
    assert parse_names("Zorblax, Rosemary Leaf Extract") == ["Zorblax", "Rosemary Leaf Extract"]
