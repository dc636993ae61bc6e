"""The id, title and body of each notification about a thread."""

import re
from datetime import datetime

from topcard.analysis.login_codes import redact_login_code
from topcard.messages.models import Message, Thread
from topcard.notifications.schemas import NotificationContent, NotificationKind, ThreadTarget

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 400

_GENERIC_SENDER_WORD = re.compile(
    r"\b(?:the|team|security|accounts?|support|verification|notifications?|(?:do.?not|no).?reply)\b",
    re.IGNORECASE,
)
_REMINDER_TITLES = {
    NotificationKind.TODO: "Due now: {subject}",
    NotificationKind.LATER: "Back in your Stack: {subject}",
}


def build_mail_content(message: Message) -> NotificationContent:
    notification_id = f"mail:{message.account_id}:{message.id}"
    title, body = _get_sender_name(message), message.summary or message.subject
    return _build_content(notification_id, NotificationKind.MAIL, title, body, message)


def build_code_content(message: Message, code: str) -> NotificationContent:
    """Use the sentence that system autofill recognises, with no number other than `code`."""
    name = " ".join(_GENERIC_SENDER_WORD.sub("", message.sender_name[:MAX_TITLE_LENGTH]).split())
    if any(character.isnumeric() or character == "@" for character in name):
        name = ""
    body = " ".join(f"{code} is your {name} verification code".split())
    notification_id = f"login_code:{message.account_id}:{message.id}"
    title = name or "Login code"
    return _build_content(notification_id, NotificationKind.LOGIN_CODE, title, body, message)


def build_reminder_content(
    kind: NotificationKind, thread: Thread, message: Message, due_at: datetime
) -> NotificationContent:
    title = _REMINDER_TITLES[kind].format(subject=message.subject or _get_sender_name(message))
    body = message.summary
    # A displayed reminder outlasts the message's login code.
    if code := message.login_code:
        title, body = redact_login_code(title, code), redact_login_code(body, code)
    return _build_content(format_reminder_id(kind, thread, due_at), kind, title, body, message)


def format_reminder_id(kind: NotificationKind, thread: Thread, due_at: datetime) -> str:
    """The app gives its local trigger the same id, so that only one of the two is shown."""
    return f"{kind}:{thread.account_id}:{thread.id}:{int(due_at.timestamp())}"


def _get_sender_name(message: Message) -> str:
    return message.sender_name or message.sender_address


def _build_content(
    notification_id: str, kind: NotificationKind, title: str, body: str, message: Message
) -> NotificationContent:
    return NotificationContent(
        id=notification_id,
        kind=kind,
        title=title[:MAX_TITLE_LENGTH],
        body=body[:MAX_BODY_LENGTH],
        target=ThreadTarget(
            account_id=message.account_id, thread_id=message.thread_id, message_id=message.id
        ),
    )
