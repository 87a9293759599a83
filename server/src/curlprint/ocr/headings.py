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
HIGHLIGHT_HEADING = re.compile(r"\b(?:key|hero|featured|star)\s?ingr", re.IGNORECASE)


def find_text_after_heading(text: str) -> str | None:
    """Return what follows the heading in `text`, or None. "Key ingredients" heads no list."""
    text = _LONG_WORD.sub(_normalize_heading_word, text)
    heading = _HEADING.search(text)
    if heading is None or HIGHLIGHT_HEADING.search(text):
        return None
    return text[heading.end() :].strip()


def _normalize_heading_word(match: re.Match[str]) -> str:
    similarity = fuzz.ratio("".join(extract_words(match[0])), "ingredients")
    return "ingredients" if similarity >= MIN_HEADING_SIMILARITY else match[0]
