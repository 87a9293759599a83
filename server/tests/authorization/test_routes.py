import pytest

from curlprint.accounts.export_records import load_member_records
from tests.authorization.expectations import EXPECTED_STATUSES
from tests.authorization.operations import (
    PRIVATE_TEXT,
    READ_OPERATIONS,
    ROUTES_BY_OPERATION,
    WRITE_OPERATIONS,
    send_operation,
)

# Votes and reports change the review's counters, and sign_in sends the owner's own password.
EXEMPT_OPERATIONS = {"save_helpful_vote", "report_review", "sign_in"}


def test_every_operation_has_an_expectation():
    assert set(EXPECTED_STATUSES) == set(ROUTES_BY_OPERATION)


@pytest.mark.parametrize("operation_id", EXPECTED_STATUSES)
async def test_each_role_gets_its_expected_status(operation_id, clients, records):
    statuses = {
        role: (await send_operation(clients[role], operation_id, records)).status_code
        for role in EXPECTED_STATUSES[operation_id]
    }

    assert statuses == EXPECTED_STATUSES[operation_id]


@pytest.mark.parametrize("operation_id", sorted(READ_OPERATIONS))
async def test_read_by_another_member_reveals_nothing_private(operation_id, clients, records):
    response = await send_operation(clients["other_member"], operation_id, records)

    assert PRIVATE_TEXT not in response.text
    assert records.owner.email not in response.text


@pytest.mark.parametrize("operation_id", sorted(WRITE_OPERATIONS - EXEMPT_OPERATIONS))
async def test_write_by_another_member_changes_no_record(operation_id, clients, records, session):
    expected = await load_member_records(session, records.owner.id)

    await send_operation(clients["other_member"], operation_id, records)

    assert await load_member_records(session, records.owner.id) == expected
