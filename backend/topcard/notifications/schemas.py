from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from topcard.schemas import Schema, ShortText
from topcard.triage.schemas import LoginCode


class NotificationKind(StrEnum):
    MAIL = "mail"
    LOGIN_CODE = "login_code"
    TODO = "todo"
    LATER = "later"
    PLAN = "plan"
    SEARCH = "search"


class ThreadTarget(Schema):
    type: Literal["thread"] = "thread"
    account_id: UUID
    thread_id: str
    message_id: str


class PlansTarget(Schema):
    type: Literal["plans"] = "plans"


class SearchTarget(Schema):
    type: Literal["search"] = "search"
    query_id: UUID


NotificationTarget = Annotated[
    ThreadTarget | PlansTarget | SearchTarget, Field(discriminator="type")
]


class NotificationContent(Schema):
    id: str
    """Unique among the user's notifications. Sending an id a second time has no effect."""
    kind: NotificationKind
    title: str
    body: str
    target: NotificationTarget
    """What a tap opens."""


class PushPayload(NotificationContent):
    revision: int
    """Starts at 1, and increases when newer mail of the thread is merged in."""
    login_code: LoginCode | None
    updated_at: datetime


class NotificationList(Schema):
    notifications: list[PushPayload]
    """Those that still apply, oldest first."""
    withdrawn_ids: list[str]


class PushRegistration(Schema):
    token: Annotated[ShortText, Field(min_length=1)]
