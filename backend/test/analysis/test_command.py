import json
from datetime import UTC, datetime

import pytest

from test.factories.analysis import LIST_HEADERS
from test.factories.mail import build_attachment, build_email
from test.factories.plans import build_calendar, build_calendar_attachment
from topcard.analysis.__main__ import main


@pytest.fixture
def write_email(tmp_path):
    def write_file(**fields):
        path = tmp_path / "message.eml"
        path.write_bytes(build_email(**fields))
        return str(path)

    return write_file


def test_prints_documented_fields(write_email, capsys):
    text = "Could you sign the lease by Thursday?"
    main([write_email(subject="Lease", text=text, attachments=[build_attachment()])])

    assert json.loads(capsys.readouterr().out) == {
        "subject": "Lease",
        "sender_address": "maya@example.com",
        "body_text": text,
        "attachment_names": ["report.pdf"],
        "summary": "Maya asks you to sign the lease by Thursday.",
        "priority": "important",
        "login_code": None,
        "due_date": "2027-01-14",
        "unsubscribe_url": None,
        "plans": [],
    }


def test_prints_unsubscribe_url(write_email, capsys):
    main([write_email(headers=LIST_HEADERS)])

    report = json.loads(capsys.readouterr().out)
    assert report["unsubscribe_url"] == "https://news.example/unsubscribe"


def test_prints_invite_as_plan(write_email, capsys):
    invite = build_calendar_attachment(build_calendar())
    main([write_email(attachments=[invite])])

    assert json.loads(capsys.readouterr().out)["plans"] == [
        {
            "kind": "meeting",
            "title": "Design review",
            "start": "2027-01-13T19:00:00+00:00",
            "end": "2027-01-13T19:45:00+00:00",
            "location": "Room 4B",
        }
    ]


def test_time_zone_decides_relative_date(write_email, capsys):
    path = write_email(text="Please reply by tomorrow.", date=datetime(2027, 1, 11, 20, tzinfo=UTC))
    main(["--timezone", "Asia/Tokyo", path])

    assert json.loads(capsys.readouterr().out)["due_date"] == "2027-01-13"


@pytest.mark.parametrize("name", ["Mars/Olympus", "", "Europe"])
def test_unknown_time_zone_is_rejected(write_email, capsys, name):
    with pytest.raises(SystemExit):
        main(["--timezone", name, write_email()])

    assert "is not an IANA time zone" in capsys.readouterr().err


def test_missing_file_is_reported_and_others_are_printed(write_email, tmp_path, capsys):
    exit_status = main([str(tmp_path / "absent.eml"), write_email()])

    output = capsys.readouterr()
    assert exit_status == 1
    assert "absent.eml" in output.err
    assert len(output.out.splitlines()) == 1
