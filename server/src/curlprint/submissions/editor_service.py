"""The editor's queue, and the edits and decisions on its items."""

from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.errors import ApiError, ErrorCode
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.labels.analysis import analyze_label
from curlprint.media.public_photos import copy_photo_to_catalog
from curlprint.media.storage import MediaStorage
from curlprint.submissions.models import SubmissionRow
from curlprint.submissions.notifications import publish_submission_change
from curlprint.submissions.products import write_product
from curlprint.submissions.queries import (
    IS_PENDING,
    SELECT_SUBMISSION_LIST,
    SubmissionNotFoundError,
    count_pending_submissions,
    lock_submission,
)
from curlprint.submissions.schemas import (
    EditorProduct,
    EditorQueueItem,
    EditorQueuePage,
    EditorQueueQuery,
    EditorSubmission,
    SubmissionEdit,
    SubmissionKind,
)


async def list_queue(session: AsyncSession, query: EditorQueueQuery) -> EditorQueuePage:
    has_kind = SubmissionRow.kind == query.kind
    statement = (
        SELECT_SUBMISSION_LIST.where(IS_PENDING, has_kind)
        .order_by(SubmissionRow.submitted_at, SubmissionRow.id)
        .offset(query.offset)
        .limit(query.limit + 1)
    )
    rows = (await session.scalars(statement)).all()
    return EditorQueuePage(
        items=[EditorQueueItem.model_validate(row) for row in rows[: query.limit]],
        next_offset=query.get_next_offset(len(rows)),
        total_count=await count_pending_submissions(session, has_kind),
    )


async def get_submission(session: AsyncSession, submission_id: UUID) -> EditorSubmission:
    submission = await session.get(SubmissionRow, submission_id)
    if submission is None:
        raise SubmissionNotFoundError(submission_id)
    return await _analyze_submission(session, submission)


async def lock_pending_submission(
    session: AsyncSession, submission_id: UUID, revision_id: UUID
) -> SubmissionRow:
    """Lock the submission for an edit or a decision, provided that it is still `revision_id`."""
    submission = await lock_submission(session, submission_id)
    if submission is None:
        raise SubmissionNotFoundError(submission_id)
    if submission.status is not ProductStatus.PENDING:
        message = f"Submission {submission_id} is {submission.status}"
        raise ApiError(ErrorCode.ALREADY_DECIDED, message)
    if submission.revision_id != revision_id:
        message = f"revisionId must be {submission.revision_id}, got {revision_id}"
        raise ApiError(ErrorCode.SUBMISSION_CHANGED, message)
    return submission


async def edit_submission(
    session: AsyncSession, editor: UserRow, submission: SubmissionRow, edit: SubmissionEdit
) -> EditorSubmission:
    if edit.details and submission.kind is SubmissionKind.CORRECTION:
        raise ApiError(ErrorCode.BAD_REQUEST, "details must be null for a correction")
    submission.label_text = edit.label_text
    submission.add_revision(uuid4())
    if submission.kind is SubmissionKind.PRODUCT:
        await _update_product(session, editor, submission, dict(edit.details or {}))
    await publish_submission_change(session, submission)
    return await _analyze_submission(session, submission)


async def publish_front_photo(
    session: AsyncSession, storage: MediaStorage, submission: SubmissionRow
) -> None:
    if submission.front_photo_id:
        image_url = await copy_photo_to_catalog(session, storage, submission.front_photo_id)
        submission.product.image_url = image_url


async def approve_submission(
    session: AsyncSession, editor: UserRow, submission: SubmissionRow
) -> EditorSubmission:
    submission.status = ProductStatus.PUBLISHED
    submission.product.is_editor_modified = True
    await _update_product(session, editor, submission, {})
    await publish_submission_change(session, submission)
    return await _analyze_submission(session, submission)


async def reject_submission(
    session: AsyncSession, submission: SubmissionRow, reason: str
) -> EditorSubmission:
    submission.status = ProductStatus.REJECTED
    submission.reject_reason = reason
    if submission.kind is SubmissionKind.PRODUCT:
        submission.product.status = ProductStatus.REJECTED
    await publish_submission_change(session, submission)
    return await _analyze_submission(session, submission)


async def _update_product(
    session: AsyncSession, editor: UserRow, submission: SubmissionRow, details: dict[str, object]
) -> None:
    """Give the product `details`, and the label text and status of `submission`."""
    changes = details | {"label_text": submission.label_text}
    content = ProductContent.model_validate(submission.product).model_copy(update=changes)
    await write_product(
        session, submission.product, content, status=submission.status, viewer=editor
    )


async def _analyze_submission(session: AsyncSession, submission: SubmissionRow) -> EditorSubmission:
    product = submission.product
    label = await run_in_threadpool(
        analyze_label,
        submission.label_text,
        await load_ingredient_index(session),
        product_name=product.name,
        claims=product.claims,
    )
    return EditorSubmission(
        submission=EditorQueueItem.model_validate(submission),
        product=EditorProduct.model_validate(product),
        label=label,
    )
