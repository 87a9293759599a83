"""Sends an event to every API process through PostgreSQL."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.events.schemas import EventNotification, EventType

EVENT_CHANNEL = "curlprint_events"


async def publish_event(
    session: AsyncSession, event_type: EventType, *, recipient_id: UUID | None = None
) -> None:
    """Notify `recipient_id`, or every editor for None, if and when the transaction commits."""
    notification = EventNotification(event_type=event_type, recipient_id=recipient_id)
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, notification.model_dump_json())))
