"""Loads the light form of a product that a member's record displays."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.queries import build_visibility_condition
from curlprint.catalog.schemas import ProductCategory
from curlprint.schemas import ApiModel


class ProductReference(ApiModel):
    id: UUID
    name: str
    brand: str
    category: ProductCategory
    image_url: str | None


_REFERENCE_COLUMNS = tuple(getattr(ProductRow, name) for name in ProductReference.model_fields)


async def load_product_references(
    session: AsyncSession, viewer: UserRow, product_ids: Collection[UUID]
) -> dict[UUID, ProductReference]:
    """Return, by id, those of `product_ids` that exist and are visible to `viewer`."""
    # `in_` would use a parameter for each id, and a statement can have only 65,535.
    is_requested = ProductRow.id == any_(literal(list(product_ids), ARRAY(Uuid)))
    rows = await session.execute(
        select(*_REFERENCE_COLUMNS).where(is_requested, build_visibility_condition(viewer))
    )
    return {row.id: ProductReference.model_validate(row) for row in rows}
