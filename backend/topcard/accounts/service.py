"""Reading and editing the signed-in user's accounts."""

from uuid import UUID

from sqlalchemy.orm import Session

from topcard.accounts import schemas
from topcard.accounts.models import Account
from topcard.accounts.queries import get_user_account, list_accounts
from topcard.context import AppContext
from topcard.events.publish import EventType, publish_event
from topcard.preferences.schemas import Preferences
from topcard.preferences.service import get_preferences
from topcard.sync.progress import get_sync_progress


def load_profile(context: AppContext, user_id: UUID) -> schemas.Profile:
    with context.begin_transaction() as session:
        return schemas.Profile(
            user_id=user_id,
            accounts=[
                describe_account(session, account) for account in list_accounts(session, user_id)
            ],
            preferences=Preferences.model_validate(get_preferences(session, user_id)),
            model_name=context.services.language_model.name,
        )


def update_account(
    context: AppContext, user_id: UUID, account_id: UUID, update: schemas.AccountUpdate
) -> schemas.Account:
    with context.begin_transaction() as session:
        account = get_user_account(session, user_id, account_id)
        account.label = update.label or account.label
        account.color = update.color or account.color
        publish_event(session, user_id, EventType.ACCOUNT_CHANGED)
        return describe_account(session, account)


def describe_account(session: Session, account: Account) -> schemas.Account:
    return schemas.Account(
        id=account.id,
        email=account.email,
        name=account.name,
        picture_url=account.picture_url,
        label=account.label,
        color=account.color,
        status=account.status,
        has_calendar_scope=account.has_calendar_scope,
        has_filter_scope=account.has_filter_scope,
        sync=get_sync_progress(session, account.id),
    )
