from curlprint.record_limits import MAX_ROW_COUNTS_BY_TABLE
from tests.factories.media import build_upload, list_stored_files, upload_photo
from tests.factories.progress import build_entry_body, create_entry


async def test_entry_past_the_limit_is_refused(member_client, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS_BY_TABLE, "progress_entries", 1)
    await create_entry(member_client)

    response = await member_client.post("/progress", json=build_entry_body())

    assert (response.status_code, response.json()["code"]) == (409, "too-many-records")


async def test_entry_can_be_overwritten_at_the_limit(member_client, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS_BY_TABLE, "progress_entries", 1)
    entry = await create_entry(member_client)

    response = await member_client.post("/progress", json=build_entry_body(id=entry["id"]))

    assert response.status_code == 201


async def test_entries_of_another_member_do_not_count(
    member_client, other_member_client, monkeypatch
):
    monkeypatch.setitem(MAX_ROW_COUNTS_BY_TABLE, "progress_entries", 1)
    await create_entry(other_member_client)

    assert (await member_client.post("/progress", json=build_entry_body())).status_code == 201


async def test_photo_past_the_limit_is_not_stored(member_client, media_storage, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS_BY_TABLE, "media", 1)
    photo_id = await upload_photo(member_client)

    await member_client.post("/media", **build_upload())

    assert [path.stem for path in list_stored_files(media_storage)] == [photo_id]
