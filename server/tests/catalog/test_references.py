from uuid import uuid4

from curlprint.catalog.references import load_product_references
from tests.factories.products import create_product

MAX_POSTGRES_PARAMETER_COUNT = 65_535


async def test_references_load_for_more_ids_than_a_statement_has_parameters(session, user):
    product = await create_product(session)
    absent_ids = [uuid4() for _ in range(MAX_POSTGRES_PARAMETER_COUNT)]

    references = await load_product_references(session, user, [product.id, *absent_ids])

    assert list(references) == [product.id]
