"""Bounded field types and the base class that request and response schemas share."""

from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field

# PostgreSQL's text type rejects NUL.
NO_NUL_PATTERN = r"^[^\x00]*$"
_TIME_ZONE_NAMES = frozenset(available_timezones())
_MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


def _check_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return name


def _check_timestamp(value: datetime) -> datetime:
    if not _MIN_TIMESTAMP <= value < _MAX_TIMESTAMP:
        raise ValueError(f"expected a year from {_MIN_TIMESTAMP.year} to {_MAX_TIMESTAMP.year}")
    return value


GmailId = Annotated[str, Field(pattern=r"^[0-9A-Za-z_-]{1,64}$")]
ShortText = Annotated[str, Field(max_length=320, pattern=NO_NUL_PATTERN)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(_check_time_zone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_check_timestamp)]
