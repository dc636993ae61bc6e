from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from topcard.analysis.types import RankReason
from topcard.backlog.models import AccountFailure, ReviewDecision
from topcard.preferences.models import DoneAction
from topcard.schemas import Schema
from topcard.triage.schemas import Card, ThreadReference

MAX_REVIEW_PAGE_COUNT = 50


class CountPurpose(StrEnum):
    """Decides whether an existing count is recent enough to reuse."""

    SUMMARY = "summary"
    REVIEW = "review"
    REFRESH = "refresh"


class BacklogCountRequest(Schema):
    purpose: CountPurpose


class BacklogReviewRequest(Schema):
    page_index: int = Field(ge=0, lt=MAX_REVIEW_PAGE_COUNT)


class BacklogDecisionRequest(ThreadReference):
    decision: ReviewDecision | None


class BacklogAccount(Schema):
    account_id: UUID
    message_count: int
    failure: AccountFailure | None


class BacklogReviewItem(Schema):
    card: Card
    reason: RankReason
    message_count: int
    decision: ReviewDecision | None
    is_starred: bool
    """A starred thread is never cleared, so it takes no decision."""


class BacklogCount(Schema):
    """Every figure counts messages, and `total_count` is `undecided_count + rest_count`."""

    id: UUID
    is_counting: bool
    done_action: DoneAction
    accounts: list[BacklogAccount]
    total_count: int
    undecided_count: int
    rest_count: int
    unreviewed_count: int
    """The part of `rest_count` that matched a candidate query and has not been read."""
    starred_count: int
    scheduled_count: int
    kept_count: int
    review_page_count: int
    has_next_review_page: bool
    review_items: list[BacklogReviewItem]


class RunStatus(StrEnum):
    CLEARING = "clearing"
    CLEARED = "cleared"
    UNDOING = "undoing"
    UNDONE = "undone"


class BacklogRunProgress(Schema):
    id: UUID
    status: RunStatus
    done_action: DoneAction
    run_at: datetime
    accounts: list[BacklogAccount]
    """Each `message_count` is the number of messages that the current phase has yet to change."""
    completed_count: int
    """The number of messages cleared or, after an undo, restored."""
    remaining_count: int


class Backlog(Schema):
    count: BacklogCount | None
    last_run: BacklogRunProgress | None
