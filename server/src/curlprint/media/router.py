"""Photo uploads and the URLs that read them."""

from typing import Annotated
from urllib.parse import urljoin
from uuid import UUID

from fastapi import APIRouter, Form, Path, Request
from fastapi.responses import RedirectResponse

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.media import service
from curlprint.media.attachments import reserve_media
from curlprint.media.images import read_uploaded_photo
from curlprint.media.models import MediaRow, MediaStatus
from curlprint.media.public_photos import get_public_storage_key
from curlprint.media.schemas import Media, MediaUpload
from curlprint.media.storage import MediaStorage
from curlprint.rate_limits import RateLimit, RateLimiterDependency
from curlprint.services import ServicesDependency

UPLOAD_LIMIT = RateLimit("upload", request_count=60, window_seconds=300)
PUBLIC_REDIRECT_MAX_AGE_SECONDS = 300

MediaId = Annotated[UUID, Path(alias="mediaId")]

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201)
async def upload_media(
    upload: Annotated[MediaUpload, Form(media_type="multipart/form-data")],
    request: Request,
    user: CurrentUser,
    session: SessionDependency,
    services: ServicesDependency,
    rate_limiter: RateLimiterDependency,
) -> Media:
    """Store a photo, before or after the record that holds its id."""
    await rate_limiter.count_request(UPLOAD_LIMIT, user.id)
    media = await reserve_media(session, upload.id, user.id, upload.purpose)
    if media.status is MediaStatus.AWAITING_UPLOAD:
        # Committing first gives every file a row, and returns the connection to the pool, which
        # uploads would otherwise exhaust during encoding or a storage outage.
        await session.commit()
        jpeg = await read_uploaded_photo(upload.file)
        await services.media_storage.write_file(media.storage_key, jpeg)
        await service.complete_upload(session, media)
    return _build_media_response(request, services.media_storage, media)


@router.get("/{mediaId}")
async def get_media(
    media_id: MediaId,
    request: Request,
    user: CurrentUser,
    session: SessionDependency,
    services: ServicesDependency,
) -> Media:
    """Answer 404 until the photo is uploaded, and to a caller who may not read its record."""
    media = await service.get_readable_media(session, media_id, user)
    return _build_media_response(request, services.media_storage, media)


@router.get("/{mediaId}/public", status_code=307, response_class=RedirectResponse)
async def redirect_to_public_photo(
    media_id: MediaId, session: SessionDependency, services: ServicesDependency
) -> RedirectResponse:
    """The permanent address of a catalog photo or of a visible review's photo."""
    storage_key = await get_public_storage_key(session, media_id)
    return RedirectResponse(
        services.media_storage.create_signed_url(storage_key),
        headers={"Cache-Control": f"public, max-age={PUBLIC_REDIRECT_MAX_AGE_SECONDS}"},
    )


def _build_media_response(request: Request, storage: MediaStorage, media: MediaRow) -> Media:
    signed_url = storage.create_signed_url(media.storage_key)
    return Media(id=media.id, url=urljoin(str(request.base_url), signed_url))
