"""Reduces the typography of printed and pasted text to one form."""

import html
import re
import unicodedata

_REPLACEMENTS = str.maketrans(
    {
        **dict.fromkeys("‐‑‒–—―−", "-"),
        **dict.fromkeys("‘’`´", "'"),
        **dict.fromkeys("·∙⋅●○◦▪■□◆♦‣・|¦", "•"),
        **dict.fromkeys("†‡°º¹²³⁴^✝♥❤✓✔★☆◊∞§¤", "*"),
        **dict.fromkeys("[{【", "("),
        **dict.fromkeys("]}】", ")"),
        **dict.fromkeys("،、‚", ","),
        **dict.fromkeys("\r\v\f\x85\u2028\u2029", "\n"),
        **dict.fromkeys('_"“”«»®™©', " "),
        **dict.fromkeys("\u00ad\u200b\u200c\u200d\u200e\u200f\u2060\ufe0f\ufeff", ""),
        "\\": "/",
        "。": ".",
    }
)
_HTML_ENTITY = re.compile(r"&#?\w{2,8};")
_HTML_LINE_BREAK = re.compile(r"<(?:br ?/?|/p|/li|/div)>", re.IGNORECASE)
_HTML_TAG = re.compile(r"</?(?:[abipu]|em|strong|span|div|[ou]l|li)\b[^<>]{0,200}>", re.IGNORECASE)
_TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[\d;]{0,20}m")
_CONTROL_CHARACTER = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
_REPEATED_SPACES = re.compile("  +")
_WRAPPING_HYPHEN = re.compile(r"-\n(?<=(\w)-\n)(?=(\w))")


def normalize_label_text(text: str) -> str:
    """Return `text` without markup, and with one kind of dash, bullet, bracket and line break."""
    text = _remove_markup(text).replace("\r\n", "\n").replace("\u00ad\n", "")
    text = unicodedata.normalize("NFKC", text.translate(_REPLACEMENTS))
    text = _REPEATED_SPACES.sub(" ", _CONTROL_CHARACTER.sub("", text))
    text = "\n".join(line.strip() for line in text.strip().split("\n"))
    return _WRAPPING_HYPHEN.sub(_replace_wrapping_hyphen, text)


def _remove_markup(text: str) -> str:
    text = _TERMINAL_COLOR_CODE.sub("", text)
    text = _HTML_TAG.sub("", _HTML_LINE_BREAK.sub("\n", text))
    return _HTML_ENTITY.sub(lambda entity: html.unescape(entity[0]), text)


def _replace_wrapping_hyphen(match: re.Match[str]) -> str:
    """Drop the hyphen of "Sul-fate". Keep those of "PEG-40" and "Coco-Betaine"."""
    previous_character, next_character = match.groups()
    is_inside_word = (previous_character.isalpha() and next_character.islower()) or (
        previous_character.isupper() and next_character.isupper()
    )
    return "" if is_inside_word else "-"
