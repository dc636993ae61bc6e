"""Recognises cold sales and recruiting mail, which imitates a personal request."""

import re

from topcard.analysis.builtin.sentences import normalize_apostrophes

MAX_TEXT_LENGTH = 1_500
MIN_CUE_COUNT = 2
"""A neighbour may also ask for "a quick call", so one cue is not enough."""

_CUE_PATTERNS = tuple(
    re.compile(source, re.IGNORECASE)
    for source in (
        # How the sender found the reader.
        r"\b(?:came across|stumbled (?:up)?on|going through|looking at|impressed (?:by|with)"
        r"|found|saw) your (?:\w+ )?(?:profile|background|website|site|company|work|experience)",
        r"\b(?:noticed|saw) (?:that )?\w+ (?:is|are|just|recently)\b"
        r"|\breach(?:ing)? out\b|\bam contacting you\b",
        r"\b(?:companies|teams|businesses|brands|leaders|people) like (?:yours?|you)\b",
        # What the sender sells.
        r"\bwe (?:help|offer|provide|speciali[sz]e|work with|partner with)\b"
        r"|\b(?:have|just|recently) helped\b"
        r"|\bour (?:\w+ )?(?:platform|solutions?|services|agency|clients?|customers|team offers)\b",
        r"\b\d{1,2}x\b|\b(?:boost|grow|increase|double|scale|cut|reduce)s? (?:your|their)\b",
        r"\b(?:leads|pipeline|seo|roi|outsourc\w+|backlinks?|guest post|case stud(?:y|ies))\b",
        r"\b(?:demo|free (?:trial|audit|quote)|price list|pricing|verified contacts)\b"
        r"|\b(?:a|business) proposal\b",
        r"\b(?:hiring|recruiting) (?:for|an?)\b|\b(?:exciting|new|great) (?:opportunity|role)\b",
        r"\bmy client\b|\b(?:salary|equity|day rate|compensation)\b",
        r"\bdear (?:friend|sir|madam|beneficiary)\b|\b(?:inheritance|bank details)\b",
        # What the sender asks for.
        r"\b(?:quick|brief|short|intro(?:ductory)?) (?:call|chat)\b|\bfor an intro\b",
        r"\b(?:10|15|20|30)[ -]min(?:ute)?s?\b|\bcalendly\b",
        r"\b(?:open to|worth) (?:an? |exploring|chatting|learning)|\bwould you be interested\b",
        r"\A(?:re: )?quick question\b",
        # Follow-ups to mail that had no answer.
        r"\bbump(?:ing)? this\b|\btop of your inbox\b|\bcircl(?:e|ing) back\b|\bhaven't heard\b",
        r"\bmy (?:last|previous) (?:e-?mail|note|message)\b",
        r"\b(?:right|best) person\b|\bnot interested\b",
    )
)


def is_sales_pitch(subject: str, text: str) -> bool:
    """The result is meaningful only for a sender with whom the user has no history."""
    content = normalize_apostrophes(" ".join(f"{subject} {text}"[:MAX_TEXT_LENGTH].split()))
    return sum(bool(pattern.search(content)) for pattern in _CUE_PATTERNS) >= MIN_CUE_COUNT
