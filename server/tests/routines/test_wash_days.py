import pytest

from tests.factories.routines import build_schedule_body


async def put_schedule(client, valid_from, **overrides):
    return await client.put(f"/wash-schedules/{valid_from}", json=build_schedule_body(**overrides))


async def test_each_schedule_version_is_listed_oldest_first(member_client):
    await put_schedule(member_client, "2026-04-01", everyNDays=5, startDate="2026-04-03")
    await put_schedule(member_client, "2026-03-01", weekdays=[3, 6])

    assert (await member_client.get("/wash-schedules")).json() == [
        build_schedule_body(validFrom="2026-03-01", weekdays=[3, 6]),
        build_schedule_body(validFrom="2026-04-01", everyNDays=5, startDate="2026-04-03"),
    ]


async def test_second_change_on_a_date_overwrites_its_version(member_client):
    await put_schedule(member_client, "2026-03-01", isPaused=True)

    await put_schedule(member_client, "2026-03-01", isPaused=False)

    schedules = (await member_client.get("/wash-schedules")).json()
    assert [schedule["isPaused"] for schedule in schedules] == [False]


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"everyNDays": 0, "startDate": "2026-03-01"}, "everyNDays"),
        ({"everyNDays": 5}, "given together"),
        ({"everyNDays": 5, "startDate": "2026-03-01", "weekdays": [1]}, "must be empty"),
        ({"weekdays": [7]}, "weekdays"),
    ],
)
async def test_invalid_schedule_is_refused_with_its_cause(member_client, overrides, expected_text):
    response = await put_schedule(member_client, "2026-03-01", **overrides)

    assert response.status_code == 422
    assert expected_text in response.text


async def test_later_override_replaces_the_one_of_its_date(member_client):
    await member_client.put("/wash-day-overrides/2099-03-01", json={"isWashDay": True})

    await member_client.put("/wash-day-overrides/2099-03-01", json={"isWashDay": False})

    overrides = (await member_client.get("/wash-day-overrides")).json()
    assert overrides == [{"date": "2099-03-01", "isWashDay": False}]


async def test_delete_removes_only_the_override_of_the_caller(member_client, other_member_client):
    for client in (member_client, other_member_client):
        await client.put("/wash-day-overrides/2026-03-01", json={"isWashDay": True})

    await member_client.delete("/wash-day-overrides/2026-03-01")

    assert (await member_client.get("/wash-day-overrides")).json() == []
    assert len((await other_member_client.get("/wash-day-overrides")).json()) == 1
