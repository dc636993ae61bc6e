"""Classifies a plan by the words of its title."""

import re

from topcard.analysis.plans.types import PlanCategory

_CATEGORY_PATTERNS = {
    PlanCategory.FLIGHT: r"flight",
    PlanCategory.HOTEL: r"hotel|hostel|stay at",
    PlanCategory.RESTAURANT: r"table (?:for|at)|restaurant",
    PlanCategory.MEAL: r"dinner|lunch|brunch|breakfast|supper|coffee|drinks",
    PlanCategory.TRAIN: r"train (?:to|from|journey|ticket)",
    PlanCategory.APPOINTMENT: r"appointment|dentist|doctor|check-?up|haircut",
    PlanCategory.TICKET: r"concert|tickets? (?:for|to)",
}
_CATEGORY = re.compile(
    "|".join(rf"\b(?P<{name}>{pattern})\b" for name, pattern in _CATEGORY_PATTERNS.items()),
    re.IGNORECASE,
)


def find_category(title: str) -> PlanCategory | None:
    match = _CATEGORY.search(title)
    return PlanCategory(match.lastgroup) if match and match.lastgroup else None
