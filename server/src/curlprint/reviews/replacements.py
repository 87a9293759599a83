"""Keeps an author from unhiding a review by deleting it and writing it again."""

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.reviews.aggregates import list_open_report_reasons
from curlprint.reviews.models import DeletedHiddenReviewRow, ReviewRow
from curlprint.reviews.schemas import ReviewStatus


async def save_moderation_state(session: AsyncSession, review: ReviewRow) -> None:
    """Call before deleting `review`."""
    if review.status is ReviewStatus.HIDDEN:
        session.add(
            DeletedHiddenReviewRow(
                user_id=review.user_id,
                product_id=review.product_id,
                is_hidden_by_editor=review.is_hidden_by_editor,
                anonymous_report_reasons=await list_open_report_reasons(session, review),
            )
        )


async def restore_moderation_state(session: AsyncSession, review: ReviewRow) -> None:
    deleted_review = await session.get(DeletedHiddenReviewRow, (review.user_id, review.product_id))
    if deleted_review:
        review.is_hidden_by_editor = deleted_review.is_hidden_by_editor
        review.anonymous_report_reasons = deleted_review.anonymous_report_reasons
        await session.delete(deleted_review)
