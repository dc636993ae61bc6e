"""Short names for people and organisations."""

import re

from topcard.mime.types import Address

MAX_NAME_LENGTH = 40

_AFFILIATION_PATTERN = re.compile(r" ?[(<|@]| (?:via|from|at|[-–—]) ")
_TITLE_PATTERN = re.compile(r"(?:dr|prof|mr|mrs|ms|mx)\.? ", re.IGNORECASE)
_ORGANISATION_PATTERN = re.compile(
    r"\b(?:the|team|support|office|services?|desk|department|inc|ltd|llc|gmbh|group|school|club"
    r"|bank|hotel|clinic|dental|studio|management|operations|resources|hr|it)\b|[&\d]",
    re.IGNORECASE,
)


def get_first_name(display_name: str) -> str:
    """Return the given name in "Ana Silva" or "Silva, Ana"; other names are kept whole."""
    name = _AFFILIATION_PATTERN.split(display_name[:MAX_NAME_LENGTH])[0].strip(" '\"")
    if _TITLE_PATTERN.match(name) or _ORGANISATION_PATTERN.search(name):
        return name
    family_name, _, given_names = name.partition(", ")
    # In "Ana Silva, PhD" the comma introduces a qualification, not the given name.
    words = (given_names if given_names and " " not in family_name else family_name).split()
    return words[0] if words and not words[0].endswith(".") else name


def get_short_name(sender: Address) -> str:
    """Return a person's given name, or the whole name of the organisation that owns the domain."""
    compact_name = "".join(filter(str.isalnum, sender.name[:MAX_NAME_LENGTH])).casefold()
    if compact_name and compact_name in sender.address.rpartition("@")[2].replace("-", ""):
        return sender.name[:MAX_NAME_LENGTH]
    return get_first_name(sender.name) or sender.address[:MAX_NAME_LENGTH] or "The sender"
