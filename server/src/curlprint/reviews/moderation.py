"""The editors' queue of reported reviews, and their decisions."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.errors import ApiError, ErrorCode
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from curlprint.progress.product_references import load_product_references
from curlprint.reviews.aggregates import update_review_visibility
from curlprint.reviews.locks import ReviewNotFoundError, lock_review_and_product
from curlprint.reviews.models import IS_REPORTED, ReviewReportRow, ReviewRow
from curlprint.reviews.reading import AUTHOR_NAME, build_author
from curlprint.reviews.schemas import ReasonCount, ReportedReview, ReportedReviewPage, ReviewBase
from curlprint.schemas import PageQuery


async def list_reported_reviews(
    session: AsyncSession, editor: UserRow, query: PageQuery
) -> ReportedReviewPage:
    result = await session.execute(
        select(ReviewRow, AUTHOR_NAME)
        .where(IS_REPORTED)
        .order_by(ReviewRow.report_count.desc(), ReviewRow.created_at, ReviewRow.id)
        .offset(query.offset)
        .limit(query.limit + 1)
    )
    rows = result.all()
    product_ids = {review.product_id for review, _ in rows}
    products_by_id = await load_product_references(session, editor, product_ids)
    reasons_by_review_id = await _count_reasons(session, [review.id for review, _ in rows])
    items = [
        ReportedReview(
            **dict(ReviewBase.model_validate(review)),
            author=build_author(review, author_name),
            product=products_by_id[review.product_id],
            status=review.status,
            reasons=reasons_by_review_id[review.id],
        )
        for review, author_name in rows[: query.limit]
    ]
    total_count = (await session.execute(select(func.count()).where(IS_REPORTED))).scalar_one()
    next_offset = query.get_next_offset(len(rows))
    return ReportedReviewPage(items=items, next_offset=next_offset, total_count=total_count)


async def close_reports(session: AsyncSession, review_id: UUID, *, hide_review: bool) -> None:
    """Decide on all of the review's open reports. Raise `already-decided` if it has none."""
    review = await lock_review_and_product(session, review_id)
    if review is None:
        raise ReviewNotFoundError(review_id)
    if review.report_count == 0:
        raise ApiError(ErrorCode.ALREADY_DECIDED, f"Review {review_id} has no open report")
    await session.execute(
        update(ReviewReportRow).filter_by(review_id=review_id).values(is_open=False)
    )
    review.is_hidden_by_editor = hide_review
    await update_review_visibility(session, review)
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)


async def _count_reasons(
    session: AsyncSession, review_ids: Collection[UUID]
) -> defaultdict[UUID, list[ReasonCount]]:
    groups = await session.execute(
        select(ReviewReportRow.review_id, ReviewReportRow.reason, func.count())
        .where(ReviewReportRow.review_id.in_(review_ids), ReviewReportRow.is_open)
        .group_by(ReviewReportRow.review_id, ReviewReportRow.reason)
        .order_by(func.count().desc(), ReviewReportRow.reason)
    )
    reasons_by_review_id = defaultdict(list)
    for review_id, reason, count in groups:
        reasons_by_review_id[review_id].append(ReasonCount(reason=reason, report_count=count))
    return reasons_by_review_id
