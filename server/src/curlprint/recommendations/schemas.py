"""The query and the response of the recommendations route."""

from pydantic import Field

from curlprint.catalog.schemas import ProductCategory, ProductSummary
from curlprint.profiles.schemas import Goal
from curlprint.schemas import ApiModel

MAX_RECOMMENDATION_COUNT = 20


class RecommendationQuery(ApiModel):
    categories: list[ProductCategory] = Field(
        default=[],
        max_length=len(ProductCategory),
        description="Categories that the member's routines lack. Empty means all.",
    )
    limit: int = Field(default=3, ge=1, le=MAX_RECOMMENDATION_COUNT)


class ClosestMatch(ProductSummary):
    supported_goals: list[Goal] = Field(
        description="The goals without a scoring rule that the label supports, for any profile."
    )


class Recommendations(ApiModel):
    recommended: list[ProductSummary]
    closest_matches: list[ClosestMatch] = Field(
        description="Best products below the great-match score, filling the list up to `limit`."
    )
