from uuid import uuid4

import pytest

from curlprint.record_limits import MAX_ROW_COUNTS_BY_TABLE
from tests.factories.routines import build_archived_step_body, build_schedule_body

REQUESTS_BY_TABLE = {
    "archived_steps": ("POST", "/archived-steps", build_archived_step_body()),
    "step_completions": ("PUT", f"/completions/{uuid4()}/2026-03-01", None),
    "wash_schedules": ("PUT", "/wash-schedules/2026-03-01", build_schedule_body()),
    "wash_day_overrides": ("PUT", "/wash-day-overrides/2026-03-01", {"isWashDay": True}),
}


@pytest.mark.parametrize("table_name", REQUESTS_BY_TABLE)
async def test_history_row_past_the_limit_is_refused(member_client, monkeypatch, table_name):
    monkeypatch.setitem(MAX_ROW_COUNTS_BY_TABLE, table_name, 0)
    method, path, body = REQUESTS_BY_TABLE[table_name]

    response = await member_client.request(method, path, json=body)

    assert response.json()["code"] == "too-many-records"
