"""Products suggested for the signed-in member's profile."""

from typing import Annotated

from fastapi import APIRouter, Query

from curlprint.auth.dependencies import CurrentUser
from curlprint.catalog.dependencies import CurrentProfile, ProductId
from curlprint.catalog.schemas import ProductSummary
from curlprint.database import SessionDependency
from curlprint.recommendations import service
from curlprint.recommendations.schemas import RecommendationQuery, Recommendations

router = APIRouter(tags=["products"])


@router.get("/products/{productId}/alternatives")
async def list_alternatives(
    product_id: ProductId, user: CurrentUser, profile: CurrentProfile, session: SessionDependency
) -> list[ProductSummary]:
    """Return up to three better matches in the same category."""
    return await service.list_alternatives(session, product_id, user, profile)


@router.get("/recommendations")
async def list_recommendations(
    query: Annotated[RecommendationQuery, Query()],
    user: CurrentUser,
    profile: CurrentProfile,
    session: SessionDependency,
) -> Recommendations:
    return await service.list_recommendations(session, query, user.id, profile)
