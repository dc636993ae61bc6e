"""Bundles that span many cards or several accounts."""

import pytest

from test.factories.mail import build_email
from test.support.statements import record_statements
from test.support.user import build_card_reference

PROMOTION_LABELS = {"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"}
CARD_COUNT = 80


def list_card_references(user):
    return [build_card_reference(card) for card in user.get_stack_cards()]


@pytest.fixture
def many_cards(user):
    for index in range(CARD_COUNT):
        user.mailbox.deliver_message(
            build_email(sender=f"news@shop{index}.example"), PROMOTION_LABELS
        )
    user.sync_mail()
    return list_card_references(user)


@pytest.fixture
def mailboxes_by_account_id(server, user, google):
    """Two accounts with one card each."""
    work_mailbox = google.add_mailbox("alex@work.example")
    work_account_id = server.link_account(user, work_mailbox.address)
    mailboxes = {user.account_id: user.mailbox, work_account_id: work_mailbox}
    for mailbox in mailboxes.values():
        mailbox.deliver_message(build_email(), PROMOTION_LABELS)
    user.sync_mail()
    return mailboxes


def test_clearing_runs_fewer_statements_than_it_has_cards(user, many_cards):
    with record_statements(user.context.engine) as statements:
        user.apply_action("clear_bundle", cards=many_cards)

    assert len(statements) < CARD_COUNT


def test_undo_runs_fewer_statements_than_it_has_cards(user, many_cards):
    action_id = user.apply_action("clear_bundle", cards=many_cards)

    with record_statements(user.context.engine) as statements:
        user.apply_action("undo", action_id=action_id)

    assert len(statements) < CARD_COUNT


def test_clearing_reads_no_thread_that_the_sync_has_cached_from_its_start(server, mailbox):
    for _ in range(2):
        first = mailbox.deliver_message(build_email(), PROMOTION_LABELS)
        mailbox.deliver_message(build_email(), PROMOTION_LABELS, thread_id=first.thread_id)
    user = server.sign_in(mailbox.address)
    server.run_jobs()

    user.apply_action("clear_bundle", cards=list_card_references(user))

    assert mailbox.get_calls("threads.get") == []
    assert mailbox.search_messages("in:inbox") == []


def test_removed_account_does_not_fail_the_cards_of_another(user, mailboxes_by_account_id):
    cards = list_card_references(user)
    [work_account_id] = mailboxes_by_account_id.keys() - {user.account_id}
    user.request("DELETE", f"/accounts/{work_account_id}")

    user.apply_action("clear_bundle", cards=cards)

    assert user.mailbox.search_messages("in:inbox") == []


def test_account_that_needs_a_sign_in_does_not_delay_another(user, mailboxes_by_account_id):
    cards = list_card_references(user)
    revoked_mailbox, active_mailbox = (mailboxes_by_account_id[c["account_id"]] for c in cards)
    revoked_mailbox.revoke_tokens()

    response = user.post_action("clear_bundle", cards=cards)

    assert response.json()["code"] == "reauth_needed"
    assert active_mailbox.search_messages("in:inbox") == []
