"""A member's new products and label corrections. Every write is idempotent."""

from datetime import UTC, datetime
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.service import ProductNotFoundError
from curlprint.errors import ApiError, ErrorCode
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.labels.analysis import analyze_label
from curlprint.media.attachments import PhotoRecord, release_record_photos, set_record_photos
from curlprint.media.schemas import MediaPurpose
from curlprint.submissions.models import SubmissionRow
from curlprint.submissions.notifications import publish_submission_change
from curlprint.submissions.products import write_product
from curlprint.submissions.queries import (
    SELECT_SUBMISSION_LIST,
    SubmissionNotFoundError,
    count_pending_submissions,
    lock_submission,
)
from curlprint.submissions.schemas import (
    ProductSubmissionInput,
    Submission,
    SubmissionInput,
    SubmissionKind,
)

MAX_PENDING_SUBMISSION_COUNT = 10


async def list_submissions(session: AsyncSession, user: UserRow) -> list[Submission]:
    statement = SELECT_SUBMISSION_LIST.where(SubmissionRow.user_id == user.id).order_by(
        SubmissionRow.submitted_at.desc()
    )
    return [Submission.model_validate(row) for row in await session.scalars(statement)]


async def submit_product(
    session: AsyncSession, user: UserRow, request: ProductSubmissionInput
) -> Submission:
    submission = await lock_submission(session, request.id)
    if submission is None:
        if await session.get(ProductRow, request.id):
            raise SubmissionNotFoundError(request.id)
        product = ProductRow(id=request.id, submitted_by=user.id, claims=[])
        submission = _build_submission(request.id, user, product, SubmissionKind.PRODUCT)
    elif (submission.user_id, submission.kind) != (user.id, SubmissionKind.PRODUCT):
        raise SubmissionNotFoundError(request.id)

    if request.revision_id not in submission.revision_ids:
        await _require_submittable(session, submission)
        product = submission.product
        editor_values = {"claims": product.claims, "price_tier": product.price_tier}
        content = ProductContent.model_validate(dict(request) | editor_values)
        await write_product(session, product, content, status=ProductStatus.PENDING, viewer=user)
        await _apply_revision(session, submission, request, front_photo_id=request.front_photo_id)
    return Submission.model_validate(submission)


async def submit_correction(
    session: AsyncSession, user: UserRow, product_id: UUID, request: SubmissionInput
) -> Submission:
    product = await session.get(ProductRow, product_id)
    if product is None or product.status is not ProductStatus.PUBLISHED:
        raise ProductNotFoundError(product_id)
    submission = await lock_submission(session, request.id) or _build_submission(
        request.id, user, product, SubmissionKind.CORRECTION
    )
    expected_identity = (user.id, product_id, SubmissionKind.CORRECTION)
    if (submission.user_id, submission.product_id, submission.kind) != expected_identity:
        raise SubmissionNotFoundError(request.id)

    if request.revision_id not in submission.revision_ids:
        await _require_submittable(session, submission)
        # Raises `LabelLimitError` to the member, who can act on it, instead of to the editor.
        index = await load_ingredient_index(session)
        await run_in_threadpool(analyze_label, request.label_text, index)
        await _apply_revision(session, submission, request, front_photo_id=None)
    return Submission.model_validate(submission)


async def delete_submission(session: AsyncSession, user: UserRow, submission_id: UUID) -> None:
    submission = await lock_submission(session, submission_id)
    if submission is None or submission.user_id != user.id:
        return
    _require_unpublished(submission)
    await release_record_photos(session, _build_photo_record(submission))
    await session.delete(submission)
    if submission.kind is SubmissionKind.PRODUCT:
        await session.delete(submission.product)
    await publish_submission_change(session, submission)


def _build_submission(
    submission_id: UUID, user: UserRow, product: ProductRow, kind: SubmissionKind
) -> SubmissionRow:
    return SubmissionRow(
        id=submission_id,
        user_id=user.id,
        product_id=product.id,
        product=product,
        kind=kind,
        revision_ids=[],
    )


def _build_photo_record(submission: SubmissionRow) -> PhotoRecord:
    return PhotoRecord(submission.user_id, MediaPurpose.SUBMISSION, submission.id)


def _require_unpublished(submission: SubmissionRow) -> None:
    if submission.status is ProductStatus.PUBLISHED:
        raise ApiError(ErrorCode.ALREADY_DECIDED, f"Submission {submission.id} is published")


async def _require_submittable(session: AsyncSession, submission: SubmissionRow) -> None:
    _require_unpublished(submission)
    is_other = (SubmissionRow.user_id == submission.user_id) & (SubmissionRow.id != submission.id)
    if await count_pending_submissions(session, is_other) >= MAX_PENDING_SUBMISSION_COUNT:
        message = f"A member can have at most {MAX_PENDING_SUBMISSION_COUNT} pending submissions"
        raise ApiError(ErrorCode.TOO_MANY_PENDING_SUBMISSIONS, message)


async def _apply_revision(
    session: AsyncSession,
    submission: SubmissionRow,
    request: SubmissionInput,
    *,
    front_photo_id: UUID | None,
) -> None:
    photo_ids = [photo_id for photo_id in (front_photo_id, request.panel_photo_id) if photo_id]
    attached_ids = await set_record_photos(session, _build_photo_record(submission), photo_ids)
    submission.front_photo_id, submission.panel_photo_id = (
        photo_id if photo_id in attached_ids else None
        for photo_id in (front_photo_id, request.panel_photo_id)
    )
    submission.label_text = request.label_text
    submission.status = ProductStatus.PENDING
    submission.reject_reason = None
    submission.submitted_at = datetime.now(UTC)
    submission.add_revision(request.revision_id)
    session.add(submission)
    await publish_submission_change(session, submission)
