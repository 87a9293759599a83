"""Matches a misspelled name when only one ingredient can be meant."""

import re

from curlprint.ingredients.dictionary import IngredientEntry
from curlprint.labels.index import IngredientIndex

_MIN_LENGTH = 6
_CHARACTERS_PER_EDIT = 12
_MAX_DISTANCE = 3

_NUMBER = re.compile(r"\b[a-z]?\d+[a-z]?\b|\d+\b|\b[a-z]$")
_CHEMICAL_SUFFIX = re.compile(r"(?:[aiy]te|ide|[aeio]ne|[ao]se|[ao]l|o?yl|eth|ic)$")
_CHEMICAL_PREFIX = re.compile(
    r"^(?:mono|di|tri|tetra|iso|poly)?"
    r"(?:meth|eth|prop|but|pent|hex|hept|oct|non|dec|undec|dodec|acet|cet|am|all|phen|benz|menth)?"
)


def find_misspelled_entry(words: list[str], index: IngredientIndex) -> IngredientEntry | None:
    """Return the only entry closest to `words`, unless they may name another ingredient."""
    length = sum(map(len, words))
    if length < _MIN_LENGTH or index.words.issuperset(words):
        return None
    max_distance = min(1 + length // _CHARACTERS_PER_EDIT, _MAX_DISTANCE)
    candidates = index.find_similar_names(words, max_distance)
    closest_names = [name for name, distance in candidates if distance == candidates[0][1]]
    if len({name.entry.inci_name for name in closest_names}) != 1:
        return None
    if all(_differs_in_meaning(words, name.words, index) for name in closest_names):
        return None
    return closest_names[0].entry


def _differs_in_meaning(words: list[str], known_words: list[str], index: IngredientIndex) -> bool:
    if _NUMBER.findall(" ".join(words)) != _NUMBER.findall(" ".join(known_words)):
        return True
    if len(words) != len(known_words):
        return _is_other_chemical("".join(words), "".join(known_words))
    return any(
        word in index.words or _is_other_chemical(word, known_word)
        for word, known_word in zip(words, known_words, strict=True)
        if word != known_word
    )


def _is_other_chemical(word: str, known_word: str) -> bool:
    """Return whether the words differ by a meaningful affix: sulfite, sulfate; ethyl, methyl."""
    stem, suffix_count = _CHEMICAL_SUFFIX.subn("", word)
    if suffix_count and (stem, suffix_count) == _CHEMICAL_SUFFIX.subn("", known_word):
        return True
    return _CHEMICAL_PREFIX.sub("", word) == _CHEMICAL_PREFIX.sub("", known_word)
