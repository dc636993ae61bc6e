"""The input and the result of analysing one email."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from topcard.mime.types import ParsedMessage


@dataclass(frozen=True, slots=True)
class Correspondence:
    """The cached history between the user and a sender, before the analysed message."""

    has_written_to_sender: bool = False
    """Covers the whole mailbox, whereas the counts cover cached mail only."""
    received_count: int = 0
    sent_count: int = 0
    """Messages that the user sent with this address in To or Cc."""
    has_written_in_thread: bool = False


@dataclass(frozen=True, slots=True)
class AnalysisInput:
    message: ParsedMessage
    received_at: datetime
    time_zone: ZoneInfo
    user_addresses: frozenset[str] = frozenset()
    user_name: str = ""
    labels: frozenset[str] = frozenset()
    """Gmail label ids, such as `IMPORTANT` and `CATEGORY_PROMOTIONS`."""
    correspondence: Correspondence = field(default_factory=Correspondence)
    has_body: bool = True
    """False when only headers were fetched; the message's text is then Gmail's snippet."""


@dataclass(frozen=True, slots=True)
class DueDate:
    due_at: datetime
    phrase: str
    """The words of the email that gave the date, such as "by Thursday"."""
    is_deadline: bool = False
    """True when the email sets a limit ("by Friday") and does not just name a day."""


class RankReason(StrEnum):
    """Why a message has its rank. The app holds the wording of each value."""

    LOGIN_CODE = "login_code"
    REPLY_TO_YOU = "reply_to_you"
    ASKS_YOU = "asks_you"
    DEADLINE = "deadline"
    INVITE = "invite"
    BOOKING = "booking"
    SECURITY_ALERT = "security_alert"
    FREQUENT_CORRESPONDENT = "frequent_correspondent"
    CORRESPONDENT = "correspondent"
    STARRED = "starred"
    GMAIL_IMPORTANT = "gmail_important"
    SENT_TO_YOU = "sent_to_you"
    COPIED = "copied"
    GROUP_MESSAGE = "group_message"
    PROBLEM = "problem"
    RECEIPT = "receipt"
    AUTOMATED = "automated"
    MAILING_LIST = "mailing_list"
    PROMOTION = "promotion"
    SOCIAL = "social"
    UNREADABLE = "unreadable"
    # The remaining values come from the user's actions, never from an analyzer.
    OVERRIDE = "override"
    OFTEN_OPENED = "often_opened"
    OFTEN_SKIPPED = "often_skipped"
