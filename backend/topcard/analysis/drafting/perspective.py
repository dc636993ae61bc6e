"""Rewrites words about the recipient ("she needs her badge") as words to them."""

from collections.abc import Collection, Sequence

from topcard.analysis.drafting.words import (
    ADVERBS,
    COORDINATORS,
    DETERMINERS,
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
THIRD_PARTY_NOUNS = parse_word_set(
    "mom mum mother dad father sister brother wife husband son daughter boss manager colleague "
    "assistant friend partner doctor lawyer client customer"
)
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
PARTICIPLES = parse_word_set("been got had done seen gotten taken given")


def find_pronoun_group(words: Sequence[str]) -> str | None:
    """Return the key of `SECOND_PERSON_FORMS` for the first singular pronoun, else the plural."""
    stems = [normalize_word(word).partition("'")[0] for word in words]
    for stem in stems:
        for group in ("her", "him"):
            if stem in SECOND_PERSON_FORMS[group]:
                return group
    return "them" if "they" in stems[:2] else None


def convert_to_second_person(
    tokens: Sequence[str], group: str, third_party_names: Collection[str]
) -> list[str]:
    """Convert `group`'s pronouns, up to the first mention of another person they could mean."""
    converted = list(tokens)
    forms = SECOND_PERSON_FORMS[group]
    for index in range(len(converted)):
        word = get_word(converted, index)
        if word in third_party_names or word in THIRD_PARTY_NOUNS:
            break
        stem, _, contraction = word.partition("'")
        if stem not in forms or (stem == "them" and not is_person_object(tokens, index)):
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
    return converted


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
