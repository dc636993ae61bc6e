"""Reply and forward prefixes in subject lines."""

import re

MAX_SUBJECT_LENGTH = 300

_REPLY_PATTERN = re.compile(r"(?:re|aw|sv|antw|回复|回覆) ?[:：]", re.IGNORECASE)
_FORWARD_PATTERN = re.compile(r"(?:fwd?|wg|tr|rv|enc|vb|转发|転送) ?[:：]", re.IGNORECASE)
_LIST_TAG_PATTERN = re.compile(r"^\[[^\]]{1,40}\] (?=\S)")
_COLON_PATTERN = re.compile(r"[:：] ?")


def is_reply_subject(subject: str) -> bool:
    return bool(_REPLY_PATTERN.match(subject))


def is_forward_subject(subject: str) -> bool:
    return bool(_FORWARD_PATTERN.match(subject))


def get_topic(subject: str) -> str:
    """Return `subject` without reply and forward prefixes and list tags."""
    topic = _LIST_TAG_PATTERN.sub("", " ".join(subject[:MAX_SUBJECT_LENGTH].split()))
    while is_reply_subject(topic) or is_forward_subject(topic):
        topic = _LIST_TAG_PATTERN.sub("", _COLON_PATTERN.split(topic, maxsplit=1)[1])
    return topic
