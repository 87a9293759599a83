"""Every step starts on 2026-03-01, and the write under test arrives on 2026-03-20."""

from tests.factories.routines import build_step_body, create_routine, put_routine

TODAY = "2026-03-20"


async def list_versions(client):
    """Return (text, validFrom, validTo) of the archived versions, then of the current ones."""
    archived_steps = (await client.get("/archived-steps")).json()
    routines = (await client.get("/routines")).json()["items"]
    steps = archived_steps + [step for routine in routines for step in routine["steps"]]
    return [(step["text"], step["validFrom"], step.get("validTo")) for step in steps]


async def test_outdated_copy_keeps_the_past_days_of_a_step_that_it_lacks(member_client):
    routine_id = await create_routine(member_client, steps=[build_step_body(text="added")])

    await put_routine(member_client, routine_id, steps=[], today=TODAY)

    assert await list_versions(member_client) == [("added", "2026-03-01", TODAY)]


async def test_outdated_copy_reverts_a_changed_step_from_today(member_client):
    step = build_step_body(text="new")
    routine_id = await create_routine(member_client, steps=[step])

    await put_routine(member_client, routine_id, steps=[step | {"text": "old"}], today=TODAY)

    assert await list_versions(member_client) == [
        ("new", "2026-03-01", TODAY),
        ("old", TODAY, None),
    ]


async def test_outdated_copy_restores_a_deleted_step_from_today(member_client):
    routine_id = await create_routine(member_client, steps=[])

    await put_routine(member_client, routine_id, steps=[build_step_body(text="old")], today=TODAY)

    assert await list_versions(member_client) == [("old", TODAY, None)]


async def test_response_has_the_stored_start_of_each_step(member_client):
    response = await put_routine(member_client, steps=[build_step_body()], today=TODAY)

    assert [step["validFrom"] for step in response.json()] == [TODAY]


async def test_unchanged_step_keeps_its_version(member_client):
    step = build_step_body(text="same")
    routine_id = await create_routine(member_client, steps=[step])

    await put_routine(member_client, routine_id, name="Renamed", steps=[step], today=TODAY)

    assert await list_versions(member_client) == [("same", "2026-03-01", None)]


async def test_repeated_offline_change_applies_once_from_its_edit_date(member_client):
    step = build_step_body(text="old")
    routine_id = await create_routine(member_client, steps=[step])
    body = {
        "steps": [step | {"text": "new", "validFrom": "2026-03-10"}],
        "stepEditDates": {step["id"]: "2026-03-10"},
    }

    for today in (TODAY, "2026-03-21"):
        await put_routine(member_client, routine_id, today=today, **body)

    assert await list_versions(member_client) == [
        ("old", "2026-03-01", "2026-03-10"),
        ("new", "2026-03-10", None),
    ]


async def test_step_deleted_offline_on_its_first_day_leaves_no_version(member_client):
    step = build_step_body()
    routine_id = await create_routine(member_client, steps=[step])

    await put_routine(
        member_client, routine_id, steps=[], stepEditDates={step["id"]: "2026-03-01"}, today=TODAY
    )

    assert await list_versions(member_client) == []
