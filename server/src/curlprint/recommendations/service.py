"""Suggests published products that suit a profile and hold nothing on its avoid-list."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.catalog.queries import (
    SUMMARY_COLUMNS,
    build_visibility_condition,
    fetch_summaries,
    parse_summary,
)
from curlprint.catalog.schemas import ProductSummary
from curlprint.catalog.service import ProductNotFoundError
from curlprint.favorites.models import FavoriteRow
from curlprint.profiles.schemas import HairProfile
from curlprint.recommendations.schemas import ClosestMatch, RecommendationQuery, Recommendations
from curlprint.scoring.expressions import (
    build_avoided_condition,
    build_compliant_score,
    build_score,
    build_supported_goal_count,
)
from curlprint.scoring.rules import SCORING_RULES

_ALTERNATIVE_COUNT = 3
_RATING_ORDER = (ProductRow.rating_avg.desc().nulls_last(), ProductRow.id)


async def list_recommendations(
    session: AsyncSession, query: RecommendationQuery, user_id: UUID, profile: HairProfile
) -> Recommendations:
    score = build_compliant_score(ProductRow, profile).label("score")
    great_match_score = SCORING_RULES.great_match_min_score
    # Supported goals break ties among the closest matches only.
    goal_count = case((score < great_match_score, build_supported_goal_count(ProductRow, profile)))
    favorite_ids = select(FavoriteRow.product_id).where(FavoriteRow.user_id == user_id)
    ranking = (score.desc(), goal_count.desc(), *_RATING_ORDER)
    # Ranking the ids alone leaves the wide columns unread for every other row.
    top_ids = (
        select(ProductRow.id)
        .where(_build_candidate_condition(profile), ProductRow.id.not_in(favorite_ids))
        .order_by(*ranking)
        .limit(query.limit)
    )
    if query.categories:
        top_ids = top_ids.where(ProductRow.category.in_(query.categories))
    statement = (
        select(*SUMMARY_COLUMNS, ProductRow.supported_goals, score)
        .where(ProductRow.id.in_(top_ids))
        .order_by(*ranking)
    )

    rows = (await session.execute(statement)).mappings().all()
    return Recommendations(
        recommended=[parse_summary(row) for row in rows if row["score"] >= great_match_score],
        closest_matches=[
            ClosestMatch.model_validate(dict(row))
            for row in rows
            if row["score"] < great_match_score
        ],
    )


async def list_alternatives(
    session: AsyncSession, product_id: UUID, viewer: UserRow, profile: HairProfile
) -> list[ProductSummary]:
    """Return better matches in the product's category. An unscored product has none."""
    # Any acceptable product is better than an avoided one, whatever that one scores.
    min_score = case(
        (build_avoided_condition(ProductRow, profile), SCORING_RULES.ok_min_score),
        else_=build_score(ProductRow, profile) + 1,
    )
    statement = select(
        ProductRow.category, ProductRow.is_scorable, min_score.label("min_score")
    ).where(ProductRow.id == product_id, build_visibility_condition(viewer))
    product = (await session.execute(statement)).one_or_none()
    if product is None:
        raise ProductNotFoundError(product_id)
    if not product.is_scorable:
        return []

    score = build_compliant_score(ProductRow, profile)
    return await fetch_summaries(
        session,
        select(*SUMMARY_COLUMNS)
        .where(
            _build_candidate_condition(profile),
            ProductRow.category == product.category,
            score >= product.min_score,
        )
        .order_by(score.desc(), *_RATING_ORDER)
        .limit(_ALTERNATIVE_COUNT),
    )


def _build_candidate_condition(profile: HairProfile) -> ColumnElement[bool]:
    return and_(IS_PUBLISHED, ProductRow.is_scorable, ~build_avoided_condition(ProductRow, profile))
