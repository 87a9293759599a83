import asyncio

import pytest
from sqlalchemy import func, update

from curlprint.auth.models import PasswordResetRow
from tests.factories.accounts import extract_reset_code
from tests.factories.users import create_user

NEW_PASSWORD = "a different password"
UNREGISTERED_EMAIL = "unregistered@example.com"


async def request_code(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


async def reset_password(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/password-reset/confirm", json=body)


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


@pytest.fixture
async def code(guest_client, user, mailer):
    await request_code(guest_client, user.email)
    return extract_reset_code(mailer.messages[-1].body)


async def test_code_is_mailed_to_the_address_however_it_is_typed(guest_client, user, mailer):
    await request_code(guest_client, f" {user.email.upper()} ")

    assert [message.recipient for message in mailer.messages] == [user.email]


async def test_unregistered_address_gets_no_mail(guest_client, mailer):
    await request_code(guest_client, UNREGISTERED_EMAIL)

    assert mailer.messages == []


async def test_request_does_not_reveal_whether_an_address_is_registered(guest_client, user):
    registered = await request_code(guest_client, user.email)
    unregistered = await request_code(guest_client, UNREGISTERED_EMAIL)

    assert registered.status_code == unregistered.status_code == 204


async def test_wrong_code_does_not_reveal_whether_an_address_is_registered(
    guest_client, user, code
):
    registered = await reset_password(guest_client, user.email, get_wrong_code(code))
    unregistered = await reset_password(guest_client, UNREGISTERED_EMAIL, get_wrong_code(code))

    assert registered.json() == unregistered.json()


async def test_reset_sets_the_new_password(guest_client, user, code):
    await reset_password(guest_client, user.email, code)

    credentials = {"email": user.email, "password": NEW_PASSWORD}
    assert (await guest_client.post("/auth/signin", json=credentials)).status_code == 200


async def test_reset_signs_in_the_caller(guest_client, user, code):
    tokens = (await reset_password(guest_client, user.email, code)).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert (await guest_client.get("/me", headers=headers)).status_code == 200


async def test_reset_revokes_every_other_session(guest_client, member_client, user, code):
    await reset_password(guest_client, user.email, code)

    assert (await member_client.get("/me")).status_code == 401


async def test_code_typed_with_separators_is_accepted(guest_client, user, code):
    response = await reset_password(guest_client, user.email, f" {code[:3]} - {code[3:]}\n")

    assert response.status_code == 200


async def test_code_works_once_under_concurrent_requests(guest_client, user, code):
    responses = await asyncio.gather(
        *(reset_password(guest_client, user.email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_expired_code_is_refused(session, guest_client, user, code):
    await session.execute(update(PasswordResetRow).values(expires_at=func.now()))
    await session.commit()

    response = await reset_password(guest_client, user.email, code)

    assert response.json()["code"] == "invalid-reset-code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(guest_client, user, code, failure_count, expected_status):
    for _ in range(failure_count):
        await reset_password(guest_client, user.email, get_wrong_code(code))

    assert (await reset_password(guest_client, user.email, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(guest_client, user, code):
    await request_code(guest_client, user.email)

    assert (await reset_password(guest_client, user.email, code)).status_code == 400


async def test_code_does_not_reset_another_account(session, guest_client, code):
    other_user = await create_user(session)

    assert (await reset_password(guest_client, other_user.email, code)).status_code == 400


async def test_address_receives_at_most_five_codes_an_hour(guest_client, user, mailer):
    for _ in range(6):
        await request_code(guest_client, user.email)

    assert len(mailer.messages) == 5
