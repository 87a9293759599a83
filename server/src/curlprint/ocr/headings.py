"""Finds the heading of an ingredient list, whose letters may have been misread."""

import re

from rapidfuzz import fuzz, process

from curlprint.labels.match_words import extract_words

HEADING_WORDS = ("ingredients", "inci", "composition", "inhaltsstoffe")
MIN_HEADING_SIMILARITY = 75

_CANDIDATE = re.compile(
    r"""
      # A word before a colon, or before the water with which most lists begin.
      \b(?P<word>\w{4,}) (?i:\slist)? (?:\s?\(\w+\))? \s? (?: : | [;.-]?\s(?=(?i:aqua|water)\b) )
      # A line's first word, unless it is in lower case.
    | ^(?i:(?:(?:in)?active|other|full)\s)? (?P<first_word>[A-Z]\w{3,}) (?i:\slist)? [\s;.-]*
    """,
    re.VERBOSE,
)
_HIGHLIGHT_PREFIX = re.compile(r"\b(?:key|hero|featured|star)\s$", re.IGNORECASE)


def find_heading_end(line: str) -> int | None:
    """Return the offset at which the list begins. "Key ingredients" does not head a list."""
    ends = [
        match.end()
        for match in _CANDIDATE.finditer(line)
        if _is_heading_word(match["word"] or match["first_word"])
        and not _HIGHLIGHT_PREFIX.search(line[: match.start()])
    ]
    return max(ends, default=None)


def _is_heading_word(word: str) -> bool:
    normalized_word = "".join(extract_words(word))
    match = process.extractOne(
        normalized_word, HEADING_WORDS, scorer=fuzz.ratio, score_cutoff=MIN_HEADING_SIMILARITY
    )
    return match is not None
