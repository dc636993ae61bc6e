"""Orders a question's candidate messages by BM25, with credit for adjacent terms and subjects."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from itertools import pairwise

from sqlalchemy import Text, any_, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from topcard.analysis.answering.types import KeyTerm
from topcard.analysis.answering.words import fold_word, stem_word
from topcard.search.hits import MessageKey, select_keys
from topcard.search.lexemes import Field, Lexicon
from topcard.search.models import SearchDocument

BM25_K1 = 1.2
BM25_B = 0.75
TYPICAL_WORD_COUNT = 300

# Each is relative to a match of the term's stem.
SPELLING_FACTOR = 0.7
SYNONYM_FACTOR = 0.4
SUBJECT_FACTOR = 0.3
ADJACENCY_FACTOR = 0.5
MAX_ADJACENT_DISTANCE = 2

Forms = frozenset[str]
"""Stems or folded words, of which any one is a match."""
_Positions = Mapping[str, list[int]]
"""One message's word positions, by lexeme."""


def list_forms(term: KeyTerm) -> list[tuple[Forms, float]]:
    """Return the ways in which a message can match `term`, each with its factor."""
    return [
        (frozenset({stem_word(term.word)}), 1),
        (frozenset({fold_word(term.word)}), SPELLING_FACTOR),
        (term.stems, SYNONYM_FACTOR),
    ]


def rerank_hits(
    session: Session,
    lexicon: Lexicon,
    keys: Collection[MessageKey],
    terms: Sequence[KeyTerm],
    weights: Mapping[Forms, float],
) -> list[MessageKey]:
    """`weights` has the inverse document frequency of every entry of `list_forms`."""
    lexemes = [
        lexicon.build_lexeme(form, field)
        for forms in weights
        for form in forms
        for field in (Field.ANY, Field.SUBJECT)
    ]
    key_table = select_keys(keys)
    entries = func.unnest(SearchDocument.lexemes).table_valued("lexeme", "positions").lateral()
    rows = session.execute(
        select(key_table, SearchDocument.word_count, entries.c.lexeme, entries.c.positions)
        .select_from(key_table)
        .join(
            SearchDocument,
            (SearchDocument.account_id == key_table.c.account_id)
            & (SearchDocument.message_id == key_table.c.message_id),
        )
        .join(entries, true())
        .where(entries.c.lexeme == any_(literal(lexemes, ARRAY(Text))))
        .order_by(SearchDocument.received_at.desc(), SearchDocument.message_id)
    )
    positions: defaultdict[MessageKey, dict[str, list[int]]] = defaultdict(dict)
    word_counts = {}
    for account_id, message_id, word_count, lexeme, lexeme_positions in rows:
        key = MessageKey(account_id, message_id)
        positions[key][lexeme] = lexeme_positions
        word_counts[key] = word_count

    def compute_score(key: MessageKey) -> float:
        return sum(_score_terms(lexicon, terms, weights, positions[key], word_counts[key])) + sum(
            _score_adjacent_terms(lexicon, terms, weights, positions[key])
        )

    # The sort is stable, so the newer of two equal messages stays first.
    return sorted(positions, key=compute_score, reverse=True)


def _score_terms(
    lexicon: Lexicon,
    terms: Sequence[KeyTerm],
    weights: Mapping[Forms, float],
    positions: _Positions,
    word_count: int,
) -> Iterator[float]:
    saturation = BM25_K1 * (1 - BM25_B + BM25_B * word_count / TYPICAL_WORD_COUNT)
    for term in terms:
        for forms, factor in list_forms(term):
            count = sum(len(positions.get(lexicon.build_lexeme(form), ())) for form in forms)
            is_in_subject = any(
                lexicon.build_lexeme(form, Field.SUBJECT) in positions for form in forms
            )
            frequency = count * (BM25_K1 + 1) / (count + saturation)
            yield weights[forms] * factor * (frequency + SUBJECT_FACTOR * is_in_subject)


def _score_adjacent_terms(
    lexicon: Lexicon,
    terms: Sequence[KeyTerm],
    weights: Mapping[Forms, float],
    positions: _Positions,
) -> Iterator[float]:
    for stems in pairwise(stem_word(term.word) for term in terms):
        first, second = (set(positions.get(lexicon.build_lexeme(stem), ())) for stem in stems)
        distances = range(1, MAX_ADJACENT_DISTANCE + 1)
        if any(position + distance in second for position in first for distance in distances):
            yield ADJACENCY_FACTOR * min(weights[frozenset({stem})] for stem in stems)
