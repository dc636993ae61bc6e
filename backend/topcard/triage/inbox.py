"""The List: the whole inbox, newest first, across accounts."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from topcard.accounts.models import Account, AccountStatus
from topcard.accounts.queries import get_user_account, list_accounts
from topcard.context import AppContext
from topcard.errors import InvalidInputError
from topcard.google.errors import ReauthRequiredError
from topcard.messages.models import Thread
from topcard.sync.models import SyncState
from topcard.sync.older_mail import extend_inbox_horizon
from topcard.triage.cards import load_cards
from topcard.triage.schemas import InboxPage

PAGE_SIZE = 30
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)


class _Position(NamedTuple):
    """The List's sort key. A page holds the positions below its cursor."""

    received_at: datetime
    thread_id: str
    account_id: UUID


def load_inbox_page(
    context: AppContext, user_id: UUID, account_id: UUID | None, cursor: str | None
) -> InboxPage:
    """Call Gmail only when the cache has nothing more below `cursor`."""
    start = _parse_cursor(cursor) if cursor else None
    with context.begin_transaction() as session:
        accounts = (
            [get_user_account(session, user_id, account_id)]
            if account_id
            else list_accounts(session, user_id)
        )
    page, horizons = _read_cached_page(context, user_id, accounts, start)
    if page.cards or start is None or not horizons:
        return page
    newest_horizon = max(horizons.values())
    for lagging_account_id, horizon in horizons.items():
        if horizon == newest_horizon:
            try:
                extend_inbox_horizon(context, lagging_account_id, horizon)
            except ReauthRequiredError:
                continue  # The account now needs a sign-in, and the others keep working.
    return _read_cached_page(context, user_id, accounts, start)[0]


def _read_cached_page(
    context: AppContext, user_id: UUID, accounts: Sequence[Account], start: _Position | None
) -> tuple[InboxPage, dict[UUID, datetime]]:
    """Stop at the newest horizon, below which some account's mail would be missing."""
    with context.begin_transaction() as session:
        horizons = _load_horizons(session, accounts)
        horizon = max(horizons.values(), default=None)
        positions = sorted(
            (
                position
                for account in accounts
                for position in _list_positions(session, account.id, start)
                if horizon is None or position.received_at > horizon
            ),
            reverse=True,
        )
        page_positions = positions[:PAGE_SIZE]
        keys = [(position.account_id, position.thread_id) for position in page_positions]
        cards = load_cards(session, user_id, keys, context.get_now())

    end = None
    if len(positions) > PAGE_SIZE:
        end = page_positions[-1]
    elif horizon is not None:
        end = _Position(horizon + _MICROSECOND, "", UUID(int=0))
        end = min(end, start or end)
    return InboxPage(cards=cards, next_cursor=_format_cursor(end) if end else None), horizons


def _load_horizons(session: Session, accounts: Sequence[Account]) -> dict[UUID, datetime]:
    rows = session.execute(
        select(SyncState.account_id, SyncState.inbox_horizon)
        .join(Account)
        .where(
            Account.id.in_([account.id for account in accounts]),
            Account.status == AccountStatus.ACTIVE,
        )
    )
    return {account_id: horizon for account_id, horizon in rows if horizon is not None}


def _list_positions(session: Session, account_id: UUID, start: _Position | None) -> list[_Position]:
    query = (
        select(Thread.received_at, Thread.id)
        .where(Thread.account_id == account_id, Thread.is_in_inbox)
        .order_by(Thread.received_at.desc(), Thread.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if start is not None:
        key, start_key = tuple_(Thread.received_at, Thread.id), (start.received_at, start.thread_id)
        query = query.where(key <= start_key if account_id < start.account_id else key < start_key)
    return [_Position(received_at, id_, account_id) for received_at, id_ in session.execute(query)]


def _format_cursor(position: _Position) -> str:
    microseconds = (position.received_at - _EPOCH) // _MICROSECOND
    return f"{microseconds}.{position.thread_id}.{position.account_id.hex}"


def _parse_cursor(cursor: str) -> _Position:
    try:
        microseconds, thread_id, account_id = cursor.split(".")
        return _Position(_EPOCH + int(microseconds) * _MICROSECOND, thread_id, UUID(account_id))
    except (ValueError, OverflowError) as error:
        raise InvalidInputError("cursor is not a value that this API returned.") from error
