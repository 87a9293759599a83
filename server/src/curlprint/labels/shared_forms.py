"""Completes plant names that share one form, as in "Extracts of Rosemary, Nettle and Sage"."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.botanical_families import infer_botanical_family
from curlprint.labels.matching.plants import PLANT_FORMS
from curlprint.labels.text.names import clean_name, extract_name_words
from curlprint.labels.text.splitting import mask_parentheticals, split_outside_parentheses

_INTRODUCTION = re.compile(
    r"""\b(?:an?\s)?(?:(?:aqueous|herbal|botanical)\s(?:_+\s)?)?
    (?P<form>extract|infusion|essential\soil|oil)s?(?:\sblend)?\sof\b:?""",
    re.IGNORECASE | re.VERBOSE,
)
_AND = re.compile(r"(?:^|\s)(?:and|&)\s", re.IGNORECASE)


def distribute_shared_forms(fragments: list[str], index: IngredientIndex) -> list[str]:
    """Append the form that "extracts of" or "oils of" announces to each plant that follows."""
    completed_fragments = []
    form = None
    for fragment in fragments:
        text = fragment
        if introduction := _find_introduction(fragment, index):
            form = introduction["form"].title().replace("Infusion", "Extract")
            completed_fragments.append(fragment[: introduction.start()])
            text = fragment[introduction.end() :]
        if form is None:
            completed_fragments.append(text)
            continue
        for part in filter(str.strip, split_outside_parentheses(text, _AND)):
            form = form if _is_plant_without_form(part, index) else None
            completed_fragments.append(f"{clean_name(part)} {form}" if form else part)
    return completed_fragments


def _find_introduction(fragment: str, index: IngredientIndex) -> re.Match[str] | None:
    if "of" not in fragment.lower() or index.find_entry(fragment):
        return None
    return _INTRODUCTION.search(mask_parentheticals(fragment))


def _is_plant_without_form(text: str, index: IngredientIndex) -> bool:
    words = extract_name_words(text)
    return (
        PLANT_FORMS.isdisjoint(words)
        and infer_botanical_family([*words, "extract"], index.plants) is not None
    )
