ADDRESS = "maya@example.com"


def test_mute_by_address_removes_the_senders_cards_from_the_stack(user):
    user.receive_email()

    user.apply_action("mute_sender", account_id=user.account_id, address=ADDRESS)

    assert user.get_stack_subjects() == []


def test_sender_muted_from_a_card_is_listed(user):
    user.apply_action("mute", user.get_card(user.receive_email()))

    [status] = user.get_json("/senders")["senders"]

    assert (status["name"], status["muted_at"]) == ("Maya Chen", "2027-01-11T09:00:00Z")


def test_unmuted_sender_is_no_longer_listed(user):
    user.apply_action("mute_sender", account_id=user.account_id, address=ADDRESS)

    user.apply_action("unmute", account_id=user.account_id, address=ADDRESS)

    assert user.get_json("/senders")["senders"] == []
