"""The topic that a subject line names."""

import re

from topcard.mime.subject_prefixes import is_forward_subject, is_reply_subject

__all__ = ["get_topic", "is_forward_subject", "is_reply_subject"]

MAX_SUBJECT_LENGTH = 300

# "<eom>" marks a subject as the whole message.
_TAG_PATTERN = re.compile(r"^\[[^\]]{1,40}\] (?=\S)| [<(\[]eom[>)\]]$", re.IGNORECASE)
_COLON_PATTERN = re.compile(r"[:：] ?")


def get_topic(subject: str) -> str:
    """Return `subject` without reply and forward prefixes and tags."""
    topic = _TAG_PATTERN.sub("", " ".join(subject[:MAX_SUBJECT_LENGTH].split()))
    while is_reply_subject(topic) or is_forward_subject(topic):
        topic = _TAG_PATTERN.sub("", _COLON_PATTERN.split(topic, maxsplit=1)[1])
    return topic
