"""Finds the two ends of a flight in a passage of text."""

import re
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from topcard.analysis.plans.airports import Airport, find_airport, find_city_zone
from topcard.analysis.plans.prose.wording import PROPER_NAME

_BRACKETED_CODE = re.compile(r"\(([A-Z]{3})\)")
_BARE_CODE = re.compile(r"\b[A-Z]{3}\b")
# Upper-case words of itineraries that are also IATA codes.
_RESERVED_WORDS = re.compile(
    "JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC|MON|TUE|WED|THU|FRI|SAT|SUN|THE|AND|FOR|NOT"
    "|NON|YOU|ALL|NEW|AIR|REF|PNR|DEP|ARR|BAG|TAX|FEE|VAT|MRS|USA|USD|EUR|GBP|UTC|GMT|CET|[ECMP][SD]T"
)
_SKIPPED_TIME = r"(?:[\d:.apm]{1,8} ){0,2}"
_ORIGIN = re.compile(
    rf"\b(?i:from|leaves|leaving|depart(?:s|ing|ure)?(?: from)?):? {_SKIPPED_TIME}({PROPER_NAME})"
    rf"|\b({PROPER_NAME}) (?=(?:to|→|->|–|-) [A-Z])"
)
_DESTINATION = re.compile(
    rf"(?:\b(?i:to|for|arriv(?:es|ing|al|e)(?: in| at)?|lands? in):?|→|->| [–-]) {_SKIPPED_TIME}"
    rf"({PROPER_NAME})"
)


@dataclass(frozen=True, slots=True)
class RouteEnd:
    city: str = ""
    zone: ZoneInfo | None = None
    airport: Airport | None = None

    @property
    def key(self) -> str:
        return self.airport.code if self.airport else self.city


def find_route(text: str, user_zone: ZoneInfo) -> tuple[RouteEnd, RouteEnd]:
    """Return the origin and the destination; an end that is not stated is empty."""
    bare_codes = [code for code in _BARE_CODE.findall(text) if not _RESERVED_WORDS.fullmatch(code)]
    for codes in (_BRACKETED_CODE.findall(text), bare_codes):
        airports = [airport for code in dict.fromkeys(codes) if (airport := find_airport(code))]
        if len(airports) >= 2:
            return _build_end(airports[0]), _build_end(airports[1])
    return _find_city(_ORIGIN, text, user_zone), _find_city(_DESTINATION, text, user_zone)


def has_airport_codes(text: str) -> bool:
    codes = [code for code in _BRACKETED_CODE.findall(text) if not _RESERVED_WORDS.fullmatch(code)]
    return sum(find_airport(code) is not None for code in set(codes)) >= 2


def _build_end(airport: Airport) -> RouteEnd:
    return RouteEnd(airport.city, airport.time_zone, airport)


def _find_city(pattern: re.Pattern[str], text: str, user_zone: ZoneInfo) -> RouteEnd:
    """Return the first name that starts with a city, as "London Heathrow" does."""
    for match in pattern.finditer(text):
        words = re.split(r"[ -]", match[match.lastindex or 1].title())
        for word_count in range(len(words), 0, -1):
            city = " ".join(words[:word_count])
            if zone := find_city_zone(city, user_zone):
                return RouteEnd(city, zone)
    return RouteEnd()
