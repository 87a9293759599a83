import asyncio
import io
from unittest.mock import patch
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from curlprint.errors import ApiError, ErrorCode
from curlprint.media.images import MAX_PHOTO_BYTES, reencode_jpeg
from curlprint.media.storage import MediaStorageUnavailableError
from tests.factories.media import (
    build_upload,
    create_jpeg,
    encode_image,
    list_stored_files,
    upload_photo,
)
from tests.factories.progress import create_entry


def create_exif(**values_by_tag_name):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in values_by_tag_name.items()})
    return exif


async def test_upload_returns_the_device_id_and_an_absolute_url(member_client):
    photo_id = str(uuid4())

    response = await member_client.post("/media", **build_upload(photo_id=photo_id))

    assert response.json()["id"] == photo_id
    assert response.json()["url"].startswith("http://localhost/")


async def test_repeated_upload_keeps_the_first_file(member_client, media_storage):
    photo_id = await upload_photo(member_client, content=create_jpeg((40, 30)))

    await upload_photo(member_client, photo_id=photo_id, content=create_jpeg((10, 10)))

    assert [Image.open(path).size for path in list_stored_files(media_storage)] == [(40, 30)]


async def test_concurrent_upload_and_record_both_succeed(member_client):
    photo_id = str(uuid4())

    await asyncio.gather(
        upload_photo(member_client, photo_id=photo_id),
        create_entry(member_client, photoIds=[photo_id]),
    )

    assert (await member_client.get(f"/media/{photo_id}")).status_code == 200


async def test_upload_removes_metadata(member_client, media_storage):
    jpeg = create_jpeg(exif=create_exif(Make="marker"), comment="marker", xmp=b"marker")

    await upload_photo(member_client, content=jpeg + b"marker")

    [path] = list_stored_files(media_storage)
    assert b"marker" not in path.read_bytes()


def test_reencoding_applies_the_exif_orientation():
    jpeg = create_jpeg((40, 30), exif=create_exif(Orientation=6))

    assert Image.open(io.BytesIO(reencode_jpeg(jpeg))).size == (30, 40)


@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
@given(offset=st.integers(0, 700), replacement=st.binary(min_size=1, max_size=8))
def test_corrupted_jpeg_is_reencoded_or_refused(offset, replacement):
    jpeg = bytearray(create_jpeg(exif=create_exif(Orientation=6, Make="Camera")))
    jpeg[offset : offset + len(replacement)] = replacement

    try:
        result = Image.open(io.BytesIO(reencode_jpeg(bytes(jpeg)))).format
    except ApiError as error:
        result = error.code

    assert result in ("JPEG", ErrorCode.INVALID_IMAGE)


@pytest.mark.parametrize(
    "content",
    [b"", b"plain text", encode_image("PNG", (40, 30)), create_jpeg((400, 300))[:-500]],
    ids=["empty", "text", "png", "truncated"],
)
async def test_file_that_is_not_a_complete_jpeg_is_refused(member_client, content):
    response = await member_client.post("/media", **build_upload(content=content))

    assert response.json()["code"] == "invalid-image"


async def test_photo_at_both_limits_is_accepted(member_client):
    content = create_jpeg((1600, 1600)).ljust(MAX_PHOTO_BYTES, b"\0")

    response = await member_client.post("/media", **build_upload(content=content))

    assert response.status_code == 201


async def test_photo_past_1600_pixels_names_the_limit(member_client):
    response = await member_client.post("/media", **build_upload(content=create_jpeg((1601, 10))))

    assert response.json()["message"] == "file must be <= 1600 px a side, got 1601x10"


async def test_photo_one_byte_past_the_limit_answers_413(member_client):
    content = create_jpeg().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    response = await member_client.post("/media", **build_upload(content=content))

    assert response.status_code == 413


async def test_upload_cannot_take_the_id_of_another_member(member_client, other_member_client):
    photo_id = str(uuid4())
    await create_entry(member_client, photoIds=[photo_id])

    response = await other_member_client.post("/media", **build_upload(photo_id=photo_id))

    assert response.json()["code"] == "invalid-photo-reference"


async def test_upload_cannot_change_the_purpose(member_client):
    photo_id = await upload_photo(member_client, "progress")

    upload = build_upload(photo_id=photo_id, purpose="review")
    response = await member_client.post("/media", **upload)

    assert response.json()["code"] == "invalid-photo-reference"


async def test_retry_after_a_storage_outage_stores_the_photo(member_client, media_storage):
    upload = build_upload()
    with patch.object(media_storage, "write_file", side_effect=MediaStorageUnavailableError):
        failed_response = await member_client.post("/media", **upload)

    await member_client.post("/media", **upload)

    assert failed_response.status_code == 503
    assert len(list_stored_files(media_storage)) == 1
