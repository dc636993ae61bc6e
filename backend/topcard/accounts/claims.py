"""Choosing an account for a job whose work fits in one transaction."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account


def lock_next_account(session: Session, account_ids: Select[UUID]) -> Account | None:
    """Take the lock of `lock_account` on one of `account_ids` that no other transaction holds.

    The caller queries its due rows again, as another process may have just handled them.
    """
    return session.scalar(
        select(Account)
        .where(Account.id.in_(account_ids))
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
