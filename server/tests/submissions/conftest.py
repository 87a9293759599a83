import pytest

from tests.factories.ingredient_rows import create_ingredient
from tests.factories.products import create_product
from tests.factories.submissions import submit_correction, submit_product


@pytest.fixture(autouse=True)
async def dictionary(session):
    for inci_name in ("Water", "Glycerin", "Honey"):
        await create_ingredient(session, inci_name)


@pytest.fixture(params=["product", "correction"])
async def submission(request, session, member_client):
    """A pending submission of `member_client`, once for each kind."""
    if request.param == "product":
        return await submit_product(member_client)
    return await submit_correction(member_client, await create_product(session))
