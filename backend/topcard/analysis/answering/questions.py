"""Recognises a question, the type of value that it asks for, and its key terms."""

import re
from collections.abc import Iterator
from itertools import groupby, pairwise

from topcard.analysis.answering.types import AnswerKind, KeyTerm, Question
from topcard.analysis.answering.vocabulary import (
    DETERMINERS,
    OPTIONAL_STEMS,
    STOP_WORDS,
    SYNONYMS_BY_STEM,
    UNSPACED_QUESTION_PATTERN,
    UNSPACED_STOP_PATTERN,
    VAGUE_ADJECTIVES,
)
from topcard.analysis.answering.words import (
    fold_word,
    is_unspaced,
    normalize_text,
    split_words,
    stem_word,
)

MAX_TERM_COUNT = 16

# Speech recognition gives no question mark. "Will" and "May" are absent because they are names.
_QUESTION_START_PATTERN = re.compile(
    r"(?:(?:at|by|for|from|in|on|to|until) )?"
    r"(?:whats?|when|where|which|who|whom|whose|why|how) \w"
    r"|(?:is|are|was|were|do|does|did|has|have|can|could|should|am) "
    r"(?:i|we|you|my|our|the|there|it|he|she|they|any\w*) \w"
    r"|(?:did|does|tell me|remind me) \w"
)
_PAST_TENSE_PATTERN = re.compile(r"\b(?:did|was|were|had|last)\b")
_WHAT = r"\b(?:whats?|which|tell me|remind me)\b"
_KIND_SOURCES = {
    AnswerKind.TIME: rf"\bwhen\b|{_WHAT} (?:time|day|date|month|year)\b"
    rf"|{_WHAT}.* (?:date|deadline)\b|时候|時候|几点|幾點|いつ|何時",
    AnswerKind.PERCENTAGE: rf"{_WHAT}(?: \w+){{0,3}} (?:percent(?:age)?|discount)\b(?! code)",
    AnswerKind.DURATION: r"\bhow (?:long|old)\b",
    AnswerKind.QUANTITY: rf"\bhow many\b|{_WHAT}(?: \w+){{0,3}} "
    r"(?:score|rating|size|count|capacity)\b",
    AnswerKind.AMOUNT: rf"\bhow much\b|{_WHAT}(?: \w+){{0,6}} "
    r"(?:price|cost|total|amount|fee|rent|balance|salary|pay|owe|worth)\b|多少钱|いくら",
    AnswerKind.PHONE: rf"{_WHAT}.* (?:phone|telephone|mobile|cell|fax)(?: number|$)",
    AnswerKind.EMAIL_ADDRESS: rf"{_WHAT}.* (?:e ?mail address|s e ?mail$)",
    AnswerKind.LOCATION: rf"\bwhere\b|{_WHAT} (?:city|country|town|venue|hotel|restaurant)\b"
    rf"|{_WHAT}.* (?:address|location)\b|哪里|哪裡|哪儿|どこ",
    AnswerKind.REFERENCE: rf"{_WHAT}.* (?:number|reference|code|password|passcode|pin|id)\b"
    rf"|{_WHAT}(?: \w+){{0,2}} (?:seats?|gate|room|terminal|platform)\b",
    AnswerKind.PERSON: r"\bwho(?:m|se)?\b|谁|誰",
    AnswerKind.STATEMENT: r"\b(?:why|how)\b|\bwhat (?:did|does|do) .*(?:say|think|want|ask|write)",
    AnswerKind.ENTITY: _WHAT,
}
_KIND_PATTERNS = {kind: re.compile(source) for kind, source in _KIND_SOURCES.items()}


def is_question(text: str) -> bool:
    return (
        normalize_text(text).rstrip().endswith(("?", "؟"))
        or _QUESTION_START_PATTERN.match(_fold_text(text)) is not None
        or UNSPACED_QUESTION_PATTERN.search(text) is not None
    )


def parse_question(text: str) -> Question:
    """The caller bounds the length of `text`."""
    folded = _fold_text(text)
    terms = {term.stems: term for term in _iterate_terms(text)}
    return Question(
        text=text,
        kind=_classify_question(folded),
        terms=tuple(terms.values())[:MAX_TERM_COUNT],
        is_past_tense=_PAST_TENSE_PATTERN.search(folded) is not None,
    )


def list_required_terms(question: Question) -> list[KeyTerm]:
    """Optional terms are all that "What is my booking number?" has, so they count there."""
    return [term for term in question.terms if not term.is_optional] or list(question.terms)


def _fold_text(text: str) -> str:
    folded = " ".join(map(fold_word, split_words(text)))
    return folded.replace(" ", "") if UNSPACED_QUESTION_PATTERN.search(text) else folded


def _classify_question(folded: str) -> AnswerKind:
    """The opening question word wins, as in "Who called when I was out?".

    Without one the last wins, because "The man who called has what number?" ends with it.
    """
    starts = {
        kind: match.start()
        for kind, pattern in _KIND_PATTERNS.items()
        if (match := pattern.search(folded))
    }
    choose = min if _QUESTION_START_PATTERN.match(folded) else max
    return choose(starts, key=starts.__getitem__, default=AnswerKind.STATEMENT)


def _iterate_terms(text: str) -> Iterator[KeyTerm]:
    has_meaningful_case = not text.isupper() and not text.istitle()
    for part_index, part in enumerate(UNSPACED_STOP_PATTERN.split(text)):
        for is_unspaced_run, group in groupby(split_words(part), key=is_unspaced):
            words = list(group)
            if is_unspaced_run:
                pairs = ["".join(pair) for pair in pairwise(words)] or words
                yield from (KeyTerm(pair, (), frozenset({pair})) for pair in pairs)
                continue
            for index, word in enumerate(words):
                if fold_word(word) not in STOP_WORDS:
                    is_capitalized = index + part_index > 0 and word[0].isupper()
                    is_name = has_meaningful_case and is_capitalized
                    yield _build_term(word, is_name, is_modifier=_is_modifier(words, index))


def _is_modifier(words: list[str], index: int) -> bool:
    """Return True for "phone" in "my phone bill", where it tells which bill is meant."""
    if not 0 < index < len(words) - 1:
        return False
    previous_word, word, next_word = map(fold_word, words[index - 1 : index + 2])
    return (
        previous_word in DETERMINERS
        and word not in VAGUE_ADJECTIVES
        and next_word not in STOP_WORDS
        and stem_word(next_word) not in OPTIONAL_STEMS
    )


def _build_term(word: str, is_name: bool, *, is_modifier: bool) -> KeyTerm:
    stem = stem_word(word)
    synonyms = () if is_name else SYNONYMS_BY_STEM.get(stem, ())
    return KeyTerm(
        word=word,
        synonyms=synonyms,
        stems=frozenset({stem, *map(stem_word, synonyms)}),
        is_name=is_name,
        is_optional=stem in OPTIONAL_STEMS and not (is_name or is_modifier),
    )
