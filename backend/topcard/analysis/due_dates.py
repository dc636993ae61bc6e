"""Infers the date to propose when the user marks an email as a Todo."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from enum import IntEnum
from zoneinfo import ZoneInfo

from topcard.analysis.time_expressions import DayKind, TimeExpression, find_time_expressions
from topcard.analysis.time_expressions.finder import MAX_TEXT_LENGTH
from topcard.analysis.time_expressions.translated_days import LIMIT_PREFIX, LIMIT_SUFFIX
from topcard.analysis.time_expressions.vocabulary import COUNT, compile_pattern, parse_number
from topcard.analysis.types import DueDate

DEFAULT_DUE_TIME = time(9)
MAX_HORIZON = timedelta(days=3 * 365)
MAX_YEARLESS_HORIZON = timedelta(days=305)
"""Further ahead, a date with no year that sets no deadline more likely names last year's day."""
_CONTEXT_LENGTH = 80
_MIN_BODY_LENGTH = 16
"""Directly after the greeting, "You are receiving this because" starts the body."""

_DEADLINE_PREFIX = compile_pattern(
    r"\b(?:(?:due|needed|payable|expires?|closes?|ends)(?: date)?(?::| is| on| by)?"
    r"|(?:deadline|cut-?off)(?: (?:for|to) [^.\n]{1,40}?)?(?::| is(?: now)?| of| on)?"
    r"|(?:deadline|due date)\b[^.\n]{0,40}\b(?:moved|extended|pushed|changed)\b[^.\n]{0,30} to"
    r"|by|(?:on or )?before|(?:no|not) later than|(?:have|has) until) (?:the )?\Z"
)
_DEADLINE_START = compile_pattern(r"within|you have|eo[bdwmqy]\b|cob\b|end of|close of")
_DEADLINE_SUFFIX = compile_pattern(r",? (?:at the latest|latest|deadline|is the deadline)\b")
_PLAIN_PREFIX = compile_pattern(r"\b(?:(?:on|until|for) (?:the )?|the )\Z")
_REQUEST = compile_pattern(
    r"\b(?:please|pls|(?:can|could|would|will) you|needs?|must|remember|don'?t forget|make sure"
    r"|let me know|rsvp|due|deadline)\b"
)
_PAST_TENSE = compile_pattern(
    # After a determiner, as in "the signed form", a participle is an adjective.
    r"\b(?<!the\s)(?<!your\s)(?<!\ba\s)"
    r"(?:was|were|had|did|sent|met|spoke|talked|wrote|called|discussed|mentioned|received|paid"
    r"|placed|ordered|shipped|issued|dated|posted|signed|went|came|saw|missed|happened|since"
    r"|thanks? (?:you )?for)\b"
)
_IRRELEVANT_CLAUSE = compile_pattern(
    r"\bhow(?: are| is|'s) (?:you|it|things)\b|\bhope (?:you(?:'re| are)|your|all|things)\b"
    r"|\b(?:good|great|nice|lovely) to (?:see|meet|speak|talk|chat|catch up)\b"
    r"|\b(?:out of (?:the )?office|on (?:\w+ )?(?:leave|vacation|holiday)|(?:'m|am) (?:away|off))\b"
    r"|\b(?:moved|pushed|changed|postponed|rescheduled|extended) (?:\w+ )?from (?:the )?\Z"
)
"""Precedes the date of a pleasantry, of the sender's absence or of a superseded arrangement."""
_YEAR = re.compile(r"20\d\d|\d[-/.]\d\d?[-/.]\d|'\d\d|next year", re.IGNORECASE)
_FUTURE_TENSE = compile_pattern(r"\b(?:will|shall|going to|let'?s|please|can|could|need)\b|'ll\b")
_CLAUSE_BOUNDARY = re.compile(r"[.!?;]\s|\n\s*\n|\n(?=[A-Z])|, (?:and|but|so) ")
_QUOTED_LINE = re.compile(r"^(?:>|(?:Sent|Date): |On .{5,120} wrote:).*", re.MULTILINE)
_FOOTER_START = compile_pattern(
    r"\n(?:--[ \t]*\r?\n|[^\n]{0,80}(?:©|\(c\) 20|all rights reserved|to unsubscribe"
    r"|you(?: are|'re)? receiv(?:ed|ing) this|this (?:e-?mail|message) (?:is confidential|was sent)"
    r"|(?:office|opening|business) hours:))"
)
_HOUR_COUNT = compile_pattern(
    rf"\b(?P<limit>with)?in (?:the next )?(?P<count>{COUNT}) (?:hours?|hrs?)\b"
)


class _Strength(IntEnum):
    """The evidence that a date is the deadline. The lowest value wins."""

    REQUESTED_DEADLINE = 0
    DEADLINE = 1
    REQUESTED_DAY = 2
    DAY = 3
    PERIOD = 4


@dataclass(frozen=True, slots=True)
class _Candidate:
    strength: _Strength
    position: int
    due_date: DueDate


