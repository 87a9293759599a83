import asyncio

import pytest
from sqlalchemy import update

from curlprint import lock_timeout
from curlprint.catalog.models import ProductRow
from tests.factories.products import create_product
from tests.factories.reviews import build_review_body


@pytest.fixture(autouse=True)
def shorten_lock_timeout(monkeypatch):
    monkeypatch.setattr(lock_timeout, "LOCK_TIMEOUT_MILLISECONDS", 200)


async def test_write_that_an_import_blocks_answers_503(session, member_client):
    product = await create_product(session)
    await session.execute(update(ProductRow).values(name="Being imported"))

    async with asyncio.timeout(60):
        response = await member_client.post("/reviews", json=build_review_body(product))

    assert response.status_code == 503
