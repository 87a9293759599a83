"""Removes what is printed among the names but names nothing: amounts, codes and addresses."""

import re

_WEB_ADDRESS = re.compile(
    r"(?<![^\s(,])(?:(?:https?://|www\.)[^\s,]*|[\w@.-]{1,60}\.(?:com|net|org|co\.uk)\b[^\s,]*)",
    re.IGNORECASE,
)
_AMOUNT_OR_CODE = re.compile(
    r"""(?=[\d(<>≤~f])(?:
        (?<![\w-]) (?:[<>≤~]\s?)? \d{1,3}(?:[.,]\d{1,4})? (?:-\d{1,3})? \s?% (?:\s?[wv]/[wv]\b)?
      | (?<![\w-]) \d{1,4}(?:\.\d{1,2})? \s? (?:ml|mg|(?:fl\.?\s?)?oz) \b
      # Formula codes: "F.I.L. C46984/1", "(F01)" and "1166061 A".
      | \b f[.,]?\s?i[.,]?\s?l[.,]? [\s:\#]{0,3} [a-z]?\d{4,9} (?:/\d{1,2})?
      | \( f\d{2,3} \)
      | (?<![\w-]) \d{6,14} \w{0,6} (?:\s[a-z]\d{0,2}\b(?!-\d))?
    )""",
    re.IGNORECASE | re.VERBOSE,
)
_STATEMENT_START = re.compile(
    r"""[\s*] (?=[acdfhkmnpuw*]) (?=
        (?:made\sin|manufactured|distributed|dist\.|fabriqu[eé]|directions?|how\sto\suse|warnings?
          |caution|pr[eé]cautions?|for\sexternal|keep\s(?:out|away)|avoid\scontact|purpose|uses)\b
      | \*{1,4}\s?=?\s?(?:certifi|organic|ingr[eé]d|issu|from|derived|natural|fair|denotes|aus\s)
    )""",
    re.IGNORECASE | re.VERBOSE,
)


def remove_annotations(text: str) -> str:
    """Return `text` without web addresses, percentages, volumes and formula codes."""
    return _AMOUNT_OR_CODE.sub("", _WEB_ADDRESS.sub("", text))


def separate_statements(text: str) -> str:
    """End the sentence before a footnote or a standard statement such as "Made in"."""
    return _STATEMENT_START.sub("!", text)
