from uuid import uuid4

from tests.factories.media import list_stored_files, upload_photo
from tests.factories.products import create_product
from tests.factories.submissions import (
    approve_submission,
    fetch_product,
    get_error,
    list_submissions,
    submit_correction,
    submit_product,
)


async def delete_submission(client, submission):
    return await client.delete(f"/submissions/{submission['id']}")


async def test_deletion_removes_the_submission(member_client, submission):
    await delete_submission(member_client, submission)

    assert await list_submissions(member_client) == []


async def test_deletion_removes_the_pending_product(member_client):
    submission = await submit_product(member_client)

    await delete_submission(member_client, submission)

    assert (await fetch_product(member_client, submission)).status_code == 404


async def test_deletion_removes_the_photo_files(member_client, media_storage):
    photo_id = await upload_photo(member_client, "submission")
    submission = await submit_product(member_client, panelPhotoId=photo_id)

    await delete_submission(member_client, submission)

    assert list_stored_files(media_storage) == []


async def test_deletion_of_a_correction_keeps_its_product(session, member_client):
    correction = await submit_correction(member_client, await create_product(session))

    await delete_submission(member_client, correction)

    assert (await fetch_product(member_client, correction)).status_code == 200


async def test_deletion_of_an_absent_submission_succeeds(member_client):
    assert (await delete_submission(member_client, {"id": uuid4()})).status_code == 204


async def test_deletion_by_another_member_has_no_effect(
    member_client, other_member_client, submission
):
    await delete_submission(other_member_client, submission)

    assert await list_submissions(member_client) == [submission]


async def test_published_submission_cannot_be_deleted(member_client, editor_client, submission):
    await approve_submission(editor_client, submission)

    assert get_error(await delete_submission(member_client, submission)) == (409, "already-decided")
