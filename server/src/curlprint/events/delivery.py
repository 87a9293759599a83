"""Authenticates one WebSocket and sends it its member's events."""

import asyncio
from dataclasses import dataclass

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import SecretStr

from curlprint.auth.models import UserRow
from curlprint.auth.service import authenticate_access_token
from curlprint.database import SessionFactory
from curlprint.events.broker import EventBroker
from curlprint.events.schemas import EventCredentials, EventType, LiveEvent

CREDENTIALS_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class EventConnection:
    websocket: WebSocket
    broker: EventBroker
    session_factory: SessionFactory
    token_secret: SecretStr

    async def deliver_events(self) -> None:
        """Run until the client disconnects or fails authentication, and raise the cause."""
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            credentials = EventCredentials.model_validate_json(await self._receive_text())
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self._send_events(credentials.access_token))
            task_group.create_task(self._wait_for_disconnect())

    async def _send_events(self, access_token: str) -> None:
        user = await self._authenticate_user(access_token)
        with self.broker.open_subscription(user) as subscription:
            while True:
                event_type = await subscription.dequeue_event()
                # The session or the editor flag may have been revoked since the previous event.
                user = await self._authenticate_user(access_token)
                if user.is_editor or event_type is not EventType.EDITOR_QUEUE_CHANGED:
                    await self.websocket.send_text(LiveEvent(type=event_type).model_dump_json())

    async def _wait_for_disconnect(self) -> None:
        while True:
            await self._receive_text()

    async def _authenticate_user(self, access_token: str) -> UserRow:
        # A session per check, so that an idle WebSocket holds no pooled connection.
        async with self.session_factory() as session:
            return await authenticate_access_token(session, access_token, self.token_secret)

    async def _receive_text(self) -> str:
        """Return "" for a binary message, on which `WebSocket.receive_text` raises `KeyError`."""
        message = await self.websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return message.get("text") or ""
