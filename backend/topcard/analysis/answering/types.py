"""The input and the result of answering a question."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from topcard.analysis.plans import ExtractedPlan
from topcard.mime.types import Address

MAX_HEADLINE_LENGTH = 80
MAX_ANSWER_LENGTH = 320
MAX_CITATION_COUNT = 3


class AnswerKind(StrEnum):
    """The type of value that a question asks for."""

    TIME = "time"
    AMOUNT = "amount"
    QUANTITY = "quantity"
    DURATION = "duration"
    PERCENTAGE = "percentage"
    PERSON = "person"
    LOCATION = "location"
    PHONE = "phone"
    EMAIL_ADDRESS = "email_address"
    REFERENCE = "reference"
    ENTITY = "entity"
    STATEMENT = "statement"
    """Why, how, or yes or no: a sentence answers it, and no single value does."""


@dataclass(frozen=True, slots=True)
class KeyTerm:
    word: str
    """As the user wrote it."""
    synonyms: tuple[str, ...]
    stems: frozenset[str]
    """Of `word` and `synonyms`. A text that has any of them matches the term."""
    is_name: bool = False
    is_optional: bool = False
    """True for a word that an answer usually paraphrases, such as "cost" or "say"."""


@dataclass(frozen=True, slots=True)
class Question:
    text: str
    kind: AnswerKind
    terms: tuple[KeyTerm, ...]
    is_past_tense: bool


@dataclass(frozen=True, slots=True)
class Source:
    sender: Address
    subject: str
    text: str
    received_at: datetime
    plans: tuple[ExtractedPlan, ...] = ()
    """In their current version, which later mail may have changed."""


@dataclass(frozen=True, slots=True)
class AnswerInput:
    question: Question
    sources: Sequence[Source]
    """Best match first."""
    term_weights: Mapping[KeyTerm, float]
    """Positive, and higher for a term that is rare in the user's mail."""
    now: datetime
    time_zone: ZoneInfo


@dataclass(frozen=True, slots=True)
class AnswerTime:
    at: datetime
    time_zone: str
    """The IANA zone in which to show `at`."""
    has_clock_time: bool


@dataclass(frozen=True, slots=True)
class Answer:
    headline: str | None
    """The value asked for. None when only `text` as a whole answers the question."""
    text: str
    source_indexes: tuple[int, ...]
    """Indexes in `AnswerInput.sources`; never empty."""
    time: AnswerTime | None = None
    """Set when `headline` is a date, so that the app can format it in the phone's locale."""
