"""Editors' changes to the ingredient dictionary."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.dictionary.entries import IngredientEntry
from curlprint.errors import ApiError, ErrorCode, FieldError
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
) -> set[str]:
    """Create or replace the entry, and return its names from before and after the change."""
    # No constraint keeps an alias to one entry, so edits run one at a time.
    await session.execute(_LOCK_DICTIONARY)
    row = await session.get(IngredientRow, ingredient_id, with_for_update=True)
    previous_names = set(_get_names_by_field(row.get_entry()).values()) if row else set()
    entry = _build_entry(ingredient)
    await _require_unused_inci_name(session, ingredient_id, entry.inci_name)
    _require_unused_names(entry, previous_names, await load_ingredient_index(session))

    row = row or IngredientRow(id=ingredient_id)
    row.set_entry(entry)
    row.is_editor_modified = True
    session.add(row)
    return {*previous_names, *_get_names_by_field(entry).values()}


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


async def _require_unused_inci_name(
    session: AsyncSession, ingredient_id: UUID, inci_name: str
) -> None:
    """Query the table, since in the index an editor's alias can hide another entry's INCI name."""
    owner_name = await session.scalar(
        select(IngredientRow.inci_name).where(
            func.lower(IngredientRow.inci_name) == func.lower(inci_name),
            IngredientRow.id != ingredient_id,
        )
    )
    if owner_name:
        raise _build_duplicate_error({"inciName": owner_name})


def _require_unused_names(
    entry: IngredientEntry, previous_names: set[str], index: IngredientIndex
) -> None:
    """Raise `duplicate-ingredient` if `entry` gains a name that identifies another entry."""
    owner_names_by_field = {
        field: owner.inci_name
        for field, name in _get_names_by_field(entry).items()
        if name not in previous_names
        and (owner := index.find_entry(name))
        and owner.inci_name not in previous_names
    }
    if owner_names_by_field:
        raise _build_duplicate_error(owner_names_by_field)


def _build_duplicate_error(owner_names_by_field: dict[str, str]) -> ApiError:
    fields = [
        FieldError(field=field, message=f"is a name of {owner_name}")
        for field, owner_name in owner_names_by_field.items()
    ]
    message = "; ".join(f"{field.field} {field.message}" for field in fields)
    return ApiError(ErrorCode.DUPLICATE_INGREDIENT, message, fields=fields)
