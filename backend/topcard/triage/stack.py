"""Which cards belong in the Stack. The app orders them, with its pending actions on top."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.orm import Session

from topcard.accounts.queries import list_accounts
from topcard.context import AppContext
from topcard.messages.models import Thread, ThreadState
from topcard.preferences.models import DoneAction
from topcard.preferences.service import get_preferences
from topcard.senders.models import IS_SENDER_SILENCED, Sender
from topcard.todos.models import THREAD_TODO_JOIN, Todo
from topcard.triage.activity import count_day_actions
from topcard.triage.cards import THREAD_SENDER_JOIN, format_card_version
from topcard.triage.priority import resolve_priority
from topcard.triage.schemas import Stack, StackEntry
from topcard.triage.window import get_window_start


def build_awaiting_triage_condition(done_action: DoneAction, now: datetime) -> ColumnElement[bool]:
    """The condition on `Thread` under which new mail is in the Stack, unless it is silenced."""
    condition = (
        (Thread.state == ThreadState.NEW)
        & Thread.is_in_inbox
        & ~Thread.is_answered
        & (Thread.received_at >= get_window_start(now))
    )
    return condition & Thread.is_unread if done_action == DoneAction.MARK_READ else condition


def load_stack(context: AppContext, user_id: UUID) -> Stack:
    now = context.get_now()
    with context.begin_transaction() as session:
        preferences = get_preferences(session, user_id)
        account_ids = [account.id for account in list_accounts(session, user_id)]
        return Stack(
            entries=_list_entries(session, account_ids, preferences.done_action, now),
            today=count_day_actions(session, user_id, ZoneInfo(preferences.time_zone), now),
        )


def _list_entries(
    session: Session, account_ids: Sequence[UUID], done_action: DoneAction, now: datetime
) -> list[StackEntry]:
    query = (
        select(
            Thread.account_id,
            Thread.id,
            Thread.revision,
            Thread.received_at,
            Thread.model_score,
            Thread.priority_override,
            Sender.score,
            Sender.has_written_to,
            Sender.muted_at.is_not(None),
            Todo.due_at,
        )
        .join(Sender, THREAD_SENDER_JOIN)
        .outerjoin(Todo, THREAD_TODO_JOIN)
        .where(Thread.account_id.in_(account_ids))
    )
    is_new = build_awaiting_triage_condition(done_action, now) & ~IS_SENDER_SILENCED
    was_muted_after_return = (Thread.snoozed_until < Sender.muted_at).is_(True)
    has_todo = Todo.due_at.is_not(None)
    # Three disjoint branches, each of which has its own index; an OR would scan the mailbox.
    rows = session.connection().execute(
        union_all(
            query.where(is_new, ~has_todo),
            query.where(Thread.snoozed_until.is_not(None), ~was_muted_after_return, ~has_todo),
            query.where(has_todo, Todo.account_id.in_(account_ids)),
        )
    )
    entries = []
    for (
        account_id,
        thread_id,
        revision,
        received_at,
        model_score,
        override,
        sender_score,
        has_written_to,
        is_muted,
        due_at,
    ) in rows.all():
        priority = resolve_priority(model_score, sender_score, override)
        entries.append(
            StackEntry(
                account_id=account_id,
                thread_id=thread_id,
                version=format_card_version(revision, priority, has_written_to, is_muted),
                priority=priority,
                received_at=received_at,
                due_at=due_at,
            )
        )
    return entries
