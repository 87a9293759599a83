"""Reads an ingredient list from a photo."""

from fastapi import APIRouter, UploadFile
from fastapi.concurrency import run_in_threadpool

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.ingredients.dependencies import IngredientIndexDependency
from curlprint.media.images import read_uploaded_photo
from curlprint.ocr.schemas import LabelDraft
from curlprint.ocr.service import build_label_draft
from curlprint.rate_limits import RateLimit, RateLimiterDependency
from curlprint.services import ServicesDependency

LABEL_PHOTO_LIMIT = RateLimit("label-photo", request_count=20, window_seconds=300)

router = APIRouter(prefix="/labels", tags=["labels"])


@router.post("/photo")
async def read_label_photo(
    file: UploadFile,
    user: CurrentUser,
    index: IngredientIndexDependency,
    session: SessionDependency,
    services: ServicesDependency,
    rate_limiter: RateLimiterDependency,
) -> LabelDraft:
    """Return the ingredient list in a JPEG as draft text. The photo is not stored."""
    # Return the connection to the pool, since reading takes seconds.
    await session.commit()
    await rate_limiter.count_request(LABEL_PHOTO_LIMIT, user.id)
    jpeg = await read_uploaded_photo(file)
    # Release the unnamed temporary file in which Starlette spools an upload over 1 MB.
    await file.close()
    photo = await services.text_recognizer.recognize_text(jpeg)
    return await run_in_threadpool(build_label_draft, photo, index)
