from uuid import uuid4

import pytest

from test.support.server import build_config
from topcard.mime.parser import parse_message


@pytest.fixture
def config(database_url, tmp_path):
    return build_config(database_url, upload_directory=tmp_path)


@pytest.fixture
def mailbox(google):
    return google.add_mailbox(
        "alex@example.com",
        "Alex Rivera",
        aliases=["sales@example.com"],
        signature_html="<b>Alex</b> at Example",
    )


@pytest.fixture
def send(user):
    """Post a send action to Maya; with `source`, as a reply to that message or a forward of it."""

    def post_send(source=None, relation="reply", omitted=(), source_account_id=None, **fields):
        body = {
            "account_id": user.account_id,
            "from_address": "alex@example.com",
            "to": [{"address": "maya@example.com", "name": "Maya Chen"}],
            "cc": [],
            "subject": "Re: Project update",
            "text": "Thursday works.",
            "upload_ids": [],
            "source": source
            and {
                "account_id": source_account_id or user.account_id,
                "message_id": source.id,
                "relation": relation,
                "omitted_attachment_indexes": list(omitted),
            },
        }
        return user.post_action("send", **{**body, **fields})

    return post_send


@pytest.fixture
def action_id():
    return str(uuid4())


@pytest.fixture
def read_sent(mailbox):
    """Return the only message that was sent, parsed."""

    def parse_sent_message():
        (message,) = mailbox.sent_messages
        return parse_message(message.content)

    return parse_sent_message
