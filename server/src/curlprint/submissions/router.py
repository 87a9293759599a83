"""The signed-in member's new products and label corrections."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.catalog.dependencies import ProductId
from curlprint.catalog.service import parse_barcode
from curlprint.database import SessionDependency
from curlprint.rate_limits import RateLimit, RateLimiterDependency
from curlprint.submissions import products, service
from curlprint.submissions.schemas import (
    BarcodeAvailability,
    ProductSubmissionInput,
    Submission,
    SubmissionInput,
)
from curlprint.tasks.dependencies import DELETE_RELEASED_PHOTOS

SUBMISSION_LIMIT = RateLimit("submission", request_count=30, window_seconds=60)

SubmissionId = Annotated[UUID, Path(alias="submissionId")]

router = APIRouter(tags=["submissions"])


@router.post("/products", status_code=201, dependencies=[DELETE_RELEASED_PHOTOS])
async def submit_product(
    body: ProductSubmissionInput,
    user: CurrentUser,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
) -> Submission:
    """Create a pending product, or revise the caller's pending or rejected one with this id."""
    await rate_limiter.count_request(SUBMISSION_LIMIT, user.id)
    return await service.submit_product(session, user, body)


@router.post(
    "/products/{productId}/corrections", status_code=201, dependencies=[DELETE_RELEASED_PHOTOS]
)
async def submit_correction(
    product_id: ProductId,
    body: SubmissionInput,
    user: CurrentUser,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
) -> Submission:
    """Propose another label for a published product, or revise the proposal with this id."""
    await rate_limiter.count_request(SUBMISSION_LIMIT, user.id)
    return await service.submit_correction(session, user, product_id, body)


@router.get("/submissions")
async def list_submissions(user: CurrentUser, session: SessionDependency) -> list[Submission]:
    """Return the caller's products and corrections, newest first."""
    return await service.list_submissions(session, user)


@router.get("/submissions/barcode/{code}")
async def check_barcode(
    code: str, user: CurrentUser, session: SessionDependency
) -> BarcodeAvailability:
    """Report whether a pending or published product has the barcode."""
    return await products.check_barcode(session, parse_barcode(code), user)


@router.delete(
    "/submissions/{submissionId}", status_code=204, dependencies=[DELETE_RELEASED_PHOTOS]
)
async def delete_submission(
    submission_id: SubmissionId, user: CurrentUser, session: SessionDependency
) -> None:
    """Delete a pending or rejected submission and its photos. An absent one is not an error."""
    await service.delete_submission(session, user, submission_id)
