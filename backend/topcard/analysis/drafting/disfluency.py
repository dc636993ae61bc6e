"""Removes what speech has and writing does not: fillers, repeats and self-corrections."""

import re

from topcard.analysis.drafting.words import (
    DETERMINERS,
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

SPOKEN_MARKS = {
    "comma": ",",
    "period": ".",
    "full stop": ".",
    "question mark": "?",
    "exclamation mark": "!",
    "exclamation point": "!",
    "colon": ":",
    "semicolon": ";",
}
SPOKEN_MARK = compile_phrases("|".join(SPOKEN_MARKS))
SPOKEN_BREAK = compile_phrases("(?:new|next) (?:paragraph|line)")
# After one of these words, the name of a mark is an ordinary noun.
NOUN_MODIFIERS = (DETERMINERS - {"that", "this", "all", "her"}) | parse_word_set(
    "trial notice grace billing time waiting cooling-off reporting probation long short same "
    "busy holiday day week month year oxford big"
)
FILLER = compile_phrases("u+m+|u+h+m*|erm?|a+h+|h+m+|m{2,}|basically")
HEDGE = compile_phrases("you know")
WORDS_BEFORE_LITERAL_HEDGE = parse_word_set("do did don't let if as when once what that would")
WORDS_AFTER_LITERAL_HEDGE = parse_word_set(
    "what how where when who why if whether that about me him her them best"
)
REPEATABLE_WORDS = parse_word_set("very really so that had bye no many much her you it")
RESTART = compile_phrases("(?:no |actually )?(?:scratch|strike|delete) that")
CORRECTION = compile_phrases(
    "(?:(?:no|sorry|oh|wait|actually|oops|or) ){0,3}(?:i meant?|make (?:that|it)|rather)"
    "|(?:(?:no|sorry|oh|wait|actually|oops) ){1,2}(?:no|sorry|wait|actually)"
)
# These words are corrections only between two values: "Tuesday, sorry, Wednesday".
WEAK_CORRECTION = compile_phrases("no|sorry|actually|wait")
LITERAL_CORRECTIONS = parse_word_set("make rather")
CORRECTION_WINDOW_TOKEN_COUNT = 6


def clean_transcript(transcript: str) -> list[str]:
    """Return the tokens of `transcript` as the speaker intended them."""
    text = re.sub(r"\n\s*", f" {PARAGRAPH_BREAK} ", transcript.strip().replace("’", "'"))
    tokens = remove_repeats(remove_fillers(text.split()))
    return apply_spoken_marks(apply_corrections(tokens))


def remove_fillers(tokens: list[str]) -> list[str]:
    kept: list[str] = []
    index = 0
    while index < len(tokens):
        # "ER" and "UM" in capitals are abbreviations.
        length = 0 if tokens[index].isupper() else match_phrase(FILLER, tokens, index)
        if match_phrase(HEDGE, tokens, index) and not is_literal_hedge(tokens, index):
            length = 2
        if not length:
            kept.append(tokens[index])
        elif kept and tokens[index + length - 1].endswith(","):
            kept[-1] = kept[-1].removesuffix(",")
        index += length or 1
    return kept


def is_literal_hedge(tokens: list[str], index: int) -> bool:
    return (
        get_word(tokens, index - 1) in WORDS_BEFORE_LITERAL_HEDGE
        or get_word(tokens, index + 2) in WORDS_AFTER_LITERAL_HEDGE
    )


def remove_repeats(tokens: list[str]) -> list[str]:
    kept: list[str] = []
    for token in tokens:
        kept.append(token)
        word = normalize_word(token)
        for length in (1, 2, 3):
            first = [item.lower() for item in kept[-2 * length : -length]]
            second = [normalize_word(item) for item in kept[-length:]]
            is_intended = get_value_kind(word) or (length == 1 and word in REPEATABLE_WORDS)
            if first == second and not is_intended:
                del kept[-2 * length : -length]
                break
    return kept


def apply_spoken_marks(tokens: list[str]) -> list[str]:
    written: list[str] = []
    index = 0
    while index < len(tokens):
        mark_length = match_phrase(SPOKEN_MARK, tokens, index)
        break_length = match_phrase(SPOKEN_BREAK, tokens, index)
        is_noun = (
            get_word(tokens, index - 1) in NOUN_MODIFIERS
            or get_word(tokens, index + (mark_length or break_length)) == "of"
        )
        if is_noun or not written or not (mark_length or break_length):
            written.append(tokens[index])
            index += 1
        elif mark_length:
            name = " ".join(map(normalize_word, tokens[index : index + mark_length]))
            written[-1] = written[-1].rstrip(",.") + SPOKEN_MARKS[name]
            index += mark_length
        else:
            written.append(PARAGRAPH_BREAK)
            index += break_length
    return written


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
    if length := match_phrase(RESTART, remaining, 0):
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
        window = 2 if get_word(spoken, len(spoken) - 1) in TIME_SUFFIXES else 1
        return replace_value(spoken, remaining[length:], window)
    return None


def is_new_statement(spoken: list[str], following: list[str]) -> bool:
    """Return True for "not on Monday, no, Tuesday is also bad", which corrects nothing."""
    is_spoken_complete = get_word(spoken, len(spoken) - 2) in PREPOSITIONS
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
