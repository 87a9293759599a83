from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.errors import STATUS_BY_ERROR_CODE, ErrorCode
from tests.factories.profiles import build_profile_body


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)


async def test_unknown_route_uses_the_error_shape(guest_client):
    response = await guest_client.get("/absent")

    assert response.json() == {
        "code": "not-found",
        "message": "Not Found",
        "fields": [],
        "productId": None,
    }


async def test_validation_error_does_not_echo_the_input(guest_client):
    response = await guest_client.post("/auth/signup", json={"password": "marker"})

    assert response.status_code == 422
    assert "marker" not in response.text


async def test_failed_commit_answers_503(member_client, monkeypatch):
    async def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await member_client.put("/me/profile", json=build_profile_body())

    assert response.status_code == 503
