"""Old mail, and the Backlog cleaner's requests as the app sends them."""

from collections.abc import Collection
from datetime import timedelta

from httpx import Response

from test.factories.mail import build_email
from test.fakes.google.mailbox import Mailbox
from test.fakes.google.message import StoredMessage
from test.support.user import Json, SignedInUser
from topcard.jobs import run_due_jobs

PROMOTION_LABELS = frozenset({"INBOX", "UNREAD", "CATEGORY_PROMOTIONS"})
PRIMARY_LABELS = frozenset({"INBOX", "UNREAD"})


def deliver_old_emails(
    mailbox: Mailbox,
    count: int,
    labels: Collection[str] = PROMOTION_LABELS,
    *,
    age: timedelta = timedelta(days=30),
    thread_id: str | None = None,
    **fields: Json,
) -> list[StoredMessage]:
    """Deliver before the sign-in for mail that is never cached. Returns the newest first."""
    content = build_email(**{"to": mailbox.address, **fields})
    received_at = mailbox.clock.get_now() - age
    return [
        mailbox.deliver_message(content, labels, received_at - timedelta(minutes=index), thread_id)
        for index in range(count)
    ]


def count_backlog(user: SignedInUser, purpose: str = "refresh") -> Json:
    user.request("POST", "/backlog/count", json={"purpose": purpose}).raise_for_status()
    run_due_jobs(user.context)
    return user.get_json("/backlog")["count"]


def post_run_request(user: SignedInUser, run: Json, name: str, **body: Json) -> Response:
    return user.request("POST", f"/backlog/runs/{run['id']}/{name}", json=body or None)


def read_review_page(user: SignedInUser, count: Json) -> Json:
    response = post_run_request(user, count, "review", page_index=count["review_page_count"])
    return response.raise_for_status().json()["count"]


def record_decision(
    user: SignedInUser, count: Json, message: StoredMessage, decision: str | None
) -> Json:
    thread = {"account_id": user.account_id, "thread_id": message.thread_id}
    response = post_run_request(user, count, "decisions", decision=decision, **thread)
    return response.raise_for_status().json()["count"]


def get_last_run(user: SignedInUser) -> Json:
    return user.get_json("/backlog")["last_run"]


def clear_backlog(user: SignedInUser, count: Json) -> Json:
    post_run_request(user, count, "clear").raise_for_status()
    run_due_jobs(user.context)
    return get_last_run(user)


def undo_run(user: SignedInUser, run: Json) -> Json:
    post_run_request(user, run, "undo").raise_for_status()
    run_due_jobs(user.context)
    return get_last_run(user)


def get_all_labels(mailbox: Mailbox) -> dict[str, frozenset[str]]:
    return {message.id: message.labels for message in mailbox.search_messages()}


def get_inbox_ids(mailbox: Mailbox) -> set[str]:
    return {message.id for message in mailbox.search_messages("in:inbox")}
