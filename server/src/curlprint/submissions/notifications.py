"""Tells the open apps that a submission has changed."""

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from curlprint.submissions.models import SubmissionRow


async def publish_submission_change(session: AsyncSession, submission: SubmissionRow) -> None:
    await publish_event(session, EventType.SUBMISSIONS_CHANGED, recipient_id=submission.user_id)
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
