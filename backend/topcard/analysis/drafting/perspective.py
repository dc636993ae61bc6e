"""Rewrites words about the recipient ("she needs her badge") as words to them."""

from collections.abc import Collection, Sequence

from topcard.analysis.drafting.people import is_third_party
from topcard.analysis.drafting.words import (
    ADVERBS,
    COORDINATORS,
    DETERMINERS,
    PARTICIPLES,
    PREPOSITIONS,
    QUESTION_WORDS,
    SUBJECT_PRONOUNS,
    SUBORDINATORS,
    ValueKind,
    get_base_verb,
    get_value_kind,
    get_word,
    is_contracted_subject,
    is_past_verb,
    normalize_word,
    parse_word_set,
    replace_word,
)

SECOND_PERSON_FORMS = {
    "her": {"she": "you", "her": "you", "hers": "yours", "herself": "yourself"},
    "him": {"he": "you", "him": "you", "his": "your", "himself": "yourself"},
    "them": {"they": "you", "them": "you", "their": "your", "theirs": "yours"},
}
WORDS_AFTER_OBJECT = (
    DETERMINERS
    | PREPOSITIONS
    | COORDINATORS
    | SUBORDINATORS
    | QUESTION_WORDS
    | SUBJECT_PRONOUNS
    | parse_word_set(
        "know back up out there here then soon later again now next last too very posted well "
        "yesterday anything something everything more both over down off first directly"
    )
)
# "Them" usually refers to things, so it becomes "you" only after a verb that takes people.
VERBS_WITH_PERSON_OBJECT = parse_word_set("call meet meeting thank let tell join help seeing owe")
MAX_ANTECEDENT_DISTANCE = 30
CLAUSE_OPENERS = COORDINATORS | SUBORDINATORS | SUBJECT_PRONOUNS | {"that"}


def find_pronoun_group(tokens: Sequence[str], recipient_words: Collection[str]) -> str | None:
    """Return the key of `SECOND_PERSON_FORMS` for the first pronoun without an antecedent."""
    stems = [normalize_word(token).partition("'")[0] for token in tokens]
    for group, forms in SECOND_PERSON_FORMS.items():
        indexes = [index for index, stem in enumerate(stems) if stem in forms]
        if group == "them":
            indexes = [index for index in indexes if index < 3 and stems[index] == "they"]
        if indexes and not has_antecedent(tokens, indexes[0], group, recipient_words):
            return group
    return None


def has_antecedent(
    tokens: Sequence[str], index: int, group: str, recipient_words: Collection[str]
) -> bool:
    """Return True when the pronoun at `index` could refer to someone mentioned before it."""
    is_object = get_word(tokens, index) in {"her", "him"} and not is_possessive(tokens, index)
    is_same_clause = True
    for earlier_index in reversed(range(max(index - MAX_ANTECEDENT_DISTANCE, 0), index)):
        word = get_word(tokens, earlier_index)
        if word in CLAUSE_OPENERS or is_contracted_subject(word) or "." in tokens[earlier_index]:
            is_same_clause = False
        # In "Anna will call her", the object cannot be Anna.
        is_excluded = is_object and is_same_clause
        if not is_excluded and is_third_party(tokens, earlier_index, group, recipient_words):
            return True
    return False


def convert_to_second_person(
    tokens: Sequence[str], start_index: int, group: str, recipient_words: Collection[str]
) -> list[str]:
    """Return the tokens from `start_index`, with the recipient's pronouns converted."""
    converted = list(tokens)
    forms = SECOND_PERSON_FORMS[group]
    for index in range(start_index, len(converted)):
        word = get_word(converted, index)
        stem, _, contraction = word.partition("'")
        if stem not in forms or (stem == "them" and not is_person_object(tokens, index)):
            continue
        if has_antecedent(tokens, index, group, recipient_words):
            continue
        if contraction == "s":
            following = get_word(tokens, index + 1)
            contraction = "ve" if following in PARTICIPLES or is_perfect(tokens, index) else "re"
        replacement = "your" if stem == "her" and is_possessive(tokens, index) else forms[stem]
        if stem == "his" and not is_possessive(tokens, index):
            replacement = "yours"
        suffix = f"'{contraction}" if contraction else ""
        converted[index] = replace_word(converted[index], replacement + suffix)
        if word in {"she", "he"}:
            conjugate_verb(converted, index)
    return converted[start_index:]


def is_perfect(tokens: Sequence[str], index: int) -> bool:
    """Return True for "she's signed it", where the participle has an object."""
    return is_past_verb(get_word(tokens, index + 1)) and (
        get_word(tokens, index + 2) in DETERMINERS | {"it"}
    )


def is_possessive(tokens: Sequence[str], index: int) -> bool:
    following = get_word(tokens, index + 1)
    return (
        tokens[index][-1].isalpha()
        and bool(following)
        and following not in WORDS_AFTER_OBJECT
        and not is_contracted_subject(following)
        and get_value_kind(following) is not ValueKind.DAY
    )


def is_person_object(tokens: Sequence[str], index: int) -> bool:
    return get_word(tokens, index - 1) in VERBS_WITH_PERSON_OBJECT | {"with", "to", "from"} or (
        get_word(tokens, index + 1) in {"the", "a", "an", "my", "our"}
    )


def conjugate_verb(tokens: list[str], subject_index: int) -> None:
    previous_word = get_word(tokens, subject_index - 1)
    if previous_word in {"is", "was", "has", "does", "isn't", "doesn't"}:
        tokens[subject_index - 1] = get_base_verb(previous_word)
        return
    verb_index = subject_index + 1
    while get_word(tokens, verb_index) in ADVERBS:
        verb_index += 1
    if verb := get_word(tokens, verb_index):
        tokens[verb_index] = replace_word(tokens[verb_index], get_base_verb(verb))
