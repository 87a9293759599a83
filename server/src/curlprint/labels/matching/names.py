"""Recognizes a sequence of words as one ingredient."""

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.botanical_families import infer_botanical_family
from curlprint.labels.matching.chemical_families import infer_chemical_family
from curlprint.labels.matching.items import Match
from curlprint.labels.matching.misspellings import find_misspelled_entry
from curlprint.labels.schemas import MatchKind

_MAX_NAME_WORD_COUNT = 14
_MAX_WORD_LENGTH = 60


def match_name(words: list[str], index: IngredientIndex) -> Match | None:
    """Match all of `words`, by the most certain method that succeeds.

    A well-formed chemical name is no misspelling, so those rules precede the misspelling search.
    The botanical rules follow it, since they accept a misspelled plant too.
    """
    if not 0 < len(words) <= _MAX_NAME_WORD_COUNT or max(map(len, words)) > _MAX_WORD_LENGTH:
        return None
    if match := match_dictionary_name(words, index) or infer_chemical_family(words):
        return match
    if entry := find_misspelled_entry(words, index):
        return Match.from_entry(entry, MatchKind.MISSPELLING)
    return infer_botanical_family(words, index.plants)


def match_dictionary_name(words: list[str], index: IngredientIndex) -> Match | None:
    entry = index.find_entry_by_words(words)
    # A repeated final word ends two names: "sodium lauryl sulfate sodium laureth sulfate".
    if entry is None and len(words) > 1 and words.count(words[-1]) == 1:
        entry = index.find_entry_by_mixed_names(words)
    return Match.from_entry(entry) if entry else None
