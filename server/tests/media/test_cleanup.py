from datetime import timedelta
from unittest.mock import patch
from uuid import UUID, uuid4

from sqlalchemy import func, select, update

from curlprint.media.models import MediaRow
from curlprint.media.public_photos import copy_photo_to_catalog
from curlprint.media.storage import MediaStorageUnavailableError
from curlprint.tasks.queue import TaskName
from tests.factories.accounts import delete_account
from tests.factories.media import list_stored_files, upload_photo
from tests.factories.products import create_product
from tests.factories.progress import create_entry


async def run_periodic_cleanup(task_runner):
    await task_runner.run_task(TaskName.RELEASE_UNATTACHED_MEDIA)
    await task_runner.run_task(TaskName.RELEASE_UNUSED_CATALOG_PHOTOS)
    await task_runner.run_task(TaskName.DELETE_QUEUED_FILES)


async def set_media_age(session, *, days):
    await session.execute(update(MediaRow).values(updated_at=func.now() - timedelta(days=days)))
    await session.commit()


async def test_cleanup_deletes_the_file_of_a_lost_job(
    member_client, services, task_runner, media_storage
):
    entry = await create_entry(member_client, photoIds=[await upload_photo(member_client)])
    with patch.object(services.task_queue, "enqueue_task"):
        await member_client.delete(f"/progress/{entry['id']}")

    await run_periodic_cleanup(task_runner)

    assert list_stored_files(media_storage) == []


async def test_cleanup_deletes_the_file_after_a_storage_outage(
    member_client, task_runner, media_storage
):
    await upload_photo(member_client)
    with patch.object(media_storage, "delete_files", side_effect=MediaStorageUnavailableError):
        await delete_account(member_client)

    await run_periodic_cleanup(task_runner)

    assert list_stored_files(media_storage) == []


async def test_cleanup_deletes_a_file_written_after_its_account_was_deleted(
    member_client, task_runner, media_storage
):
    write_file = media_storage.write_file

    async def delete_account_then_write_file(key, jpeg):
        await delete_account(member_client)
        await write_file(key, jpeg)

    with patch.object(media_storage, "write_file", delete_account_then_write_file):
        await upload_photo(member_client)

    await run_periodic_cleanup(task_runner)

    assert list_stored_files(media_storage) == []


async def test_record_queued_for_89_days_keeps_its_photo(session, member_client, task_runner):
    photo_id = await upload_photo(member_client)
    await set_media_age(session, days=89)

    await run_periodic_cleanup(task_runner)
    await create_entry(member_client, photoIds=[photo_id])

    assert (await member_client.get(f"/media/{photo_id}")).status_code == 200


async def test_cleanup_deletes_a_photo_unattached_for_91_days(
    session, member_client, task_runner, media_storage
):
    await upload_photo(member_client)
    await set_media_age(session, days=91)

    await run_periodic_cleanup(task_runner)

    assert list_stored_files(media_storage) == []


async def test_cleanup_keeps_an_old_attached_photo(
    session, member_client, task_runner, media_storage
):
    await create_entry(member_client, photoIds=[await upload_photo(member_client)])
    await set_media_age(session, days=1000)

    await run_periodic_cleanup(task_runner)

    assert len(list_stored_files(media_storage)) == 1


async def test_photo_can_arrive_a_year_after_its_record(session, member_client, task_runner):
    photo_id = str(uuid4())
    await create_entry(member_client, photoIds=[photo_id])
    await set_media_age(session, days=365)

    await run_periodic_cleanup(task_runner)
    await upload_photo(member_client, photo_id=photo_id)

    assert (await member_client.get(f"/media/{photo_id}")).status_code == 200


async def test_cleanup_drops_an_old_tombstone(session, member_client, task_runner):
    entry = await create_entry(member_client, photoIds=[str(uuid4())])
    await member_client.delete(f"/progress/{entry['id']}")
    await set_media_age(session, days=91)

    await run_periodic_cleanup(task_runner)

    assert await session.scalar(select(MediaRow)) is None


async def test_cleanup_keeps_only_the_catalog_photo_that_a_product_uses(
    session, member_client, task_runner, media_storage
):
    photo_id = UUID(await upload_photo(member_client, "submission"))
    await copy_photo_to_catalog(session, media_storage, photo_id)
    image_url = await copy_photo_to_catalog(session, media_storage, photo_id)
    await create_product(session, image_url=image_url)

    await run_periodic_cleanup(task_runner)

    [path] = (media_storage.directory / "catalog").iterdir()
    assert path.stem in image_url
