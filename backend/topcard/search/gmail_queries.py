"""Translates a parsed query to Gmail's syntax. The user's words appear only inside quotes."""

import re
from itertools import combinations

from topcard.analysis.answering.questions import list_required_terms
from topcard.analysis.answering.types import KeyTerm
from topcard.analysis.answering.words import stem_word
from topcard.search.lexemes import Field
from topcard.search.parsing import FIELDS_BY_OPERATOR, Clause, ParsedQuery

MAX_TERM_COUNT = 5

_OPERATORS_BY_FIELD = {field: f"{operator}:" for operator, field in FIELDS_BY_OPERATOR.items()}
_UNSAFE_PATTERN = re.compile(r"[\"“”„\\(){}\x00-\x1f\ud800-\udfff]")


def build_gmail_queries(query: ParsedQuery, *, is_wide: bool) -> list[str]:
    """Return queries from the strictest to the loosest. Gmail omits Trash and Spam itself."""
    filters = ["-in:drafts", "-in:chats", *map(_format_clause, query.clauses)]
    if period := query.period:
        # A date would mean midnight in California.
        filters += [f"after:{period.start.timestamp():.0f}", f"before:{period.end.timestamp():.0f}"]
    terms = list_required_terms(query.question) if query.question else []
    # Names and long words are the likeliest to be rare.
    terms = sorted(terms, key=lambda term: (not term.is_name, -len(term.word)))[:MAX_TERM_COUNT]
    groups = [_format_term(term) for term in terms]

    alternatives = [" ".join(groups)]
    if len(groups) > 2:
        subsets = combinations(groups, len(groups) - 1)
        alternatives.append(_join_any([f"({' '.join(subset)})" for subset in subsets]))
    if is_wide and len(groups) > 1:
        alternatives.append(_join_any(groups))
    return [" ".join([*filters, alternative]).strip() for alternative in alternatives]


def _format_clause(clause: Clause) -> str:
    if clause.field == Field.PROPERTY:
        return "has:attachment"
    return _OPERATORS_BY_FIELD.get(clause.field, "") + _quote_text(clause.text)


def _format_term(term: KeyTerm) -> str:
    """Gmail matches a quoted word exactly, so its singular and plural are spelled out."""
    word = term.word.lower()
    inflections = [] if term.is_name else [f"{word}s", word.removesuffix("s")]
    forms = [word, *(form for form in inflections if stem_word(form) in term.stems), *term.synonyms]
    return _join_any([_quote_text(form) for form in dict.fromkeys(forms)])


def _quote_text(text: str) -> str:
    return f'"{_UNSAFE_PATTERN.sub(" ", text)}"'


def _join_any(parts: list[str]) -> str:
    return parts[0] if len(parts) == 1 else f"({' OR '.join(parts)})"
