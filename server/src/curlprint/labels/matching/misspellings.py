"""Matches a misspelled name when only one ingredient can be meant."""

import re

from rapidfuzz.distance import OSA

from curlprint.dictionary.entries import IngredientEntry
from curlprint.labels.index import IngredientIndex

_MIN_NAME_LENGTH = 6
_CHARACTERS_PER_EDIT = 10
_MAX_NAME_DISTANCE = 3
_MAX_ABBREVIATION_LENGTH = 2
_MIN_LENGTH_FOR_ONE_EDIT = 5
_MIN_LENGTH_FOR_TWO_EDITS = 12
_MIN_LENGTH_FOR_TWO_OMISSIONS = 18

# Spellings that sound alike, and characters that text recognition confuses.
_EQUIVALENT_SPELLINGS = {"ph": "f", "rn": "m", "y": "i", "l": "i", "1": "i", "0": "o", "z": "s"}
_EQUIVALENT_SPELLING = re.compile("|".join(_EQUIVALENT_SPELLINGS))
_NUMBER_OR_LETTER = re.compile(r"\b[a-z]?\d+[a-z]?\b|\d+\b|\b[a-z]$")
_CHEMICAL_SUFFIX = re.compile(r"(?:[aiy]te|ide|[aeio]ne|[ao]se|(?:[aey]n)?[ao]l|o?yl|eth|o?ic)$")
_CHEMICAL_INFIX = re.compile(
    r"m?eth|menth|(?:a?cet|m?es)(?=yl)|di|tri|iso|(?:do|un)(?=dec)|(?<=gluc)[aou]r?(?:on|n)?"
)


def find_misspelled_entry(
    words: list[str], index: IngredientIndex, *, edit_limit: int = _MAX_NAME_DISTANCE
) -> IngredientEntry | None:
    """Return the only entry closest to `words`, unless they may name another ingredient."""
    length = sum(map(len, words))
    correct_words = [word for word in words if _is_dictionary_word(word, index)]
    if length < _MIN_NAME_LENGTH or correct_words == words:
        return None
    max_distance = min(1 + length // _CHARACTERS_PER_EDIT, edit_limit)
    candidates = index.find_similar_names(words, max_distance, correct_words=correct_words)
    closest_names = [name for name, distance in candidates if distance == candidates[0][1]]
    if len({name.entry.inci_name for name in closest_names}) != 1:
        return None
    if any(_is_misspelled_name(words, name.words, index) for name in closest_names):
        return closest_names[0].entry
    return None


def _is_dictionary_word(word: str, index: IngredientIndex) -> bool:
    return len(word) > _MAX_ABBREVIATION_LENGTH and word in index.words


def _is_misspelled_name(words: list[str], known_words: list[str], index: IngredientIndex) -> bool:
    if _find_identifiers(words) != _find_identifiers(known_words):
        return False
    if len(words) != len(known_words):
        # The added or omitted space is one edit already.
        word, known_word = _join_differing_words(words, known_words)
        return _count_edits(word, known_word) <= 1 and _is_misspelled_word(word, known_word, index)
    return all(
        word == known_word or _is_misspelled_word(word, known_word, index)
        for word, known_word in zip(words, known_words, strict=True)
    )


def _find_identifiers(words: list[str]) -> list[str]:
    """Return what tells the members of a series apart: the 40 of PEG-40, the E of vitamin E."""
    return _NUMBER_OR_LETTER.findall(" ".join(words))


def _join_differing_words(words: list[str], known_words: list[str]) -> tuple[str, str]:
    shared_words = set(words).intersection(known_words)
    return (
        "".join(word for word in words if word not in shared_words),
        "".join(word for word in known_words if word not in shared_words),
    )


def _is_misspelled_word(word: str, known_word: str, index: IngredientIndex) -> bool:
    if _is_dictionary_word(word, index) or _is_other_chemical(word, known_word):
        return False
    return _count_edits(word, known_word) <= _get_edit_limit(word, known_word)


def _count_edits(word: str, known_word: str) -> int:
    folded_distance = OSA.distance(_fold_spelling(word), _fold_spelling(known_word))
    return min(folded_distance, OSA.distance(word, known_word))


def _get_edit_limit(word: str, known_word: str) -> int:
    length_difference = len(known_word) - len(word)
    # Two added or omitted letters are often a syllable with a meaning.
    if len(known_word) >= _MIN_LENGTH_FOR_TWO_OMISSIONS or (
        len(known_word) >= _MIN_LENGTH_FOR_TWO_EDITS and abs(length_difference) < 2
    ):
        return 2
    return 1 if len(known_word) >= _MIN_LENGTH_FOR_ONE_EDIT or length_difference else 0


def _fold_spelling(word: str) -> str:
    return _EQUIVALENT_SPELLING.sub(lambda match: _EQUIVALENT_SPELLINGS[match[0]], word)


def _is_other_chemical(word: str, known_word: str) -> bool:
    """Return whether the words differ only in a morpheme: sulfite, sulfate; ethyl, methyl."""
    stem, suffix_count = _CHEMICAL_SUFFIX.subn("", word)
    if suffix_count and (stem, suffix_count) == _CHEMICAL_SUFFIX.subn("", known_word):
        return True
    return _CHEMICAL_INFIX.sub("", word) == _CHEMICAL_INFIX.sub("", known_word)
