from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from topcard.accounts.models import AccountColor, AccountStatus
from topcard.preferences.schemas import Preferences
from topcard.schemas import NO_NUL_PATTERN, Schema

MAX_LABEL_LENGTH = 40

AccountLabel = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH, pattern=NO_NUL_PATTERN
    ),
]


class SyncProgress(Schema):
    fetched_count: int
    total_count: int


class Account(Schema):
    id: UUID
    email: str
    name: str
    picture_url: str | None
    label: str
    color: AccountColor
    status: AccountStatus
    has_calendar_scope: bool
    has_filter_scope: bool
    sync: SyncProgress | None


class AccountUpdate(Schema):
    label: AccountLabel | None = None
    color: AccountColor | None = None


class Profile(Schema):
    user_id: UUID
    accounts: list[Account]
    preferences: Preferences
    model_name: str | None
