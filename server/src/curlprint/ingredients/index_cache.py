"""Keeps one `IngredientIndex` per process, and rebuilds it when the table has changed."""

import asyncio

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.ingredients.models import IngredientRow
from curlprint.labels.index import IngredientIndex

# Any insert, update or delete changes this sum. max(updated_at) would miss a delete, and a
# transaction that commits after a later one.
_SELECT_CHECKSUM = select(func.sum(func.extract("epoch", IngredientRow.updated_at)))

_index_by_checksum: dict[object, IngredientIndex] = {}


async def load_ingredient_index(session: AsyncSession) -> IngredientIndex:
    checksum = await session.scalar(_SELECT_CHECKSUM)
    index = _index_by_checksum.get(checksum)
    if index is None:
        # Where two entries share a name the later one wins, so editors' entries come last.
        rows = await session.scalars(
            select(IngredientRow).order_by(
                IngredientRow.is_editor_modified, IngredientRow.inci_name
            )
        )
        index = await asyncio.to_thread(IngredientIndex, [row.get_entry() for row in rows])
        _index_by_checksum.clear()
        _index_by_checksum[checksum] = index
    return index
