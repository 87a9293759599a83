from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.factories.products import create_product


async def list_favorites(client):
    return (await client.get("/favorites")).raise_for_status().json()


async def test_lists_the_product_summary_and_note(member_client, session):
    product = await create_product(session)
    await member_client.put(f"/favorites/{product.id}", json={"note": "Best on damp hair"})

    [favorite] = await list_favorites(member_client)

    assert favorite["note"] == "Best on damp hair"
    assert [favorite["product"]] == (await member_client.get("/products")).json()["items"]


async def test_lists_the_newest_first(member_client, session):
    for year in (2025, 2026, 2024):
        product = await create_product(session, name=str(year))
        body = {"createdAt": f"{year}-01-01T00:00:00Z"}
        await member_client.put(f"/favorites/{product.id}", json=body)

    favorites = await list_favorites(member_client)

    assert [favorite["product"]["name"] for favorite in favorites] == ["2026", "2025", "2024"]


async def test_repeated_put_has_one_effect(member_client, session):
    product = await create_product(session)
    await member_client.put(f"/favorites/{product.id}")
    expected_favorites = await list_favorites(member_client)

    response = await member_client.put(f"/favorites/{product.id}")

    assert response.status_code == 204
    assert await list_favorites(member_client) == expected_favorites


async def test_note_edit_keeps_created_at(member_client, session):
    product = await create_product(session)
    await member_client.put(f"/favorites/{product.id}", json={"createdAt": "2026-03-01T00:00:00Z"})

    await member_client.put(f"/favorites/{product.id}", json={"note": "Edited"})

    [favorite] = await list_favorites(member_client)
    assert favorite["note"] == "Edited"
    assert datetime.fromisoformat(favorite["createdAt"]) == datetime(2026, 3, 1, tzinfo=UTC)


async def test_put_restores_a_deleted_favorite(member_client, session):
    path = f"/favorites/{(await create_product(session)).id}"
    await member_client.put(path, json={"note": "Keep"})
    [favorite] = await list_favorites(member_client)
    await member_client.delete(path)

    await member_client.put(path, json={"note": "Keep", "createdAt": favorite["createdAt"]})

    assert await list_favorites(member_client) == [favorite]


async def test_delete_removes_only_the_callers_favorite(
    member_client, other_member_client, session
):
    path = f"/favorites/{(await create_product(session)).id}"
    await member_client.put(path)
    await other_member_client.put(path)

    await member_client.delete(path)

    assert await list_favorites(member_client) == []
    assert len(await list_favorites(other_member_client)) == 1


async def test_delete_of_a_missing_favorite_succeeds(member_client):
    assert (await member_client.delete(f"/favorites/{uuid4()}")).status_code == 204


async def test_another_members_pending_product_is_not_found(member_client, session):
    product = await create_product(session, status="pending")

    assert (await member_client.put(f"/favorites/{product.id}")).status_code == 404


@pytest.mark.parametrize("body", [{"note": "x" * 2001}, {"createdAt": "0001-01-01T00:00:00+14:00"}])
async def test_invalid_field_is_named(member_client, session, body):
    product = await create_product(session)

    response = await member_client.put(f"/favorites/{product.id}", json=body)

    assert [error["field"] for error in response.json()["fields"]] == list(body)
