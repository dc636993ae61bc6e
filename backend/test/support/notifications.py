"""Mail that causes notifications, and the notifications as the app reads them."""

from test.fakes.google.message import StoredMessage
from test.support.user import Json, SignedInUser

LOGIN_CODE = "482913"
CODE_EMAIL: Json = {
    "sender": "Acme Security <no-reply@acme.example>",
    "subject": f"{LOGIN_CODE} is your sign-in code",
    "text": f"Your verification code is {LOGIN_CODE}. It expires in 10 minutes.",
}
REQUEST_EMAIL: Json = {
    "labels": {"INBOX", "UNREAD", "IMPORTANT"},
    "subject": "Budget",
    "text": "Hi Alex,\n\nCould you approve the budget by Thursday?\n\nThanks,\nMaya",
}


def receive_code_email(user: SignedInUser, **overrides: Json) -> StoredMessage:
    return user.receive_email(**(CODE_EMAIL | overrides))


def receive_important_email(user: SignedInUser, **overrides: Json) -> StoredMessage:
    return user.receive_email(**(REQUEST_EMAIL | overrides))


def get_notifications(user: SignedInUser, kind: str | None = None) -> list[Json]:
    notifications = user.get_json("/notifications")["notifications"]
    return [entry for entry in notifications if kind in (None, entry["kind"])]
