"""Decides whether the parts of a name with slashes are one ingredient."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.items import Fragment, Match, ParsedItem, flatten_fragments
from curlprint.labels.matching.synonyms import is_synonym, merge_synonyms

_MAX_PART_COUNT = 5
_CHEMICAL_ENDING = re.compile(r"(?:ate|ide|[aeo]ne|ic|yl)s?$", re.IGNORECASE)
_TRANSLATED_FORM = re.compile(r"(?:extrait|huile|beurre|cire|jus|extracto|aceite)\s", re.IGNORECASE)


def match_slash_parts(parts: list[Fragment], index: IngredientIndex) -> Match | None:
    """Return one match for the items of all `parts`, or None if they are several ingredients."""
    items = flatten_fragments(parts)
    if not len(items) <= len(parts) <= _MAX_PART_COUNT or _has_unknown_chemical(items, index):
        return None
    match = _select_shared_match(items)
    if match is None or match.entry is None or _are_translations(items):
        return match
    part_name = match.entry.common_name or match.entry.inci_name
    return Match.from_family(f"one part of it is {part_name}", *match.functions)


def _has_unknown_chemical(items: list[ParsedItem], index: IngredientIndex) -> bool:
    return any(
        index.plants.contains_chemical_word(extract_words(item.name))
        for item in items
        if item.match is None and not _TRANSLATED_FORM.match(item.name)
    )


def _select_shared_match(items: list[ParsedItem]) -> Match | None:
    """Return the best match of `items` if they name at most one entry, which has every warning."""
    matches = [item.match for item in merge_synonyms(items, " ") if item.match]
    entry_matches = {match.entry.inci_name: match for match in reversed(matches) if match.entry}
    if not matches or len(entry_matches) > 1:
        return None
    best_match = next(iter(entry_matches.values()), matches[0])
    functions = set(best_match.functions)
    are_compatible = all(functions.intersection(match.functions) for match in matches)
    has_every_warning = all(item.warning_functions <= functions for item in items)
    return best_match if are_compatible and has_every_warning else None


def _are_translations(items: list[ParsedItem]) -> bool:
    """Tell "Cera Alba/Bijenwas" from a compound such as "Ceria/Silica".

    A name with translations repeats itself, or begins with a known name and has no chemical after.
    """
    first_item, *other_items = items
    final_words = {item.name.lower().rpartition(" ")[2] for item in items}
    if len(final_words) == 1 or any(map(is_synonym, other_items, items)):
        return True
    if first_item.match is None or first_item.match.entry is None:
        return False
    return not any(_CHEMICAL_ENDING.search(item.name) for item in other_items)
