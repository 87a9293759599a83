"""Erases an account."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.accounts.mail_messages import build_account_deleted_message
from curlprint.auth.models import UserRow
from curlprint.catalog.models import IS_PUBLISHED, ProductRow
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from curlprint.mail.delivery import queue_mail
from curlprint.media.attachments import queue_member_file_deletion
from curlprint.reviews.erasure import erase_review_activity

CONFIRMATION_MAIL_LIFETIME = timedelta(days=1)


async def delete_account(session: AsyncSession, user: UserRow, *, delete_reviews: bool) -> None:
    """Delete the member's rows, and queue the deletion of their files and a confirmation mail.

    Their published products stay in the catalog, without a submitter.
    """
    await erase_review_activity(session, user.id, delete_reviews=delete_reviews)
    await session.execute(delete(ProductRow).filter_by(submitted_by=user.id).where(~IS_PUBLISHED))
    # Foreign keys cascade to the other tables. The deleted sessions revoke every token.
    await session.execute(delete(UserRow).filter_by(id=user.id))
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
    queue_member_file_deletion(session, user.id)
    message = build_account_deleted_message(user.email, are_reviews_deleted=delete_reviews)
    queue_mail(session, message, CONFIRMATION_MAIL_LIFETIME)
