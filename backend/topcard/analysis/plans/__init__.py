"""Finds invites, bookings and arrangements in an email."""

from topcard.analysis.plans.extraction import extract_plans
from topcard.analysis.plans.types import ExtractedPlan, PlanCategory, PlanKind

__all__ = ["ExtractedPlan", "PlanCategory", "PlanKind", "extract_plans"]
