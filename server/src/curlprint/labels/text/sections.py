"""Divides a label at its headings."""

import re
from dataclasses import dataclass

_INGREDIENTS_WORD = r"""
    (?:ingr[eé]di[eë]nt(?:s|es|en|i|\(s\))?(?:\slist)?|inci|composition|inhaltsstoffe|sk[lł]adniki)
"""
_INGREDIENTS_HEADING = re.compile(
    rf"""\b
    (?:(?P<highlight>key|hero|featured|star)\s|(?:(?:in)?active|other|full|all)\s)?
    {_INGREDIENTS_WORD} (?:\s?[/(]\s?{_INGREDIENTS_WORD}\)?){{0,5}} (?:\s?\([^(),]{{1,30}}\))?
    (?:(?:\s\w*\d\w*)?\s?: | \s?[-;.]?(?=\n|\s(?:aqua|water)\b) | \s-\s)
    | ^{_INGREDIENTS_WORD}\b""",
    re.IGNORECASE | re.VERBOSE,
)
_MAY_CONTAIN_MARKER = r"""
    (?:\bmay\s(?:also\s)?contains?(?:\straces\sof)?|\bpeut\scontenir|\bpuede\scontener
      |\bkann\senthalten|\+\s?/\s?-|±)
"""
_MAY_CONTAIN_HEADING = rf"""
    (?:(?:\({_MAY_CONTAIN_MARKER}\)|{_MAY_CONTAIN_MARKER})[\s/:]{{0,3}}){{1,5}}+
"""
_MAY_CONTAIN_SECTION = re.compile(
    rf"""\(\s? {_MAY_CONTAIN_HEADING} (?P<enclosed>(?:[^()]|\([^()]*+\))++) \)
    | {_MAY_CONTAIN_HEADING} (?P<remainder>.*)""",
    re.IGNORECASE | re.VERBOSE | re.DOTALL,
)
# A cheap test that spares most labels the full pattern.
_MAY_CONTAIN_HINTS = ("conta", "conte", "enthalten", "+", "±")
_SECTION_BREAK = "\n\n"


@dataclass(frozen=True, slots=True)
class LabelSections:
    ingredients: str
    may_contain: str


def split_sections(text: str) -> LabelSections:
    """Remove the headings of `text`, and separate its "may contain" lists from the rest."""
    sections = _split_at_ingredient_headings(text)
    lowercase_text = text.lower()
    if not any(hint in lowercase_text for hint in _MAY_CONTAIN_HINTS):
        return LabelSections(ingredients=_SECTION_BREAK.join(sections), may_contain="")
    return LabelSections(
        ingredients=_SECTION_BREAK.join(
            _MAY_CONTAIN_SECTION.sub("", section) for section in sections
        ),
        may_contain=_SECTION_BREAK.join(
            match["enclosed"] or match["remainder"]
            for section in sections
            for match in _MAY_CONTAIN_SECTION.finditer(section)
        ),
    )


def _split_at_ingredient_headings(text: str) -> list[str]:
    """Return the text around the headings, less "Key ingredients" if a full list has a heading."""
    headings = list(_INGREDIENTS_HEADING.finditer(text))
    has_full_list = any(not heading["highlight"] for heading in headings)
    ends = [*(heading.start() for heading in headings), len(text)]
    sections = [text[: ends[0]]] + [
        text[heading.end() : end]
        for heading, end in zip(headings, ends[1:], strict=True)
        if not (heading["highlight"] and has_full_list)
    ]
    return [section.strip() for section in sections if section.strip()]
