"""Gmail's search syntax. An operator that is not modelled is rejected rather than ignored."""

import re
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from test.fakes.google.message import StoredMessage
from test.fakes.google.wire import ApiError

Predicate = Callable[[StoredMessage], bool]

TOKEN_PATTERN = re.compile(r'"[^"]*"?|[(){}]|-(?=\S)|[A-Za-z_0-9]+:(?=\S)|[^\s(){}"]+')
LABEL_OPERATORS = frozenset({"in", "is", "label", "category"})
LABEL_ALIASES = {"DRAFTS": "DRAFT", "CHATS": "CHAT"}
SECONDARY_CATEGORIES = frozenset(
    f"CATEGORY_{name}" for name in ("PROMOTIONS", "SOCIAL", "UPDATES", "FORUMS")
)
HEADER_OPERATORS = {
    "from": ("from",),
    "to": ("to", "cc", "bcc"),
    "cc": ("cc",),
    "subject": ("subject",),
    "list": ("list-id",),
    "rfc822msgid": ("message-id",),
}
AGE_UNITS = {
    "h": timedelta(hours=1),
    "d": timedelta(days=1),
    "m": timedelta(days=30),
    "y": timedelta(days=365),
}


@dataclass(frozen=True, slots=True)
class Query:
    matches: Predicate
    required_labels: frozenset[str] = frozenset()
    """Labels that every match has, so that a search scans only the smallest label's messages."""


def parse_query(text: str, now: datetime) -> Query:
    return _QueryParser(text, now).parse_group(operator=None, closing_token=None)


def mentions_spam_or_trash(text: str) -> bool:
    return re.search(r"(?<!-)\b(in|label):(spam|trash|anywhere)\b", text, re.IGNORECASE) is not None


class _QueryParser:
    def __init__(self, text: str, now: datetime) -> None:
        self._tokens = deque(TOKEN_PATTERN.findall(text))
        self._now = now

    def parse_group(self, operator: str | None, closing_token: str | None) -> Query:
        """Parse terms up to `closing_token`. `OR` binds tighter than the implicit AND."""
        terms: list[Query] = []
        while self._tokens and self._tokens[0] != closing_token:
            if self._tokens[0] in ("AND", ")", "}"):
                self._tokens.popleft()
            elif self._tokens[0] == "OR" and terms:
                self._tokens.popleft()
                terms[-1] = _match_any([terms[-1], self._parse_term(operator)])
            else:
                terms.append(self._parse_term(operator))
        if self._tokens:
            self._tokens.popleft()
        return _match_any(terms) if closing_token == "}" else _match_all(terms)

    def _parse_term(self, operator: str | None) -> Query:
        token = self._tokens.popleft() if self._tokens else ""
        if token == "-":
            negated = self._parse_term(operator)
            return Query(lambda message: not negated.matches(message))
        if token in ("(", "{"):
            return self.parse_group(operator, ")" if token == "(" else "}")
        if re.fullmatch(r"[A-Za-z]\w*:", token) and operator is None:
            return self._parse_term(token[:-1].lower())
        value = token.strip('"')
        if operator in LABEL_OPERATORS:
            return _build_label_query(operator, value.upper())
        try:
            return Query(self._build_predicate(operator, value))
        except (KeyError, ValueError):
            raise ApiError(400, f"The fake does not model the term {operator}:{value}") from None

    def _build_predicate(self, operator: str | None, value: str) -> Predicate:
        if operator in ("before", "after"):
            return _build_time_predicate(_parse_time(value), is_before=operator == "before")
        if operator in ("older_than", "newer_than"):
            limit = self._now - int(value[:-1]) * AGE_UNITS[value[-1:]]
            return _build_time_predicate(limit.timestamp(), is_before=operator == "older_than")
        if (operator, value) == ("has", "attachment"):
            return lambda message: bool(message.attachment_names)
        contains = _build_phrase_matcher(value)
        if operator == "filename":
            return lambda message: any(map(contains, message.attachment_names))
        if operator is None:
            return lambda message: any(
                map(contains, (message.subject, message.get_header("from"), message.body_text))
            )
        names = HEADER_OPERATORS[operator]
        return lambda message: any(contains(message.get_header(name)) for name in names)


def _match_all(terms: list[Query]) -> Query:
    required_labels = frozenset(label for term in terms for label in term.required_labels)
    return Query(lambda message: all(term.matches(message) for term in terms), required_labels)


def _match_any(terms: list[Query]) -> Query:
    return Query(lambda message: any(term.matches(message) for term in terms))


def _build_label_query(operator: str, name: str) -> Query:
    if name == "ANYWHERE":
        return Query(lambda _message: True)
    if name == "READ":
        return Query(lambda message: "UNREAD" not in message.labels)
    if name == "PRIMARY":
        return Query(lambda message: message.labels.isdisjoint(SECONDARY_CATEGORIES))
    label = f"CATEGORY_{name}" if operator == "category" else LABEL_ALIASES.get(name, name)
    return Query(lambda message: label in message.labels, frozenset({label}))


def _parse_time(value: str) -> float:
    if value.isdigit():
        return int(value)
    year, month, day = map(int, re.split("[/-]", value))
    return datetime(year, month, day, tzinfo=ZoneInfo("America/Los_Angeles")).timestamp()


def _build_time_predicate(timestamp: float, *, is_before: bool) -> Predicate:
    return lambda message: (message.sort_key[0] < timestamp * 1000) == is_before


def _build_phrase_matcher(phrase: str) -> Callable[[str], bool]:
    """Match whole words in order, whatever the case and the punctuation between them.

    Other scripts match as substrings, because some have no spaces between words.
    """
    words = r"\W+".join(re.findall(r"\w+", phrase))
    pattern = re.compile(rf"\b{words}\b" if phrase.isascii() else words, re.IGNORECASE)
    return lambda text: pattern.search(text) is not None
