"""Merges adjacent names of one ingredient, as in "Aqua / Water" or "Panthenol Vitamin B5"."""

import re

from curlprint.labels.matching.items import ParsedItem

_VITAMIN_NAME = re.compile(r"(?:pro\W?)?vit(?:amin|\b)", re.IGNORECASE)


def merge_synonyms(items: list[ParsedItem], separator: str) -> list[ParsedItem]:
    """Return `items` with each run of synonyms as one item, its names joined by `separator`."""
    merged_items: list[ParsedItem] = []
    for item in items:
        if merged_items and is_synonym(item, merged_items[-1]):
            previous_item = merged_items.pop()
            name = f"{previous_item.name}{separator}{item.name}"
            merged_items.append(ParsedItem(name, previous_item.match))
        else:
            merged_items.append(item)
    return merged_items


def is_synonym(item: ParsedItem, previous_item: ParsedItem) -> bool:
    if item.match is None or previous_item.match is None:
        return False
    if _VITAMIN_NAME.match(item.name) and not _VITAMIN_NAME.match(previous_item.name):
        return not set(item.match.functions).isdisjoint(previous_item.match.functions)
    return item.match.entry is not None and item.match.entry is previous_item.match.entry
