"""Queues mail in a request's transaction, and sends it from a background task."""

import logging
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.database import SessionFactory
from curlprint.mail.mailer import MailDeliveryError, Mailer, MailMessage
from curlprint.mail.models import QueuedMailRow

logger = logging.getLogger(__name__)


def queue_mail(session: AsyncSession, message: MailMessage, lifetime: timedelta) -> None:
    """Store `message`, whose delivery is retried until `lifetime` has passed."""
    session.add(QueuedMailRow(**asdict(message), expires_at=func.now() + lifetime))


async def send_queued_mail(session_factory: SessionFactory, mailer: Mailer) -> None:
    async with session_factory.begin() as session:
        await session.execute(delete(QueuedMailRow).where(QueuedMailRow.expires_at < func.now()))
        mail_ids = await session.scalars(select(QueuedMailRow.id).order_by(QueuedMailRow.id))
    for mail_id in mail_ids:
        try:
            await _send_and_delete_mail(session_factory, mailer, mail_id)
        except MailDeliveryError:
            logger.exception("Delivery of queued mail %d failed", mail_id)


async def _send_and_delete_mail(
    session_factory: SessionFactory, mailer: Mailer, mail_id: int
) -> None:
    async with session_factory.begin() as session:
        # The lock keeps a concurrent run from sending the same message.
        mail = await session.get(QueuedMailRow, mail_id, with_for_update={"skip_locked": True})
        if mail is not None:
            await mailer.send_message(MailMessage(mail.recipient, mail.subject, mail.body))
            await session.delete(mail)
