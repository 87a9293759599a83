"""Background re-analysis of the products whose `analysis_version` is outdated."""

from collections.abc import Iterable

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.reanalysis import (
    build_affected_condition,
    build_outdated_condition,
    reanalyze_products,
)
from curlprint.database import SessionFactory

PRODUCTS_PER_TRANSACTION = 200


async def mark_products_outdated(session: AsyncSession, ingredient_names: Iterable[str]) -> None:
    """Mark each product that an edit of the entry with `ingredient_names` can affect."""
    is_affected = build_affected_condition(ingredient_names)
    await session.execute(update(ProductRow).where(is_affected).values(analysis_version=""))


async def reanalyze_outdated_products(session_factory: SessionFactory) -> None:
    # Rows are locked before the dictionary is read, so a concurrent dictionary edit either is
    # seen by this batch or marks its products as outdated again afterwards.
    first_batch = (
        select(ProductRow.id)
        .where(build_outdated_condition())
        .order_by(ProductRow.id)
        .limit(PRODUCTS_PER_TRANSACTION)
        .with_for_update(key_share=True, skip_locked=True)
    )
    batch = first_batch
    async with session_factory() as session:
        while product_ids := (await session.scalars(batch)).all():
            await reanalyze_products(session, ProductRow.id.in_(product_ids))
            await session.commit()
            # A label past the parser's limits stays outdated, and must not be selected again.
            batch = first_batch.where(ProductRow.id > product_ids[-1])
