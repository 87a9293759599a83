"""The row locks that serialize review writes.

Every transaction locks in the order member, product, review, and rows of one table by id, to
avoid deadlocks. `key_share=True` is FOR NO KEY UPDATE, which lets other rows reference the row.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.errors import ApiError, ErrorCode
from curlprint.reviews.models import ReviewRow


class ReviewNotFoundError(ApiError):
    def __init__(self, review_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Review {review_id} was not found")


async def lock_products(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[UUID]:
    statement = select(ProductRow.id).where(*conditions).order_by(ProductRow.id)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def lock_reviews(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[ReviewRow]:
    statement = select(ReviewRow).where(*conditions).order_by(ReviewRow.id)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def lock_reviewed_products(
    session: AsyncSession, *review_conditions: ColumnElement[bool]
) -> list[UUID]:
    product_ids = select(ReviewRow.product_id).where(*review_conditions)
    return await lock_products(session, ProductRow.id.in_(product_ids))


async def lock_review_and_product(session: AsyncSession, review_id: UUID) -> ReviewRow | None:
    """Take both locks, as any write that can change the product's rating must."""
    product_ids = await lock_reviewed_products(session, ReviewRow.id == review_id)
    reviews = await lock_reviews(
        session, ReviewRow.id == review_id, ReviewRow.product_id.in_(product_ids)
    )
    return reviews[0] if reviews else None
