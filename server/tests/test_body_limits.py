import pytest

from curlprint.body_limits import MAX_JSON_BODY_BYTES, MAX_PHOTO_BODY_BYTES

CHUNK_SIZE = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


class ChunkedBody:
    """A 50 MB body without a Content-Length, which counts the bytes that the server reads."""

    def __init__(self):
        self.read_size = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while self.read_size < 50_000_000:
            self.read_size += CHUNK_SIZE
            yield bytes(CHUNK_SIZE)


async def test_json_body_at_the_limit_is_accepted(member_client):
    content = b'{"displayName": "Member"}'.ljust(MAX_JSON_BODY_BYTES)

    response = await member_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_json_body_past_the_limit_names_the_limit(member_client):
    content = b'{"displayName": "Member"}'.ljust(MAX_JSON_BODY_BYTES + 1)

    response = await member_client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["message"] == "body must be <= 262144 bytes"


@pytest.mark.parametrize(
    ("path", "max_size"),
    [
        ("/auth/signin", MAX_JSON_BODY_BYTES),
        ("/media", MAX_PHOTO_BODY_BYTES),
        ("/labels/photo", MAX_PHOTO_BODY_BYTES),
    ],
)
async def test_chunked_body_is_read_no_further_than_the_limit(guest_client, path, max_size):
    body = ChunkedBody()

    response = await guest_client.post(path, content=body, headers=MULTIPART_HEADERS)

    assert response.json()["code"] == "body-too-large"
    assert max_size - CHUNK_SIZE <= body.read_size <= max_size + CHUNK_SIZE


async def test_body_with_an_oversized_content_length_is_not_read(guest_client):
    body = ChunkedBody()
    headers = MULTIPART_HEADERS | {"Content-Length": "50000000"}

    response = await guest_client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_size) == (413, 0)
