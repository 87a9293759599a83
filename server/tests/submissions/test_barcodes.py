from tests.factories.products import create_product
from tests.factories.submissions import (
    build_submission_body,
    get_error,
    reject_submission,
    revise_body,
    submit_product,
)

BARCODE = "0036000291452"


async def post_product(client, barcode=BARCODE):
    return await client.post("/products", json=build_submission_body(barcode=barcode))


async def check_barcode(client):
    return (await client.get(f"/submissions/barcode/{BARCODE}")).json()


async def test_duplicate_in_another_notation_returns_the_product_id(session, member_client):
    product = await create_product(session, barcode=BARCODE)

    response = await post_product(member_client, "0 36000-29145 2")

    assert get_error(response) == (409, "duplicate-barcode")
    assert response.json()["productId"] == str(product.id)


async def test_duplicate_of_own_pending_product_returns_its_id(member_client):
    submission = await submit_product(member_client, barcode=BARCODE)

    assert (await post_product(member_client)).json()["productId"] == submission["id"]


async def test_duplicate_of_another_members_product_has_no_id(member_client, other_member_client):
    submission = await submit_product(other_member_client, barcode=BARCODE)

    response = await post_product(member_client)

    assert get_error(response) == (409, "barcode-awaiting-review")
    assert submission["id"] not in response.text


async def test_rejected_product_frees_its_barcode(member_client, editor_client):
    await reject_submission(editor_client, await submit_product(member_client, barcode=BARCODE))

    assert (await post_product(member_client)).status_code == 201


async def test_resubmission_is_refused_once_its_barcode_is_taken(
    session, member_client, editor_client
):
    body = build_submission_body(barcode=BARCODE)
    await reject_submission(editor_client, await submit_product(member_client, **body))
    await create_product(session, barcode=BARCODE)

    response = await member_client.post("/products", json=revise_body(body))

    assert get_error(response) == (409, "duplicate-barcode")


async def test_check_reports_an_unused_barcode(member_client):
    assert await check_barcode(member_client) == {"isAvailable": True, "product": None}


async def test_check_returns_the_published_product(session, member_client):
    await create_product(session, barcode=BARCODE, name="Curl Cream")

    availability = await check_barcode(member_client)

    assert (availability["isAvailable"], availability["product"]["name"]) == (False, "Curl Cream")


async def test_check_hides_another_members_pending_product(member_client, other_member_client):
    await submit_product(other_member_client, barcode=BARCODE)

    assert await check_barcode(member_client) == {"isAvailable": False, "product": None}
