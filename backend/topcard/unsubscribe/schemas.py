from datetime import datetime
from uuid import UUID

from topcard.actions.schemas import ActionRequest
from topcard.schemas import GmailId, Schema
from topcard.unsubscribe.models import UnsubscribeMethod, UnsubscribeOutcome


class UnsubscribeEmail(Schema):
    from_address: str
    to_address: str
    subject: str
    body: str


class UnsubscribePage(Schema):
    url: str
    host: str


class UnsubscribeOptions(Schema):
    """What one message's `List-Unsubscribe` header offers, in order of preference."""

    message_id: str
    has_one_click: bool
    email: UnsubscribeEmail | None
    page: UnsubscribePage | None


class UnsubscribeAttempt(Schema):
    method: UnsubscribeMethod
    outcome: UnsubscribeOutcome
    attempted_at: datetime


class UnsubscribeAction(ActionRequest):
    account_id: UUID
    message_id: GmailId
    method: UnsubscribeMethod


class UnsubscribeTarget(Schema):
    account_id: UUID
    address: str
    name: str
    unsubscribe_options: UnsubscribeOptions | None


class UnsubscribeResult(Schema):
    """Repeats the options, so that the app can offer the next one after a restart."""

    sender: UnsubscribeTarget
    attempt: UnsubscribeAttempt
