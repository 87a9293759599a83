from uuid import uuid4

import pytest

from tests.factories.media import list_stored_files, upload_photo
from tests.factories.reviews import build_review_body, create_review, send_decision


@pytest.fixture
async def review(member_client, product):
    photo_id = await upload_photo(member_client, "review")
    return await create_review(member_client, product, photoIds=[photo_id])


async def is_photo_public(guest_client, review):
    return (await guest_client.get(f"/media/{review['photoIds'][0]}/public")).is_redirect


async def test_photo_of_a_visible_review_is_public(guest_client, review):
    assert await is_photo_public(guest_client, review)


async def test_photo_uploaded_after_its_review_is_public(member_client, guest_client, product):
    review = await create_review(member_client, product, photoIds=[str(uuid4())])

    await upload_photo(member_client, "review", photo_id=review["photoIds"][0])

    assert await is_photo_public(guest_client, review)


async def test_photo_of_a_hidden_review_is_not_public(guest_client, review, add_reports):
    await add_reports(review, 3)

    assert not await is_photo_public(guest_client, review)


async def test_only_the_author_and_editors_read_the_photo_of_a_hidden_review(
    member_client, editor_client, other_member_client, review, add_reports
):
    await add_reports(review, 3)

    status_codes = [
        (await client.get(f"/media/{review['photoIds'][0]}")).status_code
        for client in (member_client, editor_client, other_member_client)
    ]

    assert status_codes == [200, 200, 404]


async def test_dismissal_makes_the_photo_public_again(
    guest_client, editor_client, review, add_reports
):
    await add_reports(review, 3)

    await send_decision(editor_client, review, "dismiss")

    assert await is_photo_public(guest_client, review)


async def test_removing_a_photo_deletes_its_file(member_client, review, media_storage):
    await member_client.patch(f"/reviews/{review['id']}", json={"photoIds": []})

    assert list_stored_files(media_storage) == []


async def test_deleting_a_review_deletes_its_photo_file(member_client, review, media_storage):
    await member_client.delete(f"/reviews/{review['id']}")

    assert list_stored_files(media_storage) == []


async def test_progress_photo_cannot_be_attached(member_client, product):
    body = build_review_body(product, photoIds=[await upload_photo(member_client, "progress")])

    response = await member_client.post("/reviews", json=body)

    assert response.json()["code"] == "invalid-photo-reference"
