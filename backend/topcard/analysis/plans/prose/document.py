"""The text that the prose extractors search, with lazily found time expressions."""

import re
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from zoneinfo import ZoneInfo

from topcard.analysis.builtin.subjects import get_topic, is_reply_subject
from topcard.analysis.plans.prose.wording import find_reference, states_cancellation
from topcard.analysis.time_expressions import TimeExpression, find_time_expressions
from topcard.analysis.types import AnalysisInput

MAX_TEXT_LENGTH = 6_000
MAX_SENTENCE_RADIUS = 240

_SPACES = re.compile(r"[^\S\n]+")
_URL = re.compile(r"<?https?://\S+")
_SOFT_LINE_BREAK = re.compile(r"\n(?<=[^\n]{54}[a-z0-9,]\n)(?![A-Z][\w -]{0,20}:|[-*•\n])")
_SENTENCE_BOUNDARY = re.compile(r"\n|(?<!\b[DM]r)(?<!\b[SM][ts])(?<!\bMrs)[.!?](?= [A-Z])")


@dataclass(frozen=True)
class Document:
    analysis_input: AnalysisInput

    @property
    def user_zone(self) -> ZoneInfo:
        return self.analysis_input.time_zone

    @property
    def received_at(self) -> datetime:
        return self.analysis_input.received_at

    @property
    def sender_name(self) -> str:
        return self.analysis_input.message.sender.name

    @cached_property
    def subject(self) -> str:
        return get_topic(self.analysis_input.message.subject)

    @cached_property
    def is_reply(self) -> bool:
        """True when the subject repeats an earlier message, so its details may be outdated."""
        return is_reply_subject(self.analysis_input.message.subject)

    @cached_property
    def lower_text(self) -> str:
        """The subject and the unprocessed body, for cheap substring checks."""
        return f"{self.subject}\n{self.analysis_input.message.new_text[:MAX_TEXT_LENGTH]}".lower()

    @cached_property
    def text(self) -> str:
        """The subject and the body without URLs, with hard-wrapped lines joined."""
        body = _URL.sub("", self.analysis_input.message.new_text[: 3 * MAX_TEXT_LENGTH])
        body = _SPACES.sub(" ", body.replace("’", "'")).replace(" \n", "\n").replace("\n ", "\n")
        body = _SOFT_LINE_BREAK.sub(" ", body[:MAX_TEXT_LENGTH])
        return body if self.is_reply else f"{self.subject}\n\n{body}"

    @cached_property
    def expressions(self) -> list[TimeExpression]:
        return find_time_expressions(self.text, self.received_at, self.user_zone)

    @cached_property
    def reference(self) -> str | None:
        return find_reference(f"{self.subject}\n{self.text}")

    @cached_property
    def is_cancellation(self) -> bool:
        return self.contains_any("cancel", "called off") and states_cancellation(self.text)

    def contains_any(self, *fragments: str) -> bool:
        return any(fragment in self.lower_text for fragment in fragments)

    def find_sentence_span(self, start: int, end: int) -> tuple[int, int]:
        """Return the offsets of the sentence or line around `text[start:end]`."""
        lower_bound, upper_bound = max(0, start - MAX_SENTENCE_RADIUS), end + MAX_SENTENCE_RADIUS
        earlier = list(_SENTENCE_BOUNDARY.finditer(self.text, lower_bound, start + 1))
        sentence_start = max((m.end() for m in earlier if m.end() <= start), default=lower_bound)
        later = _SENTENCE_BOUNDARY.search(self.text, end - 1, upper_bound)
        return sentence_start, later.end() if later else min(upper_bound, len(self.text))

    def is_preceded_by(self, offset: int, pattern: re.Pattern[str]) -> bool:
        """Return whether `pattern`, which ends in `\\Z`, matches directly before `offset`."""
        return pattern.search(self.text, max(0, offset - 60), offset) is not None
