"""Ranking senders by how much of their recent mail was never opened."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, Text, any_, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from topcard.accounts.queries import list_accounts
from topcard.context import AppContext
from topcard.messages.labels import DISCARDED_LABELS, SENT, UNREAD
from topcard.messages.models import Message, Thread, ThreadState
from topcard.preferences.models import DoneAction
from topcard.preferences.service import get_preferences
from topcard.senders.models import IS_SENDER_SILENCED, Sender
from topcard.senders.schemas import NoisySender
from topcard.unsubscribe.options import build_unsubscribe_options

COUNTED_PERIOD = timedelta(days=90)
MIN_UNOPENED_COUNT = 2
MAX_SENDER_COUNT = 100
_UNCOUNTED_LABELS = literal(sorted({SENT, *DISCARDED_LABELS}), ARRAY(Text))


def list_noisy_senders(context: AppContext, user_id: UUID) -> list[NoisySender]:
    period_start = context.get_now() - COUNTED_PERIOD
    with context.begin_transaction() as session:
        accounts = {account.id: account for account in list_accounts(session, user_id)}
        done_action = get_preferences(session, user_id).done_action
        ranking = _build_ranking(list(accounts), done_action, period_start)
        # A receipt from a newsletter's address has no header, so take the newest that has one.
        has_header = Message.unsubscribe_url.is_not(None) | Message.unsubscribe_mailto.is_not(None)
        source = (
            select(Message)
            .where(
                Message.account_id == ranking.c.account_id,
                Message.sender_address == ranking.c.address,
                _build_counted_condition(period_start),
                has_header,
            )
            .order_by(Message.received_at.desc())
            .limit(1)
            .lateral()
        )
        rows = session.execute(
            select(ranking, aliased(Message, source, name="message"))
            .select_from(ranking)
            .outerjoin(source, true())
            .order_by(ranking.c.unopened_count.desc(), ranking.c.address)
        ).all()
    return [
        NoisySender(
            account_id=row.account_id,
            address=row.address,
            name=row.name,
            unopened_count=row.unopened_count,
            message_count=row.message_count,
            last_received_at=row.last_received_at,
            unsubscribe_options=(
                row.message and build_unsubscribe_options(row.message, accounts[row.account_id])
            ),
        )
        for row in rows
    ]


def _build_ranking(
    account_ids: Collection[UUID], done_action: DoneAction, period_start: datetime
) -> Subquery:
    unopened_count = func.count().filter(_build_unopened_condition(done_action))
    return (
        select(
            Sender.account_id,
            Sender.address,
            Sender.name,
            unopened_count.label("unopened_count"),
            func.count().label("message_count"),
            func.max(Message.received_at).label("last_received_at"),
        )
        .join(
            Message,
            (Message.account_id == Sender.account_id) & (Message.sender_address == Sender.address),
        )
        .join(Thread, (Thread.account_id == Message.account_id) & (Thread.id == Message.thread_id))
        .where(
            Sender.account_id.in_(account_ids),
            Sender.has_written_to.is_not(True),
            _build_counted_condition(period_start),
        )
        .group_by(Sender.account_id, Sender.address)
        .having(unopened_count >= MIN_UNOPENED_COUNT)
        # Muted and blocked senders are the first to fall outside the limit.
        .order_by(IS_SENDER_SILENCED, unopened_count.desc(), Sender.address)
        .limit(MAX_SENDER_COUNT)
        .subquery()
    )


def _build_counted_condition(period_start: datetime) -> ColumnElement[bool]:
    has_uncounted_label = Message.labels.bool_op("&&")(_UNCOUNTED_LABELS)
    return (Message.received_at >= period_start) & ~has_uncounted_label


def _build_unopened_condition(done_action: DoneAction) -> ColumnElement[bool]:
    """Opening a card leaves Gmail's label alone, and a mark-read Done removes it unopened."""
    is_unread: ColumnElement[bool] = literal(UNREAD) == any_(Message.labels)
    if done_action == DoneAction.MARK_READ:
        is_unread |= Thread.state == ThreadState.DONE
    return is_unread & Thread.opened_at.is_(None)
