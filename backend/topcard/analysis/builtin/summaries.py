"""The one-sentence summary and the preview of a message."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from topcard.analysis.builtin.categories import BULK_CATEGORIES, Category
from topcard.analysis.builtin.descriptions import (
    describe_attachments,
    describe_login_code,
    describe_plan,
)
from topcard.analysis.builtin.findings import Findings
from topcard.analysis.builtin.names import get_short_name
from topcard.analysis.builtin.phrasing import (
    ELLIPSIS,
    punctuate_sentence,
    remove_filler,
    shorten_text,
)
from topcard.analysis.builtin.rewriting import report_request, resolve_pronoun
from topcard.analysis.builtin.selection import (
    depends_on_context,
    select_sentence_index,
    shares_words,
)
from topcard.analysis.builtin.signals import Sentence, Signals
from topcard.analysis.builtin.subjects import get_topic
from topcard.analysis.language_model import MAX_PREVIEW_LENGTH, MAX_SUMMARY_LENGTH
from topcard.analysis.types import AnalysisInput

MAX_TOPIC_PREFIX_LENGTH = 50
MAX_SHORT_SENTENCE_LENGTH = 30
MIN_TRUNCATED_SNIPPET_LENGTH = 150

_PLAN_CATEGORIES = (Category.RECEIPT, Category.NOTIFICATION, Category.MAILING_LIST)
_NEED_PATTERN = re.compile(r"\b(?:need (?:it|this|them|that)|(?:it|this)(?:'s| is) due)\b", re.I)


@dataclass(frozen=True, slots=True)
class Summary:
    text: str
    preview: str


def summarize_message(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings
) -> Summary:
    message = analysis_input.message
    sentences = _get_sentences(analysis_input, signals)
    topic = get_topic(message.subject)
    if description := _describe_findings(analysis_input, signals, findings):
        return _create_summary(description, sentences)
    if all(sentence.is_courtesy for sentence in sentences):
        if signals.category is Category.PERSONAL and sentences:
            return _create_summary(_add_topic(sentences[0].text, topic), sentences[1:])
        return _create_summary(describe_attachments(message) or topic, sentences)

    is_bulk = signals.category in BULK_CATEGORIES
    due_phrase = findings.due_date.phrase if findings.due_date and not is_bulk else None
    index = select_sentence_index(sentences, topic, due_phrase)
    text = remove_filler(sentences[index].text)
    if sentences[index].is_request:
        text = _phrase_request(analysis_input, signals, sentences, index, due_phrase)
    is_short = len(text.encode()) <= MAX_SHORT_SENTENCE_LENGTH
    if not is_bulk and (is_short or depends_on_context(text)):
        text = _add_topic(text, topic)
    # A sentence that the summary cuts short stays in the preview, unless it would open it.
    if len(text) >= MAX_SUMMARY_LENGTH:
        return _create_summary(text, sentences if index else sentences[1:])
    return _create_summary(text, sentences[:index] + sentences[index + 1 :])


def _get_sentences(analysis_input: AnalysisInput, signals: Signals) -> tuple[Sentence, ...]:
    """Gmail cuts a snippet mid-sentence, so its last sentence is marked as incomplete."""
    sentences = signals.sentences
    snippet = analysis_input.message.new_text
    if analysis_input.has_body or not sentences or len(snippet) < MIN_TRUNCATED_SNIPPET_LENGTH:
        return sentences
    last = sentences[-1]
    if not last.text[-1].isalnum() or not snippet.endswith(last.text):
        return sentences
    text = (last.text.rpartition(" ")[0] or last.text).rstrip(",;:") + ELLIPSIS
    return (*sentences[:-1], Sentence(text, last.is_courtesy, request_probability=0.0))


def _describe_findings(
    analysis_input: AnalysisInput, signals: Signals, findings: Findings
) -> str | None:
    sender = analysis_input.message.sender
    if findings.login_code:
        return describe_login_code(findings.login_code, sender)
    plan = findings.confirmed_plan
    # A person's own words, or a notice to act, say more than the booking that they mention.
    if plan and (plan.is_invite or signals.category in _PLAN_CATEGORIES):
        return describe_plan(plan, sender, analysis_input.time_zone)
    return None


def _phrase_request(
    analysis_input: AnalysisInput,
    signals: Signals,
    sentences: tuple[Sentence, ...],
    index: int,
    due_phrase: str | None,
) -> str:
    text = remove_filler(sentences[index].text)
    if index > 0:
        text = resolve_pronoun(text, sentences[index - 1].text)
    if signals.is_addressee:
        text = report_request(text, get_short_name(analysis_input.message.sender)) or text
    following = " ".join(sentence.text for sentence in sentences[index + 1 : index + 2])
    is_deadline_next = due_phrase and due_phrase in following and _NEED_PATTERN.search(following)
    if is_deadline_next and text.endswith((".", "?")):
        return f"{text[:-1]} ({due_phrase}){text[-1]}"
    return text


def _add_topic(text: str, topic: str) -> str:
    if not topic or len(topic) > MAX_TOPIC_PREFIX_LENGTH or shares_words(text, topic):
        return text
    return f"{topic.rstrip('.!?: ')}: {punctuate_sentence(text)}"


def _create_summary(text: str, other_sentences: Iterable[Sentence]) -> Summary:
    preview = " ".join(sentence.text for sentence in other_sentences)
    return Summary(
        text=shorten_text(punctuate_sentence(text), MAX_SUMMARY_LENGTH),
        preview=shorten_text(preview, MAX_PREVIEW_LENGTH),
    )
