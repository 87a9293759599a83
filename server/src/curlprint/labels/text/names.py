"""Cleans a printed name for display, and reduces it to the words that identify it."""

import re

from curlprint.labels.match_words import extract_words
from curlprint.labels.text.splitting import PARENTHETICAL

_EDGE_PUNCTUATION = " .,:;/+&#=~<>?'-"
_EMPTY_PARENTHESES = re.compile(r"\([\s\d+]{0,3}\)")
_ONE_CLEAN_PARENTHETICAL = re.compile(r"[^()]*+\([^\W\d][^()]*+(?<!\s)\)[^()]*+")
_PARENTHETICAL_OR_STRAY = re.compile(rf"({PARENTHETICAL.pattern})|[()]")
# Pasting can delete the line breaks of a list, which leaves "Sodium chlorideFragrance".
_FUSED_WORD_START = re.compile(r"[A-Z](?:(?<=[a-z]{3}.)|(?<=[A-Z\d]{2}.|-\d.)(?=[a-z]{3}))")
_CODE = re.compile(r"\d+|[a-df-z]\d{2,}")
_QUALIFIER = re.compile(
    r"""\b(?:
        certified|cert|usda|organic(?:ally\sgrown)?|org|bio|biologique|(?:fair|community)\s?traded?
      | (?:100\s)?pure|raw|(?:extra\s)?virgin|(?:un)?refined|(?:cold|expeller)\spressed|fresh
      | wild\s?(?:crafted|harvested)|non\sgmo|vegan|(?:food|cosmetic)\sgrade|usp|nf
      | granular|granulated|powdered|(?:freeze\s)?dried|anhydrous|(?:mono|di)hydrate
      | ^infused(?!\swith)
      | proprietary|signature|botanical|blend\sof
      | de\s?ioni[sz]ed|distilled|purified|filtered|deminerali[sz]ed
      | (?:plant|vegetable|coconut|corn|naturally)\s(?:derived|based|sourced)|(?:all\s)?natural
    )\b
    | (?:(?:derived|sourced|(?<=\s)made)\s|(?<=\w)\s)from\s(?:\w+\s){0,2}\w+$
    | \bformerly\b""",
    re.VERBOSE,
)


def clean_name(text: str) -> str:
    """Return `text` without footnote markers, stray punctuation and line breaks."""
    text = text.replace("*", " ")
    if not (text.isupper() or text.istitle()):
        text = _FUSED_WORD_START.sub(lambda match: f" {match[0]}", text)
    if ("(" in text or ")" in text) and not _ONE_CLEAN_PARENTHETICAL.fullmatch(text):
        text = _remove_stray_parentheses(_EMPTY_PARENTHESES.sub(" ", text))
    name = " ".join(text.split()).strip(_EDGE_PUNCTUATION)
    return f"{name}." if name.endswith(("Denat", "denat", "DENAT")) else name


def extract_name_words(name: str) -> list[str]:
    """Return the words of `name` outside parentheses, less qualifiers such as "organic"."""
    return remove_qualifiers(extract_words(PARENTHETICAL.sub(" ", name)))


def remove_qualifiers(words: list[str]) -> list[str]:
    """Return `words` less those that describe grade or source, such as "cold pressed"."""
    return _QUALIFIER.sub("", " ".join(words)).split()


def is_code(words: list[str]) -> bool:
    """Return whether `words` are only numbers and codes such as "L03". E numbers are names."""
    return all(map(_CODE.fullmatch, words))


def _remove_stray_parentheses(text: str) -> str:
    text = _PARENTHETICAL_OR_STRAY.sub(lambda match: match[1] or " ", text)
    return " ".join(text.split()).replace("( ", "(").replace(" )", ")")
