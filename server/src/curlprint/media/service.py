"""Records uploads, and decides who may read a member's photo."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.errors import ApiError, ErrorCode
from curlprint.media.models import FileDeletionRow, MediaRow, MediaStatus
from curlprint.media.schemas import MediaPurpose

MODERATED_PURPOSES = (MediaPurpose.REVIEW, MediaPurpose.SUBMISSION)


async def complete_upload(session: AsyncSession, media: MediaRow) -> None:
    """Mark `media` as stored, unless its record or account was deleted during the upload."""
    stored_id = await session.scalar(
        update(MediaRow)
        .where(MediaRow.id == media.id, MediaRow.status != MediaStatus.RELEASED)
        .values(status=MediaStatus.STORED)
        .returning(MediaRow.id)
    )
    if stored_id is None:
        session.add(FileDeletionRow(key_prefix=media.storage_key))


async def get_readable_media(session: AsyncSession, media_id: UUID, user: UserRow) -> MediaRow:
    """Raise the same `not-found` for an absent photo and for one that `user` may not read."""
    media = await session.get(MediaRow, media_id)
    if media is None or media.status is not MediaStatus.STORED or not _can_read_media(user, media):
        raise ApiError(ErrorCode.NOT_FOUND, f"No photo has the id {media_id}")
    return media


def _can_read_media(user: UserRow, media: MediaRow) -> bool:
    is_moderated = media.purpose in MODERATED_PURPOSES and media.record_id is not None
    return media.user_id == user.id or media.is_public or (user.is_editor and is_moderated)
