"""The one-sentence summary and the preview of a message."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace

from topcard.analysis.builtin.categories import BULK_CATEGORIES, Category
from topcard.analysis.builtin.descriptions import (
    describe_attachments,
    describe_forward,
    describe_login_code,
    describe_plan,
)
from topcard.analysis.builtin.findings import Findings
from topcard.analysis.builtin.names import get_short_name
from topcard.analysis.builtin.phrasing import (
    ELLIPSIS,
    is_terminated,
    punctuate_sentence,
    remove_filler,
    shorten_text,
)
from topcard.analysis.builtin.rewriting import report_request, resolve_pronoun
from topcard.analysis.builtin.selection import (
    Excerpt,
    add_context,
    depends_on_context,
    is_label,
    select_sentence_index,
    shares_words,
)
from topcard.analysis.builtin.sentences import is_field
from topcard.analysis.builtin.signals import Sentence, Signals
from topcard.analysis.builtin.subjects import get_topic, is_forward_subject
from topcard.analysis.language_model import MAX_PREVIEW_LENGTH, MAX_SUMMARY_LENGTH
from topcard.analysis.types import AnalysisInput
from topcard.mime.types import ParsedMessage

ITEM_SEPARATOR = " ·"
MAX_TOPIC_PREFIX_LENGTH = 50
MAX_SHORT_SENTENCE_LENGTH = 30
MIN_TRUNCATED_SNIPPET_LENGTH = 150

_PLAN_CATEGORIES = (Category.RECEIPT, Category.NOTIFICATION, Category.MAILING_LIST)
_NEED_PATTERN = re.compile(
    r"\b(?:(?:need|like|to have) (?:it|this|these|them|that)|(?:it|this)(?:'s| is) due)\b", re.I
)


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
        return _summarize_without_content(message, signals, topic)

    is_bulk = signals.category in BULK_CATEGORIES
    deadline_phrase = None if is_bulk else findings.deadline_phrase
    index = select_sentence_index(
        sentences, topic, deadline_phrase, prefers_request=signals.is_addressee
    )
    if (
        topic
        and signals.category is not Category.PERSONAL
        and is_label(sentences[index], deadline_phrase)
    ):
        return _create_summary(topic, sentences)
    excerpt = add_context(sentences, index, MAX_SUMMARY_LENGTH)
    if sentences[index].is_request and signals.is_addressee:
        excerpt = _report_request(analysis_input, sentences, index) or excerpt
        excerpt = _append_deadline(excerpt, sentences, deadline_phrase)
    text = excerpt.text
    is_short = len(text.encode()) <= MAX_SHORT_SENTENCE_LENGTH
    if (
        not is_bulk
        and len(excerpt.sentence_indexes) == 1
        and (is_short or depends_on_context(text))
    ):
        text = _add_topic(text, topic)
    quoted_indexes = excerpt.sentence_indexes
    return _create_summary(
        text, (sentence for index, sentence in enumerate(sentences) if index not in quoted_indexes)
    )


def _summarize_without_content(message: ParsedMessage, signals: Signals, topic: str) -> Summary:
    sentences = signals.sentences
    if topic and is_forward_subject(message.subject):
        return _create_summary(describe_forward(message.sender, topic), sentences)
    if description := describe_attachments(message):
        return _create_summary(description, sentences)
    if sentences and (signals.category is Category.PERSONAL or not topic):
        return _create_summary(_add_topic(sentences[0].text, topic), sentences[1:])
    return _create_summary(topic, sentences)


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
    return (*sentences[:-1], Sentence(text, last.is_courtesy))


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


def _report_request(
    analysis_input: AnalysisInput, sentences: tuple[Sentence, ...], index: int
) -> Excerpt | None:
    text = remove_filler(sentences[index].text)
    if index > 0:
        text = resolve_pronoun(text, sentences[index - 1].text)
    reported = report_request(text, get_short_name(analysis_input.message.sender))
    return Excerpt(reported, (index,)) if reported else None


def _append_deadline(
    excerpt: Excerpt, sentences: tuple[Sentence, ...], deadline_phrase: str | None
) -> Excerpt:
    """Add the limit that a following "I need it by Friday" sets on the request."""
    next_index = excerpt.sentence_indexes[-1] + 1
    text = punctuate_sentence(excerpt.text)
    if next_index == len(sentences) or not text.endswith((".", "?")):
        return excerpt
    following = sentences[next_index]
    if not following.contains_phrase(deadline_phrase) or not _NEED_PATTERN.search(following.text):
        return excerpt
    return replace(excerpt, text=f"{text[:-1]} ({deadline_phrase}){text[-1]}")


def _add_topic(text: str, topic: str) -> str:
    if not topic or len(topic) > MAX_TOPIC_PREFIX_LENGTH or shares_words(text, topic):
        return text
    separator = " – " if is_field(text) else ": "
    return f"{topic.rstrip('.!?: ')}{separator}{punctuate_sentence(text)}"


def _create_summary(text: str, other_sentences: Iterable[Sentence]) -> Summary:
    # Headings and list items have no punctuation of their own to separate them.
    preview = " ".join(
        sentence.text
        if is_terminated(sentence.text) or sentence.text.endswith(":")
        else f"{sentence.text}{ITEM_SEPARATOR}"
        for sentence in other_sentences
    ).removesuffix(ITEM_SEPARATOR)
    return Summary(
        text=shorten_text(punctuate_sentence(text), MAX_SUMMARY_LENGTH),
        preview=shorten_text(preview, MAX_PREVIEW_LENGTH),
    )
