from curlprint.ingredients.index_cache import load_ingredient_index
from tests.factories.ingredient_rows import build_entry, create_ingredient


async def test_reuses_the_index_while_the_table_is_unchanged(session):
    await create_ingredient(session, "Water")

    assert await load_ingredient_index(session) is await load_ingredient_index(session)


async def test_rebuilds_the_index_after_an_update(session):
    row = await create_ingredient(session, "Water")
    await load_ingredient_index(session)

    row.set_entry(build_entry("Water", aliases=("Aqua",)))
    await session.commit()

    assert (await load_ingredient_index(session)).find_entry("Aqua").inci_name == "Water"


async def test_rebuilds_the_index_after_the_deletion_of_an_older_row(session):
    row = await create_ingredient(session, "Water")
    await create_ingredient(session, "Glycerin")
    await load_ingredient_index(session)

    await session.delete(row)
    await session.commit()

    assert (await load_ingredient_index(session)).find_entry("Water") is None
