"""Reading and writing reviews. Every write is idempotent."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from curlprint.auth.dependencies import CurrentUser, OptionalUser
from curlprint.database import SessionDependency
from curlprint.reviews import own_reviews, reading
from curlprint.reviews.schemas import (
    OwnReview,
    ReviewChanges,
    ReviewInput,
    ReviewPage,
    ReviewQuery,
    ReviewSummary,
)
from curlprint.tasks.dependencies import DELETE_RELEASED_PHOTOS

ReviewId = Annotated[UUID, Path(alias="reviewId")]

router = APIRouter(tags=["reviews"])


@router.get("/reviews")
async def list_reviews(
    query: Annotated[ReviewQuery, Query()], user: OptionalUser, session: SessionDependency
) -> ReviewPage:
    """Return a product's visible reviews, without those of authors whom the caller has blocked."""
    return await reading.list_reviews(session, query, user)


@router.get("/reviews/summary")
async def get_review_summary(
    product_id: Annotated[UUID, Query(alias="productId")], session: SessionDependency
) -> ReviewSummary:
    return await reading.get_review_summary(session, product_id)


@router.get("/me/reviews")
async def list_own_reviews(user: CurrentUser, session: SessionDependency) -> list[OwnReview]:
    """Return every review of the caller, hidden ones too, newest first."""
    return await own_reviews.list_own_reviews(session, user)


@router.post("/reviews", status_code=201, dependencies=[DELETE_RELEASED_PHOTOS])
async def save_review(
    body: ReviewInput, user: CurrentUser, session: SessionDependency
) -> OwnReview:
    """Create the review, or overwrite the caller's review that has the same id.

    Answer `duplicate-review` if the caller has reviewed the product under another id.
    """
    return await own_reviews.save_review(session, user, body)


@router.patch("/reviews/{reviewId}", dependencies=[DELETE_RELEASED_PHOTOS])
async def update_review(
    review_id: ReviewId, body: ReviewChanges, user: CurrentUser, session: SessionDependency
) -> OwnReview:
    return await own_reviews.update_review(session, user, review_id, body)


@router.delete("/reviews/{reviewId}", status_code=204, dependencies=[DELETE_RELEASED_PHOTOS])
async def delete_review(review_id: ReviewId, user: CurrentUser, session: SessionDependency) -> None:
    """Delete the caller's review with its photos and votes. An absent review is not an error."""
    await own_reviews.delete_review(session, user.id, review_id)
