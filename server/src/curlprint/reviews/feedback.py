"""A member's helpful votes and reports on other members' reviews."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.errors import ApiError, ErrorCode
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from curlprint.reviews.aggregates import update_helpful_counts, update_review_visibility
from curlprint.reviews.locks import ReviewNotFoundError, lock_review_and_product, lock_reviews
from curlprint.reviews.models import HelpfulVoteRow, ReviewReportRow, ReviewRow
from curlprint.reviews.schemas import HelpfulVote, ReportReason, ReviewReport


async def list_helpful_votes(session: AsyncSession, user_id: UUID) -> list[HelpfulVote]:
    votes = await session.scalars(select(HelpfulVoteRow).filter_by(user_id=user_id))
    return [HelpfulVote.model_validate(vote) for vote in votes]


async def save_helpful_vote(session: AsyncSession, user_id: UUID, review_id: UUID) -> None:
    reviews = await lock_reviews(session, ReviewRow.id == review_id)
    if not reviews:
        raise ReviewNotFoundError(review_id)
    _reject_own_review(reviews[0], user_id)
    await session.execute(
        insert(HelpfulVoteRow).values(review_id=review_id, user_id=user_id).on_conflict_do_nothing()
    )
    await update_helpful_counts(session, [review_id])


async def delete_helpful_vote(session: AsyncSession, user_id: UUID, review_id: UUID) -> None:
    await lock_reviews(session, ReviewRow.id == review_id)
    await session.execute(delete(HelpfulVoteRow).filter_by(review_id=review_id, user_id=user_id))
    await update_helpful_counts(session, [review_id])


async def list_reports(session: AsyncSession, user_id: UUID) -> list[ReviewReport]:
    reports = await session.scalars(select(ReviewReportRow).filter_by(user_id=user_id))
    return [ReviewReport.model_validate(report) for report in reports]


async def report_review(
    session: AsyncSession, user_id: UUID, review_id: UUID, reason: ReportReason
) -> None:
    review = await lock_review_and_product(session, review_id)
    if review is None:
        raise ReviewNotFoundError(review_id)
    _reject_own_review(review, user_id)
    # A report that was queued offline must not reopen a review that an editor has since hidden.
    is_open = not review.is_hidden_by_editor
    await session.execute(
        insert(ReviewReportRow)
        .values(review_id=review_id, user_id=user_id, reason=reason, is_open=is_open)
        .on_conflict_do_nothing()
    )
    await update_review_visibility(session, review)
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)


def _reject_own_review(review: ReviewRow, user_id: UUID) -> None:
    if review.user_id == user_id:
        raise ApiError(ErrorCode.OWN_REVIEW, f"The caller is the author of review {review.id}")
