"""The editor's routes for the ingredient dictionary."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from curlprint.auth.dependencies import require_editor
from curlprint.catalog import unknown_names
from curlprint.database import SessionDependency
from curlprint.ingredients import editing
from curlprint.ingredients.dependencies import IngredientIndexDependency
from curlprint.ingredients.schemas import Ingredient, IngredientInput
from curlprint.schemas import MAX_PAGE_SIZE
from curlprint.tasks.dependencies import enqueue_after_response
from curlprint.tasks.queue import TaskName
from curlprint.tasks.reanalysis import mark_products_outdated

IngredientId = Annotated[UUID, Path(alias="ingredientId")]

router = APIRouter(prefix="/editor", tags=["editor"], dependencies=[Depends(require_editor)])


@router.get("/unknown-names")
async def list_unknown_names(
    session: SessionDependency, index: IngredientIndexDependency
) -> list[unknown_names.UnknownName]:
    """Return up to 100 label names that the dictionary lacks, commonest first."""
    names = await unknown_names.list_unknown_names(session, MAX_PAGE_SIZE)
    # Products list a newly added name as unknown until their re-analysis has run.
    return [unknown_name for unknown_name in names if index.find_entry(unknown_name.name) is None]


@router.get("/ingredients/{ingredientId}")
async def get_ingredient(ingredient_id: IngredientId, session: SessionDependency) -> Ingredient:
    return await editing.get_ingredient(session, ingredient_id)


@router.put(
    "/ingredients/{ingredientId}",
    dependencies=[enqueue_after_response(TaskName.REANALYZE_OUTDATED_PRODUCTS)],
)
async def save_ingredient(
    ingredient_id: IngredientId, body: IngredientInput, session: SessionDependency
) -> Ingredient:
    """Create or replace the entry. The affected products are analyzed again in the background."""
    affected_names = await editing.save_ingredient(session, ingredient_id, body)
    await mark_products_outdated(session, affected_names)
    return await editing.get_ingredient(session, ingredient_id)
