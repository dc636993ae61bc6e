"""Orders a question's candidate messages by BM25 and by how close together its terms are."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field

from sqlalchemy import Text, any_, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from topcard.analysis.answering.types import KeyTerm
from topcard.search.hits import MessageKey, select_keys
from topcard.search.lexemes import Lexicon
from topcard.search.models import SearchDocument

BM25_K1 = 1.2
BM25_B = 0.75
TYPICAL_WORD_COUNT = 300
WINDOW_WORD_COUNT = 40
"""Terms within this many words count again, as evidence of one passage about the question."""


@dataclass(slots=True)
class _Occurrences:
    word_count: int = 0
    positions: set[tuple[int, int]] = field(default_factory=set)
    """Each word position, with the index of the term there."""


def rerank_hits(
    session: Session,
    lexicon: Lexicon,
    keys: Collection[MessageKey],
    term_weights: Mapping[KeyTerm, float],
) -> list[MessageKey]:
    term_indexes = {
        lexicon.build_lexeme(stem): index
        for index, term in enumerate(term_weights)
        for stem in term.stems
    }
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
        .where(entries.c.lexeme == any_(literal(list(term_indexes), ARRAY(Text))))
        .order_by(SearchDocument.received_at.desc(), SearchDocument.message_id)
    )
    occurrences: defaultdict[MessageKey, _Occurrences] = defaultdict(_Occurrences)
    for account_id, message_id, word_count, lexeme, positions in rows:
        entry = occurrences[MessageKey(account_id, message_id)]
        entry.word_count = word_count
        entry.positions.update((position, term_indexes[lexeme]) for position in positions)

    weights = list(term_weights.values())
    # The sort is stable, so the newer of two equal messages stays first.
    return sorted(
        occurrences,
        key=lambda key: (
            -_score_bm25(occurrences[key], weights) - _score_best_window(occurrences[key], weights)
        ),
    )


def _score_bm25(occurrences: _Occurrences, weights: list[float]) -> float:
    saturation = BM25_K1 * (1 - BM25_B + BM25_B * occurrences.word_count / TYPICAL_WORD_COUNT)
    counts = Counter(term_index for _, term_index in occurrences.positions)
    return sum(
        weights[term_index] * count * (BM25_K1 + 1) / (count + saturation)
        for term_index, count in counts.items()
    )


def _score_best_window(occurrences: _Occurrences, weights: list[float]) -> float:
    last_positions: dict[int, int] = {}
    best_score = 0.0
    for position, term_index in sorted(occurrences.positions):
        last_positions[term_index] = position
        score = sum(
            weights[index]
            for index, last_position in last_positions.items()
            if position - last_position < WINDOW_WORD_COUNT
        )
        best_score = max(best_score, score)
    return best_score
