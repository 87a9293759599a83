import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from curlprint.calendar_dates import EASTERNMOST_TIME_ZONE
from tests.factories.routines import build_step_body, create_routine


async def get_dates_by_step_id(client):
    completions = (await client.get("/completions")).json()
    return {completion["stepId"]: completion["dates"] for completion in completions}


async def test_completions_are_grouped_by_step_in_date_order(member_client):
    first_id, second_id = str(uuid4()), str(uuid4())

    await member_client.put(f"/completions/{first_id}/2026-03-02")
    await member_client.put(f"/completions/{first_id}/2026-03-01")
    await member_client.put(f"/completions/{second_id}/2026-03-01")

    assert await get_dates_by_step_id(member_client) == {
        first_id: ["2026-03-01", "2026-03-02"],
        second_id: ["2026-03-01"],
    }


async def test_concurrent_repeated_puts_save_one_completion(member_client):
    step_id = str(uuid4())

    responses = await asyncio.gather(
        *(member_client.put(f"/completions/{step_id}/2026-03-01") for _ in range(4))
    )

    assert {response.status_code for response in responses} == {204}
    assert await get_dates_by_step_id(member_client) == {step_id: ["2026-03-01"]}


async def test_delete_removes_only_its_date(member_client):
    step_id = str(uuid4())
    await member_client.put(f"/completions/{step_id}/2026-03-01")
    await member_client.put(f"/completions/{step_id}/2026-03-02")

    await member_client.delete(f"/completions/{step_id}/2026-03-01")

    assert await get_dates_by_step_id(member_client) == {step_id: ["2026-03-02"]}


async def test_delete_of_a_missing_completion_succeeds(member_client):
    response = await member_client.delete(f"/completions/{uuid4()}/2026-03-01")

    assert response.status_code == 204


async def test_completion_outlives_its_routine(member_client):
    step = build_step_body()
    routine_id = await create_routine(member_client, steps=[step])
    await member_client.put(f"/completions/{step['id']}/2026-03-01")

    await member_client.delete(f"/routines/{routine_id}")

    assert await get_dates_by_step_id(member_client) == {step["id"]: ["2026-03-01"]}


async def test_another_member_cannot_delete_the_completion(member_client, other_member_client):
    step_id = str(uuid4())
    await member_client.put(f"/completions/{step_id}/2026-03-01")

    await other_member_client.delete(f"/completions/{step_id}/2026-03-01")

    assert await get_dates_by_step_id(member_client) == {step_id: ["2026-03-01"]}


async def test_today_in_the_easternmost_time_zone_is_accepted(member_client):
    date = datetime.now(EASTERNMOST_TIME_ZONE).date()

    response = await member_client.put(f"/completions/{uuid4()}/{date}")

    assert response.status_code == 204


async def test_date_that_has_begun_in_no_time_zone_is_refused(member_client):
    date = datetime.now(UTC).date() + timedelta(days=2)

    response = await member_client.put(f"/completions/{uuid4()}/{date}")

    assert (response.status_code, response.json()["code"]) == (422, "future-date")
