import asyncio

from tests.concurrency import count_status_codes
from tests.factories.products import generate_barcode
from tests.factories.submissions import (
    approve_submission,
    build_submission_body,
    list_submissions,
    reject_submission,
    submit_product,
)
from tests.factories.users import create_user


async def test_concurrent_members_create_one_product_per_barcode(session, create_client):
    clients = [await create_client(await create_user(session)) for _ in range(6)]
    barcode = generate_barcode()

    status_counts = await count_status_codes(
        client.post("/products", json=build_submission_body(barcode=barcode)) for client in clients
    )

    assert status_counts == {201: 1, 409: 5}


async def test_concurrent_submissions_cannot_add_an_eleventh(member_client):
    for _ in range(9):
        await submit_product(member_client)

    status_counts = await count_status_codes(
        member_client.post("/products", json=build_submission_body()) for _ in range(6)
    )

    assert status_counts == {201: 1, 409: 5}


async def test_concurrent_replays_create_one_submission(member_client):
    body = build_submission_body()

    status_counts = await count_status_codes(
        member_client.post("/products", json=body) for _ in range(6)
    )

    assert status_counts == {201: 6}
    assert len(await list_submissions(member_client)) == 1


async def test_only_one_of_concurrent_decisions_applies(member_client, editor_client, submission):
    decisions = [approve_submission, reject_submission] * 3

    responses = await asyncio.gather(*(decide(editor_client, submission) for decide in decisions))

    [decided_submission] = await list_submissions(member_client)
    assert [
        response.json()["submission"]["status"]
        for response in responses
        if response.status_code != 409
    ] == [decided_submission["status"]]
