"""Airport names, cities and time zones by IATA code."""

from collections import Counter, defaultdict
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


@cache
def _weigh_city_zones() -> dict[str, Counter[str]]:
    weights: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for airport in _load_airports().values():
        weights[airport.city.lower()][airport.zone_name] += (
            2 if "International" in airport.name else 1
        )
    return dict(weights)


def find_city_zone(city: str, preferred_zone: ZoneInfo) -> ZoneInfo | None:
    """Return the zone of the largest city of that name, measured by its airports."""
    weights = _weigh_city_zones().get(city.lower())
    if weights is None:
        return None
    return ZoneInfo(max(weights, key=lambda name: (weights[name], name == preferred_zone.key)))
