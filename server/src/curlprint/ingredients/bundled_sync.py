"""Copies the bundled dictionary to the database."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.dictionary.entries import IngredientEntry
from curlprint.ingredients.models import IngredientRow


async def sync_bundled_entries(session: AsyncSession, entries: Sequence[IngredientEntry]) -> None:
    """Make the table equal to `entries`, except for the rows that an editor added or changed."""
    rows = (await session.scalars(select(IngredientRow).with_for_update())).all()
    editor_names = {
        name.lower()
        for row in rows
        if row.is_editor_modified
        for name in (row.inci_name, row.bundled_name)
        if name
    }
    unmatched_rows = {row.inci_name.lower(): row for row in rows if not row.is_editor_modified}

    for entry in entries:
        if entry.inci_name.lower() not in editor_names:
            row = unmatched_rows.pop(entry.inci_name.lower(), None) or IngredientRow()
            row.bundled_name = entry.inci_name
            row.set_entry(entry)
            session.add(row)
    for row in unmatched_rows.values():
        await session.delete(row)
    await session.flush()
