import pytest

from tests.factories.reviews import (
    create_review,
    get_own_review,
    get_product_rating,
    list_reported_reviews,
    list_reviews,
    send_decision,
    send_report,
)


@pytest.fixture
async def hidden_review(review, add_reports):
    await add_reports(review, 3)
    return review


async def replace_own_review(client, product):
    await client.delete(f"/reviews/{(await get_own_review(client))['id']}")
    await create_review(client, product)


async def get_moderation_state(author_client):
    review = await get_own_review(author_client)
    return review["status"], review["isHiddenByEditor"]


@pytest.mark.parametrize(("report_count", "expected_count"), [(2, 1), (3, 0)])
async def test_third_report_removes_the_review_from_the_list(
    guest_client, product, review, add_reports, report_count, expected_count
):
    await add_reports(review, report_count)

    assert len(await list_reviews(guest_client, product)) == expected_count


async def test_only_the_first_report_of_a_member_counts(other_member_client, editor_client, review):
    for reason in ("spam", "abusive", "other"):
        await send_report(other_member_client, review, reason)

    [item] = await list_reported_reviews(editor_client)

    assert item["reasons"] == [{"reason": "spam", "reportCount": 1}]


async def test_hidden_review_leaves_the_rating(guest_client, product, hidden_review):
    assert await get_product_rating(guest_client, product) == (0, None)


async def test_author_sees_that_the_review_awaits_a_decision(member_client, hidden_review):
    assert await get_moderation_state(member_client) == ("hidden", False)


async def test_editing_does_not_unhide(member_client, product, hidden_review):
    edited = await create_review(member_client, product, id=hidden_review["id"], text="Reworded.")

    assert edited["status"] == "hidden"


async def test_replacement_of_a_hidden_review_awaits_the_decision(
    member_client, editor_client, product, hidden_review
):
    await replace_own_review(member_client, product)

    [item] = await list_reported_reviews(editor_client)
    assert (item["status"], item["reasons"]) == ("hidden", [{"reason": "spam", "reportCount": 3}])


async def test_replacement_of_a_review_that_an_editor_hid_is_hidden(
    member_client, editor_client, product, hidden_review
):
    await send_decision(editor_client, hidden_review, "hide")

    await replace_own_review(member_client, product)

    assert await get_moderation_state(member_client) == ("hidden", True)


async def test_dismissed_reports_do_not_return_with_a_later_replacement(
    member_client, editor_client, product, hidden_review
):
    await replace_own_review(member_client, product)
    await send_decision(editor_client, await get_own_review(member_client), "dismiss")

    await replace_own_review(member_client, product)

    assert await get_moderation_state(member_client) == ("visible", False)


async def test_queue_lists_the_most_reported_review_first(
    other_member_client, editor_client, product, review, add_reports
):
    newer_review = await create_review(other_member_client, product)
    await add_reports(review, 1)
    await add_reports(newer_review, 2)

    page = (await editor_client.get("/editor/reviews?limit=1")).json()

    assert [item["id"] for item in page["items"]] == [newer_review["id"]]
    assert (page["totalCount"], page["nextOffset"]) == (2, 1)


async def test_queue_lists_the_commonest_reason_first(editor_client, review, add_reports):
    await add_reports(review, 1, "abusive")
    await add_reports(review, 2, "spam")

    [item] = await list_reported_reviews(editor_client)

    assert [tuple(count.values()) for count in item["reasons"]] == [("spam", 2), ("abusive", 1)]


async def test_editor_hides_a_review_with_one_report(
    member_client, editor_client, review, add_reports
):
    await add_reports(review, 1)

    await send_decision(editor_client, review, "hide")

    assert await get_moderation_state(member_client) == ("hidden", True)


async def test_dismissal_restores_the_rating(editor_client, product, hidden_review):
    await send_decision(editor_client, hidden_review, "dismiss")

    assert await get_product_rating(editor_client, product) == (1, 4.0)


async def test_dismissed_reports_stop_counting(editor_client, hidden_review, add_reports):
    await send_decision(editor_client, hidden_review, "dismiss")

    await add_reports(hidden_review, 2)

    [item] = await list_reported_reviews(editor_client)
    assert (item["status"], item["reasons"][0]["reportCount"]) == ("visible", 2)


async def test_member_cannot_report_again_after_a_dismissal(
    other_member_client, editor_client, review
):
    await send_report(other_member_client, review)
    await send_decision(editor_client, review, "dismiss")

    await send_report(other_member_client, review)

    assert await list_reported_reviews(editor_client) == []


async def test_late_report_does_not_reopen_a_review_that_an_editor_hid(
    editor_client, hidden_review, add_reports
):
    await send_decision(editor_client, hidden_review, "hide")

    await add_reports(hidden_review, 1)

    assert await list_reported_reviews(editor_client) == []


async def test_second_decision_is_refused(editor_client, hidden_review):
    await send_decision(editor_client, hidden_review, "hide")

    response = await send_decision(editor_client, hidden_review, "dismiss")

    assert response.json()["code"] == "already-decided"


@pytest.mark.parametrize("decision", ["hide", "dismiss"])
async def test_decision_requires_an_editor(member_client, hidden_review, decision):
    assert (await send_decision(member_client, hidden_review, decision)).status_code == 403
