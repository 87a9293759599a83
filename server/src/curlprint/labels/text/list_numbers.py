"""Turns a numbered list into a bulleted one."""

import re

_FIRST_LIST_NUMBER = re.compile(r"1(?:(?<=^1)|(?<=:\s1))[.)]\s", re.MULTILINE)
_LIST_NUMBER = re.compile(r"(?<!\S)(\d{1,3})[.)]\s")


def replace_list_numbers(text: str) -> str:
    """Replace the numbers of "1. Water 2. Mica". One out of sequence is part of a name."""
    first_number = _FIRST_LIST_NUMBER.search(text)
    if first_number is None:
        return text
    parts: list[str] = []
    start = 0
    for match in _LIST_NUMBER.finditer(text, first_number.start()):
        if int(match[1]) == len(parts) + 1:
            parts.append(text[start : match.start()])
            start = match.end()
    return "• ".join([*parts, text[start:]])
