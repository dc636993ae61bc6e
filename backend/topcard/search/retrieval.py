"""Finds and ranks a user's cached messages for a parsed query."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from itertools import accumulate
from uuid import UUID

from sqlalchemy import Float, Subquery, cast, func, literal
from sqlalchemy.orm import Session

from topcard.analysis.answering.questions import list_required_terms
from topcard.analysis.answering.types import KeyTerm, Question
from topcard.search import corpus
from topcard.search.hits import MessageKey, WeightedQueries, rank_candidates, sum_weights
from topcard.search.lexemes import Field, Lexicon, join_all, join_any
from topcard.search.parsing import Clause, ParsedQuery
from topcard.search.relevance import Forms, list_forms, rerank_hits

SUBJECT_BONUS = 0.6
SENDER_BONUS = 0.6
WHOLE_WORD_BONUS = 0.8
RECENCY_BONUS = 0.8
RECENCY_HALF_LIFE_SECONDS = 30 * 24 * 60 * 60
LENGTH_PENALTY_WORD_COUNT = 2_000
"""A message of this length counts half, because it has more words by chance."""


@dataclass(frozen=True, slots=True)
class Retrieval:
    hits: list[MessageKey]
    """Best first, without Trash and Spam."""
    term_weights: dict[KeyTerm, float] = field(default_factory=dict)


def retrieve_messages(
    session: Session, user_id: UUID, query: ParsedQuery, now: datetime
) -> Retrieval:
    if query.is_empty:
        return Retrieval([])
    if query.question and query.question.terms:
        return _retrieve_for_question(session, user_id, query, query.question)
    return Retrieval(_retrieve_for_keywords(session, user_id, query, now))


def _retrieve_for_keywords(
    session: Session, user_id: UUID, query: ParsedQuery, now: datetime
) -> list[MessageKey]:
    lexicon = Lexicon(user_id)
    required_queries = _format_clauses(lexicon, query.clauses)
    bonuses = _list_keyword_bonuses(session, user_id, query.clauses)

    def rank_matches(candidates: Subquery) -> list[MessageKey]:
        age_seconds = cast(func.extract("epoch", literal(now) - candidates.c.received_at), Float)
        recency = RECENCY_BONUS / (1 + func.abs(age_seconds) / RECENCY_HALF_LIFE_SECONDS)
        return rank_candidates(
            session, candidates, required_queries, sum_weights(candidates, bonuses) + recency
        )

    hits = rank_matches(corpus.select_sample(user_id, query.period))
    if len(hits) >= corpus.MIN_COMMON_COUNT or not required_queries:
        return hits
    tsquery = join_all(required_queries)
    return rank_matches(corpus.select_indexed_matches(user_id, query.period, tsquery))


def _list_keyword_bonuses(
    session: Session, user_id: UUID, clauses: Sequence[Clause]
) -> WeightedQueries:
    """Every result has every keyword, so what ranks it is where the rarer ones are."""
    lexicon = Lexicon(user_id)
    keywords = [clause for clause in clauses if clause.field == Field.ANY]
    weights = [1.0] * len(keywords)
    if len(keywords) > 1:
        tsqueries = _format_clauses(lexicon, keywords)
        weights = corpus.measure_terms(session, user_id, tsqueries).compute_weights()
    return [
        (
            lexicon.format_phrase(clause.words, bonus_field, is_prefix=is_prefix),
            bonus * weight / sum(weights),
        )
        for clause, weight in zip(keywords, weights, strict=True)
        for bonus_field, is_prefix, bonus in (
            (Field.SUBJECT, clause.is_prefix, SUBJECT_BONUS),
            (Field.SENDER, clause.is_prefix, SENDER_BONUS),
            (Field.ANY, False, WHOLE_WORD_BONUS),
        )
    ]


def _retrieve_for_question(
    session: Session, user_id: UUID, query: ParsedQuery, question: Question
) -> Retrieval:
    lexicon = Lexicon(user_id)
    terms = question.terms
    all_forms = list(dict.fromkeys(forms for term in terms for forms, _ in list_forms(term)))
    statistics = corpus.measure_terms(session, user_id, list(map(lexicon.format_stems, all_forms)))
    weights = dict(zip(all_forms, statistics.compute_weights(), strict=True))
    weighted_queries = [(lexicon.format_stems(term.stems), weights[term.stems]) for term in terms]
    filters = _format_clauses(lexicon, query.clauses)

    scans = [corpus.select_sample(user_id, query.period)]
    if statistics.message_count >= corpus.SAMPLE_SIZE:
        match_counts = dict(zip(all_forms, statistics.match_counts, strict=True))
        tsquery = join_all([*filters, _format_selective_query(lexicon, question, match_counts)])
        scans.append(corpus.select_indexed_matches(user_id, query.period, tsquery))
    topic_stems = {stem for term in list_required_terms(question) for stem in term.stems}
    required_queries = [*filters, lexicon.format_stems(topic_stems)]
    keys: set[MessageKey] = set()
    for candidates in scans:
        length_factor = 1 + cast(candidates.c.word_count, Float) / LENGTH_PENALTY_WORD_COUNT
        score = sum_weights(candidates, weighted_queries) / length_factor
        keys.update(rank_candidates(session, candidates, required_queries, score))
    hits = rerank_hits(session, lexicon, keys, terms, weights)
    return Retrieval(hits, {term: weights[term.stems] for term in terms})


def _format_selective_query(
    lexicon: Lexicon, question: Question, match_counts: Mapping[Forms, int]
) -> str:
    """Match the messages with any of the rarest terms, or with all of the required ones."""
    by_rarity = sorted((term.stems for term in question.terms), key=match_counts.__getitem__)
    totals = accumulate(match_counts[stems] for stems in by_rarity)
    rare_queries = [
        lexicon.format_stems(stems)
        for stems, total in zip(by_rarity, totals, strict=True)
        if total <= corpus.MAX_CANDIDATE_COUNT
    ]
    required_queries = (lexicon.format_stems(term.stems) for term in list_required_terms(question))
    return join_any([*rare_queries, join_all(required_queries)])


def _format_clauses(lexicon: Lexicon, clauses: Sequence[Clause]) -> list[str]:
    return [
        lexicon.format_phrase(clause.words, clause.field, is_prefix=clause.is_prefix)
        for clause in clauses
    ]
