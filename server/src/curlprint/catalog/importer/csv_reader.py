"""Reads the rows of a catalog file, as spreadsheets save it."""

import csv
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice, zip_longest

from curlprint.labels.match_words import extract_match_words

REQUIRED_COLUMNS = ("name", "brand", "category", "ingredients")
OPTIONAL_COLUMNS = ("barcode", "claims", "price_tier", "image_url", "source")

_DELIMITERS = (",", ";", "\t", "|")
_MAX_HEADER_LINE_NUMBER = 50


class CatalogFileError(Exception):
    """The file as a whole cannot be read."""


@dataclass(frozen=True)
class CsvRow:
    line_number: int
    cells: dict[str, str]
    """The trimmed cell of each known column that the header has."""
    surplus_cell_count: int
    """Non-empty cells past the header's last column."""


@dataclass(frozen=True)
class CsvHeader:
    line_number: int
    delimiter: str
    titles: list[str]

    def get_columns(self) -> list[str | None]:
        return [_find_column(title) for title in self.titles]

    def get_missing_columns(self) -> list[str]:
        columns = self.get_columns()
        return [column for column in REQUIRED_COLUMNS if column not in columns]

    def get_ignored_titles(self) -> list[str]:
        return [title for title in self.titles if title and not _find_column(title)]


def normalize_keyword(text: str) -> str:
    """Reduce "Price Tier", "price_tier" and "priceTiers" to one spelling."""
    return "".join(extract_match_words(text))


_COLUMNS_BY_KEYWORD = {
    **{normalize_keyword(column): column for column in REQUIRED_COLUMNS + OPTIONAL_COLUMNS},
    "productname": "name",
    "brandname": "brand",
    "ingredientlist": "ingredients",
    "ean": "barcode",
    "upc": "barcode",
}


def read_header(lines: Iterator[str]) -> CsvHeader:
    """Consume `lines` up to the first one that names every required column."""
    closest_header = CsvHeader(line_number=0, delimiter=",", titles=[])
    for line_number, line in enumerate(islice(lines, _MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in _DELIMITERS:
            header = CsvHeader(line_number, delimiter, _split_line(line, delimiter))
            if not header.get_missing_columns():
                _reject_duplicate_columns(header)
                return header
            if len(header.get_missing_columns()) < len(closest_header.get_missing_columns()):
                closest_header = header

    missing_columns = ", ".join(closest_header.get_missing_columns())
    if closest_header.titles:
        raise CatalogFileError(
            f"line {closest_header.line_number}: the header has no column for {missing_columns}"
        )
    raise CatalogFileError(
        f"none of the first {_MAX_HEADER_LINE_NUMBER} lines is a header with {missing_columns}"
    )


def read_rows(lines: Iterable[str], header: CsvHeader) -> Iterator[CsvRow]:
    """Yield the rows that follow `header`, except empty rows and repeats of the header."""
    columns = header.get_columns()
    for line_number, cells in _read_records(lines, header):
        if any(cells) and cells != header.titles:
            yield CsvRow(
                line_number=line_number,
                cells={
                    column: cell or "" for column, cell in zip_longest(columns, cells) if column
                },
                surplus_cell_count=sum(map(bool, cells[len(columns) :])),
            )


def _read_records(lines: Iterable[str], header: CsvHeader) -> Iterator[tuple[int, list[str]]]:
    # Without `strict`, an unclosed quote would silently merge the following rows into one cell.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise CatalogFileError(
            f'line {line_number}: {error}. Close every quoted cell, and write a quote in it as ""'
        ) from error


def _split_line(line: str, delimiter: str) -> list[str]:
    truncated_line = line[: csv.field_size_limit()]
    cells = next(csv.reader([truncated_line], delimiter=delimiter, skipinitialspace=True))
    return [cell.strip().strip('\ufeff"') for cell in cells]


def _find_column(title: str) -> str | None:
    return _COLUMNS_BY_KEYWORD.get(normalize_keyword(title))


def _reject_duplicate_columns(header: CsvHeader) -> None:
    columns = header.get_columns()
    for column in filter(None, columns):
        if columns.count(column) > 1:
            raise CatalogFileError(
                f"line {header.line_number}: the header has more than one {column} column"
            )
