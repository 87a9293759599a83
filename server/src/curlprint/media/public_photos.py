"""The photos that guests can read: those of visible reviews and of catalog products."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.errors import ApiError, ErrorCode
from curlprint.media.models import CatalogPhotoRow, MediaRow, MediaStatus
from curlprint.media.schemas import MediaPurpose
from curlprint.media.storage import MediaStorage


def build_public_photo_path(photo_id: UUID) -> str:
    """Return the photo's permanent address, relative to the API."""
    return f"/media/{photo_id}/public"


async def get_public_storage_key(session: AsyncSession, photo_id: UUID) -> str:
    photo = await session.get(CatalogPhotoRow, photo_id) or await session.scalar(
        select(MediaRow).filter_by(id=photo_id, is_public=True, status=MediaStatus.STORED)
    )
    if photo is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No public photo has the id {photo_id}")
    return photo.storage_key


async def set_review_photos_public(
    session: AsyncSession, review_id: UUID, *, is_public: bool
) -> None:
    """Call after each change to a review's photos or visibility. Photos start private."""
    await session.execute(
        update(MediaRow)
        .filter_by(purpose=MediaPurpose.REVIEW, record_id=review_id)
        .values(is_public=is_public)
    )


async def copy_photo_to_catalog(
    session: AsyncSession, storage: MediaStorage, photo_id: UUID
) -> str | None:
    """Publish a copy of a submission photo and return its path, or None if it has no file."""
    media = await session.scalar(
        select(MediaRow).filter_by(
            id=photo_id, purpose=MediaPurpose.SUBMISSION, status=MediaStatus.STORED
        )
    )
    jpeg = await storage.read_file(media.storage_key) if media else None
    if jpeg is None:
        return None
    catalog_photo = CatalogPhotoRow(id=uuid4())
    await storage.write_file(catalog_photo.storage_key, jpeg)
    session.add(catalog_photo)
    return build_public_photo_path(catalog_photo.id)
