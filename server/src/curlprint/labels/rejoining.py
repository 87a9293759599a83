"""Repairs words and names that a stray separator has cut in two."""

import re

from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.items import Fragment, Match, ParsedItem, Sentence
from curlprint.labels.matching.names import match_name
from curlprint.labels.matching.nomenclature import ANION
from curlprint.labels.text.names import extract_name_words

_ANION = re.compile(ANION, re.IGNORECASE)
_SPACED_HYPHEN = re.compile(r"\b([^\W\d]++) ?- (?=([^\W\d]++))")


def rejoin_hyphenated_words(text: str, index: IngredientIndex) -> str:
    """Repair "Chlo - ride", the remains of a hyphenated line, where it makes a dictionary word."""

    def replace_hyphen(match: re.Match[str]) -> str:
        halves = [half.lower() for half in match.groups()]
        is_one_word = "".join(halves) in index.words and not index.words.issuperset(halves)
        return match[1] if is_one_word else match[0]

    return _SPACED_HYPHEN.sub(replace_hyphen, text) if "- " in text else text


def rejoin_split_names(sentences: list[Sentence], index: IngredientIndex) -> list[Sentence]:
    """Repair "Cetearyl, Alcohol" in place. Return the sentences without empty fragments."""
    previous_fragment: Fragment = []
    for fragment in (fragment for sentence in sentences for fragment in sentence if fragment):
        if previous_fragment and (item := _join_items(previous_fragment[-1], fragment[0], index)):
            previous_fragment[-1] = item
            del fragment[0]
        previous_fragment = fragment or previous_fragment
    return [list(filter(None, sentence)) for sentence in sentences if any(sentence)]


def _join_items(first: ParsedItem, second: ParsedItem, index: IngredientIndex) -> ParsedItem | None:
    """Return the two items as one, if one is unknown and together they are a certain name."""
    if first.match and second.match:
        return None
    name = f"{first.name} {second.name}"
    match = match_name(extract_name_words(name), index)
    if match is None:
        return None
    item = ParsedItem(name, match)
    if _ANION.fullmatch(second.name):
        return item
    if part_match := first.match or second.match:
        return item if _replaces_part(match, part_match) else None
    return item if match.entry or item.warning_functions else None


def _replaces_part(match: Match, part_match: Match) -> bool:
    # Other family rules accept so many words that they would absorb a separate unknown name.
    if match.entry is None:
        return IngredientFunction.FATTY_ALCOHOL in match.functions
    return match.entry is not part_match.entry
