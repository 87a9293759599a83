"""Recognizes a sequence of words as one ingredient."""

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.botanical_families import infer_botanical_family
from curlprint.labels.matching.chemical_families import infer_chemical_family
from curlprint.labels.matching.items import WARNING_FUNCTIONS, Match
from curlprint.labels.matching.misspellings import find_misspelled_entry
from curlprint.labels.matching.plants import PLANT_FORMS
from curlprint.labels.schemas import MatchKind

_MAX_NAME_WORD_COUNT = 14
# Bounds of the longest word of a name.
_MIN_WORD_LENGTH = 3
_MAX_WORD_LENGTH = 60


def match_name(words: list[str], index: IngredientIndex) -> Match | None:
    """Match all of `words`, by the most certain method that succeeds."""
    return match_dictionary_name(words, index) or match_unlisted_name(words, index)


def match_unlisted_name(words: list[str], index: IngredientIndex) -> Match | None:
    """Match `words`, which are no dictionary name, as a misspelling or by a family rule.

    A name that fits a chemical family is corrected only at edit distance 1, because distance 2
    can be another ingredient ("soyamidopropyl", "cocamidopropyl"). The botanical rules come last,
    since they accept a misspelled plant too.
    """
    if not 0 < len(words) <= _MAX_NAME_WORD_COUNT:
        return None
    if not _MIN_WORD_LENGTH <= max(map(len, words)) <= _MAX_WORD_LENGTH:
        return None
    if entry := index.find_entry_by_homoglyphs(words):
        return Match.from_entry(entry, MatchKind.MISSPELLING)
    if match := match_chemical_family(words, index):
        entry = find_misspelled_entry(words, index, edit_limit=1)
        return Match.from_entry(entry, MatchKind.MISSPELLING) if entry else match
    if entry := find_misspelled_entry(words, index):
        return Match.from_entry(entry, MatchKind.MISSPELLING)
    return match_botanical_family(words, index)


def match_dictionary_name(words: list[str], index: IngredientIndex) -> Match | None:
    entry = index.find_entry_by_words(words)
    # A repeated final word ends two names: "sodium lauryl sulfate sodium laureth sulfate".
    if entry is None and len(words) > 1 and words.count(words[-1]) == 1:
        entry = index.find_entry_by_mixed_names(words)
    return Match.from_entry(entry) if entry else None


def match_chemical_family(words: list[str], index: IngredientIndex) -> Match | None:
    match = infer_chemical_family(words)
    return None if match and _lacks_comma(words, index) else match


def match_botanical_family(words: list[str], index: IngredientIndex) -> Match | None:
    match = infer_botanical_family(words, index.plants)
    return None if match and _lacks_comma(words, index) else match


def _lacks_comma(words: list[str], index: IngredientIndex) -> bool:
    # A final form, such as "water", belongs to the name before it.
    split_limit = len(words) - 1 if words[-1] in PLANT_FORMS else len(words)
    return any(_are_two_names(words[:i], words[i:], index) for i in range(1, split_limit))


def _are_two_names(first_words: list[str], last_words: list[str], index: IngredientIndex) -> bool:
    first_entry = index.find_entry_by_words(first_words)
    # A numbered name, such as "PEG-8", is also the prefix of many others.
    if first_entry is None or first_words[-1].isdigit():
        return False
    if index.find_entry_by_words(last_words):
        return True
    if WARNING_FUNCTIONS.isdisjoint(first_entry.functions):
        return False
    last_match = infer_chemical_family(last_words)
    return last_match is not None and WARNING_FUNCTIONS.isdisjoint(last_match.functions)
