"""Splits lines at sentence ends, and classifies each part as ingredient names or pack text."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.items import count_recognized
from curlprint.labels.parser import parse_label
from curlprint.labels.text.prose import find_prose_words
from curlprint.ocr.headings import find_text_after_heading, has_highlight_heading
from curlprint.ocr.layout import TextLine

# A period before a digit or a lower-case letter is more often an abbreviation: "Red No. 4".
_SENTENCE_END = re.compile(r"(?<=[.!])\s(?=[A-Z*])")


@dataclass(frozen=True)
class Segment:
    """The part of one sentence that lies on one line."""

    text: str
    """Excludes a heading, so it is empty for one that stands alone."""
    line: TextLine
    name_count: int
    """The number of recognized ingredient names. It is 0 for prose, which may mention some."""
    is_prose: bool
    has_heading: bool
    has_may_contain: bool


def split_segments(line: TextLine, index: IngredientIndex) -> list[Segment]:
    return [_build_segment(part, line, index) for part in _SENTENCE_END.split(line.text) if part]


def count_names(segments: Iterable[Segment]) -> int:
    return sum(segment.name_count for segment in segments)


def _build_segment(sentence: str, line: TextLine, index: IngredientIndex) -> Segment:
    text_after_heading = find_text_after_heading(sentence)
    text = sentence if text_after_heading is None else text_after_heading
    label = parse_label(text, index)
    name_count = count_recognized(label.ingredients + label.may_contain)
    is_prose = _is_prose(text, name_count)
    return Segment(
        text=text,
        line=line,
        name_count=0 if is_prose else name_count,
        is_prose=is_prose,
        has_heading=text_after_heading is not None,
        has_may_contain=bool(label.may_contain),
    )


def _is_prose(text: str, name_count: int) -> bool:
    prose_word_count = len(find_prose_words(text))
    # A list may hold a single such word, as in "Water with Aloe Extract".
    return prose_word_count > (1 if name_count else 0) or has_highlight_heading(text)
