"""Matches a search query against a text column, ignoring case, accents and punctuation."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, literal

from curlprint.labels.match_words import extract_words

# Letters that Unicode does not decompose into a base letter and an accent.
_LETTER_REPLACEMENTS = str.maketrans({"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i"})
_TRADEMARK_SIGNS = str.maketrans("", "", "™℠")
_MIN_SUBSTRING_LENGTH = 3


def extract_search_words(text: str) -> list[str]:
    """Return the words of `text`. They hold only letters and digits, so no LIKE wildcard."""
    folded_text = text.translate(_TRADEMARK_SIGNS).casefold().translate(_LETTER_REPLACEMENTS)
    words = extract_words(folded_text)
    # People type "and" for a printed "&", which is not a word.
    return [word for word in words if word != "and"] or words


def build_search_text(*fields: str) -> str:
    """Return the value of a search column: the words of `fields`, each between spaces.

    A word with inner punctuation is also stored joined, so that "loreal" finds "L'Oréal".
    """
    word_groups = [extract_search_words(token) for field in fields for token in field.split()]
    words = [word for group in word_groups for word in group]
    joined_words = ["".join(group) for group in word_groups if len(group) > 1]
    return f" {' '.join(words + joined_words)} "


def build_word_condition(search_text: SQLColumnExpression[str], word: str) -> ColumnElement[bool]:
    """Match `word` anywhere or, if it is so short that most texts contain it, as a prefix."""
    if word.isascii() and len(word) < _MIN_SUBSTRING_LENGTH:
        # The best index depends on how common the prefix is, which a prepared statement hides.
        return search_text.like(literal(f"% {word}%", literal_execute=True))
    return search_text.like(f"%{word}%")


def build_relevance_rank(
    search_text: SQLColumnExpression[str], words: Sequence[str]
) -> ColumnElement[int]:
    """Rank a match from 0 (the exact phrase) to 3 (inside other words, as "oil" in "coil")."""
    phrase = " ".join(words)
    return case(
        (search_text.like(f"% {phrase} %"), 0),
        (search_text.like(f"% {phrase}%"), 1),
        (and_(*(search_text.like(f"% {word}%") for word in words)), 2),
        else_=3,
    )
