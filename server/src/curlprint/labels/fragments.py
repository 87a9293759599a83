"""Reads the text between two separators, which usually holds one name and may hold several."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.items import Match, ParsedItem, count_recognized, flatten_fragments
from curlprint.labels.matching.names import match_dictionary_name, match_unlisted_name
from curlprint.labels.matching.parentheticals import expand_parenthetical, is_note
from curlprint.labels.matching.segmentation import segment_names
from curlprint.labels.matching.slashes import match_slash_parts
from curlprint.labels.matching.synonyms import merge_synonyms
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
_LEADING_PREPOSITION = re.compile(r"^(?:with|in)\s", re.IGNORECASE)
# In a name with one of these words, slashes join the components of one ingredient.
_COMPOUND_NAME = re.compile(r"polymer|ferment|esters?\b|glycerides?\b", re.IGNORECASE)


def read_fragment(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Return the items in `text`: none if it has only digits, punctuation or qualifiers."""
    if item := index.find_item_by_spelling(text.strip("* ")):
        return [item]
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
    if match := _match_slash_alternatives(name, index) or match_unlisted_name(words, index):
        return [ParsedItem(name, match)]
    return _read_slash_synonyms(name, index) or _read_unseparated_names(name, index)


def _split_name(name: str, separator: re.Pattern[str]) -> list[str]:
    if not separator.search(name):
        return [name]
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
    part_items = [_read_names(part, index) for part in parts]
    if match := match_slash_parts(part_items, index):
        return [ParsedItem(name, match)]
    items = flatten_fragments(part_items)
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
        for fragments in split_sentences(_LEADING_PREPOSITION.sub("", parenthetical[1:-1]))
        for fragment in fragments
        for item in read_fragment(fragment, index)
    ]
