from unittest.mock import AsyncMock

import pytest

from curlprint.errors import ApiError, ErrorCode
from curlprint.ocr.recognizer import TextRecognizer
from curlprint.ocr.router import LABEL_PHOTO_LIMIT
from tests.factories.ingredient_rows import create_ingredient
from tests.factories.media import create_jpeg, list_stored_files
from tests.factories.text_boxes import build_recognized_photo


@pytest.fixture
def text_recognizer():
    recognizer = AsyncMock(TextRecognizer)
    recognizer.recognize_text.return_value = build_recognized_photo()
    return recognizer


async def post_photo(client, content=None):
    return await client.post("/labels/photo", files={"file": content or create_jpeg()})


async def test_returns_the_draft(member_client, session, text_recognizer):
    await create_ingredient(session, "Glycerin")
    text_recognizer.recognize_text.return_value = build_recognized_photo("Ingredients: Glycerin.")

    response = await post_photo(member_client)

    assert response.json() == {"outcome": "complete", "text": "Glycerin."}


async def test_refuses_a_guest(guest_client):
    assert (await post_photo(guest_client)).status_code == 401


async def test_refuses_a_file_that_is_not_a_jpeg(member_client):
    assert (await post_photo(member_client, b"%PDF-1.7")).json()["code"] == "invalid-image"


async def test_limits_each_member_separately(member_client, other_member_client):
    for _ in range(LABEL_PHOTO_LIMIT.request_count):
        await post_photo(member_client)

    responses = [await post_photo(member_client), await post_photo(other_member_client)]

    assert [response.status_code for response in responses] == [429, 200]


async def test_reports_an_unavailable_engine(member_client, text_recognizer):
    text_recognizer.recognize_text.side_effect = ApiError(ErrorCode.OCR_UNAVAILABLE, "failed")

    response = await post_photo(member_client)

    assert (response.status_code, response.json()["code"]) == (503, "ocr-unavailable")


async def test_does_not_store_the_photo(member_client, media_storage):
    (await post_photo(member_client)).raise_for_status()

    assert list_stored_files(media_storage) == []


async def test_holds_no_database_connection_while_reading(app, member_client, text_recognizer):
    pool = app.state.session_factory().bind.pool
    connection_counts = []

    def record_connection_count(_jpeg):
        connection_counts.append(pool.checkedout())
        return build_recognized_photo()

    text_recognizer.recognize_text.side_effect = record_connection_count

    await post_photo(member_client)

    assert connection_counts == [0]
