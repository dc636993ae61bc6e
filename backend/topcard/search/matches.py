"""Builds the rows of a result list: a card, a snippet and the words to highlight."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from topcard.analysis.answering.words import (
    WORD_PATTERN,
    fold_word,
    is_unspaced,
    normalize_text,
    stem_word,
)
from topcard.analysis.builtin.phrasing import ELLIPSIS
from topcard.search.indexing import shorten_links
from topcard.search.lexemes import Field
from topcard.search.loading import LoadedMessage
from topcard.search.parsing import ParsedQuery
from topcard.search.schemas import SearchMatch
from topcard.triage.cards import ThreadKey, load_cards

MAX_MATCH_COUNT = 25
MAX_SCANNED_LENGTH = 8_000
SNIPPET_LENGTH = 140
SNIPPET_LEAD_LENGTH = 18
"""A row shows one line, so little text may precede the first match."""


class Highlighter:
    def __init__(self, query: ParsedQuery) -> None:
        clauses = [clause for clause in query.clauses if clause.field != Field.PROPERTY]
        terms = query.question.terms if query.question else ()
        words = [word for clause in clauses for word in clause.words]
        words += [character for term in terms if is_unspaced(term.word) for character in term.word]
        self._stems = {*map(stem_word, words), *(stem for term in terms for stem in term.stems)}
        self._initials = {stem[:1] for stem in self._stems}
        self._prefixes = tuple(fold_word(each.words[-1]) for each in clauses if each.is_prefix)

    def find_words(self, text: str) -> list[str]:
        return [word for word in WORD_PATTERN.findall(text) if self._is_match(word)]

    def build_snippet(self, text: str) -> str | None:
        """Return the line of `text` that starts just before its first match."""
        text = " ".join(normalize_text(shorten_links(text[:MAX_SCANNED_LENGTH])).split())
        matches = (word for word in WORD_PATTERN.finditer(text) if self._is_match(word[0]))
        if (match := next(matches, None)) is None:
            return None
        lead_start = match.start() - SNIPPET_LEAD_LENGTH
        if lead_start <= 0:
            return text[:SNIPPET_LENGTH]
        start = text.find(" ", lead_start, match.start()) + 1 or match.start()
        return ELLIPSIS + text[start : start + SNIPPET_LENGTH]

    def _is_match(self, word: str) -> bool:
        folded = fold_word(word)
        # Stemming is slow, and never changes a word's first letter.
        may_share_stem = folded[:1] in self._initials
        return folded.startswith(self._prefixes) or (
            may_share_stem and stem_word(word) in self._stems
        )


def build_matches(
    session: Session,
    user_id: UUID,
    query: ParsedQuery,
    messages: Sequence[LoadedMessage],
    now: datetime,
) -> list[SearchMatch]:
    """Return a row for each thread's first message in `messages`."""
    by_thread: dict[ThreadKey, LoadedMessage] = {}
    for loaded in messages:
        by_thread.setdefault((loaded.message.account_id, loaded.message.thread_id), loaded)
    highlighter = Highlighter(query)
    matches = []
    for card in load_cards(session, user_id, list(by_thread)[:MAX_MATCH_COUNT], now):
        loaded = by_thread[card.account_id, card.thread_id]
        snippet = highlighter.build_snippet(loaded.text) or loaded.message.summary
        shown_text = f"{card.sender.name or card.sender.address} {card.subject} {snippet}"
        highlights = sorted(set(highlighter.find_words(shown_text)))
        matches.append(
            SearchMatch(
                card=card, message_id=loaded.message.id, snippet=snippet, highlights=highlights
            )
        )
    return matches
