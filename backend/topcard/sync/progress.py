"""How far a first sync or a resync has come."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from topcard.accounts.queries import lock_account
from topcard.accounts.schemas import SyncProgress
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.sync.models import PendingFetch, SyncState

# A message that has failed this often is still retried, but no longer holds up the progress.
MAX_AWAITED_TRY_COUNT = 3


def get_sync_progress(session: Session, account_id: UUID) -> SyncProgress | None:
    """Return None when no sync is running."""
    state = session.get_one(SyncState, account_id)
    if not state.is_listing_pending and state.listed_count == 0:
        return None
    fetched_count = max(0, state.listed_count - _count_awaited_fetches(session, account_id))
    return SyncProgress(fetched_count=fetched_count, total_count=state.listed_count)


def publish_sync_progress(context: AppContext, account_id: UUID) -> None:
    with context.begin_transaction() as session:
        account = lock_account(session, account_id)
        if _count_awaited_fetches(session, account_id) == 0:
            session.get_one(SyncState, account_id).listed_count = 0
        publish_event(session, account.user_id, EventType.ACCOUNT_CHANGED)


def _count_awaited_fetches(session: Session, account_id: UUID) -> int:
    return session.execute(
        select(func.count()).where(
            PendingFetch.account_id == account_id,
            ~PendingFetch.is_arrival,
            PendingFetch.try_count < MAX_AWAITED_TRY_COUNT,
        )
    ).scalar_one()
