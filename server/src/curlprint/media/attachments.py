"""Attaches photos to the records of other domains, and releases them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.errors import ApiError, ErrorCode
from curlprint.media.models import FileDeletionRow, MediaRow, MediaStatus, build_member_key_prefix
from curlprint.media.schemas import MediaPurpose
from curlprint.record_limits import check_record_limit


@dataclass(frozen=True)
class PhotoRecord:
    """Identifies the progress entry, review or submission that holds photos."""

    user_id: UUID
    purpose: MediaPurpose
    record_id: UUID


async def set_record_photos(
    session: AsyncSession, record: PhotoRecord, photo_ids: Sequence[UUID]
) -> list[UUID]:
    """Attach `photo_ids` to `record`, uploaded or not, and release its other photos.

    Return the ids for the record to store: `photo_ids` without duplicates and released photos.
    """
    attached_ids = []
    for photo_id in dict.fromkeys(photo_ids):
        media = await reserve_media(session, photo_id, record.user_id, record.purpose)
        if media.record_id not in (None, record.record_id):
            message = f"photo {photo_id} is attached to another record"
            raise ApiError(ErrorCode.INVALID_PHOTO_REFERENCE, message)
        if media.status is not MediaStatus.RELEASED:
            media.record_id = record.record_id
            attached_ids.append(photo_id)

    removed_media = await session.scalars(
        select(MediaRow)
        .filter_by(user_id=record.user_id, purpose=record.purpose, record_id=record.record_id)
        .where(MediaRow.id.not_in(attached_ids))
        .with_for_update()
    )
    for media in removed_media:
        release_media(session, media)
    return attached_ids


async def release_record_photos(session: AsyncSession, record: PhotoRecord) -> None:
    await set_record_photos(session, record, [])


async def reserve_media(
    session: AsyncSession, media_id: UUID, user_id: UUID, purpose: MediaPurpose
) -> MediaRow:
    """Create the row for `media_id` if it is absent, and lock it.

    Raise `invalid-photo-reference` if the row has another owner or purpose.
    """
    inserted_id = await session.scalar(
        insert(MediaRow)
        .values(id=media_id, user_id=user_id, purpose=purpose)
        .on_conflict_do_nothing()
        .returning(MediaRow.id)
    )
    if inserted_id:
        await check_record_limit(session, MediaRow, user_id)
    media = await session.get_one(MediaRow, media_id, with_for_update=True, populate_existing=True)
    if (media.user_id, media.purpose) != (user_id, purpose):
        message = f"photo {media_id} is not a {purpose} photo of the caller"
        raise ApiError(ErrorCode.INVALID_PHOTO_REFERENCE, message)
    return media


def release_media(session: AsyncSession, media: MediaRow) -> None:
    media.status = MediaStatus.RELEASED
    media.record_id = None
    media.is_public = False
    session.add(FileDeletionRow(key_prefix=media.storage_key))


def queue_member_file_deletion(session: AsyncSession, user_id: UUID) -> None:
    session.add(FileDeletionRow(key_prefix=build_member_key_prefix(user_id)))
