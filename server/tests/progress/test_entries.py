import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.factories.products import create_product
from tests.factories.progress import build_entry_body, create_entry


async def list_entries(client):
    return (await client.get("/progress")).json()


async def test_saved_entry_is_listed_with_its_values(member_client):
    body = build_entry_body(lengthCm=21.5, note="Très doux 🌿", photoIds=[str(uuid4())])

    await member_client.post("/progress", json=body)

    [entry] = await list_entries(member_client)
    assert entry.items() >= body.items()


async def test_entries_are_listed_by_date_then_creation_newest_first(member_client):
    await create_entry(member_client, date="2026-02-01", note="second")
    await create_entry(member_client, date="2026-02-01", note="first")
    await create_entry(member_client, date="2026-01-01", note="third")

    entries = await list_entries(member_client)

    assert [entry["note"] for entry in entries] == ["first", "second", "third"]


async def test_concurrent_repeated_posts_return_one_entry(member_client):
    body = build_entry_body(photoIds=[str(uuid4())])

    entries = await asyncio.gather(*(create_entry(member_client, **body) for _ in range(4)))

    assert entries == await list_entries(member_client) * 4


async def test_later_post_overwrites_the_entry(member_client):
    entry = await create_entry(member_client, note="before")

    await create_entry(member_client, id=entry["id"], note="after")

    assert await list_entries(member_client) == [entry | {"note": "after"}]


async def test_patch_changes_only_the_given_fields(member_client):
    entry = await create_entry(member_client, lengthCm=20, note="kept", photoIds=[str(uuid4())])

    await member_client.patch(f"/progress/{entry['id']}", json={"frizz": 5})

    assert await list_entries(member_client) == [entry | {"frizz": 5}]


async def test_patch_with_a_null_length_clears_it(member_client):
    entry = await create_entry(member_client, lengthCm=20)

    response = await member_client.patch(f"/progress/{entry['id']}", json={"lengthCm": None})

    assert response.json()["lengthCm"] is None


async def test_deleted_entry_is_not_listed(member_client):
    entry = await create_entry(member_client)

    await member_client.delete(f"/progress/{entry['id']}")

    assert await list_entries(member_client) == []


async def test_deleting_an_absent_entry_succeeds(member_client):
    assert (await member_client.delete(f"/progress/{uuid4()}")).status_code == 204


async def test_entries_of_another_member_are_not_listed(member_client, other_member_client):
    await create_entry(member_client)

    assert await list_entries(other_member_client) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/progress"), ("PATCH", "/progress/{id}"), ("DELETE", "/progress/{id}")],
)
async def test_another_member_cannot_change_an_entry(
    member_client, other_member_client, method, path
):
    entry = await create_entry(member_client)

    body = build_entry_body(id=entry["id"], note="changed")
    await other_member_client.request(method, path.format(id=entry["id"]), json=body)

    assert await list_entries(member_client) == [entry]


async def test_date_that_has_begun_in_the_easternmost_time_zone_is_accepted(member_client):
    with time_machine.travel(datetime(2026, 3, 1, 10, 1, tzinfo=UTC)):
        response = await member_client.post("/progress", json=build_entry_body(date="2026-03-02"))

    assert response.status_code == 201


async def test_date_that_has_begun_in_no_time_zone_is_refused(member_client):
    with time_machine.travel(datetime(2026, 3, 1, 9, 0, tzinfo=UTC)):
        response = await member_client.post("/progress", json=build_entry_body(date="2026-03-02"))

    assert response.json()["code"] == "future-date"


async def test_patch_to_a_future_date_is_refused(member_client):
    entry = await create_entry(member_client)

    response = await member_client.patch(f"/progress/{entry['id']}", json={"date": "2999-01-01"})

    assert response.json()["code"] == "future-date"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("moisture", 0),
        ("frizz", 6),
        ("lengthCm", "abc"),
        ("lengthCm", -1),
        ("date", "2026-02-30"),
        pytest.param("note", "x" * 2001, id="long-note"),
        ("photoIds", [str(uuid4()) for _ in range(5)]),
    ],
)
async def test_invalid_value_names_its_field(member_client, field, value):
    response = await member_client.post("/progress", json=build_entry_body(**{field: value}))

    assert [error["field"] for error in response.json()["fields"]] == [field]


async def test_entry_carries_a_reference_to_its_product(session, member_client):
    product = await create_product(session, name="Curl Gel", brand="Coil Co", category="gel")

    entry = await create_entry(member_client, productIds=[str(product.id)])

    assert entry["products"] == [
        {
            "id": str(product.id),
            "name": "Curl Gel",
            "brand": "Coil Co",
            "category": "gel",
            "imageUrl": None,
        }
    ]


async def test_entry_reveals_no_pending_product_of_another_member(
    session, user, other_member_client
):
    product = await create_product(session, status="pending", submitted_by=user.id)

    entry = await create_entry(other_member_client, productIds=[str(product.id)])

    assert entry["products"] == []
