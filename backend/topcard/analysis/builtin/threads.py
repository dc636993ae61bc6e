"""Summarises a thread by quoting how it began, what was decided and what is open."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from topcard.analysis.builtin.names import get_first_name, get_short_name
from topcard.analysis.builtin.phrasing import punctuate_sentence, shorten_text
from topcard.analysis.builtin.selection import add_context, select_sentence_index
from topcard.analysis.builtin.sentences import normalize_apostrophes, parse_body
from topcard.analysis.builtin.signals import Sentence, score_sentences
from topcard.analysis.builtin.subjects import get_topic
from topcard.analysis.language_model import ThreadMessage

MAX_RECENT_MESSAGE_COUNT = 30
MAX_QUOTE_LENGTH = 140

_DECISION_PATTERN = re.compile(
    r"\b(?:decided|agreed|approved|confirmed|settled|signed off|booked|going (?:ahead )?with"
    r"|(?:let's|we'll|we will) (?:go|do|use|keep|move|ship|stick|take)|go ahead|decision is"
    r"|works for (?:me|us|everyone))",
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
    index = select_sentence_index(first.sentences, topic, prefers_request=False)
    quotes = [_quote_sentence(first, "began", index)]
    if earlier_replies := replies[:-1]:
        quotes.append(_quote_middle(earlier_replies, topic))
    if replies:
        last = replies[-1]
        index = select_sentence_index(last.sentences, topic)
        verb = "last asked" if last.sentences[index].text.endswith("?") else "last wrote"
        quotes.append(_quote_sentence(last, verb, index))
    return " ".join(quotes)


def _create_turn(message: ThreadMessage) -> _Turn:
    body = parse_body(message.text, get_first_name(message.sender.name))
    sentences = score_sentences(body.sentences, detects_requests=True)
    return _Turn(
        speaker_name="You" if message.is_from_user else get_short_name(message.sender),
        sentences=tuple(sentence for sentence in sentences if not sentence.is_courtesy),
    )


def _quote_middle(turns: Sequence[_Turn], topic: str) -> str:
    """Quote the latest decision, or else the latest of the turns that say the most."""
    for turn in reversed(turns):
        for index, sentence in enumerate(turn.sentences):
            if _is_decision(sentence.text):
                return _quote_sentence(turn, "said", index)
    turn = max(reversed(turns), key=_measure_content)
    index = select_sentence_index(turn.sentences, topic, prefers_request=False)
    return _quote_sentence(turn, "said", index)


def _measure_content(turn: _Turn) -> int:
    return min(MAX_QUOTE_LENGTH, sum(len(sentence.text) for sentence in turn.sentences))


def _is_decision(text: str) -> bool:
    return not text.endswith("?") and bool(_DECISION_PATTERN.search(normalize_apostrophes(text)))


def _quote_sentence(turn: _Turn, verb: str, index: int) -> str:
    excerpt = add_context(turn.sentences, index, MAX_QUOTE_LENGTH)
    quote = shorten_text(punctuate_sentence(excerpt.text), MAX_QUOTE_LENGTH)
    return f"{turn.speaker_name} {verb}: “{quote}”"
