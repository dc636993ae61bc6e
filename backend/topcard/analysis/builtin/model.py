"""The default `LanguageModel`, which needs no network and no key."""

from collections.abc import Sequence

from topcard.analysis.answering.builtin import answer_question
from topcard.analysis.answering.types import Answer, AnswerInput
from topcard.analysis.builtin.findings import extract_findings
from topcard.analysis.builtin.linear_model import Weights, load_weights
from topcard.analysis.builtin.ranking import rank_message
from topcard.analysis.builtin.signals import extract_signals
from topcard.analysis.builtin.summaries import summarize_message
from topcard.analysis.builtin.threads import summarize_thread
from topcard.analysis.drafting.dictation import draft_email
from topcard.analysis.drafting.revision import revise_draft
from topcard.analysis.drafting.types import DraftContext, Revision
from topcard.analysis.language_model import Analysis, ThreadMessage
from topcard.analysis.types import AnalysisInput


class BuiltinModel:
    name: str | None = None

    def __init__(self, reply_weights: Weights | None = None) -> None:
        """`reply_weights` replaces the shipped table, for scoring the mailbox it was fitted on."""
        self._reply_weights = reply_weights or load_weights("replies")

    def analyze_message(self, analysis_input: AnalysisInput) -> Analysis:
        signals = extract_signals(analysis_input)
        findings = extract_findings(analysis_input)
        rank = rank_message(analysis_input, signals, findings, self._reply_weights)
        summary = summarize_message(analysis_input, signals, findings)
        return Analysis(
            model_score=rank.model_score,
            reason=rank.reason,
            summary=summary.text,
            preview=summary.preview,
            login_code=findings.login_code,
            due_date=findings.due_date,
            plans=findings.plans,
        )

    def summarize_thread(self, subject: str, messages: Sequence[ThreadMessage]) -> str:
        return summarize_thread(subject, messages)

    def draft_email(self, transcript: str, context: DraftContext) -> str:
        return draft_email(transcript, context)

    def revise_draft(self, draft: str, instruction: str, context: DraftContext) -> Revision:
        return revise_draft(draft, instruction, context)

    def answer_question(self, answer_input: AnswerInput) -> Answer | None:
        return answer_question(answer_input)

    def close(self) -> None:
        """Holds no connection."""
