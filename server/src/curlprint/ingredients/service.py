"""Reads the ingredient dictionary."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.ingredients.models import IngredientRow
from curlprint.ingredients.schemas import (
    AvoidTermPreview,
    Ingredient,
    IngredientPage,
    IngredientSearchQuery,
)
from curlprint.labels.match_words import extract_match_words
from curlprint.text_search import build_relevance_rank, build_word_condition, extract_search_words

_PREVIEW_EXAMPLE_COUNT = 5


async def search_ingredients(session: AsyncSession, query: IngredientSearchQuery) -> IngredientPage:
    words = extract_search_words(query.q)
    if query.q and not words:
        return IngredientPage(items=[], next_offset=None)

    statement = select(IngredientRow).offset(query.offset).limit(query.limit + 1)
    if words:
        statement = statement.where(
            *(build_word_condition(IngredientRow.search_text, word) for word in words)
        ).order_by(
            build_relevance_rank(IngredientRow.search_text, words),
            func.least(
                func.length(IngredientRow.inci_name), func.length(IngredientRow.common_name)
            ),
        )
    rows = (await session.scalars(statement.order_by(func.lower(IngredientRow.inci_name)))).all()
    return IngredientPage(
        items=[Ingredient.model_validate(row) for row in rows[: query.limit]],
        next_offset=query.get_next_offset(len(rows)),
    )


async def preview_avoid_term(session: AsyncSession, term: str) -> AvoidTermPreview:
    match_words = extract_match_words(term)
    if not match_words:
        return AvoidTermPreview(match_count=0, example_names=[])

    statement = (
        select(IngredientRow.inci_name)
        .where(IngredientRow.match_words.contains(match_words))
        .order_by(func.cardinality(IngredientRow.match_words), IngredientRow.inci_name)
    )
    names = list(await session.scalars(statement))
    return AvoidTermPreview(match_count=len(names), example_names=names[:_PREVIEW_EXAMPLE_COUNT])
