"""One Google account, as a test arranges and inspects it."""

import hashlib
import threading
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

from test.fakes.google.calendar import Calendar
from test.fakes.google.message import StoredMessage
from test.fakes.google.search import parse_query
from test.fakes.google.store import MessageStore
from test.fakes.google.traffic import Call, Fault, Traffic
from topcard.clock import Clock
from topcard.google.endpoints import JsonObject

NEW_MAIL_LABELS = frozenset({"INBOX", "UNREAD"})

# Not an attribute of a mailbox, so that the development server can pickle mailboxes.
STATE_LOCK = threading.RLock()


@dataclass(eq=False)
class Mailbox:
    """Changes made through these methods appear in the history, as another client's would."""

    clock: Clock
    address: str
    name: str
    hosted_domain: str | None = None
    aliases: tuple[str, ...] = ()
    signature_html: str = ""
    filters: dict[str, JsonObject] = field(default_factory=dict, repr=False)
    """Gmail filter resources by id."""
    sent_messages: list[StoredMessage] = field(default_factory=list, repr=False)
    """Messages accepted by `messages.send`, oldest first."""
    history_page_size: int = 500
    """Records per `history.list` page. With 0, an empty page precedes the page of records."""
    has_labels_in_history: bool = True
    """Gmail's reference guarantees only `id` and `threadId` for a message in a history record."""
    refresh_tokens: dict[str, frozenset[str]] = field(default_factory=dict, repr=False)
    """The granted scopes by valid refresh token."""
    access_tokens: dict[str, tuple[frozenset[str], datetime]] = field(
        default_factory=dict, repr=False
    )
    """The granted scopes and the expiry by access token."""
    store: MessageStore = field(default_factory=MessageStore, repr=False)
    traffic: Traffic = field(default_factory=Traffic, repr=False)
    calendar: Calendar = field(default_factory=Calendar, repr=False)

    @property
    def subject(self) -> str:
        """The ID token's `sub`."""
        return str(int(hashlib.sha256(self.address.encode()).hexdigest()[:16], 16))

    @property
    def spent_quota_units(self) -> int:
        return self.traffic.spent_quota_units

    def deliver_message(
        self,
        content: bytes,
        labels: Collection[str] = NEW_MAIL_LABELS,
        received_at: datetime | None = None,
        thread_id: str | None = None,
    ) -> StoredMessage:
        """Add a message and apply the filters. Pass `labels={"SENT"}` for the user's own mail.

        Without `thread_id`, it joins the thread that its `References` or `In-Reply-To` names.
        """
        received_at = received_at or self.clock.get_now()
        with STATE_LOCK:
            final_labels = self._apply_filters(content, frozenset(labels), received_at)
            thread_id = thread_id or self.store.find_referenced_thread(content)
            return self.store.add_message(content, final_labels, received_at, thread_id)

    def get_message(self, message_id: str) -> StoredMessage:
        return self.store.messages[message_id]

    def get_labels(self, message_id: str) -> frozenset[str]:
        return self.get_message(message_id).labels

    def search_messages(self, query: str = "") -> list[StoredMessage]:
        """Return the matches of a Gmail query, Spam and Trash included, newest first."""
        with STATE_LOCK:
            return list(self.store.search_messages(parse_query(query, self.clock.get_now())))

    def modify_labels(
        self, message_id: str, *, add: Collection[str] = (), remove: Collection[str] = ()
    ) -> None:
        with STATE_LOCK:
            self.store.modify_labels(self.get_message(message_id), add, remove)

    def send_draft(self, message_id: str) -> None:
        """Send a draft under its own id, so that history reports only a label change."""
        self.modify_labels(message_id, add=["SENT"], remove=["DRAFT"])

    def delete_message(self, message_id: str) -> None:
        with STATE_LOCK:
            self.store.delete_message(self.get_message(message_id))

    def add_filter(self, criteria: JsonObject, action: JsonObject) -> JsonObject:
        with STATE_LOCK:
            filter_id = hashlib.sha256(repr((criteria, action)).encode()).hexdigest()[:24]
            self.filters[filter_id] = {"id": filter_id, "criteria": criteria, "action": action}
            return self.filters[filter_id]

    def expire_history(self) -> None:
        """Make `history.list` return 404 for every history id issued so far."""
        with STATE_LOCK:
            self.store.expire_history()

    def expire_access_tokens(self) -> None:
        """Make the next API call return 401; a refresh still succeeds."""
        with STATE_LOCK:
            self.access_tokens.clear()

    def revoke_tokens(self) -> None:
        """End the grant: API calls return 401 and a refresh returns `invalid_grant`."""
        with STATE_LOCK:
            self.access_tokens.clear()
            self.refresh_tokens.clear()

    def inject_fault(
        self,
        method: str,
        status: int = 503,
        *,
        count: int | None = 1,
        resource_id: str | None = None,
        reason: str | None = None,
        message: str = "Injected fault.",
        is_applied: bool = False,
        drops_connection: bool = False,
    ) -> None:
        """Fail the next `count` calls of `method`, or all of them when `count` is None.

        `method` is a `Call.method` such as `messages.get`, `oauth.token`, `batch` for the outer
        request, or `*`. Each batch part is a call, and the client tries a part three times.
        `resource_id` limits the fault to one message, thread or filter id. With `is_applied`
        the call takes effect before it fails. With `drops_connection` there is no response.
        """
        fault = Fault(
            method, status, reason, message, count, resource_id, is_applied, drops_connection
        )
        with STATE_LOCK:
            self.traffic.faults.append(fault)

    def clear_faults(self) -> None:
        with STATE_LOCK:
            self.traffic.faults.clear()

    def get_calls(self, method: str | None = None) -> list[Call]:
        """Return the recorded calls, failed ones and batch parts included, oldest first."""
        with STATE_LOCK:
            return [call for call in self.traffic.calls if method in (None, call.method)]

    def _apply_filters(
        self, content: bytes, labels: frozenset[str], received_at: datetime
    ) -> frozenset[str]:
        if "SENT" in labels:
            return labels
        message = StoredMessage("", "", content, received_at, labels, 0)
        for resource in self.filters.values():
            query = " ".join(
                f"({value})" if name == "query" else f"{name}:({value})"
                for name, value in resource["criteria"].items()
            )
            if parse_query(query, received_at).matches(message):
                labels |= set(resource["action"].get("addLabelIds", ()))
                labels -= set(resource["action"].get("removeLabelIds", ()))
        return labels - {"INBOX"} if "TRASH" in labels else labels
