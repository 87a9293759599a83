"""Splits lines at sentence ends, and classifies each part as ingredient names or pack text."""

import re
from dataclasses import dataclass

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.items import count_recognized
from curlprint.labels.parser import parse_label
from curlprint.labels.text.prose import PROSE_WORDS
from curlprint.labels.text.splitting import mask_parentheticals
from curlprint.ocr.layout import TextLine

# A period before a digit or a lower-case letter is more often an abbreviation: "Red No. 4".
_SENTENCE_END = re.compile(r"(?<=[.!])\s(?=[A-Z*])")


@dataclass(frozen=True)
class Segment:
    """The part of one sentence that lies on one line."""

    text: str
    line: TextLine
    name_count: int
    """The number of recognized ingredient names. It is 0 for prose, which may mention some."""
    is_prose: bool


def split_segments(text: str, line: TextLine, index: IngredientIndex) -> list[Segment]:
    """Return the segments of `text`, which is all or part of `line`."""
    return [_build_segment(part, line, index) for part in _SENTENCE_END.split(text.strip()) if part]


def _build_segment(text: str, line: TextLine, index: IngredientIndex) -> Segment:
    label = parse_label(text, index)
    name_count = count_recognized(label.ingredients + label.may_contain)
    prose_word_count = sum(word in PROSE_WORDS for word in extract_words(mask_parentheticals(text)))
    # A list may hold a single such word, as in "Water with Aloe Extract".
    is_prose = prose_word_count > (1 if name_count else 0)
    return Segment(text, line, 0 if is_prose else name_count, is_prose)
