"""Finds the names in a fragment that lacks commas."""

import re
from collections.abc import Iterator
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


@dataclass(frozen=True, slots=True)
class _Span:
    """The last span of the cheapest reading of the words up to some index."""

    start: int
    match: Match | None
    total_cost: int


def segment_names(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Divide `text` into names. Each run of unmatched words becomes one unknown item."""
    tokens = list(_tokenize_text(text, index))
    spans = _find_cheapest_spans([word for word, _ in tokens], index)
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
    cheapest = [_Span(0, None, 0)]
    for end in range(1, len(words) + 1):
        best = _Span(end - 1, None, cheapest[-1].total_cost + _UNKNOWN_WORD_COST)
        for start in range(max(0, end - _MAX_SPAN_WORD_COUNT), end):
            follows_unknown_word = start > 0 and cheapest[start].match is None
            # After an unknown word, "alcohol" is more likely the end of a fatty alcohol's name.
            if follows_unknown_word and words[start:end] in _BARE_ALCOHOL_NAMES:
                continue
            cost_limit = best.total_cost - cheapest[start].total_cost
            if match := _match_span(words[start:end], index, cost_limit):
                cost = _DICTIONARY_COST if match.entry else _INFERRED_COST
                best = _Span(start, match, cheapest[start].total_cost + cost)
        cheapest.append(best)
    return _trace_spans(cheapest)


def _match_span(words: list[str], index: IngredientIndex, cost_limit: int) -> Match | None:
    """Return a match for `words` that costs less than `cost_limit`."""
    if cost_limit <= _DICTIONARY_COST:
        return None
    match = match_dictionary_name(words, index)
    if match or cost_limit <= _INFERRED_COST:
        return match
    if words[-1] in PLANT_FORMS:
        return match_botanical_family(words, index) or match_chemical_family(words, index)
    return match_chemical_family(words, index) if _FAMILY_ENDING.search(words[-1]) else None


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
