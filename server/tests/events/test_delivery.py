import asyncio
import json

import pytest
from sqlalchemy import delete, text
from websockets import ConnectionClosed

from curlprint.auth.models import AuthSessionRow
from curlprint.auth.service import start_auth_session
from curlprint.events import delivery
from curlprint.events.publishing import publish_event
from curlprint.events.schemas import EventType
from tests.factories.submissions import approve_submission, submit_product
from tests.factories.users import create_user

RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture
def connect_user(open_websocket, session, settings):
    """Return a function that opens a WebSocket for a user and awaits its `connected` event."""

    async def open_authenticated_websocket(user):
        tokens = await start_auth_session(session, user, settings.token_secret)
        await session.commit()
        websocket = await open_websocket()
        await websocket.send(json.dumps({"accessToken": tokens.access_token}))
        assert await receive_event_type(websocket) == "connected"
        return websocket

    return open_authenticated_websocket


async def receive_event_type(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))["type"]


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        await receive_event_type(websocket)
    return exception_info.value.rcvd.code


async def commit_member_event(session, user):
    """Events keep their order, so receiving this one first shows that none came before it."""
    await publish_event(session, EventType.SUBMISSIONS_CHANGED, recipient_id=user.id)
    await session.commit()


async def test_submitter_is_notified_of_a_decision(
    connect_user, user, member_client, editor_client
):
    websocket = await connect_user(user)
    submission = await submit_product(member_client)
    await receive_event_type(websocket)

    await approve_submission(editor_client, submission)

    assert await receive_event_type(websocket) == "submissions-changed"


async def test_editor_is_notified_of_a_new_submission(connect_user, session, member_client):
    websocket = await connect_user(await create_user(session, is_editor=True))

    await submit_product(member_client)

    assert await receive_event_type(websocket) == "editor-queue-changed"


async def test_member_receives_nothing_of_another_members_event(connect_user, session):
    editor, other_user = await create_user(session, is_editor=True), await create_user(session)
    websocket = await connect_user(editor)

    await commit_member_event(session, other_user)
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
    await session.commit()

    assert await receive_event_type(websocket) == "editor-queue-changed"


async def test_member_receives_no_editor_event(connect_user, session, user):
    websocket = await connect_user(user)

    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
    await commit_member_event(session, user)

    assert await receive_event_type(websocket) == "submissions-changed"


async def test_revoked_editor_flag_stops_editor_events(connect_user, session):
    editor = await create_user(session, is_editor=True)
    websocket = await connect_user(editor)

    editor.is_editor = False
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
    await commit_member_event(session, editor)

    assert await receive_event_type(websocket) == "submissions-changed"


async def test_event_of_a_rolled_back_transaction_is_not_sent(connect_user, session):
    editor = await create_user(session, is_editor=True)
    websocket = await connect_user(editor)

    savepoint = await session.begin_nested()
    await publish_event(session, EventType.EDITOR_QUEUE_CHANGED)
    await savepoint.rollback()
    await commit_member_event(session, editor)

    assert await receive_event_type(websocket) == "submissions-changed"


async def test_revoked_session_is_closed_instead_of_notified(connect_user, session, user):
    websocket = await connect_user(user)

    await session.execute(delete(AuthSessionRow))
    await commit_member_event(session, user)

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"accessToken": "invalid"}', 4401), ("{}", 1008), ("text", 1008), (b"\x00", 1008)],
)
async def test_invalid_credentials_close_the_socket(open_websocket, message, expected_code):
    websocket = await open_websocket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == expected_code


async def test_socket_without_credentials_times_out(open_websocket, monkeypatch):
    monkeypatch.setattr(delivery, "CREDENTIALS_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_websocket()) == 1008


async def test_unknown_notification_does_not_stop_delivery(connect_user, session, user):
    websocket = await connect_user(user)

    await session.execute(text("NOTIFY curlprint_events, 'unknown'"))
    await commit_member_event(session, user)

    assert await receive_event_type(websocket) == "submissions-changed"


async def test_delivery_resumes_after_the_listener_is_disconnected(connect_user, session, user):
    websocket = await connect_user(user)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
        )
    )
    event_types = [await receive_event_type(websocket)]
    await commit_member_event(session, user)
    event_types.append(await receive_event_type(websocket))

    assert event_types == ["connected", "submissions-changed"]
