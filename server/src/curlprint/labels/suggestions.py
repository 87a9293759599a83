"""Suggests dictionary names for the printed names that a member should check."""

import re

from rapidfuzz import fuzz
from rapidfuzz.distance import Prefix

from curlprint.dictionary.entries import IngredientEntry
from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.misspellings import find_misspelled_entry
from curlprint.labels.schemas import DoubtfulName, LabelAnalysis, LabelItem, MatchKind
from curlprint.labels.text.names import extract_name_words

_MAX_SUGGESTION_COUNT = 3
_CHARACTERS_PER_EDIT = 3
_LETTER_IN_NUMBER = re.compile(r"\d[oils]\b", re.IGNORECASE)


def list_doubtful_names(analysis: LabelAnalysis, index: IngredientIndex) -> list[DoubtfulName]:
    """Return each distinct unknown or misspelled name with its suggestions, in label order."""
    items_by_name = {
        item.name: item
        for item in analysis.ingredients + analysis.may_contain
        if is_doubtful(item, index)
    }
    return [
        DoubtfulName(name=name, suggestions=_suggest_names(item, index))
        for name, item in items_by_name.items()
    ]


def is_doubtful(item: LabelItem, index: IngredientIndex) -> bool:
    if item.match_kind is not MatchKind.INFERRED:
        return item.match_kind is not MatchKind.EXACT
    # A family rule also accepts some misspellings: "Cocomidapropyl Betaine", "Laureth-9O".
    return (
        _LETTER_IN_NUMBER.search(item.name) is not None
        or find_misspelled_entry(extract_name_words(item.name), index) is not None
    )


def _suggest_names(item: LabelItem, index: IngredientIndex) -> list[str]:
    """Name the entry that `item` was matched to, if any, and then the closest others."""
    matched_entry = index.find_entry(item.inci_name) if item.inci_name else None
    entries = [matched_entry, *_find_similar_entries(item.name, index)]
    entries_by_inci_name = {entry.inci_name: entry for entry in entries if entry}
    closest_entries = list(entries_by_inci_name.values())[:_MAX_SUGGESTION_COUNT]
    return [_select_entry_name(entry, item.name, index) for entry in closest_entries]


def _find_similar_entries(printed_name: str, index: IngredientIndex) -> list[IngredientEntry]:
    """Sort by edit distance, then by shared prefix, since a name's start is seldom mistyped."""
    words = extract_name_words(printed_name)
    key = "".join(words)
    results = index.find_similar_names(words, len(key) // _CHARACTERS_PER_EDIT)
    results.sort(key=lambda result: (result[1], -Prefix.similarity(key, "".join(result[0].words))))
    return [name.entry for name, _ in results]


def _select_entry_name(entry: IngredientEntry, printed_name: str, index: IngredientIndex) -> str:
    """Return the closer of the INCI and common names. An alias may be in another language."""
    names = [entry.inci_name]
    # Entries can share a common name, which then identifies only one of them.
    if entry.common_name and index.find_entry(entry.common_name) is entry:
        names.append(entry.common_name)
    return max(names, key=lambda name: fuzz.ratio(name, printed_name, processor=str.lower))
