"""Summarises a thread by quoting how it began, what was decided and what is open."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from topcard.analysis.builtin.names import get_short_name
from topcard.analysis.builtin.phrasing import punctuate_sentence, remove_filler, shorten_text
from topcard.analysis.builtin.selection import depends_on_context, select_sentence_index
from topcard.analysis.builtin.sentences import normalize_apostrophes, parse_body
from topcard.analysis.builtin.signals import Sentence, score_sentences
from topcard.analysis.builtin.subjects import get_topic
from topcard.analysis.language_model import ThreadMessage

MAX_RECENT_MESSAGE_COUNT = 30
MAX_QUOTE_LENGTH = 140

_DECISION_PATTERN = re.compile(
    r"\b(?:decided|agreed|approved|confirmed|settled|signed off|booked|going (?:ahead )?with"
    r"|(?:let's|we'll|we will) (?:go|do|use|keep|move|ship|stick|take)|go ahead|decision is"
    r"|works for (?:me|us|everyone)|it is[.!,])",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class _Turn:
    speaker_name: str
    sentences: tuple[Sentence, ...]


def summarize_thread(subject: str, messages: Sequence[ThreadMessage]) -> str:
    topic = get_topic(subject)
    selected_messages = [*messages[:1], *messages[1:][-MAX_RECENT_MESSAGE_COUNT:]]
    turns = [turn for message in selected_messages if (turn := _create_turn(message)).sentences]
    if not turns:
        return shorten_text(punctuate_sentence(topic), MAX_QUOTE_LENGTH)
    first, *replies = turns
    quotes = [_quote_sentence(first, "began", _select_sentence(first, topic))]
    if middle_quote := _quote_middle(replies[:-1], topic):
        quotes.append(middle_quote)
    if replies:
        sentence = _select_sentence(replies[-1], topic)
        verb = "last asked" if sentence.text.endswith("?") else "last wrote"
        quotes.append(_quote_sentence(replies[-1], verb, sentence))
    return " ".join(quotes)


def _create_turn(message: ThreadMessage) -> _Turn:
    sentences = score_sentences(parse_body(message.text).sentences, detects_requests=True)
    return _Turn(
        speaker_name="You" if message.is_from_user else get_short_name(message.sender),
        sentences=tuple(sentence for sentence in sentences if not sentence.is_courtesy),
    )


def _quote_middle(turns: Sequence[_Turn], topic: str) -> str | None:
    """Quote the latest decision, or else the latest turn that stands on its own."""
    for turn in reversed(turns):
        decisions = [sentence for sentence in turn.sentences if _is_decision(sentence.text)]
        if decisions:
            return _quote_sentence(turn, "said", max(decisions, key=lambda each: len(each.text)))
    candidates = [(turn, _select_sentence(turn, topic)) for turn in reversed(turns)]
    if not candidates:
        return None
    turn, sentence = min(candidates, key=lambda candidate: depends_on_context(candidate[1].text))
    return _quote_sentence(turn, "said", sentence)


def _is_decision(text: str) -> bool:
    return not text.endswith("?") and bool(_DECISION_PATTERN.search(normalize_apostrophes(text)))


def _select_sentence(turn: _Turn, topic: str) -> Sentence:
    return turn.sentences[select_sentence_index(turn.sentences, topic)]


def _quote_sentence(turn: _Turn, verb: str, sentence: Sentence) -> str:
    quote = shorten_text(punctuate_sentence(remove_filler(sentence.text)), MAX_QUOTE_LENGTH)
    return f"{turn.speaker_name} {verb}: “{quote}”"
