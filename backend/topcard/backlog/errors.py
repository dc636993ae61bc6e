from topcard.errors import AppError


class CountOutdatedError(AppError):
    """The request does not fit the run's current state, so the app has to reload it."""

    status_code = 409
    code = "backlog_outdated"
