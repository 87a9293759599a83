"""Request and response models of the review routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from curlprint.catalog.references import ProductReference
from curlprint.profiles.schemas import CurlPattern, Porosity
from curlprint.schemas import STORABLE, UNIQUE, ApiModel, PageQuery

MIN_STARS = 1
MAX_STARS = 5
MAX_TEXT_LENGTH = 1000
MAX_PHOTO_COUNT = 3

Stars = Annotated[int, Field(ge=MIN_STARS, le=MAX_STARS)]
ReviewText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), STORABLE]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT), UNIQUE]


class ReviewStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class ReviewSort(StrEnum):
    NEWEST = "newest"
    HELPFUL = "helpful"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSIVE = "abusive"
    OFF_TOPIC = "off-topic"
    INAPPROPRIATE_PHOTO = "inappropriate-photo"
    OTHER = "other"


class HairType(ApiModel):
    curl_pattern: CurlPattern
    porosity: Porosity


class ReviewContent(ApiModel):
    stars: Stars
    text: ReviewText
    photo_ids: PhotoIds
    would_rebuy: bool
    hair_type: HairType | None = Field(description="Null unless the author chose to show it.")


class ReviewInput(ReviewContent):
    id: UUID = Field(description="Generated on the device.")
    product_id: UUID


class ReviewChanges(ApiModel):
    """An absent or null field keeps its value, except that a null `hairType` clears it."""

    stars: Stars | None = None
    text: ReviewText | None = None
    photo_ids: PhotoIds | None = None
    would_rebuy: bool | None = None
    hair_type: HairType | None = None


class ReviewAuthor(ApiModel):
    id: UUID
    display_name: str


class ReviewBase(ReviewContent):
    id: UUID
    helpful_count: int
    created_at: datetime
    updated_at: datetime = Field(description="Equals `createdAt` until the content is edited.")


class Review(ReviewBase):
    author: ReviewAuthor | None = Field(description="Null once the author's account is deleted.")
    has_viewer_vote: bool = Field(description="Whether `helpfulCount` includes the caller's vote.")


class OwnReview(ReviewBase):
    product: ProductReference
    status: ReviewStatus
    is_hidden_by_editor: bool = Field(description="False while a hidden review awaits a decision.")


class ReviewQuery(PageQuery):
    product_id: UUID
    sort: ReviewSort = ReviewSort.NEWEST
    curl_patterns: list[CurlPattern] = Field(
        default=[],
        max_length=len(CurlPattern),
        description="Keeps the reviews that show one of these patterns. Empty means all reviews.",
    )
    porosity: Porosity | None = Field(default=None, description="Keeps the reviews that show it.")


class ReviewPage(ApiModel):
    items: list[Review]
    next_offset: int | None


class StarCount(ApiModel):
    stars: int
    review_count: int


class ReviewSummary(ApiModel):
    review_count: int
    rebuy_count: int
    rating_avg: float | None
    distribution: list[StarCount] = Field(description="Every star value, from 5 down to 1.")


class HelpfulVote(ApiModel):
    review_id: UUID


class ReviewReportInput(ApiModel):
    reason: ReportReason


class ReviewReport(ReviewReportInput):
    review_id: UUID


class ReasonCount(ApiModel):
    reason: ReportReason
    report_count: int


class ReportedReview(ReviewBase):
    author: ReviewAuthor | None
    product: ProductReference
    status: ReviewStatus
    reasons: list[ReasonCount] = Field(description="The open reports, commonest reason first.")


class ReportedReviewPage(ApiModel):
    items: list[ReportedReview]
    next_offset: int | None
    total_count: int
