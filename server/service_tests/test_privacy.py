"""Sends a marker in every kind of user input, then searches the logs and Sentry events for it."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from curlprint.commands import run_in_transaction
from service_tests.support.members import sign_up_member
from service_tests.support.polling import expect_log_message, wait_until
from tests.factories.media import build_upload
from tests.factories.profiles import build_profile_body
from tests.factories.progress import build_entry_body
from tests.factories.users import PASSWORD

MARKER = f"marker{uuid4().hex}"


def cause_unhandled_error(client):
    """Violate a new constraint, for which PostgreSQL's message quotes the whole row."""
    statement = text(f"ALTER TABLE progress_entries ADD CHECK (note <> 'refused {MARKER}')")
    run_in_transaction(lambda session: session.execute(statement))
    body = build_entry_body(note=f"refused {MARKER}")
    assert client.post("/progress", params={"q": MARKER}, json=body).status_code == 500


@pytest.fixture(scope="module")
def marked_member(api_url, proxies, log_path, sentry):
    """A member whose requests have succeeded, been refused and failed, all with the marker."""
    with sign_up_member(api_url) as member:
        client = member.client
        client.patch("/me", json={"displayName": MARKER}).raise_for_status()
        client.put("/me/profile", json=build_profile_body(customAvoid=[MARKER])).raise_for_status()
        client.post("/progress", json=build_entry_body(note=MARKER)).raise_for_status()
        client.get("/products", params={"q": MARKER}).raise_for_status()
        client.post("/media", **build_upload(file_name=f"/photos/{MARKER}.jpg")).raise_for_status()
        client.get(f"/products/barcode/{MARKER}")
        client.get(f"/{MARKER}")
        with proxies["smtp"].simulate_outage(), expect_log_message(log_path, "Delivery of"):
            client.post("/auth/password-reset", json={"email": member.email})
        cause_unhandled_error(client)
        wait_until(lambda: sentry.find_event(user={"id": member.id}))
        yield member


def find_private_values(output, member):
    access_token = member.client.headers["Authorization"].removeprefix("Bearer ")
    client_address = member.client.headers["X-Forwarded-For"]
    private_values = [MARKER, PASSWORD, member.email, access_token, client_address]
    return [value for value in private_values if value in output]


def test_logs_hold_no_private_value(marked_member, log_path):
    assert find_private_values(log_path.read_text(), marked_member) == []


def test_sentry_receives_no_private_value(marked_member, sentry):
    assert find_private_values(b"".join(sentry.request_bodies).decode(), marked_member) == []


def test_sentry_event_locates_the_error(marked_member, sentry):
    exception = sentry.find_event(user={"id": marked_member.id})["exception"]["values"][-1]

    assert exception["type"] == "IntegrityError"
    assert "save_entry" in [frame["function"] for frame in exception["stacktrace"]["frames"]]


def test_sentry_event_shares_its_request_id_with_the_log(marked_member, sentry, log_path):
    request_id = sentry.find_event(user={"id": marked_member.id})["tags"]["request_id"]

    lines = [json.loads(line) for line in log_path.read_text().splitlines() if request_id in line]

    assert [(line["level"], line.get("status")) for line in lines] == [
        ("INFO", 500),
        ("ERROR", None),
    ]


@pytest.mark.usefixtures("marked_member")
def test_worker_reports_a_failed_delivery_to_sentry(sentry):
    assert wait_until(lambda: sentry.find_event(logger="curlprint.mail.delivery"))
