"""The request bodies of the triage actions."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from topcard.actions.schemas import ActionRequest
from topcard.analysis.scoring import Priority
from topcard.schemas import GmailId, ShortText, Timestamp
from topcard.triage.schemas import ThreadReference

MAX_BUNDLE_CARD_COUNT = 5000


class CardReference(ThreadReference):
    message_id: GmailId
    """The message that the user saw. The action leaves newer messages alone."""


class CardAction(ActionRequest):
    card: CardReference


class ClearBundleAction(ActionRequest):
    cards: list[CardReference] = Field(min_length=1, max_length=MAX_BUNDLE_CARD_COUNT)


class LaterAction(CardAction):
    until: Timestamp


class TodoAction(CardAction):
    due_at: Timestamp
    source_text: ShortText | None = None


class SetPriorityAction(CardAction):
    priority: Literal[Priority.HIGH, Priority.NORMAL, Priority.LOW] | None


class StarAction(CardAction):
    is_starred: bool


class SenderAction(ActionRequest):
    account_id: UUID
    address: ShortText


class UndoAction(ActionRequest):
    action_id: UUID
