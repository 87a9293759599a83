from uuid import uuid4


def build_step_body(**overrides):
    return {
        "id": str(uuid4()),
        "productId": None,
        "text": "Mist with water",
        "action": "leave-in",
        "frequency": "daily",
        "weekday": None,
        "everyNDays": None,
        "startDate": None,
        "validFrom": "2026-03-01",
    } | overrides


def build_archived_step_body(**overrides):
    defaults = {"validTo": "2026-04-01", "routineId": str(uuid4()), "routineName": "Night"}
    return build_step_body(order=0, **defaults) | overrides


def build_schedule_body(**overrides):
    return {"weekdays": [], "everyNDays": None, "startDate": None, "isPaused": False} | overrides


async def put_routine(client, routine_id=None, **overrides):
    body = {"name": "Wash day", "steps": [], "today": "2026-03-01"} | overrides
    return await client.put(f"/routines/{routine_id or uuid4()}", json=body)


async def create_routine(client, **overrides):
    """Return the id of the new routine."""
    routine_id = str(uuid4())
    (await put_routine(client, routine_id, **overrides)).raise_for_status()
    return routine_id


async def create_routine_history(client):
    """Add a row to every routine table."""
    await create_routine(client, steps=[build_step_body()])
    await client.post("/archived-steps", json=build_archived_step_body())
    await client.put(f"/completions/{uuid4()}/2026-03-01")
    await client.put("/wash-schedules/2026-03-01", json=build_schedule_body())
    await client.put("/wash-day-overrides/2026-03-01", json={"isWashDay": True})
