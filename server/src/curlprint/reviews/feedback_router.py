"""The signed-in member's helpful votes, reports and blocks. Every write is idempotent."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.reviews import blocks, feedback
from curlprint.reviews.router import ReviewId
from curlprint.reviews.schemas import HelpfulVote, ReviewAuthor, ReviewReport, ReviewReportInput

MemberId = Annotated[UUID, Path(alias="memberId")]

router = APIRouter(tags=["reviews"])


@router.get("/me/helpful-votes")
async def list_helpful_votes(user: CurrentUser, session: SessionDependency) -> list[HelpfulVote]:
    return await feedback.list_helpful_votes(session, user.id)


@router.put("/reviews/{reviewId}/helpful", status_code=204)
async def save_helpful_vote(
    review_id: ReviewId, user: CurrentUser, session: SessionDependency
) -> None:
    await feedback.save_helpful_vote(session, user.id, review_id)


@router.delete("/reviews/{reviewId}/helpful", status_code=204)
async def delete_helpful_vote(
    review_id: ReviewId, user: CurrentUser, session: SessionDependency
) -> None:
    await feedback.delete_helpful_vote(session, user.id, review_id)


@router.get("/me/review-reports")
async def list_review_reports(user: CurrentUser, session: SessionDependency) -> list[ReviewReport]:
    return await feedback.list_reports(session, user.id)


@router.put("/reviews/{reviewId}/report", status_code=204)
async def report_review(
    review_id: ReviewId, body: ReviewReportInput, user: CurrentUser, session: SessionDependency
) -> None:
    """Only the caller's first report of a review counts. Three open reports hide the review."""
    await feedback.report_review(session, user.id, review_id, body.reason)


@router.get("/me/blocked-members")
async def list_blocked_members(user: CurrentUser, session: SessionDependency) -> list[ReviewAuthor]:
    return await blocks.list_blocked_members(session, user.id)


@router.put("/me/blocked-members/{memberId}", status_code=204)
async def block_member(member_id: MemberId, user: CurrentUser, session: SessionDependency) -> None:
    await blocks.block_member(session, user.id, member_id)


@router.delete("/me/blocked-members/{memberId}", status_code=204)
async def unblock_member(
    member_id: MemberId, user: CurrentUser, session: SessionDependency
) -> None:
    await blocks.unblock_member(session, user.id, member_id)
