import time
from uuid import UUID, uuid4

import httpx
import pytest
import time_machine

from curlprint.errors import ApiError
from curlprint.media.attachments import release_record_photos
from curlprint.media.public_photos import copy_photo_to_catalog, set_review_photos_public
from curlprint.media.storage import SIGNED_URL_LIFETIME_SECONDS
from tests.factories.accounts import delete_account
from tests.factories.media import attach_photo, upload_photo
from tests.factories.progress import create_entry


@pytest.fixture(autouse=True)
def serve_stored_files(app, media_storage):
    app.include_router(media_storage.create_router())


@pytest.fixture
async def progress_photo_id(member_client):
    photo_id = await upload_photo(member_client, "progress")
    await create_entry(member_client, photoIds=[photo_id])
    return photo_id


@pytest.fixture
async def signed_url(member_client, progress_photo_id):
    return httpx.URL((await member_client.get(f"/media/{progress_photo_id}")).json()["url"])


async def publish_review_photo(session, user, photo_id):
    record = await attach_photo(session, user, "review", photo_id)
    await set_review_photos_public(session, record.record_id, is_public=True)
    await session.commit()
    return record


async def test_signed_url_returns_the_photo(guest_client, signed_url):
    response = await guest_client.get(signed_url)

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_other_member_cannot_get_a_progress_photo(other_member_client, progress_photo_id):
    assert (await other_member_client.get(f"/media/{progress_photo_id}")).status_code == 404


async def test_editor_cannot_get_a_progress_photo(editor_client, progress_photo_id):
    assert (await editor_client.get(f"/media/{progress_photo_id}")).status_code == 404


async def test_guest_cannot_get_a_progress_photo(guest_client, progress_photo_id):
    assert (await guest_client.get(f"/media/{progress_photo_id}")).status_code == 401


async def test_progress_photo_has_no_public_address(guest_client, progress_photo_id):
    assert (await guest_client.get(f"/media/{progress_photo_id}/public")).status_code == 404


async def test_expired_url_is_refused(guest_client, signed_url):
    with time_machine.travel(time.time() + SIGNED_URL_LIFETIME_SECONDS + 1):
        response = await guest_client.get(signed_url)

    assert response.status_code == 403


@pytest.mark.parametrize("parameter", ["expires", "signature"])
async def test_url_with_an_altered_parameter_is_refused(guest_client, signed_url, parameter):
    response = await guest_client.get(signed_url.copy_set_param(parameter, "9999999999"))

    assert response.status_code == 403


async def test_signature_does_not_open_another_photo(member_client, progress_photo_id, signed_url):
    other_photo_id = await upload_photo(member_client)

    response = await member_client.get(str(signed_url).replace(progress_photo_id, other_photo_id))

    assert response.status_code == 403


async def test_photo_is_not_found_until_it_is_uploaded(member_client):
    entry = await create_entry(member_client, photoIds=[str(uuid4())])

    assert (await member_client.get(f"/media/{entry['photoIds'][0]}")).status_code == 404


@pytest.mark.parametrize("purpose", ["review", "submission"])
async def test_progress_photo_cannot_join_a_shared_record(session, user, member_client, purpose):
    photo_id = await upload_photo(member_client, "progress")

    with pytest.raises(ApiError, match=f"is not a {purpose} photo"):
        await attach_photo(session, user, purpose, photo_id)


async def test_progress_photo_is_not_copied_to_the_catalog(
    session, media_storage, progress_photo_id
):
    assert await copy_photo_to_catalog(session, media_storage, UUID(progress_photo_id)) is None


async def test_guest_reads_the_photo_of_a_visible_review(
    session, user, member_client, guest_client
):
    photo_id = await upload_photo(member_client, "review")
    await publish_review_photo(session, user, photo_id)

    response = await guest_client.get(f"/media/{photo_id}/public", follow_redirects=True)

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_photo_uploaded_after_its_review_is_public(
    session, user, member_client, guest_client
):
    photo_id = str(uuid4())
    await publish_review_photo(session, user, photo_id)

    await upload_photo(member_client, "review", photo_id=photo_id)

    assert (await guest_client.get(f"/media/{photo_id}/public")).is_redirect


async def test_review_photo_without_a_review_is_not_public(member_client, guest_client):
    photo_id = await upload_photo(member_client, "review")

    assert (await guest_client.get(f"/media/{photo_id}/public")).status_code == 404


async def test_photo_of_a_hidden_review_is_not_public(session, user, member_client, guest_client):
    photo_id = await upload_photo(member_client, "review")
    record = await publish_review_photo(session, user, photo_id)

    await set_review_photos_public(session, record.record_id, is_public=False)
    await session.commit()

    assert (await guest_client.get(f"/media/{photo_id}/public")).status_code == 404


async def test_released_review_photo_is_not_public(session, user, member_client, guest_client):
    photo_id = await upload_photo(member_client, "review")
    record = await publish_review_photo(session, user, photo_id)

    await release_record_photos(session, record)
    await session.commit()

    assert (await guest_client.get(f"/media/{photo_id}/public")).status_code == 404


async def test_editor_reads_a_submitted_photo(session, user, member_client, editor_client):
    photo_id = await upload_photo(member_client, "submission")
    await attach_photo(session, user, "submission", photo_id)

    assert (await editor_client.get(f"/media/{photo_id}")).status_code == 200


async def test_editor_cannot_read_a_photo_before_it_is_submitted(member_client, editor_client):
    photo_id = await upload_photo(member_client, "submission")

    assert (await editor_client.get(f"/media/{photo_id}")).status_code == 404


async def test_other_member_cannot_read_a_submitted_photo(
    session, user, member_client, other_member_client
):
    photo_id = await upload_photo(member_client, "submission")
    await attach_photo(session, user, "submission", photo_id)

    assert (await other_member_client.get(f"/media/{photo_id}")).status_code == 404


async def test_catalog_copy_outlives_the_submitter(
    session, media_storage, member_client, guest_client
):
    photo_id = await upload_photo(member_client, "submission")
    public_path = await copy_photo_to_catalog(session, media_storage, UUID(photo_id))
    await session.commit()

    await delete_account(member_client)

    assert (await guest_client.get(public_path, follow_redirects=True)).status_code == 200
