from datetime import timedelta

import pytest

from test.factories.mail import DEFAULT_DATE, build_attachment, build_email
from topcard.google.errors import InvalidRequestError

YESTERDAY = int((DEFAULT_DATE - timedelta(days=1)).timestamp())


@pytest.fixture
def names_by_id(mailbox):
    report = build_email(
        subject="Quarterly report", text="Numbers are up.", attachments=[build_attachment()]
    )
    sale = build_email(sender="Shop <news@shop.example>", subject="Sale", html="<p>Half price</p>")
    messages = {
        "report": mailbox.deliver_message(report),
        "sale": mailbox.deliver_message(
            sale, ["INBOX", "CATEGORY_PROMOTIONS"], DEFAULT_DATE - timedelta(days=20)
        ),
        "sent": mailbox.deliver_message(
            build_email(sender=mailbox.address, cc="li@x.example"), ["SENT"]
        ),
        "trashed": mailbox.deliver_message(build_email(), ["TRASH"]),
    }
    return {message.id: name for name, message in messages.items()}


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", "report sale sent"),
        ("in:inbox", "report sale"),
        ("in:trash", "trashed"),
        ("is:unread", "report"),
        ("in:inbox -category:promotions", "report"),
        ("in:inbox category:primary", "report"),
        ("from:shop.example", "sale"),
        ("to:li@x.example", "sent"),
        ("subject:(sale OR quarterly)", "report sale"),
        ("has:attachment", "report"),
        (f"before:{YESTERDAY}", "sale"),
        (f"in:inbox after:{YESTERDAY}", "report"),
        ("older_than:14d", "sale"),
        ("{in:sent is:unread}", "report sent"),
        ("-{in:sent is:unread}", "sale"),
        ("in:inbox numbers OR schedule", "report"),
        ('"half price"', "sale"),
        ('"price half"', ""),
        ("number", ""),
    ],
)
def test_query_selects_matching_messages(gmail, names_by_id, query, expected_names):
    names = {names_by_id[reference.id] for reference in gmail.list_all_messages(query)}

    assert names == set(expected_names.split())


def test_operator_that_is_not_modelled_is_rejected(gmail):
    with pytest.raises(InvalidRequestError):
        gmail.list_messages("larger:5M")
