"""Background deletion of photo files."""

from datetime import timedelta

from sqlalchemy import delete, func, select

from curlprint.catalog.models import ProductRow
from curlprint.database import SessionFactory
from curlprint.media.attachments import release_media
from curlprint.media.models import CatalogPhotoRow, FileDeletionRow, MediaRow, MediaStatus
from curlprint.media.public_photos import build_public_photo_path
from curlprint.media.storage import MediaStorage

UNATTACHED_MEDIA_RETENTION = timedelta(days=90)
"""How long a record may wait in a device's queue after its photo was uploaded."""


async def delete_queued_files(session_factory: SessionFactory, storage: MediaStorage) -> None:
    """Process each `FileDeletionRow` in its own transaction, so that a failure keeps the rest."""
    next_deletion = select(FileDeletionRow).limit(1).with_for_update(skip_locked=True)
    async with session_factory() as session:
        while deletion := await session.scalar(next_deletion):
            await storage.delete_files(deletion.key_prefix)
            await session.delete(deletion)
            await session.commit()


async def release_unattached_media(session_factory: SessionFactory) -> None:
    """Release the uploads that no record claimed in time, and drop old tombstones."""
    is_expired = MediaRow.record_id.is_(None) & (
        MediaRow.updated_at < func.now() - UNATTACHED_MEDIA_RETENTION
    )
    async with session_factory.begin() as session:
        await session.execute(
            delete(MediaRow).where(is_expired, MediaRow.status == MediaStatus.RELEASED)
        )
        expired_media = await session.scalars(
            select(MediaRow).where(is_expired).with_for_update(skip_locked=True)
        )
        for media in expired_media:
            release_media(session, media)


async def release_unused_catalog_photos(session_factory: SessionFactory) -> None:
    """Release the catalog photos that an editor or an import has replaced."""
    async with session_factory.begin() as session:
        # A photo commits together with its product, so reading photos first cannot miss a use.
        photos = await session.scalars(select(CatalogPhotoRow).with_for_update(skip_locked=True))
        image_urls = set(await session.scalars(select(ProductRow.image_url)))
        for photo in photos:
            if build_public_photo_path(photo.id) not in image_urls:
                session.add(FileDeletionRow(key_prefix=photo.storage_key))
                await session.delete(photo)
