import pytest

from test.factories.mail import build_attachment


@pytest.fixture
def existing_ids(user):
    """The id of one of each of `user`'s resources, by the field name that carries it."""
    message = user.receive_email(
        subject="Confidential dinner",
        text="Confidential: dinner on Friday at 7 pm at Osteria Verde.",
        attachments=[build_attachment()],
    )
    card = user.get_card(message)
    return {
        "account_id": user.account_id,
        "thread_id": message.thread_id,
        "message_id": message.id,
        "plan_id": card["plans"][0]["id"],
        "action_id": user.apply_action("star", card, is_starred=True),
    }
