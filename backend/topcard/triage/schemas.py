"""Cards, and the responses that list them."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from topcard.analysis.scoring import Priority
from topcard.analysis.types import RankReason
from topcard.plans.schemas import PlanSuggestion
from topcard.replies.recipients import ReplyDefaults
from topcard.schemas import GmailId, Schema
from topcard.unsubscribe.schemas import UnsubscribeOptions

MAX_LOOKUP_COUNT = 100


class CardState(StrEnum):
    NEW = "new"
    DONE = "done"
    LATER = "later"
    TODO = "todo"
    MUTED = "muted"
    BLOCKED = "blocked"


class Contact(Schema):
    address: str
    name: str


class CardTodo(Schema):
    due_at: datetime
    source_text: str | None


class ProposedDue(Schema):
    due_at: datetime
    phrase: str


class LoginCode(Schema):
    code: str
    expires_at: datetime


class Card(Schema):
    """A thread, showing its newest inbox message."""

    account_id: UUID
    thread_id: str
    message_id: str
    version: str
    sender: Contact
    subject: str
    summary: str
    preview: str
    received_at: datetime
    priority: Priority
    priority_override: Priority | None
    reason: RankReason
    state: CardState
    snoozed_until: datetime | None
    todo: CardTodo | None
    proposed_due: ProposedDue | None
    login_code: LoginCode | None
    is_unread: bool
    is_starred: bool
    is_in_inbox: bool
    is_addressed_to_user: bool
    recipient_count: int
    message_count: int
    attachment_names: list[str]
    has_written_to_sender: bool
    unsubscribe_options: UnsubscribeOptions | None
    plans: list[PlanSuggestion]
    has_malformed_invite: bool
    reply: ReplyDefaults


# A dataclass, because a response holds thousands and a model costs more to construct.
@dataclass(slots=True)
class StackEntry:
    account_id: UUID
    thread_id: str
    version: str
    priority: Priority
    received_at: datetime
    due_at: datetime | None
    """The due time of the card's Todo."""


class DayCounts(Schema):
    done_count: int
    replied_count: int
    later_count: int


class Stack(Schema):
    entries: list[StackEntry]
    today: DayCounts


class ThreadReference(Schema):
    account_id: UUID
    thread_id: GmailId


class CardLookup(Schema):
    threads: list[ThreadReference] = Field(max_length=MAX_LOOKUP_COUNT)


class CardList(Schema):
    cards: list[Card]


class InboxPage(Schema):
    cards: list[Card]
    next_cursor: str | None
    """None at the end of the inbox. A page may be short, or empty, before that."""


class RecentAction(Schema):
    id: UUID
    kind: str
    created_at: datetime
    card: Card | None
    """None when the action covered several cards."""
    card_count: int
    can_undo: bool


class RecentActionList(Schema):
    actions: list[RecentAction]
