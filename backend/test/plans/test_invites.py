from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from icalendar import Calendar

from test.factories.mail import build_email
from test.factories.plans import build_calendar, build_calendar_attachment
from topcard.mime.parser import parse_message

START = datetime(2027, 1, 13, 19, tzinfo=UTC)
END = START + timedelta(minutes=45)
MOVED_LINES = ["DTSTART:20270114T190000Z", "DTEND:20270114T194500Z"]


@pytest.fixture
def plan_id(receive_invite, list_plans):
    receive_invite()
    return list_plans()[0]["id"]


def get_responses(event):
    return {entry["email"]: entry["responseStatus"] for entry in event["attendees"]}


def check_calendar(user, plan_id):
    return user.get_json(f"/plans/{plan_id}/calendar")


def test_rsvp_changes_only_the_own_response(user, plan_id, invited_event, calendar):
    user.apply_action("rsvp", plan_id=plan_id, response="tentative")

    assert get_responses(calendar.list_events()[0]) == {
        "alex@example.com": "tentative",
        "tom@example.com": "accepted",
    }


def test_google_tells_the_organizer_of_its_own_event(user, plan_id, invited_event, calendar):
    user.apply_action("rsvp", plan_id=plan_id, response="accepted")

    assert calendar.notified_event_ids == [invited_event["id"]]
    assert user.mailbox.sent_messages == []


def test_repeated_rsvp_does_not_undo_a_later_one(user, plan_id, invited_event, calendar):
    action_id = user.apply_action("rsvp", plan_id=plan_id, response="accepted")
    user.apply_action("rsvp", plan_id=plan_id, response="declined")

    user.apply_action("rsvp", id=action_id, plan_id=plan_id, response="accepted")

    assert get_responses(calendar.list_events()[0])["alex@example.com"] == "declined"


def test_rsvp_imports_an_invite_that_is_not_on_the_calendar(user, plan_id, calendar):
    user.apply_action("rsvp", plan_id=plan_id, response="accepted")

    [event] = calendar.list_events()
    assert event["iCalUID"] == "review@example.com"
    assert get_responses(event) == {"alex@example.com": "accepted"}


def test_rsvp_to_an_imported_invite_emails_the_organizer(user, plan_id):
    user.apply_action("rsvp", plan_id=plan_id, response="tentative")

    [reply] = [parse_message(message.content) for message in user.mailbox.sent_messages]
    calendar_reply = Calendar.from_ical(reply.calendar_parts[0])
    assert (reply.to[0].address, calendar_reply["METHOD"]) == ("maya@example.com", "REPLY")
    assert calendar_reply.events[0]["ATTENDEE"].params["PARTSTAT"] == "TENTATIVE"


@pytest.mark.parametrize("method", ["events.import", "messages.send"])
def test_retry_after_a_lost_response_sends_one_reply(user, plan_id, calendar, method):
    action = {"id": str(uuid4()), "plan_id": plan_id, "response": "accepted"}
    user.mailbox.inject_fault(method, 503, is_applied=True)
    user.post_action("rsvp", **action)

    user.apply_action("rsvp", **action)

    assert (len(calendar.list_events()), len(user.mailbox.sent_messages)) == (1, 1)


def test_add_to_calendar_sends_no_reply(user, plan_id, calendar):
    user.apply_action("add_plan", plan_id=plan_id)

    assert (len(calendar.list_events()), user.mailbox.sent_messages) == (1, [])


def test_rsvp_to_one_occurrence_leaves_the_series(user, receive_invite, invited_event, calendar):
    series = calendar.edit_event(
        invited_event["id"],
        start={"dateTime": START.isoformat(), "timeZone": "UTC"},
        recurrence=["RRULE:FREQ=WEEKLY"],
    )
    message = receive_invite(lines=["RECURRENCE-ID:20270120T190000Z", "DTSTART:20270120T190000Z"])

    user.apply_action("rsvp", plan_id=user.get_card(message)["plans"][0]["id"], response="declined")

    unchanged_series, occurrence = calendar.list_events()
    assert unchanged_series == series
    assert get_responses(occurrence)["alex@example.com"] == "declined"


def test_rsvp_to_an_occurrence_of_an_imported_series_is_emailed(user, receive_invite, list_plans):
    receive_invite(lines=["DTSTART:20270113T190000Z", "RRULE:FREQ=WEEKLY"])
    user.apply_action("add_plan", plan_id=list_plans()[0]["id"])
    receive_invite(lines=["RECURRENCE-ID:20270120T190000Z", "DTSTART:20270120T200000Z"])

    user.apply_action("rsvp", plan_id=list_plans()[1]["id"], response="accepted")

    [message] = user.mailbox.sent_messages
    assert "RECURRENCE-ID:20270120T190000Z" in parse_message(message.content).calendar_parts[0]


