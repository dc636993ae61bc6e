"""When each account is polled and backfilled."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session, aliased

from topcard.accounts.models import Account, AccountStatus
from topcard.context import AppContext
from topcard.sync.models import SyncState
from topcard.triage.window import get_window_start

CONNECTED_POLL_INTERVAL = timedelta(seconds=10)
IDLE_POLL_INTERVAL = timedelta(seconds=60)
# Outlasts the interval between a socket's pings, each of which renews it.
CONNECTION_TIMEOUT = timedelta(seconds=40)


def start_sync(session: Session, account_id: UUID, now: datetime) -> None:
    """Start the first sync of a new account, or resume a reconnected one."""
    state = session.get(SyncState, account_id)
    if state is None:
        state = SyncState(account_id=account_id, inbox_horizon=get_window_start(now))
        session.add(state)
    else:
        state.next_backfill_at = now
    state.next_poll_at = now
    state.connected_until = now + CONNECTION_TIMEOUT


def get_poll_interval(state: SyncState, now: datetime) -> timedelta:
    is_connected = state.connected_until is not None and now < state.connected_until
    return CONNECTED_POLL_INTERVAL if is_connected else IDLE_POLL_INTERVAL


def request_poll(context: AppContext, user_id: UUID) -> None:
    with context.begin_transaction() as session:
        session.execute(
            update(SyncState)
            .where(_belongs_to_active_account(user_id))
            .values(next_poll_at=func.least(SyncState.next_poll_at, context.get_now()))
        )


def request_backfill(context: AppContext, account_id: UUID) -> None:
    with context.begin_transaction() as session:
        session.execute(
            update(SyncState)
            .where(SyncState.account_id == account_id)
            .values(next_backfill_at=context.get_now())
        )


def record_connection(context: AppContext, user_id: UUID) -> None:
    """Switch the user's accounts to the short interval while their app is connected."""
    now = context.get_now()
    with context.begin_transaction() as session:
        session.execute(
            update(SyncState)
            .where(_belongs_to_active_account(user_id))
            .values(
                connected_until=now + CONNECTION_TIMEOUT,
                next_poll_at=func.least(SyncState.next_poll_at, now + CONNECTED_POLL_INTERVAL),
            )
        )


def _belongs_to_active_account(user_id: UUID) -> ColumnElement[bool]:
    # The app causes both updates as it opens. Locking in one order prevents their deadlock.
    state = aliased(SyncState)
    return SyncState.account_id.in_(
        select(state.account_id)
        .join(Account)
        .where(Account.user_id == user_id, Account.status == AccountStatus.ACTIVE)
        .order_by(state.account_id)
        .with_for_update(key_share=True, of=state)
    )
