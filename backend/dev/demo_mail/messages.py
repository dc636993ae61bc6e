"""Turns message templates into MIME, with the headers that Gmail shows on delivered mail."""

import hashlib
import mimetypes
import textwrap
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from pathlib import Path

from dev.demo_mail.bodies import render_branded_html, render_personal_html, render_text
from dev.demo_mail.dates import HOME_TIME_ZONE
from dev.demo_mail.invites import build_calendar_request
from dev.demo_mail.templates import OWNER_KEY, Contact, MessageTemplate
from dev.demo_mail.types import DemoMessage

ATTACHMENT_DIRECTORY = Path(__file__).parent / "attachments"
# The default of 78 would encode long ids and URLs as RFC 2047 words.
SMTP_POLICY = policy.SMTP.clone(max_line_length=998)


@dataclass(frozen=True, slots=True)
class ThreadEntry:
    message_id: str
    quoted_text: str


def build_messages(
    templates: Iterable[MessageTemplate], contacts: Mapping[str, Contact], now: datetime
) -> list[DemoMessage]:
    """Return the messages oldest first, each reply quoting the thread before it."""
    threads: dict[str, list[ThreadEntry]] = {}
    messages = []
    for template in sorted(templates, key=get_age, reverse=True):
        sender = contacts[template.sender]
        sent_at = (now - get_age(template)).astimezone(HOME_TIME_ZONE)
        history = threads.setdefault(template.thread, []) if template.thread else []
        text = render_text(template, sender)
        if history:
            text = f"{text}\n\n{history[-1].quoted_text}"

        message = EmailMessage(policy=SMTP_POLICY)
        if template.sender != OWNER_KEY:
            add_delivery_headers(message, sender, contacts[OWNER_KEY])
        add_author_headers(message, template, contacts, sent_at, history)
        add_body(message, template, sender, text)
        if template.invite:
            attendees = [contacts[key] for key in template.to + template.cc]
            request = build_calendar_request(template.invite, sender, attendees, sent_at)
            message.add_alternative(request, subtype="calendar", params={"method": "REQUEST"})
        add_attachments(message, template.attachments)

        history.append(ThreadEntry(message["Message-ID"], quote_text(text, sender, sent_at)))
        labels = get_labels(template, sender)
        messages.append(
            DemoMessage(message.as_bytes(), now - get_age(template), labels, template.thread)
        )
    return messages


def get_age(template: MessageTemplate) -> timedelta:
    return timedelta(days=template.days_ago, hours=template.hours_ago)


def get_labels(template: MessageTemplate, sender: Contact) -> frozenset[str]:
    if template.sender == OWNER_KEY:
        return frozenset({"SENT"})
    return template.labels | {f"CATEGORY_{sender.category.upper()}"}


def quote_text(text: str, sender: Contact, sent_at: datetime) -> str:
    attribution = f"On {sent_at:%a, %b %d, %Y at %I:%M %p} {sender.name} <{sender.address}> wrote:"
    return f"{attribution}\n\n{textwrap.indent(text, '> ', lambda line: True)}"


def add_delivery_headers(message: EmailMessage, sender: Contact, owner: Contact) -> None:
    domain = sender.domain
    message["Delivered-To"] = owner.address
    message["Return-Path"] = f"<{sender.address}>"
    if not sender.is_authenticated:
        message["Authentication-Results"] = (
            f"mx.google.com; spf=softfail smtp.mailfrom={sender.address};"
            f" dmarc=fail (p=NONE sp=NONE dis=NONE) header.from={domain}"
        )
        return
    message["Authentication-Results"] = (
        f"mx.google.com; dkim=pass header.i=@{domain} header.s=s1 header.b=ZGVtbyBt;"
        f" spf=pass smtp.mailfrom={sender.address};"
        f" dmarc=pass (p=REJECT sp=REJECT dis=NONE) header.from={domain}"
    )
    list_fields = ":list-unsubscribe:list-unsubscribe-post" if sender.unsubscribe else ""
    message["DKIM-Signature"] = (
        f"v=1; a=rsa-sha256; c=relaxed/relaxed; d={domain}; s=s1;"
        f" h=from:to:subject:date:message-id{list_fields}; bh=ZGVtbw==; b=ZGVtbyBtYWls"
    )


def add_author_headers(
    message: EmailMessage,
    template: MessageTemplate,
    contacts: Mapping[str, Contact],
    sent_at: datetime,
    history: Sequence[ThreadEntry],
) -> None:
    sender = contacts[template.sender]
    digest = hashlib.sha256(f"{template.subject}{sent_at.isoformat()}".encode()).hexdigest()
    message["Message-ID"] = f"<{digest[:24]}@{sender.domain}>"
    message["Date"] = sent_at
    message["Subject"] = template.subject
    for header, keys in (("From", [template.sender]), ("To", template.to), ("Cc", template.cc)):
        if keys:
            message[header] = [
                Address(contacts[key].name, addr_spec=contacts[key].address) for key in keys
            ]
    if sender.reply_to:
        message["Reply-To"] = sender.reply_to
    if history:
        message["In-Reply-To"] = history[-1].message_id
        message["References"] = " ".join(entry.message_id for entry in history)
    if sender.unsubscribe:
        add_list_headers(message, sender)


def add_list_headers(message: EmailMessage, sender: Contact) -> None:
    url = f"<https://{sender.domain}/unsubscribe?subscriber=8f3a21>"
    mailto = f"<mailto:leave@{sender.domain}?subject=unsubscribe>"
    message["List-Id"] = f"<list.{sender.domain}>"
    message["Precedence"] = "bulk"
    if sender.unsubscribe == "one_click":
        message["List-Unsubscribe"] = f"{url}, {mailto}"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    else:
        message["List-Unsubscribe"] = url if sender.unsubscribe == "link" else mailto


def add_body(message: EmailMessage, template: MessageTemplate, sender: Contact, text: str) -> None:
    message.set_content(text, charset=template.charset, cte="quoted-printable")
    if sender.brand_color:
        message.add_alternative(render_branded_html(template, sender), subtype="html", cte="base64")
    elif template.inline_image:
        content_id = f"{template.inline_image}@{sender.domain}"
        html_part = EmailMessage(policy=SMTP_POLICY)
        html_part.set_content(render_personal_html(text, content_id), subtype="html")
        html_part.add_related(
            (ATTACHMENT_DIRECTORY / template.inline_image).read_bytes(),
            maintype="image",
            subtype="png",
            cid=f"<{content_id}>",
            filename=template.inline_image,
            disposition="inline",
        )
        message.make_alternative()
        message.attach(html_part)


def add_attachments(message: EmailMessage, names: Iterable[str]) -> None:
    for name in names:
        content_type = mimetypes.guess_type(name)[0] or "application/octet-stream"
        maintype, subtype = content_type.split("/")
        content = (ATTACHMENT_DIRECTORY / name).read_bytes()
        message.add_attachment(content, maintype=maintype, subtype=subtype, filename=name)
