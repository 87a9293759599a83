"""Gives a route the index over the database's dictionary."""

from typing import Annotated

from fastapi import Depends

from curlprint.database import SessionDependency
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.labels.index import IngredientIndex


async def get_ingredient_index(session: SessionDependency) -> IngredientIndex:
    return await load_ingredient_index(session)


IngredientIndexDependency = Annotated[IngredientIndex, Depends(get_ingredient_index)]
