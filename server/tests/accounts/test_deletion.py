import pytest
from sqlalchemy import func, select

from curlprint.catalog.models import ProductRow
from tests.accounts.member_tables import (
    find_tables_containing,
    list_member_record_ids,
    list_member_tables,
)
from tests.factories.accounts import delete_account
from tests.factories.media import list_stored_files, upload_photo
from tests.factories.member_records import create_member_records
from tests.factories.products import create_product
from tests.factories.profiles import create_profile
from tests.factories.users import PASSWORD


async def test_member_records_factory_covers_every_member_table(session, user, member_client):
    await create_member_records(session, user, member_client)

    empty_table_names = [
        table.name
        for table in list_member_tables()
        if not await session.scalar(select(func.count()).select_from(table))
    ]
    assert empty_table_names == []


@pytest.mark.parametrize("attribute", ["id", "email", "display_name"])
async def test_no_table_identifies_a_deleted_member(session, user, member_client, attribute):
    await create_member_records(session, user, member_client)

    await delete_account(member_client)

    assert await find_tables_containing(session, str(getattr(user, attribute))) == set()


async def test_deletion_with_reviews_leaves_no_record_of_the_member(session, user, member_client):
    await create_member_records(session, user, member_client)
    record_ids = await list_member_record_ids(session, user)

    await delete_account(member_client, delete_reviews=True)

    for record_id in record_ids:
        assert await find_tables_containing(session, str(record_id)) == set()


async def test_deletion_removes_only_the_files_of_that_member(
    session, user, member_client, other_member_client, media_storage
):
    await create_member_records(session, user, member_client)
    await upload_photo(member_client, "review")
    other_photo_id = await upload_photo(other_member_client)

    await delete_account(member_client)

    assert [path.stem for path in list_stored_files(media_storage)] == [other_photo_id]


async def test_access_token_fails_at_once(member_client):
    await delete_account(member_client)

    assert (await member_client.get("/me")).status_code == 401


async def test_refresh_token_of_another_device_fails_at_once(user, member_client, guest_client):
    credentials = {"email": user.email, "password": PASSWORD}
    tokens = (await guest_client.post("/auth/signin", json=credentials)).json()

    await delete_account(member_client)

    body = {"refreshToken": tokens["refreshToken"]}
    assert (await guest_client.post("/auth/refresh", json=body)).status_code == 401


async def test_same_email_signs_up_again_with_no_profile(
    session, user, member_client, guest_client
):
    await create_profile(session, user)
    await delete_account(member_client)

    body = {"email": user.email, "password": PASSWORD, "displayName": "Again"}
    tokens = (await guest_client.post("/auth/signup", json=body)).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert (await guest_client.get("/me/profile", headers=headers)).json() is None


async def test_only_published_submissions_stay_in_the_catalog(session, user, member_client):
    for status in ("published", "pending", "rejected"):
        await create_product(session, status=status, submitted_by=user.id)

    await delete_account(member_client)

    assert list(await session.scalars(select(ProductRow.status))) == ["published"]


async def test_deletion_is_confirmed_by_mail(user, member_client, mailer):
    await delete_account(member_client)

    [message] = mailer.messages
    assert (message.recipient, message.subject) == (user.email, "Your Curlprint account is deleted")


async def test_deletion_without_the_typed_confirmation_is_refused(member_client):
    body = {"confirmation": "yes", "deleteReviews": True}

    response = await member_client.request("DELETE", "/me", json=body)

    assert [error["field"] for error in response.json()["fields"]] == ["confirmation"]
