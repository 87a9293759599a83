"""Finds the names in a fragment that lacks commas."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.items import Match, ParsedItem
from curlprint.labels.matching.names import (
    match_botanical_family,
    match_chemical_family,
    match_dictionary_name,
    match_name,
)
from curlprint.labels.matching.plants import PLANT_FORMS
from curlprint.labels.text.names import clean_name, extract_name_words, is_code
from curlprint.labels.text.splitting import mask_parentheticals

_TOKEN = re.compile(r"[^\W_]{1,60}")
_BARE_ALCOHOL_NAMES = (["alcohol"], ["alcool"], ["alkohol"])
_MAX_SPAN_WORD_COUNT = 8
_MIN_FUSED_PART_LENGTH = 4
# Two dictionary names cost less than one inferred name, and that less than two unknown words.
_DICTIONARY_COST = 2
_INFERRED_COST = 5
_UNKNOWN_WORD_COST = 6
# The family rules are slow, so they are tried only on spans with one of these endings.
_FAMILY_ENDING = re.compile(
    r"(?:\d|ate|cone|conol|oxane|polymer|protein|peptide|keratin|collagen|silk|ide|ides|ine|acids)$"
)

_Matcher = Callable[[list[str], IngredientIndex], Match | None]


@dataclass(slots=True)
class _Span:
    """One name or one unknown word. `total_cost` includes the spans before it."""

    start: int
    match: Match | None
    total_cost: int


def segment_names(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Divide `text` into names. Each run of unmatched words becomes one unknown item."""
    tokens = list(_tokenize_text(text, index))
    spans = _find_cheapest_spans([word for word, _ in tokens], index)
    if not any(span.match for span in spans):
        return [ParsedItem(text, None)]
    offsets = [0, *(tokens[span.start][1] for span in spans[1:]), len(text)]
    items = []
    start = 0
    for span, end in zip(spans, offsets[1:], strict=False):
        name = clean_name(text[start:end])
        words = extract_name_words(name)
        if span.match or not is_code(words):
            items.append(ParsedItem(name, span.match or match_name(words, index)))
        # A run of qualifiers, such as "Organic", is left to begin the next name.
        if span.match or words:
            start = end
    return items


def _tokenize_text(text: str, index: IngredientIndex) -> Iterator[tuple[str, int]]:
    """Yield each word outside parentheses with its offset in `text`."""
    for token in _TOKEN.finditer(mask_parentheticals(text)):
        offset = token.start()
        for word in _split_fused_word("".join(extract_words(token[0])), index):
            yield word, offset
            offset += len(word)


def _split_fused_word(word: str, index: IngredientIndex) -> list[str]:
    """Split the end of one name from the start of the next, as in "sulfatecocamidopropyl"."""
    if word not in index.words:
        for length in range(_MIN_FUSED_PART_LENGTH, len(word) - _MIN_FUSED_PART_LENGTH + 1):
            if word[:length] in index.final_words and word[length:] in index.first_words:
                return [word[:length], word[length:]]
    return [word]


def _find_cheapest_spans(words: list[str], index: IngredientIndex) -> list[_Span]:
    """`cheapest[n]` is the last span of the cheapest reading of the first n words."""
    cheapest = [_Span(0, None, 0)]
    for end, last_word in enumerate(words, start=1):
        best = _Span(end - 1, None, cheapest[-1].total_cost + _UNKNOWN_WORD_COST)
        for match_span, cost in _select_matchers(last_word):
            for start in range(max(0, end - _MAX_SPAN_WORD_COUNT), end):
                total_cost = cheapest[start].total_cost + cost
                if total_cost >= best.total_cost:
                    continue
                match = match_span(words[start:end], index)
                follows_unknown_word = start > 0 and cheapest[start].match is None
                # After an unknown word, "alcohol" more likely ends the name of a fatty alcohol.
                if match and not (follows_unknown_word and words[start:end] in _BARE_ALCOHOL_NAMES):
                    best = _Span(start, match, total_cost)
        cheapest.append(best)
    return _trace_spans(cheapest)


def _select_matchers(last_word: str) -> Iterator[tuple[_Matcher, int]]:
    """Yield each function that can match a name ending in `last_word`, with its cost."""
    yield match_dictionary_name, _DICTIONARY_COST
    if last_word in PLANT_FORMS:
        yield match_botanical_family, _INFERRED_COST
    if last_word in PLANT_FORMS or _FAMILY_ENDING.search(last_word):
        yield match_chemical_family, _INFERRED_COST


def _trace_spans(cheapest: list[_Span]) -> list[_Span]:
    """Return the spans of the cheapest full reading, with adjacent unknown words merged."""
    spans: list[_Span] = []
    end = len(cheapest) - 1
    while end > 0:
        span = cheapest[end]
        if spans and span.match is None and spans[-1].match is None:
            spans.pop()
        spans.append(span)
        end = span.start
    return spans[::-1]
