"""Loads the light form of a product that a member's record displays."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.queries import build_visibility_condition
from curlprint.progress.schemas import ProductReference

_REFERENCE_COLUMNS = tuple(getattr(ProductRow, name) for name in ProductReference.model_fields)


async def load_product_references(
    session: AsyncSession, viewer: UserRow, product_ids: Collection[UUID]
) -> dict[UUID, ProductReference]:
    """Return, by id, those of `product_ids` that exist and are visible to `viewer`."""
    rows = await session.execute(
        select(*_REFERENCE_COLUMNS).where(
            ProductRow.id.in_(product_ids), build_visibility_condition(viewer)
        )
    )
    return {row.id: ProductReference.model_validate(row) for row in rows}
