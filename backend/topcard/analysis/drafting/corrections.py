"""Applies a speaker's self-corrections: "Tuesday, no wait, Wednesday"."""

from topcard.analysis.drafting.boundaries import EMBEDDING_WORDS, has_predicate
from topcard.analysis.drafting.words import (
    COORDINATORS,
    MODALS,
    OBJECT_PRONOUNS,
    PARAGRAPH_BREAK,
    PREPOSITIONS,
    TIME_SUFFIXES,
    compile_phrases,
    get_value_kind,
    get_word,
    is_finite_verb,
    match_phrase,
    normalize_word,
    parse_word_set,
)

# "Delete that" is absent because it is usually a request to the recipient.
RESTART = compile_phrases("(?:no |actually )?(?:scratch|strike) that(?! off| out| from)")
WORDS_BEFORE_LITERAL_RESTART = MODALS | parse_word_set("to please let's just don't")
WORDS_BEFORE_SUBJECT = EMBEDDING_WORDS | COORDINATORS | OBJECT_PRONOUNS | {"that", "if"}
CORRECTION = compile_phrases(
    "(?:(?:no|sorry|oh|wait|actually|oops|or) ){0,3}(?:i meant?|make (?:that|it)|rather)"
    "|(?:(?:no|sorry|oh|wait|actually|oops) ){1,2}(?:no|sorry|wait|actually)"
)
# These words are corrections only between two values: "Tuesday, sorry, Wednesday".
WEAK_CORRECTION = compile_phrases("no|sorry|actually|wait")
LITERAL_CORRECTIONS = parse_word_set("make rather")
CORRECTION_WINDOW_TOKEN_COUNT = 6


def apply_corrections(tokens: list[str]) -> list[str]:
    kept: list[str] = []
    remaining = list(tokens)
    while remaining:
        corrected = correct_tokens(kept, remaining)
        if corrected:
            kept, remaining = corrected
        else:
            kept.append(remaining.pop(0))
    return kept


def correct_tokens(spoken: list[str], remaining: list[str]) -> tuple[list[str], list[str]] | None:
    """Apply the correction that `remaining` starts with; return None when there is none."""
    last_word = get_word(spoken, len(spoken) - 1)
    length = match_phrase(RESTART, remaining, 0)
    if length and last_word not in WORDS_BEFORE_LITERAL_RESTART:
        repair = remaining[length:]
        return replace_phrase(spoken, repair, len(spoken)) or (drop_sentence(spoken), repair)
    length = match_phrase(CORRECTION, remaining, 0)
    if length and get_word(remaining, 0) not in LITERAL_CORRECTIONS:
        repair = remaining[length:]
        window = CORRECTION_WINDOW_TOKEN_COUNT
        return replace_value(spoken, repair, window) or replace_phrase(spoken, repair, window)
    if length := length or match_phrase(WEAK_CORRECTION, remaining, 0):
        if is_new_statement(spoken, remaining[length:]):
            return None
        has_unit = last_word in TIME_SUFFIXES or last_word == get_word(remaining, length + 1)
        return replace_value(spoken, remaining[length:], window=2 if has_unit else 1)
    return None


def is_new_statement(spoken: list[str], following: list[str]) -> bool:
    """Return True for "not on Monday, no, Tuesday is also bad", which corrects nothing."""
    word_before_value = get_word(spoken, len(spoken) - 2)
    is_spoken_complete = word_before_value in PREPOSITIONS or (
        word_before_value not in WORDS_BEFORE_SUBJECT
        and has_predicate(spoken[-CORRECTION_WINDOW_TOKEN_COUNT:])
    )
    words = (normalize_word(token) for token in following)
    return is_spoken_complete and is_finite_verb(
        next((word for word in words if get_value_kind(word) is None), "")
    )


def replace_value(
    spoken: list[str], repair: list[str], window: int
) -> tuple[list[str], list[str]] | None:
    """Replace the latest day, month or number with the one that starts `repair`."""
    kind = get_value_kind(get_word(repair, 0))
    for index in reversed(range(max(len(spoken) - window, 0), len(spoken))):
        if kind is None or get_value_kind(get_word(spoken, index)) is not kind:
            continue
        value_length = 2 if get_word(repair, 1) in TIME_SUFFIXES else 1
        tail = [token.rstrip(",") for token in spoken[index + 1 :]]
        if value_length == 2 and get_word(tail, 0) in TIME_SUFFIXES:
            tail = tail[1:]
        if not tail or get_word(repair, value_length) == get_word(tail, 0):
            return spoken[:index], repair
        value = [normalize_word(token) for token in repair[:value_length]]
        return [*spoken[:index], *value, *tail], repair[value_length:]
    return None


def replace_phrase(
    spoken: list[str], repair: list[str], window: int
) -> tuple[list[str], list[str]] | None:
    """Cut `spoken` where the speaker started over: at the last use of `repair`'s first word."""
    for index in reversed(range(max(len(spoken) - window, 0), len(spoken))):
        if get_word(spoken, index) == get_word(repair, 0):
            return spoken[:index], repair
    return None


def drop_sentence(spoken: list[str]) -> list[str]:
    for index in reversed(range(len(spoken) - 1)):
        if spoken[index].endswith((".", "?", "!", PARAGRAPH_BREAK)):
            return spoken[: index + 1]
        if get_word(spoken, index) in {"and", "also", "but"}:
            return spoken[:index]
    return []
