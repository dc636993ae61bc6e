from datetime import timedelta
from email import message_from_bytes, policy
from uuid import UUID

import pytest

from test.factories.mail import build_attachment, build_email
from topcard.mime.types import Address
from topcard.senders.models import Sender


def get_sender_score(user):
    with user.context.begin_transaction() as session:
        return session.get_one(Sender, (UUID(user.account_id), "maya@example.com")).score


def test_reply_joins_the_thread(user, mailbox, send):
    message = user.receive_email()

    send(message).raise_for_status()

    assert [sent.thread_id for sent in mailbox.sent_messages] == [message.thread_id]


def test_reply_references_the_whole_chain(user, send, read_sent):
    message = user.receive_email(in_reply_to="<first@x>", headers={"Message-ID": "<second@x>"})

    send(message)

    assert read_sent().references == ("<first@x>", "<second@x>")


def test_reply_has_text_signature_and_quote_in_order(user, mailbox, send):
    send(user.receive_email(text="Does Thursday work?"))

    message = message_from_bytes(mailbox.sent_messages[0].content, policy=policy.default)
    assert message.get_body("plain").get_content().replace("\r", "").strip() == (
        "Thursday works.\n\n-- \nAlex at Example\n\n"
        "On Mon, Jan 11, 2027 at 09:00 Maya Chen <maya@example.com> wrote:\n\n"
        "> Does Thursday work?"
    )


def test_markup_in_the_text_stays_text(send, read_sent):
    send(text="<script>1 & 2</script>")

    assert "&lt;script&gt;1 &amp; 2&lt;/script&gt;" in read_sent().html


def test_alias_is_used_as_the_sender(send, read_sent):
    send(from_address="sales@example.com")

    assert read_sent().sender == Address("sales@example.com", "Alex Rivera")


def test_address_that_is_not_an_alias_is_refused(mailbox, send):
    response = send(from_address="boss@example.com")

    assert (response.json()["code"], mailbox.sent_messages) == ("unknown_sender_address", [])


def test_invalid_recipient_is_refused(mailbox, send):
    response = send(to=[{"address": "maya@example.com\r\nBcc: eve@example.org", "name": ""}])

    assert (response.status_code, mailbox.sent_messages) == (422, [])


def test_reply_takes_the_card_off_the_stack(user, send):
    send(user.receive_email())

    assert user.get_stack_cards() == []


def test_reply_archives_nothing(user, mailbox, send):
    message = user.receive_email()

    send(message)

    assert mailbox.get_labels(message.id) == {"INBOX", "UNREAD"}


def test_reply_raises_the_sender_score_once(user, send, action_id):
    message = user.receive_email()
    user.receive_email(sender="alex@example.com", to="maya@example.com", labels={"SENT"})
    previous_score = get_sender_score(user)

    send(message, id=action_id)
    send(message, id=action_id)

    assert get_sender_score(user) == pytest.approx(previous_score + 0.1)


def test_mail_that_arrived_before_a_queued_reply_stays_in_the_stack(user, clock, send):
    message = user.receive_email()
    clock.advance_time(timedelta(minutes=1))
    newer_message = user.receive_email(thread_id=message.thread_id)
    clock.advance_time(timedelta(minutes=1))

    send(message)

    assert [card["message_id"] for card in user.get_stack_cards()] == [newer_message.id]


def test_mail_that_is_synced_after_a_queued_reply_enters_the_stack(user, mailbox, clock, send):
    message = user.receive_email()
    clock.advance_time(timedelta(minutes=1))
    newer_message = mailbox.deliver_message(build_email(), thread_id=message.thread_id)
    clock.advance_time(timedelta(minutes=1))

    send(message)
    user.sync_mail()

    assert [card["message_id"] for card in user.get_stack_cards()] == [newer_message.id]


def test_only_replies_count_as_replied(user, send):
    send(user.receive_email())
    send(subject="Something new")

    assert user.get_json("/stack")["today"]["replied_count"] == 1


def test_reply_is_sent_after_its_source_was_deleted(user, mailbox, send):
    message = user.receive_email()
    mailbox.delete_message(message.id)
    user.sync_mail()

    send(message).raise_for_status()

    assert len(mailbox.sent_messages) == 1


def test_reply_can_leave_from_another_account(server, google, user, send):
    personal_mailbox = google.add_mailbox("alex@home.example")
    account_id = server.link_account(user, personal_mailbox.address)

    send(user.receive_email(), account_id=account_id, from_address="alex@home.example")

    assert len(personal_mailbox.sent_messages) == 1


def test_forward_carries_the_attachments_that_were_kept(user, send, read_sent):
    attachments = [build_attachment("first.pdf"), build_attachment("second.pdf")]

    send(user.receive_email(attachments=attachments), "forward", omitted=[0])

    assert read_sent().attachments == (attachments[1],)


def test_forward_keeps_formatting_without_scripts(user, send, read_sent):
    message = user.receive_email(html='<p style="color:red">Sale</p><script>run()</script>')

    send(message, "forward")

    assert '<p style="color:red">Sale</p>' in read_sent().html
    assert "run()" not in read_sent().html


def test_forward_leaves_the_card_in_the_stack(user, send):
    send(user.receive_email(), "forward", subject="Fwd: Project update")

    assert user.get_stack_subjects() == ["Project update"]


def test_another_users_account_cannot_send(other_user, send):
    response = send(account_id=other_user.account_id, from_address=other_user.mailbox.address)

    assert (response.status_code, other_user.mailbox.sent_messages) == (404, [])


@pytest.mark.parametrize("relation", ["reply", "forward"])
def test_another_users_message_cannot_be_the_source(other_user, mailbox, send, relation):
    message = other_user.receive_email()

    response = send(message, relation, source_account_id=other_user.account_id)

    assert (response.status_code, mailbox.sent_messages) == (404, [])


def test_revoked_source_account_does_not_sign_out_the_sending_account(
    server, google, user, mailbox, send
):
    account_id = server.link_account(user, google.add_mailbox("alex@home.example").address)
    message = user.receive_email()
    mailbox.revoke_tokens()

    send(message, "forward", account_id=account_id, from_address="alex@home.example")

    statuses = {account["id"]: account["status"] for account in user.get_json("/me")["accounts"]}
    assert statuses[account_id] == "active"
