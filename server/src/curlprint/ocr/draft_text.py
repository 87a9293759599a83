"""Joins the lines of a list into editable text. Only spacing and punctuation change."""

import re

from curlprint.ocr.blocks import ListBlock
from curlprint.ocr.extraction import ExtractedList

_COMMA_BEFORE_WORD = re.compile(r"\s*,\s*(?=[^\W\d]{2})")
_WORD_BREAK = re.compile(r"(?<=[a-z])-\n(?=[a-z])")
_SEPARATOR = re.compile("[,;•]")


def format_draft_text(extracted_list: ExtractedList) -> str:
    return "\n\n".join(map(_format_block, extracted_list.blocks))


def _format_block(block: ListBlock) -> str:
    text = "\n".join(segment.text for segment in block.segments if segment.text)
    text = _WORD_BREAK.sub("", text).replace("-\n", "-")
    # In a list without separators, only the line breaks divide the names.
    if _SEPARATOR.search(text):
        text = text.replace("\n", " ")
    return _COMMA_BEFORE_WORD.sub(", ", text)
