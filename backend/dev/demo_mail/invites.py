"""iCalendar requests in the two dialects that most invitations use."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from dev.demo_mail.templates import Contact, Invite

# Outlook names zones as Windows does, so a reader needs this definition to resolve the TZID.
OUTLOOK_TIME_ZONE = """\
BEGIN:VTIMEZONE
TZID:Eastern Standard Time
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE"""
PRODUCT_IDS = {
    "google": "-//Google Inc//Google Calendar 70.9054//EN",
    "outlook": "Microsoft Exchange Server 2010",
}


def build_calendar_request(
    invite: Invite, organizer: Contact, attendees: Sequence[Contact], sent_at: datetime
) -> str:
    end = invite.start + timedelta(minutes=invite.minutes)
    lines = [
        "BEGIN:VCALENDAR",
        f"PRODID:{PRODUCT_IDS[invite.style]}",
        "VERSION:2.0",
        "METHOD:REQUEST",
        *(OUTLOOK_TIME_ZONE.splitlines() if invite.style == "outlook" else []),
        "BEGIN:VEVENT",
        f"DTSTART{format_event_time(invite, invite.start)}",
        f"DTEND{format_event_time(invite, end)}",
        f"DTSTAMP:{sent_at.astimezone(UTC):%Y%m%dT%H%M%SZ}",
        f"UID:{invite.uid}",
        f"ORGANIZER;CN={organizer.name}:mailto:{organizer.address}",
        *(
            "ATTENDEE;ROLE=REQ-PARTICIPANT;PARTSTAT=NEEDS-ACTION;RSVP=TRUE;\n"
            f" CN={attendee.name}:mailto:{attendee.address}"
            for attendee in attendees
        ),
        f"SUMMARY:{invite.title}",
        f"LOCATION:{invite.location}",
        "SEQUENCE:0",
        "STATUS:CONFIRMED",
        "END:VEVENT",
        "END:VCALENDAR",
    ]
    return "\n".join(lines) + "\n"


def format_event_time(invite: Invite, moment: datetime) -> str:
    if invite.style == "outlook":
        return f";TZID=Eastern Standard Time:{moment:%Y%m%dT%H%M%S}"
    return f":{moment.astimezone(UTC):%Y%m%dT%H%M%SZ}"
