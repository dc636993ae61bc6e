"""Reads flights from confirmations that are written as sentences, labelled lines or tables."""

import re
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.routes import RouteEnd, find_route, has_airport_codes
from topcard.analysis.plans.prose.wording import SUPERSEDED_TIME_PREFIX
from topcard.analysis.plans.titles import format_flight_title
from topcard.analysis.plans.types import MAX_PLANS_PER_MESSAGE, ExtractedPlan, PlanCategory
from topcard.analysis.time_expressions import DayKind, TimeExpression

MAX_SEGMENT_LENGTH = 600
MAX_HEADING_LENGTH = 160

_FLIGHT_NUMBER = re.compile(
    r"\b(?P<airline>(?![AP]M|NO|ID|AT|ON|TO|OF|IN|KG|PC)[A-Z]{2}|(?:[A-Z]\d|\d[A-Z])(?= |\d{3}))"
    r" ?(?P<number>\d{1,4})\b(?![:./-]\d)"
    r"|\b(?i:flight(?: #| no\.?| number)?:?) ?(?P<bare_number>\d{2,4})\b"
    r"(?![:./-]\d| of| [A-Z][a-z]{2})"
)
_OTHER_NUMBER_PREFIX = re.compile(
    r"\b(?:operated (?:by|as)|gate|seat|terminal|ref\w*|code|confirmation|booking)\b[^\n.]{0,3}\Z"
    r"|\boperated by\b[^\n]{0,45}\Z",
    re.IGNORECASE,
)
_OTHER_TIME_PREFIX = re.compile(
    r"\b(?:boarding|check[- ]?in|gate|bag(?:gage)? drop|duration|(?:flight|travel) time|layover"
    r"|issued|booked on|date of \w+)\b(?:(?!depart|leav|arriv|flight)[^\n.]){0,25}\Z",
    re.IGNORECASE,
)
_TERMINAL = re.compile(r"\bTerminal:? ([A-Z0-9]{1,2})\b")


@dataclass(frozen=True, slots=True)
class _Segment:
    flight_number: str
    start: int
    end: int


def find_flight_numbers(document: Document) -> list[str]:
    if not document.contains_any("flight"):
        return []
    return list(dict.fromkeys(segment.flight_number for segment in _find_mentions(document)))


def find_flights(document: Document) -> list[ExtractedPlan]:
    # Trains have such numbers too, so a text that never says "flight" must give airport codes.
    if not document.contains_any("flight", "boarding pass") and not (
        document.contains_any("depart") and has_airport_codes(document.text)
    ):
        return []
    plans_by_key: dict[tuple[str | None, date], ExtractedPlan] = {}
    for segment in _split_into_segments(document):
        if plan := _read_segment(document, segment):
            # The subject or an introduction may state a leg that the itinerary repeats in full.
            key = (plan.flight_number, plan.start.date())
            plans_by_key[key] = max(plans_by_key.get(key, plan), plan, key=_count_details)
    return list(plans_by_key.values())


def _count_details(plan: ExtractedPlan) -> int:
    return sum(map(bool, (plan.end, plan.start_city, plan.end_city, plan.location)))


def _find_mentions(document: Document) -> list[_Segment]:
    """Return the span of each line or sentence that names a flight number."""
    mentions: list[_Segment] = []
    for match in _FLIGHT_NUMBER.finditer(document.text):
        if len(mentions) > 2 * MAX_PLANS_PER_MESSAGE:
            break
        if document.is_preceded_by(match.start(), _OTHER_NUMBER_PREFIX):
            continue
        start, end = document.find_sentence_span(match.start(), match.end())
        if mentions and start <= mentions[-1].start:
            start = match.start()
        number = match["bare_number"] or f"{match['airline']} {match['number']}"
        mentions.append(_Segment(number, start, end))
    return mentions