def test_recurring_invite_shows_its_next_occurrence(receive_invite, list_plans):
    receive_invite(lines=["DTSTART:20261202T190000Z", "RRULE:FREQ=WEEKLY;INTERVAL=2"])

    [plan] = list_plans()
    assert plan["start"]["at"] == "2027-01-13T19:00:00Z"
    assert plan["recurrence"] == {"frequency": "weekly", "interval": 2}


def test_all_day_invite_is_imported_with_dates(user, receive_invite, calendar, list_plans):
    receive_invite(lines=["DTSTART;VALUE=DATE:20270120"])

    user.apply_action("add_plan", plan_id=list_plans()[0]["id"])

    [event] = calendar.list_events()
    assert (event["start"], event["end"]) == ({"date": "2027-01-20"}, {"date": "2027-01-21"})


def test_moved_invite_asks_for_a_new_response(user, plan_id, receive_invite, list_plans):
    user.apply_action("rsvp", plan_id=plan_id, response="declined")

    receive_invite(sequence=1, lines=MOVED_LINES)

    [plan] = list_plans()
    assert (plan["version"], plan["invite"]["response"]) == (2, "needs_action")


def test_lower_sequence_arriving_late_changes_nothing(receive_invite, list_plans):
    receive_invite(sequence=1, lines=MOVED_LINES)

    receive_invite(sequence=0)

    assert [plan["start"]["at"] for plan in list_plans()] == ["2027-01-14T19:00:00Z"]


def test_unverified_high_sequence_does_not_block_the_organizer(receive_invite, list_plans):
    receive_invite(is_authenticated=False, sequence=99)

    receive_invite(lines=MOVED_LINES)

    assert [plan["start"]["at"] for plan in list_plans()] == ["2027-01-14T19:00:00Z"]


def test_cancelled_invite_takes_no_rsvp(user, plan_id, receive_invite):
    receive_invite(method="CANCEL", sequence=1)

    response = user.post_action("rsvp", plan_id=plan_id, response="accepted")

    assert response.json()["code"] == "plan_cancelled"


def test_invite_cannot_answer_the_event_of_another_organizer(
    user, plan_id, invited_event, calendar
):
    calendar.edit_event(invited_event["id"], organizer={"email": "tom@example.com"})

    response = user.post_action("rsvp", plan_id=plan_id, response="declined")

    assert response.json()["code"] == "invite_mismatch"


def test_response_given_in_another_app_is_shown(user, plan_id, invited_event, calendar):
    attendees = [{"email": "alex@example.com", "responseStatus": "accepted"}]
    calendar.edit_event(invited_event["id"], attendees=attendees)

    assert check_calendar(user, plan_id)["plan"]["invite"]["response"] == "accepted"


def test_only_other_busy_events_clash(user, plan_id, invited_event, calendar):
    declined = [{"email": "alex@example.com", "responseStatus": "declined"}]
    calendar.add_event("Hiring sync", START + timedelta(minutes=30), END + timedelta(minutes=30))
    calendar.add_event("Directly after", END, END + timedelta(hours=1))
    calendar.add_event("Free", START, END, transparency="transparent")
    calendar.add_event("Declined", START, END, attendees=declined)
    calendar.add_event("All day", date(2027, 1, 13), date(2027, 1, 14))

    assert [clash["title"] for clash in check_calendar(user, plan_id)["clashes"]] == ["Hiring sync"]


def test_malformed_invite_still_shows_its_email(user):
    attachment = build_calendar_attachment("BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:soon")

    card = user.get_card(user.receive_email(subject="Planning", attachments=[attachment]))

    assert (card["subject"], card["plans"], card["has_malformed_invite"]) == ("Planning", [], True)


def test_invite_to_an_alias_is_imported_and_answered_from_the_alias(server, google):
    mailbox = google.add_mailbox("sam@example.org", aliases=["team@work.example"])
    invite = build_calendar_attachment(build_calendar(attendee="team@work.example"))
    mailbox.deliver_message(build_email(to="team@work.example", attachments=[invite]))
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    user.apply_action(
        "rsvp", plan_id=user.get_json("/plans")["plans"][0]["id"], response="accepted"
    )

    assert get_responses(mailbox.calendar.list_events()[0]) == {"sam@example.org": "accepted"}
    assert "team@work.example" in mailbox.sent_messages[0].get_header("from")


def test_change_to_an_imported_invite_moves_its_copy_and_keeps_its_color(
    user, plan_id, receive_invite, calendar
):
    user.apply_action("add_plan", plan_id=plan_id)
    calendar.edit_event(calendar.list_events()[0]["id"], colorId="5")
    receive_invite(lines=MOVED_LINES, sequence=1)

    user.apply_action("add_plan", plan_id=plan_id)

    [event] = calendar.list_events()
    assert (event["start"]["dateTime"], event["colorId"]) == ("2027-01-14T19:00:00+00:00", "5")
