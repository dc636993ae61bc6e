from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update

from test.factories.mail import build_email
from test.support.notifications import (
    CODE_EMAIL,
    LOGIN_CODE,
    get_notifications,
    receive_code_email,
    receive_important_email,
)
from test.support.server import build_services
from topcard.analysis.builtin.model import BuiltinModel
from topcard.senders.models import Sender
from topcard.sync.jobs import run_next_poll


class ScoreFromSubjectModel(BuiltinModel):
    """Gives a message whose subject is "Score 0.75" that model score."""

    def analyze_message(self, analysis_input):
        analysis = super().analyze_message(analysis_input)
        label, _, score = analysis_input.message.subject.partition(" ")
        return replace(analysis, model_score=float(score)) if label == "Score" else analysis


@pytest.fixture
def services(google):
    return build_services(google, ScoreFromSubjectModel())


def test_notification_has_sender_summary_and_thread(user):
    card = user.get_card(receive_important_email(user))

    [notification] = get_notifications(user)

    assert (notification["title"], notification["body"]) == ("Maya Chen", card["summary"])
    assert notification["target"] == {
        "type": "thread",
        "account_id": card["account_id"],
        "thread_id": card["thread_id"],
        "message_id": card["message_id"],
    }


@pytest.mark.parametrize(
    ("level", "model_score", "expected_count"),
    [
        ("top", 1.0, 1),
        ("top", 0.75, 0),
        ("important", 0.75, 1),
        ("important", 0.4, 0),
        ("codes_only", 1.0, 0),
        ("off", 1.0, 0),
    ],
)
def test_level_selects_priorities(user, level, model_score, expected_count):
    user.update_preferences(notify_level=level)

    user.receive_email(subject=f"Score {model_score}")

    assert len(get_notifications(user)) == expected_count


def test_other_user_is_not_notified(user, other_user):
    receive_important_email(user)

    assert other_user.get_json("/notifications") == {"notifications": [], "withdrawn_ids": []}


def test_muted_sender_causes_no_notification(user):
    user.apply_action("mute", user.get_card(user.receive_email(subject="Score 0.1")))

    user.receive_email(subject="Score 1.0")

    assert user.get_json("/notifications") == {"notifications": [], "withdrawn_ids": []}


def test_mail_already_read_causes_no_notification(user):
    receive_important_email(user, labels={"INBOX", "IMPORTANT"})

    assert get_notifications(user) == []


def test_mail_from_a_disconnected_period_causes_no_notification(user, clock):
    receive_important_email(user, received_at=clock.get_now() - timedelta(hours=5))

    assert get_notifications(user) == []


def test_mail_that_predates_the_first_sync_causes_no_notification(server, mailbox):
    mailbox.deliver_message(build_email(subject="Score 1.0"))
    mailbox.deliver_message(build_email(**CODE_EMAIL))

    user = server.sign_in(mailbox.address)
    server.run_jobs()

    assert len(user.get_stack_cards()) == 2
    assert get_notifications(user) == []


def test_resync_causes_no_notification(user):
    user.mailbox.deliver_message(build_email(subject="Score 1.0"))
    user.mailbox.expire_history()

    user.sync_mail()

    assert len(user.get_stack_cards()) == 1
    assert get_notifications(user) == []


def test_mail_arriving_during_a_resync_is_pushed(user):
    user.mailbox.expire_history()
    user.request("POST", "/sync")
    run_next_poll(user.context)

    user.receive_email(subject="Score 1.0")

    assert len(get_notifications(user)) == 1


def test_thread_merges_within_two_minutes(user, clock):
    first = user.receive_email(subject="Score 1.0")
    [original] = get_notifications(user)
    clock.advance_time(timedelta(seconds=119))

    second = user.receive_email(subject="Score 1.0", thread_id=first.thread_id)

    [merged] = get_notifications(user)
    assert (merged["id"], merged["revision"]) == (original["id"], 2)
    assert merged["target"]["message_id"] == second.id


def test_thread_notifies_again_after_two_minutes(user, clock):
    first = user.receive_email(subject="Score 1.0")
    [original] = get_notifications(user)
    clock.advance_time(timedelta(minutes=2))

    user.receive_email(subject="Score 1.0", thread_id=first.thread_id)

    [newer] = get_notifications(user)
    assert newer["id"] != original["id"]


def test_different_threads_do_not_merge(user):
    user.receive_email(subject="Score 1.0")
    user.receive_email(subject="Score 0.9")

    assert len(get_notifications(user)) == 2


@pytest.mark.parametrize(
    ("sender", "expected_body"),
    [
        ("Acme Security <no-reply@acme.example>", "482913 is your Acme verification code"),
        ("Studio 54 <login@studio.example>", "482913 is your verification code"),
        ("login2@acme.example", "482913 is your verification code"),
    ],
)
def test_code_is_worded_for_autofill_with_no_other_number(user, sender, expected_body):
    receive_code_email(user, sender=sender)

    [notification] = get_notifications(user)

    assert notification["body"] == expected_body
    assert not any(character.isdigit() for character in notification["title"])


def test_code_keeps_its_leading_zero(user):
    user.receive_email(text="Transaction code 4410. Your OTP is 058213. Amount 50000.")

    assert get_notifications(user)[0]["login_code"]["code"] == "058213"


@pytest.mark.parametrize(
    ("level", "expected_count"), [("top", 1), ("important", 1), ("codes_only", 1), ("off", 0)]
)
def test_code_is_pushed_at_every_level_except_off(user, level, expected_count):
    user.update_preferences(notify_level=level)

    receive_code_email(user)

    assert len(get_notifications(user, "login_code")) == expected_count


def test_code_in_promotions_is_pushed(user):
    receive_code_email(user, labels={"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"})

    assert len(get_notifications(user, "login_code")) == 1


def test_code_that_skips_the_inbox_is_pushed(user):
    receive_code_email(user, labels={"UNREAD"})

    assert len(get_notifications(user, "login_code")) == 1


def test_other_mail_that_skips_the_inbox_is_not_pushed(user):
    user.receive_email(subject="Score 1.0", labels={"UNREAD"})

    assert get_notifications(user) == []


def test_code_from_muted_sender_is_pushed(user):
    user.apply_action("mute", user.get_card(user.receive_email(sender=CODE_EMAIL["sender"])))

    receive_code_email(user)

    assert len(get_notifications(user, "login_code")) == 1


def test_code_from_blocked_sender_is_not_pushed(user, context):
    user.receive_email(sender=CODE_EMAIL["sender"])
    with context.begin_transaction() as session:
        session.execute(update(Sender).values(blocked_at=context.get_now()))

    receive_code_email(user)

    assert get_notifications(user, "login_code") == []


def test_code_in_spam_is_not_pushed(user):
    receive_code_email(user, labels={"SPAM", "UNREAD"})

    assert get_notifications(user) == []


def test_code_older_than_ten_minutes_is_not_pushed(user, clock):
    receive_code_email(user, received_at=clock.get_now() - timedelta(minutes=10))

    assert get_notifications(user) == []


def test_newer_code_in_the_same_thread_is_not_merged(user, clock):
    first = receive_code_email(user)
    clock.advance_time(timedelta(seconds=30))

    receive_code_email(user, subject="", text="Your OTP is 771204", thread_id=first.thread_id)

    codes = [notification["login_code"]["code"] for notification in get_notifications(user)]
    assert codes == [LOGIN_CODE, "771204"]
