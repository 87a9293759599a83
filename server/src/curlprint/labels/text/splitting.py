"""Splits a list into sentences, and each sentence into the fragments between its separators."""

import re

# Matches a closed parenthesis with one level of nesting. An unclosed one is plain punctuation.
PARENTHETICAL = re.compile(r"\((?:[^()]++|\([^()]*+\))*+\)")

_LIST_SEPARATORS = ",;•\t"
_ABBREVIATIONS = ("no", "nr", "ext", "st", "var", "sp", "spp", "ssp", "subsp", "vit", "cert", "org")
_NOT_AFTER_ABBREVIATION = "".join(rf"(?<!\b{word}\.)" for word in _ABBREVIATIONS)
_BOUNDARY = re.compile(
    rf"""(?=[(,;•\t\n.!*+-])(?:
        (?P<separator>
            \(\s?(?:and|et|&)\s?\) | [;•\t] | (?<=\s)[-+*](?=\s)
            # The commas of "1,2-Hexanediol", "N,N-Bis" and "0,5%" separate nothing.
          | , (?!(?<=\b[1-4],)[2-9]\b) (?!(?<=\s1,)\s[2-9]\b) (?!(?<=\bn,)n\b)
              (?!(?<=\d,)\d{{1,3}}\s?%)
        )
      | (?P<sentence_end> \n\n | ! | \. {_NOT_AFTER_ABBREVIATION} (?<!\b[a-z]\.) (?!\d|\s?[,/(]))
      | {PARENTHETICAL.pattern}
    )""",
    re.IGNORECASE | re.VERBOSE,
)


def split_sentences(text: str) -> list[list[str]]:
    """Return the non-empty fragments of each sentence. Parentheses are not split."""
    if _is_one_name_per_line(text):
        text = "\n\n".join(paragraph.replace("\n", ";") for paragraph in text.split("\n\n"))
    sentences: list[list[str]] = [[]]
    start = 0
    for boundary in _BOUNDARY.finditer(text):
        if boundary.lastgroup is None:
            continue
        sentences[-1].append(text[start : boundary.start()].strip())
        start = boundary.end()
        if boundary.lastgroup == "sentence_end":
            sentences.append([])
    sentences[-1].append(text[start:].strip())
    return [list(filter(None, fragments)) for fragments in sentences if any(fragments)]


def split_outside_parentheses(text: str, separator: re.Pattern[str]) -> list[str]:
    """Split `text` at each match of `separator` that is not inside parentheses."""
    parts = []
    start = 0
    for match in separator.finditer(mask_parentheticals(text)):
        parts.append(text[start : match.start()])
        start = match.end()
    return [*parts, text[start:]]


def mask_parentheticals(text: str) -> str:
    """Overwrite each parenthetical with underscores, which are neither words nor separators."""
    return PARENTHETICAL.sub(lambda match: "_" * len(match[0]), text)


def _is_one_name_per_line(text: str) -> bool:
    return text.count("\n") > 2 * sum(map(text.count, _LIST_SEPARATORS))
