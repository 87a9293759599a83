import pytest

from tests.factories.products import create_product
from tests.factories.reviews import (
    HAIR_TYPE,
    build_review_body,
    create_review,
    get_own_review,
    get_product_rating,
    send_vote,
)


async def test_repeated_post_returns_the_same_review(member_client, product, review):
    assert await create_review(member_client, product, id=review["id"]) == review


async def test_post_with_the_same_id_overwrites_the_content(member_client, product, review):
    await create_review(member_client, product, id=review["id"], text="Changed my mind.")

    assert (await get_own_review(member_client))["text"] == "Changed my mind."


async def test_second_review_of_a_product_is_refused(member_client, product, review):
    response = await member_client.post("/reviews", json=build_review_body(product, stars=1))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate-review")
    assert await get_own_review(member_client) == review


async def test_new_review_is_not_marked_as_edited(review):
    assert review["updatedAt"] == review["createdAt"]


async def test_patch_changes_only_the_given_fields_and_the_update_time(member_client, review):
    edited = (await member_client.patch(f"/reviews/{review['id']}", json={"stars": 2})).json()

    assert {name for name in review if edited[name] != review[name]} == {"stars", "updatedAt"}


@pytest.mark.parametrize(("initial", "expected"), [(HAIR_TYPE, None), (None, HAIR_TYPE)])
async def test_patch_sets_or_clears_the_hair_type(member_client, product, initial, expected):
    review = await create_review(member_client, product, hairType=initial)

    response = await member_client.patch(f"/reviews/{review['id']}", json={"hairType": expected})

    assert response.json()["hairType"] == expected


async def test_edit_keeps_the_helpful_votes(member_client, other_member_client, product, review):
    await send_vote(other_member_client, review)

    edited = await create_review(member_client, product, id=review["id"], stars=5)

    assert edited["helpfulCount"] == 1


async def test_product_holds_the_average_count_and_rebuy_count(
    member_client, other_member_client, product
):
    await create_review(member_client, product, stars=5)
    await create_review(other_member_client, product, stars=2, wouldRebuy=False)

    body = (await member_client.get(f"/products/{product.id}")).json()

    assert (body["ratingAvg"], body["reviewCount"], body["rebuyCount"]) == (3.5, 2, 1)


async def test_edit_recalculates_the_average(member_client, product, review):
    await member_client.patch(f"/reviews/{review['id']}", json={"stars": 1})

    assert await get_product_rating(member_client, product) == (1, 1.0)


async def test_deleting_the_last_review_clears_the_average(member_client, product, review):
    await member_client.delete(f"/reviews/{review['id']}")

    assert await get_product_rating(member_client, product) == (0, None)


async def test_repeated_delete_succeeds(member_client, review):
    await member_client.delete(f"/reviews/{review['id']}")

    assert (await member_client.delete(f"/reviews/{review['id']}")).status_code == 204


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/reviews"), ("PATCH", "/reviews/{id}"), ("DELETE", "/reviews/{id}")],
)
async def test_other_member_cannot_change_a_review(
    member_client, other_member_client, product, review, method, path
):
    body = build_review_body(product, id=review["id"], stars=1)

    await other_member_client.request(method, path.format_map(review), json=body)

    assert await get_own_review(member_client) == review


async def test_review_cannot_move_to_another_product(session, member_client, review):
    body = build_review_body(await create_product(session), id=review["id"])

    assert (await member_client.post("/reviews", json=body)).status_code == 404


async def test_submitter_cannot_review_their_pending_product(session, user, member_client):
    body = build_review_body(await create_product(session, status="pending", submitted_by=user.id))

    assert (await member_client.post("/reviews", json=body)).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("stars", 0),
        ("stars", 6),
        ("text", "x" * 1001),
        ("photoIds", [f"{number:032}" for number in range(4)]),
    ],
    ids=["zero stars", "six stars", "long text", "four photos"],
)
async def test_value_past_a_limit_is_refused_by_field_name(member_client, product, field, value):
    body = build_review_body(product, **{field: value})

    response = await member_client.post("/reviews", json=body)

    assert [error["field"] for error in response.json()["fields"]] == [field]


async def test_text_limit_counts_an_emoji_as_one_character(member_client, product):
    review = await create_review(member_client, product, text="🌀" * 1000)

    assert review["text"] == "🌀" * 1000


async def test_text_loses_only_nul_characters_and_outer_whitespace(member_client, product):
    review = await create_review(member_client, product, text=" Très\x00 doux\n100% <3 \n")

    assert review["text"] == "Très doux\n100% <3"
