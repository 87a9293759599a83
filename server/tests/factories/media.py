import io
from uuid import UUID, uuid4

from PIL import Image

from curlprint.media.attachments import PhotoRecord, set_record_photos
from curlprint.media.schemas import MediaPurpose


def encode_image(image_format, size, **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, "brown").save(output, image_format, **save_options)
    return output.getvalue()


def create_jpeg(size=(40, 30), **save_options):
    return encode_image("JPEG", size, **save_options)


def build_upload(*, photo_id=None, purpose="progress", content=None, file_name="photo.jpg"):
    """Return the httpx arguments of a `POST /media` request."""
    return {
        "data": {"id": photo_id or str(uuid4()), "purpose": purpose},
        "files": {"file": (file_name, create_jpeg() if content is None else content)},
    }


async def upload_photo(client, purpose="progress", **options):
    """Upload a photo and return its id."""
    response = await client.post("/media", **build_upload(purpose=purpose, **options))
    return response.raise_for_status().json()["id"]


async def attach_photo(session, user, purpose, photo_id):
    """Attach the photo to a new record id, and return the `PhotoRecord`."""
    record = PhotoRecord(user.id, MediaPurpose(purpose), uuid4())
    await set_record_photos(session, record, [UUID(photo_id)])
    await session.commit()
    return record


def list_stored_files(media_storage):
    return list(media_storage.directory.rglob("*.jpg"))
