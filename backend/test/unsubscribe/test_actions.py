from datetime import timedelta
from email import message_from_bytes, policy
from uuid import uuid4

import pytest

from test.factories.newsletters import (
    NEWSLETTER_ADDRESS,
    UNSUBSCRIBE_MAILTO,
    UNSUBSCRIBE_URL,
    build_newsletter,
)


@pytest.fixture
def message(user):
    newsletter = build_newsletter(UNSUBSCRIBE_URL, UNSUBSCRIBE_MAILTO, is_one_click=True)
    return user.receive_email(**newsletter)


def post_unsubscribe(user, message, method, **fields):
    return user.post_action(
        "unsubscribe", account_id=user.account_id, message_id=message.id, method=method, **fields
    )


def get_outcome(response):
    return response.raise_for_status().json()["attempt"]["outcome"]


def test_card_carries_every_option(user, message):
    assert user.get_card(message)["unsubscribe_options"] == {
        "message_id": message.id,
        "has_one_click": True,
        "email": {
            "from_address": "alex@example.com",
            "to_address": "leave@digest.example",
            "subject": "Remove me",
            "body": "List 42",
        },
        "page": {"url": UNSUBSCRIBE_URL, "host": "digest.example"},
    }


def test_card_without_the_header_has_no_options(user):
    message = user.receive_email(**build_newsletter())

    assert user.get_card(message)["unsubscribe_options"] is None


def test_reading_the_options_sends_nothing(user, message, endpoint):
    user.get_card(message)
    user.get_json("/senders/noisy")

    assert (endpoint.requests, user.mailbox.sent_messages) == ([], [])


def test_accepted_one_click_is_remembered(user, message):
    post_unsubscribe(user, message, "one_click")

    [status] = user.get_json("/senders")["senders"]
    assert status["address"] == NEWSLETTER_ADDRESS
    assert status["unsubscribe_attempt"]["outcome"] == "accepted"


def test_refused_one_click_does_not_fall_back_to_the_email(user, message, endpoint):
    endpoint.status_code = 404

    assert get_outcome(post_unsubscribe(user, message, "one_click")) == "refused"
    assert user.mailbox.sent_messages == []


def test_repeated_id_returns_the_first_outcome_without_a_request(user, message, endpoint):
    action_id = str(uuid4())
    post_unsubscribe(user, message, "one_click", id=action_id)
    endpoint.status_code = 500

    assert get_outcome(post_unsubscribe(user, message, "one_click", id=action_id)) == "accepted"
    assert len(endpoint.requests) == 1


def test_later_attempt_replaces_a_failed_one(user, message, endpoint):
    endpoint.status_code = 503
    post_unsubscribe(user, message, "one_click")

    post_unsubscribe(user, message, "email")

    attempt = user.get_json("/senders")["senders"][0]["unsubscribe_attempt"]
    assert (attempt["method"], attempt["outcome"]) == ("email", "accepted")


@pytest.mark.parametrize(
    "newsletter",
    [
        build_newsletter(UNSUBSCRIBE_URL),
        build_newsletter("https://digest.example:8443/unsubscribe", is_one_click=True),
    ],
    ids=["no flag", "other port"],
)
def test_url_that_is_not_one_click_is_never_requested(user, endpoint, newsletter):
    message = user.receive_email(**newsletter)

    assert post_unsubscribe(user, message, "one_click").status_code == 422
    assert endpoint.requests == []


def test_email_method_needs_a_mailto_uri(user):
    message = user.receive_email(**build_newsletter(UNSUBSCRIBE_URL))

    assert post_unsubscribe(user, message, "email").status_code == 422


def test_sent_email_is_the_one_shown_on_the_card(user, message):
    shown = user.get_card(message)["unsubscribe_options"]["email"]

    post_unsubscribe(user, message, "email")

    [sent] = user.mailbox.sent_messages
    mime = message_from_bytes(sent.content, policy=policy.default)
    assert shown == {
        "from_address": mime["From"].addresses[0].addr_spec,
        "to_address": mime["To"],
        "subject": mime["Subject"],
        "body": mime.get_content().strip(),
    }


def test_email_is_sent_once_when_gmails_response_is_lost(user, message):
    user.mailbox.inject_fault("messages.send", is_applied=True, drops_connection=True)
    action_id = str(uuid4())
    post_unsubscribe(user, message, "email", id=action_id)

    assert get_outcome(post_unsubscribe(user, message, "email", id=action_id)) == "accepted"
    assert len(user.mailbox.sent_messages) == 1


def test_email_that_never_appears_in_sent_is_unconfirmed(user, message, clock):
    user.mailbox.inject_fault("messages.send", drops_connection=True)
    action_id = str(uuid4())
    post_unsubscribe(user, message, "email", id=action_id)
    clock.advance_time(timedelta(minutes=1))

    assert get_outcome(post_unsubscribe(user, message, "email", id=action_id)) == "unconfirmed"
    assert user.mailbox.sent_messages == []


def test_email_that_gmail_rejects_is_refused(user, message):
    user.mailbox.inject_fault("messages.send", status=400)

    assert get_outcome(post_unsubscribe(user, message, "email")) == "refused"


def test_action_undone_before_it_arrives_sends_nothing(user, message, endpoint):
    action_id = str(uuid4())
    user.apply_action("undo", action_id=action_id)

    post_unsubscribe(user, message, "one_click", id=action_id)

    assert endpoint.requests == []


def test_sender_stays_noisy_after_the_email_to_its_own_address(user):
    newsletter = build_newsletter(f"mailto:{NEWSLETTER_ADDRESS}")
    user.receive_email(**newsletter)

    post_unsubscribe(user, user.receive_email(**newsletter), "email")
    user.sync_mail()

    senders = user.get_json("/senders/noisy")["senders"]
    assert [sender["address"] for sender in senders] == [NEWSLETTER_ADDRESS]


def test_recipient_of_the_email_is_not_suggested_as_a_contact(user, message):
    post_unsubscribe(user, message, "email")
    user.sync_mail()

    assert user.get_json("/compose/address-book")["contacts"] == []


def test_reply_to_the_unsubscribe_address_counts_as_correspondence(user):
    message = user.receive_email(**build_newsletter(f"mailto:{NEWSLETTER_ADDRESS}"))
    post_unsubscribe(user, message, "email")

    user.receive_email(
        sender=user.mailbox.address, to=NEWSLETTER_ADDRESS, in_reply_to="<1@x>", labels={"SENT"}
    )

    assert user.get_card(message)["has_written_to_sender"]
