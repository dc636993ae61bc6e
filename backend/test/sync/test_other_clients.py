"""Changes that the user makes in another mail client."""

import pytest

from test.factories.mail import build_email
from test.support.statements import record_statements
from topcard.sync.jobs import run_next_poll


@pytest.mark.parametrize(
    "change", [{"remove": ["INBOX"]}, {"add": ["TRASH"]}, {"add": ["SPAM"]}], ids=str
)
def test_mail_removed_from_the_inbox_leaves_the_stack(user, change):
    message = user.receive_email()

    user.mailbox.modify_labels(message.id, **change)
    user.sync_mail()

    assert user.get_stack_cards() == []


def test_deleted_mail_leaves_the_stack(user):
    message = user.receive_email()

    user.mailbox.delete_message(message.id)
    user.sync_mail()

    assert user.get_stack_cards() == []


def test_answered_mail_leaves_the_stack(user):
    message = user.receive_email()

    user.receive_email(sender=user.mailbox.address, labels={"SENT"}, thread_id=message.thread_id)

    assert user.get_stack_cards() == []


def test_read_mail_stays_in_the_stack_as_read(user):
    message = user.receive_email()

    user.mailbox.modify_labels(message.id, remove=["UNREAD"])
    user.sync_mail()

    assert [card["is_unread"] for card in user.get_stack_cards()] == [False]


def test_read_mail_leaves_the_stack_when_done_marks_as_read(user):
    user.update_preferences(done_action="mark_read")
    message = user.receive_email()

    user.mailbox.modify_labels(message.id, remove=["UNREAD"])
    user.sync_mail()

    assert user.get_stack_cards() == []


def test_done_mail_moved_back_to_the_inbox_returns(user):
    message = user.receive_email()
    user.apply_action("done", user.get_card(message))

    user.mailbox.modify_labels(message.id, add=["INBOX"])
    user.sync_mail()

    assert len(user.get_stack_cards()) == 1


def test_uncached_mail_moved_out_of_spam_enters_the_stack(user):
    message = user.mailbox.deliver_message(build_email(subject="Not spam"), {"SPAM"})
    user.sync_mail()

    user.mailbox.modify_labels(message.id, add=["INBOX"], remove=["SPAM"])
    user.sync_mail()

    assert user.get_stack_subjects() == ["Not spam"]


def test_draft_that_is_sent_under_its_own_id_answers_the_thread(user):
    message = user.receive_email()
    draft = user.receive_email(
        sender=user.mailbox.address, labels={"DRAFT"}, thread_id=message.thread_id
    )

    user.mailbox.send_draft(draft.id)
    user.sync_mail()

    assert user.get_stack_cards() == []


@pytest.mark.parametrize("is_deleted", [False, True], ids=["archived", "deleted"])
def test_mass_change_runs_fewer_statements_than_it_has_messages(user, is_deleted):
    messages = [user.mailbox.deliver_message(build_email()) for _ in range(60)]
    user.sync_mail()
    for message in messages:
        if is_deleted:
            user.mailbox.delete_message(message.id)
        else:
            user.mailbox.modify_labels(message.id, remove=["INBOX"])
    user.request("POST", "/sync")

    with record_statements(user.context.engine) as statements:
        run_next_poll(user.context)

    assert user.get_stack_cards() == []
    assert len(statements) < len(messages)


def test_reply_to_an_earlier_message_does_not_answer_a_newer_one(user):
    first = user.receive_email(headers={"Message-ID": "<first@example.com>"})
    user.receive_email(subject="Newer", thread_id=first.thread_id)

    user.receive_email(
        sender=user.mailbox.address, labels={"SENT"}, in_reply_to="<first@example.com>"
    )

    assert user.get_stack_subjects() == ["Newer"]


def test_reply_to_a_trashed_message_does_not_answer_a_newer_one(user):
    first = user.receive_email(headers={"Message-ID": "<first@example.com>"})
    user.mailbox.modify_labels(first.id, add=["TRASH"])
    user.receive_email(subject="Newer", thread_id=first.thread_id)

    user.receive_email(
        sender=user.mailbox.address, labels={"SENT"}, in_reply_to="<first@example.com>"
    )

    assert user.get_stack_subjects() == ["Newer"]
