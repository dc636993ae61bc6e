"""Assembles the mailboxes and the sample arrivals from the content files."""

import random
from collections.abc import Iterator
from datetime import datetime

from dev.demo_mail.messages import build_messages
from dev.demo_mail.templates import (
    CONTENT_DIRECTORY,
    OWNER_KEY,
    Contact,
    MessageTemplate,
    Series,
    load_content,
)
from dev.demo_mail.types import DemoMailbox, DemoMessage, SampleKind

OWNER_NAME = "Sam Reyes"
WORK_ADDRESS = "sam@harbor.example"
PERSONAL_ADDRESS = "sam.reyes@mail.example"
UNREAD_SHARE = 0.7


def build_demo_mailboxes(now: datetime) -> list[DemoMailbox]:
    return [
        DemoMailbox(
            address=WORK_ADDRESS,
            name=OWNER_NAME,
            hosted_domain="harbor.example",
            aliases=("design@harbor.example",),
            signature_html="<div><b>Sam Reyes</b></div><div>Head of Design, Harbor</div>",
            messages=build_mailbox_messages("work", WORK_ADDRESS, now),
        ),
        DemoMailbox(
            address=PERSONAL_ADDRESS,
            name=OWNER_NAME,
            hosted_domain=None,
            aliases=(),
            signature_html="",
            messages=build_mailbox_messages("personal", PERSONAL_ADDRESS, now),
        ),
    ]


def build_sample_arrival(kind: SampleKind, mailbox_address: str, now: datetime) -> DemoMessage:
    template = load_content("samples.toml", now).samples[kind]
    return build_messages([template], load_contacts(mailbox_address, now), now)[0]


def build_mailbox_messages(directory_name: str, address: str, now: datetime) -> list[DemoMessage]:
    templates: list[MessageTemplate] = []
    for path in sorted((CONTENT_DIRECTORY / directory_name).glob("*.toml")):
        content = load_content(f"{directory_name}/{path.name}", now)
        templates.extend(content.messages)
        for series in content.series:
            templates.extend(expand_series(series))
    return build_messages(templates, load_contacts(address, now), now)


def load_contacts(owner_address: str, now: datetime) -> dict[str, Contact]:
    owner = Contact(name=OWNER_NAME, address=owner_address)
    return {**load_content("contacts.toml", now).contacts, OWNER_KEY: owner}


def expand_series(series: Series) -> Iterator[MessageTemplate]:
    generator = random.Random(series.sender)
    for index in range(series.count):
        subject, text = series.issues[index % len(series.issues)]
        is_unread = generator.random() < UNREAD_SHARE
        yield MessageTemplate(
            sender=series.sender,
            subject=subject,
            text=text,
            days_ago=series.first_days_ago + index * series.interval_days,
            hours_ago=generator.uniform(0, 12),
            labels=frozenset({"INBOX", "UNREAD"} if is_unread else {"INBOX"}),
        )
