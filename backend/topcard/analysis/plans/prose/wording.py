"""Phrases that confirm, change or cancel a plan, and the names and references in them."""

import re

_CAPITALIZED_WORD = (
    r"(?!(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs?)?|Fri|Sat(?:ur)?|Sun)(?:day)?\b"
    r"|(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?"
    r"|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?|I|[AP]M|Noon)\b)"
    r"(?:(?:Dr|St|Mr|Ms|Mrs)\.|[A-ZÀ-Þ][\w'&-]{0,30})"
)
PROPER_NAME = (
    rf"{_CAPITALIZED_WORD}(?: (?:(?:of|de|del|da|di|la|le|the|&) )?{_CAPITALIZED_WORD}){{0,5}}"
)
"""Source of a case-sensitive pattern for a name such as "Osteria Verde"."""

CONFIRMATION = re.compile(
    r"\b(?:confirm(?:ed|ation| your (?:stay|booking|reservation|appointment))"
    r"|booked|reserved|you(?:'re| are) (?:registered|going|all set)"
    r"|your (?:\w+ ){0,2}(?:reservation|booking|appointment|e-?ticket|tickets?|itinerary) "
    r"(?!now|today\b|online)|record locator|booking (?:ref|code|number))",
    re.IGNORECASE,
)
CHANGE = re.compile(
    r"\b(?:moved?|moving|re-?schedul\w+|re-?booked|push(?:ed)?|postpon\w+|delayed|changed?"
    r"|brought forward|instead|make it|new (?:\w+ )?(?:time|date|departure)"
    r"|now (?:depart|leave|start|begin|at\b|on\b)\w*)",
    re.IGNORECASE,
)
SUPERSEDED_TIME_PREFIX = re.compile(
    r"\b(?:was|instead of|rather than|not|previous(?:ly)?|original(?:ly)?|old|formerly)"
    r"(?: (?:scheduled|due|departure|departing|arrival|time|date|on|at|for)){0,4}:? \Z"
    r"|\b(?:moved?|moving|changed?|rescheduled?|pushed|postponed|delayed)\b[^.\n]{0,30} from \Z",
    re.IGNORECASE,
)

_CANCELLATION = re.compile(
    r"\b(?:(?:has|have|had|is|are|was|were|'s)(?: now| been| being| successfully){0,3}"
    r" (?:cancell?ed|called off)|(?:have|has|had|need|going) to cancel"
    r"|(?:we|i)(?: have|'ve| are| am|'re|'m)? cancell?(?:ed|ing)|cancellation (?:is )?confirm)"
    r"|\A[^\n]{0,60}\bcancell?ed\b|\Acancellation\b",
    re.IGNORECASE,
)
_CONDITION = re.compile(
    r"\b(?:if|unless|should|case|when|whether|not|be|never|plans)\b[^.!?\n]{0,60}\Z|n't\b.{0,9}\Z",
    re.IGNORECASE,
)
_REPLACEMENT = re.compile(r"\b(?:re-?booked|rescheduled|moved) (?:you |it )?(?:to|on|for)\b", re.I)
_REFERENCE = re.compile(
    r"\b(?i:confirmation|booking|reservation|record locator|pnr|reference|ref|itinerary)"
    r"(?i: (?:number|code|no|reference|ref|id))?(?i: is| is still| remains)?[\s:#*(.]{1,8}"
    r"(?P<code>(?!20\d\d\b)(?=[A-Z-]{0,12}\d)[A-Z0-9][A-Z0-9-]{2,18}[A-Z0-9]|[A-Z]{6})\b(?![.:/]\d)"
)
_LABEL_WORDS = {"NUMBER", "STATUS", "CHANGE", "UPDATE", "FLIGHT", "TICKET", "POLICY"}
_LOCATION_LINE = re.compile(
    r"^[-*• ]{0,3}(?:where|location|venue|place|address)[* ]{0,2}(?::|\n| (?=\d))[* ]{0,3}\n?"
    r"(?P<place>[^\W_].{1,150})",
    re.IGNORECASE | re.MULTILINE,
)
_STREET_ADDRESS = re.compile(
    r"\b\d{1,5} (?:[A-Z][a-z]{1,20} ){1,3}"
    r"(?:Street|St|Avenue|Ave|Road|Rd|Lane|Boulevard|Blvd|Drive|Square|Place|Way)\b"
)


def states_cancellation(text: str) -> bool:
    """Return True for a stated cancellation, but not for a policy or a rebooking."""
    is_stated = any(
        not _CONDITION.search(text, max(0, match.start() - 80), match.start())
        and not _CONDITION.search(match[0])
        for match in _CANCELLATION.finditer(text)
    )
    return is_stated and not _REPLACEMENT.search(text)


def find_reference(text: str) -> str | None:
    codes = (match["code"] for match in _REFERENCE.finditer(text))
    return next((code for code in codes if code not in _LABEL_WORDS), None)


def find_address(text: str) -> str | None:
    """Return a labelled location, or else a street address."""
    if labelled := _LOCATION_LINE.search(text):
        return labelled["place"].rstrip(".")
    street = _STREET_ADDRESS.search(text)
    return street[0] if street else None
