"""Turns an API error response into the `GoogleError` that tells the caller what to do."""

import json
import re
from datetime import datetime
from email.utils import parsedate_to_datetime

from googleapiclient.errors import HttpError

from topcard.google import errors

RATE_LIMIT_REASONS = frozenset(
    {"rateLimitExceeded", "userRateLimitExceeded", "dailyLimitExceeded", "quotaExceeded"}
)
MIN_RETRY_SECONDS = 1.0
# Gmail intermittently refuses valid requests with status 400 and this text. Its reason,
# `failedPrecondition`, also covers final errors such as a duplicate filter.
INTERMITTENT_FAILURE_MESSAGE = "Precondition check failed."
# Sending and bandwidth limits state their end only in the message text.
RETRY_TIME_PATTERN = re.compile(r"Retry after (\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,6})?Z)")

FINAL_ERROR_CLASSES: dict[int, type[errors.GoogleError]] = {
    401: errors.ReauthRequiredError,
    403: errors.PermissionDeniedError,
    404: errors.NotFoundError,
    409: errors.ConflictError,
    410: errors.NotFoundError,
    412: errors.ConflictError,
}


def classify_http_error(error: HttpError, now: datetime) -> errors.GoogleError:
    status = error.status_code
    reason = _read_reason(error.content)
    # Google's own message can quote addresses and search terms, so it is not repeated.
    message = f"Google returned status {status}, reason {reason}"
    if status == 429 or (status == 403 and reason in RATE_LIMIT_REASONS):
        return errors.TransientError(message, _read_retry_seconds(error, now))
    if status == 400 and error.reason == INTERMITTENT_FAILURE_MESSAGE:
        return errors.TransientError(message)
    if status == 408 or status >= 500:
        return errors.UnconfirmedRequestError(message, _read_retry_seconds(error, now))
    return FINAL_ERROR_CLASSES.get(status, errors.InvalidRequestError)(message)


def _read_reason(content: bytes) -> str:
    try:
        return str(json.loads(content)["error"]["errors"][0]["reason"])
    except (ValueError, LookupError, TypeError):
        return "unknown"


def _read_retry_seconds(error: HttpError, now: datetime) -> float:
    header = error.resp.get("retry-after", "")
    try:
        if header.isdigit():
            seconds = float(header)
        elif match := RETRY_TIME_PATTERN.search(error.reason):
            seconds = (datetime.fromisoformat(match[1]) - now).total_seconds()
        else:
            seconds = (parsedate_to_datetime(header) - now).total_seconds()
    except (ValueError, TypeError):
        return MIN_RETRY_SECONDS
    return max(seconds, MIN_RETRY_SECONDS)
