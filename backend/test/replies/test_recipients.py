def list_addresses(contacts):
    return [contact["address"] for contact in contacts]


def get_defaults(user, message):
    source = user.get_json("/compose/source", account_id=user.account_id, message_id=message.id)
    return source["reply"]


def test_card_carries_the_reply_defaults(user):
    message = user.receive_email()

    assert user.get_card(message)["reply"] == {
        "from_address": "alex@example.com",
        "to": [{"address": "maya@example.com", "name": "Maya Chen"}],
        "others": [],
    }


def test_mail_to_an_alias_is_answered_from_that_alias(user):
    message = user.receive_email(to="Sales@Example.com")

    assert get_defaults(user, message)["from_address"] == "sales@example.com"


def test_reply_goes_to_the_reply_to_address(user):
    message = user.receive_email(headers={"Reply-To": "Desk <desk@example.org>"})

    assert list_addresses(get_defaults(user, message)["to"]) == ["desk@example.org"]


def test_reply_to_own_message_goes_to_the_other_party(user):
    message = user.receive_email(sender="sales@example.com", to="maya@example.com", labels={"SENT"})

    defaults = get_defaults(user, message)

    assert list_addresses(defaults["to"]) == ["maya@example.com"]
    assert defaults["from_address"] == "sales@example.com"


def test_reply_all_adds_everyone_else_once(user):
    message = user.receive_email(
        to=["alex@example.com", "tom@example.com"],
        cc=["TOM@example.com", "sales@example.com", "maya@example.com", "ana@example.com"],
    )

    others = get_defaults(user, message)["others"]

    assert list_addresses(others) == ["tom@example.com", "ana@example.com"]


def test_address_book_ranks_people_by_mail_sent_to_them(user):
    for address in ("ana@example.com", "tom@example.com", "tom@example.com"):
        user.receive_email(sender="alex@example.com", to=address, labels={"SENT"})

    contacts = user.get_json("/compose/address-book")["contacts"]

    assert list_addresses(contacts) == ["tom@example.com", "ana@example.com"]


def test_address_book_has_people_who_wrote_but_no_mailing_list(user):
    user.receive_email(sender="ana@example.org")
    user.receive_email(sender="news@example.org", headers={"List-Id": "<news.example.org>"})

    contacts = user.get_json("/compose/address-book")["contacts"]

    assert list_addresses(contacts) == ["ana@example.org"]


def test_address_book_has_the_signature_as_text(user):
    identity = user.get_json("/compose/address-book")["identities"][0]

    assert (identity["address"], identity["signature"]) == ("alex@example.com", "Alex at Example")


def test_address_book_keeps_the_aliases_while_gmail_is_down(user, mailbox):
    mailbox.inject_fault("*", count=None)

    identities = user.get_json("/compose/address-book")["identities"]

    assert list_addresses(identities) == ["alex@example.com", "sales@example.com"]
