"""The editors' queue of reported reviews, and their decisions."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.references import load_product_references
from curlprint.errors import ApiError, ErrorCode
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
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
    reasons_by_review_id = await _count_reasons(session, (review for review, _ in rows))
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
    review.anonymous_report_reasons = []
    review.is_hidden_by_editor = hide_review
    await update_review_visibility(session, review)
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)


async def _count_reasons(
    session: AsyncSession, reviews: Iterable[ReviewRow]
) -> dict[UUID, list[ReasonCount]]:
    reasons_by_review_id = {review.id: list(review.anonymous_report_reasons) for review in reviews}
    open_reports = await session.scalars(
        select(ReviewReportRow).where(
            ReviewReportRow.review_id.in_(reasons_by_review_id), ReviewReportRow.is_open
        )
    )
    for report in open_reports:
        reasons_by_review_id[report.review_id].append(report.reason)
    return {
        review_id: [
            ReasonCount(reason=reason, report_count=report_count)
            for reason, report_count in Counter(sorted(reasons)).most_common()
        ]
        for review_id, reasons in reasons_by_review_id.items()
    }
