from tests.accounts.member_tables import find_tables_containing
from tests.factories.accounts import delete_account
from tests.factories.media import upload_photo
from tests.factories.reviews import (
    HAIR_TYPE,
    create_review,
    get_own_review,
    get_product_rating,
    list_reported_reviews,
    list_reviews,
    send_decision,
    send_report,
    send_vote,
)


async def test_kept_review_loses_only_its_author_photos_and_hair_type(
    member_client, guest_client, product
):
    photo_id = await upload_photo(member_client, "review")
    await create_review(member_client, product, photoIds=[photo_id], hairType=HAIR_TYPE)
    [original_review] = await list_reviews(guest_client, product)

    await delete_account(member_client, delete_reviews=False)

    expected_review = original_review | {"author": None, "photoIds": [], "hairType": None}
    assert await list_reviews(guest_client, product) == [expected_review]


async def test_kept_reviews_of_several_former_members_stay_in_the_rating(
    guest_client, create_clients, product
):
    for client in await create_clients(2):
        await create_review(client, product, stars=3)
        await delete_account(client, delete_reviews=False)

    assert await get_product_rating(guest_client, product) == (2, 3.0)


async def test_member_reads_and_votes_on_a_kept_review(
    member_client, other_member_client, product, review
):
    await delete_account(member_client, delete_reviews=False)

    await send_vote(other_member_client, review)

    assert (await list_reviews(other_member_client, product))[0]["helpfulCount"] == 1


async def test_deleted_review_leaves_the_rating(
    member_client, other_member_client, product, review
):
    await create_review(other_member_client, product, stars=1)

    await delete_account(member_client, delete_reviews=True)

    assert await get_product_rating(other_member_client, product) == (1, 1.0)


async def test_review_that_an_editor_hid_is_not_kept(
    session, member_client, editor_client, review, add_reports
):
    await add_reports(review, 1)
    await send_decision(editor_client, review, "hide")

    await delete_account(member_client, delete_reviews=False)

    assert await find_tables_containing(session, review["id"]) == set()


async def test_votes_of_a_deleted_member_stop_counting(
    member_client, other_member_client, editor_client, review
):
    await send_vote(other_member_client, review)
    await send_vote(editor_client, review)

    await delete_account(other_member_client)

    assert (await get_own_review(member_client))["helpfulCount"] == 1


async def test_open_report_outlives_its_reporter(other_member_client, editor_client, review):
    await send_report(other_member_client, review)

    await delete_account(other_member_client)

    [item] = await list_reported_reviews(editor_client)
    assert item["reasons"] == [{"reason": "spam", "reportCount": 1}]


async def test_review_stays_hidden_without_its_third_reporter(
    other_member_client, guest_client, product, review, add_reports
):
    await add_reports(review, 2)
    await send_report(other_member_client, review)

    await delete_account(other_member_client)

    assert await get_product_rating(guest_client, product) == (0, None)


async def test_editor_decision_outlives_the_reporter(
    member_client, other_member_client, editor_client, review
):
    await send_report(other_member_client, review)
    await send_decision(editor_client, review, "hide")

    await delete_account(other_member_client)

    assert (await get_own_review(member_client))["status"] == "hidden"
