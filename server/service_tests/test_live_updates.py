import json

import pytest
from websockets.sync.client import connect

from service_tests.support.members import sign_up_member
from service_tests.support.polling import TIMEOUT_SECONDS
from service_tests.support.processes import run_cli
from tests.factories.submissions import build_submission_body


@pytest.fixture
def editor(api_url):
    with sign_up_member(api_url) as editor:
        run_cli("users", "grant-editor", editor.email)
        yield editor


@pytest.fixture
def websocket(member, second_api_url):
    """The member's WebSocket, on another API process than the one that `member.client` calls."""
    access_token = member.client.headers["Authorization"].removeprefix("Bearer ")
    with connect(f"ws{second_api_url.removeprefix('http')}/events", proxy=None) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        assert receive_event_type(websocket) == "connected"
        yield websocket


def receive_event_type(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["type"]


def test_decision_reaches_a_member_on_another_api_process(member, editor, websocket):
    body = build_submission_body()
    member.client.post("/products", json=body).raise_for_status()
    receive_event_type(websocket)

    editor.client.post(
        f"/editor/submissions/{body['id']}/approve",
        json={"revisionId": body["revisionId"], "publishFrontPhoto": False},
    ).raise_for_status()

    assert receive_event_type(websocket) == "submissions-changed"


def test_events_resume_after_a_postgres_restart(member, websocket, proxies):
    proxies["postgres"].close_connections()

    event_types = [receive_event_type(websocket)]
    member.client.post("/products", json=build_submission_body()).raise_for_status()
    event_types.append(receive_event_type(websocket))

    assert event_types == ["connected", "submissions-changed"]
