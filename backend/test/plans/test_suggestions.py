from datetime import timedelta

import pytest

from test.factories.mail import DEFAULT_DATE, build_email
from test.factories.plans import build_flight_reservation, build_markup

LATER_FLIGHT = build_flight_reservation(departure="2027-01-22T20:15:00-05:00")
RETURN_FLIGHT = build_flight_reservation(
    number="483",
    origin="LIS",
    destination="BOS",
    departure="2027-01-28T11:20",
    arrival="2027-01-28T14:10",
)
ORIGINAL_START = "2027-01-22T23:05:00Z"


def get_starts(plans):
    return [plan["start"]["at"] for plan in plans]


def test_booking_appears_on_its_card_and_in_the_list(user, receive_booking, list_plans):
    message = receive_booking()

    [plan] = list_plans()

    assert (plan["title"], plan["status"]) == ("NW 482 Boston → Lisbon", "pending")
    assert user.get_card(message)["plans"] == [plan]


def test_newer_version_updates_the_plan(receive_booking, list_plans):
    receive_booking()

    receive_booking(LATER_FLIGHT)

    [plan] = list_plans()
    assert (plan["version"], plan["start"]["at"]) == (2, "2027-01-23T01:15:00Z")
    assert plan["previous_start_at"] == ORIGINAL_START


def test_change_in_another_thread_refreshes_the_first_card(user, receive_booking):
    message = receive_booking()
    card_version = user.get_card(message)["version"]

    receive_booking(LATER_FLIGHT)

    assert user.get_card(message)["version"] != card_version


def test_reminder_in_prose_makes_no_new_version(
    receive_booking, receive_verified_email, list_plans
):
    receive_booking(RETURN_FLIGHT)

    receive_verified_email(text="Booking K7Q2LM: flight NW 483 leaves on 28 January at 11:20.")

    assert [plan["version"] for plan in list_plans()] == [1]


def test_older_version_arriving_late_changes_nothing(receive_booking, list_plans):
    receive_booking()

    receive_booking(LATER_FLIGHT, date=DEFAULT_DATE - timedelta(hours=1))

    assert get_starts(list_plans()) == [ORIGINAL_START]


@pytest.mark.parametrize(
    "email_fields",
    [{"sender": "trips@other.example"}, {"is_authenticated": False}],
    ids=["another sender", "unauthenticated"],
)
def test_other_mail_quoting_the_reference_changes_nothing(
    receive_booking, list_plans, email_fields
):
    receive_booking()
    [plan] = list_plans()

    receive_booking(LATER_FLIGHT, **email_fields)
    receive_booking(build_flight_reservation(status="Cancelled"), **email_fields)

    assert plan in list_plans()


def test_another_address_at_a_public_provider_is_another_sender(receive_booking, list_plans):
    receive_booking(sender="ana@gmail.com")

    receive_booking(LATER_FLIGHT, sender="eve@gmail.com")

    assert ORIGINAL_START in get_starts(list_plans())


def test_subdomain_of_the_sender_can_update_a_booking(receive_booking, list_plans):
    receive_booking()

    receive_booking(LATER_FLIGHT, sender="alerts@mail.air.example")

    assert [plan["version"] for plan in list_plans()] == [2]


def test_forwarded_copy_of_a_booking_is_not_suggested_again(receive_booking, list_plans):
    receive_booking()

    receive_booking(sender="maya@example.com")

    assert len(list_plans()) == 1


def test_new_time_in_prose_moves_only_the_named_leg(
    receive_booking, receive_verified_email, list_plans
):
    receive_booking(build_flight_reservation(), RETURN_FLIGHT)

    receive_verified_email(text="Booking K7Q2LM: flight NW 483 now departs at 13:45.")

    assert get_starts(list_plans()) == [ORIGINAL_START, "2027-01-28T13:45:00Z"]


def test_rebooking_on_the_same_route_replaces_the_flight(
    receive_booking, receive_verified_email, list_plans
):
    receive_booking()

    receive_verified_email(
        text="Booking K7Q2LM: new flight NW 490 leaves Boston for Lisbon on 23 January at 9:00."
    )

    assert [plan["title"] for plan in list_plans()] == ["NW 490 Boston → Lisbon"]


def test_cancellation_in_prose_cancels_every_leg(user, receive_booking, receive_verified_email):
    message = receive_booking(build_flight_reservation(), RETURN_FLIGHT)

    receive_verified_email(text="Your booking K7Q2LM has been cancelled.")

    assert [plan["is_cancelled"] for plan in user.get_card(message)["plans"]] == [True, True]


def test_cancellation_stored_before_its_booking_still_applies(
    receive_booking, receive_verified_email, list_plans
):
    receive_verified_email(text="Your booking K7Q2LM has been cancelled.")

    receive_booking(date=DEFAULT_DATE - timedelta(days=1))

    assert list_plans() == []


def test_reply_in_the_thread_moves_an_arrangement(receive_verified_email, list_plans):
    sender = "maya@example.com"
    first = receive_verified_email(sender, subject="Dinner", text="Dinner Friday at 7 pm at Rossi?")

    receive_verified_email(
        sender, subject="Re: Dinner", text="Let's make it 8:30 instead.", thread_id=first.thread_id
    )

    [plan] = list_plans()
    assert (plan["title"], plan["start"]["at"]) == ("Dinner at Rossi", "2027-01-15T20:30:00Z")


def test_dismissed_plan_leaves_the_list_and_stays_dismissed(user, receive_booking, list_plans):
    receive_booking()
    user.apply_action("dismiss_plan", plan_id=list_plans()[0]["id"], is_dismissed=True)

    receive_booking(LATER_FLIGHT)

    assert list_plans() == []


def test_dismissed_plan_can_be_brought_back(user, receive_booking, list_plans):
    receive_booking()
    [plan] = list_plans()
    user.apply_action("dismiss_plan", plan_id=plan["id"], is_dismissed=True)

    user.apply_action("dismiss_plan", plan_id=plan["id"], is_dismissed=False)

    assert list_plans() == [plan]


def test_plan_leaves_the_list_when_it_is_over(receive_booking, list_plans, clock):
    receive_booking()

    clock.advance_time(timedelta(days=12))

    assert list_plans() == []


def test_suggestion_leaves_the_list_with_its_trashed_mail(user, receive_booking, list_plans):
    user.apply_action("trash", user.get_card(receive_booking()))

    assert list_plans() == []


def test_booking_in_spam_is_not_suggested(user, list_plans):
    user.mailbox.deliver_message(build_email(html=build_markup(LATER_FLIGHT)), {"SPAM"})

    user.sync_mail()

    assert list_plans() == []


def test_plan_of_another_user_is_not_found(other_user, receive_booking, list_plans):
    receive_booking()
    plan_id = list_plans()[0]["id"]

    assert other_user.get_json("/plans")["plans"] == []
    assert other_user.post_action("add_plan", plan_id=plan_id).status_code == 404
    assert other_user.request("GET", f"/plans/{plan_id}/calendar").status_code == 404
