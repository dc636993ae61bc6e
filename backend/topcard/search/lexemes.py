"""Writes `tsvector` and `tsquery` literals. Words are split and folded in Python."""

from base64 import urlsafe_b64encode
from collections import defaultdict
from collections.abc import Iterable, Sequence
from enum import StrEnum
from uuid import UUID

from topcard.analysis.answering.words import fold_word, iterate_stems, stem_word

MAX_POSITION = 16_383
MAX_POSITIONS_PER_LEXEME = 255
"""PostgreSQL's limits for a `tsvector`."""


class Field(StrEnum):
    """The value marks the field's lexemes, so that the GIN index alone answers an operator."""

    ANY = "."
    SENDER = "<"
    RECIPIENT = ">"
    SUBJECT = "#"
    PROPERTY = "@"


ATTACHMENT_PROPERTY = "attachment"


class Lexicon:
    """One user's lexemes. Their common prefix keeps other users out of the posting lists.

    The prefix only saves time: every query also filters on `user_id`. A word has only letters
    and digits, so no lexeme needs escaping.
    """

    def __init__(self, user_id: UUID) -> None:
        self._prefix = urlsafe_b64encode(user_id.bytes[:3]).decode()

    def format_vector(self, sections: Iterable[tuple[Field | None, list[str]]]) -> str:
        """Index each section's words under `Field.ANY`, and under its own field if it has one."""
        positions: defaultdict[str, list[int]] = defaultdict(list)
        offset = 1
        for field, words in sections:
            # A prefix may be longer than the stem, as "runni" is, so both forms are indexed.
            entries = {*iterate_stems(words), *enumerate(map(fold_word, words))}
            fields = {field} if field == Field.PROPERTY else {Field.ANY, field}
            for marker in filter(None, fields):
                for index, form in entries:
                    positions[marker + form].append(min(offset + index, MAX_POSITION))
            offset += len(words) + 1  # The gap keeps a phrase from spanning two sections.
        return " ".join(
            f"'{self._prefix}{key}':{','.join(map(str, sorted(values)[:MAX_POSITIONS_PER_LEXEME]))}"
            for key, values in positions.items()
        )

    def build_lexeme(self, form: str, field: Field = Field.ANY) -> str:
        return f"{self._prefix}{field}{form}"

    def format_stems(self, stems: Iterable[str], field: Field = Field.ANY) -> str:
        return join_any(f"'{self.build_lexeme(stem, field)}'" for stem in sorted(stems))

    def format_phrase(self, words: Sequence[str], field: Field, *, is_prefix: bool) -> str:
        """With `is_prefix`, the last word may be incomplete."""
        parts = [self.format_stems([stem_word(word)], field) for word in words]
        if is_prefix:
            parts[-1] = join_any(
                [parts[-1], f"'{self.build_lexeme(fold_word(words[-1]), field)}':*"]
            )
        return f"({' <-> '.join(parts)})"


def join_any(queries: Iterable[str]) -> str:
    return f"({' | '.join(queries)})"


def join_all(queries: Iterable[str]) -> str:
    return f"({' & '.join(queries)})"
