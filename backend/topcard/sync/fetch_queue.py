"""The persisted queue of messages to fetch, which lets a sync resume after a restart."""

from collections.abc import Collection, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_account
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.google.errors import GoogleError, ResponseTooLargeError
from topcard.google.interfaces import MESSAGE_QUOTA_UNITS, GmailClient, MessageFormat
from topcard.leases import LEASE_DURATION
from topcard.messages.label_changes import delete_cached_messages, set_cached_labels
from topcard.messages.queries import find_messages, is_any_of
from topcard.sync.fetch_policy import needs_body
from topcard.sync.fetched import FetchedMessage, parse_fetched_message
from topcard.sync.ingest import ingest_messages
from topcard.sync.models import PendingFetch

MAX_BATCH_SIZE = 50
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=6)


@dataclass(frozen=True)
class FetchRequest:
    message_id: str
    format: MessageFormat
    rank: int
    is_arrival: bool = False


def enqueue_fetches(
    session: Session, account_id: UUID, requests: Sequence[FetchRequest], now: datetime
) -> int:
    """Return how many rows were written. Only an arrival replaces a queued request."""
    if not requests:
        return 0
    statement = insert(PendingFetch)
    statement = statement.on_conflict_do_update(
        index_elements=[PendingFetch.account_id, PendingFetch.message_id],
        set_={
            "format": statement.excluded.format,
            "rank": statement.excluded.rank,
            "due_at": now,
            "is_arrival": True,
            "is_stale": True,
        },
        where=statement.excluded.is_arrival & ~PendingFetch.is_arrival,
    )
    rows = [
        {"account_id": account_id, "due_at": now, **asdict(request)}
        for request in {request.message_id: request for request in requests}.values()
    ]
    return len(session.execute(statement.returning(PendingFetch.message_id), rows).all())


def mark_fetches_stale(session: Session, account_id: UUID, message_ids: Collection[str]) -> None:
    """Keep a fetch in progress from overwriting the newer labels of these messages."""
    session.execute(
        update(PendingFetch)
        .where(
            PendingFetch.account_id == account_id, is_any_of(PendingFetch.message_id, message_ids)
        )
        .values(is_stale=True)
        .execution_options(synchronize_session=False)
    )


def get_next_fetch_time(context: AppContext, account_id: UUID) -> datetime | None:
    with context.begin_transaction() as session:
        return session.scalar(
            select(func.min(PendingFetch.due_at)).where(PendingFetch.account_id == account_id)
        )


def fetch_next_batch(
    context: AppContext,
    account_id: UUID,
    gmail: GmailClient,
    quota_units: int,
    *,
    arrivals_only: bool = False,
) -> int:
    """Fetch and store the best-ranked messages that `quota_units` covers; return their count."""
    fetches = _claim_fetches(context, account_id, quota_units, arrivals_only)
    if not fetches:
        return 0
    try:
        _run_fetches(context, account_id, gmail, fetches)
    except GoogleError:
        _finish_fetches(context, account_id, fetches, messages=[], missing_ids=set())
        raise
    return len(fetches)


def _run_fetches(
    context: AppContext, account_id: UUID, gmail: GmailClient, fetches: Sequence[PendingFetch]
) -> None:
    try:
        messages, missing_ids = _download_messages(gmail, fetches)
    except ResponseTooLargeError:
        for fetch in fetches:
            _run_fetches(context, account_id, gmail, [fetch])
        return
    ingest_messages(context, account_id, gmail, messages)
    _finish_fetches(context, account_id, fetches, messages, missing_ids)


def _claim_fetches(
    context: AppContext, account_id: UUID, quota_units: int, arrivals_only: bool
) -> list[PendingFetch]:
    now = context.get_now()
    query = (
        select(PendingFetch)
        .where(PendingFetch.account_id == account_id, PendingFetch.due_at <= now)
        .order_by(PendingFetch.rank)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    if arrivals_only:
        query = query.where(PendingFetch.is_arrival)
    fetches = []
    with context.begin_transaction() as session:
        for fetch in session.scalars(query).all():
            quota_units -= MESSAGE_QUOTA_UNITS[fetch.format]
            if quota_units < 0:
                break
            fetch.due_at = now + LEASE_DURATION
            fetch.is_stale = False
            fetches.append(fetch)
    return fetches


def _download_messages(
    gmail: GmailClient, fetches: Sequence[PendingFetch]
) -> tuple[list[FetchedMessage], set[str]]:
    """Return the downloaded messages, and the ids that Gmail no longer has."""
    arrival_ids = {fetch.message_id for fetch in fetches if fetch.is_arrival}
    missing_ids: set[str] = set()

    def download_format(message_format: MessageFormat, more_ids: list[str]) -> list[FetchedMessage]:
        ids = [fetch.message_id for fetch in fetches if fetch.format == message_format] + more_ids
        if not ids:
            return []
        batch = gmail.get_messages(ids, message_format)
        missing_ids.update(batch.missing_ids)
        return [
            parse_fetched_message(source, is_arrival=source.id in arrival_ids)
            for source in batch.messages
        ]

    headers = download_format(MessageFormat.METADATA, [])
    upgraded_ids = [entry.source.id for entry in headers if needs_body(entry.source, entry.parsed)]
    bodies = download_format(MessageFormat.RAW, upgraded_ids)
    return [entry for entry in headers if entry.source.id not in upgraded_ids] + bodies, missing_ids


def _finish_fetches(
    context: AppContext,
    account_id: UUID,
    fetches: Sequence[PendingFetch],
    messages: Sequence[FetchedMessage],
    missing_ids: set[str],
) -> None:
    now = context.get_now()
    fetched_labels = {fetched.source.id: fetched.source.labels for fetched in messages}
    with context.begin_transaction() as session:
        account = lock_account(session, account_id)
        current_ids = []
        for fetch in session.scalars(
            select(PendingFetch).where(
                PendingFetch.account_id == account_id,
                PendingFetch.message_id.in_([fetch.message_id for fetch in fetches]),
            )
        ).all():
            if fetch.is_stale:
                fetch.due_at = now
            elif fetch.message_id in fetched_labels or fetch.message_id in missing_ids:
                current_ids.append(fetch.message_id)
                session.delete(fetch)
            else:
                fetch.due_at = now + _get_retry_delay(fetch.try_count)
                fetch.try_count += 1

        has_deleted = delete_cached_messages(session, account_id, missing_ids)
        cached_messages = find_messages(session, account_id, current_ids).values()
        has_relabelled = set_cached_labels(
            session, [(message, fetched_labels[message.id]) for message in cached_messages]
        )
        if has_deleted or has_relabelled:
            publish_event(session, account.user_id, EventType.MAIL_CHANGED)


def _get_retry_delay(try_count: int) -> timedelta:
    return min(MAX_RETRY_DELAY, FIRST_RETRY_DELAY * (1 << min(try_count, 16)))
