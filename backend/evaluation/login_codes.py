"""Accuracy of login code detection, on the rows with a 4 to 8 digit code or with none."""

from pathlib import Path

from pydantic import BaseModel

from evaluation.figures import Figure
from topcard.analysis.login_codes import find_login_code

BASELINE_COUNT = 160
TARGET_COUNT = 198


class Row(BaseModel):
    subject: str = ""
    text: str
    expected_code: str | None
    code_is_4_to_8_digits: bool | None = None


def measure_figures(data_directory: Path) -> list[Figure]:
    lines = (data_directory / "login_codes.jsonl").read_bytes().splitlines()
    rows = [Row.model_validate_json(line) for line in lines]
    results = [
        (find_login_code(row.subject, row.text), row.expected_code)
        for row in rows
        if row.expected_code is None or row.code_is_4_to_8_digits
    ]
    correct_count = sum(code == expected for code, expected in results)
    false_count = sum(code not in (None, expected) for code, expected in results)
    unit = f"of {len(results)}"
    is_met = correct_count >= TARGET_COUNT
    return [
        Figure("Login codes: correct", correct_count, unit, BASELINE_COUNT, TARGET_COUNT, is_met),
        Figure("Login codes: another number taken for a code", false_count, unit),
    ]
