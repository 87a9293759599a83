import pytest

from curlprint.accounts.deletion import delete_account
from tests.authorization.operations import WRITE_OPERATIONS, send_operation
from tests.concurrency import commit_during_request

STATUSES_WITHOUT_AN_ACCOUNT = {"sign_up": 201, "request_reset_code": 204, "reset_password": 400}


@pytest.mark.parametrize("operation_id", sorted(WRITE_OPERATIONS))
async def test_write_during_account_deletion_finds_no_account(
    operation_id, member_client, records, session
):
    await delete_account(session, records.owner, delete_reviews=True)

    response = await commit_during_request(
        session, send_operation(member_client, operation_id, records)
    )

    assert response.status_code == STATUSES_WITHOUT_AN_ACCOUNT.get(operation_id, 401)
