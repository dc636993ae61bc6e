"""Searching as the app does."""

from datetime import timedelta

from test.factories.mail import build_email
from test.fakes.google.mailbox import Mailbox
from test.fakes.google.message import StoredMessage
from test.support.user import Json, SignedInUser


def find_matches(user: SignedInUser, text: str) -> list[Json]:
    """Search the index alone."""
    response = user.request("POST", "/search/matches", json={"text": text})
    return list(response.raise_for_status().json()["matches"])


def find_subjects(user: SignedInUser, text: str) -> list[str]:
    return list_subjects(find_matches(user, text))


def run_search(user: SignedInUser, text: str) -> Json:
    return user.request("POST", "/search/queries", json={"text": text}).raise_for_status().json()


def ask_question(user: SignedInUser, text: str) -> Json:
    return run_search(user, text)["question"]


def list_subjects(matches: list[Json]) -> list[str]:
    return [match["card"]["subject"] for match in matches]


def archive_old_email(mailbox: Mailbox, age_days: int = 200, **fields: Json) -> StoredMessage:
    """Add mail that stays out of the cache, as long as no poll follows."""
    received_at = mailbox.clock.get_now() - timedelta(days=age_days)
    return mailbox.deliver_message(build_email(**fields), (), received_at)
