from dataclasses import replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from topcard.google.calendar_interfaces import DeletedEvent, EventContent
from topcard.google.errors import PermissionDeniedError, TransientError
from topcard.google.interfaces import GMAIL_MODIFY_SCOPE

START = datetime(2027, 1, 13, 14, tzinfo=ZoneInfo("Europe/Paris"))
CONTENT = EventContent("Review", START, START + timedelta(hours=1), "Room 4B")
EVENT_ID = "abcde12345"


@pytest.fixture
def calendar(google, provider, mailbox):
    client = provider.get_calendar_client(google.issue_refresh_token(mailbox.address))
    client.insert_event(EVENT_ID, CONTENT)
    return client


def test_inserted_event_reads_back_unchanged(calendar):
    assert calendar.find_event(EVENT_ID).content == CONTENT


def test_unknown_event_is_none(calendar):
    assert calendar.find_event("fffff") is None


def test_repeated_insert_keeps_the_first_event(calendar):
    calendar.insert_event(EVENT_ID, replace(CONTENT, title="Other"))

    assert calendar.find_event(EVENT_ID).content.title == "Review"


def test_deleted_event_is_reported_by_id_and_by_uid(calendar, mailbox):
    uid = calendar.find_event(EVENT_ID).uid

    mailbox.calendar.delete_event(EVENT_ID)

    assert calendar.find_event(EVENT_ID) == DeletedEvent(EVENT_ID)
    assert calendar.find_event_by_uid(uid, None) == DeletedEvent(EVENT_ID)


def test_list_reads_every_page_and_expands_a_series(calendar, mailbox):
    calendar.insert_event("abcde6", replace(CONTENT, recurrence=("RRULE:FREQ=DAILY",)))
    mailbox.calendar.page_size = 2

    assert len(calendar.list_events(START, START + timedelta(days=4))) == 5


def test_update_can_make_an_event_all_day(calendar):
    all_day = replace(CONTENT, start=date(2027, 1, 13), end=date(2027, 1, 14))

    calendar.update_event(calendar.find_event(EVENT_ID), all_day)

    assert calendar.find_event(EVENT_ID).content == all_day


def test_update_of_an_event_edited_meanwhile_is_refused(calendar, mailbox):
    event = calendar.find_event(EVENT_ID)
    mailbox.calendar.edit_event(EVENT_ID, summary="Mine")

    with pytest.raises(TransientError):
        calendar.update_event(event, replace(CONTENT, title="Other"))


def test_grant_without_the_calendar_scope_is_denied(google, provider, mailbox):
    refresh_token = google.issue_refresh_token(mailbox.address, [GMAIL_MODIFY_SCOPE])

    with pytest.raises(PermissionDeniedError):
        provider.get_calendar_client(refresh_token).find_event(EVENT_ID)
