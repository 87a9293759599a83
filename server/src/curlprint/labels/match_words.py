"""Normalizes text to the words by which custom avoid terms match label items.

The app implements the same steps in TypeScript. Change both together.
"""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")
_ES_PLURAL_ENDINGS = ("ches", "shes", "sses", "xes", "goes", "toes")
_MIN_PLURAL_LENGTH = 4


def extract_match_words(text: str) -> list[str]:
    """Return the distinct singular words of `text`, in order of first occurrence."""
    words = [_singularize_word(word) if word[-1] == "s" else word for word in extract_words(text)]
    return list(dict.fromkeys(words))


def extract_words(text: str) -> list[str]:
    """Return the runs of letters and digits in `text`, in lower case and without accents."""
    if not text.isascii():
        text = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return _WORD.findall(text.lower().replace("sulph", "sulf"))


def _singularize_word(word: str) -> str:
    if len(word) < _MIN_PLURAL_LENGTH or word.endswith("ss"):
        return word
    if word.endswith("ies"):
        return word.removesuffix("ies") + "y"
    return word.removesuffix("es" if word.endswith(_ES_PLURAL_ENDINGS) else "s")
