"""The interface through which the server reads and writes natural language."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from topcard.analysis.answering.types import Answer, AnswerInput
from topcard.analysis.drafting.types import DraftContext, Revision
from topcard.analysis.plans import ExtractedPlan
from topcard.analysis.types import AnalysisInput, DueDate, RankReason
from topcard.mime.types import Address

MAX_SUMMARY_LENGTH = 160
MAX_PREVIEW_LENGTH = 500
MAX_THREAD_SUMMARY_LENGTH = 600


@dataclass(frozen=True, slots=True)
class Analysis:
    model_score: float
    """From 0 to 1; `scoring` combines it with the sender's score."""
    reason: RankReason
    summary: str
    """One sentence. Empty only when the message has no text, subject or attachment."""
    preview: str
    """The start of the body, without what `summary` quotes."""
    login_code: str | None = None
    due_date: DueDate | None = None
    plans: tuple[ExtractedPlan, ...] = ()


@dataclass(frozen=True, slots=True)
class ThreadMessage:
    sender: Address
    text: str
    """`ParsedMessage.new_text`: without quoted history and signature."""
    is_from_user: bool = False


class LanguageModel(Protocol):
    """Methods may block on the network, and fall back to a built-in result instead of raising."""

    @property
    def name(self) -> str | None:
        """The configured model's name, or None for the built-in analyzer."""

    def analyze_message(self, analysis_input: AnalysisInput) -> Analysis: ...

    def summarize_thread(self, subject: str, messages: Sequence[ThreadMessage]) -> str:
        """Summarise `messages`, given oldest first, in up to three sentences."""

    def draft_email(self, transcript: str, context: DraftContext) -> str:
        """Write an email from dictation."""

    def revise_draft(self, draft: str, instruction: str, context: DraftContext) -> Revision:
        """Apply a spoken `instruction` to `draft`."""

    def answer_question(self, answer_input: AnswerInput) -> Answer | None:
        """Answer from the retrieved messages alone, or return None when they lack evidence."""

    def close(self) -> None:
        """Release the connections, when the server shuts down."""
