"""Masks a login code in plain text and HTML, in every spelling that mail uses for it."""

import re

MASK_CHARACTER = "•"

_ZERO_CODE_POINTS = (0x30, 0xFF10, 0x660, 0x6F0, 0x966, 0xE50)
"""ASCII, full-width, Arabic-Indic, Persian, Devanagari and Thai digits."""

# Possessive quantifiers keep the search linear. Tags are included because templates often put
# each digit in its own table cell.
_SEPARATOR = (
    r"(?:[\s\u00ad\u034f\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060\ufeff*|-]++"
    r"|&(?:[a-z]{2,8}|#(?:32|45|160|173|82\d\d)|#x(?:20|2d|a0|ad|20[0-6][\da-f]));"
    r"|<[^<>]{1,2000}+>){0,16}+"
)
_START_BOUNDARY = r"(?:(?<!\d)|(?<=%\d\d))"
"""A longer number is not the code, but "%20482913" in a URL is."""


def redact_login_code(content: str, code: str) -> str:
    """Return `content` with each digit of each occurrence of `code` masked; markup is kept."""
    return _compile_code_pattern(code).sub(_mask_digits, content)


def _compile_code_pattern(code: str) -> re.Pattern[str]:
    digits = f"({_SEPARATOR})".join(_build_digit_source(int(digit)) for digit in code)
    return re.compile(rf"{_START_BOUNDARY}{digits}(?!\d)", re.IGNORECASE)


def _build_digit_source(digit: int) -> str:
    characters = "".join(chr(zero + digit) for zero in _ZERO_CODE_POINTS)
    code_point = ord(str(digit))
    return rf"(?:[{characters}]|&#0{{0,3}}{code_point};|&#x0{{0,3}}{code_point:x};)"


def _mask_digits(match: re.Match[str]) -> str:
    return MASK_CHARACTER + "".join(separator + MASK_CHARACTER for separator in match.groups())
