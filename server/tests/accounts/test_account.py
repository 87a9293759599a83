from curlprint.accounts import password_service
from tests.factories.users import PASSWORD

NEW_PASSWORD = "a different password"


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.put("/me/password", json=body)


async def test_display_name_is_saved_without_surrounding_spaces(member_client):
    await member_client.patch("/me", json={"displayName": "  Membre bouclé "})

    assert (await member_client.get("/me")).json()["displayName"] == "Membre bouclé"


async def test_blank_display_name_is_refused(member_client):
    assert (await member_client.patch("/me", json={"displayName": "  "})).status_code == 422


async def test_member_cannot_set_the_editor_flag(member_client):
    await member_client.patch("/me", json={"displayName": "Member", "isEditor": True})

    assert (await member_client.get("/me")).json()["isEditor"] is False


async def test_changed_password_signs_in(member_client, guest_client, user):
    await change_password(member_client)

    credentials = {"email": user.email, "password": NEW_PASSWORD}
    assert (await guest_client.post("/auth/signin", json=credentials)).status_code == 200


async def test_wrong_current_password_answers_400(member_client):
    response = await change_password(member_client, current_password="incorrect")

    assert (response.status_code, response.json()["code"]) == (400, "wrong-password")


async def test_password_change_keeps_the_current_session(member_client):
    await change_password(member_client)

    assert (await member_client.get("/me")).status_code == 200


async def test_password_change_revokes_the_other_sessions(member_client, create_client, user):
    other_device_client = await create_client(user)

    await change_password(member_client)

    assert (await other_device_client.get("/me")).status_code == 401


async def test_password_guesses_are_rate_limited(member_client):
    for _ in range(10):
        await change_password(member_client, current_password="incorrect")

    assert (await change_password(member_client)).status_code == 429


async def test_password_change_does_not_overwrite_a_concurrent_reset(
    session, member_client, user, monkeypatch
):
    async def reset_password_during_hash(_password):
        user.password_hash = "set by the reset"
        await session.commit()
        return "set by the change"

    monkeypatch.setattr(password_service, "hash_password", reset_password_during_hash)

    assert (await change_password(member_client)).status_code == 400
