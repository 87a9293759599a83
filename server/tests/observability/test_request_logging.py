import json
import logging
from unittest.mock import patch
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from curlprint.observability.logs import JsonFormatter


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO, logger="curlprint")
    with patch.object(caplog.handler, "formatter", JsonFormatter()):
        yield


def parse_last_log_line(caplog):
    return json.loads(caplog.text.splitlines()[-1])


async def test_log_line_has_the_route_template_and_status(member_client, caplog):
    await member_client.delete(f"/progress/{uuid4()}")

    line = parse_last_log_line(caplog)
    assert (line["method"], line["route"], line["status"]) == ("DELETE", "/progress/{entryId}", 204)


async def test_response_has_the_request_id_of_its_log_line(guest_client, caplog):
    response = await guest_client.get("/health")

    assert response.headers["X-Request-ID"] == parse_last_log_line(caplog)["request_id"]


async def test_500_response_has_the_request_id_of_its_log_line(app, caplog):
    app.add_api_route("/failure", lambda: 1 / 0)
    transport = ASGITransport(app, raise_app_exceptions=False)

    async with AsyncClient(transport=transport) as client:
        response = await client.get("http://localhost/failure")

    assert response.headers["X-Request-ID"] == parse_last_log_line(caplog)["request_id"]


async def test_log_line_has_the_user_id(member_client, user, caplog):
    await member_client.get("/me")

    assert parse_last_log_line(caplog)["user_id"] == str(user.id)


async def test_guest_request_does_not_inherit_a_user_id(member_client, guest_client, caplog):
    await member_client.get("/me")

    await guest_client.get("/health")

    assert "user_id" not in parse_last_log_line(caplog)


async def test_unmatched_path_and_query_are_not_logged(guest_client, caplog):
    await guest_client.get("/marker?q=marker")

    assert parse_last_log_line(caplog)["status"] == 404
    assert "marker" not in caplog.text


def test_exception_chain_is_logged_by_type_without_messages(caplog):
    error = RuntimeError("marker")
    error.__context__ = ValueError("marker")

    logging.getLogger("curlprint").error("Request failed", exc_info=error)

    assert parse_last_log_line(caplog)["exceptions"] == [
        {"type": "builtins.RuntimeError", "stack": []},
        {"type": "builtins.ValueError", "stack": []},
    ]


def test_exception_group_is_logged_with_its_members(caplog):
    error = ExceptionGroup("marker", [ValueError("marker")])

    logging.getLogger("curlprint").error("WebSocket failed", exc_info=error)

    exception_types = [item["type"] for item in parse_last_log_line(caplog)["exceptions"]]
    assert exception_types == ["builtins.ExceptionGroup", "builtins.ValueError"]
