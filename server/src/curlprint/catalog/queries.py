"""The parts that every query for products shares."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Executable, or_, true
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.catalog.schemas import Product, ProductBase, ProductSummary

PRODUCT_COLUMNS = tuple(getattr(ProductRow, name) for name in Product.model_fields)
SUMMARY_COLUMNS = (
    *(getattr(ProductRow, name) for name in ProductBase.model_fields),
    ProductRow.scoring_label.label("label"),
)


def build_visibility_condition(viewer: UserRow | None) -> ColumnElement[bool]:
    """An unpublished product is visible only to its submitter and to editors."""
    if viewer is None:
        return IS_PUBLISHED
    return true() if viewer.is_editor else or_(IS_PUBLISHED, ProductRow.submitted_by == viewer.id)


def parse_summary(row: Mapping[Any, Any]) -> ProductSummary:
    """Convert a result row that includes `SUMMARY_COLUMNS`."""
    return ProductSummary.model_validate(dict(row))


async def fetch_summaries(session: AsyncSession, statement: Executable) -> list[ProductSummary]:
    return [parse_summary(row) for row in (await session.execute(statement)).mappings()]
