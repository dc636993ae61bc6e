"""Replays an Enron mailbox in time order, so that each message sees only earlier mail."""

import gzip
import json
from collections import Counter, defaultdict
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from topcard.analysis.builtin.subjects import get_topic, is_forward_subject, is_reply_subject
from topcard.analysis.types import AnalysisInput, Correspondence
from topcard.mime.quotes import extract_new_text
from topcard.mime.types import Address, ParsedMessage

TIME_ZONE = ZoneInfo("America/Chicago")


class Row(BaseModel):
    date: datetime
    from_address: str
    from_name: str
    to: list[str]
    cc: list[str]
    subject: str
    body: str
    direction: str
    sent_mail_observed: bool = False
    replied_to_sender: bool = False


@dataclass(frozen=True, slots=True)
class ReceivedMessage:
    analysis_input: AnalysisInput
    earlier_reply_count: int
    """How often the owner had replied to this sender before the message arrived."""
    is_replied: bool


def replay_mailbox(data_directory: Path, mailbox_name: str) -> list[ReceivedMessage]:
    """Return the received messages whose outcome is known."""
    with gzip.open(data_directory / "importance" / f"enron_{mailbox_name}.jsonl.gz") as file:
        rows = sorted((Row(**json.loads(line)) for line in file), key=lambda row: row.date)
    sent_rows = [row for row in rows if row.direction == "sent"]
    user_addresses = frozenset(row.from_address for row in sent_rows)
    user_name = Counter(row.from_name for row in sent_rows).most_common(1)[0][0]

    history = _History()
    messages = []
    for row in rows:
        if row.direction == "sent":
            history.add_sent(row)
            continue
        if row.sent_mail_observed:
            analysis_input = AnalysisInput(
                message=_create_message(row),
                received_at=row.date,
                time_zone=TIME_ZONE,
                user_addresses=user_addresses,
                user_name=user_name,
                correspondence=history.get_correspondence(row),
            )
            reply_count = history.reply_counts[row.from_address]
            messages.append(ReceivedMessage(analysis_input, reply_count, row.replied_to_sender))
        history.add_received(row)
    return messages


class _History:
    """The corpus has no threading headers, so a thread is a subject and its prefixed forms."""

    def __init__(self) -> None:
        self.reply_counts: Counter[str] = Counter()
        self._by_address: defaultdict[str, Correspondence] = defaultdict(Correspondence)
        self._thread_rows: defaultdict[str, list[Row]] = defaultdict(list)

    def get_correspondence(self, row: Row) -> Correspondence:
        thread_rows = self._get_thread_rows(row)
        return replace(
            self._by_address[row.from_address],
            has_written_in_thread=any(each.direction == "sent" for each in thread_rows),
        )

    def add_received(self, row: Row) -> None:
        entry = self._by_address[row.from_address]
        self._by_address[row.from_address] = replace(entry, received_count=entry.received_count + 1)
        self._add_to_thread(row)

    def add_sent(self, row: Row) -> None:
        for address in {*row.to, *row.cc}:
            entry = self._by_address[address]
            self._by_address[address] = replace(
                entry,
                has_written_to_sender=True,
                sent_count=entry.sent_count + 1,
            )
        thread_senders = {each.from_address for each in self._get_thread_rows(row)}
        self.reply_counts.update(thread_senders.intersection(row.to))
        self._add_to_thread(row)

    def _get_thread_rows(self, row: Row) -> list[Row]:
        topic = get_topic(row.subject).casefold()
        has_prefix = is_reply_subject(row.subject) or is_forward_subject(row.subject)
        return self._thread_rows[topic] if topic and has_prefix else []

    def _add_to_thread(self, row: Row) -> None:
        self._thread_rows[get_topic(row.subject).casefold()] = [*self._get_thread_rows(row), row]


def _create_message(row: Row) -> ParsedMessage:
    return ParsedMessage(
        sender=Address(row.from_address, row.from_name),
        subject=row.subject,
        to=tuple(map(Address, row.to)),
        cc=tuple(map(Address, row.cc)),
        text=row.body,
        new_text=extract_new_text(row.body),
    )
