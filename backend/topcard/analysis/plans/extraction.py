"""Chooses the most reliable source of plans in an email."""

import re
from dataclasses import replace

from topcard.analysis.builtin.subjects import get_topic
from topcard.analysis.plans.calendar_parts import read_calendar_parts
from topcard.analysis.plans.prose.arrangements import find_arrangements
from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.flights import find_flights
from topcard.analysis.plans.prose.stays import find_stays
from topcard.analysis.plans.prose.wording import CONFIRMATION
from topcard.analysis.plans.reservations import read_reservations
from topcard.analysis.plans.types import MAX_PLANS_PER_MESSAGE, ExtractedPlan, normalize_field
from topcard.analysis.types import AnalysisInput

_BOOKING_UPDATE = re.compile(r"\byour (?:flight|trip|stay|table|train)\b|\bcancell?ed\b", re.I)


def extract_plans(analysis_input: AnalysisInput) -> tuple[ExtractedPlan, ...]:
    """Return the email's invites, or else its other plans that had not ended on receipt."""
    message, user_zone = analysis_input.message, analysis_input.time_zone
    calendar_plans = read_calendar_parts(message.calendar_parts, user_zone).plans
    plans = [plan for plan in calendar_plans if plan.is_invite]
    if not plans:
        candidates = (
            read_reservations(message.html or "", user_zone)
            or calendar_plans
            or _read_prose(analysis_input)
        )
        plans = [plan for plan in candidates if not _has_ended(plan, analysis_input)]
    titled_plans = [
        replace(
            plan,
            title=normalize_field(plan.title or get_topic(message.subject)),
            location=normalize_field(plan.location or "") or None,
        )
        for plan in plans
    ]
    # Markup repeats a leg for each passenger.
    unique_plans = {(plan.title, plan.start, plan.calendar_entry): plan for plan in titled_plans}
    return tuple(sorted(unique_plans.values(), key=lambda plan: plan.start)[:MAX_PLANS_PER_MESSAGE])


def _read_prose(analysis_input: AnalysisInput) -> list[ExtractedPlan]:
    message = analysis_input.message
    # A snippet may cut a time short, and a calendar reply only restates the user's own event.
    if not analysis_input.has_body or message.calendar_parts:
        return []
    document = Document(analysis_input)
    is_bulk = message.is_mailing_list or "CATEGORY_PROMOTIONS" in analysis_input.labels
    if is_bulk and not _is_personal_booking(document):
        return []
    return find_flights(document) + find_stays(document) or find_arrangements(document)


def _is_personal_booking(document: Document) -> bool:
    """Bulk headers also appear on confirmations, which say so in their subject."""
    return bool(
        CONFIRMATION.search(f"{document.subject} ") or _BOOKING_UPDATE.search(document.subject)
    )


def _has_ended(plan: ExtractedPlan, analysis_input: AnalysisInput) -> bool:
    is_recurring = plan.calendar_entry is not None and bool(plan.calendar_entry.recurrence)
    return not is_recurring and (plan.end or plan.start) < analysis_input.received_at
