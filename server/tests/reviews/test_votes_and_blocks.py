from uuid import uuid4

import pytest

from tests.factories.accounts import delete_account
from tests.factories.reviews import (
    create_review,
    get_own_review,
    get_product_rating,
    list_reviews,
    send_report,
    send_vote,
)


@pytest.fixture
async def blocking_client(user, other_member_client, review):
    """The client of a member who has blocked the author of `review`."""
    (await other_member_client.put(f"/me/blocked-members/{user.id}")).raise_for_status()
    return other_member_client


async def test_repeated_vote_counts_once(member_client, other_member_client, review):
    await send_vote(other_member_client, review)
    await send_vote(other_member_client, review)

    assert (await get_own_review(member_client))["helpfulCount"] == 1


async def test_repeated_removal_subtracts_one_vote(member_client, create_clients, review):
    clients = await create_clients(2)
    for client in clients:
        await send_vote(client, review)

    for _ in range(2):
        await clients[0].delete(f"/reviews/{review['id']}/helpful")

    assert (await get_own_review(member_client))["helpfulCount"] == 1


async def test_list_marks_the_vote_only_for_the_voter(create_clients, product, review):
    clients = await create_clients(2)
    await send_vote(clients[0], review)

    flags = [(await list_reviews(client, product))[0]["hasViewerVote"] for client in clients]

    assert flags == [True, False]


@pytest.mark.parametrize(
    ("send_feedback", "path"),
    [(send_vote, "/me/helpful-votes"), (send_report, "/me/review-reports")],
)
async def test_feedback_is_listed_only_for_its_sender(
    member_client, other_member_client, review, send_feedback, path
):
    await send_feedback(other_member_client, review)

    [feedback] = (await other_member_client.get(path)).json()

    assert feedback["reviewId"] == review["id"]
    assert (await member_client.get(path)).json() == []


@pytest.mark.parametrize("send_feedback", [send_vote, send_report])
async def test_feedback_on_an_own_review_is_refused(member_client, review, send_feedback):
    assert (await send_feedback(member_client, review)).json()["code"] == "own-review"


@pytest.mark.parametrize("send_feedback", [send_vote, send_report])
async def test_feedback_on_an_absent_review_is_not_found(member_client, send_feedback):
    assert (await send_feedback(member_client, {"id": uuid4()})).status_code == 404


async def test_block_hides_the_authors_reviews(blocking_client, product):
    assert await list_reviews(blocking_client, product) == []


async def test_block_keeps_the_reviews_of_former_members(blocking_client, editor_client, product):
    await create_review(editor_client, product)
    await delete_account(editor_client, delete_reviews=False)

    assert [review["author"] for review in await list_reviews(blocking_client, product)] == [None]


async def test_block_does_not_affect_other_readers(blocking_client, editor_client, product):
    assert len(await list_reviews(editor_client, product)) == 1


async def test_block_does_not_change_the_rating(blocking_client, product):
    assert await get_product_rating(blocking_client, product) == (1, 4.0)


async def test_unblock_shows_the_reviews_again(blocking_client, user, product):
    await blocking_client.delete(f"/me/blocked-members/{user.id}")

    assert len(await list_reviews(blocking_client, product)) == 1


async def test_repeated_block_lists_the_member_once(blocking_client, user):
    await blocking_client.put(f"/me/blocked-members/{user.id}")

    members = (await blocking_client.get("/me/blocked-members")).json()

    assert members == [{"id": str(user.id), "displayName": user.display_name}]


async def test_member_cannot_block_themselves(member_client, user):
    assert (await member_client.put(f"/me/blocked-members/{user.id}")).status_code == 400


async def test_blocking_an_absent_member_is_not_found(member_client):
    assert (await member_client.put(f"/me/blocked-members/{uuid4()}")).status_code == 404
