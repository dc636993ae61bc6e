"""Which messages are worth the quota of a body, which costs three times their headers."""

import re

from topcard.analysis.login_codes import find_login_code, has_login_code_wording
from topcard.analysis.plans.prose.wording import CONFIRMATION, states_cancellation
from topcard.google.interfaces import GmailMessage, MessageFormat
from topcard.messages.labels import BULK_LABELS, DISCARDED_LABELS, INBOX, SENT
from topcard.mime.types import ParsedMessage

# Subjects whose body holds a code, a calendar part or travel markup without naming a booking.
_BODY_CUE_PATTERN = re.compile(
    r"\b(?:verify|confirm) your (?:e-?mail|account|identity|device)|^(?:updated )?invitation:"
    r"|\b(?:boarding pass|itinerary|your (?:flight|trip to))\b",
    re.IGNORECASE,
)


def choose_format(labels: frozenset[str]) -> MessageFormat:
    is_personal = INBOX in labels and BULK_LABELS.isdisjoint(labels)
    return MessageFormat.RAW if is_personal else MessageFormat.METADATA


def needs_body(message: GmailMessage, parsed: ParsedMessage) -> bool:
    """Return whether a message read as headers suggests a code, a booking or an invite."""
    if message.format != MessageFormat.METADATA:
        return False
    subject = parsed.subject
    if INBOX not in message.labels:
        is_filtered = message.labels.isdisjoint({SENT, *DISCARDED_LABELS})
        return is_filtered and _suggests_login_code(subject, message.snippet)
    return (
        bool(_BODY_CUE_PATTERN.search(subject))
        or _suggests_login_code(subject, message.snippet)
        or _suggests_plan(subject)
    )


def _suggests_login_code(subject: str, snippet: str) -> bool:
    return has_login_code_wording(f"{subject}\n{snippet}") or bool(
        find_login_code(subject, snippet)
    )


def _suggests_plan(subject: str) -> bool:
    """Only the subject counts, because advertisements mention bookings in their text."""
    return bool(CONFIRMATION.search(f"{subject} ")) or states_cancellation(subject)
