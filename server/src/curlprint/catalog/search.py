"""Searches published products by text, category, score and avoid-list."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, and_, case, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.barcodes import normalize_barcode
from curlprint.catalog.models import IS_PUBLISHED, POPULARITY_ORDER, ProductRow
from curlprint.catalog.queries import SUMMARY_COLUMNS, fetch_summaries
from curlprint.catalog.schemas import ProductPage, ProductSearchQuery
from curlprint.catalog.spelling import find_corrections
from curlprint.profiles.schemas import HairProfile
from curlprint.scoring.expressions import (
    build_avoided_condition,
    build_compliant_score,
    build_score,
)
from curlprint.text_search import build_relevance_rank, build_word_condition, extract_search_words

_Conditions = Sequence[ColumnElement[bool]]

_MIN_RANKED_LENGTH = 3

# Both are below every score.
_AVOIDED_RANK = -1
_UNSCORED_RANK = -2


async def search_products(
    session: AsyncSession, query: ProductSearchQuery, profile: HairProfile | None
) -> ProductPage:
    """Return a page of matches. The score and avoid filters of `query` need `profile`."""
    if profile and not query.q:
        return await _list_best_matches(session, query, profile)
    filters = _build_filters(query, profile)
    if not query.q:
        return await _fetch_page(session, query, filters)
    if barcode := _find_barcode(query.q):
        return await _fetch_page(session, query, [*filters, ProductRow.barcode == barcode])
    if words := extract_search_words(query.q):
        return await _search_by_words(session, query, filters, words)
    return ProductPage(items=[], next_offset=None, is_fuzzy_match=False)


async def _list_best_matches(
    session: AsyncSession, query: ProductSearchQuery, profile: HairProfile
) -> ProductPage:
    """Order by score, with avoided products and then unscored ones last."""
    score = build_compliant_score(ProductRow, profile)
    # Most pages end before the first avoided product, and so need no penalty calculated.
    compliant_filters = _build_filters(query.model_copy(update={"exclude_avoided": True}), profile)
    compliant_page = await _fetch_page(session, query, compliant_filters, [score.desc()])
    if query.exclude_avoided or compliant_page.next_offset is not None:
        return compliant_page

    match_rank = case(
        (~ProductRow.is_scorable, _UNSCORED_RANK),
        (build_avoided_condition(ProductRow, profile), _AVOIDED_RANK),
        else_=score,
    )
    return await _fetch_page(session, query, _build_filters(query, profile), [match_rank.desc()])


async def _search_by_words(
    session: AsyncSession, query: ProductSearchQuery, filters: _Conditions, words: Sequence[str]
) -> ProductPage:
    exact_match = _build_text_condition(words, corrections={})
    order = _build_relevance_order(words)
    exact_page = await _fetch_page(session, query, [*filters, exact_match], order)
    if exact_page.items:
        return exact_page

    # A page that only the filters or the offset left empty is no sign of a typo.
    has_exact_match = select(exists().where(IS_PUBLISHED, exact_match))
    if (filters or query.offset) and await session.scalar(has_exact_match):
        return exact_page
    corrections = await find_corrections(session, words)
    if not corrections:
        return exact_page

    fuzzy_match = _build_text_condition(words, corrections)
    corrected_words = [corrections.get(word, [word])[0] for word in words]
    order = _build_relevance_order(corrected_words)
    fuzzy_page = await _fetch_page(session, query, [*filters, fuzzy_match], order)
    fuzzy_page.is_fuzzy_match = bool(fuzzy_page.items)
    return fuzzy_page


async def _fetch_page(
    session: AsyncSession,
    query: ProductSearchQuery,
    conditions: _Conditions,
    order: Sequence[ColumnElement[Any]] = (),
) -> ProductPage:
    ranking = (*order, *POPULARITY_ORDER)
    # Ranking the ids alone leaves the wide columns unread for every row outside the page.
    page_ids = (
        select(ProductRow.id)
        .where(IS_PUBLISHED, *conditions)
        .order_by(*ranking)
        .offset(query.offset)
        .limit(query.limit + 1)
    )
    products = await fetch_summaries(
        session, select(*SUMMARY_COLUMNS).where(ProductRow.id.in_(page_ids)).order_by(*ranking)
    )
    return ProductPage(
        items=products[: query.limit],
        next_offset=query.get_next_offset(len(products)),
        is_fuzzy_match=False,
    )


def _build_filters(query: ProductSearchQuery, profile: HairProfile | None) -> _Conditions:
    filters = []
    if query.category:
        filters.append(ProductRow.category == query.category)
    if profile and query.exclude_avoided:
        filters.append(ProductRow.is_scorable & ~build_avoided_condition(ProductRow, profile))
    if profile and query.min_score is not None:
        build_row_score = build_compliant_score if query.exclude_avoided else build_score
        score = build_row_score(ProductRow, profile)
        filters.append(ProductRow.is_scorable & (score >= query.min_score))
    return filters


def _build_relevance_order(words: Sequence[str]) -> list[ColumnElement[int]]:
    # One or two letters match much of the catalog. Left unranked, they are read in the order of
    # the popularity index, and only until the page is full.
    if len("".join(words)) < _MIN_RANKED_LENGTH:
        return []
    return [build_relevance_rank(ProductRow.search_text, words)]


def _build_text_condition(
    words: Sequence[str], corrections: Mapping[str, Sequence[str]]
) -> ColumnElement[bool]:
    """Match the rows that have each of `words`, as typed or in a corrected spelling."""
    spelling_groups = [dict.fromkeys([*corrections.get(word, ()), word]) for word in words]
    return and_(
        *(
            or_(*(build_word_condition(ProductRow.search_text, spelling) for spelling in spellings))
            for spellings in spelling_groups
        )
    )


def _find_barcode(text: str) -> str | None:
    try:
        return normalize_barcode(text)
    except ValueError:
        return None
