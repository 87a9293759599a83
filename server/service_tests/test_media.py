import os
import time
from unittest.mock import patch

import httpx
import pytest
import time_machine

from curlprint.media.s3_storage import S3MediaStorage
from curlprint.media.storage import SIGNED_URL_LIFETIME_SECONDS
from curlprint.production_config import ProductionSettings
from service_tests.support.polling import wait_until
from tests.factories.media import build_upload
from tests.factories.progress import build_entry_body


@pytest.fixture
def photo(member):
    return member.client.post("/media", **build_upload()).raise_for_status().json()


@pytest.fixture
def storage(environment):
    with patch.dict(os.environ, environment):
        return S3MediaStorage(ProductionSettings())


def test_signed_url_returns_the_uploaded_photo(member, photo):
    response = httpx.get(member.client.get(f"/media/{photo['id']}").json()["url"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_url_without_its_signature_is_refused(photo):
    assert httpx.get(photo["url"].partition("?")[0]).status_code == 403


def test_url_with_an_altered_lifetime_is_refused(photo):
    altered_url = httpx.URL(photo["url"]).copy_set_param("X-Amz-Expires", "86400")

    assert httpx.get(altered_url).status_code == 403


@pytest.mark.parametrize(("seconds_past_expiry", "expected_status"), [(-60, 200), (1, 403)])
def test_url_works_only_until_it_expires(
    member, photo, storage, seconds_past_expiry, expected_status
):
    with time_machine.travel(time.time() - SIGNED_URL_LIFETIME_SECONDS - seconds_past_expiry):
        url = storage.create_signed_url(f"members/{member.id}/{photo['id']}.jpg")

    assert httpx.get(url).status_code == expected_status


async def test_reading_an_absent_file_returns_none(storage):
    assert await storage.read_file("absent.jpg") is None


def test_worker_deletes_the_file_of_a_deleted_entry(member, photo):
    entry = build_entry_body(photoIds=[photo["id"]])
    member.client.post("/progress", json=entry)

    member.client.delete(f"/progress/{entry['id']}")

    assert wait_until(lambda: httpx.get(photo["url"]).status_code == 404)
