"""Background re-analysis of the products whose `analysis_version` is outdated."""

from sqlalchemy import select

from curlprint.catalog.models import ProductRow
from curlprint.catalog.reanalysis import build_outdated_condition, reanalyze_products
from curlprint.tasks.context import TaskContext

PRODUCTS_PER_TRANSACTION = 200


async def reanalyze_outdated_products(context: TaskContext) -> None:
    # Rows are locked before the dictionary is read, so a concurrent dictionary edit either is
    # seen by this batch or marks its products as outdated again afterwards.
    next_batch = (
        select(ProductRow.id)
        .where(build_outdated_condition())
        .limit(PRODUCTS_PER_TRANSACTION)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with context.session_factory() as session:
        while product_ids := (await session.scalars(next_batch)).all():
            await reanalyze_products(session, ProductRow.id.in_(product_ids))
            await session.commit()
