"""The structured facts that the extractors find in one message."""

from dataclasses import dataclass

from topcard.analysis.due_dates import find_due_date
from topcard.analysis.login_codes import find_login_code
from topcard.analysis.plans import ExtractedPlan, extract_plans
from topcard.analysis.types import AnalysisInput, DueDate


@dataclass(frozen=True, slots=True)
class Findings:
    login_code: str | None = None
    due_date: DueDate | None = None
    plans: tuple[ExtractedPlan, ...] = ()

    @property
    def deadline_phrase(self) -> str | None:
        return self.due_date.phrase if self.due_date and self.due_date.is_deadline else None

    @property
    def confirmed_plan(self) -> ExtractedPlan | None:
        """The first invite or booking; a proposal in prose is neither."""
        return next((plan for plan in self.plans if plan.is_invite or plan.is_certain), None)


def extract_findings(analysis_input: AnalysisInput) -> Findings:
    message = analysis_input.message
    return Findings(
        login_code=find_login_code(message.subject, message.text),
        due_date=find_due_date(
            message.subject, message.new_text, analysis_input.received_at, analysis_input.time_zone
        ),
        plans=extract_plans(analysis_input),
    )
