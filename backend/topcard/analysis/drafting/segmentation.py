"""Splits cleaned dictation into the sentences that the speaker meant."""

from collections.abc import Collection
from dataclasses import dataclass, field

from topcard.analysis.drafting.boundaries import (
    FORMULA,
    can_end_clause,
    has_predicate,
    is_question_start,
    is_sentence_start,
    is_statement_start,
)
from topcard.analysis.drafting.directives import ACT_OPENINGS, Directive, SpeechAct, match_directive
from topcard.analysis.drafting.people import PERSON_NOUNS, has_third_party
from topcard.analysis.drafting.words import (
    INDIRECT_QUESTION_WORDS,
    PARAGRAPH_BREAK,
    SUBORDINATORS,
    compile_phrases,
    get_word,
    is_finite_verb,
    match_phrase,
    parse_word_set,
)

TOPIC_CHANGE = compile_phrases(
    "(?:oh )?(?:and )?(?:also|by the way|one more thing|another thing"
    "|plus(?= i| we| can| could| the)|anyway)|oh and"
)
SPOKEN_LEAD_IN = compile_phrases(
    "(?:(?:ok|okay|alright|well|yeah|right|oh) ){0,2}(?:oh|and|so(?! (?:sorry|glad|far|happy"
    "|many|much|few|little|long|good|nice|lovely|excited|pleased|sad|you know)\\b))(?: yeah| like)?"
)
INTERJECTION = compile_phrases(
    "(?:yes|yeah|yep|no|nope|sure|ok|okay|great|perfect|absolutely|of course|unfortunately"
    "|otherwise|actually|however|(?:first|second|third)ly)"
)
WORDS_THAT_EXTEND_INTERJECTION = parse_word_set(
    "problem worries rush need thanks please thing job work to idea one news with not"
)
WORDS_BEFORE_DIRECTIVE = parse_word_set("but ok okay alright well yeah right")
COMMON_IMPERATIVE = compile_phrases(
    "(?:give|send|call|text|email|ping|drop|tell|bring) (?:me|us|it)"
)
ABBREVIATIONS = parse_word_set("mr. mrs. ms. dr. prof. st. a.m. p.m. e.g. i.e. vs. etc.")
ORDINAL = compile_phrases("(?:and )?(?:second|third)(?:ly)?")
CONDITIONS = SUBORDINATORS | {"as"}


@dataclass(slots=True)
class Sentence:
    tokens: list[str] = field(default_factory=list)
    directive: Directive | None = None
    starts_paragraph: bool = False
    main_clause_index: int = 0
    """The first token after an opening "yes," or "if you can,"."""


def split_sentences(tokens: list[str], names: Collection[str]) -> list[Sentence]:
    sentences = [Sentence()]
    index = 0
    while index < len(tokens):
        current = sentences[-1]
        if tokens[index] == PARAGRAPH_BREAK:
            sentences.append(Sentence(starts_paragraph=True))
            index += 1
        elif is_bare_act(current) and get_word(tokens, index) in {"and", "but"}:
            sentences.append(Sentence())
        elif not current.tokens and (length := read_opening(sentences, tokens, index, names)):
            index += length
        elif current.tokens and (following := find_break(sentences, tokens, index, names)):
            sentences.append(following)
        else:
            append_token(current, tokens, index)
            if ends_sentence(tokens, index):
                sentences.append(Sentence())
            index += 1
    return [sentence for sentence in sentences if sentence.tokens or sentence.directive]


def is_bare_act(sentence: Sentence) -> bool:
    """Return True for "thank her" or "apologise", which need no further words."""
    return not sentence.tokens and bool(get_act_opening(sentence))


def get_act_opening(sentence: Sentence) -> list[str]:
    return ACT_OPENINGS.get(sentence.directive.act, "").split() if sentence.directive else []


def find_directive(
    sentences: list[Sentence], tokens: list[str], index: int, names: Collection[str]
) -> Directive | None:
    """Like `match_directive`, but None for "call Tom and ask him", which is for the recipient."""
    directive = match_directive(tokens, index, names)
    if directive is None or directive.addressee not in PERSON_NOUNS:
        return directive
    addressees = {item.directive.addressee for item in sentences if item.directive}
    request = sentences[-1].tokens
    if get_word(request, 0) == "to":
        candidates = request
    elif directive.addressee in addressees or (addressees and addressees.isdisjoint(PERSON_NOUNS)):
        return directive
    else:
        candidates = tokens[:index]
    return None if has_third_party(candidates, directive.addressee, names) else directive


