import pytest
from sqlalchemy.exc import IntegrityError

from curlprint.catalog.schemas import ProductContent
from curlprint.catalog.writing import save_product
from tests.factories.products import create_product, get_bundled_index


async def update_product(session, product, **changes):
    content = ProductContent.model_validate(product).model_copy(update=changes)
    await save_product(session, product, content, get_bundled_index())


async def test_label_change_advances_label_updated_at(session):
    product = await create_product(session)
    previous_timestamp = product.label_updated_at

    await update_product(session, product, label_text="Water, Glycerin")

    assert product.label_updated_at > previous_timestamp


async def test_name_change_advances_only_updated_at(session):
    product = await create_product(session)
    previous_timestamp = product.updated_at

    await update_product(session, product, name="Renamed")

    assert product.label_updated_at == previous_timestamp < product.updated_at


async def test_pending_product_reserves_its_barcode(session):
    product = await create_product(session, status="pending")

    with pytest.raises(IntegrityError, match="uq_products_barcode"):
        await create_product(session, barcode=product.barcode)


async def test_rejected_product_releases_its_barcode(session, guest_client):
    rejected_product = await create_product(session, status="rejected")

    product = await create_product(session, barcode=rejected_product.barcode)

    response = await guest_client.get(f"/products/barcode/{product.barcode}")
    assert response.json()["id"] == str(product.id)


async def test_product_outlives_its_submitter(session, user):
    product = await create_product(session, submitted_by=user.id)

    await session.delete(user)
    await session.commit()

    await session.refresh(product)
    assert product.submitted_by is None


@pytest.mark.parametrize("word", ["x" * 9000, "髪" * 3000, "ﷺ" * 200, "o'x\\:1|&"], ids=len)
async def test_stores_any_word(session, guest_client, word):
    product = await create_product(session, name=word[:200], label_text=f"Water, {word}, Glycerin")

    assert (await guest_client.get(f"/products/{product.id}")).json()["name"] == word[:200]
