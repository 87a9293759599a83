from sqlalchemy import select

from curlprint.ingredients.bundled_sync import sync_bundled_entries
from curlprint.ingredients.models import IngredientRow
from tests.factories.ingredient_rows import build_entry, create_ingredient


async def load_entries(session):
    return {row.get_entry() for row in await session.scalars(select(IngredientRow))}


async def edit_only_row(session, entry):
    row = (await session.scalars(select(IngredientRow))).one()
    row.set_entry(entry)
    row.is_editor_modified = True


async def test_upgrade_adds_changes_and_removes_entries(session):
    await sync_bundled_entries(session, [build_entry("Changed"), build_entry("Removed")])
    new_entries = [build_entry("CHANGED", aliases=("Alias",)), build_entry("Added")]

    await sync_bundled_entries(session, new_entries)

    assert await load_entries(session) == set(new_entries)


async def test_upgrade_keeps_an_editors_change(session):
    await sync_bundled_entries(session, [build_entry("Water")])
    edited_entry = build_entry("Water", explanation="Edited.")
    await edit_only_row(session, edited_entry)

    await sync_bundled_entries(session, [build_entry("Water", explanation="Upgraded.")])

    assert await load_entries(session) == {edited_entry}


async def test_upgrade_does_not_restore_an_entry_that_an_editor_renamed(session):
    await sync_bundled_entries(session, [build_entry("Water")])
    await edit_only_row(session, build_entry("Aqua"))

    await sync_bundled_entries(session, [build_entry("Water")])

    assert await load_entries(session) == {build_entry("Aqua")}


async def test_editors_entry_takes_precedence_over_a_new_bundled_one(session):
    await create_ingredient(session, "zorblaxine", explanation="By an editor.")

    await sync_bundled_entries(session, [build_entry("Zorblaxine")])

    assert await load_entries(session) == {build_entry("zorblaxine", explanation="By an editor.")}
