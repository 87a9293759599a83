"""Reads the visible reviews of a product."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.reviews.models import (
    HELPFUL_ORDER,
    IS_VISIBLE,
    NEWEST_ORDER,
    HelpfulVoteRow,
    MemberBlockRow,
    ReviewRow,
)
from curlprint.reviews.schemas import (
    MAX_STARS,
    MIN_STARS,
    Review,
    ReviewAuthor,
    ReviewBase,
    ReviewPage,
    ReviewQuery,
    ReviewSort,
    ReviewSummary,
    StarCount,
)

AUTHOR_NAME = select(UserRow.display_name).where(UserRow.id == ReviewRow.user_id).scalar_subquery()


async def list_reviews(
    session: AsyncSession, query: ReviewQuery, viewer: UserRow | None
) -> ReviewPage:
    order = HELPFUL_ORDER if query.sort is ReviewSort.HELPFUL else NEWEST_ORDER
    # Paging the ids first avoids reading the author and vote of each row that the offset skips.
    page_ids = (
        select(ReviewRow.id)
        .where(*_build_filters(query, viewer))
        .order_by(*order)
        .offset(query.offset)
        .limit(query.limit + 1)
    )
    result = await session.execute(
        select(ReviewRow, AUTHOR_NAME, _build_vote_condition(viewer))
        .where(ReviewRow.id.in_(page_ids))
        .order_by(*order)
    )
    reviews = [
        Review(
            **dict(ReviewBase.model_validate(review)),
            author=build_author(review, author_name),
            has_viewer_vote=has_viewer_vote,
        )
        for review, author_name, has_viewer_vote in result
    ]
    return ReviewPage(items=reviews[: query.limit], next_offset=query.get_next_offset(len(reviews)))


async def get_review_summary(session: AsyncSession, product_id: UUID) -> ReviewSummary:
    groups = await session.execute(
        select(ReviewRow.stars, func.count(), func.count().filter(ReviewRow.would_rebuy))
        .where(ReviewRow.product_id == product_id, IS_VISIBLE)
        .group_by(ReviewRow.stars)
    )
    counts_by_stars = dict.fromkeys(range(MAX_STARS, MIN_STARS - 1, -1), 0)
    rebuy_count = 0
    for stars, group_count, group_rebuy_count in groups:
        counts_by_stars[stars] = group_count
        rebuy_count += group_rebuy_count

    review_count = sum(counts_by_stars.values())
    star_total = sum(stars * count for stars, count in counts_by_stars.items())
    return ReviewSummary(
        review_count=review_count,
        rebuy_count=rebuy_count,
        rating_avg=star_total / review_count if review_count else None,
        distribution=[
            StarCount(stars=stars, review_count=count) for stars, count in counts_by_stars.items()
        ],
    )


def build_author(review: ReviewRow, author_name: str | None) -> ReviewAuthor | None:
    if review.user_id is None or author_name is None:
        return None
    return ReviewAuthor(id=review.user_id, display_name=author_name)


def _build_filters(query: ReviewQuery, viewer: UserRow | None) -> list[ColumnElement[bool]]:
    filters = [ReviewRow.product_id == query.product_id, IS_VISIBLE]
    if query.curl_patterns:
        filters.append(ReviewRow.curl_pattern.in_(query.curl_patterns))
    if query.porosity:
        filters.append(ReviewRow.porosity == query.porosity)
    if viewer:
        blocked_ids = select(MemberBlockRow.blocked_user_id).filter_by(user_id=viewer.id)
        filters.append(ReviewRow.user_id.is_(None) | ReviewRow.user_id.not_in(blocked_ids))
    return filters


def _build_vote_condition(viewer: UserRow | None) -> ColumnElement[bool]:
    if viewer is None:
        return false()
    return exists().where(
        HelpfulVoteRow.review_id == ReviewRow.id, HelpfulVoteRow.user_id == viewer.id
    )
