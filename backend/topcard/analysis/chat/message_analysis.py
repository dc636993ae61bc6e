"""The single model call that classifies and summarises a message and reads its dates."""

import re
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from typing import Literal

from pydantic import Field, JsonValue

from topcard.analysis.builtin.phrasing import shorten_text
from topcard.analysis.chat.client import ChatClient, ModelOutput, truncate_text
from topcard.analysis.due_dates import DEFAULT_DUE_TIME
from topcard.analysis.language_model import MAX_SUMMARY_LENGTH, Analysis
from topcard.analysis.plans import ExtractedPlan, PlanCategory
from topcard.analysis.plans.types import normalize_field
from topcard.analysis.scoring import CLASS_MODEL_SCORES, CORRESPONDENT_MINIMUM_MODEL_SCORE, Priority
from topcard.analysis.types import AnalysisInput, DueDate
from topcard.mime.text import clean_text

MAX_BODY_BYTES = 6_000
MAX_HEADER_BYTES = 300
MAX_PLAN_COUNT = 4
MAX_DATE_HORIZON = timedelta(days=2 * 365)

INSTRUCTIONS = """\
You triage one email for its recipient.
priority: "high" if someone known needs something soon or the matter is urgent; "important" for \
personal requests, replies, invitations, bookings, bills and security alerts; "normal" for other \
personal mail, receipts and notifications; "low" for marketing and newsletters.
summary: one sentence of at most 20 words, in the email's language, that says what the email \
says and what it needs from the recipient ("you"), with the deadline if there is one. No \
greeting and no links. Use only facts from the email.
due_date (YYYY-MM-DD) and due_time (HH:MM): when the recipient must act, resolved from \
received_at. due_phrase: the exact words of the email that state it. Use null where not stated.
plans: meetings, reservations and flights that have a stated date and time, with start and end \
as local times (YYYY-MM-DDTHH:MM). Usually empty."""

_URL_PATTERN = re.compile(r"https?://|www\.", re.IGNORECASE)
_LOCAL_TIME_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}(:[0-9]{2})?$"


class PlanOutput(ModelOutput):
    category: Literal["meeting", "meal", "appointment", "flight", "hotel", "restaurant", "other"]
    title: str
    start: str = Field(pattern=_LOCAL_TIME_PATTERN)
    end: str | None = Field(pattern=_LOCAL_TIME_PATTERN)
    location: str | None


class MessageOutput(ModelOutput):
    priority: Literal["high", "important", "normal", "low"]
    summary: str
    due_date: date | None
    due_time: str | None = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    due_phrase: str | None
    plans: list[PlanOutput]


def refine_analysis(
    client: ChatClient, analysis_input: AnalysisInput, builtin: Analysis, *, is_personal: bool
) -> Analysis:
    """Replace each part of `builtin` for which the model gives a usable value."""
    output = client.request_output(INSTRUCTIONS, _build_data(analysis_input), MessageOutput)
    model_score = CLASS_MODEL_SCORES[Priority(output.priority)]
    if is_personal and analysis_input.correspondence.has_written_to_sender:
        model_score = max(model_score, CORRESPONDENT_MINIMUM_MODEL_SCORE)
    has_structured_plan = any(plan.calendar_entry or plan.is_certain for plan in builtin.plans)
    model_plans = () if has_structured_plan else _convert_plans(output, analysis_input)
    return replace(
        builtin,
        model_score=model_score,
        summary=clean_summary(output.summary, MAX_SUMMARY_LENGTH) or builtin.summary,
        due_date=_convert_due_date(output, analysis_input) or builtin.due_date,
        plans=model_plans or builtin.plans,
    )


def clean_summary(text: str, max_length: int) -> str | None:
    """Return `text` as one bounded line, or None if it has a link, which mail could plant."""
    if _URL_PATTERN.search(text):
        return None
    return shorten_text(" ".join(clean_text(text).split()), max_length)


def _build_data(analysis_input: AnalysisInput) -> dict[str, JsonValue]:
    message = analysis_input.message
    received_at = analysis_input.received_at.astimezone(analysis_input.time_zone)
    return {
        "received_at": f"{received_at:%A %Y-%m-%dT%H:%M}",
        "recipient_name": truncate_text(analysis_input.user_name, MAX_HEADER_BYTES),
        "recipient_has_written_to_sender": analysis_input.correspondence.has_written_to_sender,
        "recipient_count": len(message.to) + len(message.cc),
        "sender_name": truncate_text(message.sender.name, MAX_HEADER_BYTES),
        "sender_address": truncate_text(message.sender.address, MAX_HEADER_BYTES),
        "subject": truncate_text(message.subject, MAX_HEADER_BYTES),
        "body": truncate_text(message.new_text, MAX_BODY_BYTES),
    }


def _convert_due_date(output: MessageOutput, analysis_input: AnalysisInput) -> DueDate | None:
    """Accept a date only with a phrase that the email really contains."""
    message = analysis_input.message
    phrase = normalize_field(output.due_phrase or "")
    source_text = " ".join(f"{message.subject} {message.new_text[:MAX_BODY_BYTES]}".split())
    if not output.due_date or not phrase or phrase.casefold() not in source_text.casefold():
        return None
    due_time = time.fromisoformat(output.due_time) if output.due_time else DEFAULT_DUE_TIME
    due_at = datetime.combine(output.due_date, due_time, analysis_input.time_zone)
    return DueDate(due_at, phrase) if _is_upcoming(due_at, analysis_input) else None


def _convert_plans(
    output: MessageOutput, analysis_input: AnalysisInput
) -> tuple[ExtractedPlan, ...]:
    plans = []
    for index, plan in enumerate(output.plans[:MAX_PLAN_COUNT]):
        start = _parse_upcoming_time(plan.start, analysis_input)
        end = _parse_upcoming_time(plan.end, analysis_input) if plan.end else None
        if start and (title := normalize_field(plan.title)):
            plans.append(
                ExtractedPlan(
                    category=PlanCategory(plan.category),
                    title=title,
                    start=start,
                    end=end if end and end > start else None,
                    location=normalize_field(plan.location or "") or None,
                    leg=str(index) if index else "",
                )
            )
    return tuple(plans)


def _parse_upcoming_time(text: str, analysis_input: AnalysisInput) -> datetime | None:
    try:
        value = datetime.fromisoformat(text).replace(tzinfo=analysis_input.time_zone)
    except ValueError:
        return None
    return value if _is_upcoming(value, analysis_input) else None


def _is_upcoming(value: datetime, analysis_input: AnalysisInput) -> bool:
    received_date = analysis_input.received_at.astimezone(analysis_input.time_zone).date()
    return timedelta(0) <= value.date() - received_date <= MAX_DATE_HORIZON
