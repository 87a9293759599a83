"""Validates uploaded photos and removes their metadata."""

import io

from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from PIL import Image, ImageOps

from curlprint.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_SIDE_PIXELS = 1600
JPEG_QUALITY = 88


async def read_uploaded_photo(file: UploadFile) -> bytes:
    """Return `file` as an upright JPEG without metadata, or raise `invalid-image`."""
    content = await file.read()
    if len(content) > MAX_PHOTO_BYTES:
        message = f"file must be <= {MAX_PHOTO_BYTES} bytes, got {len(content)}"
        raise ApiError(ErrorCode.BODY_TOO_LARGE, message)
    return await run_in_threadpool(reencode_jpeg, content)


def reencode_jpeg(content: bytes) -> bytes:
    image = _decode_jpeg(content)
    # Pillow would copy the JPEG comment from `info` to the new file.
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_jpeg(content: bytes) -> Image.Image:
    try:
        # open() reads only the header, so an oversized image is never decoded.
        image = Image.open(io.BytesIO(content), formats=["JPEG"])
        if max(image.size) <= MAX_PHOTO_SIDE_PIXELS:
            return ImageOps.exif_transpose(image).convert("RGB")
    # For malformed data Pillow raises OSError, SyntaxError, TypeError, struct.error and others.
    except Exception as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, "file is not a readable JPEG") from error
    raise ApiError(
        ErrorCode.INVALID_IMAGE,
        f"file must be <= {MAX_PHOTO_SIDE_PIXELS} px a side, got {image.width}x{image.height}",
    )
