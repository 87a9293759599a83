"""Removes a member from the reviews when their account is deleted."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.reviews.aggregates import (
    update_helpful_counts,
    update_product_ratings,
)
from curlprint.reviews.locks import lock_reviewed_products, lock_reviews
from curlprint.reviews.models import HelpfulVoteRow, ReviewReportRow, ReviewRow


async def erase_review_activity(
    session: AsyncSession, user_id: UUID, *, delete_reviews: bool
) -> None:
    """Delete the member's votes, anonymize their reports, and delete or anonymize their reviews.

    The caller holds the lock on the member's row.
    """
    authored_ids = select(ReviewRow.id).filter_by(user_id=user_id)
    reported_ids = select(ReviewReportRow.review_id).filter_by(user_id=user_id)
    voted_ids = select(HelpfulVoteRow.review_id).filter_by(user_id=user_id)
    is_affected = ReviewRow.id.in_(union(authored_ids, reported_ids, voted_ids))
    product_ids = await lock_reviewed_products(session, is_affected)
    await lock_reviews(session, is_affected)

    await _delete_votes(session, user_id)
    await _anonymize_open_reports(session, user_id)
    if delete_reviews:
        await session.execute(delete(ReviewRow).filter_by(user_id=user_id))
        await update_product_ratings(session, product_ids)
    else:
        await _anonymize_reviews(session, user_id)


async def _delete_votes(session: AsyncSession, user_id: UUID) -> None:
    review_ids = await session.scalars(
        delete(HelpfulVoteRow).filter_by(user_id=user_id).returning(HelpfulVoteRow.review_id)
    )
    await update_helpful_counts(session, review_ids.all())


async def _anonymize_open_reports(session: AsyncSession, user_id: UUID) -> None:
    """Copy each reason to its review, since the report's row is deleted with the member."""
    open_reports = await session.execute(
        select(ReviewRow, ReviewReportRow.reason)
        .join_from(ReviewRow, ReviewReportRow)
        .where(ReviewReportRow.user_id == user_id, ReviewReportRow.is_open)
    )
    for review, reason in open_reports:
        review.anonymous_report_reasons = [*review.anonymous_report_reasons, reason]


async def _anonymize_reviews(session: AsyncSession, user_id: UUID) -> None:
    # Only its author could read a review that an editor hid, so it is not kept.
    await session.execute(delete(ReviewRow).filter_by(user_id=user_id, is_hidden_by_editor=True))
    await session.execute(
        update(ReviewRow)
        .filter_by(user_id=user_id)
        .values(user_id=None, photo_ids=[], curl_pattern=None, porosity=None)
    )
