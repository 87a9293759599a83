"""Recalculates the stored counts and averages from their source rows.

The caller holds the lock on each row to update, so the count includes every earlier write.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.media.public_photos import set_review_photos_public
from curlprint.reviews.models import IS_VISIBLE, HelpfulVoteRow, ReviewReportRow, ReviewRow
from curlprint.reviews.schemas import ReportReason, ReviewStatus

HIDING_REPORT_COUNT = 3


async def update_product_ratings(session: AsyncSession, product_ids: Collection[UUID]) -> None:
    is_counted = (ReviewRow.product_id == ProductRow.id) & IS_VISIBLE
    review_count = select(func.count()).where(is_counted)
    await session.execute(
        update(ProductRow)
        .where(ProductRow.id.in_(product_ids))
        .values(
            review_count=review_count.scalar_subquery(),
            rebuy_count=review_count.where(ReviewRow.would_rebuy).scalar_subquery(),
            rating_avg=select(func.avg(ReviewRow.stars)).where(is_counted).scalar_subquery(),
        )
    )


async def update_helpful_counts(session: AsyncSession, review_ids: Collection[UUID]) -> None:
    vote_count = select(func.count()).where(HelpfulVoteRow.review_id == ReviewRow.id)
    await session.execute(
        update(ReviewRow)
        .where(ReviewRow.id.in_(review_ids))
        .values(helpful_count=vote_count.scalar_subquery())
    )


async def update_review_visibility(session: AsyncSession, review: ReviewRow) -> None:
    """Derive `status` from the open reports, and apply it to the photos and the product rating."""
    review.report_count = len(await list_open_report_reasons(session, review))
    is_visible = review.report_count < HIDING_REPORT_COUNT and not review.is_hidden_by_editor
    review.status = ReviewStatus.VISIBLE if is_visible else ReviewStatus.HIDDEN
    await set_review_photos_public(session, review.id, is_public=is_visible)
    await update_product_ratings(session, [review.product_id])


async def list_open_report_reasons(session: AsyncSession, review: ReviewRow) -> list[ReportReason]:
    statement = select(ReviewReportRow.reason).filter_by(review_id=review.id, is_open=True)
    return [*await session.scalars(statement), *review.anonymous_report_reasons]