def _split_into_segments(document: Document) -> list[_Segment]:
    """Give each flight number the text up to the next one, or that since the previous one."""
    mentions = _find_mentions(document)
    if not mentions:
        return []
    next_starts = [mention.start for mention in mentions[1:]] + [len(document.text)]
    following = [
        _Segment(mention.flight_number, mention.start, min(end, mention.start + MAX_SEGMENT_LENGTH))
        for mention, end in zip(mentions, next_starts, strict=True)
    ]
    previous_ends = [0] + [mention.end for mention in mentions[:-1]]
    preceding = [
        _Segment(mention.flight_number, max(start, mention.end - MAX_SEGMENT_LENGTH), mention.end)
        for mention, start in zip(mentions, previous_ends, strict=True)
    ]
    return max(
        following,
        preceding,
        key=lambda segments: sum(bool(_find_clocks(document, segment)) for segment in segments),
    )


def _find_clocks(document: Document, segment: _Segment) -> list[TimeExpression]:
    return [
        expression
        for expression in document.expressions
        if segment.start <= expression.start < segment.end
        and expression.clock_time is not None
        and not expression.is_time_approximate
        and not document.is_preceded_by(expression.start, _OTHER_TIME_PREFIX)
        and not document.is_preceded_by(expression.start, SUPERSEDED_TIME_PREFIX)
    ]


def _find_departure_day(
    document: Document, segment: _Segment, clock: TimeExpression
) -> TimeExpression | None:
    """Return the closest day before `clock`, or else the segment's first day after it."""
    days = [
        expression
        for expression in document.expressions
        if expression.day is not None
        and expression.day_kind is not DayKind.PERIOD
        and segment.start - MAX_HEADING_LENGTH <= expression.start < segment.end
    ]
    earlier_days = [day for day in days if day.start <= clock.start]
    own_days = [day for day in days if day.start >= segment.start]
    if earlier_days and (earlier_days[-1].start >= segment.start or not own_days):
        return earlier_days[-1]
    if earlier_days and len(_find_clocks(document, segment)) > 1:
        return earlier_days[-1]
    return own_days[0] if own_days else None


def _read_segment(document: Document, segment: _Segment) -> ExtractedPlan | None:
    clocks = _find_clocks(document, segment)
    if not clocks or clocks[0].clock_time is None:
        return None
    day = _find_departure_day(document, segment, clocks[0])
    if day is None or day.day is None:
        return None
    passage = document.text[segment.start : segment.end]
    origin, destination = find_route(passage, document.user_zone)
    if not (origin.city and destination.city):
        heading = document.text[max(0, segment.start - MAX_HEADING_LENGTH) : segment.start]
        wider_origin, wider_destination = find_route(heading + passage, document.user_zone)
        origin = origin if origin.city else wider_origin
        destination = destination if destination.city else wider_destination
    if origin.city and origin.city == destination.city:
        destination = RouteEnd()
    start = datetime.combine(day.day, clocks[0].clock_time, origin.zone or document.user_zone)
    terminal = _TERMINAL.search(document.text, segment.start, (clocks[1:] or clocks)[0].start)
    return ExtractedPlan(
        category=PlanCategory.FLIGHT,
        title=format_flight_title(segment.flight_number, origin.city, destination.city),
        start=start,
        end=_find_arrival(clocks, start, destination),
        location=_format_location(origin, terminal[1] if terminal else None),
        reference=document.reference,
        leg=f"{origin.key}-{destination.key}" if origin.key else segment.flight_number,
        flight_number=segment.flight_number,
        start_city=origin.city or None,
        end_city=destination.city or None,
        is_cancelled=document.is_cancellation,
        is_certain=bool(document.reference and origin.zone) and day.day_kind is DayKind.CALENDAR,
    )


def _find_arrival(
    clocks: list[TimeExpression], start: datetime, destination: RouteEnd
) -> datetime | None:
    arrival_time = clocks[0].end_time or (clocks[1].clock_time if len(clocks) > 1 else None)
    if arrival_time is None or destination.zone is None:
        return None
    # The first such local time after departure also covers flights across the date line.
    day = start.astimezone(destination.zone).date()
    arrival = datetime.combine(day, arrival_time, destination.zone)
    return arrival if arrival > start else arrival + timedelta(days=1)


def _format_location(origin: RouteEnd, terminal: str | None) -> str | None:
    if origin.airport is None:
        return None
    return f"{origin.airport.name}, Terminal {terminal}" if terminal else origin.airport.name
