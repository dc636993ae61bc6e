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
CONTEXT_CREDIT = 0.3

SHORT_MESSAGE_SENTENCE_COUNT = 15
CONTEXT_SENTENCE_COUNT = 3
"""On each side. A short message is all context, but a long one covers several topics."""


@dataclass(frozen=True, slots=True)
class Passage:
    text: str
    score: float
    """From 0 to 1, which means that the sentence has every term."""
    nearby_stems: frozenset[str]
    """The question's stems in the sentence, its neighbours and the headers."""
    context_stems: frozenset[str]
    is_subject: bool


def score_passages(answer_input: AnswerInput, source: Source) -> list[Passage]:
    """Return the sentences in order, and then the subject."""
    question_stems = {stem for term in answer_input.question.terms for stem in term.stems}
    sentences = [*split_text(normalize_text(source.text)), get_topic(source.subject)]
    sentences = [sentence[:MAX_SENTENCE_LENGTH] for sentence in sentences]
    stem_sets = [collect_stems(sentence) & question_stems for sentence in sentences]
    plan_words = " ".join(map(list_plan_words, source.plans))
    header_stems = collect_header_stems(source) | collect_stems(plan_words)
    header_stems &= question_stems
    is_short = len(sentences) <= SHORT_MESSAGE_SENTENCE_COUNT
    radius = len(sentences) if is_short else CONTEXT_SENTENCE_COUNT
    weights = {term: get_term_weight(answer_input, term) for term in answer_input.question.terms}
    total_weight = sum(weights.values()) or 1

    passages = []
    for index, (sentence, stems) in enumerate(zip(sentences, stem_sets, strict=True)):
        is_subject = index == len(sentences) - 1
        previous_stems = stem_sets[index - 1] if index > 0 and not is_subject else frozenset()
        next_stems = stem_sets[index + 1] if index + 2 < len(sentences) else frozenset()
        context_stems = header_stems.union(*stem_sets[max(0, index - radius) : index + radius + 1])
        credited_stems = [
            (SYNONYM_CREDIT, stems),
            (HEADER_CREDIT, header_stems),
            (PREVIOUS_SENTENCE_CREDIT, previous_stems),
            (NEXT_SENTENCE_CREDIT, next_stems),
        ]
        score = sum(
            weight * _compute_credit(term, stems, credited_stems)
            for term, weight in weights.items()
            if not term.stems.isdisjoint(context_stems)
        )
        nearby_stems = stems | header_stems | previous_stems | next_stems
        passages.append(
            Passage(sentence, score / total_weight, nearby_stems, context_stems, is_subject)
        )
    return passages


def _compute_credit(
    term: KeyTerm, own_stems: frozenset[str], credited_stems: list[tuple[float, frozenset[str]]]
) -> float:
    if stem_word(term.word) in own_stems:
        return 1
    credits = (credit for credit, stems in credited_stems if not term.stems.isdisjoint(stems))
    return next(credits, CONTEXT_CREDIT)
