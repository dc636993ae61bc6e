import json
import logging

from topcard.logs import JsonFormatter


def test_exception_is_logged_by_type_without_its_message():
    error = ValueError("482913 is your code")
    record = logging.makeLogRecord({"msg": "Failed.", "exc_info": (ValueError, error, None)})

    line = JsonFormatter().format(record)

    assert json.loads(line)["exception"] == "ValueError"
    assert "482913" not in line
