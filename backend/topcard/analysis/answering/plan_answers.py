"""Answers when, where and booking reference questions from extracted plans."""

import re
from datetime import datetime, timedelta

from topcard.analysis.answering.evidence import collect_header_stems, is_on_topic, list_plan_words
from topcard.analysis.answering.times import format_time
from topcard.analysis.answering.types import (
    MAX_CITATION_COUNT,
    Answer,
    AnswerInput,
    AnswerKind,
    AnswerTime,
)
from topcard.analysis.answering.words import collect_stems
from topcard.analysis.plans import ExtractedPlan, PlanCategory, PlanKind

_RETURN_PATTERN = re.compile(r"\b(?:back|home|return\w*)\b", re.IGNORECASE)
_END_PATTERN = re.compile(r"\b(?:check.?out|ends?|finish\w*|over)\b", re.IGNORECASE)
_ARRIVAL_PATTERN = re.compile(r"\b(?:land\w*|arriv\w*|get (?:in|to))\b", re.IGNORECASE)
_BOOKING_REFERENCE_PATTERN = re.compile(
    r"\b(?:reference|confirmation|(?:booking|reservation) (?:number|code))\b", re.IGNORECASE
)
_FLIGHT_NUMBER_PATTERN = re.compile(r"\bflight number\b", re.IGNORECASE)


def answer_from_plans(answer_input: AnswerInput) -> Answer | None:
    plans = [
        plan
        for source in answer_input.sources
        for plan in source.plans
        if is_on_topic(
            answer_input, _collect_plan_stems(answer_input, plan) | collect_header_stems(source)
        )
    ]
    if not plans:
        return None
    plan = min(plans, key=lambda candidate: _compute_sort_key(answer_input, candidate, plans))
    sources = answer_input.sources
    indexes = [index for index, source in enumerate(sources) if plan in source.plans]
    indexes.sort(key=lambda index: sources[index].received_at, reverse=True)
    return _build_answer(answer_input, plan, tuple(indexes[:MAX_CITATION_COUNT]))


def _collect_plan_stems(answer_input: AnswerInput, plan: ExtractedPlan) -> frozenset[str]:
    day_count = (plan.start.date() - answer_input.now.astimezone(plan.start.tzinfo).date()).days
    relative_day = {0: "today tonight", 1: "tomorrow"}.get(day_count, "")
    booking_words = "booking" if plan.reference else ""
    stay_words = "check checkin checkout" if plan.category == PlanCategory.HOTEL else ""
    return collect_stems(
        f"{list_plan_words(plan)} {plan.start:%A %B} {relative_day} {booking_words} {stay_words}"
    )


def _compute_sort_key(
    answer_input: AnswerInput, plan: ExtractedPlan, plans: list[ExtractedPlan]
) -> tuple[bool, bool, bool, timedelta]:
    """Prefer the direction asked for, the question's tense, a plan that stands, and the nearest."""
    question = answer_input.question
    is_over = (plan.end or plan.start) < answer_input.now
    return (
        not _matches_direction(question.text, plan, plans),
        is_over != question.is_past_tense,
        plan.is_cancelled,
        abs(plan.start - answer_input.now),
    )


def _matches_direction(text: str, plan: ExtractedPlan, plans: list[ExtractedPlan]) -> bool:
    if plan.start_city and f"to {plan.start_city}".casefold() in text.casefold():
        return False
    if plan.end_city and f"from {plan.end_city}".casefold() in text.casefold():
        return False
    is_return = any(
        other.start < plan.start and other.reference == plan.reference for other in plans
    )
    return is_return or not _RETURN_PATTERN.search(text)


def _build_answer(
    answer_input: AnswerInput, plan: ExtractedPlan, source_indexes: tuple[int, ...]
) -> Answer | None:
    question = answer_input.question
    answer_time = None
    headline = None
    if question.kind == AnswerKind.TIME and (at := _choose_time(question.text, plan)):
        # A meeting's zone is its organiser's, whereas a booking's is that of the place.
        is_in_user_zone = plan.kind == PlanKind.MEETING or str(at.tzinfo) == "UTC"
        zone = answer_input.time_zone if is_in_user_zone and not plan.is_all_day else at.tzinfo
        answer_time = AnswerTime(at, str(zone), has_clock_time=not plan.is_all_day)
        headline = format_time(answer_time)
    elif question.kind == AnswerKind.LOCATION:
        headline = plan.location
    elif _FLIGHT_NUMBER_PATTERN.search(question.text):
        headline = plan.flight_number
    elif _BOOKING_REFERENCE_PATTERN.search(question.text):
        headline = plan.reference
    if headline is None:
        return None
    text = _describe_plan(plan, omitted_value=headline)
    if plan.is_cancelled and question.kind != AnswerKind.REFERENCE:
        return Answer("Cancelled", text, source_indexes)
    return Answer(headline, text, source_indexes, answer_time)


def _choose_time(text: str, plan: ExtractedPlan) -> datetime | None:
    is_journey = plan.category in (PlanCategory.FLIGHT, PlanCategory.TRAIN, PlanCategory.BUS)
    if not (_END_PATTERN.search(text) or (is_journey and _ARRIVAL_PATTERN.search(text))):
        return plan.start
    # An all-day plan's end is the midnight after its last day.
    return plan.end - timedelta(days=1) if plan.end and plan.is_all_day else plan.end


def _describe_plan(plan: ExtractedPlan, omitted_value: str) -> str:
    parts = [plan.title]
    if plan.flight_number and plan.start_city and plan.end_city:
        parts = [f"Flight {plan.flight_number} from {plan.start_city} to {plan.end_city}"]
    elif plan.location and plan.location != omitted_value:
        parts += [part for part in plan.location.split(", ") if part not in plan.title]
    if plan.reference and plan.reference != omitted_value:
        parts.append(f"booking reference {plan.reference}")
    return f"{', '.join(parts)}."
