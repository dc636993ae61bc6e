"""Facts about one message that both ranking and summarising use."""

import re
from dataclasses import dataclass

from topcard.analysis.builtin.boilerplate import COURTESY_PATTERN
from topcard.analysis.builtin.categories import Category, classify_message
from topcard.analysis.builtin.names import get_first_name
from topcard.analysis.builtin.phrasing import remove_vocative
from topcard.analysis.builtin.requests import (
    REQUEST_THRESHOLD,
    compute_request_probability,
    is_directive,
)
from topcard.analysis.builtin.sales_pitches import is_sales_pitch
from topcard.analysis.builtin.sentences import normalize_apostrophes, parse_body
from topcard.analysis.types import AnalysisInput

MAX_SCORED_SENTENCE_COUNT = 15
MAX_OPENING_WORD_COUNT = 6
EXPLICIT_REQUEST_MINIMUM_PROBABILITY = 0.6
CONSUMER_DOMAINS = ("gmail.com", "googlemail.com")

# The request model counts these as requests, but they only point at information.
_POINTER_PATTERN = re.compile(
    r"\b(?:please|kindly) (?:note|find|see|be (?:advised|aware)|accept|excuse|disregard|ignore)\b"
    r"|\bno (?:need|action|reply)\b|\bnothing (?:needed|to do)\b",
    re.IGNORECASE,
)
# Questions in any script and reminders are requests even where the request model doubts it.
_EXPLICIT_REQUEST_PATTERN = re.compile(
    r"[?？؟]$|^(?:don.t forget|remember) to "
    r"|\b(?:i|we)(?:.ll)? (?:still |also |just )?need (?:the|your|you|these)\b",
    re.IGNORECASE,
)
_NEED_PATTERN = re.compile(
    r"\b(?:need(?:s|ed)?|due|deadline|must|closes"
    r"|(?:like|want|to have) (?:it|this|these|them)(?: back)? (?:by|before))\b",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Sentence:
    text: str
    is_courtesy: bool
    request_probability: float = 0.0
    """Counts proposals too, such as "I will call you on Friday"."""
    is_request: bool = False

    @property
    def states_need(self) -> bool:
        return bool(_NEED_PATTERN.search(self.text))

    def contains_phrase(self, phrase: str | None) -> bool:
        return phrase is not None and phrase.casefold() in self.text.casefold()


@dataclass(frozen=True, slots=True)
class Signals:
    category: Category
    sentences: tuple[Sentence, ...]
    is_in_to: bool
    is_in_cc: bool
    is_greeted: bool
    """True when the body addresses the user by name."""
    is_addressee: bool
    """True when the body's "you" means the user, and not only another recipient."""
    greets_other_recipient: bool
    is_known_sender: bool
    """True for a correspondent, and for a colleague at the user's own domain."""
    is_sales_pitch: bool

    @property
    def is_courtesy_only(self) -> bool:
        """True for a body such as "Thanks!"."""
        return bool(self.sentences) and all(sentence.is_courtesy for sentence in self.sentences)

    @property
    def request_probability(self) -> float:
        return max((sentence.request_probability for sentence in self.sentences), default=0.0)

    @property
    def has_request(self) -> bool:
        return any(sentence.is_request for sentence in self.sentences)


def extract_signals(analysis_input: AnalysisInput) -> Signals:
    message = analysis_input.message
    category = classify_message(analysis_input)
    body = parse_body(message.new_text, get_first_name(message.sender.name))
    user_addresses = analysis_input.user_addresses
    is_in_to = any(recipient.address in user_addresses for recipient in message.to)
    opening = " ".join([body.greeting, *body.sentences[:1]])
    first_name = get_first_name(analysis_input.user_name)
    is_greeted = bool(first_name) and (
        first_name.casefold() in re.findall(r"\w+", opening.casefold())[:MAX_OPENING_WORD_COUNT]
        or any(sentence.startswith(f"{first_name}, ") for sentence in body.sentences)
    )
    greets_other_recipient = not is_greeted and _greets_recipient(analysis_input, opening)
    is_personal = category is Category.PERSONAL
    is_known_sender = _is_known_sender(analysis_input)
    is_pitch = (
        is_personal and not is_known_sender and is_sales_pitch(message.subject, message.new_text)
    )
    texts = tuple(remove_vocative(text, first_name) for text in body.sentences)
    return Signals(
        category=category,
        sentences=score_sentences(texts, detects_requests=is_personal and not is_pitch),
        is_in_to=is_in_to,
        is_in_cc=any(recipient.address in user_addresses for recipient in message.cc),
        is_greeted=is_greeted,
        is_addressee=is_greeted or (is_in_to and not greets_other_recipient),
        greets_other_recipient=greets_other_recipient,
        is_known_sender=is_known_sender,
        is_sales_pitch=is_pitch,
    )


def score_sentences(texts: tuple[str, ...], *, detects_requests: bool) -> tuple[Sentence, ...]:
    sentences = []
    for index, text in enumerate(texts):
        is_courtesy = bool(COURTESY_PATTERN.search(normalize_apostrophes(text)))
        is_candidate = (
            detects_requests
            and index < MAX_SCORED_SENTENCE_COUNT
            and not is_courtesy
            and not _POINTER_PATTERN.search(text)
        )
        sentences.append(_score_candidate(text) if is_candidate else Sentence(text, is_courtesy))
    return tuple(sentences)


def _score_candidate(text: str) -> Sentence:
    probability = compute_request_probability(text)
    if _EXPLICIT_REQUEST_PATTERN.search(text):
        probability = max(probability, EXPLICIT_REQUEST_MINIMUM_PROBABILITY)
        is_request = True
    else:
        is_request = probability >= REQUEST_THRESHOLD and is_directive(text)
    return Sentence(text, is_courtesy=False, request_probability=probability, is_request=is_request)


def _is_known_sender(analysis_input: AnalysisInput) -> bool:
    history = analysis_input.correspondence
    domain = analysis_input.message.sender.address.rpartition("@")[2]
    is_colleague = domain not in CONSUMER_DOMAINS and any(
        address.endswith(f"@{domain}") for address in analysis_input.user_addresses
    )
    return is_colleague or history.has_written_to_sender or history.has_written_in_thread


def _greets_recipient(analysis_input: AnalysisInput, opening: str) -> bool:
    """Return whether the first words name a recipient other than the user."""
    first_words = re.findall(r"\w+", opening)[:3]
    return any(
        get_first_name(recipient.name) in first_words
        for recipient in analysis_input.message.to
        if recipient.address not in analysis_input.user_addresses
    )
