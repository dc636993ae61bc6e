from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from topcard.schemas import Schema
from topcard.search.models import FollowUpStatus
from topcard.triage.schemas import Card

MAX_QUERY_LENGTH = 300


class SearchRequest(Schema):
    text: str = Field(max_length=MAX_QUERY_LENGTH)


class SearchMatch(Schema):
    card: Card
    message_id: str
    """The message of the thread that matched."""
    snippet: str
    highlights: list[str]
    """The matching words, spelled as in the sender, the subject or `snippet`."""


class SearchMatches(Schema):
    is_question: bool
    matches: list[SearchMatch]
    """Best first, one for each thread."""


class SearchAnswerTime(Schema):
    at: datetime
    time_zone: str
    has_clock_time: bool


class SearchAnswer(Schema):
    headline: str | None
    time: SearchAnswerTime | None
    """When set, the headline is this time, to be formatted in the phone's locale."""
    text: str


class AskedQuestion(Schema):
    id: UUID
    text: str
    answer: SearchAnswer | None
    """None when the mail holds no evidence."""
    citations: list[SearchMatch]
    follow_up_status: FollowUpStatus
    follow_up_at: datetime | None


class AccountProblem(StrEnum):
    SLOW = "slow"
    FAILED = "failed"
    REAUTH_NEEDED = "reauth_needed"


class AccountNote(Schema):
    """An account of which only the cached mail was searched."""

    account_id: UUID
    problem: AccountProblem


class SearchResult(Schema):
    matches: list[SearchMatch]
    question: AskedQuestion | None
    """None for a keyword search."""
    account_notes: list[AccountNote]


class FollowUpRequest(Schema):
    is_enabled: bool
