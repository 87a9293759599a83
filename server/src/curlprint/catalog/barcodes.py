"""Validates EAN-8, UPC-A and EAN-13 codes and brings them to their stored form."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field
from stdnum import ean

_EAN_8_LENGTH = 8
_EAN_13_LENGTH = 13
_MAX_INPUT_LENGTH = 40
_SEPARATORS = re.compile(r"[\s\u2010-\u2015-]")
_BARCODE_DIGITS = re.compile("[0-9]{8}|[0-9]{12,13}")


def normalize_barcode(text: str) -> str:
    """Return the 8 or 13 digits of `text`, or raise `ValueError`.

    A UPC-A code is padded to 13 digits, because scanners report it in either length.
    """
    digits = _SEPARATORS.sub("", unicodedata.normalize("NFKC", text))
    if not _BARCODE_DIGITS.fullmatch(digits):
        raise ValueError(f"barcode must have 8, 12 or 13 digits, got {text[:_MAX_INPUT_LENGTH]!r}")
    expected_check_digit = ean.calc_check_digit(digits[:-1])
    if digits[-1] != expected_check_digit:
        raise ValueError(
            f"barcode {digits} has check digit {digits[-1]}, expected {expected_check_digit}"
        )
    return digits if len(digits) == _EAN_8_LENGTH else digits.zfill(_EAN_13_LENGTH)


Barcode = Annotated[str, Field(max_length=_MAX_INPUT_LENGTH), AfterValidator(normalize_barcode)]
