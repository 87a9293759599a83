"""The WebSocket that tells the app when to fetch again."""

from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors

from curlprint.auth.tokens import UnauthenticatedError
from curlprint.config import SettingsDependency
from curlprint.database import SessionFactoryDependency
from curlprint.events.delivery import EventConnection
from curlprint.events.schemas import LiveEvent

UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()
webhook_router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    broker = websocket.app.state.event_broker
    connection = EventConnection(websocket, broker, session_factory, settings.token_secret)
    try:
        await websocket.accept()
        await connection.deliver_events()
    except* UnauthenticatedError:
        await _close_websocket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* (TimeoutError, ValidationError):
        await _close_websocket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError):
        await _close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


# OpenAPI cannot describe a WebSocket, so its message is declared as a server-initiated request.
@webhook_router.post("live-event")
def receive_live_event(body: LiveEvent) -> None:
    """A message of the `/events` WebSocket. The client first sends `{"accessToken": "..."}`."""


async def _close_websocket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
