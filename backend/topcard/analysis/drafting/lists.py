"""Puts commas in the lists whose items can be told apart without knowing their words.

"Goat cheese and wine" and "Tom Jones and Peter" may have two items or three, so they get none.
"""

import re
from collections.abc import Sequence

from topcard.analysis.drafting.people import PERSON_NOUNS
from topcard.analysis.drafting.words import (
    FUNCTION_WORDS,
    TIME_SUFFIXES,
    ValueKind,
    get_value_kind,
    is_finite_verb,
    normalize_word,
    parse_word_set,
)

ITEM_DETERMINERS = parse_word_set("a an the some my your our")
# In "send the client the quote and the plan", the first noun phrase is not an item.
NON_ITEM_WORDS = FUNCTION_WORDS.union(
    TIME_SUFFIXES, parse_word_set("few couple other next last day week"), *PERSON_NOUNS.values()
)
# Over one symbol a token: Determiner, Number, Word, daY, Month, & for "and" or "or".
LIST = re.compile(r"(?:[DN]W{1,2}){2,12}(?=&[DN]W)|Y{2,6}(?=&Y)|M{2,11}(?=&M)")
VALUE_SYMBOLS = {ValueKind.DAY: "Y", ValueKind.MONTH: "M", ValueKind.NUMBER: "N"}


def insert_list_commas(tokens: Sequence[str]) -> list[str]:
    symbols = "".join(map(classify_token, tokens))
    punctuated = list(tokens)
    for match in LIST.finditer(symbols):
        for index in range(match.start() + 1, match.end()):
            if symbols[index] != "W" and punctuated[index - 1][-1].isalnum():
                punctuated[index - 1] += ","
    return punctuated


def classify_token(token: str) -> str:
    word = normalize_word(token)
    if word in {"and", "or"}:
        return "&"
    if word in ITEM_DETERMINERS:
        return "D"
    if kind := get_value_kind(word):
        return VALUE_SYMBOLS[kind]
    return "-" if word in NON_ITEM_WORDS or is_finite_verb(word) or "'" in word else "W"
