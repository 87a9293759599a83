"""Encodes a label's match words as a PostgreSQL `tsvector`, and terms as a `tsquery`.

All words of one label item share one position. The `<0>` operator matches words at the same
position, so it finds a term only when a single item has all of its words.
"""

from collections import defaultdict
from collections.abc import Iterable

from curlprint.labels.match_words import extract_match_words
from curlprint.labels.schemas import LabelAnalysis

_LISTED_WEIGHT = "A"
_MAY_CONTAIN_WEIGHT = "B"
# A lexeme holds 2,046 bytes, and a character takes up to 4.
_MAX_LEXEME_LENGTH = 500


def build_match_vector(analysis: LabelAnalysis) -> str:
    positions_by_word = defaultdict(list)
    for position, item in enumerate([*analysis.ingredients, *analysis.may_contain], start=1):
        weight = _LISTED_WEIGHT if position <= len(analysis.ingredients) else _MAY_CONTAIN_WEIGHT
        for word in item.match_words:
            positions_by_word[word].append(f"{position}{weight}")
    return " ".join(
        f"{_format_lexeme(word)}:{','.join(positions)}"
        for word, positions in positions_by_word.items()
    )


def build_match_query(terms: Iterable[str], *, include_may_contain: bool) -> str:
    """Match any of `terms`. The query is empty if none of them has a word."""
    weights = _LISTED_WEIGHT + _MAY_CONTAIN_WEIGHT if include_may_contain else _LISTED_WEIGHT
    return " | ".join(
        " <0> ".join(f"{_format_lexeme(word)}:{weights}" for word in match_words)
        for term in terms
        if (match_words := extract_match_words(term))
    )


def _format_lexeme(match_word: str) -> str:
    # A match word holds only letters and digits, so it needs no escaping.
    return f"'{match_word[:_MAX_LEXEME_LENGTH]}'"
