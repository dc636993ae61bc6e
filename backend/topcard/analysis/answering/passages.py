"""Scores each sentence of a message by the question's terms in it and around it."""

from dataclasses import dataclass

from topcard.analysis.answering.evidence import (
    collect_header_stems,
    get_term_weight,
    list_plan_words,
)
from topcard.analysis.answering.types import AnswerInput, KeyTerm, Source
from topcard.analysis.answering.words import collect_stems, normalize_text, stem_word
from topcard.analysis.builtin.sentences import split_text
from topcard.analysis.builtin.subjects import get_topic

MAX_SENTENCE_LENGTH = 700

# The share of a term's weight that a sentence gets, by where the term is.
SYNONYM_CREDIT = 0.85
HEADER_CREDIT = 0.7
PREVIOUS_SENTENCE_CREDIT = 0.6
NEXT_SENTENCE_CREDIT = 0.45
MESSAGE_CREDIT = 0.3


@dataclass(frozen=True, slots=True)
class Passage:
    text: str
    score: float
    """From 0 to 1, which means that the sentence has every term."""
    nearby_stems: frozenset[str]
    """Those of the sentence, its neighbours and the headers."""
    is_subject: bool


def score_passages(answer_input: AnswerInput, source: Source) -> tuple[list[Passage], set[str]]:
    """Return the sentences in order, then the subject; and the stems of the whole message."""
    sentences = [*split_text(normalize_text(source.text)), get_topic(source.subject)]
    sentences = [sentence[:MAX_SENTENCE_LENGTH] for sentence in sentences]
    stem_sets = [collect_stems(sentence) for sentence in sentences]
    plan_words = " ".join(map(list_plan_words, source.plans))
    header_stems = collect_header_stems(source) | collect_stems(plan_words)
    message_stems = set(header_stems).union(*stem_sets)
    weights = {term: get_term_weight(answer_input, term) for term in answer_input.question.terms}
    total_weight = sum(weights.values()) or 1

    passages = []
    for index, (sentence, stems) in enumerate(zip(sentences, stem_sets, strict=True)):
        is_subject = index == len(sentences) - 1
        previous_stems = stem_sets[index - 1] if index > 0 and not is_subject else frozenset()
        next_stems = stem_sets[index + 1] if index + 2 < len(sentences) else frozenset()
        credited_stems = [
            (SYNONYM_CREDIT, stems),
            (HEADER_CREDIT, header_stems),
            (PREVIOUS_SENTENCE_CREDIT, previous_stems),
            (NEXT_SENTENCE_CREDIT, next_stems),
        ]
        score = sum(
            weight * _compute_credit(term, stems, credited_stems)
            for term, weight in weights.items()
            if not term.stems.isdisjoint(message_stems)
        )
        nearby_stems = stems | header_stems | previous_stems | next_stems
        passages.append(Passage(sentence, score / total_weight, nearby_stems, is_subject))
    return passages, message_stems


def _compute_credit(
    term: KeyTerm, own_stems: frozenset[str], credited_stems: list[tuple[float, frozenset[str]]]
) -> float:
    if stem_word(term.word) in own_stems:
        return 1
    credits = (credit for credit, stems in credited_stems if not term.stems.isdisjoint(stems))
    return next(credits, MESSAGE_CREDIT)
