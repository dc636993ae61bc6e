"""Scoring index rows in SQL, and taking the best that are not in Trash or Spam."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Subquery,
    TableValuedAlias,
    Text,
    Uuid,
    case,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from topcard.messages.labels import DISCARDED_LABELS
from topcard.messages.models import Message
from topcard.search.corpus import match_query

MAX_HIT_COUNT = 80

WeightedQueries = list[tuple[str, float]]
"""Each `tsquery`, and what a match of it adds to a message's score."""


class MessageKey(NamedTuple):
    account_id: UUID
    message_id: str


def sum_weights(candidates: Subquery, weighted_queries: WeightedQueries) -> ColumnElement[float]:
    score: ColumnElement[float] = literal(0.0)
    for tsquery, weight in weighted_queries:
        score += case((match_query(candidates.c.lexemes, tsquery), weight), else_=0.0)
    return score


def rank_candidates(
    session: Session,
    candidates: Subquery,
    required_queries: Sequence[str],
    score: ColumnElement[float],
) -> list[MessageKey]:
    columns = candidates.c
    ranked = (
        select(columns.account_id, columns.message_id, columns.received_at, score.label("score"))
        .where(*(match_query(columns.lexemes, tsquery) for tsquery in required_queries))
        .order_by(literal_column("score").desc(), columns.received_at.desc())
        .offset(0)  # Labels are then read only for the rows that `MAX_HIT_COUNT` admits.
        .subquery()
    )
    is_discarded = (
        select(Message.labels.bool_op("&&")(literal(list(DISCARDED_LABELS), ARRAY(Text))))
        .where(Message.account_id == ranked.c.account_id, Message.id == ranked.c.message_id)
        .scalar_subquery()
    )
    rows = session.execute(
        select(ranked.c.account_id, ranked.c.message_id)
        .where(~is_discarded)
        .order_by(ranked.c.score.desc(), ranked.c.received_at.desc())
        .limit(MAX_HIT_COUNT)
    )
    return [MessageKey(*row) for row in rows]


def select_keys(keys: Collection[MessageKey]) -> TableValuedAlias:
    """Return `keys` as a table to join, with the columns `account_id` and `message_id`."""
    return (
        func.unnest(
            literal([key.account_id for key in keys], ARRAY(Uuid)),
            literal([key.message_id for key in keys], ARRAY(Text)),
        )
        .table_valued("account_id", "message_id")
        .render_derived()
    )
