"""One user's indexed messages: the two ways to scan them, and how rare a term is in them.

Work is bounded at any mailbox size. A common term has enough matches in the sample of the
newest messages, and only a rare one is looked up in the GIN index.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, Subquery, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.orm import Session

from topcard.search.models import SearchDocument
from topcard.search.periods import Period

SAMPLE_SIZE = 1_000
MIN_COMMON_COUNT = 25
"""A term or a query with this many matches in the sample is common."""
MAX_CANDIDATE_COUNT = 1_500


@dataclass(frozen=True, slots=True)
class Statistics:
    message_count: int
    match_counts: list[int]
    """For each term. Estimated from the sample when the term is common."""

    def compute_weights(self) -> list[float]:
        """Return BM25's inverse document frequency of each term."""
        return [
            math.log(1 + (max(0, self.message_count - count) + 0.5) / (count + 0.5))
            for count in self.match_counts
        ]


def match_query(lexemes: ColumnElement[str], tsquery: str) -> ColumnElement[bool]:
    return lexemes.bool_op("@@")(cast(tsquery, TSQUERY))


def select_sample(user_id: UUID, period: Period | None = None) -> Subquery:
    return (
        _select_candidates(SearchDocument.__table__)
        .where(SearchDocument.user_id == user_id, *_limit_to_period(period))
        .order_by(SearchDocument.received_at.desc())
        .limit(SAMPLE_SIZE)
        .subquery()
    )


def select_indexed_matches(user_id: UUID, period: Period | None, tsquery: str) -> Subquery:
    """Return the newest `MAX_CANDIDATE_COUNT` matches of `tsquery`."""
    is_match = match_query(SearchDocument.lexemes.expression, tsquery)
    # OFFSET 0 stops the planner from scanning the whole mailbox in date order instead.
    matches = select(SearchDocument).where(is_match).offset(0).subquery()
    is_in_period = _limit_to_period(period, matches.c.received_at)
    return (
        _select_candidates(matches)
        .where(matches.c.user_id == user_id, *is_in_period)
        .order_by(matches.c.received_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )


def measure_terms(session: Session, user_id: UUID, tsqueries: Sequence[str]) -> Statistics:
    sample = select_sample(user_id)
    sample_size, *sample_counts = session.execute(
        select(
            func.count(),
            *(func.count().filter(match_query(sample.c.lexemes, query)) for query in tsqueries),
        ).select_from(sample)
    ).one()
    if sample_size < SAMPLE_SIZE:
        return Statistics(sample_size, sample_counts)
    message_count = session.execute(
        select(func.count()).where(SearchDocument.user_id == user_id)
    ).scalar_one()
    match_counts = [
        count * message_count // SAMPLE_SIZE
        if count >= MIN_COMMON_COUNT
        else _count_indexed_matches(session, user_id, tsquery)
        for tsquery, count in zip(tsqueries, sample_counts, strict=True)
    ]
    return Statistics(message_count, match_counts)


def _select_candidates(documents: FromClause) -> Select[*tuple[object, ...]]:
    columns = documents.c
    # The concatenation decompresses a large vector once, rather than once for each `@@` on it.
    lexemes = columns.lexemes.op("||", return_type=TSVECTOR)(cast("", TSVECTOR)).label("lexemes")
    return select(*(column for column in columns if column.name != "lexemes"), lexemes)


def _count_indexed_matches(session: Session, user_id: UUID, tsquery: str) -> int:
    is_match = match_query(SearchDocument.lexemes.expression, tsquery)
    matches = select(SearchDocument.user_id).where(is_match).offset(0).subquery()
    return session.execute(select(func.count()).where(matches.c.user_id == user_id)).scalar_one()


def _limit_to_period(
    period: Period | None,
    received_at: ColumnElement[datetime] = SearchDocument.received_at.expression,
) -> list[ColumnElement[bool]]:
    return [received_at >= period.start, received_at < period.end] if period else []
