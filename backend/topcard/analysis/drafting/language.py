"""Decides whether the English rules apply to a transcript."""

from topcard.analysis.drafting.words import (
    FUNCTION_WORDS,
    THIRD_PERSON_VERBS,
    WEEKDAYS,
    is_contracted_subject,
    normalize_word,
    parse_word_set,
)

ENGLISH_WORDS = (
    FUNCTION_WORDS
    | THIRD_PERSON_VERBS
    | WEEKDAYS
    | parse_word_set("be let's thanks please sorry yes good great today tomorrow next see")
)
SHARED_WORDS = parse_word_set(
    "a an am as at by do for had has he her i in is me of on or per so to via was we will"
)
"""English words that are also common in other European languages."""
MIN_FOREIGN_WORD_COUNT = 6
MAX_FOREIGN_SHARED_RATIO = 1 / 3


def is_english(transcript: str, language: str) -> bool:
    """A recogniser whose `language` is English may still transcribe another language."""
    if language.lower().partition("-")[0] != "en":
        return False
    words = [normalize_word(token) for token in transcript.split()]
    known_words = [word for word in words if word in ENGLISH_WORDS or is_contracted_subject(word)]
    return (
        len(words) < MIN_FOREIGN_WORD_COUNT
        or not SHARED_WORDS.issuperset(known_words)
        or len(known_words) > len(words) * MAX_FOREIGN_SHARED_RATIO
    )
