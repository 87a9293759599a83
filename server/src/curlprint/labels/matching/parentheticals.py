"""Decides whether a parenthetical is a note, a synonym or a list of further ingredients."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_match_words, extract_words
from curlprint.labels.matching.items import ParsedItem, count_recognized
from curlprint.labels.matching.synonyms import is_synonym, merge_synonyms
from curlprint.labels.text.names import clean_name, extract_name_words

_NOTE_WORD = re.compile(
    r"\b(?:from|derived|based|source|issu|not|unlike|instead|alternative|replacement|substitute)\b",
    re.IGNORECASE,
)
_BLEND_TITLE = re.compile(
    r"\b(?:blend|complex|base|system|preservatives?|extracts|oils)$", re.IGNORECASE
)
_LIST_SEPARATOR = re.compile("[,;•]")


def is_note(parenthetical: str, owner: ParsedItem, index: IngredientIndex) -> bool:
    """Return whether `parenthetical` describes `owner` or repeats one of its names."""
    if _NOTE_WORD.search(parenthetical.partition(",")[0]):
        return True
    if owner.match is None or owner.match.entry is None:
        return False
    entry_words = index.get_entry_match_words(owner.match.entry)
    return set(extract_match_words(parenthetical)).issubset(entry_words)


def expand_parenthetical(
    owner: ParsedItem, parenthetical: str, inner_items: list[ParsedItem]
) -> list[ParsedItem]:
    """Return what replaces `owner`, given the `inner_items` of its `parenthetical`."""
    members = [item for item in merge_synonyms(inner_items, ", ") if not is_synonym(item, owner)]
    is_trailing = owner.name.endswith(parenthetical)
    is_list = owner.match is None or _LIST_SEPARATOR.search(parenthetical)
    if is_list and count_recognized(members) > (1 if is_trailing else 2):
        return _expand_blend(owner, parenthetical, members)
    if len(members) == 1:
        # Inside a botanical name it is the plant's common name.
        if owner.match and not is_trailing:
            return [owner]
        if owner.match is None and is_trailing and _identifies_owner(members[0]):
            return [ParsedItem(owner.name, members[0].match)]
    return [owner, *(item for item in members if item.warning_functions - owner.warning_functions)]


def _expand_blend(
    owner: ParsedItem, parenthetical: str, members: list[ParsedItem]
) -> list[ParsedItem]:
    title = ParsedItem(clean_name(owner.name.replace(parenthetical, " ")), owner.match)
    is_ingredient = title.warning_functions or not _BLEND_TITLE.search(title.name)
    return [title, *members] if is_ingredient else members


def _identifies_owner(item: ParsedItem) -> bool:
    """Return whether `item` is a formal name. A common one, such as "(Sugar)", may be a source."""
    if item.match is None:
        return False
    words = extract_name_words(item.name)
    entry = item.match.entry
    is_formal = words == extract_words(entry.inci_name) if entry else len(words) > 1
    return is_formal or bool(item.warning_functions)
