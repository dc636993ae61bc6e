"""Airport names, cities and time zones by IATA code."""

from dataclasses import dataclass
from functools import cache
from zoneinfo import ZoneInfo

import airportsdata


@dataclass(frozen=True, slots=True)
class Airport:
    code: str
    name: str
    city: str
    zone_name: str

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.zone_name)


@cache
def _load_airports() -> dict[str, Airport]:
    return {
        code: Airport(code, row["name"], row["city"] or code, row["tz"])
        for code, row in airportsdata.load("IATA").items()
    }


def find_airport(code: str) -> Airport | None:
    return _load_airports().get(code.upper())
