"""Corrects the words of a search query against the words that product names use.

Comparing a typo with the vocabulary costs the same whatever the number of products.
"""

from collections.abc import Iterable, Sequence

from rapidfuzz.distance import OSA
from sqlalchemy import Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.catalog.models import SearchWordRow

_CANDIDATE_COUNT = 40
_MAX_CORRECTION_COUNT = 3
_MAX_CORRECTED_WORD_COUNT = 8
_MIN_WORD_LENGTH = 3
_MAX_WORD_LENGTH = 40
_MIN_LENGTH_FOR_TWO_EDITS = 6
_MIN_LENGTH_FOR_PREFIX = 5


async def add_search_words(session: AsyncSession, search_texts: Iterable[str]) -> None:
    words = {word for text in search_texts for word in text.split() if _is_correctable(word)}
    # Sorted inserts take their locks in one order.
    new_words = select(func.unnest(cast(sorted(words), ARRAY(Text))))
    await session.execute(
        insert(SearchWordRow).from_select(["word"], new_words).on_conflict_do_nothing()
    )


async def find_corrections(session: AsyncSession, words: Sequence[str]) -> dict[str, list[str]]:
    """Return the closest vocabulary words for each of `words` that has any."""
    correctable_words = list(filter(_is_correctable, words))[:_MAX_CORRECTED_WORD_COUNT]
    query_words = (
        func.unnest(cast(correctable_words, ARRAY(Text))).table_valued("word").render_derived()
    )
    candidates = (
        select(SearchWordRow.word)
        .order_by(SearchWordRow.word.op("<->")(query_words.c.word))
        .limit(_CANDIDATE_COUNT)
        .correlate(query_words)
        .lateral()
    )
    rows = await session.execute(
        select(query_words.c.word, func.array_agg(candidates.c.word))
        .join_from(query_words, candidates, true())
        .group_by(query_words.c.word)
    )
    return {
        word: corrections
        for word, candidate_words in rows
        if (corrections := _select_corrections(word, candidate_words))
    }


def _is_correctable(word: str) -> bool:
    return _MIN_WORD_LENGTH <= len(word) <= _MAX_WORD_LENGTH and not word.isdigit()


def _select_corrections(word: str, candidates: Sequence[str]) -> list[str]:
    distances = {candidate: _calculate_distance(word, candidate) for candidate in candidates}
    min_distance = min(distances.values())
    max_distance = 2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
    if min_distance > max_distance:
        return []
    closest_words = [candidate for candidate in distances if distances[candidate] == min_distance]
    closest_words.sort(key=lambda candidate: (OSA.distance(word, candidate), candidate))
    return closest_words[:_MAX_CORRECTION_COUNT]


def _calculate_distance(word: str, candidate: str) -> int:
    """Count the edits from `word`, which may be unfinished, to `candidate` or its prefix."""
    distance = OSA.distance(word, candidate)
    if len(word) < _MIN_LENGTH_FOR_PREFIX:
        return distance
    return min(distance, OSA.distance(word, candidate[: len(word)]))
