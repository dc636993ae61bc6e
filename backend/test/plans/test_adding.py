from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from test.factories.mail import build_email
from test.factories.plans import build_flight_reservation, build_markup
from topcard.google.interfaces import GMAIL_MODIFY_SCOPE

DEPARTURE = datetime(2027, 1, 22, 23, 5, tzinfo=UTC)
ARRIVAL = datetime(2027, 1, 23, 5, 40, tzinfo=UTC)
LATER_FLIGHT = build_flight_reservation(departure="2027-01-22T20:15:00-05:00")


@pytest.fixture
def plan_id(receive_booking, list_plans):
    receive_booking()
    return list_plans()[0]["id"]


def test_nothing_is_added_without_a_tap(plan_id, calendar):
    assert calendar.list_events() == []


def test_add_creates_an_event_with_each_end_in_its_zone(user, plan_id, calendar, list_plans):
    user.apply_action("add_plan", plan_id=plan_id)

    [event] = calendar.list_events()
    assert event["start"] == {
        "dateTime": "2027-01-22T18:05:00-05:00",
        "timeZone": "America/New_York",
    }
    assert event["end"] == {"dateTime": "2027-01-23T05:40:00+00:00", "timeZone": "Europe/Lisbon"}
    assert list_plans()[0]["status"] == "added"


def test_calendar_401_makes_the_account_need_a_sign_in(user, plan_id):
    user.mailbox.revoke_tokens()

    response = user.post_action("add_plan", plan_id=plan_id)

    assert (response.status_code, response.json()["code"]) == (409, "reauth_needed")
    assert user.get_json("/me")["accounts"][0]["status"] == "reauth_needed"


def test_double_tap_makes_one_event(user, plan_id, calendar):
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(lambda _: user.apply_action("add_plan", plan_id=plan_id), range(2)))

    assert len(calendar.list_events()) == 1


def test_retry_after_a_lost_response_makes_one_event(user, plan_id, calendar):
    action_id = str(uuid4())
    user.mailbox.inject_fault("events.insert", 503, is_applied=True)
    assert user.post_action("add_plan", id=action_id, plan_id=plan_id).status_code == 503

    user.apply_action("add_plan", id=action_id, plan_id=plan_id)

    assert len(calendar.list_events()) == 1


def test_repeated_action_does_not_restore_a_deleted_event(user, plan_id, calendar):
    action_id = user.apply_action("add_plan", plan_id=plan_id)
    calendar.delete_event(calendar.list_events()[0]["id"])

    user.apply_action("add_plan", id=action_id, plan_id=plan_id)

    assert calendar.list_events() == []


def test_new_tap_restores_a_deleted_event(user, plan_id, calendar):
    user.apply_action("add_plan", plan_id=plan_id)
    calendar.delete_event(calendar.list_events()[0]["id"])

    user.apply_action("add_plan", plan_id=plan_id)

    assert len(calendar.list_events()) == 1


def test_event_that_google_made_from_the_email_is_not_duplicated(user, plan_id, calendar):
    event = calendar.add_event("Flight to Lisbon", DEPARTURE, ARRIVAL, eventType="fromGmail")

    user.apply_action("add_plan", plan_id=plan_id)

    assert calendar.list_events() == [event]


def test_all_day_stay_that_google_made_is_not_duplicated(user, receive_booking, calendar):
    stay = {
        "@context": "https://schema.org",
        "@type": "LodgingReservation",
        "reservationFor": {"name": "Casa Azul"},
        "checkinTime": "2027-01-23T15:00:00Z",
        "checkoutTime": "2027-01-26T11:00:00Z",
    }
    [plan] = user.get_card(receive_booking(stay))["plans"]
    calendar.add_event(
        "Stay: Casa Azul", date(2027, 1, 23), date(2027, 1, 27), eventType="fromGmail"
    )

    user.apply_action("add_plan", plan_id=plan["id"])

    assert len(calendar.list_events()) == 1


def test_unrelated_event_at_the_same_time_is_no_duplicate(user, plan_id, calendar):
    calendar.add_event("Team drinks", DEPARTURE, ARRIVAL)

    user.apply_action("add_plan", plan_id=plan_id)

    assert len(calendar.list_events()) == 2


def test_change_waits_for_a_tap_while_automatic_adding_is_off(
    user, plan_id, receive_booking, calendar, list_plans
):
    user.apply_action("add_plan", plan_id=plan_id)
    [event] = calendar.list_events()

    receive_booking(LATER_FLIGHT)

    assert calendar.list_events() == [event]
    assert list_plans()[0]["is_calendar_outdated"]


def test_adding_again_applies_the_change(user, plan_id, receive_booking, calendar, list_plans):
    user.apply_action("add_plan", plan_id=plan_id)
    receive_booking(LATER_FLIGHT)

    user.apply_action("add_plan", plan_id=plan_id)

    [event] = calendar.list_events()
    assert event["start"]["dateTime"] == "2027-01-22T20:15:00-05:00"
    assert not list_plans()[0]["is_calendar_outdated"]


def test_cancelled_plan_cannot_be_added(user, plan_id, receive_booking):
    receive_booking(build_flight_reservation(status="Cancelled"))

    assert user.post_action("add_plan", plan_id=plan_id).json()["code"] == "plan_cancelled"


def test_account_without_the_calendar_scope_is_told_so(server, google):
    mailbox = google.add_mailbox("kim@example.com")
    mailbox.deliver_message(build_email(html=build_markup(LATER_FLIGHT)))
    user = server.sign_in(mailbox.address, scopes=["openid", GMAIL_MODIFY_SCOPE])
    server.run_jobs()
    [card] = user.get_stack_cards()

    response = user.post_action("add_plan", plan_id=card["plans"][0]["id"])

    assert (response.status_code, response.json()["code"]) == (403, "calendar_scope_missing")
