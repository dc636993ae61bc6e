from datetime import timedelta
from uuid import uuid4

from test.factories.mail import build_email
from test.support.notifications import CODE_EMAIL


def test_done_archives_the_message(user):
    message = user.receive_email()

    user.apply_action("done", user.get_card(message))

    assert user.mailbox.get_labels(message.id) == {"UNREAD"}
    assert user.get_stack_cards() == []


def test_done_with_mark_read_leaves_the_message_in_the_inbox(user):
    user.update_preferences(done_action="mark_read")
    message = user.receive_email()

    user.apply_action("done", user.get_card(message))

    assert user.mailbox.get_labels(message.id) == {"INBOX"}
    assert user.get_stack_cards() == []


def test_done_card_stays_out_of_the_stack_after_the_next_poll(user):
    user.apply_action("done", user.get_card(user.receive_email()))

    user.sync_mail()

    assert user.get_stack_cards() == []


def test_done_leaves_a_message_newer_than_the_displayed_one(user):
    first = user.receive_email()
    displayed_card = user.get_card(first)
    second = user.receive_email(subject="Re: Project update", thread_id=first.thread_id)

    user.apply_action("done", displayed_card)

    assert "INBOX" not in user.mailbox.get_labels(first.id)
    assert "INBOX" in user.mailbox.get_labels(second.id)
    assert user.get_stack_subjects() == ["Re: Project update"]


def test_done_archives_earlier_messages_that_were_never_cached(server, mailbox, clock):
    old = mailbox.deliver_message(build_email(), received_at=clock.get_now() - timedelta(days=40))
    recent = mailbox.deliver_message(build_email(), thread_id=old.thread_id)
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    user.apply_action("done", user.get_card(recent))

    assert mailbox.search_messages("in:inbox") == []


def test_newer_message_brings_a_done_card_back(user):
    first = user.receive_email()
    user.apply_action("done", user.get_card(first))

    user.receive_email(subject="Re: Project update", thread_id=first.thread_id)

    assert user.get_stack_subjects() == ["Re: Project update"]


def test_repeated_action_id_changes_nothing(user):
    message = user.receive_email()
    card = user.get_card(message)
    action_id = user.apply_action("done", card)
    user.mailbox.modify_labels(message.id, add=["INBOX"])

    user.apply_action("done", card, id=action_id)

    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_gmail_outage_leaves_the_card_in_the_stack(user):
    card = user.get_card(user.receive_email())
    user.mailbox.inject_fault("*", 503, count=None)

    response = user.post_action("done", card)

    assert (response.status_code, response.json()["code"]) == (503, "google_unavailable")
    assert len(user.get_stack_cards()) == 1


def test_retry_after_a_lost_response_can_still_be_undone(user):
    message = user.receive_email()
    card, action_id = user.get_card(message), str(uuid4())
    user.mailbox.inject_fault("messages.modify", is_applied=True, drops_connection=True)
    user.post_action("done", card, id=action_id)
    user.sync_mail()
    user.apply_action("done", card, id=action_id)

    user.apply_action("undo", action_id=action_id)

    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_done_on_deleted_mail_succeeds(user):
    message = user.receive_email()
    card = user.get_card(message)
    user.mailbox.delete_message(message.id)
    user.sync_mail()

    assert user.post_action("done", card).status_code == 204


def test_day_counts_cover_the_users_own_day(user, clock):
    user.update_preferences(time_zone="Asia/Tokyo")
    user.apply_action("done", user.get_card(user.receive_email()))
    clock.advance_time(timedelta(hours=7))  # 01:00 the next day in Tokyo.

    user.apply_action("done", user.get_card(user.receive_email()))

    assert user.get_json("/stack")["today"]["done_count"] == 1


def test_intermittent_precondition_failure_can_be_retried(user):
    card = user.get_card(user.receive_email())
    user.mailbox.inject_fault(
        "messages.modify", 400, reason="failedPrecondition", message="Precondition check failed."
    )

    assert user.post_action("done", card).status_code == 503


def test_done_during_the_fetch_of_its_batch_is_not_reverted(user, google):
    code = user.mailbox.deliver_message(
        build_email(
            to=user.mailbox.address, headers={"Auto-Submitted": "auto-generated"}, **CODE_EMAIL
        )
    )
    user.mailbox.deliver_message(build_email(sender="unknown@example.net"))
    # The code is stored first. The look-up of the unknown sender is the second batch request.
    google.run_before_request(
        "/batch",
        lambda: google.run_before_request(
            "/batch", lambda: user.apply_action("done", user.get_card(code))
        ),
    )

    user.sync_mail()

    assert user.get_card(code)["state"] == "done"
