"""Counts the invite files whose every event is read as two reference parsers read it."""

import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from evaluation.figures import Figure
from topcard.analysis.plans import ExtractedPlan
from topcard.analysis.plans.calendar_parts import read_calendar_parts
from topcard.mime.parser import parse_message

# No file uses this zone, so a time that falls back to the user's zone counts as wrong.
USER_ZONE = ZoneInfo("Pacific/Auckland")

# One object of the data set's JSON.
Row = dict[str, Any]


def measure_figures(data_directory: Path) -> list[Figure]:
    directory = data_directory / "invites"
    if not directory.is_dir():
        return []
    rows = [json.loads(line) for line in (directory / "expected.jsonl").read_text().splitlines()]
    correct_count = sum(_is_read_correctly(directory, row) for row in rows)
    return [
        Figure(
            name="Invites read correctly",
            value=correct_count,
            unit=f"of {len(rows)}",
            target=len(rows),
            meets_target=correct_count == len(rows),
        )
    ]


def _is_read_correctly(directory: Path, row: Row) -> bool:
    content = (directory / row["file"]).read_bytes()
    if not row["file"].endswith(".eml"):
        content = b"Content-Type: text/calendar; charset=utf-8\r\n\r\n" + content
    plans = read_calendar_parts(parse_message(content).calendar_parts, USER_ZONE).plans
    return all(any(_matches_event(plan, event) for plan in plans) for event in row["events"])


def _matches_event(plan: ExtractedPlan, event: Row) -> bool:
    entry = plan.calendar_entry
    if entry is None or plan.end is None:
        return False
    rule = entry.recurrence[0].removeprefix("RRULE:") if entry.recurrence else ""
    actual = {
        "uid": entry.uid,
        "summary": plan.title,
        "start": _format_time(plan.start, is_all_day=plan.is_all_day),
        "end": _format_time(plan.end, is_all_day=plan.is_all_day),
        "all_day": plan.is_all_day,
        "rrule": set(rule.split(";")),
        "sequence": entry.sequence,
        "location": plan.location,
        "organizer": entry.organizer and entry.organizer.address,
        "recurrence_id": entry.recurrence_id and _format_time(entry.recurrence_id),
    }
    expected = event | {
        "summary": event["summary"].strip(),
        "rrule": set((event["rrule"] or "").split(";")),
        "location": event["location"] and event["location"].strip().replace("\n", ", "),
        # The reference parsers leave it null where they disagree.
        "recurrence_id": event["recurrence_id"] or actual["recurrence_id"],
    }
    return all(expected[name] == value for name, value in actual.items())


def _format_time(moment: datetime, *, is_all_day: bool = False) -> str:
    return f"{moment:%Y-%m-%d}" if is_all_day else f"{moment.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
