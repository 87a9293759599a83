"""Lists the ways in which labels print an entry's names."""

import re
from dataclasses import dataclass

from curlprint.dictionary.entries import IngredientEntry
from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.plants import get_plant_words
from curlprint.labels.text.splitting import PARENTHETICAL

_BOTANICAL_NAME = re.compile(r"(\S+ \S+) (.*(?:Oil|Butter|Extract|Juice))")


@dataclass(frozen=True, slots=True)
class IndexedName:
    """One of an entry's names: its INCI name, its common name or an alias."""

    text: str
    words: list[str]
    entry: IngredientEntry


def list_names(entries: list[IngredientEntry]) -> list[IndexedName]:
    """Return every name, in ascending priority for a spelling that several entries share."""
    texts = [
        *((entry.common_name, entry) for entry in entries if entry.common_name),
        *((alias, entry) for entry in entries for alias in entry.aliases),
        *((entry.inci_name, entry) for entry in entries),
    ]
    shortened_texts = [
        (" ".join(PARENTHETICAL.sub(" ", text).split()), entry)
        for text, entry in texts
        if " (" in text
    ]
    names = (
        IndexedName(text, extract_words(text), entry) for text, entry in shortened_texts + texts
    )
    return [name for name in names if name.words]


def list_combined_spellings(entry: IngredientEntry) -> list[str]:
    """Combine the INCI and common names, as in "Water (Aqua)" or "Cocos Nucifera (Coconut) Oil"."""
    inci_name, common_name = entry.inci_name, entry.common_name
    if common_name is None:
        return []
    spellings = [
        f"{inci_name} ({common_name})",
        f"{common_name} ({inci_name})",
        f"{inci_name}/{common_name}",
        f"{inci_name} / {common_name}",
    ]
    plant = " ".join(get_plant_words(common_name.lower().split()))
    if plant and (botanical_name := _BOTANICAL_NAME.fullmatch(inci_name)):
        binomial, part = botanical_name.groups()
        spellings += [f"{binomial} ({plant}) {part}", f"{binomial} {plant} {part}"]
    return spellings
