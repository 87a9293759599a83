"""Looks in a draft's names for evidence that letters or commas were misread."""

import re

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.schemas import LabelItem, MatchKind
from curlprint.labels.suggestions import is_doubtful

MAX_DOUBTFUL_NAME_SHARE = 0.15
MAX_MISSING_SEPARATOR_COUNT = 2
MIN_COMPARED_WORD_LENGTH = 4

_SEPARATOR = re.compile(r"[,;•\n]|[.-] ")


def is_possibly_misread(text: str, items: list[LabelItem], index: IngredientIndex) -> bool:
    """`items` are the ingredients that the parser finds in `text`."""
    missing_separator_count = len(items) - len(_SEPARATOR.split(text))
    return (
        missing_separator_count > MAX_MISSING_SEPARATOR_COUNT
        or _has_many_doubtful_names(items, index)
        or any(_is_misspelled_family_member(item, index) for item in items)
    )


def _has_many_doubtful_names(items: list[LabelItem], index: IngredientIndex) -> bool:
    doubtful_count = sum(is_doubtful(item, index) for item in items)
    return doubtful_count > max(MAX_DOUBTFUL_NAME_SHARE * len(items), 1)


def _is_misspelled_family_member(item: LabelItem, index: IngredientIndex) -> bool:
    """Detect a name such as "Hydrolyzed Whea Protein", which a family rule accepts as it is."""
    if item.match_kind is not MatchKind.INFERRED:
        return False
    return is_doubtful(item, index) or any(
        process.extractOne(word, index.words, scorer=Levenshtein.distance, score_cutoff=1)
        for word in extract_words(item.name)
        if len(word) >= MIN_COMPARED_WORD_LENGTH and word.isalpha() and word not in index.words
    )
