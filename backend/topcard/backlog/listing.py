"""The Gmail queries that define a backlog. They return ids only, so no mail is read."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

from topcard.backlog.models import BacklogRun, Signal
from topcard.google.interfaces import GmailClient, MessageReference
from topcard.preferences.models import DoneAction
from topcard.triage.window import get_window_start

ADDRESSES_PER_QUERY = 25
MAX_CONCURRENT_QUERY_COUNT = 4
_STARRED_QUERY = "is:starred"


@dataclass(frozen=True)
class BacklogListing:
    message_ids_by_thread: dict[str, list[str]]
    """Threads and their messages are newest first."""
    starred_thread_ids: set[str]
    signals_by_thread: dict[str, Signal]


def build_candidate_queries(correspondent_addresses: Sequence[str]) -> dict[str, Signal]:
    queries = {"category:primary": Signal.PRIMARY, "is:important": Signal.IMPORTANT}
    for start in range(0, len(correspondent_addresses), ADDRESSES_PER_QUERY):
        addresses = correspondent_addresses[start : start + ADDRESSES_PER_QUERY]
        queries[f"from:({' OR '.join(addresses)})"] = Signal.CORRESPONDENT
    return queries


def list_backlog(
    gmail: GmailClient, run: BacklogRun, candidate_queries: dict[str, Signal]
) -> BacklogListing:
    """List the old inbox messages that the run's Done action would change."""
    backlog_query = f"in:inbox {_build_age_query(run)}"
    if run.done_action == DoneAction.MARK_READ:
        backlog_query += " is:unread"
    queries = [backlog_query, _STARRED_QUERY]
    queries += [f"{backlog_query} {query}" for query in candidate_queries]
    with ThreadPoolExecutor(MAX_CONCURRENT_QUERY_COUNT) as executor:
        backlog, starred, *candidates = executor.map(gmail.list_all_messages, queries)

    signals_by_thread: dict[str, Signal] = {}
    for signal, references in zip(candidate_queries.values(), candidates, strict=True):
        for thread_id in {reference.thread_id for reference in references}:
            signals_by_thread[thread_id] = signals_by_thread.get(thread_id, signal) | signal
    starred_thread_ids = {reference.thread_id for reference in starred}
    return BacklogListing(_group_message_ids(backlog), starred_thread_ids, signals_by_thread)


def list_discarded_message_ids(gmail: GmailClient, run: BacklogRun) -> set[str]:
    return {
        reference.id
        for label_query in ("in:trash", "in:spam")
        for reference in gmail.list_all_messages(f"{label_query} {_build_age_query(run)}")
    }


def _build_age_query(run: BacklogRun) -> str:
    return f"before:{int(get_window_start(run.counted_at).timestamp())}"


def _group_message_ids(references: Sequence[MessageReference]) -> dict[str, list[str]]:
    message_ids_by_thread: dict[str, list[str]] = {}
    # Pages can overlap when the mailbox changes during a listing.
    for reference in dict.fromkeys(references):
        message_ids_by_thread.setdefault(reference.thread_id, []).append(reference.id)
    return message_ids_by_thread
