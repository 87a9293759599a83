from asyncio import gather

import pytest

from tests.concurrency import count_status_codes
from tests.factories.accounts import delete_account
from tests.factories.products import create_product
from tests.factories.reviews import (
    build_review_body,
    create_review,
    get_own_review,
    get_product_rating,
    list_reviews,
    send_decision,
    send_report,
    send_vote,
)

REQUEST_COUNT = 8


@pytest.fixture(autouse=True)
async def fill_connection_pool(guest_client):
    """Requests that must open a connection first would barely overlap."""
    await gather(*(guest_client.get("/health/ready") for _ in range(2 * REQUEST_COUNT)))


async def test_concurrent_reviews_by_one_member_create_one(member_client, product):
    bodies = [build_review_body(product) for _ in range(REQUEST_COUNT)]

    status_counts = await count_status_codes(
        member_client.post("/reviews", json=body) for body in bodies
    )

    assert status_counts == {201: 1, 409: REQUEST_COUNT - 1}
    assert await get_product_rating(member_client, product) == (1, 4.0)


async def test_concurrent_repeats_of_one_review_all_succeed(member_client, product):
    bodies = [build_review_body(product)] * REQUEST_COUNT

    status_counts = await count_status_codes(
        member_client.post("/reviews", json=body) for body in bodies
    )

    assert status_counts == {201: REQUEST_COUNT}


async def test_concurrent_creations_edits_and_deletions_keep_the_average(create_clients, product):
    clients = await create_clients(9)
    paths = [f"/reviews/{(await create_review(client, product))['id']}" for client in clients[:6]]

    await gather(
        *(clients[index].delete(paths[index]) for index in range(3)),
        *(clients[index].patch(paths[index], json={"stars": 1}) for index in range(3, 6)),
        *(create_review(client, product, stars=2) for client in clients[6:]),
    )

    assert await get_product_rating(clients[0], product) == (6, 1.5)


async def test_concurrent_votes_and_removals_keep_the_count(member_client, create_clients, review):
    earlier_voters = await create_clients(3)
    new_voters = await create_clients(REQUEST_COUNT)
    await gather(*(send_vote(client, review) for client in earlier_voters))

    await gather(
        *(client.delete(f"/reviews/{review['id']}/helpful") for client in earlier_voters),
        *(send_vote(client, review) for client in new_voters),
    )

    assert (await get_own_review(member_client))["helpfulCount"] == REQUEST_COUNT


async def test_three_concurrent_reports_hide_the_review(create_clients, product, review):
    clients = await create_clients(3)

    await gather(*(send_report(client, review) for client in clients))

    assert await get_product_rating(clients[0], product) == (0, None)


async def test_only_one_of_concurrent_decisions_applies(
    member_client, editor_client, review, add_reports
):
    await add_reports(review, 3)
    decisions = ["hide", "dismiss"] * (REQUEST_COUNT // 2)

    responses = await gather(*(send_decision(editor_client, review, name) for name in decisions))

    [applied_path] = [response.url.path for response in responses if response.is_success]
    expected_status = "hidden" if applied_path.endswith("/hide") else "visible"
    assert (await get_own_review(member_client))["status"] == expected_status


async def test_review_sent_during_account_deletion_does_not_outlive_it(
    session, member_client, guest_client
):
    products = [await create_product(session) for _ in range(REQUEST_COUNT)]

    _, *responses = await gather(
        delete_account(member_client, delete_reviews=True),
        *(member_client.post("/reviews", json=build_review_body(item)) for item in products),
    )

    assert {response.status_code for response in responses} <= {201, 401}
    assert {await get_product_rating(guest_client, item) for item in products} == {(0, None)}


async def test_concurrent_account_deletions_keep_the_counts(
    guest_client, create_clients, product, review
):
    clients = await create_clients(4)
    for client in clients:
        await create_review(client, product, stars=1)
        await send_vote(client, review)

    await gather(*(delete_account(client, delete_reviews=True) for client in clients))

    assert [item["helpfulCount"] for item in await list_reviews(guest_client, product)] == [0]
    assert await get_product_rating(guest_client, product) == (1, 4.0)
