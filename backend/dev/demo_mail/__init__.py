"""Sam Reyes's two demo mailboxes, built as real MIME from the TOML files in `content/`."""

from dev.demo_mail.mailboxes import build_demo_mailboxes, build_sample_arrival
from dev.demo_mail.types import DemoMailbox, DemoMessage, SampleKind

__all__ = [
    "DemoMailbox",
    "DemoMessage",
    "SampleKind",
    "build_demo_mailboxes",
    "build_sample_arrival",
]
