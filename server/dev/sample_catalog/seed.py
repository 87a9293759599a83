"""Loads the bundled dictionary and the sample catalog into an empty database."""

from itertools import islice
from uuid import NAMESPACE_OID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent, ProductStatus
from curlprint.catalog.writing import BATCH_SIZE, flush_products, set_product_content
from curlprint.dictionary.entries import load_bundled_entries
from curlprint.ingredients.bundled_sync import sync_bundled_entries
from curlprint.labels.index import IngredientIndex
from dev.sample_catalog.generator import DEFAULT_PRODUCT_COUNT, generate_products


async def seed_sample_catalog(
    session: AsyncSession, product_count: int = DEFAULT_PRODUCT_COUNT
) -> None:
    await sync_bundled_entries(session, load_bundled_entries())
    index = IngredientIndex(load_bundled_entries())
    products = (build_product_row(content, index) for content in generate_products(product_count))
    while batch := list(islice(products, BATCH_SIZE)):
        await flush_products(session, batch)


def build_product_row(content: ProductContent, index: IngredientIndex) -> ProductRow:
    # The id breaks ties in every ranking, so a fixed one keeps lists in a fixed order.
    product = ProductRow(
        id=uuid5(NAMESPACE_OID, str(content.barcode)), status=ProductStatus.PUBLISHED
    )
    set_product_content(product, content, index)
    return product
