import pytest

from tests.factories.routines import create_routine_history


@pytest.mark.parametrize(
    "path", ["/archived-steps", "/completions", "/wash-schedules", "/wash-day-overrides"]
)
async def test_history_is_listed_only_for_its_owner(member_client, other_member_client, path):
    await create_routine_history(member_client)

    assert len((await member_client.get(path)).json()) == 1
    assert (await other_member_client.get(path)).json() == []
