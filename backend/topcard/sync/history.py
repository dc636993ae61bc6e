"""Applying Gmail's history, which holds new mail and every client's changes, to the cache."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_account
from topcard.backlog.queries import list_restored_message_ids
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.interfaces import ChangeKind, History, HistoryChange, MessageFormat
from topcard.leases import LEASE_DURATION
from topcard.messages.label_changes import delete_cached_messages, set_cached_labels
from topcard.messages.labels import DISCARDED_LABELS, INBOX, NON_MAIL_LABELS, SENT
from topcard.messages.models import Message, Thread
from topcard.messages.queries import find_messages
from topcard.sync.fetch_policy import choose_format
from topcard.sync.fetch_queue import FetchRequest, enqueue_fetches, mark_fetches_stale
from topcard.sync.models import SyncState

# Mail moved back into the inbox may be old and plentiful, so it follows all other mail.
_RETURNED_MAIL_RANK = 1_000_000_000


def apply_history(
    context: AppContext, account_id: UUID, start_history_id: str, history: History
) -> int:
    """Return how many fetches were queued.

    The changes and the new cursor commit together, so each change applies exactly once.
    """
    now = context.get_now()
    with context.begin_transaction() as session:
        account = lock_account(session, account_id)
        state = session.get_one(SyncState, account_id)
        if state.history_id != start_history_id:
            return 0  # A concurrent poll has applied these changes.
        state.history_id = history.history_id

        changed_ids = {change.message_id for change in history.changes}
        deleted_ids = {
            change.message_id
            for change in history.changes
            if change.kind == ChangeKind.MESSAGE_DELETED
        }
        changes = [change for change in history.changes if change.message_id not in deleted_ids]
        cached = find_messages(session, account_id, changed_ids - deleted_ids)

        mark_fetches_stale(session, account_id, changed_ids)
        requests = _plan_fetches(session, account_id, changes, cached, now)
        fetch_count = enqueue_fetches(session, account_id, requests, now)
        if fetch_count > 0 and state.next_backfill_at is None:
            # Takes effect only if this process dies before it has fetched the arrivals.
            state.next_backfill_at = now + LEASE_DURATION
        has_deleted = delete_cached_messages(session, account_id, deleted_ids)
        has_relabelled = set_cached_labels(session, _replay_label_changes(changes, cached))
        if has_deleted or has_relabelled:
            publish_event(session, account.user_id, EventType.MAIL_CHANGED)
        return fetch_count


def _replay_label_changes(
    changes: Sequence[HistoryChange], cached: dict[str, Message]
) -> list[tuple[Message, set[str]]]:
    labels_by_id = {message.id: set(message.labels) for message in cached.values()}
    for change in changes:
        if change.message_id not in cached:
            continue
        if change.kind == ChangeKind.LABELS_ADDED:
            labels_by_id[change.message_id] |= change.labels
        elif change.kind == ChangeKind.LABELS_REMOVED:
            labels_by_id[change.message_id] -= change.labels
    return [(cached[message_id], labels) for message_id, labels in labels_by_id.items()]


def _plan_fetches(
    session: Session,
    account_id: UUID,
    changes: Sequence[HistoryChange],
    cached: dict[str, Message],
    now: datetime,
) -> list[FetchRequest]:
    # Negative ranks put arrivals before listed mail, and newer arrivals before older ones.
    first_arrival_rank = -int(now.timestamp() * 1_000_000)
    requests: dict[str, FetchRequest] = {}
    for index, change in enumerate(changes):
        message_id = change.message_id
        if change.kind == ChangeKind.MESSAGE_ADDED:
            if _is_relevant_arrival(session, account_id, change, cached.get(message_id)):
                requests[message_id] = FetchRequest(
                    message_id, choose_format(change.labels), first_arrival_rank - index, True
                )
        elif (
            # A draft that is sent under its own id only gains the label SENT.
            change.kind == ChangeKind.LABELS_ADDED
            and not change.labels.isdisjoint({INBOX, SENT})
            and message_id not in cached
        ):
            requests.setdefault(
                message_id, FetchRequest(message_id, MessageFormat.METADATA, _RETURNED_MAIL_RANK)
            )
    if any(not request.is_arrival for request in requests.values()):
        # Undoing a Backlog run returns thousands of old messages, which the List loads on demand.
        for message_id in list_restored_message_ids(session, account_id):
            requests.pop(message_id, None)
    return list(requests.values())


def _is_relevant_arrival(
    session: Session, account_id: UUID, change: HistoryChange, cached: Message | None
) -> bool:
    if not NON_MAIL_LABELS.isdisjoint(change.labels):
        return False
    if cached is not None:
        # A listing can cache new mail before history reports it; it still counts as an arrival.
        return INBOX in change.labels and not cached.is_arrival
    # Mail that a Gmail filter archives is read too, because it may hold a login code.
    return (
        DISCARDED_LABELS.isdisjoint(change.labels)
        or session.get(Thread, (account_id, change.thread_id)) is not None
    )
