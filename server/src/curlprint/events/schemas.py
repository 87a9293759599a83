"""The messages of the `/events` WebSocket, and the notification that carries one."""

from enum import StrEnum
from uuid import UUID

from curlprint.schemas import ApiModel


class EventType(StrEnum):
    CONNECTED = "connected"
    """Delivery has started or resumed. Earlier events may have been missed."""
    SUBMISSIONS_CHANGED = "submissions-changed"
    EDITOR_QUEUE_CHANGED = "editor-queue-changed"


class LiveEvent(ApiModel):
    """Names what to fetch again. It holds no record, so the HTTP routes authorize every read."""

    type: EventType


class EventCredentials(ApiModel):
    """The client's first message. A token in the URL would reach the logs of proxies."""

    access_token: str


class EventNotification(ApiModel):
    event_type: EventType
    recipient_id: UUID | None
    """None addresses every editor."""
