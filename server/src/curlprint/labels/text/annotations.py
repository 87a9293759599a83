"""Removes what is printed among the names but names nothing: amounts, codes and addresses."""

import re

_FLAGS = re.IGNORECASE | re.VERBOSE
_WEB_ADDRESS = re.compile(
    r"(?<![^\s(,]) (?:https?://|www\.|[\w@.-]{1,60}\.(?:com|net|org|co\.uk)\b) [^\s,]*", _FLAGS
)
_CONTAINS_PHRASE = re.compile(
    r"""\b(?<!may\s)(?<!also\s) (?:contains\s|(?=less|[12]%\sor))
    (?:(?:less\sthan\s[12]%|[12]%\sor\sless)(?:\sof)?(?:\seach\sof)?(?:\sthe\sfollowing)?:?)?""",
    _FLAGS,
)
_PERCENTAGE = re.compile(
    r"(?<![\w-]) (?:[<>≤~]\s?)? \d{1,3}(?:[.,]\d{1,4})? (?:-\d{1,3})? \s?% (?:\s?[wv]/[wv]\b)?",
    _FLAGS,
)
_QUANTITY = re.compile(
    r"(?<![\w-]) \d{1,4}(?:\.\d{1,2}|,\d00)? \s? (?:mle?|mg|ppm|(?:fl\.?\s?)?oz) \b", _FLAGS
)
_FORMULA_CODE = re.compile(
    r"\b (?:(?:code\s)?f[.,]?\s?i[.,]?\s?l[.,]?|iln) [\s:\#]{0,3} [a-z]?\d{4,9} (?:/\d{1,2})?",
    _FLAGS,
)
_PARENTHESIZED_CODE = re.compile(r"\( [a-z]\d{4,9} /\d{1,2} \)", _FLAGS)
_BATCH_CODE = re.compile(r"\d(?<![\w-]\d) \d{5,13} \w{0,6} (?:\s[a-z]\d{0,2}\b(?!-\d))?", _FLAGS)

# Each pattern runs only on text that has one of its substrings, which spares most labels.
_HINTS_BY_PATTERN = {
    _WEB_ADDRESS: ("http", "www", ".co", ".net", ".org"),
    _CONTAINS_PHRASE: ("contains", "less"),
    _PERCENTAGE: ("%",),
    _QUANTITY: ("ml", "mg", "ppm", "oz"),
    _FORMULA_CODE: ("f.", "f,", "fil", "iln"),
}

_STATEMENT_START = re.compile(
    r"""[\s*] (?=[acdfhkmpuw*]) (?=
        (?:made\sin|manufactured|distributed|dist\.|fabriqu[eé]|directions?|how\sto\suse|warnings?
          |caution|pr[eé]cautions?|for\sexternal|keep\s(?:out|away)|avoid\scontact|purpose|uses)\b
      | \*{1,4}\s?=?\s?(?:certifi|organic|ingr[eé]d|issu|from|derived|natural|fair|denotes|aus\s)
    )""",
    _FLAGS,
)


def remove_annotations(text: str) -> str:
    """Return `text` without web addresses, percentages, quantities and makers' codes."""
    lowercase_text = text.lower()
    for pattern, hints in _HINTS_BY_PATTERN.items():
        if any(hint in lowercase_text for hint in hints):
            text = pattern.sub("", text)
    return _BATCH_CODE.sub("", _PARENTHESIZED_CODE.sub("", text))


def separate_statements(text: str) -> str:
    """End the sentence before a footnote or a standard statement such as "Made in"."""
    return _STATEMENT_START.sub("!", text)
