"""Reads plans from sentences such as "dinner on Friday at 7 pm at Osteria Verde"."""

import re
from datetime import date, datetime

from topcard.analysis.plans.prose.activities import (
    Activity,
    find_activity,
    find_location,
    find_party_size,
    find_venue,
    format_title,
)
from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.proposed_times import list_proposed_times, resolve_times
from topcard.analysis.plans.prose.routes import find_route
from topcard.analysis.plans.prose.wording import CONFIRMATION
from topcard.analysis.plans.types import JOURNEY_CATEGORIES, ExtractedPlan, PlanCategory
from topcard.analysis.time_expressions import DayKind, TimeExpression

MAX_ARRANGEMENT_COUNT = 3
FOLLOWING_CONTEXT_LENGTH = 80
PRECEDING_CONTEXT_LENGTH = 240
MAX_DATE_LINE_EXTRA_LENGTH = 8
"""The most other characters on a line that holds nothing but a booking's date and time."""

_NOT_A_PLAN = re.compile(
    r"\b(?:can'?t|cannot|won'?t|unable|not (?:be )?(?:able|available|free)|(?:doesn|don|isn)'t"
    r"|unavailable|out of (?:the )?office|no longer|sale|discount|coupon|voucher|deadline|payment"
    r"|every \w+day|maintenance|outage|deliver(?:y|ed)|i(?:'m| am|'ll be| will be) in an?"
    r"|i(?: have|'ve got) (?:a|an|another))\b|% off|\bwrote:",
    re.IGNORECASE,
)
_POSITIVE_IDIOM = re.compile(
    r"\b(?:can'?t|cannot) wait|\bdon'?t (?:we|forget)|\bi(?: have|'ve got) a (?:table|reservation)",
    re.IGNORECASE,
)
_PAST_TENSE = re.compile(
    r"\b(?:(?:was|were)(?! (?:wondering|thinking|hoping|planning|going))|had(?! to)|went|met|took"
    r"|enjoyed|missed"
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
_UNNAMED_OCCASION = re.compile(
    r"^\W{0,3}when:|\b(?:takes? place|will be held|(?:let's|want to|wanna) (?:go|see|play|watch)"
    r"|you(?:'re| are) invited|come (?:over|round|along))\b",
    re.IGNORECASE,
)
_ARRIVAL_PREFIX = re.compile(r"\barriv\w+[^\n.]{0,40}\Z", re.IGNORECASE)


def find_arrangements(document: Document) -> list[ExtractedPlan]:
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


def _read_arrangement(document: Document, expression: TimeExpression) -> ExtractedPlan | None:
    if expression.day is None or expression.day_kind is DayKind.PERIOD:
        return None
    sentence_start, sentence_end = document.find_sentence_span(expression.start, expression.end)
    sentence = document.text[sentence_start:sentence_end].strip()
    if not document.is_cancellation and _rules_out_plan(sentence, expression):
        return None
    activity = _choose_activity(document, expression, sentence, sentence_start)
    if activity is None:
        return None
    category = activity.category
    start, end = resolve_times(document, expression, expression.day, activity.phrase)
    context_end = sentence_end + FOLLOWING_CONTEXT_LENGTH
    context = document.text[sentence_start:context_end].split("\n\n")[0]
    is_certain = expression.day_kind is DayKind.CALENDAR and _is_confirmed(document, sentence)
    origin_city = None
    if category is PlanCategory.FLIGHT and expression.zone is None:
        origin = find_route(document.text, document.user_zone)[0]
        start, end = start.replace(tzinfo=origin.zone or document.user_zone), None
        origin_city, is_certain = origin.city or None, is_certain and origin.zone is not None
    elif category in JOURNEY_CATEGORIES:
        end = end or _find_arrival(document, expression, start)
    return ExtractedPlan(
        category=category,
        title=format_title(document, activity, context, start),
        start=start,
        end=end,
        location=find_location(document, activity, context),
        reference=document.reference,
        leg=activity.phrase if category is PlanCategory.MEAL else category,
        start_city=origin_city,
        party_size=find_party_size(document.text) if category is PlanCategory.RESTAURANT else None,
        is_cancelled=document.is_cancellation,
        is_certain=is_certain and category is not PlanCategory.OTHER,
    )


def _is_confirmed(document: Document, sentence: str) -> bool:
    is_stated = CONFIRMATION.search(document.text) or sentence.lower().startswith("when:")
    return bool(is_stated) and not _PROPOSAL.search(sentence)


def _rules_out_plan(sentence: str, expression: TimeExpression) -> bool:
    # A bare weekday resolves to the coming one, even where the sentence means the last one.
    is_past = expression.day_kind is DayKind.WEEKDAY and _PAST_TENSE.search(sentence)
    return bool(is_past or _NOT_A_PLAN.search(_POSITIVE_IDIOM.sub("", sentence)))


def _choose_activity(
    document: Document, expression: TimeExpression, sentence: str, sentence_start: int
) -> Activity | None:
    """Prefer what the sentence names; a sentence that only schedules takes its surroundings'."""
    own_activity = find_activity(sentence)
    if own_activity is not None and not own_activity.is_generic:
        return own_activity
    extra_length = len(sentence) - (expression.end - expression.start)
    is_date_line = extra_length <= MAX_DATE_LINE_EXTRA_LENGTH and CONFIRMATION.search(document.text)
    proposes_venue = own_activity is None and "?" in sentence and find_venue(sentence)
    is_occasion = _UNNAMED_OCCASION.search(sentence) or proposes_venue
    if not (own_activity or is_date_line or is_occasion or _SCHEDULING.search(sentence)):
        return None
    preceding_text = document.text[
        max(0, sentence_start - PRECEDING_CONTEXT_LENGTH) : sentence_start
    ]
    surrounding_text = document.text if document.reference or is_date_line else preceding_text
    activity = find_activity(f"{document.subject}\n{surrounding_text}") or own_activity
    if is_occasion and (activity is None or activity.category is PlanCategory.MEETING):
        return Activity(PlanCategory.MEETING, "")
    return activity


def _find_arrival(
    document: Document, departure: TimeExpression, start: datetime
) -> datetime | None:
    later_clocks = (
        expression
        for expression in document.expressions
        if expression.start >= departure.end and expression.clock_time is not None
    )
    arrival = next(later_clocks, None)
    if arrival is None or not document.is_preceded_by(arrival.start, _ARRIVAL_PREFIX):
        return None
    end = resolve_times(document, arrival, arrival.day or start.date(), "")[0]
    return end if end > start else None
