"""Completes names that share a word, as in "Extracts of Sage and Nettle" or "Oat and Soy Oils"."""

import re

from curlprint.labels.index import IngredientIndex
from curlprint.labels.matching.botanical_families import infer_botanical_family
from curlprint.labels.matching.plants import PLANT_FORMS
from curlprint.labels.text.names import clean_name, extract_name_words
from curlprint.labels.text.splitting import mask_parentheticals, split_outside_parentheses

_LEADING_FORM = re.compile(
    r"""\b(?:an?\s)?(?:(?P<aqueous>aqueous\s(?:_+\s)?)|herbal\s|botanical\s)?
    (?P<form>extract|infusion|essential\soil|oil) (?:s?(?:\sblend)?\sof\b:?|s:)""",
    re.IGNORECASE | re.VERBOSE,
)
_TRAILING_FORM = re.compile(
    r"""\s (?P<form>(?:(?:essential\s)?oil|butter|extract)(?=s)|protein|paraben|alcohol|sulfate)
    (?P<plural>s)? \W{0,3}$""",
    re.IGNORECASE | re.VERBOSE,
)
_AND = re.compile(r"(?:^|\s)(?:and|&)\s", re.IGNORECASE)
_VITAMIN_LETTER = re.compile(r"\b[abcdefhk]\d{0,2}\b(?![-.&]\w)", re.IGNORECASE)
_VITAMIN_LIST = re.compile(
    rf"""\bvitamins?\s (?P<letters>{_VITAMIN_LETTER.pattern}
        (?:(?:,?\s(?:and|&)\s|,\s?){_VITAMIN_LETTER.pattern})+)""",
    re.IGNORECASE | re.VERBOSE,
)
# A cheap test that spares most labels the full patterns.
_SHARED_FORM_HINT = re.compile(r"of\b|and\s|&|:")


def expand_vitamin_lists(text: str) -> str:
    """Rewrite "Vitamins A, C & E" as three names."""

    def expand_list(match: re.Match[str]) -> str:
        letters = _VITAMIN_LETTER.findall(match["letters"])
        return ", ".join(f"Vitamin {letter}" for letter in letters)

    return _VITAMIN_LIST.sub(expand_list, text) if "vitamin" in text.lower() else text


def distribute_shared_forms(fragments: list[str], index: IngredientIndex) -> list[str]:
    """Return `fragments` with a shared form appended to each name that lacks it."""
    if not _SHARED_FORM_HINT.search(" ".join(fragments).lower()):
        return fragments
    return _distribute_trailing_forms(_distribute_leading_forms(fragments, index), index)


def _distribute_leading_forms(fragments: list[str], index: IngredientIndex) -> list[str]:
    completed_fragments: list[str] = []
    form = None
    for fragment in fragments:
        text = fragment
        match = _LEADING_FORM.search(mask_parentheticals(fragment))
        if match and not index.find_entry(fragment):
            form = match["form"].title().replace("Infusion", "Extract")
            prefix = fragment[: match.start()].strip()
            completed_fragments += filter(None, [prefix, "Water" if match["aqueous"] else None])
            text = fragment[match.end() :]
        if form is None:
            completed_fragments.append(text)
            continue
        for part in _split_at_and(text):
            form = form if form and _accepts_form(part, form, index) else None
            completed_fragments.append(f"{clean_name(part)} {form}" if form else part)
    return completed_fragments


def _distribute_trailing_forms(fragments: list[str], index: IngredientIndex) -> list[str]:
    completed_fragments: list[str] = []
    for fragment in fragments:
        match = _AND.search(fragment) and _TRAILING_FORM.search(fragment)
        if not match:
            completed_fragments.append(fragment)
            continue
        completed_fragments += _split_at_and(fragment[: match.end("form")])
        for part_index in reversed(range(len(completed_fragments) - 1)):
            part = completed_fragments[part_index]
            # "Lanolin and Cetyl Alcohol" does not name lanolin alcohol.
            is_complete = not match["plural"] and index.find_entry(part)
            if is_complete or not _accepts_form(part, match["form"], index):
                break
            completed_fragments[part_index] = f"{clean_name(part)} {match['form']}"
    return completed_fragments


def _split_at_and(text: str) -> list[str]:
    return [part.strip() for part in split_outside_parentheses(text, _AND) if part.strip()]


def _accepts_form(text: str, form: str, index: IngredientIndex) -> bool:
    words = extract_name_words(text)
    if not words or not PLANT_FORMS.isdisjoint(words):
        return False
    if index.find_entry_by_words([*words, *form.lower().split()]):
        return True
    is_plant_form = form.lower().split()[-1] in PLANT_FORMS
    return is_plant_form and infer_botanical_family([*words, "extract"], index.plants) is not None
