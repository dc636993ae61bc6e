"""Turns what the user typed into clauses, a period and possibly a question."""

import re
from dataclasses import dataclass, replace
from datetime import datetime
from zoneinfo import ZoneInfo

from topcard.analysis.answering.questions import is_question, parse_question
from topcard.analysis.answering.types import Question
from topcard.analysis.answering.vocabulary import STOP_WORDS
from topcard.analysis.answering.words import is_unspaced, normalize_text, split_words
from topcard.search.lexemes import ATTACHMENT_PROPERTY, Field
from topcard.search.periods import Period, extract_period

MAX_CLAUSE_COUNT = 16
MIN_PREFIX_LENGTH = 2

FIELDS_BY_OPERATOR = {"from": Field.SENDER, "to": Field.RECIPIENT, "subject": Field.SUBJECT}

# Phone keyboards insert typographic quotes, and a space after a completed word.
_QUOTED = r"[\"“”„][^\"“”]*[\"“”]?"
_SYNTAX_PATTERN = re.compile(
    r"\b(?P<attachment>has: ?attachments?\b)"
    rf"|\b(?P<operator>from|to|subject): ?(?P<value>{_QUOTED}|\S*)|(?P<phrase>{_QUOTED})",
    re.IGNORECASE,
)
_POSSESSIVE_PATTERN = re.compile(r"['’]s\b")
_FILLER_WORDS = STOP_WORDS | {"find", "show", "search", "email", "emails", "mail", "messages"}


@dataclass(frozen=True, slots=True)
class Clause:
    """Adjacent words that a message must have."""

    text: str
    words: tuple[str, ...]
    field: Field = Field.ANY
    is_prefix: bool = False


@dataclass(frozen=True, slots=True)
class ParsedQuery:
    clauses: tuple[Clause, ...]
    period: Period | None
    question: Question | None
    """Its terms rank the messages, but unlike `clauses` need not all match."""

    @property
    def is_empty(self) -> bool:
        return not (self.clauses or self.period or (self.question and self.question.terms))


def parse_query(text: str, now: datetime, time_zone: ZoneInfo) -> ParsedQuery:
    text = normalize_text(text)
    clauses = [_parse_syntax(match) for match in _SYNTAX_PATTERN.finditer(text)]
    free_text = " ".join(_SYNTAX_PATTERN.sub(" ", text).split())
    asks_question = is_question(free_text)
    period, free_text = extract_period(free_text, now, time_zone, is_past_only=asks_question)
    question = None
    if asks_question:
        # In a question, quotes mark a title from memory rather than an exact phrase.
        quoted_texts = [clause.text for clause in clauses if clause.field == Field.ANY]
        clauses = [clause for clause in clauses if clause.field != Field.ANY]
        question = parse_question(" ".join([free_text, *quoted_texts]))
    else:
        clauses += _parse_keywords(free_text, has_filter=bool(clauses or period))
    searchable_clauses = dict.fromkeys(clause for clause in clauses if clause.words)
    return ParsedQuery(tuple(searchable_clauses)[:MAX_CLAUSE_COUNT], period, question)


def _parse_syntax(match: re.Match[str]) -> Clause:
    if match["attachment"]:
        return Clause(ATTACHMENT_PROPERTY, (ATTACHMENT_PROPERTY,), Field.PROPERTY)
    if match["phrase"]:
        return _build_clause(match["phrase"], may_be_prefix=False)
    clause = _build_clause(match["value"], may_be_prefix=not re.match(_QUOTED, match["value"]))
    return replace(clause, field=FIELDS_BY_OPERATOR[match["operator"].casefold()])


def _parse_keywords(text: str, *, has_filter: bool) -> list[Clause]:
    """Filler words are dropped, unless the query has nothing else."""
    chunks = _POSSESSIVE_PATTERN.sub("", text).split()
    keywords = [chunk for chunk in chunks if chunk.lower() not in _FILLER_WORDS]
    return [
        _build_clause(chunk, may_be_prefix=True)
        for chunk in (keywords if keywords or has_filter else chunks)
    ]


def _build_clause(text: str, *, may_be_prefix: bool) -> Clause:
    words = tuple(split_words(text))
    last_word = words[-1] if words else ""
    is_long_enough = len(words) > 1 or len(last_word) >= MIN_PREFIX_LENGTH
    is_prefix = may_be_prefix and is_long_enough and not is_unspaced(last_word)
    return Clause(text.strip('"“”„'), words, is_prefix=is_prefix)
