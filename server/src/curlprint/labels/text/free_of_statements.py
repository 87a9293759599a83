"""Removes statements of what a product lacks, whose names would cause false warnings."""

import re

_SUBSTANCE = r"""
    (?:(?:added|artificial|synthetic|harsh|drying|animal|any)\s){0,2}
    (?:(?:(?:sodium|ammonium)\slaur(?:yl|eth)\s)?sul(?:f|ph)at|silicon|silikon|dimethicon|parab[eè]n
      |phthalat|mineral\soil|petrol(?:at|e)um|paraffin|fragranc|p[ae]rfum|alcoh?ol|protein|gluten
      |sle?s|dye|colou?r(?:ant)?|propylene\sglycol|formaldehyd|lanolin|wax|peg|dea|paba|cruelty)
    [eao]?s?
"""
_CONJUNCTION = r"(?:-?\s?[,/&•]\s?(?:(?:and|n?or)\s)?|-?\s(?:and|n?or|et|ni)\s)"
_SUBSTANCE_LIST = rf"{_SUBSTANCE}(?:{_CONJUNCTION}{_SUBSTANCE}){{0,15}}"
_LIST_NEGATION = r"""
    (?:free[\s-](?:of|from)|(?:(?:formulated|made)\s)?without|(?:contains|with)\sno
      |does(?:\snot|n't)\scontain|sans|ohne)
"""
_FREE_SUFFIX = r"[\s-]?(?:free|frei)\b(?![\s-](?:of|from)\b)"
# After a comma, a line break wraps the list and starts no sentence.
_SENTENCE_START = r"(?:^|(?<=[.!]\s)|(?<=[^,]\n))"

_FREE_OF_STATEMENT = re.compile(
    rf"""\b(?:
        {_SENTENCE_START} (?:{_LIST_NEGATION}|no(?![\s.]*\d)) [:\s]
            (?:(?!\b(?:ingredients?\s?:|aqua\b|water\b))[^.!\n])*
      | {_SENTENCE_START} {_SUBSTANCE_LIST} {_FREE_SUFFIX}
      | {_LIST_NEGATION} :?\s {_SUBSTANCE_LIST} \b
      | (?:no|non|zero|sin|senza|(?<![.,])0\s?%) [\s-] {_SUBSTANCE} \b
            (?:\sn?or\s{_SUBSTANCE}\b)?
      | {_SUBSTANCE} {_FREE_SUFFIX}
    )""",
    re.IGNORECASE | re.VERBOSE,
)
# A cheap test that spares most labels the full pattern.
_NEGATION_HINT = re.compile(r"fre[ei]|without|contain|sans|ohne|zero|senza|sin\b|non?\b|%")


def remove_free_of_statements(text: str) -> str:
    """Return `text` without phrases such as "no sulfates" and "silicone- and paraben-free"."""
    return _FREE_OF_STATEMENT.sub("", text) if _NEGATION_HINT.search(text.lower()) else text
