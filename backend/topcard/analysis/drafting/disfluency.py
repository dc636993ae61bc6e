"""Removes what speech has and writing does not: fillers, repeats and self-corrections."""

import re

from topcard.analysis.drafting.boundaries import is_question_start, is_statement_start
from topcard.analysis.drafting.corrections import apply_corrections
from topcard.analysis.drafting.words import (
    DETERMINERS,
    FUNCTION_WORDS,
    PARAGRAPH_BREAK,
    ValueKind,
    compile_phrases,
    get_value_kind,
    get_word,
    is_contracted_subject,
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
NOUN_MODIFIERS = (DETERMINERS - {"that", "this", "all"}) | parse_word_set(
    "trial notice grace billing time waiting cooling-off reporting probation long short same "
    "busy holiday day week month year oxford big"
)
AMBIGUOUS_MARK = compile_phrases("period|colon|(?:new|next) line")
WORDS_AFTER_NOUN = parse_word_set("of in for from between to with")
FILLER = compile_phrases("u+m+|u+h+m*|erm?|a+h+|h+m+|m{2,}|basically")
HEDGE = compile_phrases("you know")
WORDS_BEFORE_HEDGE = parse_word_set("is are was were a an the just like")
# Any other word may be doubled on purpose: "check in in May", "Bora Bora".
STUTTERED_WORDS = (FUNCTION_WORDS | {"just"}) - parse_word_set("so that had her you it do in on by")


def clean_transcript(transcript: str) -> list[str]:
    """Return the tokens of `transcript` as the speaker intended them."""
    text = re.sub(r"\n\s*", f" {PARAGRAPH_BREAK} ", transcript.strip().replace("’", "'"))
    tokens = remove_repeats(remove_fillers(text.split()))
    return apply_spoken_marks(apply_corrections(tokens))


def remove_fillers(tokens: list[str]) -> list[str]:
    kept: list[str] = []
    index = 0
    while index < len(tokens):
        length = 2 if is_hedge(tokens, index) else int(is_filler(tokens, index))
        if not length:
            kept.append(tokens[index])
        elif kept and tokens[index + length - 1].endswith(","):
            kept[-1] = kept[-1].removesuffix(",")
        index += length or 1
    return kept


def is_filler(tokens: list[str], index: int) -> bool:
    is_abbreviation = tokens[index].isupper()
    is_unit = get_word(tokens, index) == "mm" and (
        get_value_kind(get_word(tokens, index - 1)) is ValueKind.NUMBER
    )
    return bool(match_phrase(FILLER, tokens, index)) and not is_abbreviation and not is_unit


def is_hedge(tokens: list[str], index: int) -> bool:
    """Return True for a "you know" that cannot be a subject and its verb."""
    if not match_phrase(HEDGE, tokens, index):
        return False
    previous_word = get_word(tokens, index - 1)
    starts_clause = previous_word in {"", "and", "but"} or tokens[index - 1].endswith((",", "."))
    if starts_clause:
        return tokens[index + 1].endswith(",") or is_statement_start(tokens, index + 2)
    return previous_word in WORDS_BEFORE_HEDGE or is_contracted_subject(previous_word)


def remove_repeats(tokens: list[str]) -> list[str]:
    kept: list[str] = []
    for token in tokens:
        kept.append(token)
        for length in (1, 2, 3):
            first = [item.lower() for item in kept[-2 * length : -length]]
            second = [normalize_word(item) for item in kept[-length:]]
            if first == second and is_stutter(kept[-length:]):
                del kept[-2 * length : -length]
                break
    return kept


def is_stutter(repeated: list[str]) -> bool:
    words = [normalize_word(token) for token in repeated]
    is_spelled = "A" in repeated or any(map(get_value_kind, words))
    return not is_spelled and any(
        word in STUTTERED_WORDS or is_contracted_subject(word) for word in words
    )


def is_noun(tokens: list[str], index: int, length: int) -> bool:
    """Return True when the name of a mark, of `length` tokens at `index`, is meant as a word."""
    following = get_word(tokens, index + length)
    if get_word(tokens, index - 1) in NOUN_MODIFIERS or following == "of":
        return True
    is_subject = is_finite_verb(following) and not is_question_start(tokens, index + length)
    is_ambiguous = bool(match_phrase(AMBIGUOUS_MARK, tokens, index))
    return is_ambiguous and (is_subject or following in WORDS_AFTER_NOUN)


def apply_spoken_marks(tokens: list[str]) -> list[str]:
    written: list[str] = []
    index = 0
    while index < len(tokens):
        mark_length = match_phrase(SPOKEN_MARK, tokens, index)
        break_length = match_phrase(SPOKEN_BREAK, tokens, index)
        length = mark_length or break_length
        if not length or not written or is_noun(tokens, index, length):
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
