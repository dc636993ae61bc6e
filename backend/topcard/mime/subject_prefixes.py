"""The prefixes that mail clients put before the subject of a reply or a forward."""

import re

_REPLY_PATTERN = re.compile(r"(?:re|aw|sv|antw|回复|回覆)(?:\[\d\d?\])?\s?[:：]", re.IGNORECASE)
_FORWARD_PATTERN = re.compile(r"(?:fwd?|wg|tr|rv|enc|vb|转发|転送)\s?[:：]", re.IGNORECASE)


def is_reply_subject(subject: str) -> bool:
    return bool(_REPLY_PATTERN.match(subject))


def is_forward_subject(subject: str) -> bool:
    return bool(_FORWARD_PATTERN.match(subject))
