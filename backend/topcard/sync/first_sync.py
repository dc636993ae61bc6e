"""The start of a first sync: just enough to show the first cards. Backfill does the rest."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from topcard.accounts.queries import lock_account
from topcard.context import AppContext
from topcard.google.interfaces import GmailClient, MessageReference
from topcard.leases import LEASE_DURATION
from topcard.sync.fetch_queue import fetch_next_batch
from topcard.sync.listing import enqueue_listing, list_window
from topcard.sync.models import SyncState
from topcard.sync.progress import publish_sync_progress
from topcard.sync.schedule import request_backfill

FIRST_PAGE_SIZE = 100
FIRST_BATCH_QUOTA_UNITS = 900


def start_first_sync(context: AppContext, account_id: UUID, gmail: GmailClient) -> None:
    def list_first_page(query: str) -> list[MessageReference]:
        return gmail.list_messages(query, page_size=FIRST_PAGE_SIZE).references

    # The cursor is read before listing, so that history covers whatever the listing misses.
    history_id = gmail.get_history_id()
    with ThreadPoolExecutor(1) as executor:
        aliases_future = executor.submit(gmail.list_aliases)
        listing = list_window(list_first_page, context.get_now())
        alias_addresses = [alias.address.lower() for alias in aliases_future.result()]

    with context.begin_transaction() as session:
        account = lock_account(session, account_id)
        state = session.get_one(SyncState, account_id)
        if state.history_id is not None:
            return  # A concurrent poll has started the sync.
        state.history_id = history_id
        account.alias_addresses = alias_addresses
        enqueue_listing(session, account_id, listing, context.get_now())
        # Takes effect only if this process dies before it requests the backfill below.
        state.next_backfill_at = context.get_now() + LEASE_DURATION
    try:
        fetch_next_batch(context, account_id, gmail, FIRST_BATCH_QUOTA_UNITS)
        publish_sync_progress(context, account_id)
    finally:
        request_backfill(context, account_id)
