"""Which messages are worth the quota of a body, which costs three times their headers."""

import re

from topcard.google.interfaces import GmailMessage, MessageFormat
from topcard.messages.labels import BULK_LABELS, INBOX
from topcard.mime.types import ParsedMessage

_CODE_OR_PLAN_PATTERN = re.compile(
    r"\b(?:verif\w+|one[- ]time|otp|passcode|(?:security|log-?in|sign[- ]?in|your) code"
    r"|is your \w+ code|código|bestätigungscode|code de"
    r"|booking|booked|reservation|itinerary|boarding pass|e-?ticket|your (?:flight|trip|tickets?)"
    r"|invitation|cancell?ed)\b"
    r"|验证码|驗證碼|認証コード|確認コード|인증|код",
    re.IGNORECASE,
)


def choose_format(labels: frozenset[str]) -> MessageFormat:
    is_personal = INBOX in labels and BULK_LABELS.isdisjoint(labels)
    return MessageFormat.RAW if is_personal else MessageFormat.METADATA


def needs_body(message: GmailMessage, parsed: ParsedMessage) -> bool:
    """Return whether a message read as headers suggests a code, a booking or an invite."""
    return (
        message.format == MessageFormat.METADATA
        and INBOX in message.labels
        and _CODE_OR_PLAN_PATTERN.search(f"{parsed.subject}\n{message.snippet}") is not None
    )
