"""Finds the people, other than the recipient, whom a pronoun could refer to."""

from collections.abc import Collection, Sequence

from topcard.analysis.drafting.words import (
    ADVERBS,
    FUNCTION_WORDS,
    get_value_kind,
    get_word,
    is_finite_verb,
    is_past_verb,
    parse_word_set,
)

NEUTRAL_NOUNS = parse_word_set(
    "boss manager colleague assistant friend partner doctor lawyer client customer neighbour "
    "neighbor landlord tenant teacher plumber electrician builder driver cleaner agent accountant "
    "dentist nurse vet cousin baby child kid candidate recruiter director designer engineer "
    "contractor supplier owner coach intern student mechanic dog cat"
)
PERSON_NOUNS = {
    "her": NEUTRAL_NOUNS
    | parse_word_set("mom mum mother sister wife daughter aunt niece grandma girlfriend woman"),
    "him": NEUTRAL_NOUNS
    | parse_word_set("dad father brother husband son uncle nephew grandpa boyfriend man guy"),
    "them": parse_word_set("people children team staff family police"),
}
WORDS_BEFORE_NON_PERSON = parse_word_set("in at near on the a an my our your")
MOTION_VERBS = parse_word_set(
    "go going went fly flying flew move moving moved come coming back trip flight train off"
)
# At the start of a sentence, a capital letter does not tell these from names.
COMMON_SUBJECTS = parse_word_set(
    "everything everyone nothing something either both lunch dinner breakfast payment delivery "
    "parking work time thanks sorry yes no ok okay sure great please hope"
)
SINGULARS_ENDING_IN_S = parse_word_set("thanks yes news apologies congratulations perhaps")


def is_third_party(
    tokens: Sequence[str], index: int, group: str, recipient_words: Collection[str]
) -> bool:
    """Return True when a later pronoun of `group` could refer to the token at `index`."""
    word = get_word(tokens, index).removesuffix("'s")
    if word in recipient_words or word in FUNCTION_WORDS | ADVERBS or get_value_kind(word):
        return False
    if word in PERSON_NOUNS[group]:
        return True
    return is_plural_noun(word) if group == "them" else is_person_name(tokens, index)


def has_third_party(tokens: Sequence[str], group: str, recipient_words: Collection[str]) -> bool:
    return any(
        is_third_party(tokens, index, group, recipient_words) for index in range(len(tokens))
    )


def is_plural_noun(word: str) -> bool:
    return (
        word.endswith("s")
        and not word.endswith(("ss", "us"))
        and not is_finite_verb(word)
        and word not in SINGULARS_ENDING_IN_S
    )


def is_person_name(tokens: Sequence[str], index: int) -> bool:
    word, previous_word = get_word(tokens, index), get_word(tokens, index - 1)
    if not tokens[index].partition("'")[0].istitle() or word.startswith("i'"):
        return False
    if index == 0 or tokens[index - 1].endswith((".", "?", "!")):
        following = get_word(tokens, index + 1)
        is_subject = is_finite_verb(following) or is_past_verb(following)
        return is_subject and "'" not in word and word not in COMMON_SUBJECTS
    is_destination = previous_word == "to" and get_word(tokens, index - 2) in MOTION_VERBS
    return previous_word not in WORDS_BEFORE_NON_PERSON and not is_destination
