"""Reads plans from sentences such as "dinner on Friday at 7 pm at Osteria Verde"."""

import re
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from topcard.analysis.plans.airports import find_city_zone
from topcard.analysis.plans.prose.activities import (
    ACTIVITY_FRAGMENTS,
    Activity,
    find_activity,
    find_location,
    find_party_size,
    format_title,
)
from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.wording import CONFIRMATION, SUPERSEDED_TIME_PREFIX
from topcard.analysis.plans.time_zones import convert_to_iana_zone, find_named_zone
from topcard.analysis.plans.types import ExtractedPlan, PlanCategory
from topcard.analysis.time_expressions import DayKind, TimeExpression

MAX_ARRANGEMENT_COUNT = 3
MAX_DAY_DISTANCE = 80
"""The most characters between a clock time and the separate day that it belongs to."""

_CLOCK_HINT = re.compile(r"\d(?:[:.h]\d\d| ?[ap]\.?m\b| ?o'?clock)|at \d|around \d|noon|midday")
_DEADLINE_PREFIX = re.compile(
    r"\b(?:by|before|until|till?|through|after|since|due|deadline|ends?|expires?|closes?|later than"
    r"|sent|posted|issued|ordered|placed|paid|open|hours)\b(?: (?:is|on|at|this|of)){0,2}:? \Z",
    re.IGNORECASE,
)
_NOT_A_PLAN = re.compile(
    r"\b(?:can'?t|cannot|won'?t|unable|not (?:be )?(?:able|available|free)|(?:doesn|don|isn)'t"
    r"|unavailable|out of (?:the )?office|no longer|sale|discount|coupon|voucher|deadline|wrote:"
    r"|every \w+day|maintenance|outage|deliver(?:y|ed))\b|% off",
    re.IGNORECASE,
)
_POSITIVE_IDIOM = re.compile(r"\b(?:can'?t|cannot) wait|\b(?:why )?don'?t (?:we|forget)", re.I)
_PAST_TENSE = re.compile(
    r"\b(?:(?:was|were)(?! (?:wondering|thinking|hoping|planning|going))"
    r"|had(?! to)|went|met|enjoyed|missed|took"
    r"|thanks? (?:you )?for (?:the|coming|joining|attending|meeting|dinner|lunch))\b",
    re.IGNORECASE,
)
_PROPOSAL = re.compile(
    r"\?|\b(?:maybe|perhaps|might|could|would|shall|how about|tentative\w*|propos\w+|suggest\w*"
    r"|if|request(?:ed)?)\b",
    re.IGNORECASE,
)
_SCHEDULING = re.compile(
    r"\b(?:how about|what about|works?|suits?|free|let's|shall we|say|scheduled|booked|confirm\w*"
    r"|reserved|moved?|rescheduled|starts?|begins?|departs?|leaves|join|see(?:ing)? you"
    r"|(?:it's|is) (?:on|at))\b|^\W{0,3}(?:when|date|time|departure|pick-?up)\b",
    re.IGNORECASE,
)
_WHEN_LABEL = re.compile(r"\W{0,3}when:", re.IGNORECASE)
_TIMESTAMP = re.compile(r"\d:\d\d:(?!00)\d\d")
_ZONE_LABEL = re.compile(r"(?<=\)) (?P<name>[A-Z][a-z]{2,20})")
_ALTERNATIVE = re.compile(r",? or (?:on |at )?")
_EVENING_ACTIVITIES = re.compile(r"dinner|supper|drinks|party|concert|table")
_MORNING_MARKER = re.compile(r"\d ?a\.?m|morning|\b0\d[:.]", re.IGNORECASE)


def find_arrangements(document: Document) -> list[ExtractedPlan]:
    if not document.contains_any(*ACTIVITY_FRAGMENTS) or not _CLOCK_HINT.search(
        document.lower_text
    ):
        return []
    plans_by_key: dict[tuple[str, date], ExtractedPlan] = {}
    for expression in list_proposed_times(document):
        plan = _read_arrangement(document, expression)
        if plan is None:
            continue
        # Later times of that day are the same plan's arrival, doors or repeated mention.
        same_start_keys = (key for key, other in plans_by_key.items() if other.start == plan.start)
        key = next(same_start_keys, (plan.leg, plan.start.date()))
        earlier = plans_by_key.setdefault(key, plan)
        if earlier.start == plan.start and plan.location and not earlier.location:
            plans_by_key[key] = plan
    return list(plans_by_key.values())[:MAX_ARRANGEMENT_COUNT]


def list_proposed_times(document: Document) -> list[TimeExpression]:
    """Return the exact clock times that are not deadlines, alternatives or superseded."""
    expressions = document.expressions
    excluded_indexes: set[int] = set()
    for index, expression in enumerate(expressions[1:]):
        if _ALTERNATIVE.fullmatch(document.text, expressions[index].end, expression.start):
            excluded_indexes |= {index, index + 1}
    return [
        _attach_day(document, expression)
        for index, expression in enumerate(expressions)
        if expression.clock_time is not None
        and not expression.is_time_approximate
        and index not in excluded_indexes
        and not _TIMESTAMP.search(document.text, expression.start, expression.end)
        and not document.is_preceded_by(expression.start, _DEADLINE_PREFIX)
        and not document.is_preceded_by(expression.start, SUPERSEDED_TIME_PREFIX)
    ]