def read_opening(
    sentences: list[Sentence], tokens: list[str], index: int, names: Collection[str]
) -> int:
    """Record the words that open the last sentence without belonging to it; return their count."""
    sentence = sentences[-1]
    if length := match_phrase(TOPIC_CHANGE, tokens, index):
        sentence.starts_paragraph = True
        return length
    if is_further_report(tokens, index):
        return 2
    if get_word(tokens, index) in WORDS_BEFORE_DIRECTIVE and match_directive(
        tokens, index + 1, names
    ):
        return 1
    if length := match_phrase(SPOKEN_LEAD_IN, tokens, index):
        return length
    if sentence.directive is None and (
        directive := find_directive(sentences, tokens, index, names)
    ):
        sentence.directive = directive
        return directive.token_count
    return 0


def find_break(
    sentences: list[Sentence], tokens: list[str], index: int, names: Collection[str]
) -> Sentence | None:
    """Return the next sentence, still empty, when the last one ends before `index`."""
    sentence = sentences[-1]
    clause = [*get_act_opening(sentence), *sentence.tokens[sentence.main_clause_index :]]
    word = get_word(tokens, index)
    is_further_question = word == "and" and get_word(tokens, index + 1) in INDIRECT_QUESTION_WORDS
    if is_further_question and is_asking(sentence):
        return Sentence(directive=sentence.directive)
    if clause and not can_end_clause(clause):
        return Sentence() if is_sentence_start(clause, tokens, index) else None

    if match_phrase(ORDINAL, tokens, index) and any(
        get_word(item.tokens, 0) in {"first", "firstly"} for item in sentences
    ):
        return Sentence()

    link_length = match_phrase(TOPIC_CHANGE, tokens, index) or int(word in {"and", "but"})
    next_index = index + link_length
    directive = find_directive(sentences, tokens, next_index, names)
    is_reported = any(item.directive for item in sentences)
    # Until the speaker has used one directive, "call Anna and tell her" is for the recipient.
    if directive and (is_reported or directive.addressee in names or word == "also"):
        return Sentence()
    if link_length:
        is_new_topic = word not in {"and", "but"} or link_length > 1
        starts_clause = is_question_start(tokens, next_index) or (
            word != "but" and match_phrase(FORMULA, tokens, next_index)
        )
        is_new_statement = is_statement_start(tokens, next_index) and is_new_topic
        is_break = starts_clause or is_new_statement or is_further_report(tokens, index)
        return Sentence() if is_break else None

    if not clause or tokens[index - 1].endswith((",", ":", ";")) or is_open_condition(sentence):
        return None
    return Sentence() if is_sentence_start(clause, tokens, index) else None


def is_further_report(tokens: list[str], index: int) -> bool:
    """Return True at "and that" in "tell her it is done and that I will call"."""
    words = (get_word(tokens, index), get_word(tokens, index + 1))
    return words == ("and", "that") and is_statement_start(tokens, index + 2)


def is_asking(sentence: Sentence) -> bool:
    return sentence.directive is not None and sentence.directive.act is SpeechAct.ASK


def is_open_condition(sentence: Sentence) -> bool:
    """Return True while a sentence such as "if you can…" still lacks its main clause."""
    index = sentence.main_clause_index
    return (
        get_word(sentence.tokens, index) in CONDITIONS
        and not is_asking(sentence)
        and not is_question_start(sentence.tokens, index)
    )


def append_token(sentence: Sentence, tokens: list[str], index: int) -> None:
    """Append the token at `index`, after a comma when it starts a clause of the same sentence."""
    clause = sentence.tokens[sentence.main_clause_index :]
    word = get_word(tokens, index)
    is_after_interjection = (
        0 < len(clause) == match_phrase(INTERJECTION, clause, 0)
        and word not in WORDS_THAT_EXTEND_INTERJECTION
    )
    is_after_condition = is_open_condition(sentence) and (
        tokens[index - 1].endswith(",")
        or (len(clause) > 1 and is_sentence_start(clause, tokens, index))
        or (
            len(clause) > 2
            and can_end_clause(clause)
            and match_phrase(COMMON_IMPERATIVE, tokens, index)
        )
        or (len(clause) > 1 and clause[-1] in {"not", "so"} and is_statement_start(tokens, index))
    )
    is_coordinated = (
        word in {"and", "but", "so"}
        and has_predicate(clause)
        and can_end_clause(clause)
        and is_statement_start(tokens, index + 1)
        and get_word(tokens, index + 1) != "that"
        and not is_finite_verb(get_word(clause, 0))
    )
    if is_after_interjection or is_after_condition:
        sentence.main_clause_index = len(sentence.tokens)
    if is_after_interjection or is_after_condition or is_coordinated:
        sentence.tokens[-1] = sentence.tokens[-1].rstrip(",") + ","
    sentence.tokens.append(tokens[index])


def ends_sentence(tokens: list[str], index: int) -> bool:
    return tokens[index].endswith((".", "?", "!")) and tokens[index].lower() not in ABBREVIATIONS
