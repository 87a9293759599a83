import pytest

from tests.factories.products import create_product
from tests.factories.reviews import create_review, send_report
from tests.factories.users import create_user


@pytest.fixture
async def product(session):
    return await create_product(session)


@pytest.fixture
async def review(member_client, product):
    """A four-star review by the member of `member_client`."""
    return await create_review(member_client, product)


@pytest.fixture
def create_clients(session, create_client):
    async def sign_in_new_members(count):
        return [await create_client(await create_user(session)) for _ in range(count)]

    return sign_in_new_members


@pytest.fixture
def add_reports(create_clients):
    async def send_reports(review, count, reason="spam"):
        for client in await create_clients(count):
            (await send_report(client, review, reason)).raise_for_status()

    return send_reports
