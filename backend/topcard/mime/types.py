"""The parsed form of an email. No string in it contains NUL or a lone surrogate."""

from dataclasses import dataclass, field
from datetime import datetime


@dataclass(frozen=True, slots=True)
class Address:
    address: str
    """Lower-case addr-spec; empty when the header has none."""
    name: str = ""


@dataclass(frozen=True, slots=True)
class Attachment:
    name: str
    """Empty when the sender gave none."""
    content_type: str
    content: bytes = field(repr=False)
    content_id: str | None = None
    is_inline: bool = False
    """True when the HTML body references this part through a `cid:` URL."""


@dataclass(frozen=True, slots=True)
class ListUnsubscribe:
    url: str | None
    mailto: str | None
    is_one_click: bool
    """True when `url` accepts the RFC 8058 POST."""


@dataclass(frozen=True, slots=True)
class ParsedMessage:
    sender: Address
    subject: str = ""
    to: tuple[Address, ...] = ()
    cc: tuple[Address, ...] = ()
    reply_to: tuple[Address, ...] = ()
    delivered_to: tuple[str, ...] = ()
    sent_at: datetime | None = None
    rfc_message_id: str | None = None
    """The `Message-ID` value, with angle brackets, like the entries of `references`."""
    references: tuple[str, ...] = ()
    """The `References` ids, followed by the `In-Reply-To` id when it is not among them."""
    list_unsubscribe: ListUnsubscribe | None = None
    is_mailing_list: bool = False
    """True for `List-Id`, `List-Unsubscribe` or `Precedence: bulk` or `list`."""
    is_automated: bool = False
    """True for `Auto-Submitted` and equivalent headers, or a no-reply sender."""
    is_authenticated: bool = False
    """True when Google's `Authentication-Results` header vouches for the sender's domain."""
    text: str = ""
    """The visible text: the plain part, or else the HTML part without its hidden elements."""
    new_text: str = ""
    """`text` without quoted history and signature: what this sender wrote in this message."""
    html: str | None = None
    """The HTML part, not sanitised."""
    calendar_parts: tuple[str, ...] = ()
    attachments: tuple[Attachment, ...] = ()

    @property
    def attachment_names(self) -> list[str]:
        """The names of the named parts, inline images included."""
        return [attachment.name for attachment in self.attachments if attachment.name]
