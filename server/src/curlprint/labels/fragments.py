"""Reads the text between two separators, which usually holds one name and may hold several."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.items import Match, ParsedItem, count_recognized
from curlprint.labels.matching.names import match_dictionary_name, match_name
from curlprint.labels.matching.parentheticals import expand_parenthetical, is_note
from curlprint.labels.matching.segmentation import segment_names
from curlprint.labels.matching.synonyms import merge_synonyms, select_shared_match
from curlprint.labels.text.names import clean_name, extract_name_words, is_code
from curlprint.labels.text.prose import is_prose
from curlprint.labels.text.splitting import (
    PARENTHETICAL,
    split_outside_parentheses,
    split_sentences,
)

_CONJUNCTION = re.compile(
    r"(?:^|\s)(?:and/or|and|or|&|et)(?:\s|$)|\sinfused\swith\b|\+", re.IGNORECASE
)
_COLON = re.compile(":")
_SLASH = re.compile("/")
_MAX_SYNONYM_COUNT = 5
# In a name with one of these words, slashes join the components of one ingredient.
_COMPOUND_NAME = re.compile(r"polymer|ferment|esters?\b|glycerides?\b", re.IGNORECASE)


def read_fragment(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Return the items in `text`: none if it has only digits, punctuation or qualifiers."""
    if entry := index.find_entry_by_spelling(text):
        return [ParsedItem(text, Match.from_entry(entry))]
    name = clean_name(text)
    if match := match_dictionary_name(extract_words(name), index):
        return [ParsedItem(name, match)]
    items = _read_names(name, index)
    for parenthetical in PARENTHETICAL.findall(name):
        items = _apply_parenthetical(items, parenthetical, index)
    return items


def _read_names(name: str, index: IngredientIndex) -> list[ParsedItem]:
    """Return the items that the cleaned `name` holds outside parentheses."""
    words = extract_name_words(name)
    if is_code(words):
        return []
    if match := match_dictionary_name(words, index):
        return [ParsedItem(name, match)]
    if len(parts := _split_name(name, _COLON)) > 1:
        return _read_titled_names(parts, index)
    if len(parts := _split_name(name, _CONJUNCTION)) > 1:
        return [item for part in parts for item in _read_names(part, index)]
    if match := _match_slash_alternatives(name, index) or match_name(words, index):
        return [ParsedItem(name, match)]
    return _read_slash_synonyms(name, index) or _read_unseparated_names(name, index)


def _split_name(name: str, separator: re.Pattern[str]) -> list[str]:
    return [clean_name(part) for part in split_outside_parentheses(name, separator)]


def _read_titled_names(parts: list[str], index: IngredientIndex) -> list[ParsedItem]:
    """Read "Preservative: Phenoxyethanol". An unknown title is dropped unless it marks prose."""
    title_items = [item for part in parts[:-1] for item in _read_names(part, index)]
    kept_items = [item for item in title_items if item.match or is_prose(item.name)]
    return kept_items + _read_names(parts[-1], index)


def _match_slash_alternatives(name: str, index: IngredientIndex) -> Match | None:
    """Return the match that every part of a name such as "Oryza Sativa Starch/Rice Starch" has."""
    if "/" not in name:
        return None
    first_match, *other_matches = (
        match_dictionary_name(extract_name_words(part), index) for part in _split_name(name, _SLASH)
    )
    return first_match if all(match == first_match for match in other_matches) else None


def _read_slash_synonyms(name: str, index: IngredientIndex) -> list[ParsedItem]:
    """Read "Aqua/Water/Eau" as one item and "Water / Glycerin" as two. Return [] for neither."""
    parts = _split_name(name, _SLASH)
    if len(parts) == 1 or _COMPOUND_NAME.search(name):
        return []
    items = [item for part in parts for item in _read_names(part, index)]
    # An unknown part is taken for a translation unless it is chemical, as in "Laurate/Sebacate".
    has_unknown_chemical = any(
        item.match is None and index.plants.contains_chemical_word(extract_words(item.name))
        for item in items
    )
    can_be_synonyms = len(items) <= len(parts) <= _MAX_SYNONYM_COUNT and not has_unknown_chemical
    if can_be_synonyms and (match := select_shared_match(items)):
        return [ParsedItem(name, match)]
    # An unknown part may be half of a name that has a slash, which segmentation finds.
    return merge_synonyms(items, " / ") if count_recognized(items) == len(items) else []


def _read_unseparated_names(name: str, index: IngredientIndex) -> list[ParsedItem]:
    """Split `name` where commas are missing, if the evidence suffices.

    One known name among unknown words is usually part of a longer name, as in "Arginine Ferulate".
    It is split off only if it carries a warning or if the other words are prose.
    """
    items = segment_names(name, index)
    recognized_count = count_recognized(items)
    if (
        recognized_count > 1
        or any(item.warning_functions for item in items)
        or (recognized_count == 1 and is_prose(name))
    ):
        return merge_synonyms(items, " ")
    return [ParsedItem(name, None)]


def _apply_parenthetical(
    items: list[ParsedItem], parenthetical: str, index: IngredientIndex
) -> list[ParsedItem]:
    """Return `items` with the names that `parenthetical` adds to the item that contains it."""
    owner = next((item for item in items if parenthetical in item.name), None)
    if owner is None:
        return items + _read_parenthetical(parenthetical, index)
    if is_note(parenthetical, owner, index):
        return items
    owner_index = items.index(owner)
    replacement = expand_parenthetical(
        owner, parenthetical, _read_parenthetical(parenthetical, index)
    )
    return [*items[:owner_index], *replacement, *items[owner_index + 1 :]]


def _read_parenthetical(parenthetical: str, index: IngredientIndex) -> list[ParsedItem]:
    return [
        item
        for fragments in split_sentences(parenthetical[1:-1])
        for fragment in fragments
        for item in read_fragment(fragment, index)
    ]
