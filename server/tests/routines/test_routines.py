import asyncio
import json
from uuid import uuid4

import pytest

from curlprint.routines.schemas import MAX_ROUTINE_COUNT, MAX_STEP_COUNT
from curlprint.schemas import MAX_NAME_LENGTH
from tests.factories.products import create_product
from tests.factories.routines import build_step_body, create_routine, put_routine


async def list_routines(client):
    return (await client.get("/routines")).json()["items"]


async def list_step_texts(client):
    [routine] = await list_routines(client)
    return [step["text"] for step in routine["steps"]]


async def create_routines(client, routine_count):
    return [await create_routine(client) for _ in range(routine_count)]


async def test_saved_routine_is_listed_with_its_values(member_client):
    step = build_step_body(frequency="custom", everyNDays=3, startDate="2026-03-02")

    routine_id = await create_routine(member_client, name="Très doux 🌿", steps=[step])

    [routine] = await list_routines(member_client)
    assert (routine["id"], routine["name"]) == (routine_id, "Très doux 🌿")
    assert routine["steps"] == [step | {"product": None}]


async def test_routines_keep_their_creation_order_after_an_edit(member_client):
    routine_ids = await create_routines(member_client, 3)

    await put_routine(member_client, routine_ids[0], name="Renamed")

    assert [routine["id"] for routine in await list_routines(member_client)] == routine_ids


async def test_later_put_reorders_the_steps(member_client):
    first, second, third = (build_step_body(text=text) for text in "abc")
    routine_id = await create_routine(member_client, steps=[first, second, third])

    await put_routine(member_client, routine_id, steps=[third, first, second])

    assert await list_step_texts(member_client) == ["c", "a", "b"]


async def test_later_put_adds_changes_and_removes_steps(member_client):
    changed, removed, added = (build_step_body(text=text) for text in "abc")
    routine_id = await create_routine(member_client, steps=[changed, removed])

    await put_routine(member_client, routine_id, steps=[added, changed | {"text": "z"}])

    assert await list_step_texts(member_client) == ["c", "z"]


async def test_concurrent_repeated_puts_save_one_routine(member_client):
    routine_id, steps = uuid4(), [build_step_body(text="a")]

    responses = await asyncio.gather(
        *(put_routine(member_client, routine_id, steps=steps) for _ in range(4))
    )

    assert {response.status_code for response in responses} == {200}
    assert await list_step_texts(member_client) == ["a"]


async def test_step_is_listed_with_its_product(session, member_client):
    product = await create_product(session, name="Flaxseed Gel")

    await create_routine(member_client, steps=[build_step_body(productId=str(product.id), text="")])

    [routine] = await list_routines(member_client)
    assert routine["steps"][0]["product"]["name"] == "Flaxseed Gel"


async def test_step_does_not_reveal_a_product_that_the_member_cannot_see(session, member_client):
    product = await create_product(session, status="pending")

    await create_routine(member_client, steps=[build_step_body(productId=str(product.id), text="")])

    [routine] = await list_routines(member_client)
    assert routine["steps"][0]["product"] is None


async def test_repeated_delete_succeeds(member_client):
    routine_id = await create_routine(member_client, steps=[build_step_body()])

    responses = [await member_client.delete(f"/routines/{routine_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_routines(member_client) == []


async def test_another_member_cannot_list_the_routine(member_client, other_member_client):
    await create_routine(member_client)

    assert await list_routines(other_member_client) == []


async def test_another_member_cannot_change_the_routine(member_client, other_member_client):
    routine_id = await create_routine(member_client, steps=[build_step_body(text="a")])

    await put_routine(other_member_client, routine_id)
    await other_member_client.delete(f"/routines/{routine_id}")

    assert await list_step_texts(member_client) == ["a"]


async def test_concurrent_creations_stop_at_the_routine_limit(member_client):
    await create_routines(member_client, MAX_ROUTINE_COUNT - 1)

    responses = await asyncio.gather(*(put_routine(member_client) for _ in range(3)))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["too-many-routines"] * 2
    assert len(await list_routines(member_client)) == MAX_ROUTINE_COUNT


async def test_routine_can_be_edited_at_the_routine_limit(member_client):
    routine_ids = await create_routines(member_client, MAX_ROUTINE_COUNT)

    response = await put_routine(member_client, routine_ids[0], name="Renamed")

    assert response.status_code == 200


async def test_largest_routine_is_within_the_body_limit(member_client):
    text = "🌿" * MAX_NAME_LENGTH
    steps = [build_step_body(text=text) for _ in range(MAX_STEP_COUNT)]
    body = {"name": text, "steps": steps, "today": "2026-03-01"}

    # json.dumps escapes each character to 12 bytes, which is its longest encoding.
    response = await member_client.put(
        f"/routines/{uuid4()}",
        content=json.dumps(body),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": ""}, "name"),
        ({"name": " \t "}, "name"),
        ({"name": "\x00"}, "name"),
        ({"name": "a" * (MAX_NAME_LENGTH + 1)}, "name"),
        ({"steps": [build_step_body()] * 2}, "steps"),
        ({"steps": [build_step_body() for _ in range(MAX_STEP_COUNT + 1)]}, "steps"),
    ],
)
async def test_invalid_routine_is_refused_by_field(member_client, overrides, expected_field):
    response = await put_routine(member_client, **overrides)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"text": " "}, "productId or text"),
        ({"frequency": "weekly"}, "requires weekday"),
        ({"frequency": "weekly", "weekday": 7}, "weekday"),
        ({"frequency": "custom", "everyNDays": 3}, "startDate"),
        ({"frequency": "custom", "everyNDays": 0, "startDate": "2026-03-01"}, "everyNDays"),
    ],
)
async def test_invalid_step_is_refused_with_its_cause(member_client, overrides, expected_text):
    response = await put_routine(member_client, steps=[build_step_body(**overrides)])

    assert response.status_code == 422
    assert expected_text in response.text
