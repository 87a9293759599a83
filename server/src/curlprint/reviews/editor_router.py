"""The editors' routes for reported reviews."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query

from curlprint.auth.dependencies import CurrentUser, require_editor
from curlprint.database import SessionDependency
from curlprint.reviews import moderation
from curlprint.reviews.router import ReviewId
from curlprint.reviews.schemas import ReportedReviewPage
from curlprint.schemas import PageQuery

router = APIRouter(
    prefix="/editor/reviews", tags=["editor"], dependencies=[Depends(require_editor)]
)


@router.get("")
async def list_reported_reviews(
    query: Annotated[PageQuery, Query()], editor: CurrentUser, session: SessionDependency
) -> ReportedReviewPage:
    """Return the reviews that have open reports, most reported first."""
    return await moderation.list_reported_reviews(session, editor, query)


@router.post("/{reviewId}/hide", status_code=204)
async def hide_review(review_id: ReviewId, session: SessionDependency) -> None:
    """Close the open reports, and hide the review from everyone but its author."""
    await moderation.close_reports(session, review_id, hide_review=True)


@router.post("/{reviewId}/dismiss", status_code=204)
async def dismiss_review_reports(review_id: ReviewId, session: SessionDependency) -> None:
    """Close the open reports, which stop counting, and show the review."""
    await moderation.close_reports(session, review_id, hide_review=False)
