from uuid import uuid4

import pytest

from tests.factories.products import create_product, generate_barcode


@pytest.mark.parametrize(
    "code", ["036000291452", "0036000291452", "0 36000-29145 2", "０３６０００２９１４５２"]
)
async def test_finds_a_upc_a_code_in_any_form(guest_client, session, code):
    product = await create_product(session, barcode="036000291452")

    response = await guest_client.get(f"/products/barcode/{code}")

    assert response.json()["id"] == str(product.id)


async def test_finds_an_ean_8_code(guest_client, session):
    await create_product(session, barcode="96385074")

    assert (await guest_client.get("/products/barcode/96385074")).json()["barcode"] == "96385074"


@pytest.mark.parametrize(
    ("code", "expected_message"),
    [
        ("036000291453", "check digit 3, expected 2"),
        ("12345", "8, 12 or 13 digits"),
        ("00036000291452", "8, 12 or 13 digits"),
        ("abcdefgh", "8, 12 or 13 digits"),
        ("9638507%00", "8, 12 or 13 digits"),
    ],
)
async def test_invalid_barcode_names_its_cause(guest_client, code, expected_message):
    error = (await guest_client.get(f"/products/barcode/{code}")).json()

    assert error["code"] == "invalid-barcode"
    assert expected_message in error["message"]


async def test_unknown_barcode_is_not_found(guest_client):
    assert (await guest_client.get(f"/products/barcode/{generate_barcode()}")).status_code == 404


async def test_unknown_id_is_not_found(guest_client):
    assert (await guest_client.get(f"/products/{uuid4()}")).status_code == 404


async def test_product_carries_its_label_analysis(guest_client, session):
    product = await create_product(session, label_text="Water, Glycerin", claims=["Moisturizing"])

    label = (await guest_client.get(f"/products/{product.id}")).json()["label"]

    assert "humectant" in label["ingredients"][1]["functions"]
    assert label["claimChecks"][0]["status"] == "supported"


@pytest.mark.parametrize("path", ["/products/{0.id}", "/products/barcode/{0.barcode}"])
async def test_only_the_submitter_and_editors_see_a_pending_product(
    session, user, member_client, editor_client, other_member_client, guest_client, path
):
    product = await create_product(session, status="pending", submitted_by=user.id)
    clients = [member_client, editor_client, other_member_client, guest_client]

    status_codes = [(await client.get(path.format(product))).status_code for client in clients]

    assert status_codes == [200, 200, 404, 404]


async def test_barcode_of_a_rejected_product_is_not_found(member_client, session, user):
    product = await create_product(session, status="rejected", submitted_by=user.id)

    assert (await member_client.get(f"/products/barcode/{product.barcode}")).status_code == 404


async def test_counts_only_published_products(guest_client, session):
    for status in ("published", "published", "pending", "rejected"):
        await create_product(session, status=status)

    assert (await guest_client.get("/products/count")).json() == {"publishedCount": 2}
