"""Divides a label at its headings."""

import re

_INGREDIENTS_WORD = r"""
    (?:ingr[eé]di[eë]nt(?:s|es|en|i|\(s\))?(?:\slist)?|inci|composition|inhaltsstoffe|sk[lł]adniki)
"""
_INGREDIENTS_TITLE = rf"""
    {_INGREDIENTS_WORD} (?:\s?[/(]\s?{_INGREDIENTS_WORD}\)?){{0,5}} (?:\s?\([^(),]{{1,30}}\))?
"""
_INGREDIENTS_HEADING = re.compile(
    rf"""\b (?:(?P<highlight>key|hero|featured|star)\s|(?:(?:in)?active|other|full|all)\s)?
        {_INGREDIENTS_TITLE}
        (?:(?:\s\w{{0,9}}\d\w{{0,9}})?\s?: | \s-\s | [;.]?(?=\s(?:aqua|water)\b))
    | ^ (?:(?:in)?active\s)? {_INGREDIENTS_TITLE} (?!\w)""",
    re.IGNORECASE | re.VERBOSE | re.MULTILINE,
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
# Cheap tests that spare most labels the full patterns.
_HEADING_HINTS = ("ingr", "inci", "composition", "inhalt", "adniki")
_MAY_CONTAIN_HINTS = ("conta", "conte", "enthalten", "+", "±")


def split_at_headings(text: str) -> list[str]:
    """Return the text before the first "Ingredients" heading, then the text after each.

    "Key ingredients" repeats part of the full list, and is left out if that has a heading.
    """
    if not _contains_any(text, _HEADING_HINTS):
        return [text]
    headings = list(_INGREDIENTS_HEADING.finditer(text))
    has_full_list = any(not heading["highlight"] for heading in headings)
    ends = [*(heading.start() for heading in headings), len(text)]
    return [text[: ends[0]].strip()] + [
        text[heading.end() : end].strip()
        for heading, end in zip(headings, ends[1:], strict=True)
        if not (heading["highlight"] and has_full_list)
    ]


def split_may_contain(text: str) -> tuple[str, list[str]]:
    """Return `text` without its "may contain" lists, and those lists."""
    if not _contains_any(text, _MAY_CONTAIN_HINTS):
        return text, []
    matches = _MAY_CONTAIN_SECTION.finditer(text)
    return (
        _MAY_CONTAIN_SECTION.sub("", text).strip(),
        [match["enclosed"] or match["remainder"] for match in matches],
    )


def _contains_any(text: str, substrings: tuple[str, ...]) -> bool:
    lowercase_text = text.lower()
    return any(substring in lowercase_text for substring in substrings)
