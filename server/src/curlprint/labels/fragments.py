"""Reads the text between two separators, which usually holds one name and may hold several."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_match_words
from curlprint.labels.matching.items import Match, ParsedItem, count_recognized
from curlprint.labels.matching.names import match_name
from curlprint.labels.matching.segmentation import segment_names
from curlprint.labels.text.names import clean_name, extract_name_words
from curlprint.labels.text.prose import is_prose
from curlprint.labels.text.splitting import (
    PARENTHETICAL,
    split_outside_parentheses,
    split_sentences,
)

_CONJUNCTION = re.compile(
    r"(?:^|\s)(?:and/or|and|or|&|et|(?:infused\s)?with|plus)(?:\s|$)|\+", re.IGNORECASE
)
_COLON = re.compile(":")
_SLASH = re.compile("/")
# In a name with one of these words, slashes join the components of one ingredient.
_COMPOUND_NAME = re.compile(r"polymer|ferment|esters?\b|glycerides?\b", re.IGNORECASE)
_SOURCE_NOTE = re.compile(r"\b(?:from|derived|based|source|not|alternative|issu)\b", re.IGNORECASE)
_BLEND_TITLE = re.compile(r"\b(?:blend|complex|base|system|preservatives?|extracts|oils)$")
_VITAMIN_NAME = re.compile(r"(?:pro\W?)?vit", re.IGNORECASE)


def read_fragment(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Return the items in `text`: none if it has only digits, punctuation or qualifiers."""
    name = clean_name(text)
    if entry := index.find_entry(name):
        return [ParsedItem(name, Match.from_entry(entry))]
    items = _read_names(name, index)
    for parenthetical in PARENTHETICAL.findall(name):
        items = _apply_parenthetical(items, parenthetical, index)
    return items


def _read_names(text: str, index: IngredientIndex) -> list[ParsedItem]:
    """Return the items named outside parentheses."""
    name = clean_name(text)
    words = extract_name_words(name)
    if all(map(str.isdigit, words)):
        return []
    if entry := index.find_entry_by_words(words):
        return [ParsedItem(name, Match.from_entry(entry))]
    if len(parts := split_outside_parentheses(name, _COLON)) > 1:
        return _read_titled_names(parts, index)
    if len(parts := split_outside_parentheses(name, _CONJUNCTION)) > 1:
        return [item for part in parts for item in _read_names(part, index)]
    if match := match_name(words, index):
        return [ParsedItem(name, match)]
    return _read_slash_synonyms(name, index) or _read_unseparated_names(name, index)


def _read_titled_names(parts: list[str], index: IngredientIndex) -> list[ParsedItem]:
    """Read "Preservative: Phenoxyethanol". Text before a colon is a title unless recognized."""
    *title_items, final_items = (_read_names(part, index) for part in parts)
    return [
        item
        for items in title_items
        if count_recognized(items) >= min(len(items), 2)
        for item in items
        if item.match
    ] + final_items


def _read_slash_synonyms(name: str, index: IngredientIndex) -> list[ParsedItem]:
    """Read "Aqua/Water/Eau" as one item and "Water / Glycerin" as two. Return [] for neither."""
    parts = split_outside_parentheses(name, _SLASH)
    if len(parts) == 1 or _COMPOUND_NAME.search(name):
        return []
    items = [item for part in parts for item in _read_names(part, index)]
    recognized_items = _merge_synonyms([item for item in items if item.match], " / ")
    if len(recognized_items) == 1 and len(items) <= len(parts):
        return [ParsedItem(name, recognized_items[0].match)]
    # An unknown part may be half of a name that has a slash, which segmentation finds.
    return _merge_synonyms(items, " / ") if count_recognized(items) == len(items) else []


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
        return _merge_synonyms(items, " ")
    return [ParsedItem(name, None)]


def _merge_synonyms(items: list[ParsedItem], separator: str) -> list[ParsedItem]:
    merged_items: list[ParsedItem] = []
    for item in items:
        if merged_items and _is_synonym(item, merged_items[-1]):
            previous_item = merged_items.pop()
            name = f"{previous_item.name}{separator}{item.name}"
            merged_items.append(ParsedItem(name, previous_item.match))
        else:
            merged_items.append(item)
    return merged_items


def _is_synonym(item: ParsedItem, previous_item: ParsedItem) -> bool:
    if item.match is None or previous_item.match is None:
        return False
    if _VITAMIN_NAME.match(item.name) and not _VITAMIN_NAME.match(previous_item.name):
        return not set(item.match.functions).isdisjoint(previous_item.match.functions)
    if item.match.entry and previous_item.match.entry:
        return item.match.entry is previous_item.match.entry
    return not item.warning_functions and item.match.functions == previous_item.match.functions


def _apply_parenthetical(
    items: list[ParsedItem], parenthetical: str, index: IngredientIndex
) -> list[ParsedItem]:
    """Return `items` with what `parenthetical` adds to them.

    It adds a blend's members, the identity of an unknown name, or a name with a further warning.
    Anything else is a synonym or a note.
    """
    owner = next((item for item in items if parenthetical in item.name), None)
    if owner is None:
        return items + _read_parenthetical(parenthetical, index)
    if _SOURCE_NOTE.search(parenthetical.partition(",")[0]) or _repeats_name(
        parenthetical, owner, index
    ):
        return items
    owner_index = items.index(owner)
    replacement = _expand_item(owner, parenthetical, _read_parenthetical(parenthetical, index))
    return [*items[:owner_index], *replacement, *items[owner_index + 1 :]]


def _read_parenthetical(parenthetical: str, index: IngredientIndex) -> list[ParsedItem]:
    return [
        item
        for fragments in split_sentences(parenthetical[1:-1])
        for fragment in fragments
        for item in read_fragment(fragment, index)
    ]


def _repeats_name(parenthetical: str, item: ParsedItem, index: IngredientIndex) -> bool:
    if item.match is None or item.match.entry is None:
        return False
    return set(extract_match_words(parenthetical)).issubset(index.get_match_words(item.match.entry))


def _expand_item(
    owner: ParsedItem, parenthetical: str, inner_items: list[ParsedItem]
) -> list[ParsedItem]:
    members = [item for item in _merge_synonyms(inner_items, ", ") if not _is_synonym(item, owner)]
    is_trailing = owner.name.endswith(parenthetical)
    if count_recognized(members) > (1 if is_trailing else 2):
        title = ParsedItem(clean_name(owner.name.replace(parenthetical, " ")), owner.match)
        is_blend_title = _BLEND_TITLE.search(title.name.lower()) and not title.warning_functions
        return members if is_blend_title else [title, *members]
    if owner.match is None and is_trailing and len(members) == 1:
        match = members[0].match
        if match and (match.entry or len(extract_name_words(members[0].name)) > 1):
            return [ParsedItem(owner.name, match)]
    if not is_trailing and owner.match and len(members) == 1:
        return [owner]
    return [owner, *(item for item in members if item.warning_functions - owner.warning_functions)]
