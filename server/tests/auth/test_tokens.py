from datetime import timedelta

import pytest

from curlprint.auth.tokens import TOKEN_LIFETIMES, TokenType
from tests.factories.users import PASSWORD


@pytest.fixture
async def tokens(guest_client, user):
    body = {"email": user.email, "password": PASSWORD}
    return (await guest_client.post("/auth/signin", json=body)).json()


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_account(client, access_token):
    return await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


async def test_refresh_returns_a_working_access_token(guest_client, tokens):
    successor = (await refresh_tokens(guest_client, tokens)).json()

    assert (await get_account(guest_client, successor["accessToken"])).status_code == 200


async def test_refresh_token_works_again_after_a_lost_response(guest_client, tokens):
    await refresh_tokens(guest_client, tokens)

    assert (await refresh_tokens(guest_client, tokens)).status_code == 200


async def test_superseded_refresh_token_revokes_the_session(guest_client, tokens):
    second = (await refresh_tokens(guest_client, tokens)).json()
    third = (await refresh_tokens(guest_client, second)).json()

    assert (await refresh_tokens(guest_client, tokens)).status_code == 401
    assert (await refresh_tokens(guest_client, third)).status_code == 401


async def test_sign_out_revokes_the_access_token(guest_client, tokens):
    await guest_client.post("/auth/signout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_account(guest_client, tokens["accessToken"])).status_code == 401


async def test_refresh_token_is_not_an_access_token(guest_client, tokens):
    assert (await get_account(guest_client, tokens["refreshToken"])).status_code == 401


async def test_expired_access_token_is_refused(create_client, user, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, TokenType.ACCESS, timedelta(seconds=-1))
    client = await create_client(user)

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")
