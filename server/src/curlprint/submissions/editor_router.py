"""The editor's queue of new products and label corrections."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query

from curlprint.auth.dependencies import CurrentUser, require_editor
from curlprint.database import SessionDependency
from curlprint.services import ServicesDependency
from curlprint.submissions import editor_service as service
from curlprint.submissions.router import SubmissionId
from curlprint.submissions.schemas import (
    EditorQueuePage,
    EditorQueueQuery,
    EditorSubmission,
    SubmissionApproval,
    SubmissionEdit,
    SubmissionRejection,
)

router = APIRouter(
    prefix="/editor/submissions", tags=["editor"], dependencies=[Depends(require_editor)]
)


@router.get("")
async def list_pending_submissions(
    query: Annotated[EditorQueueQuery, Query()], session: SessionDependency
) -> EditorQueuePage:
    """Return the pending submissions of one kind, oldest first."""
    return await service.list_queue(session, query)


@router.get("/{submissionId}")
async def get_submission(
    submission_id: SubmissionId, session: SessionDependency
) -> EditorSubmission:
    return await service.get_submission(session, submission_id)


@router.post("/{submissionId}/edit")
async def edit_submission(
    submission_id: SubmissionId,
    body: SubmissionEdit,
    editor: CurrentUser,
    session: SessionDependency,
) -> EditorSubmission:
    """Save a new revision. The submission stays pending."""
    submission = await service.lock_pending_submission(session, submission_id, body.revision_id)
    return await service.edit_submission(session, editor, submission, body)


@router.post("/{submissionId}/approve")
async def approve_submission(
    submission_id: SubmissionId,
    body: SubmissionApproval,
    editor: CurrentUser,
    session: SessionDependency,
    services: ServicesDependency,
) -> EditorSubmission:
    """Publish the new product, or give the product the corrected label."""
    submission = await service.lock_pending_submission(session, submission_id, body.revision_id)
    if body.publish_front_photo:
        await service.publish_front_photo(session, services.media_storage, submission)
    return await service.approve_submission(session, editor, submission)


@router.post("/{submissionId}/reject")
async def reject_submission(
    submission_id: SubmissionId, body: SubmissionRejection, session: SessionDependency
) -> EditorSubmission:
    """Return the submission to its member with `reason`. A rejected product frees its barcode."""
    submission = await service.lock_pending_submission(session, submission_id, body.revision_id)
    return await service.reject_submission(session, submission, body.reason)
