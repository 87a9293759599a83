import pytest

from curlprint.auth.router import SIGN_IN_EMAIL_LIMIT
from tests.concurrency import commit_during_request
from tests.factories.users import PASSWORD


async def sign_up(client, **overrides):
    body = {"email": "member@example.com", "password": PASSWORD, "displayName": "Member"}
    return await client.post("/auth/signup", json=body | overrides)


async def sign_in(client, email="member@example.com", password=PASSWORD):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def test_sign_up_returns_a_working_access_token(guest_client):
    access_token = (await sign_up(guest_client)).json()["accessToken"]

    response = await guest_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["email"] == "member@example.com"


async def test_sign_up_cannot_set_the_editor_flag(guest_client):
    response = await sign_up(guest_client, isEditor=True)

    assert response.json()["user"]["isEditor"] is False


async def test_sign_up_refuses_a_taken_email_in_any_case(guest_client, user):
    response = await sign_up(guest_client, email=user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email-taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "member@"), ("password", "x" * 7), ("password", "x" * 129), ("displayName", "  ")],
)
async def test_sign_up_names_the_invalid_field(guest_client, field, value):
    response = await sign_up(guest_client, **{field: value})

    assert [error["field"] for error in response.json()["fields"]] == [field]


async def test_sign_in_ignores_case_and_spaces_around_the_email(guest_client, user):
    response = await sign_in(guest_client, email=f" {user.email.upper()} ")

    assert response.json()["user"]["id"] == str(user.id)


async def test_wrong_password_and_unknown_email_get_the_same_reply(guest_client, user):
    wrong_password = await sign_in(guest_client, email=user.email, password="incorrect")
    unknown_email = await sign_in(guest_client, email="absent@example.com")

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_long_password_is_not_truncated(guest_client):
    await sign_up(guest_client, password="x" * 127 + "a")

    response = await sign_in(guest_client, password="x" * 127 + "b")

    assert response.status_code == 401


async def test_password_keeps_its_outer_spaces(guest_client):
    await sign_up(guest_client, password=" pass word ")

    assert (await sign_in(guest_client, password=" pass word ")).status_code == 200
    assert (await sign_in(guest_client, password="pass word")).status_code == 401


async def test_password_matches_with_decomposed_accents(guest_client):
    await sign_up(guest_client, password="cr\u00e8me boucles")

    response = await sign_in(guest_client, password="cre\u0300me boucles")

    assert response.status_code == 200


async def test_sign_in_is_rate_limited_per_email(guest_client, user):
    for _ in range(SIGN_IN_EMAIL_LIMIT.request_count):
        await sign_in(guest_client, email=user.email, password="incorrect")

    response = await sign_in(guest_client, email=user.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate-limited")


async def test_sign_in_during_a_password_change_refuses_the_old_password(
    session, guest_client, user
):
    user.password_hash = "replaced"
    await session.flush()

    response = await commit_during_request(session, sign_in(guest_client, email=user.email))

    assert response.status_code == 401
