import pytest

from tests.authorization.operations import create_owner_records
from tests.factories.profiles import build_profile_body
from tests.factories.reviews import send_report
from tests.factories.users import create_user


@pytest.fixture
async def clients(guest_client, other_member_client, editor_client, member_client):
    for client in (other_member_client, editor_client):
        await client.put("/me/profile", json=build_profile_body())
    return {
        "guest": guest_client,
        "other_member": other_member_client,
        "editor": editor_client,
        "owner": member_client,
    }


@pytest.fixture
async def records(session, user, clients, create_client):
    records = await create_owner_records(session, user, clients["owner"], clients["editor"])
    await send_report(await create_client(await create_user(session)), records.review)
    return records
