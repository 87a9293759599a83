import pytest

from tests.factories.media import list_stored_files, upload_photo
from tests.factories.products import create_product
from tests.factories.submissions import (
    approve_submission,
    build_details,
    build_submission_body,
    edit_submission,
    fetch_product,
    get_error,
    get_ingredient_names,
    list_submissions,
    reject_submission,
    revise_body,
    submit_product,
)


async def test_submitter_can_open_the_analyzed_pending_product(member_client):
    submission = await submit_product(member_client, labelText="Water, Honey")

    product = (await fetch_product(member_client, submission)).json()

    assert product["status"] == "pending"
    assert get_ingredient_names(product["label"]) == ["Water", "Honey"]


async def test_pending_product_is_hidden_from_other_members(member_client, other_member_client):
    submission = await submit_product(member_client)

    assert (await fetch_product(other_member_client, submission)).status_code == 404


async def test_list_has_only_own_submissions_newest_first(member_client, other_member_client):
    first = await submit_product(member_client)
    second = await submit_product(member_client)
    await submit_product(other_member_client)

    assert await list_submissions(member_client) == [second, first]


@pytest.mark.parametrize(
    ("field", "value"),
    [("barcode", "036000291453"), ("barcode", "12345"), ("name", " "), ("labelText", "\x00")],
)
async def test_invalid_value_is_refused_by_field(member_client, field, value):
    response = await member_client.post("/products", json=build_submission_body(**{field: value}))

    assert [error["field"] for error in response.json()["fields"]] == [field]


async def test_replay_creates_no_second_submission(member_client):
    body = build_submission_body()

    responses = [await submit_product(member_client, **body) for _ in range(2)]

    assert responses == await list_submissions(member_client) * 2


@pytest.mark.parametrize(
    ("decide_submission", "expected_status"),
    [(approve_submission, "published"), (reject_submission, "rejected")],
)
async def test_replay_after_a_decision_returns_the_decision(
    member_client, editor_client, decide_submission, expected_status
):
    body = build_submission_body()
    await decide_submission(editor_client, await submit_product(member_client, **body))

    assert (await submit_product(member_client, **body))["status"] == expected_status


async def test_replay_does_not_undo_a_later_revision(member_client):
    body = build_submission_body(name="First")
    await submit_product(member_client, **body)
    await submit_product(member_client, **revise_body(body, name="Second"))

    assert (await submit_product(member_client, **body))["product"]["name"] == "Second"


async def test_resubmission_returns_a_rejected_product_to_pending(member_client, editor_client):
    body = build_submission_body()
    await reject_submission(editor_client, await submit_product(member_client, **body))

    submission = await submit_product(member_client, **revise_body(body))

    assert (submission["status"], submission["rejectReason"]) == ("pending", None)
    assert (await fetch_product(member_client, submission)).json()["status"] == "pending"


async def test_revision_keeps_the_price_tier_that_an_editor_set(member_client, editor_client):
    body = build_submission_body()
    submission = await submit_product(member_client, **body)
    await edit_submission(editor_client, submission, details=build_details(submission, priceTier=3))

    await submit_product(member_client, **revise_body(body))

    assert (await fetch_product(member_client, submission)).json()["priceTier"] == 3


async def test_published_product_cannot_be_revised(member_client, editor_client):
    body = build_submission_body()
    await approve_submission(editor_client, await submit_product(member_client, **body))

    response = await member_client.post("/products", json=revise_body(body, name="Renamed"))

    assert get_error(response) == (409, "already-decided")


async def test_id_of_another_members_submission_is_refused(submission, other_member_client):
    body = build_submission_body(id=submission["id"])

    assert (await other_member_client.post("/products", json=body)).status_code == 404


async def test_id_of_a_catalog_product_is_refused(session, member_client):
    body = build_submission_body(id=str((await create_product(session)).id))

    assert (await member_client.post("/products", json=body)).status_code == 404


async def test_progress_photo_cannot_be_attached(member_client):
    body = build_submission_body(frontPhotoId=await upload_photo(member_client, "progress"))

    response = await member_client.post("/products", json=body)

    assert get_error(response) == (422, "invalid-photo-reference")


async def test_revision_deletes_a_removed_photo(member_client, media_storage):
    body = build_submission_body(frontPhotoId=await upload_photo(member_client, "submission"))
    await submit_product(member_client, **body)

    await submit_product(member_client, **revise_body(body, frontPhotoId=None))

    assert list_stored_files(media_storage) == []
