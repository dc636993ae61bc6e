"""Removing an account or a whole user: revoking grants and deleting rows."""

from uuid import UUID

from sqlalchemy import delete, select

from topcard.accounts.credentials import decrypt_refresh_token
from topcard.accounts.models import Account, Credential
from topcard.accounts.queries import get_user_account, list_accounts
from topcard.actions.models import ActionRecord
from topcard.auth.models import User
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.search.erasure import erase_account_answers


def remove_account(context: AppContext, user_id: UUID, account_id: UUID) -> None:
    """Removing the last account deletes the user, who could never sign in again.

    The grant is revoked first, so a failure at Google leaves an account to retry on.
    """
    with context.begin_transaction() as session:
        account = get_user_account(session, user_id, account_id)
        credential = session.get_one(Credential, account.credential_id)
    context.services.google.revoke_grant(decrypt_refresh_token(context.config, credential))

    with context.begin_transaction() as session:
        deleted_credential_id = session.scalar(
            delete(Account).where(Account.id == account_id).returning(Account.credential_id)
        )
        session.execute(delete(Credential).where(Credential.id == deleted_credential_id))
        erase_account_answers(session, user_id, account_id)
        # An action that spans accounts has no account_id, but its undo data may name this one.
        session.execute(
            delete(ActionRecord).where(
                ActionRecord.user_id == user_id, ActionRecord.account_id.is_(None)
            )
        )
        # Of two concurrent removals, the second must see that the first has committed.
        session.get(User, user_id, with_for_update={"key_share": True})
        if session.scalar(select(Account.id).where(Account.user_id == user_id)) is None:
            session.execute(delete(User).where(User.id == user_id))
            publish_event(session, user_id, EventType.SESSION_REVOKED)
        else:
            publish_event(session, user_id, EventType.ACCOUNT_CHANGED)
            publish_event(session, user_id, EventType.MAIL_CHANGED)


def remove_user(context: AppContext, user_id: UUID) -> None:
    with context.begin_transaction() as session:
        accounts = list_accounts(session, user_id)
    for account in accounts:
        remove_account(context, user_id, account.id)
