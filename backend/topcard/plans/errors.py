from topcard.errors import AppError


class CalendarScopeMissingError(AppError):
    status_code = 403
    code = "calendar_scope_missing"


class PlanCancelledError(AppError):
    status_code = 409
    code = "plan_cancelled"


class InviteMismatchError(AppError):
    """The invite reuses the UID of an event that somebody else organises."""

    status_code = 409
    code = "invite_mismatch"
