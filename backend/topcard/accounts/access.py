"""Calling Google on behalf of an account."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select, update

from topcard.accounts.credentials import decrypt_refresh_token
from topcard.accounts.models import Account, AccountStatus, Credential
from topcard.context import AppContext
from topcard.errors import NotFoundError
from topcard.events.publish import EventType, publish_event
from topcard.google.errors import ReauthRequiredError
from topcard.google.interfaces import GmailClient


@contextmanager
def use_refresh_token(context: AppContext, account_id: UUID) -> Iterator[str]:
    """Yield the account's token, and set `reauth_needed` if Google rejects it in the block."""
    with context.begin_transaction() as session:
        row = session.execute(
            select(Account.status, Credential).join(Credential).where(Account.id == account_id)
        ).first()
    if row is None:
        raise NotFoundError(f"Account {account_id} does not exist.")
    status, credential = row
    if status == AccountStatus.REAUTH_NEEDED:
        raise ReauthRequiredError(f"Account {account_id} needs a new sign-in.")
    try:
        yield decrypt_refresh_token(context.config, credential)
    except ReauthRequiredError:
        _mark_reauth_needed(context, credential.id)
        raise


@contextmanager
def open_gmail(context: AppContext, account_id: UUID) -> Iterator[GmailClient]:
    with use_refresh_token(context, account_id) as refresh_token:
        yield context.services.google.get_gmail_client(refresh_token)


def _mark_reauth_needed(context: AppContext, credential_id: UUID) -> None:
    # Matching on the credential leaves an account alone that has reconnected meanwhile.
    with context.begin_transaction() as session:
        user_id = session.scalar(
            update(Account)
            .where(Account.credential_id == credential_id)
            .values(status=AccountStatus.REAUTH_NEEDED)
            .returning(Account.user_id)
        )
        if user_id is not None:
            publish_event(session, user_id, EventType.ACCOUNT_CHANGED)
