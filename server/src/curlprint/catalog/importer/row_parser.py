"""Converts the cells of one catalog row to a `ProductContent`."""

import re
import unicodedata
from collections.abc import Callable

from pydantic import HttpUrl, ValidationError
from pydantic.alias_generators import to_snake

from curlprint.catalog.barcodes import normalize_barcode
from curlprint.catalog.importer.csv_reader import CsvRow, normalize_keyword
from curlprint.catalog.schemas import ProductCategory, ProductContent

_EMPTY_MARKERS = {"-", "–", "—", "n/a", "#n/a", "na", "nan", "none", "null"}

_CATEGORY_SYNONYMS = {
    ProductCategory.COWASH: ("cleansing conditioner",),
    ProductCategory.CONDITIONER: ("rinse-out conditioner",),
    ProductCategory.LEAVE_IN: ("leave-in conditioner",),
    ProductCategory.CREAM: ("crème", "curl cream", "hair cream", "styling cream"),
    ProductCategory.GEL: ("hair gel", "styling gel"),
    ProductCategory.OIL: ("hair oil",),
    ProductCategory.MASK: ("masque", "hair mask", "deep conditioner"),
}
_CATEGORIES_BY_KEYWORD = {
    normalize_keyword(spelling): category
    for category in ProductCategory
    for spelling in (category.value, *_CATEGORY_SYNONYMS.get(category, ()))
}

_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]")
_CLAIM_SEPARATOR = re.compile(r"[|;\n]")
_ZERO_FRACTION = re.compile(r"[.,]00?$")
_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
# Thousands separators, and the '0123 and ="0123" forms that keep a leading zero.
_NUMBER_DECORATIONS = re.compile(r"""[\s.,'’="]""")
_UPC_A_LENGTH = 12
_UPC_A_WITHOUT_LEADING_ZEROS = re.compile(r"\d{10,11}")


def parse_row(row: CsvRow) -> ProductContent:
    """Return the content, with only the file's columns set, or raise `ValueError`."""
    if row.surplus_cell_count:
        raise ValueError(
            f"the row has {row.surplus_cell_count} more cells than the header; "
            "quote any cell that contains the delimiter"
        )
    values = {}
    for column, cell in row.cells.items():
        field_name, parse_cell = _FIELDS_BY_COLUMN[column]
        values[field_name] = parse_cell(_normalize_cell(cell))
    try:
        return ProductContent.model_validate(values)
    except ValidationError as error:
        raise ValueError(_describe_validation_error(error)) from error


def _normalize_cell(cell: str) -> str:
    if cell.lower() in _EMPTY_MARKERS:
        return ""
    text = _INVISIBLE_CHARACTERS.sub("", "\n".join(cell.splitlines()))
    return unicodedata.normalize("NFC", text)


def _normalize_number(cell: str) -> str:
    return _ZERO_FRACTION.sub("", unicodedata.normalize("NFKC", cell))


def _describe_validation_error(error: ValidationError) -> str:
    columns_by_field = {field: column for column, (field, _) in _FIELDS_BY_COLUMN.items()}
    return "; ".join(
        columns_by_field[to_snake(str(detail["loc"][0]))]
        + (f" is invalid: {detail['msg']}" if detail["input"] else " is empty")
        for detail in error.errors()
    )


def _collapse_whitespace(cell: str) -> str:
    return " ".join(cell.split())


def _parse_category(cell: str) -> ProductCategory:
    category = _CATEGORIES_BY_KEYWORD.get(normalize_keyword(cell))
    if category is None:
        raise ValueError(f"category must be one of {', '.join(ProductCategory)}, got {cell!r}")
    return category


def _parse_barcode(cell: str) -> str | None:
    if not cell:
        return None
    if _SCIENTIFIC_NOTATION.fullmatch(cell):
        raise ValueError(
            f"barcode {cell} is in scientific notation, which loses digits; "
            "format the column as text and enter it again"
        )
    digits = _NUMBER_DECORATIONS.sub("", _normalize_number(cell))
    if _UPC_A_WITHOUT_LEADING_ZEROS.fullmatch(digits):
        digits = digits.zfill(_UPC_A_LENGTH)
    return normalize_barcode(digits)


def _parse_claims(cell: str) -> list[str]:
    return list(filter(None, map(_collapse_whitespace, _CLAIM_SEPARATOR.split(cell))))


def _parse_price_tier(cell: str) -> int | None:
    if not cell:
        return None
    for price_tier in (1, 2, 3):
        if _normalize_number(cell) in (str(price_tier), "$" * price_tier):
            return price_tier
    raise ValueError(f"price_tier must be 1, 2 or 3, got {cell!r}")


def _parse_image_url(cell: str) -> str | None:
    try:
        return str(HttpUrl(cell)) if cell else None
    except ValidationError as error:
        raise ValueError(f"image_url must be an http or https URL, got {cell!r}") from error


def _parse_source(cell: str) -> str | None:
    return _collapse_whitespace(cell) or None


_FIELDS_BY_COLUMN: dict[str, tuple[str, Callable[[str], object]]] = {
    "name": ("name", _collapse_whitespace),
    "brand": ("brand", _collapse_whitespace),
    "category": ("category", _parse_category),
    "ingredients": ("label_text", str),
    "barcode": ("barcode", _parse_barcode),
    "claims": ("claims", _parse_claims),
    "price_tier": ("price_tier", _parse_price_tier),
    "image_url": ("image_url", _parse_image_url),
    "source": ("source", _parse_source),
}
