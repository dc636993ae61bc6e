"""Recovering from an expired history cursor, keeping every triage state."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from topcard.accounts.queries import lock_account
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.interfaces import GmailClient, MessageFormat
from topcard.messages.label_changes import set_cached_labels
from topcard.messages.labels import DISCARDED_LABELS, INBOX, STARRED, UNREAD
from topcard.messages.models import Message, Thread
from topcard.messages.queries import find_messages
from topcard.sync.fetch_queue import FetchRequest, enqueue_fetches
from topcard.sync.models import SyncState
from topcard.triage.window import get_window_start

_LABEL_QUERIES = {INBOX: "in:inbox", UNREAD: "in:inbox is:unread", STARRED: "in:inbox is:starred"}
# Checking what became of mail that left the inbox matters less than any listed mail.
_DEPARTED_MAIL_RANK = 1_000_000_000
MAX_REFETCHED_OLD_COUNT = 50
"""The oldest cached messages are fetched again, which costs less than listing back to them."""


def resync_account(
    context: AppContext, account_id: UUID, gmail: GmailClient, expired_history_id: str
) -> None:
    listing_start = _choose_listing_start(context, account_id)
    # The cursor is read before listing, so that history covers whatever the listing misses.
    history_id = gmail.get_history_id()
    after = f"after:{int(listing_start.timestamp()) - 1}"
    ids_by_label = {
        label: {reference.id for reference in gmail.list_all_messages(f"{query} {after}")}
        for label, query in _LABEL_QUERIES.items()
    }

    def get_current_labels(message: Message) -> set[str]:
        if message.id in ids_by_label[INBOX]:
            other_labels = set(message.labels) - ids_by_label.keys() - DISCARDED_LABELS
            return other_labels | {
                label for label, ids in ids_by_label.items() if message.id in ids
            }
        if message.received_at < listing_start:
            return set(message.labels)
        return set(message.labels) - {INBOX}

    now = context.get_now()
    with context.begin_transaction() as session:
        account = lock_account(session, account_id)
        state = session.get_one(SyncState, account_id)
        if state.history_id != expired_history_id:
            return  # A concurrent poll has resynced.

        cached_inbox_ids = set(session.scalars(select(Message.id).where(_is_in_inbox(account_id))))
        messages = find_messages(session, account_id, cached_inbox_ids | ids_by_label[INBOX])
        set_cached_labels(
            session, [(message, get_current_labels(message)) for message in messages.values()]
        )
        # A fetch tells archived mail from trashed and deleted mail, and covers the oldest mail.
        requests = [
            FetchRequest(message_id, MessageFormat.METADATA, _DEPARTED_MAIL_RANK)
            for message_id in cached_inbox_ids - ids_by_label[INBOX]
        ]
        state.listed_count += enqueue_fetches(session, account_id, requests, now)
        session.execute(
            update(Thread).where(Thread.account_id == account_id).values(is_complete=False)
        )

        state.history_id = history_id
        state.is_listing_pending = True
        state.inbox_horizon = get_window_start(now)
        state.next_backfill_at = now
        publish_event(session, account.user_id, EventType.MAIL_CHANGED)
        publish_event(session, account.user_id, EventType.ACCOUNT_CHANGED)


def _choose_listing_start(context: AppContext, account_id: UUID) -> datetime:
    """Listing a whole inbox can take minutes, during which no new mail would arrive."""
    window_start = get_window_start(context.get_now())
    with context.begin_transaction() as session:
        received_at = session.scalar(
            select(Message.received_at)
            .where(_is_in_inbox(account_id), Message.received_at < window_start)
            .order_by(Message.received_at)
            .offset(MAX_REFETCHED_OLD_COUNT)
            .limit(1)
        )
    return received_at or window_start


def _is_in_inbox(account_id: UUID) -> ColumnElement[bool]:
    return (Message.account_id == account_id) & Message.labels.contains([INBOX])
