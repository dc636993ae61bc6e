"""Pairs each number of 4 to 8 digits with the code wording around it.

A detected number is later purged from the email, so a missed code is preferable to a false one.
"""

import re
import unicodedata
from enum import IntEnum

from topcard.analysis.login_codes import wording

MAX_TEXT_LENGTH = 5_000
MAX_NUMBER_COUNT = 40
_NOUN_DISTANCE = 200
"""The most characters between a noun and a number that stands on its own line."""
_SENTENCE_DISTANCE = 70
_CONTEXT_DISTANCE = 250
_SHORT_TEXT_LENGTH = 160
_POSTAL_CODE_LENGTH = 5

_LINK = re.compile(r"https?://\S+|www\.\S+|(?<![\w.+-])[\w.+-]{1,64}@[\w.-]{1,255}")
_INVISIBLE_CHARACTER = re.compile("[\u00ad\u034f\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
_HORIZONTAL_SPACE = re.compile(r"[^\S\n]+")
_LINE_BREAK = re.compile(r" ?\n\s*")
_NUMBER = re.compile(
    r"(?<![\da-z_+/@])(?<!\d[ .,:-])(?<!\d\) )"
    r"(?:\d{4,8}|\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|\d\d(?:[ -]\d\d){2}|\d(?:[ \n-]\d){3,7})"
    r"(?![\da-z_/@]|[.,:-]\d| \d{3}|-[a-z])"
)
_WORDS_BEFORE = re.compile(r"(?:[^\W\d]{1,24}[ -]){0,2}[^\W\d]{0,24}\Z")
_WORDS_AFTER = re.compile(r"[^\W\d]{0,8}(?:[ '-][^\W\d]{1,24}){0,3}")
_YEAR = re.compile(r"(?:19|20)\d\d")


class _Link(IntEnum):
    """How a number is attached to a code noun. A higher value is stronger evidence."""

    OWN_LINE = 1
    INTRODUCED = 2
    DIRECT = 3


def find_login_code(subject: str, text: str) -> str | None:
    """Return the digits of the login code in `subject` or `text`, without separators."""
    content = _normalize_text(f"{subject}\n{text[:MAX_TEXT_LENGTH]}")
    is_announced = has_login_code_wording(subject)
    best_code, best_score = None, 0
    for _, number in zip(range(MAX_NUMBER_COUNT), _NUMBER.finditer(content), strict=False):
        score = _score_number(number, is_announced)
        if score > best_score:
            best_score = score
            best_code = "".join(str(int(digit)) for digit in number[0] if digit.isdecimal())
    return best_code


def has_login_code_wording(text: str) -> bool:
    """Return whether `text`, such as a subject and snippet, announces a login code."""
    content = _normalize_text(text[:MAX_TEXT_LENGTH])
    return any(
        wording.AUTHENTICATION.search(_get_noun_phrase(noun)) and not _is_account_password(noun)
        for noun in wording.CODE_NOUN.finditer(content)
        if not _names_other_code(noun)
    )


def _normalize_text(text: str) -> str:
    # NFKC turns the ideographic comma into one that would read as a decimal separator.
    text = unicodedata.normalize("NFKC", text.replace("，", ", ")).lower()
    text = _INVISIBLE_CHARACTER.sub("", text)
    text = _HORIZONTAL_SPACE.sub(" ", _LINK.sub(" ", text.replace("’", "'")))
    return _LINE_BREAK.sub("\n", text).strip()


def _score_number(number: re.Match[str], is_announced: bool) -> int:
    """Return 0 when `number` is not a login code, and otherwise the strength of the evidence.

    `is_announced` is True when the subject names a login code, however far away `number` is.
    """
    content, start, end = number.string, number.start(), number.end()
    nouns = list(
        wording.CODE_NOUN.finditer(content, max(0, start - _NOUN_DISTANCE), end + _NOUN_DISTANCE)
    )
    if wording.OTHER_NUMBER_UNIT.match(content, end):
        return 0
    best_score = int(_Link.INTRODUCED) if _is_code_without_noun(number) else 0
    if is_announced and _is_displayed_alone(number):
        best_score = max(best_score, _Link.OWN_LINE)
    for noun in nouns:
        link = _classify_link(noun, number)
        if link is None or (link is _Link.OWN_LINE and _is_account_password(noun)):
            continue
        if _names_other_code(noun):
            if link is _Link.DIRECT and noun.end() <= start:
                return 0
        elif link is _Link.DIRECT or not _looks_like_other_number(number):
            best_score = max(best_score, _score_pair(noun, number, link))
    return best_score


def _is_code_without_noun(number: re.Match[str]) -> bool:
    if _search_before(wording.ORIGIN_BINDING, number):
        return True
    if _search_before(wording.ENTRY_VERB, number):
        return bool(wording.ENTRY_PURPOSE.search(_get_context(number, _SENTENCE_DISTANCE)))
    context = _get_context(number, _SENTENCE_DISTANCE)
    return _is_displayed_alone(number) and bool(wording.VERIFICATION_REQUEST.search(context))


def _is_displayed_alone(number: re.Match[str]) -> bool:
    return (
        _is_on_own_line(number)
        and len(number[0]) != _POSTAL_CODE_LENGTH
        and not _looks_like_other_number(number)
    )


def _is_account_password(noun: re.Match[str]) -> bool:
    return noun[0] == "password" and not _search_before(wording.ONE_TIME_QUALIFIER, noun)


def _classify_link(noun: re.Match[str], number: re.Match[str]) -> _Link | None:
    content = number.string
    if noun.start() >= number.end():
        if wording.REVERSE_LINK.fullmatch(content, number.end(), noun.start()):
            return _Link.INTRODUCED if _looks_like_other_number(number) else _Link.DIRECT
        return _Link.OWN_LINE if _is_on_own_line(number) else None
    gap = content[noun.end() : number.start()]
    # A sender's prefix, as in "G-123456", is not part of the code.
    gap = re.sub(r"\b[a-z]{1,3}-\Z", "", gap)
    if wording.DIRECT_LINK.fullmatch(gap):
        return _Link.DIRECT
    is_same_sentence = len(gap) <= _SENTENCE_DISTANCE and not re.search(r"[.!?]\s|。", gap)
    if is_same_sentence and wording.INTRODUCING_LINK.search(gap):
        return _Link.INTRODUCED
    return _Link.OWN_LINE if _is_on_own_line(number) else None


def _score_pair(noun: re.Match[str], number: re.Match[str], link: _Link) -> int:
    content = number.string
    if wording.AUTHENTICATION.search(_get_noun_phrase(noun)):
        return link + len(_Link)
    context = _get_context(number, _CONTEXT_DISTANCE)
    if wording.OTHER_PURPOSE.search(context):
        return 0
    if wording.AUTHENTICATION.search(context):
        return link
    # With no authentication word, only the terse forms of automated messages are accepted.
    if link is _Link.OWN_LINE or noun[0].startswith("passw"):
        return 0
    is_terse = len(content) <= _SHORT_TEXT_LENGTH and not re.search(r"\b(?:the|my|our)\b", content)
    return link if is_terse or _search_before(wording.POSSESSIVE, noun) else 0


def _get_noun_phrase(noun: re.Match[str]) -> str:
    """Return the noun with its neighbouring words, up to any digit or punctuation."""
    before = _search_before(_WORDS_BEFORE, noun)
    after = _WORDS_AFTER.match(noun.string, noun.end())
    return f"{before[0] if before else ''}{noun[0]}{after[0] if after else ''}"


def _names_other_code(noun: re.Match[str]) -> bool:
    return bool(
        _search_before(wording.OTHER_CODE_QUALIFIER, noun)
        or wording.OTHER_CODE_COMPLEMENT.match(noun.string, noun.end())
    )


def _looks_like_other_number(number: re.Match[str]) -> bool:
    is_year = _YEAR.fullmatch(number[0]) and not number.string.endswith(":\n", 0, number.start())
    return bool(is_year or _search_before(wording.OTHER_NUMBER_LABEL, number))


def _is_on_own_line(number: re.Match[str]) -> bool:
    before = number.string[max(0, number.start() - 3) : number.start()].rstrip("*[ ")
    after = number.string[number.end() : number.end() + 3].lstrip("*] ")
    return before[-1:] in ("", "\n") and after[:1] in ("", "\n")


def _get_context(number: re.Match[str], distance: int) -> str:
    return number.string[max(0, number.start() - distance) : number.end() + distance]


def _search_before(pattern: re.Pattern[str], match: re.Match[str]) -> re.Match[str] | None:
    return pattern.search(match.string, max(0, match.start() - _SENTENCE_DISTANCE), match.start())
