"""Builds analyzer inputs for tests, through the production parser."""

from dataclasses import replace

from test.factories.plans import build_analysis_input
from topcard.analysis.types import Correspondence

STRANGER = Correspondence()
CORRESPONDENT = Correspondence(has_written_to_sender=True, received_count=6, sent_count=4)
LIST_HEADERS = {"List-Unsubscribe": "<https://news.example/unsubscribe>"}


def build_input(text=None, *, labels=(), correspondence=STRANGER, has_body=True, **email_fields):
    """Return an email from Maya Chen to Alex Rivera, received on Monday 11 January 2027."""
    email_fields.setdefault("sender", "Maya Chen <maya@partner.example>")
    return replace(
        build_analysis_input(text=text, labels=frozenset(labels), **email_fields),
        user_addresses=frozenset({"alex@example.com"}),
        user_name="Alex Rivera",
        correspondence=correspondence,
        has_body=has_body,
    )
