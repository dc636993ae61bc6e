"""What the development server loads into the fake Google."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum


class SampleKind(StrEnum):
    REQUEST = "request"
    LOGIN_CODE = "login_code"
    NEWSLETTER = "newsletter"
    INVITE = "invite"
    FLIGHT_CHANGE = "flight_change"
    CANCELLATION = "cancellation"


@dataclass(frozen=True, slots=True)
class DemoMessage:
    content: bytes = field(repr=False)
    received_at: datetime
    labels: frozenset[str]
    thread_key: str | None
    """Equal for the messages of one thread; None for a message that is its own thread."""


@dataclass(frozen=True, slots=True)
class DemoMailbox:
    address: str
    name: str
    hosted_domain: str | None
    aliases: tuple[str, ...]
    """The send-as addresses besides `address`."""
    signature_html: str
    messages: list[DemoMessage] = field(repr=False)
    """Oldest first."""