def find_due_date(
    subject: str, text: str, received_at: datetime, time_zone: ZoneInfo
) -> DueDate | None:
    """Return the email's deadline, or else its first date on or after the day of `received_at`."""
    content = f"{subject}\n\n{_remove_quotes_and_footer(text[:MAX_TEXT_LENGTH])}"
    local_received_at = received_at.astimezone(time_zone)
    candidates = [
        candidate
        for expression in find_time_expressions(content, received_at, time_zone)
        if (candidate := _build_candidate(content, expression, local_received_at, time_zone))
    ]
    if hour_count := _HOUR_COUNT.search(content):
        candidates.append(_build_hour_candidate(hour_count, received_at, time_zone))
    if not candidates:
        return None
    # The body precedes the subject, because a reply keeps the subject of an older message.
    return min(
        candidates,
        key=lambda candidate: (
            candidate.strength,
            candidate.position < len(subject),
            candidate.position,
        ),
    ).due_date


def _remove_quotes_and_footer(text: str) -> str:
    text = _QUOTED_LINE.sub("", text)
    footer = _FOOTER_START.search(text, _MIN_BODY_LENGTH)
    return text[: footer.start()] if footer else text


def _build_candidate(
    content: str, expression: TimeExpression, local_received_at: datetime, time_zone: ZoneInfo
) -> _Candidate | None:
    clause = _get_clause_before(content, expression.start)
    deadline_prefix = _DEADLINE_PREFIX.search(clause) or LIMIT_PREFIX.search(clause)
    is_deadline = bool(
        deadline_prefix
        or _DEADLINE_START.match(content, expression.start)
        or _DEADLINE_SUFFIX.match(content, expression.end)
        or LIMIT_SUFFIX.match(content, expression.end)
    )
    today = local_received_at.date()
    # A time without a day, as in "by 5pm", means the day received.
    day = expression.day or (today if is_deadline else None)
    if day is None or not today <= day <= today + MAX_HORIZON:
        return None
    if _is_past_reference(clause, expression, is_deadline):
        return None
    if not is_deadline and _is_incidental(content, clause, expression, day - today):
        return None

    if is_deadline:
        strength = _rate_deadline(clause)
    elif expression.day_kind is DayKind.PERIOD:
        strength = _Strength.PERIOD
    else:
        strength = _Strength.REQUESTED_DAY if _REQUEST.search(clause) else _Strength.DAY
    prefix = deadline_prefix or _PLAIN_PREFIX.search(clause)
    phrase = (prefix[0] if prefix else "") + content[expression.start : expression.end]
    due_at = expression.build_datetime(day, DEFAULT_DUE_TIME, time_zone).astimezone(time_zone)
    return _Candidate(
        strength, expression.start, DueDate(due_at, _collapse_whitespace(phrase), is_deadline)
    )


def _build_hour_candidate(
    match: re.Match[str], received_at: datetime, time_zone: ZoneInfo
) -> _Candidate:
    due_at = received_at.astimezone(UTC) + timedelta(hours=parse_number(match["count"]))
    clause = _get_clause_before(match.string, match.start())
    strength = _rate_deadline(clause) if match["limit"] else _Strength.PERIOD
    due_date = DueDate(
        due_at.astimezone(time_zone), _collapse_whitespace(match[0]), bool(match["limit"])
    )
    return _Candidate(strength, match.start(), due_date)


def _get_clause_before(content: str, position: int) -> str:
    return _CLAUSE_BOUNDARY.split(content[max(0, position - _CONTEXT_LENGTH) : position])[-1]


def _is_incidental(
    content: str, clause: str, expression: TimeExpression, distance: timedelta
) -> bool:
    if _IRRELEVANT_CLAUSE.search(clause) and not _REQUEST.search(clause):
        return True
    return (
        expression.day_kind is DayKind.CALENDAR
        and distance > MAX_YEARLESS_HORIZON
        and not _YEAR.search(content, expression.start, expression.end)
        and not _FUTURE_TENSE.search(clause)
    )


def _is_past_reference(clause: str, expression: TimeExpression, is_deadline: bool) -> bool:
    """Return whether the nearest verb puts the expression in the past, as in "we met on Monday"."""
    past_verbs = list(_PAST_TENSE.finditer(clause))
    if not past_verbs or _FUTURE_TENSE.search(clause, past_verbs[-1].end()):
        return False
    if is_deadline:
        # "It must be signed by Friday" is a deadline, and "it was due on Friday" is not.
        return past_verbs[-1][0].lower() in ("was", "were") and (
            len(clause) - past_verbs[-1].end() <= len(" due on the ") and not clause.endswith("to ")
        )
    return expression.day_kind is not DayKind.RELATIVE or not _FUTURE_TENSE.search(clause)


def _rate_deadline(clause: str) -> _Strength:
    return _Strength.REQUESTED_DEADLINE if _REQUEST.search(clause) else _Strength.DEADLINE


def _collapse_whitespace(phrase: str) -> str:
    return " ".join(phrase.split())
