"""The input and the result of drafting."""

from dataclasses import dataclass
from enum import StrEnum

MAX_DRAFT_LENGTH = 20_000


@dataclass(frozen=True, slots=True)
class DraftContext:
    author_name: str = ""
    recipient_names: tuple[str, ...] = ()
    """The display names in To; an entry is empty for a recipient without one."""
    source_text: str = ""
    """The subject and text of the email being answered. Untrusted."""
    language: str = "en"
    """The BCP 47 tag of the speech recogniser's language."""


class RevisionStatus(StrEnum):
    REVISED = "revised"
    NOT_UNDERSTOOD = "not_understood"
    TEXT_NOT_FOUND = "text_not_found"
    NOTHING_TO_CHANGE = "nothing_to_change"


@dataclass(frozen=True, slots=True)
class Revision:
    status: RevisionStatus
    text: str
    """The unchanged draft unless `status` is `REVISED`."""
