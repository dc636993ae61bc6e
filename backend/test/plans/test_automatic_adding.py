from datetime import UTC, datetime, timedelta

import pytest

from test.factories.plans import build_flight_reservation

LATER_FLIGHT = build_flight_reservation(departure="2027-01-22T20:15:00-05:00")
LATER_START = "2027-01-22T20:15:00-05:00"
EDITED_START = {"dateTime": "2027-01-22T16:00:00-05:00"}


@pytest.fixture(autouse=True)
def enable_automatic_adding(user):
    user.update_preferences(auto_calendar=True)


@pytest.fixture
def event_id(receive_booking, calendar):
    receive_booking()
    return calendar.list_events()[0]["id"]


def list_plan_notifications(user):
    notifications = user.get_json("/notifications")["notifications"]
    return [notification for notification in notifications if notification["kind"] == "plan"]


def test_two_legs_with_one_reference_make_two_events(receive_booking, calendar):
    return_flight = build_flight_reservation(
        number="483", origin="LIS", destination="BOS", departure="2027-01-28T11:20", arrival=""
    )

    receive_booking(build_flight_reservation(), return_flight)

    assert [event["summary"] for event in calendar.list_events()] == [
        "NW 482 Boston → Lisbon",
        "NW 483 Lisbon → Boston",
    ]


@pytest.mark.parametrize(
    "email_fields",
    [
        {"is_authenticated": False},
        {"labels": {"INBOX", "CATEGORY_PROMOTIONS"}, "subject": "Your booking"},
    ],
    ids=["unauthenticated", "promotions"],
)
def test_untrusted_booking_stays_a_suggestion(receive_booking, list_plans, email_fields):
    receive_booking(**email_fields)

    assert [plan["status"] for plan in list_plans()] == ["pending"]


def test_proposal_in_prose_stays_a_suggestion(receive_verified_email, list_plans):
    receive_verified_email(text="How about dinner on Friday at 7 pm?")

    assert [plan["status"] for plan in list_plans()] == ["pending"]


def test_enabling_adds_the_plans_found_earlier(user, server, receive_booking, calendar):
    user.update_preferences(auto_calendar=False)
    receive_booking()

    user.update_preferences(auto_calendar=True)
    server.run_jobs()

    assert len(calendar.list_events()) == 1


def test_change_updates_the_same_event(event_id, receive_booking, calendar):
    receive_booking(LATER_FLIGHT)

    [event] = calendar.list_events()
    assert (event["id"], event["start"]["dateTime"]) == (event_id, LATER_START)


def test_change_tells_the_user_the_old_and_the_new_time(user, event_id, receive_booking):
    receive_booking(LATER_FLIGHT)

    [notification] = list_plan_notifications(user)
    assert notification["body"] == (
        "Now Fri 22 Jan, 20:15 Boston time, instead of Fri 22 Jan, 18:05 Boston time. "
        "Your calendar is up to date."
    )


def test_another_sender_quoting_the_reference_changes_no_event(event_id, receive_booking, calendar):
    events = calendar.list_events()

    receive_booking(LATER_FLIGHT, sender="trips@other.example")

    assert calendar.list_events() == events


def test_change_keeps_the_title_that_the_user_wrote(event_id, receive_booking, calendar):
    calendar.edit_event(event_id, summary="Holiday!")

    receive_booking(LATER_FLIGHT)

    [event] = calendar.list_events()
    assert (event["summary"], event["start"]["dateTime"]) == ("Holiday!", LATER_START)


def test_change_keeps_the_time_that_the_user_set(event_id, receive_booking, calendar, list_plans):
    calendar.edit_event(event_id, start=EDITED_START)

    receive_booking(LATER_FLIGHT)

    assert calendar.list_events()[0]["start"] == EDITED_START
    assert list_plans()[0]["has_kept_event"]


def test_user_can_still_apply_a_change_over_their_edit(
    user, event_id, receive_booking, calendar, list_plans
):
    calendar.edit_event(event_id, start=EDITED_START)
    receive_booking(LATER_FLIGHT)

    user.apply_action("add_plan", plan_id=list_plans()[0]["id"])

    assert calendar.list_events()[0]["start"]["dateTime"] == LATER_START


def test_change_does_not_restore_a_deleted_event(event_id, receive_booking, calendar, list_plans):
    calendar.delete_event(event_id)

    receive_booking(LATER_FLIGHT)

    assert (calendar.list_events(), list_plans()) == ([], [])


def test_change_leaves_the_event_of_google_alone(receive_booking, calendar):
    start = datetime(2027, 1, 22, 23, 5, tzinfo=UTC)
    event = calendar.add_event("Flight", start, start + timedelta(hours=6), eventType="fromGmail")
    receive_booking()

    receive_booking(LATER_FLIGHT)

    assert calendar.list_events() == [event]


def test_cancellation_flags_the_event_and_keeps_it(event_id, receive_booking, calendar, list_plans):
    receive_booking(build_flight_reservation(status="Cancelled"))

    assert [event["summary"] for event in calendar.list_events()] == [
        "Cancelled: NW 482 Boston → Lisbon"
    ]
    assert list_plans()[0]["is_cancelled"]


def test_outage_delays_the_event_without_losing_it(user, server, receive_booking, calendar, clock):
    user.mailbox.inject_fault("events.insert", 503)
    receive_booking()
    assert calendar.list_events() == []

    clock.advance_time(timedelta(minutes=1))
    server.run_jobs()

    assert len(calendar.list_events()) == 1


def test_invite_is_imported_without_answering_it(user, receive_invite, calendar):
    receive_invite()

    [event] = calendar.list_events()
    assert event["attendees"][0]["responseStatus"] == "needsAction"
    assert user.mailbox.sent_messages == []
