import io
import json
from zipfile import ZipFile

from tests.accounts.member_tables import list_member_record_ids, list_member_tables
from tests.factories.media import list_stored_files, upload_photo
from tests.factories.member_records import create_member_records
from tests.factories.progress import create_entry

CREDENTIAL_TABLE_NAMES = {"password_resets"}


async def download_archive(client):
    return ZipFile(io.BytesIO((await client.get("/me/export")).raise_for_status().content))


async def download_records(client):
    archive = await download_archive(client)
    return {
        name.removesuffix(".json"): json.loads(archive.read(name))
        for name in archive.namelist()
        if name.endswith(".json")
    }


async def test_export_has_records_of_every_member_table(session, user, member_client):
    await create_member_records(session, user, member_client)

    records_by_table = await download_records(member_client)

    expected_names = {table.name for table in list_member_tables()} - CREDENTIAL_TABLE_NAMES
    assert {name for name, records in records_by_table.items() if records} == expected_names


async def test_export_keeps_the_values_of_a_record(member_client):
    await create_entry(member_client, date="2026-01-05", lengthCm=21.5, note="Très doux 🌿")

    [entry] = (await download_records(member_client))["progress_entries"]

    assert (entry["date"], entry["length_cm"], entry["note"]) == (
        "2026-01-05",
        21.5,
        "Très doux 🌿",
    )


async def test_export_has_the_stored_photo(member_client, media_storage):
    photo_id = await upload_photo(member_client, "progress")

    archive = await download_archive(member_client)

    [stored_path] = list_stored_files(media_storage)
    assert archive.read(f"photos/progress/{photo_id}.jpg") == stored_path.read_bytes()


async def test_export_has_no_record_of_another_member(
    session, user, member_client, other_member_client
):
    await create_member_records(session, user, member_client)
    record_ids = [user.id, *await list_member_record_ids(session, user)]

    exported_text = json.dumps(await download_records(other_member_client))

    assert [record_id for record_id in record_ids if str(record_id) in exported_text] == []


async def test_export_has_no_photo_of_another_member(member_client, other_member_client):
    await upload_photo(other_member_client)

    archive = await download_archive(member_client)

    assert [name for name in archive.namelist() if name.endswith(".jpg")] == []


async def test_export_has_no_password_hash(user, member_client):
    assert user.password_hash not in json.dumps(await download_records(member_client))
