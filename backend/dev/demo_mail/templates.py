"""The schema of the TOML files in `content/`, and their loader.

`{{name:format}}` in a file is replaced by the `strftime` form of a date from `dates.py`.
"""

import re
import tomllib
from datetime import datetime
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict, JsonValue

from dev.demo_mail.dates import compute_story_dates

CONTENT_DIRECTORY = Path(__file__).parent / "content"
DATE_PLACEHOLDER = re.compile(r"\{\{(\w+):([^}]+)\}\}")
OWNER_KEY = "owner"


class Template(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Contact(Template):
    name: str
    address: str
    category: Literal["personal", "updates", "promotions", "social", "forums"] = "personal"
    signature: str = ""
    reply_to: str | None = None
    unsubscribe: Literal["one_click", "link", "mailto"] | None = None
    brand_color: str | None = None
    """Present for senders whose mail is laid out as HTML."""
    is_authenticated: bool = True

    @property
    def domain(self) -> str:
        return self.address.partition("@")[2]


class Invite(Template):
    style: Literal["google", "outlook"]
    uid: str
    title: str
    start: datetime
    minutes: int
    location: str


class MessageTemplate(Template):
    sender: str
    """A key of `contacts.toml`, or `OWNER_KEY`; `to` and `cc` hold the same keys."""
    subject: str
    text: str
    to: tuple[str, ...] = (OWNER_KEY,)
    cc: tuple[str, ...] = ()
    days_ago: int = 0
    hours_ago: float = 0
    thread: str | None = None
    labels: frozenset[str] = frozenset({"INBOX", "UNREAD"})
    attachments: tuple[str, ...] = ()
    inline_image: str | None = None
    invite: Invite | None = None
    details: tuple[tuple[str, str], ...] = ()
    articles: tuple[tuple[str, str], ...] = ()
    button: str | None = None
    json_ld: JsonValue = None
    charset: str = "utf-8"


class Series(Template):
    """Recurring mail: `issues` holds (subject, text) pairs that are used in rotation."""

    sender: str
    first_days_ago: int
    interval_days: int
    count: int
    issues: tuple[tuple[str, str], ...]


class ContentFile(Template):
    contacts: dict[str, Contact] = {}
    messages: tuple[MessageTemplate, ...] = ()
    series: tuple[Series, ...] = ()
    samples: dict[str, MessageTemplate] = {}


def load_content(relative_path: str, now: datetime) -> ContentFile:
    dates = compute_story_dates(now)
    source = (CONTENT_DIRECTORY / relative_path).read_text(encoding="utf-8")
    source = DATE_PLACEHOLDER.sub(lambda match: dates[match[1]].strftime(match[2]), source)
    return ContentFile.model_validate(tomllib.loads(source))
