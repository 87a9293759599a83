"""Creates and updates published products from the rows of a catalog file."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.importer.csv_reader import CsvRow
from curlprint.catalog.importer.row_parser import parse_row
from curlprint.catalog.models import IS_NOT_REJECTED, ProductRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.writing import BATCH_SIZE, flush_products, set_product_content
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.index import IngredientIndex
from curlprint.text_search import extract_search_words


class SkippedRow(NamedTuple):
    line_number: int
    cause: str


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)


class _ParsedRow(NamedTuple):
    line_number: int
    identity: str
    content: ProductContent


class _ProtectedProductError(Exception):
    """The row matches a product that an import must not change."""


async def import_rows(
    session: AsyncSession, rows: Iterable[CsvRow], index: IngredientIndex
) -> ImportReport:
    ids_by_identity = await _load_ids_by_identity(session)

    report = ImportReport()
    parsed_rows = _parse_distinct_rows(rows, report)
    while batch := list(islice(parsed_rows, BATCH_SIZE)):
        existing_products = await _load_existing_products(session, batch, ids_by_identity)
        await _import_batch(session, batch, existing_products, index, report)
    report.skipped_rows.sort()
    return report


def _build_identity(barcode: str | None, brand: str, name: str) -> str:
    return barcode or "/".join("".join(extract_search_words(text)) for text in (brand, name))


async def _load_ids_by_identity(session: AsyncSession) -> dict[str, UUID]:
    columns = (ProductRow.id, ProductRow.barcode, ProductRow.brand, ProductRow.name)
    rows = await session.execute(select(*columns).where(IS_NOT_REJECTED))
    return {_build_identity(row.barcode, row.brand, row.name): row.id for row in rows}


def _parse_distinct_rows(rows: Iterable[CsvRow], report: ImportReport) -> Iterator[_ParsedRow]:
    line_numbers_by_identity: dict[str, int] = {}
    for row in rows:
        try:
            content = parse_row(row)
        except ValueError as error:
            report.skipped_rows.append(SkippedRow(row.line_number, str(error)))
            continue
        identity = _build_identity(content.barcode, content.brand, content.name)
        first_line_number = line_numbers_by_identity.setdefault(identity, row.line_number)
        if first_line_number == row.line_number:
            yield _ParsedRow(row.line_number, identity, content)
        else:
            columns = "barcode" if content.barcode else "brand and name"
            cause = f"same {columns} as line {first_line_number}"
            report.skipped_rows.append(SkippedRow(row.line_number, cause))


async def _load_existing_products(
    session: AsyncSession, rows: Sequence[_ParsedRow], ids_by_identity: Mapping[str, UUID]
) -> dict[str, ProductRow]:
    identities_by_id = {
        ids_by_identity[row.identity]: row.identity
        for row in rows
        if row.identity in ids_by_identity
    }
    products = await session.scalars(select(ProductRow).where(ProductRow.id.in_(identities_by_id)))
    return {identities_by_id[product.id]: product for product in products}


async def _import_batch(
    session: AsyncSession,
    rows: Sequence[_ParsedRow],
    existing_products: Mapping[str, ProductRow],
    index: IngredientIndex,
    report: ImportReport,
) -> None:
    changed_products = []
    for row in rows:
        product = existing_products.get(row.identity)
        try:
            if product is None:
                changed_products.append(_create_product(row.content, index))
                report.created_count += 1
            elif _merge_content(product, row.content) == ProductContent.model_validate(product):
                report.unchanged_count += 1
            else:
                await _update_product(session, product, row.content, index)
                changed_products.append(product)
                report.updated_count += 1
        except (LabelLimitError, _ProtectedProductError) as error:
            report.skipped_rows.append(SkippedRow(row.line_number, str(error)))
    await flush_products(session, changed_products)


def _create_product(content: ProductContent, index: IngredientIndex) -> ProductRow:
    product = ProductRow(status=ProductStatus.PUBLISHED)
    set_product_content(product, content, index)
    return product


async def _update_product(
    session: AsyncSession, product: ProductRow, content: ProductContent, index: IngredientIndex
) -> None:
    await session.refresh(product, with_for_update={"key_share": True})
    if product.status is ProductStatus.PENDING:
        raise _ProtectedProductError("a member's submission of this product is awaiting review")
    if product.is_editor_modified:
        raise _ProtectedProductError("an editor has changed this product")
    set_product_content(product, _merge_content(product, content), index)


def _merge_content(product: ProductRow, content: ProductContent) -> ProductContent:
    """Keep the product's value of each optional column that the file does not have."""
    file_values = content.model_dump(by_alias=False, exclude_unset=True)
    return ProductContent.model_validate(product).model_copy(update=file_values)
