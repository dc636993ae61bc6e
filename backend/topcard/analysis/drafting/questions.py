"""Turns an indirect question ("if you can come") into a direct one ("can you come")."""

from collections.abc import Sequence

from topcard.analysis.drafting.boundaries import is_question_start
from topcard.analysis.drafting.words import (
    ADVERBS,
    AUXILIARIES,
    DETERMINERS,
    IRREGULAR_PAST_VERBS,
    PARTICIPLES,
    QUESTION_WORDS,
    SUBJECT_PRONOUNS,
    THIRD_PERSON_VERBS,
    get_base_verb,
    get_word,
    is_contracted_subject,
    is_past_verb,
    normalize_word,
    replace_word,
)

CONTRACTED_AUXILIARIES = {
    "m": "am",
    "re": "are",
    "s": "is",
    "ve": "have",
    "ll": "will",
    "d": "would",
}
PERFECT_AUXILIARIES = {"s": "has", "d": "had"}
MAX_SUBJECT_TOKEN_COUNT = 5
MAX_QUESTION_PHRASE_TOKEN_COUNT = 4
SUBJECT_STARTS = SUBJECT_PRONOUNS | DETERMINERS | {"there"}


def build_question(tokens: Sequence[str]) -> list[str]:
    """Return the direct question for the words that followed "ask her"."""
    first_word = get_word(tokens, 0)
    rest = list(tokens[1:])
    if first_word == "to":
        return ["could", "you", *rest]
    if first_word == "not" and get_word(tokens, 1) == "to":
        return ["could", "you", "please", "not", *rest[1:]]
    if first_word == "for":
        return ["could", "I", "have", *rest]
    if first_word == "about":
        return ["could", "you", "tell", "me", *tokens]
    if is_question_start(tokens, 0):
        return list(tokens)
    if first_word in {"if", "whether"}:
        question = invert_clause(rest)
    elif first_word in QUESTION_WORDS:
        question = invert_open_question(tokens)
    else:
        return list(tokens)
    # The embedded form is grammatical for every clause that cannot be inverted safely.
    return question or ["could", "you", "let", "me", "know", *tokens]


def invert_open_question(tokens: Sequence[str]) -> list[str] | None:
    for index in range(1, MAX_QUESTION_PHRASE_TOKEN_COUNT + 1):
        word = get_word(tokens, index)
        if word in SUBJECT_STARTS or is_contracted_subject(word):
            clause = invert_clause(tokens[index:])
            return [*tokens[:index], *clause] if clause else None
        if word in THIRD_PERSON_VERBS and get_word(tokens, 0) in {"what", "which", "who"}:
            return list(tokens)
    return None


def invert_clause(clause: Sequence[str]) -> list[str] | None:
    first_word = get_word(clause, 0)
    if is_contracted_subject(first_word):
        subject, _, contraction = first_word.partition("'")
        is_perfect = get_word(clause, 1) in PARTICIPLES and contraction in PERFECT_AUXILIARIES
        auxiliary = (PERFECT_AUXILIARIES if is_perfect else CONTRACTED_AUXILIARIES).get(contraction)
        return [auxiliary, "I" if subject == "i" else subject, *clause[1:]] if auxiliary else None

    verb_index = find_verb_index(clause)
    if verb_index is None:
        return None
    verb = get_word(clause, verb_index)
    before, after = clause[:verb_index], clause[verb_index + 1 :]
    if verb in AUXILIARIES and not is_possession(clause, verb_index):
        return [verb, *before, *after]
    if verb in IRREGULAR_PAST_VERBS:
        auxiliary, base_verb = "did", IRREGULAR_PAST_VERBS[verb]
    elif is_past_verb(verb):
        # "Have you received" needs no knowledge of how the verb's base form is spelled.
        return ["have" if first_word in {"you", "we", "i", "they"} else "has", *clause]
    elif verb in THIRD_PERSON_VERBS or verb == "has":
        auxiliary, base_verb = "does", get_base_verb(verb)
    else:
        auxiliary, base_verb = "do", verb
    return [auxiliary, *before, replace_word(clause[verb_index], base_verb), *after]


def find_verb_index(clause: Sequence[str]) -> int | None:
    if get_word(clause, 0) in {"you", "we", "i", "they"}:
        index = 2 if get_word(clause, 1) in ADVERBS else 1
        return index if index < len(clause) else None
    for index, word in enumerate(map(normalize_word, clause[: MAX_SUBJECT_TOKEN_COUNT + 1])):
        if index and (word in AUXILIARIES or word in THIRD_PERSON_VERBS):
            return index
    return None


def is_possession(clause: Sequence[str], verb_index: int) -> bool:
    """Return True when "have" is the main verb, as in "you have time"."""
    following = get_word(clause, verb_index + 1)
    is_participle = is_past_verb(following) or following in {
        "been",
        "seen",
        "done",
        "read",
        "taken",
    }
    return get_word(clause, verb_index) in {"have", "has", "had"} and not is_participle
