import pytest
from anyio import to_thread

from tests.factories.media import build_upload
from tests.factories.users import PASSWORD, create_user

EMAIL = "member@example.com"
CREDENTIALS = {"email": EMAIL, "password": PASSWORD}
SIGN_UP_BODY = {"email": "new@example.com", "password": PASSWORD, "displayName": "New"}
PASSWORD_CHANGE_BODY = {"currentPassword": PASSWORD, "newPassword": PASSWORD}


@pytest.fixture
def held_connection_counts(session, monkeypatch):
    """The number of pooled connections in use each time that work is passed to a thread."""
    counts = []
    run_sync = to_thread.run_sync

    async def count_connections_and_run(*arguments, **options):
        counts.append(session.bind.pool.checkedout())
        return await run_sync(*arguments, **options)

    monkeypatch.setattr(to_thread, "run_sync", count_connections_and_run)
    return counts


@pytest.mark.parametrize(
    ("method", "path", "options"),
    [
        ("POST", "/auth/signup", {"json": SIGN_UP_BODY}),
        ("POST", "/auth/signin", {"json": CREDENTIALS}),
        ("PUT", "/me/password", {"json": PASSWORD_CHANGE_BODY}),
        ("GET", "/me/export", {}),
        ("POST", "/media", build_upload()),
        ("POST", "/labels/analysis", {"json": {"text": "Water"}}),
    ],
)
async def test_slow_work_runs_in_a_thread_without_a_database_connection(
    session, create_client, held_connection_counts, method, path, options
):
    client = await create_client(await create_user(session, email=EMAIL))

    (await client.request(method, path, **options)).raise_for_status()

    assert set(held_connection_counts) == {0}
