import pytest

from tests.factories.products import create_product
from tests.factories.submissions import (
    build_correction_body,
    build_submission_body,
    get_error,
    reject_submission,
    submit_product,
)

LIMIT_ERROR = (409, "too-many-pending-submissions")


@pytest.fixture(autouse=True)
async def pending_submissions(member_client):
    return [await submit_product(member_client) for _ in range(10)]


async def test_eleventh_product_is_refused(member_client):
    response = await member_client.post("/products", json=build_submission_body())

    assert get_error(response) == LIMIT_ERROR


async def test_correction_counts_toward_the_limit(session, member_client):
    path = f"/products/{(await create_product(session)).id}/corrections"

    assert get_error(await member_client.post(path, json=build_correction_body())) == LIMIT_ERROR


async def test_pending_submission_can_be_revised_at_the_limit(member_client, pending_submissions):
    body = build_submission_body(id=pending_submissions[0]["id"])

    assert (await member_client.post("/products", json=body)).status_code == 201


async def test_decision_allows_another_submission(
    member_client, editor_client, pending_submissions
):
    await reject_submission(editor_client, pending_submissions[0])

    assert (await member_client.post("/products", json=build_submission_body())).status_code == 201


async def test_limit_is_per_member(other_member_client):
    response = await other_member_client.post("/products", json=build_submission_body())

    assert response.status_code == 201
