"""Recognises what a sentence arranges, and names it."""

import re
from dataclasses import dataclass
from datetime import datetime

from topcard.analysis.plans.prose.document import Document
from topcard.analysis.plans.prose.wording import PROPER_NAME, find_address
from topcard.analysis.plans.titles import format_journey_title, format_table_title, join_present
from topcard.analysis.plans.types import JOURNEY_CATEGORIES, PlanCategory

MAX_HEADING_LENGTH = 120

# In order of precedence: "a table for dinner" is a restaurant booking.
_ACTIVITY_SOURCES = {
    PlanCategory.RESTAURANT: r"table (?:for|at|is|has)|(?:your|a) table|party of \d\d?"
    r"|(?:dinner|lunch|brunch|restaurant) (?:reservation|booking)"
    r"|reservation (?:at [^\n]{1,40} )?for (?:\d\d?|two)(?: people| guests)?"
    r"(?![:./ ]?\d| [a-z]+ \d)",
    PlanCategory.TRAIN: r"(?:your|the|my|our) train|train (?:tickets?|to|from|\d+)",
    PlanCategory.BUS: r"(?:your|the|my|our) (?:bus|coach)|bus (?:tickets?|to|from)",
    PlanCategory.FLIGHT: r"your flight",
    PlanCategory.CAR: r"rental car|car (?:rental|hire)|your taxi",
    PlanCategory.TICKET: r"tickets? (?:for|to)|(?:your|\d) (?:e-?)?tickets|concert|doors open",
    PlanCategory.APPOINTMENT: r"appointment|dentist|check-?up|haircut|consultation|viewing",
    PlanCategory.MEAL: r"dinner|lunch|brunch|breakfast|supper|coffee|drinks|barbecue|bbq",
    PlanCategory.MEETING: r"meeting|interview|(?:a|our|the|phone|video|quick|conference) call"
    r"|catch[- ]?up|kick-?off|stand-?up|workshop|webinar|rehearsal|party|wedding|session|demo"
    r"|(?:the|our|a) (?:\w+ )?(?:review|sync)|meet|are meeting|re meeting"
    r"|get together|see you|let's (?:talk|chat|speak)",
    PlanCategory.OTHER: r"your (?:reservation|booking|class|lesson)",
}
_ACTIVITIES = {
    category: re.compile(rf"\b(?:{source})\b", re.IGNORECASE)
    for category, source in _ACTIVITY_SOURCES.items()
}

_VENUE = re.compile(
    rf"(?:\b(?:at|in)|@) (?:the )?"
    rf"(?P<name>(?i:room|conference room) [A-Z0-9]\w{{0,9}}|{PROPER_NAME})"
)
_COMPANION = re.compile(rf"\bwith (?P<name>{PROPER_NAME})")
_TITLE_LINE = re.compile(r"^(?:topic|event|what|title|show): ?(?P<name>\S.{1,120})", re.I | re.M)
_HEADING = re.compile(rf"(?:^|[.:] )(?P<name>{PROPER_NAME})\n\Z", re.MULTILINE)
_EVENT_NAME = re.compile(rf"\b[Tt]ickets? (?:for|to) (?:see )?(?:the )?(?P<name>{PROPER_NAME})")
_ORIGIN = re.compile(
    rf"(?:\b(?i:from|leaves|departs):?|\d:(?= [^\n]{{1,60}} (?:to|→) )) (?P<name>{PROPER_NAME})"
)
_DESTINATION = re.compile(rf"(?:\b(?i:to|for|arrives (?:in|at)):?|→) (?P<name>{PROPER_NAME})")
_PARTY_SIZE = re.compile(
    r"\b(?:(?:table|reservation) for|party of|party size:?|guests:?) (\d\d?)\b(?![:.]\d| ?[ap]m)"
    r"|\b(\d\d?) (?:people|guests)\b",
    re.IGNORECASE,
)
_UNNAMED_MEETING = re.compile(r"meet|a?re meeting|get together|see you|let's .*")
_SUBJECT_TAIL = re.compile(
    r"(?:[ ,:@(?-]|\b(?:on|at|to|for|is|this|has been|moved|rescheduled|cancell?ed)\b){1,8}\Z",
    re.IGNORECASE,
)
_ARTICLE = re.compile(r"^(?:a|our|the|my|your|quick) ")


