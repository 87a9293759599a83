from uuid import uuid4

from tests.factories.media import list_stored_files, upload_photo
from tests.factories.progress import build_entry_body, create_entry


async def test_deleting_an_entry_deletes_its_files(member_client, media_storage):
    photo_ids = [await upload_photo(member_client), await upload_photo(member_client)]
    entry = await create_entry(member_client, photoIds=photo_ids)

    await member_client.delete(f"/progress/{entry['id']}")

    assert list_stored_files(media_storage) == []


async def test_photo_uploaded_after_its_entry_is_deleted_with_it(member_client, media_storage):
    entry = await create_entry(member_client, photoIds=[str(uuid4())])
    await upload_photo(member_client, photo_id=entry["photoIds"][0])

    await member_client.delete(f"/progress/{entry['id']}")

    assert list_stored_files(media_storage) == []


async def test_upload_for_a_deleted_entry_succeeds_and_stores_nothing(member_client, media_storage):
    entry = await create_entry(member_client, photoIds=[str(uuid4())])
    await member_client.delete(f"/progress/{entry['id']}")

    await upload_photo(member_client, photo_id=entry["photoIds"][0])

    assert list_stored_files(media_storage) == []


async def test_removing_a_photo_deletes_only_its_file(member_client, media_storage):
    kept_id, removed_id = await upload_photo(member_client), await upload_photo(member_client)
    entry = await create_entry(member_client, photoIds=[kept_id, removed_id])

    await member_client.patch(f"/progress/{entry['id']}", json={"photoIds": [kept_id]})

    assert [path.stem for path in list_stored_files(media_storage)] == [kept_id]


async def test_stale_edit_does_not_restore_a_removed_photo(member_client):
    photo_ids = [await upload_photo(member_client)]
    entry = await create_entry(member_client, photoIds=photo_ids)
    await member_client.patch(f"/progress/{entry['id']}", json={"photoIds": []})

    saved_entry = await create_entry(member_client, id=entry["id"], photoIds=photo_ids)

    assert saved_entry["photoIds"] == []


async def test_another_member_cannot_delete_the_files_of_an_entry(
    member_client, other_member_client, media_storage
):
    entry = await create_entry(member_client, photoIds=[await upload_photo(member_client)])

    await other_member_client.delete(f"/progress/{entry['id']}")

    assert len(list_stored_files(media_storage)) == 1


async def test_photo_of_another_member_is_refused(member_client, other_member_client):
    body = build_entry_body(photoIds=[await upload_photo(other_member_client)])

    response = await member_client.post("/progress", json=body)

    assert response.json()["code"] == "invalid-photo-reference"


async def test_review_photo_is_refused(member_client):
    body = build_entry_body(photoIds=[await upload_photo(member_client, "review")])

    response = await member_client.post("/progress", json=body)

    assert response.json()["code"] == "invalid-photo-reference"


async def test_photo_of_another_entry_is_refused(member_client):
    photo_ids = [await upload_photo(member_client)]
    await create_entry(member_client, photoIds=photo_ids)

    response = await member_client.post("/progress", json=build_entry_body(photoIds=photo_ids))

    assert response.json()["code"] == "invalid-photo-reference"
