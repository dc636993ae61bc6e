"""Reads a hotel stay from a confirmation that labels its check-in and check-out."""

import re
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from topcard.analysis.plans.airports import find_city_zone
from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.wording import CONFIRMATION, PROPER_NAME, find_address
from topcard.analysis.plans.titles import format_stay_title
from topcard.analysis.plans.types import ExtractedPlan, PlanCategory
from topcard.analysis.time_expressions import DayKind

MAX_LABEL_DISTANCE = 40
MAX_STAY_DURATION = timedelta(days=90)
DEFAULT_CHECK_OUT_TIME = time(11)

_LODGING = re.compile(r"\b(?:hotel|hostel|stay|nights?|room|apartment|guests?)\b", re.IGNORECASE)
_STAY_FROM = r"(?:stay|room)\b[^\n.\d]{0,60}? from"
_CHECK_IN = re.compile(rf"\b(?:check(?:ing)?[- ]?in|arriv(?:al|e|ing)|{_STAY_FROM})\b", re.I)
_CHECK_OUT = re.compile(rf"\b(?:check(?:ing)?[- ]?out|depart(?:ure|ing)?|{_STAY_FROM})\b", re.I)
_HOTEL_NAME = re.compile(
    rf"^(?i:hotel|property|accommodation)(?i: name)?: ?(\S.{{1,80}})"
    rf"|\b(?i:stay|staying|booking|reservation|room|confirmed|booked) at (?:the )?({PROPER_NAME})"
    rf"|\b(?i:choosing|staying with) (?:the )?({PROPER_NAME})|^((?:Hotel|Hostel) {PROPER_NAME})",
    re.MULTILINE,
)
_CITY = re.compile(rf"(?:\bin|,) (?:[\d-]{{4,8}} )?({PROPER_NAME})")


@dataclass(frozen=True, slots=True)
class _LabelledDay:
    day: date
    clock_time: time | None


def find_stays(document: Document) -> list[ExtractedPlan]:
    if not document.contains_any(
        "check-out", "check out", "checkout", "checking out", "depart", "your stay", "your room"
    ):
        return []
    is_booking = document.is_cancellation or CONFIRMATION.search(document.text)
    if not is_booking or not _LODGING.search(document.text):
        return []
    check_in = _find_labelled_day(document, _CHECK_IN)
    check_out = check_in and _find_labelled_day(document, _CHECK_OUT, after=check_in.day)
    if check_in is None or check_out is None or check_out.day - check_in.day > MAX_STAY_DURATION:
        return []
    name_match = _HOTEL_NAME.search(document.text)
    name = name_match[name_match.lastindex or 1] if name_match else document.sender_name
    address = find_address(document.text)
    name_line = document.text[name_match.start() :].partition("\n")[0] if name_match else ""
    city = _find_city(document, f"{address or ''}\n{document.subject}\n{name_line}")
    zone = find_city_zone(city or "", document.user_zone) or document.user_zone
    if check_in.clock_time is None:
        start = datetime.combine(check_in.day, time(), zone)
        end = datetime.combine(check_out.day + timedelta(days=1), time(), zone)
    else:
        start = datetime.combine(check_in.day, check_in.clock_time, zone)
        end = datetime.combine(check_out.day, check_out.clock_time or DEFAULT_CHECK_OUT_TIME, zone)
    return [
        ExtractedPlan(
            category=PlanCategory.HOTEL,
            title=format_stay_title(name),
            start=start,
            end=end,
            location=address or name or None,
            is_all_day=check_in.clock_time is None,
            reference=document.reference,
            start_city=city,
            end_city=city,
            is_cancelled=document.is_cancellation,
            # Without a city, the times may belong to another zone than the user's.
            is_certain=check_in.clock_time is not None and city is not None,
        )
    ]


def _find_labelled_day(
    document: Document, label: re.Pattern[str], after: date = date.min
) -> _LabelledDay | None:
    """Return the first date later than `after` that follows `label`, with the label's time."""
    day, clock_time = None, None
    for match in label.finditer(document.text):
        following = [entry for entry in document.expressions if entry.start >= match.end()][:3]
        if not following or following[0].start - match.end() > MAX_LABEL_DISTANCE:
            continue
        # A table row or a range puts the check-in date before the check-out date.
        first, *others = [
            entry for entry in following if not entry.day or entry.day > after
        ] or following
        line_end = document.find_sentence_span(first.start, first.end)[1]
        same_line_clocks = [
            entry for entry in others[:1] if not entry.day and entry.start < line_end
        ]
        if first.day_kind is DayKind.CALENDAR and first.day and first.day > after:
            day = day or first.day
        times = (
            entry.clock_time
            for entry in (first, *same_line_clocks)
            if not entry.is_time_approximate
        )
        clock_time = clock_time or next(filter(None, times), None)
    return _LabelledDay(day, clock_time) if day else None


def _find_city(document: Document, text: str) -> str | None:
    names = (match[1] for match in _CITY.finditer(text))
    return next((name for name in names if find_city_zone(name, document.user_zone)), None)
