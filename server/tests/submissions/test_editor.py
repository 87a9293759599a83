from uuid import uuid4

import pytest

from tests.factories.media import upload_photo
from tests.factories.products import create_product, get_names
from tests.factories.submissions import (
    approve_submission,
    build_details,
    edit_submission,
    fetch_product,
    get_error,
    get_ingredient_names,
    list_submissions,
    reject_submission,
    submit_correction,
    submit_product,
)

EDITOR_ACTIONS = [approve_submission, reject_submission, edit_submission]


async def fetch_queue(client, **params):
    return (await client.get("/editor/submissions", params=params)).raise_for_status().json()


async def test_queue_pages_pending_products_oldest_first(member_client, editor_client):
    submissions = [await submit_product(member_client) for _ in range(3)]

    page = await fetch_queue(editor_client, limit=2)

    expected_items = [item | {"submitterName": "Test Member"} for item in submissions[:2]]
    assert page == {"items": expected_items, "nextOffset": 2, "totalCount": 3}


async def test_queue_lists_one_kind(session, member_client, editor_client):
    await submit_product(member_client)
    correction = await submit_correction(member_client, await create_product(session))

    page = await fetch_queue(editor_client, kind="correction")

    assert [item["id"] for item in page["items"]] == [correction["id"]]


@pytest.mark.parametrize("decide_submission", [approve_submission, reject_submission])
async def test_decision_removes_the_item_from_the_queue(
    editor_client, submission, decide_submission
):
    await decide_submission(editor_client, submission)

    assert (await fetch_queue(editor_client, kind=submission["kind"]))["items"] == []


async def test_approved_product_is_searchable(member_client, editor_client, guest_client):
    await approve_submission(editor_client, await submit_product(member_client, name="Moon Milk"))

    response = await guest_client.get("/products", params={"q": "moon"})

    assert get_names(response.json()["items"]) == ["Moon Milk"]


async def test_approval_publishes_the_front_photo(member_client, editor_client, guest_client):
    photo_id = await upload_photo(member_client, "submission")
    submission = await submit_product(member_client, frontPhotoId=photo_id)

    await approve_submission(editor_client, submission, publish_front_photo=True)

    image_url = (await fetch_product(guest_client, submission)).json()["imageUrl"]
    assert (await guest_client.get(image_url)).status_code == 307


async def test_approval_can_omit_the_front_photo(member_client, editor_client):
    photo_id = await upload_photo(member_client, "submission")
    submission = await submit_product(member_client, frontPhotoId=photo_id)

    response = await approve_submission(editor_client, submission, publish_front_photo=False)

    assert response.json()["product"]["imageUrl"] is None


async def test_approval_succeeds_before_the_front_photo_is_uploaded(member_client, editor_client):
    submission = await submit_product(member_client, frontPhotoId=str(uuid4()))

    product = (await approve_submission(editor_client, submission)).json()["product"]

    assert (product["status"], product["imageUrl"]) == ("published", None)


async def test_submitter_sees_the_reason_for_a_rejection(member_client, editor_client, submission):
    await reject_submission(editor_client, submission, "The photo is blurred.")

    assert await list_submissions(member_client) == [
        submission | {"status": "rejected", "rejectReason": "The photo is blurred."}
    ]


async def test_rejection_requires_a_reason(editor_client, submission):
    assert (await reject_submission(editor_client, submission, "  ")).status_code == 422


async def test_edit_sets_the_details_of_the_pending_product(member_client, editor_client):
    submission = await submit_product(member_client)
    changes = {"name": "Moon Cream", "claims": ["Moisturizing"], "priceTier": 2}

    response = await edit_submission(
        editor_client, submission, details=build_details(submission, **changes)
    )

    assert response.json()["product"].items() >= (changes | {"status": "pending"}).items()


async def test_approval_publishes_the_edited_label(editor_client, guest_client, submission):
    response = await edit_submission(editor_client, submission, label_text="Honey, Water")

    await approve_submission(editor_client, response.json()["submission"])

    product = (await fetch_product(guest_client, submission)).json()
    assert get_ingredient_names(product["label"]) == ["Honey", "Water"]


async def test_edit_to_a_taken_barcode_is_refused(session, member_client, editor_client):
    submission = await submit_product(member_client)
    details = build_details(submission, barcode=(await create_product(session)).barcode)

    response = await edit_submission(editor_client, submission, details=details)

    assert get_error(response) == (409, "duplicate-barcode")


async def test_edit_of_a_correction_refuses_details(session, member_client, editor_client):
    correction = await submit_correction(member_client, await create_product(session))

    response = await edit_submission(editor_client, correction, details=build_details(correction))

    assert response.status_code == 400


@pytest.mark.parametrize("send_action", EDITOR_ACTIONS)
async def test_action_on_a_superseded_revision_is_refused(
    member_client, editor_client, send_action
):
    submission = await submit_product(member_client)
    await submit_product(member_client, id=submission["id"], name="Renamed")

    assert get_error(await send_action(editor_client, submission)) == (409, "submission-changed")


@pytest.mark.parametrize("send_action", EDITOR_ACTIONS)
async def test_action_on_a_decided_item_is_refused(editor_client, submission, send_action):
    await reject_submission(editor_client, submission)

    assert get_error(await send_action(editor_client, submission)) == (409, "already-decided")
