"""Removes statements of what a product lacks, whose names would cause false warnings.

Inside a list, a statement extends only as far as is certain, so that it hides no ingredient.
"""

import re

_MODIFIERS = r"(?:(?:added|artificial|synthetic|harsh|drying|animal|any)\s){0,2}"
_SUBSTANCE_STEM = rf"""{_MODIFIERS}
    (?:(?:(?:sodium|ammonium)\slaur(?:yl|eth)\s)?sul(?:f|ph)at|silicon|silikon|dimethicon|parab[eè]n
      |phthalat|mineral\soil|petrol(?:at|e)um|paraffin|fragranc|p[ae]rfum|alcoh?ol|protein|gluten
      |sle?s|dye|colou?r(?:ant)?|propylene\sglycol|formaldehyd|lanolin|wax|peg|dea|paba|cruelty
      |scent)
    [eao]?
"""
_SUBSTANCE = rf"{_SUBSTANCE_STEM}s?"
_COMMA = r"(?:-?\s?[,•]\s?(?:(?:and|n?or)\s)?)"
_CONJUNCTION = r"(?:-?\s?[/&]\s?|-?\s(?:and|n?or|et|ni)\s)"
_SUBSTANCE_LIST = rf"{_SUBSTANCE} (?:(?:{_COMMA}|{_CONJUNCTION}){_SUBSTANCE}){{0,15}}"
# After a comma, only a plural ("parabens") cannot be the next ingredient.
_CERTAIN_SUBSTANCE_LIST = rf"""
    {_SUBSTANCE} (?:{_COMMA}{_SUBSTANCE_STEM}s|{_CONJUNCTION}{_SUBSTANCE}){{0,15}}
"""
_NEGATING_PREPOSITION = r"(?:free[\s-](?:of|from)|without|with\sno|sans|ohne)"
_NEGATING_VERB = r"""
    (?:(?:formulated|made)\swithout|contains\sno
      |(?:never|do(?:es)?(?:\snot|n't))\s(?:contains?|includes?|add|use(?=:))|we\snever\suse
      |(?:is|are|it's|and|also|always|completely)\sfree\s(?:of|from)
      |(?:excluded|banned)\singredients(?=:))
"""
_FREE_SUFFIX = r"[\s-]?(?:free|frei)\b(?![\s-](?:of|from)\b)"
# After a comma, a line break wraps the list and starts no sentence.
_SENTENCE_START = r"(?:^|(?<=[.!]\s)|(?<=[.!]\s\*)|(?<=[^,]\n))"
_STATEMENT_END = r"""
    (?:$|[.!\n)]|\b(?:ingredients?\s?:|aqua\b|water\b(?![\s-](?:in)?soluble)))
"""
_INTRODUCTION = r"(?:\s(?:any\sof\s)?(?:the\sfollowing|these)[\w ]{0,60}(?=:))"
# A longer sentence has probably lost its period and run into the ingredient list.
_REST_OF_SENTENCE = rf"""
    [:\s] (?:,\n|\([^()]{{0,80}}\)|(?!{_STATEMENT_END}).){{0,200}}+ (?={_STATEMENT_END})
"""
# Under a heading, a line that names anything else may begin the ingredient list.
_SUBSTANCE_LINES = rf":(?:\n[•*-]?\s?{_SUBSTANCE_LIST}(?=$|[.\n]))+"
_NEGATED_TEXT = rf"{_INTRODUCTION}? (?:{_SUBSTANCE_LINES}|{_REST_OF_SENTENCE})"

_FREE_OF_STATEMENT = re.compile(
    rf"""\b(?:
        {_NEGATING_VERB} {_NEGATED_TEXT}
      | {_SENTENCE_START} (?:{_NEGATING_PREPOSITION}|(?:no|0\s?%)(?=:|\s{_SUBSTANCE}))
            {_NEGATED_TEXT}
      | {_SENTENCE_START} {_SUBSTANCE_LIST} {_FREE_SUFFIX}
      | (?:(?<=,\s)|(?<=\()) {_NEGATING_PREPOSITION} :?\s {_SUBSTANCE_LIST} \b
      | (?:{_NEGATING_PREPOSITION}:?|non?|zero|sin|senza|(?<!\d[.,])0\s?%) [\s-]
            {_CERTAIN_SUBSTANCE_LIST} \b
      | {_SUBSTANCE} {_CONJUNCTION} {_SUBSTANCE} {_FREE_SUFFIX} (?![ ]\w)
      | {_SUBSTANCE} {_FREE_SUFFIX}
    )""",
    re.IGNORECASE | re.VERBOSE,
)
# A cheap test that spares most labels the full pattern.
_NEGATION_HINT = re.compile(
    r"fre[ei]|without|never|n't|sans|ohne|zero|senza|sin\b|no(?<!\wno)[nt]?\b|%|excluded|banned"
)


def remove_free_of_statements(text: str) -> str:
    """Return `text` without phrases such as "no sulfates" and "silicone- and paraben-free"."""
    return _FREE_OF_STATEMENT.sub("", text) if _NEGATION_HINT.search(text.lower()) else text
