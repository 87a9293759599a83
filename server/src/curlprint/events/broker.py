"""Routes notifications to the WebSockets of one API process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from curlprint.auth.models import UserRow
from curlprint.events.schemas import EventNotification, EventType


class Subscription:
    """The undelivered events of one WebSocket. Repeats merge, so a slow client uses no memory."""

    def __init__(self, user: UserRow) -> None:
        self._user = user
        self._queue: asyncio.Queue[EventType] = asyncio.Queue()
        self._queued_types: set[EventType] = set()

    def is_recipient(self, notification: EventNotification) -> bool:
        if notification.recipient_id is None:
            return self._user.is_editor
        return notification.recipient_id == self._user.id

    def enqueue_event(self, event_type: EventType) -> None:
        if event_type not in self._queued_types:
            self._queued_types.add(event_type)
            self._queue.put_nowait(event_type)

    async def dequeue_event(self) -> EventType:
        event_type = await self._queue.get()
        self._queued_types.remove(event_type)
        return event_type


class EventBroker:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()
        self._is_connected = False

    @contextmanager
    def open_subscription(self, user: UserRow) -> Iterator[Subscription]:
        subscription = Subscription(user)
        if self._is_connected:
            subscription.enqueue_event(EventType.CONNECTED)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def dispatch_notification(self, notification: EventNotification) -> None:
        for subscription in self._subscriptions:
            if subscription.is_recipient(notification):
                subscription.enqueue_event(notification.event_type)

    def mark_connected(self) -> None:
        self._is_connected = True
        for subscription in self._subscriptions:
            subscription.enqueue_event(EventType.CONNECTED)

    def mark_disconnected(self) -> None:
        self._is_connected = False
