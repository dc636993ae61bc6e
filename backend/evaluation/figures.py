"""The result type shared by the evaluation and benchmark modules."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Figure:
    name: str
    value: float
    unit: str
    baseline: float | None = None
    target: float | None = None
    meets_target: bool | None = None
    """None when the figure has no target."""
