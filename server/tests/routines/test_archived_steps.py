from tests.factories.products import create_product
from tests.factories.routines import build_archived_step_body, create_routine


async def list_archived_steps(client):
    return (await client.get("/archived-steps")).json()


async def test_archived_step_is_listed_with_its_values_and_product(session, member_client):
    product = await create_product(session)
    body = build_archived_step_body(productId=str(product.id))

    await member_client.post("/archived-steps", json=body)

    [step] = await list_archived_steps(member_client)
    assert step.pop("product")["name"] == product.name
    assert step == body


async def test_each_version_of_a_step_is_kept(member_client):
    first = build_archived_step_body(validFrom="2026-03-01", validTo="2026-04-01")
    second = first | {"validFrom": "2026-04-01", "validTo": "2026-05-01"}

    for body in (second, first):
        await member_client.post("/archived-steps", json=body)

    steps = await list_archived_steps(member_client)
    assert [step["validFrom"] for step in steps] == ["2026-03-01", "2026-04-01"]


async def test_later_post_does_not_extend_an_archived_version(member_client):
    body = build_archived_step_body(validTo="2026-04-01")
    await member_client.post("/archived-steps", json=body)

    await member_client.post("/archived-steps", json=body | {"validTo": "2026-04-09"})

    assert [step["validTo"] for step in await list_archived_steps(member_client)] == ["2026-04-01"]


async def test_archived_step_outlives_its_routine(member_client):
    routine_id = await create_routine(member_client)
    await member_client.post("/archived-steps", json=build_archived_step_body(routineId=routine_id))

    await member_client.delete(f"/routines/{routine_id}")

    assert len(await list_archived_steps(member_client)) == 1


async def test_version_without_a_day_is_refused(member_client):
    body = build_archived_step_body(validFrom="2026-03-01", validTo="2026-03-01")

    response = await member_client.post("/archived-steps", json=body)

    assert response.status_code == 422
    assert "validTo must be > 2026-03-01" in response.text
