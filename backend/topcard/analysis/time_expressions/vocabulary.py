"""English words for months, weekdays and numbers, with the pattern fragments that match them."""

import re
from collections.abc import Iterable

_MONTH_PREFIXES = [
    "jan",
    "feb",
    "mar",
    "apr",
    "may",
    "jun",
    "jul",
    "aug",
    "sep",
    "oct",
    "nov",
    "dec",
]
_WEEKDAY_PREFIXES = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
_CARDINAL_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen "
    "sixteen seventeen eighteen nineteen twenty"
)
_ORDINAL_WORDS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth "
    "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
)
_CARDINALS = {word: index + 1 for index, word in enumerate(_CARDINAL_WORDS.split())}
_ORDINALS = {word: index + 1 for index, word in enumerate(_ORDINAL_WORDS.split())}
_NUMBER_WORDS = _CARDINALS | _ORDINALS | {"thirty": 30, "thirtieth": 30, "couple": 2}


def _join_words(words: Iterable[str]) -> str:
    return "|".join(sorted(words, key=len, reverse=True))


MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
WEEKDAY = (
    r"(?:mon(?:day)?|tue(?:s(?:day)?)?|wed(?:s|nesday)?|thu(?:r(?:s(?:day)?)?)?|fri(?:day)?"
    r"|sat(?:urday)?|sun(?:day)?)"
)
_TENS = r"(?:(?:twenty|thirty)[ -])?"
CARDINAL = rf"(?:{_TENS}(?:{_join_words(_CARDINALS)}|thirty))"
ORDINAL = rf"(?:\d\d?(?:st|nd|rd|th)|{_TENS}(?:{_join_words(_ORDINALS)}|thirtieth))"
COUNT = rf"(?:\d{{1,3}}|{CARDINAL}|(?:a )?couple(?: of)?|an?)"


def compile_pattern(source: str) -> re.Pattern[str]:
    """Compile `source` so that it ignores case and each space matches a short run of whitespace.

    A space inside a character class keeps its meaning when a hyphen follows it, as in `[ -]`.
    """
    return re.compile(re.sub(r" (?!-[\]/])", r"(?:\\s{1,3})", source), re.IGNORECASE | re.ASCII)


def parse_month(word: str) -> int:
    return _MONTH_PREFIXES.index(word[:3].lower()) + 1


def parse_weekday(word: str) -> int:
    """Return the `date.weekday()` value of `word`."""
    return _WEEKDAY_PREFIXES.index(word[:3].lower())


def parse_number(phrase: str) -> int:
    """Return the value of a match of `CARDINAL`, `ORDINAL` or `COUNT`."""
    if digits := re.match(r"\d+", phrase):
        return int(digits[0])
    # The articles "a" and "an" are absent from the table and count as 1.
    return sum(_NUMBER_WORDS.get(word, 0) for word in re.findall(r"\w+", phrase.lower())) or 1
