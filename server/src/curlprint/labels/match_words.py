"""Normalizes text to the words by which custom avoid terms match label items.

The app implements the same steps in TypeScript. Change both together.
"""

import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")
_PLURAL_SUFFIX = re.compile(r"(ch|sh|ss|x|[gt]o)es$|([^s])s$")
_MIN_PLURAL_LENGTH = 4


def extract_match_words(text: str) -> list[str]:
    """Return the distinct singular words of `text`, in order of first occurrence."""
    return list(dict.fromkeys(map(_singularize_word, extract_words(text))))


def extract_words(text: str) -> list[str]:
    """Return the runs of letters and digits in `text`, in lower case and without accents."""
    if not text.isascii():
        text = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return _WORD.findall(text.lower().replace("sulph", "sulf"))


def _singularize_word(word: str) -> str:
    if len(word) < _MIN_PLURAL_LENGTH or not word.endswith("s"):
        return word
    if word.endswith("ies"):
        return word.removesuffix("ies") + "y"
    return _PLURAL_SUFFIX.sub(r"\1\2", word)
