"""What the rest of the server needs from Google. Every method may raise a `GoogleError`."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from topcard.google.calendar_interfaces import CalendarClient

GMAIL_MODIFY_SCOPE = "https://www.googleapis.com/auth/gmail.modify"
GMAIL_SETTINGS_SCOPE = "https://www.googleapis.com/auth/gmail.settings.basic"
CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events"


@dataclass(frozen=True, slots=True)
class Grant:
    subject: str
    """The ID token's `sub`, which identifies the Google account."""
    email: str
    name: str
    picture_url: str | None
    """The ID token's `picture`, when that is an HTTPS URL."""
    hosted_domain: str | None
    """The ID token's `hd`, present for Google Workspace accounts."""
    scopes: frozenset[str]
    refresh_token: str | None = field(repr=False)


@dataclass(frozen=True, slots=True)
class MessageReference:
    id: str
    thread_id: str


@dataclass(frozen=True, slots=True)
class MessagePage:
    references: list[MessageReference]
    next_page_token: str | None


class MessageFormat(StrEnum):
    METADATA = "metadata"
    RAW = "raw"


MESSAGE_QUOTA_UNITS = {MessageFormat.METADATA: 20, MessageFormat.RAW: 60}
THREAD_QUOTA_UNITS = 40


@dataclass(frozen=True, slots=True)
class GmailMessage:
    id: str
    thread_id: str
    labels: frozenset[str]
    received_at: datetime
    snippet: str
    """Plain text, with Gmail's HTML entities decoded."""
    format: MessageFormat
    content: bytes = field(repr=False)
    """RFC 5322 bytes: the whole message for `RAW`, the header block alone for `METADATA`."""


@dataclass(frozen=True, slots=True)
class MessageBatch:
    messages: list[GmailMessage]
    missing_ids: list[str]
    """Ids that Gmail answered with 404."""
    failed_ids: list[str]
    """Ids that still failed after the retries; a later call may succeed."""


class ChangeKind(StrEnum):
    MESSAGE_ADDED = "message_added"
    MESSAGE_DELETED = "message_deleted"
    LABELS_ADDED = "labels_added"
    LABELS_REMOVED = "labels_removed"


@dataclass(frozen=True, slots=True)
class HistoryChange:
    kind: ChangeKind
    message_id: str
    thread_id: str
    labels: frozenset[str]
    """The added or removed labels; for `MESSAGE_ADDED`, the new message's labels.

    When Gmail omits those, they are `INBOX`, so that the caller fetches the message to find out.
    """


@dataclass(frozen=True, slots=True)
class History:
    changes: list[HistoryChange]
    """Every page's changes, oldest first."""
    history_id: str


@dataclass(frozen=True, slots=True)
class SendAsAlias:
    address: str
    name: str
    signature_html: str
    is_default: bool


class GmailClient(Protocol):
    """One mailbox. Safe to share between threads."""

    def get_spare_quota_units(self) -> int:
        """Return the units that background work may spend now, excluding the reserve."""

    def get_history_id(self) -> str: ...

    def list_history(self, start_history_id: str) -> History: ...

    def list_messages(
        self, query: str, *, page_size: int = 500, page_token: str | None = None
    ) -> MessagePage: ...

    def list_all_messages(self, query: str) -> list[MessageReference]:
        """Return the references of every page, newest first."""

    def find_written_addresses(self, addresses: Collection[str]) -> set[str]:
        """Return the subset of `addresses` that the user has sent mail to."""

    def get_messages(
        self, message_ids: Sequence[str], message_format: MessageFormat
    ) -> MessageBatch:
        """Raise `ResponseTooLargeError` when the messages must be fetched one at a time."""

    def get_thread(self, thread_id: str) -> list[GmailMessage]:
        """Return the thread's messages in `METADATA` format, oldest first."""

    def modify_labels(
        self, message_ids: Sequence[str], *, add: Collection[str] = (), remove: Collection[str] = ()
    ) -> None:
        """Change labels on any number of messages, skipping ids that no longer exist."""

    def send_message(self, content: bytes, thread_id: str | None) -> MessageReference:
        """Send `content` once; raise `SendOutcomeUnknownError` when the outcome is ambiguous."""

    def list_aliases(self) -> list[SendAsAlias]:
        """Return the verified send-as addresses, including the primary one."""

    def create_trash_filter(self, sender_address: str) -> str:
        """Return the id of the new filter, or of an identical existing one."""

    def delete_filter(self, filter_id: str) -> None:
        """Delete the filter; an already deleted filter is not an error."""


class GoogleProvider(Protocol):
    def build_authorization_url(
        self, *, state: str, code_challenge: str, nonce: str, login_hint: str | None
    ) -> str: ...

    def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> Grant:
        """Raise `InvalidRequestError` when the code or the ID token is invalid."""

    def revoke_grant(self, refresh_token: str) -> None:
        """Revoke the account's whole grant; an already revoked token is not an error."""

    def get_gmail_client(self, refresh_token: str) -> GmailClient:
        """Return a client that shares its access token and quota budget between calls."""

    def get_calendar_client(self, refresh_token: str) -> CalendarClient: ...
