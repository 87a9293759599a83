"""Splits a list into sentences, and each sentence into the fragments between its separators."""

import re

# Matches a closed parenthesis with one level of nesting. An unclosed one is plain punctuation.
PARENTHETICAL = re.compile(r"\((?:[^()]++|\([^()]*+\))*+\)")

_LIST_SEPARATORS = ",;•\t"
_ABBREVIATIONS = ("no", "nr", "ext", "st", "var", "sp", "spp", "ssp", "subsp", "vit", "cert", "org")
_NOT_AFTER_ABBREVIATION = "".join(rf"(?<!\b{word}\.)" for word in _ABBREVIATIONS)
_SENTENCE_ENDS = frozenset({".", "!", "\n\n"})
_BLEND_CONJUNCTION = re.compile(r"\(\s?(?:and|et|&)\s?\)", re.IGNORECASE)
# Parentheticals are matched so that the separators inside them are not.
_SEPARATOR_OR_PARENTHETICAL = re.compile(
    rf"""
    # The commas of "1,2-Hexanediol" and "N,N-Bis" separate nothing.
      , (?!(?<=\b[1-4],)(?:[2-9]\b|1\d-)) (?!(?<=,\s1,)\s[2-9]\b) (?!(?<=\b[Nn],)[Nn]\b)
    | \. (?i:{_NOT_AFTER_ABBREVIATION} (?<!(?<!vitamin\s)\b[a-z]\.)) (?!\d|\s?[,/(])
    | ; | • | \t | ! | \n\n | -(?<=\s-)(?=\s) | \*(?<=\s\*)(?=\s)
    | {PARENTHETICAL.pattern}
    """,
    re.VERBOSE,
)


def split_sentences(text: str) -> list[list[str]]:
    """Return the non-empty fragments of each sentence. Parentheses are not split."""
    if _is_one_name_per_line(text):
        text = "\n\n".join(paragraph.replace("\n", ";") for paragraph in text.split("\n\n"))
    text = _BLEND_CONJUNCTION.sub(";", text)
    sentences: list[list[str]] = [[]]
    start = 0
    for match in _SEPARATOR_OR_PARENTHETICAL.finditer(text):
        separator = match[0]
        if separator[0] == "(":
            continue
        sentences[-1].append(text[start : match.start()].strip())
        start = match.end()
        if separator in _SENTENCE_ENDS:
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
    return "\n" in text and text.count("\n") > 2 * sum(map(text.count, _LIST_SEPARATORS))
