"""The two sync jobs. They run apart, so that new mail never waits behind a first sync."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from topcard.accounts.access import open_gmail
from topcard.accounts.queries import lock_account
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.google.errors import (
    GoogleError,
    HistoryExpiredError,
    ReauthRequiredError,
    TransientError,
)
from topcard.google.interfaces import GmailClient
from topcard.leases import claim_due_row, release_lease
from topcard.sync.fetch_queue import fetch_next_batch, get_next_fetch_time
from topcard.sync.first_sync import start_first_sync
from topcard.sync.history import apply_history
from topcard.sync.listing import enqueue_listing, list_window
from topcard.sync.models import SyncState
from topcard.sync.progress import publish_sync_progress
from topcard.sync.resync import resync_account
from topcard.sync.schedule import IDLE_POLL_INTERVAL, get_poll_interval, request_backfill

# Arrivals beyond this budget go to the backfill, which leaves the quota reserve alone.
ARRIVAL_QUOTA_UNITS = 600
MAX_BACKFILL_QUOTA_UNITS = 1000
QUOTA_REFILL_DELAY = timedelta(seconds=3)

logger = logging.getLogger(__name__)

# Returns when the step is due again, or None when it has nothing more to do.
SyncStep = Callable[[AppContext, SyncState, GmailClient], datetime | None]


def run_next_poll(context: AppContext) -> bool:
    return _run_next_step(context, SyncState.next_poll_at, _poll_account)


def run_next_backfill(context: AppContext) -> bool:
    return _run_next_step(context, SyncState.next_backfill_at, _backfill_account)


def _run_next_step(
    context: AppContext, due_column: InstrumentedAttribute[datetime | None], run_step: SyncStep
) -> bool:
    state = claim_due_row(context, SyncState, due_column)
    if state is None:
        return False
    try:
        with open_gmail(context, state.account_id) as gmail:
            due_at = run_step(context, state, gmail)
    except (ReauthRequiredError, NotFoundError):
        due_at = None  # Reconnecting schedules the account again; a removed one has no row.
    except TransientError as error:
        delay = max(QUOTA_REFILL_DELAY, timedelta(seconds=error.retry_after_seconds))
        due_at = context.get_now() + delay
    except GoogleError:
        logger.exception("Account %s could not be synced.", state.account_id)
        due_at = context.get_now() + IDLE_POLL_INTERVAL
    release_lease(context, state, due_column, due_at)
    return True


def _poll_account(context: AppContext, state: SyncState, gmail: GmailClient) -> datetime:
    started_at = context.get_now()
    if state.history_id is None:
        start_first_sync(context, state.account_id, gmail)
    else:
        _follow_history(context, state.account_id, gmail, state.history_id)
    return started_at + get_poll_interval(state, started_at)


def _follow_history(
    context: AppContext, account_id: UUID, gmail: GmailClient, history_id: str
) -> None:
    try:
        history = gmail.list_history(history_id)
    except HistoryExpiredError:
        resync_account(context, account_id, gmail, history_id)
        return
    if history.history_id == history_id:
        return
    if apply_history(context, account_id, history_id, history) == 0:
        return
    try:
        fetch_next_batch(context, account_id, gmail, ARRIVAL_QUOTA_UNITS, arrivals_only=True)
    finally:
        request_backfill(context, account_id)


def _backfill_account(context: AppContext, state: SyncState, gmail: GmailClient) -> datetime | None:
    if state.history_id is None:
        return None  # The first poll reads the cursor, and then schedules the backfill.
    if state.is_listing_pending:
        listing = list_window(gmail.list_all_messages, context.get_now())
        with context.begin_transaction() as session:
            lock_account(session, state.account_id)
            enqueue_listing(session, state.account_id, listing, context.get_now())
            session.get_one(SyncState, state.account_id).is_listing_pending = False

    quota_units = min(MAX_BACKFILL_QUOTA_UNITS, gmail.get_spare_quota_units())
    has_fetched = fetch_next_batch(context, state.account_id, gmail, quota_units) > 0
    if state.is_listing_pending or state.listed_count > 0:
        publish_sync_progress(context, state.account_id)
    next_due_at = get_next_fetch_time(context, state.account_id)
    if next_due_at is None or (has_fetched and quota_units == MAX_BACKFILL_QUOTA_UNITS):
        return next_due_at
    return max(next_due_at, context.get_now() + QUOTA_REFILL_DELAY)
