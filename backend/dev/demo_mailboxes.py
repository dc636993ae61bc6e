"""Loads the demo mail into the fake Google."""

from dev.demo_mail import build_demo_mailboxes
from test.fakes.google import FakeGoogle, Mailbox


def add_demo_mailboxes(google: FakeGoogle) -> list[Mailbox]:
    mailboxes = []
    for demo in build_demo_mailboxes(google.clock.get_now()):
        mailbox = google.add_mailbox(
            demo.address,
            demo.name,
            hosted_domain=demo.hosted_domain,
            aliases=demo.aliases,
            signature_html=demo.signature_html,
        )
        thread_ids: dict[str | None, str] = {}
        for message in demo.messages:
            stored_message = mailbox.deliver_message(
                message.content,
                message.labels,
                message.received_at,
                thread_ids.get(message.thread_key),
            )
            if message.thread_key is not None:
                thread_ids[message.thread_key] = stored_message.thread_id
        mailboxes.append(mailbox)
    return mailboxes
