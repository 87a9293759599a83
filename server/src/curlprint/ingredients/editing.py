"""Editors' changes to the ingredient dictionary."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import ProductRow
from curlprint.catalog.reanalysis import build_affected_condition
from curlprint.errors import ApiError, ErrorCode, FieldError
from curlprint.ingredients.dictionary import IngredientEntry
from curlprint.ingredients.index_cache import load_ingredient_index
from curlprint.ingredients.models import IngredientRow
from curlprint.ingredients.schemas import Ingredient, IngredientInput
from curlprint.labels.index import IngredientIndex

_LOCK_DICTIONARY = select(func.pg_advisory_xact_lock(func.hashtext(IngredientRow.__tablename__)))


async def get_ingredient(session: AsyncSession, ingredient_id: UUID) -> Ingredient:
    row = await session.get(IngredientRow, ingredient_id)
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Ingredient {ingredient_id} was not found")
    return Ingredient.model_validate(row)


async def save_ingredient(
    session: AsyncSession, ingredient_id: UUID, ingredient: IngredientInput
) -> Ingredient:
    """Create or replace the entry, and mark the products that it can affect for re-analysis."""
    # No constraint keeps an alias to one entry, so edits run one at a time.
    await session.execute(_LOCK_DICTIONARY)
    row = await session.get(IngredientRow, ingredient_id, with_for_update=True)
    previous_names = set(_get_names_by_field(row.get_entry()).values()) if row else set()
    entry = _build_entry(ingredient)
    _require_unused_names(entry, previous_names, await load_ingredient_index(session))

    row = row or IngredientRow(id=ingredient_id)
    row.set_entry(entry)
    row.is_editor_modified = True
    session.add(row)

    is_affected = build_affected_condition({*previous_names, *_get_names_by_field(entry).values()})
    await session.execute(update(ProductRow).where(is_affected).values(analysis_version=""))
    return Ingredient.model_validate(row)


def _build_entry(ingredient: IngredientInput) -> IngredientEntry:
    return IngredientEntry(
        inci_name=ingredient.inci_name,
        common_name=ingredient.common_name,
        aliases=tuple(ingredient.aliases),
        functions=tuple(ingredient.functions),
        keywords=tuple(ingredient.keywords),
        explanation=ingredient.explanation,
    )


def _get_names_by_field(entry: IngredientEntry) -> dict[str, str]:
    names_by_field = {"inciName": entry.inci_name}
    if entry.common_name:
        names_by_field["commonName"] = entry.common_name
    return names_by_field | {f"aliases.{index}": name for index, name in enumerate(entry.aliases)}


def _require_unused_names(
    entry: IngredientEntry, previous_names: set[str], index: IngredientIndex
) -> None:
    """Raise `duplicate-ingredient` if `entry` gains a name that identifies another entry."""
    fields = [
        FieldError(field=field, message=f"is a name of {owner.inci_name}")
        for field, name in _get_names_by_field(entry).items()
        if name not in previous_names
        and (owner := index.find_entry(name))
        and owner.inci_name not in previous_names
    ]
    if fields:
        message = "; ".join(f"{field.field} {field.message}" for field in fields)
        raise ApiError(ErrorCode.DUPLICATE_INGREDIENT, message, fields=fields)
