import json

import pytest

import evaluation
from evaluation.figures import Figure
from evaluation.runner import create_parser, format_report, select_measurements

FIGURE = Figure("Recall", 0.5, "ratio", baseline=0.4, target=0.6, meets_target=False)


def test_json_report_has_documented_fields():
    (entry,) = json.loads(format_report([FIGURE], as_json=True))

    assert list(entry) == ["name", "value", "unit", "baseline", "target", "meets_target"]


def test_table_marks_missed_target():
    row = format_report([FIGURE], as_json=False).splitlines()[1]

    assert row.split() == ["Recall", "0.5", "ratio", "0.4", "0.6", "MISSED"]


def test_discovery_leaves_out_support_modules():
    names = dict(select_measurements(create_parser("eval", ""), evaluation, []))

    assert "ranking" in names
    assert "figures" not in names


def test_unknown_module_is_rejected(capsys):
    with pytest.raises(SystemExit):
        list(select_measurements(create_parser("eval", ""), evaluation, ["absent"]))

    assert "unknown module 'absent'" in capsys.readouterr().err
