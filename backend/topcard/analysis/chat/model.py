"""The `LanguageModel` for an operator's chat-completions endpoint."""

from collections.abc import Sequence

from topcard.analysis.answering.prompts import request_answer
from topcard.analysis.answering.types import Answer, AnswerInput
from topcard.analysis.builtin.categories import BULK_CATEGORIES, Category, classify_message
from topcard.analysis.builtin.model import BuiltinModel
from topcard.analysis.chat.client import ChatClient, ModelError
from topcard.analysis.chat.message_analysis import refine_analysis
from topcard.analysis.chat.thread_summaries import request_thread_summary
from topcard.analysis.drafting.prompts import request_draft, request_revision
from topcard.analysis.drafting.types import DraftContext, Revision
from topcard.analysis.language_model import Analysis, ThreadMessage
from topcard.analysis.types import AnalysisInput
from topcard.clock import Clock


class ChatCompletionsModel:
    """Each method returns the built-in result when the endpoint gives no usable one."""

    def __init__(
        self, base_url: str, model_name: str, api_key: str | None, clock: Clock | None = None
    ) -> None:
        self.name: str | None = model_name
        self._client = ChatClient(base_url, model_name, api_key, clock)
        self._builtin = BuiltinModel()

    def analyze_message(self, analysis_input: AnalysisInput) -> Analysis:
        builtin = self._builtin.analyze_message(analysis_input)
        category = classify_message(analysis_input)
        # A header-only message is analysed again with its body, and gets its one call then.
        if category in BULK_CATEGORIES or builtin.login_code or not analysis_input.has_body:
            return builtin
        try:
            return refine_analysis(
                self._client, analysis_input, builtin, is_personal=category is Category.PERSONAL
            )
        except ModelError:
            return builtin

    def summarize_thread(self, subject: str, messages: Sequence[ThreadMessage]) -> str:
        try:
            summary = request_thread_summary(self._client, subject, messages)
        except ModelError:
            summary = None
        return summary or self._builtin.summarize_thread(subject, messages)

    def draft_email(self, transcript: str, context: DraftContext) -> str:
        try:
            return request_draft(self._client, transcript, context)
        except ModelError:
            return self._builtin.draft_email(transcript, context)

    def revise_draft(self, draft: str, instruction: str, context: DraftContext) -> Revision:
        try:
            return request_revision(self._client, draft, instruction, context)
        except ModelError:
            return self._builtin.revise_draft(draft, instruction, context)

    def answer_question(self, answer_input: AnswerInput) -> Answer | None:
        try:
            return request_answer(self._client, answer_input)
        except ModelError:
            return self._builtin.answer_question(answer_input)

    def close(self) -> None:
        self._client.close()
