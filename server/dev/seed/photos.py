"""Stores a sample photo as if a member had uploaded it."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.media.attachments import reserve_media
from curlprint.media.schemas import MediaPurpose
from curlprint.media.service import complete_upload
from dev.config import DevSettings
from dev.media_storage import DirectoryMediaStorage


async def store_photo(
    session: AsyncSession, member: UserRow, purpose: MediaPurpose, jpeg: bytes
) -> UUID:
    settings = DevSettings()
    storage = DirectoryMediaStorage(settings.media_directory, settings.token_secret)
    media = await reserve_media(session, uuid4(), member.id, purpose)
    await storage.write_file(media.storage_key, jpeg)
    await complete_upload(session, media)
    return media.id
