"""English word classes. A token is a word with any punctuation that is attached to it."""

import re
from collections.abc import Sequence
from enum import StrEnum

PUNCTUATION = ',.?!:;"“”()'
PARAGRAPH_BREAK = "¶"
LOOKAHEAD_TOKEN_COUNT = 8


def parse_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


WEEKDAYS = parse_word_set("monday tuesday wednesday thursday friday saturday sunday")
MONTHS = parse_word_set(
    "january february march april may june july august september october november december"
)
NUMBER_WORDS = parse_word_set(
    "one two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty "
    "fifty noon midnight"
)
TIME_SUFFIXES = parse_word_set("am pm a.m p.m o'clock")
DETERMINERS = parse_word_set(
    "the a an my your our his her their this that these those some any every all each another"
)
PREPOSITIONS = parse_word_set(
    "to for of at on in by with from about into until till before after than like as without "
    "between through during per via"
)
MODALS = parse_word_set(
    "can could will would should shall may might must can't cannot couldn't won't wouldn't "
    "shouldn't"
)
AUXILIARIES = MODALS | parse_word_set(
    "am is are was were do does did have has had isn't aren't wasn't weren't don't doesn't "
    "didn't haven't hasn't"
)
SUBJECT_PRONOUNS = parse_word_set("i we you he she they it")
OBJECT_PRONOUNS = parse_word_set("me us you him her them it")
QUESTION_WORDS = parse_word_set("what when where who why how which whose")
INDIRECT_QUESTION_WORDS = QUESTION_WORDS | {"if", "whether"}
COORDINATORS = parse_word_set("and but so or")
SUBORDINATORS = parse_word_set(
    "if when once since because although though unless while whenever after before until"
)
FUNCTION_WORDS = (
    DETERMINERS
    | PREPOSITIONS
    | AUXILIARIES
    | SUBJECT_PRONOUNS
    | OBJECT_PRONOUNS
    | INDIRECT_QUESTION_WORDS
    | COORDINATORS
    | SUBORDINATORS
    | {"not", "there"}
)
ADVERBS = parse_word_set(
    "still already just really also ever always never only actually definitely probably usually"
)
THIRD_PERSON_VERBS = parse_word_set(
    "works looks sounds seems needs wants thinks knows likes prefers plans starts ends suits "
    "makes means takes gets goes comes leaves arrives says agrees feels expects costs lands "
    "opens closes runs depends minds remembers understands lives keeps fits helps owes hopes "
    "uses sends finishes misses sees finds decides changes"
)
IRREGULAR_PAST_VERBS = {
    "got": "get",
    "sent": "send",
    "saw": "see",
    "made": "make",
    "took": "take",
    "found": "find",
    "heard": "hear",
    "paid": "pay",
    "left": "leave",
    "went": "go",
    "came": "come",
    "thought": "think",
    "spoke": "speak",
    "met": "meet",
    "said": "say",
    "gave": "give",
    "wrote": "write",
    "bought": "buy",
    "forgot": "forget",
    "meant": "mean",
    "did": "do",
    "had": "have",
}
PARTICIPLES = parse_word_set("been got had done seen gotten taken given gone")


class ValueKind(StrEnum):
    DAY = "day"
    MONTH = "month"
    NUMBER = "number"


def normalize_word(token: str) -> str:
    return token.strip(PUNCTUATION).lower()


def get_word(tokens: Sequence[str], index: int) -> str:
    """Return the normalized word at `index`, or an empty string outside the sequence."""
    return normalize_word(tokens[index]) if 0 <= index < len(tokens) else ""


def match_phrase(pattern: re.Pattern[str], tokens: Sequence[str], index: int) -> int:
    """Return the number of tokens from `index` that `pattern` matches, or 0."""
    words = map(normalize_word, tokens[index : index + LOOKAHEAD_TOKEN_COUNT])
    match = pattern.match(" ".join(words))
    return len(match[0].split()) if match else 0


def compile_phrases(alternatives: str) -> re.Pattern[str]:
    """Compile `alternatives` so that a match ends at the end of a word."""
    return re.compile(rf"(?:{alternatives})(?= |$)")


def get_value_kind(word: str) -> ValueKind | None:
    if word in WEEKDAYS or word in {"today", "tomorrow", "tonight"}:
        return ValueKind.DAY
    if word in MONTHS:
        return ValueKind.MONTH
    if word in NUMBER_WORDS or word.lstrip("$€£")[:1].isdigit():
        return ValueKind.NUMBER
    return None


def is_past_verb(word: str) -> bool:
    return word in IRREGULAR_PAST_VERBS or (word.endswith("ed") and not word.endswith("eed"))


def is_finite_verb(word: str) -> bool:
    # Without "I" before it, "am" is a time of day.
    return (word in AUXILIARIES and word != "am") or word in THIRD_PERSON_VERBS


def is_contracted_subject(word: str) -> bool:
    subject, apostrophe, _ = word.partition("'")
    return bool(apostrophe) and (
        subject in SUBJECT_PRONOUNS or subject in {"that", "there", "here"}
    )


def get_base_verb(word: str) -> str:
    """Return the form that follows "you" for a third-person verb, and any other word as it is."""
    irregular = {"is": "are", "was": "were", "has": "have", "isn't": "aren't"} | {
        "wasn't": "weren't",
        "hasn't": "haven't",
        "doesn't": "don't",
    }
    if word in irregular:
        return irregular[word]
    if word.endswith("ies"):
        return f"{word[:-3]}y"
    if word.endswith(("oes", "shes", "ches", "sses", "xes")):
        return word[:-2]
    return word if word.endswith("ss") else word.removesuffix("s")


def replace_word(token: str, word: str) -> str:
    """Return `word` with the trailing punctuation of `token`."""
    return word + token[len(token.rstrip(PUNCTUATION)) :]


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
