"""Accuracy of the proposed due day. The rows are US English, so the zone is a US one."""

from datetime import date, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from evaluation.figures import Figure
from topcard.analysis.due_dates import find_due_date

BASELINE_COUNT = 50
TARGET_COUNT = 92
TIME_ZONE = ZoneInfo("America/New_York")


class Row(BaseModel):
    text: str
    reference_datetime: datetime
    expected_date: date | None


def measure_figures(data_directory: Path) -> list[Figure]:
    lines = (data_directory / "due_dates.jsonl").read_bytes().splitlines()
    rows = [Row.model_validate_json(line) for line in lines]
    correct_count = sum(_find_due_day(row) == row.expected_date for row in rows)
    unit = f"of {len(rows)}"
    is_met = correct_count >= TARGET_COUNT
    return [Figure("Due dates: correct", correct_count, unit, BASELINE_COUNT, TARGET_COUNT, is_met)]


def _find_due_day(row: Row) -> date | None:
    received_at = row.reference_datetime.replace(tzinfo=TIME_ZONE)
    due_date = find_due_date("", row.text, received_at, TIME_ZONE)
    return due_date.due_at.date() if due_date else None
