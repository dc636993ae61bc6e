import pytest

from test.support.user import build_card_reference

NEWSLETTER = {
    "sender": "Digest <news@digest.example>",
    "labels": {"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"},
}


def test_mute_removes_every_card_of_the_sender(user):
    user.receive_email(**NEWSLETTER)
    message = user.receive_email(**NEWSLETTER)
    user.receive_email(subject="Personal")

    user.apply_action("mute", user.get_card(message))

    assert user.get_stack_subjects() == ["Personal"]


@pytest.mark.parametrize(
    ("until", "expected_states"),
    [("2027-01-11T08:00:00Z", []), ("2027-01-12T08:00:00Z", ["later"])],
    ids=["returned", "waiting"],
)
def test_mute_removes_a_later_only_once_it_has_returned(user, until, expected_states):
    user.apply_action("later", user.get_card(user.receive_email(**NEWSLETTER)), until=until)

    user.apply_action("mute", user.get_card(user.receive_email(**NEWSLETTER)))

    assert [card["state"] for card in user.get_stack_cards()] == expected_states


def test_next_mail_of_a_muted_sender_skips_the_stack(user):
    user.apply_action("mute", user.get_card(user.receive_email(**NEWSLETTER)))

    user.receive_email(**{**NEWSLETTER, "sender": "NEWS@Digest.example"})

    assert user.get_stack_cards() == []


def test_muted_mail_stays_in_the_list_and_in_gmail(user):
    message = user.receive_email(**NEWSLETTER)

    user.apply_action("mute", user.get_card(message))

    assert [card["state"] for card in user.get_json("/inbox")["cards"]] == ["muted"]
    assert "INBOX" in user.mailbox.get_labels(message.id)


def test_unmute_brings_the_cards_back(user):
    user.apply_action("mute", user.get_card(user.receive_email(**NEWSLETTER)))

    user.apply_action("unmute", account_id=user.account_id, address="news@digest.example")

    assert len(user.get_stack_cards()) == 1


def test_promotion_has_low_priority(user):
    assert user.get_card(user.receive_email(**NEWSLETTER))["priority"] == "low"


def test_clearing_the_bundle_leaves_mail_that_arrived_after_it_was_shown(user):
    for _ in range(3):
        user.receive_email(**NEWSLETTER)
    shown_cards = [build_card_reference(card) for card in user.get_stack_cards()]
    late_message = user.receive_email(**NEWSLETTER)

    user.apply_action("clear_bundle", cards=shown_cards)

    assert user.mailbox.search_messages("in:inbox") == [late_message]


def test_undo_restores_the_whole_bundle(user):
    for _ in range(3):
        user.receive_email(**NEWSLETTER)
    cards = [build_card_reference(card) for card in user.get_stack_cards()]
    action_id = user.apply_action("clear_bundle", cards=cards)

    user.apply_action("undo", action_id=action_id)

    assert len(user.mailbox.search_messages("in:inbox")) == len(user.get_stack_cards()) == 3
