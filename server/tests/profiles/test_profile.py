import pytest

from tests.factories.profiles import build_profile_body


async def test_new_member_has_no_profile(member_client):
    response = await member_client.get("/me/profile")

    assert (response.status_code, response.json()) == (200, None)


async def test_last_saved_profile_is_returned(member_client):
    expected = build_profile_body(curlPattern="4C", avoid=["sulfates"], customAvoid=["karité"])
    await member_client.put("/me/profile", json=build_profile_body())
    await member_client.put("/me/profile", json=expected)

    assert (await member_client.get("/me/profile")).json() == expected


async def test_profile_is_not_visible_to_another_member(member_client, other_member_client):
    await member_client.put("/me/profile", json=build_profile_body())

    assert (await other_member_client.get("/me/profile")).json() is None


async def test_repeated_avoid_group_is_stored_once(member_client):
    body = build_profile_body(avoid=["sulfates", "sulfates"])

    assert (await member_client.put("/me/profile", json=body)).json()["avoid"] == ["sulfates"]


async def test_nul_character_is_removed_from_a_custom_term(member_client):
    body = build_profile_body(customAvoid=[" she\x00a "])

    assert (await member_client.put("/me/profile", json=body)).json()["customAvoid"] == ["shea"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("goals", []),
        ("goals", ["moisture", "volume", "repair", "growth"]),
        ("curlPattern", "5A"),
        ("customAvoid", [f"term {index}" for index in range(51)]),
    ],
)
async def test_invalid_answer_names_its_field(member_client, field, value):
    response = await member_client.put("/me/profile", json=build_profile_body(**{field: value}))

    assert [error["field"] for error in response.json()["fields"]] == [field]
