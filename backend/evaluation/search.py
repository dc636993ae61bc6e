"""Retrieval and built-in answers on one Enron inbox, through the server's own routes."""

import gzip
import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from email.utils import formataddr
from pathlib import Path
from uuid import UUID

from evaluation.figures import Figure
from test.factories.mail import build_email
from test.fakes.clock import FixedClock
from test.fakes.google import FakeGoogle
from test.support.database import create_temporary_database
from test.support.server import build_config, build_services, start_server
from test.support.user import Json, SignedInUser
from topcard.analysis.answering.words import fold_word, split_words
from topcard.google.interfaces import MessageFormat
from topcard.sync.on_demand import cache_messages

FIRST_BASELINE, FIRST_TARGET = 34, 38
TOP_FIVE_BASELINE, TOP_FIVE_TARGET = 40, 43


@dataclass(frozen=True)
class Outcome:
    gold_rank: int | None
    """The zero-based position of the first gold message, in the order that the app shows."""
    is_answerable: bool
    """False when the answer is on Wikipedia rather than in the mail."""
    is_answered: bool
    has_headline: bool
    is_in_answer: bool
    is_in_headline: bool


def measure_figures(data_directory: Path) -> list[Figure]:
    directory = data_directory / "question_answering"
    if not directory.is_dir():
        return []
    with gzip.open(directory / "emails.jsonl.gz", "rt", encoding="utf-8") as file:
        emails = [json.loads(line) for line in file]
    lines = (directory / "questions.jsonl").read_text(encoding="utf-8").splitlines()
    with load_mailbox(emails) as (user, gmail_ids):
        outcomes = [ask_question(user, gmail_ids, json.loads(line)) for line in lines]

    ranks = [outcome.gold_rank for outcome in outcomes if outcome.gold_rank is not None]
    answerable = [outcome for outcome in outcomes if outcome.is_answerable]
    missed = [each for each in answerable if each.is_answered and not each.is_in_answer]
    answer_counts = {
        "headline or sentence has the answer": sum(each.is_in_answer for each in answerable),
        "headline has the answer": sum(each.is_in_headline for each in answerable),
        "wrong, with a headline": sum(each.has_headline for each in missed),
        "passage without the answer": sum(not each.has_headline for each in missed),
        "no answer": sum(not each.is_answered for each in answerable),
    }
    unit = f"of {len(outcomes)}"
    return [
        Figure(f"Search: {name}", count, unit, baseline, target, count >= target)
        for name, count, baseline, target in (
            ("a gold message first", ranks.count(0), FIRST_BASELINE, FIRST_TARGET),
            ("in the top five", sum(r < 5 for r in ranks), TOP_FIVE_BASELINE, TOP_FIVE_TARGET),
        )
    ] + [
        Figure(f"Built-in answers: {name}", count, f"of {len(answerable)}")
        for name, count in answer_counts.items()
    ]


@contextmanager
def load_mailbox(emails: list[Json]) -> Iterator[tuple[SignedInUser, dict[str, str]]]:
    """Yield a user who has every email cached, and the Gmail id of each Message-ID."""
    newest_at = max(datetime.fromisoformat(email["date"]) for email in emails)
    with (
        create_temporary_database() as database_url,
        FakeGoogle(FixedClock(newest_at + timedelta(days=1))) as google,
        start_server(build_config(database_url), build_services(google), google) as server,
    ):
        mailbox = google.add_mailbox("owner@example.com")
        gmail_ids = {
            email["message_id"]: mailbox.deliver_message(
                _build_content(email), labels=(), received_at=datetime.fromisoformat(email["date"])
            ).id
            for email in emails
        }
        user = server.sign_in(mailbox.address, time_zone="America/Chicago")
        message_ids = list(gmail_ids.values())
        cache_messages(server.context, UUID(user.account_id), message_ids, MessageFormat.RAW)
        yield user, gmail_ids


def ask_question(user: SignedInUser, gmail_ids: dict[str, str], row: Json) -> Outcome:
    response = user.request("POST", "/search/queries", json={"text": row["question"]})
    result = response.raise_for_status().json()
    question = result["question"] or {"citations": [], "answer": None}
    shown_ids = dict.fromkeys(
        each["message_id"] for each in question["citations"] + result["matches"]
    )
    gold_ids = {gmail_ids[message_id] for message_id in row["gold_message_ids"]}
    answer = question["answer"] or {"headline": None, "text": ""}
    headline = answer["headline"] or ""
    return Outcome(
        gold_rank=next((rank for rank, each in enumerate(shown_ids) if each in gold_ids), None),
        is_answerable=not row["requires_wikipedia"],
        is_answered=question["answer"] is not None,
        has_headline=bool(headline),
        is_in_answer=_contains_any(f"{headline} {answer['text']}", row["answers"]),
        is_in_headline=_contains_any(headline, row["answers"]),
    )


def _build_content(email: Json) -> bytes:
    return build_email(
        sender=formataddr((email["from_name"] or "", email["from_address"])),
        to=email["to"],
        cc=email["cc"],
        subject=" ".join(email["subject"].split()),
        text=email["body"],
        date=datetime.fromisoformat(email["date"]),
    )


def _contains_any(text: str, expected_answers: list[str]) -> bool:
    return any(_fold_text(expected) in _fold_text(text) for expected in expected_answers)


def _fold_text(text: str) -> str:
    return f" {' '.join(map(fold_word, split_words(text)))} "
