"""Finds days and clock times in prose and resolves them against a reference day."""

from topcard.analysis.time_expressions.finder import find_time_expressions
from topcard.analysis.time_expressions.types import DayKind, TimeExpression

__all__ = ["DayKind", "TimeExpression", "find_time_expressions"]
