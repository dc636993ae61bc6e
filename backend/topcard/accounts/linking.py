"""Turning a Google grant into a new or reconnected account."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from topcard.accounts.credentials import store_refresh_token
from topcard.accounts.models import Account, AccountColor, AccountStatus, Credential
from topcard.accounts.queries import list_accounts
from topcard.accounts.schemas import MAX_LABEL_LENGTH
from topcard.auth.attempts import InvalidAttemptError, redeem_attempt
from topcard.auth.schemas import AuthorizationResult
from topcard.context import AppContext
from topcard.errors import AppError
from topcard.events.publish import EventType, publish_event
from topcard.google.interfaces import Grant
from topcard.sync.schedule import start_sync


class AccountInUseError(AppError):
    status_code = 409
    code = "account_in_use"


def link_account(context: AppContext, user_id: UUID, result: AuthorizationResult) -> Account:
    grant = redeem_attempt(context, result, user_id)
    with context.begin_transaction() as session:
        if find_grant_owner(session, grant) not in (None, user_id):
            raise AccountInUseError("The Google account is linked to another user.")
        return save_account(context, session, user_id, grant)


def find_grant_owner(session: Session, grant: Grant) -> UUID | None:
    """Return the id of the user who linked the account, and keep it stable until commit."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(grant.subject))))
    return session.scalar(select(Account.user_id).where(Account.google_subject == grant.subject))


def save_account(context: AppContext, session: Session, user_id: UUID, grant: Grant) -> Account:
    accounts = list_accounts(session, user_id)
    account = next((other for other in accounts if other.google_subject == grant.subject), None)
    if account is None:
        account = _build_account(context, user_id, grant, accounts)
    account.email = grant.email.lower()
    account.name = grant.name
    account.picture_url = grant.picture_url

    # Google omits the refresh token on some repeat sign-ins; the stored one then stays valid.
    if grant.refresh_token is not None:
        _replace_grant(context, session, account, grant.refresh_token, grant.scopes)
    elif account not in accounts:
        raise InvalidAttemptError("Google returned no refresh token for a new account.")

    start_sync(session, account.id, context.get_now())
    publish_event(session, user_id, EventType.ACCOUNT_CHANGED)
    return account


def _build_account(
    context: AppContext, user_id: UUID, grant: Grant, other_accounts: list[Account]
) -> Account:
    label = "Work" if grant.hosted_domain else "Personal"
    if any(other.label == label for other in other_accounts):
        label = (grant.hosted_domain or grant.email.partition("@")[0])[:MAX_LABEL_LENGTH]
    used_colors = [other.color for other in other_accounts]
    return Account(
        user_id=user_id,
        google_subject=grant.subject,
        label=label,
        color=min(AccountColor, key=used_colors.count),
        added_at=context.get_now(),
    )


def _replace_grant(
    context: AppContext,
    session: Session,
    account: Account,
    refresh_token: str,
    scopes: frozenset[str],
) -> None:
    # The superseded token is not revoked: Google would end the new one with it.
    superseded_credential_id = account.credential_id
    account.credential_id = store_refresh_token(context.config, session, refresh_token)
    account.scopes = sorted(scopes)
    account.status = AccountStatus.ACTIVE
    session.add(account)
    session.flush()
    session.execute(delete(Credential).where(Credential.id == superseded_credential_id))
