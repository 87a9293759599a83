import pytest

from curlprint.catalog.importer.row_parser import parse_row
from tests.factories.csv_rows import build_csv_row


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Leave In", "leave-in"),
        ("leave_in", "leave-in"),
        ("Leave-In Conditioner", "leave-in"),
        ("Co-Wash", "cowash"),
        ("SHAMPOOS", "shampoo"),
        ("Deep conditioner", "mask"),
    ],
)
def test_reads_category_spellings(cell, expected):
    assert parse_row(build_csv_row(category=cell)).category == expected


@pytest.mark.parametrize(
    "cell",
    [
        "036000291452",
        "0 36000 29145 2",
        "36000291452",
        "36000291452.0",
        "36,000,291,452",
        "36 000 291 452",
        "'036000291452",
        '="036000291452"',
    ],
)
def test_restores_a_barcode_that_a_spreadsheet_formatted(cell):
    assert parse_row(build_csv_row(barcode=cell)).barcode == "0036000291452"


@pytest.mark.parametrize("cell", ["2", "2.0", "2,00", "２", "$$"])
def test_reads_price_tier_spellings(cell):
    assert parse_row(build_csv_row(price_tier=cell)).price_tier == 2


@pytest.mark.parametrize("cell", ["", "N/A", "-", "NULL"])
def test_reads_an_empty_marker_as_no_value(cell):
    assert parse_row(build_csv_row(barcode=cell)).barcode is None


def test_splits_claims_and_drops_repeats():
    content = parse_row(build_csv_row(claims="Hydrating | Vegan;Hydrating||"))

    assert content.claims == ["Hydrating", "Vegan"]


def test_normalizes_whitespace_and_accents_in_a_name():
    assert parse_row(build_csv_row(name="\u200bCurl\u00a0\n Cre\u0300me")).name == "Curl Crème"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"barcode": "6.1E+11"}, "scientific notation"),
        ({"barcode": "6,12345E+11"}, "scientific notation"),
        ({"barcode": "036000291453"}, "check digit 3, expected 2"),
        ({"name": "", "brand": ""}, "name is empty; brand is empty"),
        ({"ingredients": "x" * 10_001}, "ingredients is invalid: .* 10000"),
        ({"category": "soap"}, "category must be one of .* got 'soap'"),
        ({"price_tier": "4"}, "price_tier must be 1, 2 or 3"),
        ({"image_url": "front.jpg"}, "image_url must be an http or https URL"),
        ({"surplus_cell_count": 2}, "2 more cells than the header"),
    ],
)
def test_invalid_row_names_its_cause(fields, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_row(build_csv_row(**fields))
