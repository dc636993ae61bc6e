"""Account look-ups. A route reaches an account only through the signed-in user's id."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.errors import NotFoundError


def list_accounts(session: Session, user_id: UUID) -> list[Account]:
    query = select(Account).where(Account.user_id == user_id)
    return list(session.scalars(query.order_by(Account.added_at, Account.email)))


def get_user_account(session: Session, user_id: UUID, account_id: UUID) -> Account:
    account = session.get(Account, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError(f"Account {account_id} does not exist.")
    return account


def get_account(session: Session, account_id: UUID) -> Account:
    """Return the account without an ownership check, for jobs and authorised callers."""
    account = session.get(Account, account_id)
    if account is None:
        raise NotFoundError(f"Account {account_id} does not exist.")
    return account


def lock_account(session: Session, account_id: UUID) -> Account:
    """Serialise writes to the account's messages, threads, senders and todos until commit.

    Take this lock before any other, and take several in the order of their ids.
    """
    account = session.get(Account, account_id, with_for_update={"key_share": True})
    if account is None:
        raise NotFoundError(f"Account {account_id} does not exist.")
    return account


def lock_user_accounts(session: Session, user_id: UUID, account_ids: Collection[UUID]) -> set[UUID]:
    """Lock those of `account_ids` that the user has, and return them. There must be one."""
    locked_ids = set(
        session.scalars(
            select(Account.id)
            .where(Account.user_id == user_id, Account.id.in_(account_ids))
            .order_by(Account.id)
            .with_for_update(key_share=True)
        )
    )
    if not locked_ids:
        raise NotFoundError(f"Account {min(account_ids)} does not exist.")
    return locked_ids


def lock_accounts(session: Session, account_ids: Collection[UUID]) -> None:
    for account_id in sorted(account_ids):
        lock_account(session, account_id)
