"""Listing the Stack's window in Gmail and queueing it, likely-important mail first."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.google.interfaces import MessageFormat, MessageReference
from topcard.messages.queries import find_messages
from topcard.sync.fetch_queue import FetchRequest, enqueue_fetches
from topcard.sync.models import SyncState
from topcard.triage.window import get_window_start

# The newest sent mail precedes everything else, because it tells the ranking who matters.
LEADING_SENT_COUNT = 15
_PERSONAL_MAIL_QUERY = "in:inbox -category:promotions -category:social -category:forums"


@dataclass(frozen=True)
class WindowListing:
    """Each list is newest first."""

    important: list[MessageReference]
    personal: list[MessageReference]
    inbox: list[MessageReference]
    sent: list[MessageReference]


def list_window(
    list_query: Callable[[str], list[MessageReference]], now: datetime
) -> WindowListing:
    after = f"after:{int(get_window_start(now).timestamp())}"
    queries = [f"{_PERSONAL_MAIL_QUERY} is:important", _PERSONAL_MAIL_QUERY, "in:inbox", "in:sent"]
    with ThreadPoolExecutor(len(queries)) as executor:
        return WindowListing(*executor.map(list_query, [f"{query} {after}" for query in queries]))


def enqueue_listing(
    session: Session, account_id: UUID, listing: WindowListing, now: datetime
) -> None:
    """Queue the uncached messages of `listing`. The caller holds the account lock."""
    requests = _plan_fetches(listing)
    cached = find_messages(session, account_id, [request.message_id for request in requests])
    uncached_requests = [request for request in requests if request.message_id not in cached]
    state = session.get_one(SyncState, account_id)
    state.listed_count += enqueue_fetches(session, account_id, uncached_requests, now)


def _plan_fetches(listing: WindowListing) -> list[FetchRequest]:
    """Only a personal thread's newest message is read with its body; the rest load on opening."""
    sent_ids = _group_ids_by_thread(listing.sent)
    personal_ids = _group_ids_by_thread(listing.personal)
    formats: dict[str, MessageFormat] = {}

    def add_fetches(message_ids: Sequence[str], message_format: MessageFormat) -> None:
        for message_id in message_ids:
            formats.setdefault(message_id, message_format)

    leading_sent = listing.sent[:LEADING_SENT_COUNT]
    add_fetches([reference.id for reference in leading_sent], MessageFormat.METADATA)
    for reference in [*listing.important, *listing.personal]:
        # The user's replies come first, so that an answered thread never shows as a card.
        add_fetches(sent_ids.get(reference.thread_id, []), MessageFormat.METADATA)
        thread_ids = personal_ids.get(reference.thread_id, [reference.id])
        add_fetches(thread_ids[:1], MessageFormat.RAW)
        add_fetches(thread_ids[1:], MessageFormat.METADATA)
    add_fetches([entry.id for entry in [*listing.inbox, *listing.sent]], MessageFormat.METADATA)
    return [
        FetchRequest(message_id, message_format, rank)
        for rank, (message_id, message_format) in enumerate(formats.items())
    ]


def _group_ids_by_thread(references: Sequence[MessageReference]) -> dict[str, list[str]]:
    ids_by_thread: dict[str, list[str]] = {}
    for reference in references:
        ids_by_thread.setdefault(reference.thread_id, []).append(reference.id)
    return ids_by_thread
