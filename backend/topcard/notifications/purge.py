"""Removing an expired login code from everything that the server stores."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from topcard.accounts.models import Account
from topcard.analysis.login_codes import redact_login_code
from topcard.analysis.types import RankReason
from topcard.database import Base
from topcard.events.publish import EventType, publish_event
from topcard.messages.models import Message, MessageBody
from topcard.messages.queries import list_thread_messages
from topcard.messages.threads import refresh_thread
from topcard.notifications.models import Notification
from topcard.plans.models import Plan
from topcard.reading.models import CachedSummary
from topcard.search.indexing import index_message
from topcard.todos.models import Todo
from topcard.triage.cards import LOGIN_CODE_LIFETIME

EXPIRED_CODE_MODEL_SCORE = 0.2
EXPIRED_CODE_SUMMARY = "This login code has expired, so it was removed."

_MESSAGE_COLUMN_NAMES = ("subject", "snippet", "summary", "preview", "proposed_due_phrase")
_BODY_COLUMN_NAMES = ("text", "new_text", "html")
_COLUMN_NAMES_BY_THREAD_MODEL: dict[type[Base], tuple[str, ...]] = {
    CachedSummary: ("text",),
    Notification: ("title", "body"),
    Plan: ("title", "location", "previous_location"),
    Todo: ("source_text",),
}
"""The tables with `account_id` and `thread_id` that copy text from a thread's mail."""


def purge_code_if_expired(
    session: Session, account: Account, message: Message, now: datetime
) -> None:
    """The caller holds the account lock. Any table that copies mail text is added here."""
    code = message.login_code
    if code is None or now < message.received_at + LOGIN_CODE_LIFETIME:
        return
    message.login_code = None
    message.model_score = min(message.model_score, EXPIRED_CODE_MODEL_SCORE)
    message.reason = RankReason.AUTOMATED
    message.summary = EXPIRED_CODE_SUMMARY

    # Other messages of the thread can quote the code.
    for thread_message in list_thread_messages(session, account.id, message.thread_id):
        _redact_columns(thread_message, _MESSAGE_COLUMN_NAMES, code)
        if body := session.get(MessageBody, (account.id, thread_message.id)):
            _redact_columns(body, _BODY_COLUMN_NAMES, code)
        index_message(session, account.user_id, thread_message)
    thread_key = {"account_id": account.id, "thread_id": message.thread_id}
    session.execute(delete(Notification).filter_by(**thread_key, login_code=code))
    for model, column_names in _COLUMN_NAMES_BY_THREAD_MODEL.items():
        for row in session.scalars(select(model).filter_by(**thread_key)):
            _redact_columns(row, column_names, code)

    refresh_thread(session, account.id, message.thread_id)
    publish_event(session, account.user_id, EventType.MAIL_CHANGED)


def _redact_columns(row: object, column_names: tuple[str, ...], code: str) -> None:
    for name in column_names:
        if value := getattr(row, name):
            setattr(row, name, redact_login_code(value, code))
