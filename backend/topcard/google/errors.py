"""Google failures, classified by what the caller should do about them."""


class GoogleError(Exception):
    """A call to Google failed. The message never contains mail content or tokens."""


class ReauthRequiredError(GoogleError):
    """Google rejected the refresh token, or answered 401 again after a refresh."""


class PermissionDeniedError(GoogleError):
    """The grant lacks a scope, or an administrator blocks the API. A retry cannot succeed."""


class NotFoundError(GoogleError):
    """The message, thread, filter or event does not exist."""


class HistoryExpiredError(GoogleError):
    """The history cursor is too old, so the mailbox needs a full resync."""


class InvalidRequestError(GoogleError):
    """Google rejected the request itself. A retry cannot succeed."""


class ConflictError(InvalidRequestError):
    """The resource id is already in use, or the resource changed since it was read."""


class FilterLimitError(InvalidRequestError):
    """The account already has the maximum number of filters."""


class ResponseTooLargeError(GoogleError):
    """A batch's response exceeds the memory limit. Each of its calls can succeed alone."""


class TransientError(GoogleError):
    """A quota error or an outage. The call is safe to repeat after `retry_after_seconds`."""

    def __init__(self, message: str, retry_after_seconds: float = 1.0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnconfirmedRequestError(TransientError):
    """A server error or a lost response. Only an idempotent call is safe to repeat."""


class SendOutcomeUnknownError(GoogleError):
    """Gmail may have accepted the message, so the send must not be repeated automatically."""