def _attach_day(document: Document, clock: TimeExpression) -> TimeExpression:
    if clock.day is not None:
        return clock
    sentence_start, sentence_end = document.find_sentence_span(clock.start, clock.end)
    days = [
        expression
        for expression in document.expressions
        if expression.day_kind not in (None, DayKind.PERIOD)
        and clock.start - MAX_DAY_DISTANCE <= expression.end
        and expression.start < sentence_end
        and not document.is_preceded_by(expression.start, _DEADLINE_PREFIX)
    ]
    if not days:
        return clock
    nearest = min(days, key=lambda day: (day.start < sentence_start, abs(day.start - clock.start)))
    return replace(clock, day=nearest.day, day_kind=nearest.day_kind)


def _read_arrangement(document: Document, expression: TimeExpression) -> ExtractedPlan | None:
    if expression.day is None or expression.day_kind is DayKind.PERIOD:
        return None
    sentence_start, sentence_end = document.find_sentence_span(expression.start, expression.end)
    sentence = document.text[sentence_start:sentence_end].strip()
    if not document.is_cancellation and _rules_out_plan(sentence, expression):
        return None
    activity = _choose_activity(document, sentence, sentence_start)
    if activity is None:
        return None
    start, end = _resolve_times(document, expression, activity)
    context = document.text[sentence_start : sentence_end + MAX_DAY_DISTANCE].split("\n\n")[0]
    is_table = activity.category is PlanCategory.RESTAURANT
    return ExtractedPlan(
        category=activity.category,
        title=format_title(document, activity, context, start),
        start=start,
        end=end,
        location=find_location(document, activity, context),
        reference=document.reference,
        leg=activity.phrase if activity.category is PlanCategory.MEAL else activity.category,
        party_size=find_party_size(document.text) if is_table else None,
        is_cancelled=document.is_cancellation,
        is_certain=expression.day_kind is DayKind.CALENDAR and _is_confirmed(document, sentence),
    )


def _is_confirmed(document: Document, sentence: str) -> bool:
    is_stated = CONFIRMATION.search(document.text) or _WHEN_LABEL.match(sentence)
    return bool(is_stated) and not _PROPOSAL.search(sentence)


def _rules_out_plan(sentence: str, expression: TimeExpression) -> bool:
    # A bare weekday resolves to the coming one, even where the sentence means the last one.
    is_past = expression.day_kind is DayKind.WEEKDAY and _PAST_TENSE.search(sentence)
    return bool(is_past or _NOT_A_PLAN.search(_POSITIVE_IDIOM.sub("", sentence)))


def _choose_activity(document: Document, sentence: str, sentence_start: int) -> Activity | None:
    """Prefer what the sentence names; a sentence that only schedules takes its surroundings'."""
    own_activity = find_activity(sentence)
    is_generic = own_activity is not None and (
        own_activity.category is PlanCategory.OTHER or own_activity.phrase in ("see you", "meet")
    )
    if not is_generic and (own_activity or not _SCHEDULING.search(sentence)):
        return own_activity
    preceding_text = document.text[max(0, sentence_start - 3 * MAX_DAY_DISTANCE) : sentence_start]
    surrounding_text = document.text if document.reference else preceding_text
    activity = find_activity(f"{document.subject}\n{surrounding_text}") or own_activity
    if _WHEN_LABEL.match(sentence) and (not activity or activity.category is PlanCategory.MEETING):
        return Activity(PlanCategory.MEETING, "")
    return activity


def _resolve_times(
    document: Document, expression: TimeExpression, activity: Activity
) -> tuple[datetime, datetime | None]:
    day = expression.day or document.received_at.date()
    start = expression.build_datetime(day, time(), document.user_zone)
    # Outlook writes the winter offset all year: "(UTC-06:00) Central Time", "(UTC+01:00) Berlin".
    if expression.zone and (label := _ZONE_LABEL.match(document.text, expression.end)):
        zone = find_named_zone(f"{label['name']} Standard Time")
        zone = zone or find_city_zone(label["name"], document.user_zone)
        start = start.replace(tzinfo=zone or expression.zone)
    end = datetime.combine(day, expression.end_time, start.tzinfo) if expression.end_time else None
    if implies_evening(document, expression, activity.phrase):
        start += timedelta(hours=12)
        end = end + timedelta(hours=12) if end and end.hour < 12 else end
    if end is not None and end <= start:
        end += timedelta(days=1)
    start = convert_to_iana_zone(start, document.user_zone)
    return start, end and end.astimezone(start.tzinfo)


def implies_evening(document: Document, expression: TimeExpression, activity_text: str) -> bool:
    """Return True for "dinner at 7", whose time reads as a morning time on its own."""
    return bool(
        expression.clock_time is not None
        and expression.clock_time.hour < 11
        and _EVENING_ACTIVITIES.search(activity_text)
        and not _MORNING_MARKER.search(document.text, expression.start, expression.end)
    )
