from tests.factories.products import create_product
from tests.factories.submissions import (
    approve_submission,
    build_correction_body,
    fetch_product,
    get_error,
    get_ingredient_names,
    reject_submission,
    submit_correction,
)


async def post_correction(client, product, **overrides):
    body = build_correction_body(**overrides)
    return await client.post(f"/products/{product.id}/corrections", json=body)


async def test_editor_gets_the_current_and_the_proposed_label(
    session, member_client, editor_client
):
    product = await create_product(session, label_text="Water, Glycerin")
    correction = await submit_correction(member_client, product, labelText="Water, Honey")

    detail = (await editor_client.get(f"/editor/submissions/{correction['id']}")).json()

    assert get_ingredient_names(detail["product"]["label"]) == ["Water", "Glycerin"]
    assert get_ingredient_names(detail["label"]) == ["Water", "Honey"]


async def test_approval_replaces_the_label_and_its_date(session, member_client, editor_client):
    product = await create_product(session)
    correction = await submit_correction(member_client, product, labelText="Water, Honey")
    previous_product = (await fetch_product(member_client, correction)).json()

    await approve_submission(editor_client, correction)

    updated_product = (await fetch_product(member_client, correction)).json()
    assert get_ingredient_names(updated_product["label"]) == ["Water", "Honey"]
    assert updated_product["labelUpdatedAt"] > previous_product["labelUpdatedAt"]


async def test_approval_protects_the_product_from_imports(session, member_client, editor_client):
    product = await create_product(session)

    await approve_submission(editor_client, await submit_correction(member_client, product))

    await session.refresh(product)
    assert product.is_editor_modified


async def test_rejection_leaves_the_product_unchanged(session, member_client, editor_client):
    correction = await submit_correction(member_client, await create_product(session))
    expected_product = (await fetch_product(member_client, correction)).json()

    await reject_submission(editor_client, correction)

    assert (await fetch_product(member_client, correction)).json() == expected_product


async def test_replay_after_a_rejection_stays_rejected(session, member_client, editor_client):
    product = await create_product(session)
    body = build_correction_body()
    await reject_submission(editor_client, await submit_correction(member_client, product, **body))

    assert (await submit_correction(member_client, product, **body))["status"] == "rejected"


async def test_unpublished_product_cannot_be_corrected(session, user, member_client):
    product = await create_product(session, status="pending", submitted_by=user.id)

    assert (await post_correction(member_client, product)).status_code == 404


async def test_id_of_another_members_correction_is_refused(
    session, member_client, other_member_client
):
    product = await create_product(session)
    correction = await submit_correction(member_client, product)

    response = await post_correction(other_member_client, product, id=correction["id"])

    assert response.status_code == 404


async def test_label_past_the_ingredient_limit_is_refused(session, member_client):
    label_text = ", ".join(f"Polymer-{number}" for number in range(201))

    response = await post_correction(
        member_client, await create_product(session), labelText=label_text
    )

    assert get_error(response) == (422, "too-many-ingredients")
