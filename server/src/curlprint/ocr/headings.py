"""Finds the heading of an ingredient list, whose letters may have been misread."""

import re

from rapidfuzz import fuzz

from curlprint.labels.match_words import extract_words

MIN_HEADING_SIMILARITY = 75

_LONG_WORD = re.compile(r"\w{8,}")
_HEADING_WORD = r"(?:ingredients|inci|composition|inhaltsstoffe)\b"
_HEADING_WORDS = rf"{_HEADING_WORD} (?:\s?[/(]\s?{_HEADING_WORD}\)?)* (?:\slist)?"
_HEADING = re.compile(
    rf"""
      # Before a colon, or before the water with which most lists begin.
      \b{_HEADING_WORDS} (?:\s?\([^()]*\))? \s? (?: : | [;.-]?\s(?=(?:aqua|water)\b) )
      # Alone or before punctuation, unlike the wrapped sentence "ingredients like shea butter".
    | ^(?:(?:(?:in)?active|other|full)\s)? {_HEADING_WORDS} \s? (?:[;.-]|$)
    """,
    re.IGNORECASE | re.VERBOSE,
)
_HIGHLIGHTED_WORD = re.compile(r"\b(?:k\w?y|hero|featured|star)\s?(\w{8,})", re.IGNORECASE)


def find_text_after_heading(text: str) -> str | None:
    """Return what follows the heading in `text`, or None when it has no list heading."""
    normalized_text = _LONG_WORD.sub(_normalize_heading_word, text)
    heading = _HEADING.search(normalized_text)
    if heading is None or has_highlight_heading(text):
        return None
    return normalized_text[heading.end() :].strip()


def has_highlight_heading(text: str) -> bool:
    """Return whether `text` has a heading such as "Key ingredients", which names only a few."""
    return any(_resembles_ingredients_word(word) for word in _HIGHLIGHTED_WORD.findall(text))


def _normalize_heading_word(match: re.Match[str]) -> str:
    return "ingredients" if _resembles_ingredients_word(match[0]) else match[0]


def _resembles_ingredients_word(word: str) -> bool:
    return fuzz.ratio("".join(extract_words(word)), "ingredients") >= MIN_HEADING_SIMILARITY