@dataclass(frozen=True, slots=True)
class Activity:
    category: PlanCategory
    phrase: str
    """The lower-case words that name it, such as "dinner"; empty when the subject names it."""

    @property
    def is_generic(self) -> bool:
        """True for words such as "see you", which leave the occasion to the rest of the email."""
        return self.category is PlanCategory.OTHER or bool(_UNNAMED_MEETING.fullmatch(self.phrase))


def find_activity(text: str) -> Activity | None:
    for category, pattern in _ACTIVITIES.items():
        if match := pattern.search(text):
            return Activity(category, _ARTICLE.sub("", match[0].lower()))
    return None


def find_party_size(text: str) -> int | None:
    match = _PARTY_SIZE.search(text)
    return int(match[1] or match[2]) if match else None


def find_venue(text: str) -> str | None:
    return _find_name(_VENUE, text)


def find_location(document: Document, activity: Activity, context: str) -> str | None:
    if activity.category in JOURNEY_CATEGORIES:
        return _find_name(_ORIGIN, f"{context}\n{document.text}")
    venue = find_venue(context)
    # In personal mail, an address elsewhere in the text is usually part of a signature.
    is_booking = activity.category not in (PlanCategory.MEAL, PlanCategory.MEETING)
    address = find_address(document.text if is_booking or not venue else context)
    if address is None or (venue and venue in address):
        return address or venue
    return (
        address
        if activity.category is PlanCategory.RESTAURANT
        else join_present(", ", venue, address)
    )


def format_title(document: Document, activity: Activity, context: str, start: datetime) -> str:
    """Name the plan from `context`, the sentences that state it."""
    whole_text = f"{context}\n{document.text}"
    if labelled_title := _find_name(_TITLE_LINE, document.text):
        return labelled_title
    match activity.category:
        case PlanCategory.RESTAURANT:
            return format_table_title(find_venue(whole_text) or document.sender_name, start)
        case PlanCategory.TRAIN | PlanCategory.BUS | PlanCategory.FLIGHT:
            origin, destination = (_find_name(end, whole_text) for end in (_ORIGIN, _DESTINATION))
            return format_journey_title(activity.category, origin or "", destination or "")
        case PlanCategory.TICKET:
            return _find_name(_EVENT_NAME, whole_text) or _find_heading(document, context)
        case PlanCategory.CAR:
            return join_present(" from ", activity.phrase.capitalize(), document.sender_name)
        case _:
            return _format_personal_title(document, activity, context)


def _format_personal_title(document: Document, activity: Activity, context: str) -> str:
    topic = _get_subject_topic(document)
    topic_activity = find_activity(topic)
    is_named_by_subject = (
        activity.category is PlanCategory.MEETING
        and topic_activity is not None
        and not topic_activity.is_generic
        and " " in topic
    )
    if is_named_by_subject or not activity.phrase:
        return topic
    is_unnamed = _UNNAMED_MEETING.fullmatch(activity.phrase)
    name = "Meeting" if is_unnamed else activity.phrase.capitalize()
    venue = find_venue(context)
    if venue and activity.category is PlanCategory.MEAL:
        return f"{name} at {venue}"
    if companion := _find_name(_COMPANION, context):
        return f"{name} with {companion}"
    is_business = activity.category in (PlanCategory.APPOINTMENT, PlanCategory.OTHER)
    if is_business:
        return join_present(" at ", name, venue or document.sender_name)
    return join_present(" with ", name, document.sender_name)


def _find_heading(document: Document, context: str) -> str:
    """Return the name that ends the line above `context`, or else the subject."""
    preceding_text = document.text.partition(context)[0][-MAX_HEADING_LENGTH:]
    return _find_name(_HEADING, preceding_text) or document.subject


def _get_subject_topic(document: Document) -> str:
    """Return the subject up to its first day, time or note of a change."""
    end = len(document.subject)
    if not document.is_reply and document.expressions:
        end = min(end, document.expressions[0].start)
    return _SUBJECT_TAIL.sub("", document.subject[:end]) or document.subject


def _find_name(pattern: re.Pattern[str], text: str) -> str | None:
    match = pattern.search(text)
    return match["name"] if match else None
