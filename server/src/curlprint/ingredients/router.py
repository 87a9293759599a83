"""Public reads of the ingredient dictionary."""

from typing import Annotated

from fastapi import APIRouter, Query

from curlprint.database import SessionDependency
from curlprint.ingredients import service
from curlprint.ingredients.schemas import AvoidTermPreview, IngredientPage, IngredientSearchQuery
from curlprint.profiles.schemas import AvoidTerm

router = APIRouter(prefix="/ingredients", tags=["ingredients"])


@router.get("")
async def search_ingredients(
    query: Annotated[IngredientSearchQuery, Query()], session: SessionDependency
) -> IngredientPage:
    return await service.search_ingredients(session, query)


@router.get("/avoid-preview")
async def preview_avoid_term(term: AvoidTerm, session: SessionDependency) -> AvoidTermPreview:
    """Show which dictionary entries a custom avoid term would match."""
    return await service.preview_avoid_term(session, term)
