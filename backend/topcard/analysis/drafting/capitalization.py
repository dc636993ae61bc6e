"""Restores the capital letters that a speech recogniser may leave out."""

import re
from collections.abc import Mapping, Sequence

from topcard.analysis.drafting.types import DraftContext
from topcard.analysis.drafting.words import (
    AUXILIARIES,
    MONTHS,
    PUNCTUATION,
    WEEKDAYS,
    capitalize_first,
    get_word,
    normalize_word,
    parse_word_set,
)

MAX_SOURCE_LENGTH = 5000
MID_SENTENCE_CAPITAL = re.compile(r"(?<=[a-z,] )[A-Z]\w{1,30}")
AMBIGUOUS_MONTHS = parse_word_set("may march")
WORDS_BEFORE_MONTH = parse_word_set("in to until till by of from since for early late mid next")
WORDS_THAT_ARE_ALSO_NAMES = AUXILIARIES | parse_word_set(
    "mark bill grace hope rob pat sue the and but not for our you your new all team support"
)
ACRONYMS = parse_word_set("ok pdf asap fyi eta hr ceo cfo nda q1 q2 q3 q4")


def collect_proper_nouns(context: DraftContext) -> dict[str, str]:
    """Map the lower-case form of each name in `context` to its spelling there."""
    source = context.source_text[:MAX_SOURCE_LENGTH]
    lower_case_words = set(re.findall(r"\b[a-z]+\b", source))
    candidates = [
        *(
            word
            for word in MID_SENTENCE_CAPITAL.findall(source)
            if word.lower() not in lower_case_words
        ),
        *" ".join((context.author_name, *context.recipient_names)).split(),
    ]
    names = (candidate.strip(PUNCTUATION) for candidate in candidates)
    excluded = WORDS_THAT_ARE_ALSO_NAMES | WEEKDAYS | MONTHS
    return {name.lower(): name for name in names if name.lower() not in excluded}


def capitalize_tokens(tokens: Sequence[str], proper_nouns: Mapping[str, str]) -> list[str]:
    return [capitalize_token(tokens, index, proper_nouns) for index in range(len(tokens))]


def capitalize_token(tokens: Sequence[str], index: int, proper_nouns: Mapping[str, str]) -> str:
    token = tokens[index]
    stem = normalize_word(token).partition("'")[0]
    if stem in proper_nouns:
        return token.replace(stem, proper_nouns[stem], 1)
    if stem in ACRONYMS:
        return token.replace(stem, stem.upper(), 1)
    is_month = stem in MONTHS and (
        stem not in AMBIGUOUS_MONTHS
        or get_word(tokens, index - 1) in WORDS_BEFORE_MONTH
        or get_word(tokens, index + 1)[:1].isdigit()
    )
    if stem == "i" or stem.removesuffix("s") in WEEKDAYS or is_month:
        return capitalize_first(token)
    return token
