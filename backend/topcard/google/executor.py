"""Sends one account's API requests, singly or in batches, and classifies their failures."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field, replace

from googleapiclient.errors import BatchError, HttpError

from topcard.clock import Clock
from topcard.google.classification import classify_http_error
from topcard.google.credentials import AuthorizedHttp
from topcard.google.endpoints import ApiRequest, ApiResource, JsonObject
from topcard.google.errors import (
    GoogleError,
    PermissionDeniedError,
    ReauthRequiredError,
    TransientError,
    UnconfirmedRequestError,
)
from topcard.google.quota import QuotaBudget

MAX_BATCH_SIZE = 50
# The library holds several copies of a batch's response, and one message can have 50 MB.
MAX_BATCH_RESPONSE_BYTES = 20 * 2**20
PART_RETRY_DELAYS_SECONDS = (1, 2)
MAX_BACKOFF_SECONDS = 64


@dataclass(slots=True)
class BatchResult:
    """Each key of the batch is in exactly one of the two mappings."""

    responses: dict[str, JsonObject] = field(default_factory=dict)
    errors: dict[str, GoogleError] = field(default_factory=dict)


class ApiExecutor:
    """Never repeats a single request: the caller knows whether that is safe, and when."""

    def __init__(
        self,
        http: AuthorizedHttp,
        budget: QuotaBudget,
        clock: Clock,
        sleep: Callable[[float], None],
    ) -> None:
        self.budget = budget
        self._http = http
        self._clock = clock
        self._sleep = sleep
        self._backoff_seconds = 1

    def execute_request(self, request: ApiRequest, quota_units: int = 0) -> JsonObject:
        """`quota_units` is the Gmail cost; other APIs have separate quotas and leave it at 0."""
        if quota_units:
            self.budget.acquire_calls(1, quota_units)
        with self._classify_errors():
            # The library returns an empty string for a response without a body.
            return request.execute(http=self._http) or {}

    def execute_batch(
        self,
        service: ApiResource,
        keys: Sequence[str],
        build_request: Callable[[str], ApiRequest],
        units_per_request: int,
        reserved_units: int = 0,
    ) -> BatchResult:
        """Send one idempotent request per key, and retry only the parts that fail transiently.

        When the quota or the connection gives out midway, the remaining keys get that error;
        it is raised instead if no request has succeeded.
        """
        result = BatchResult()
        pending_keys = list(dict.fromkeys(keys))
        retry_delays = iter(PART_RETRY_DELAYS_SECONDS)
        try:
            while pending_keys:
                attempted_keys = pending_keys.copy()
                while pending_keys:
                    batch_size = min(len(pending_keys), MAX_BATCH_SIZE)
                    batch_size = self.budget.acquire_calls(
                        batch_size, units_per_request, reserved_units
                    )
                    self._send_batch(service, pending_keys[:batch_size], build_request, result)
                    del pending_keys[:batch_size]
                delay = next(retry_delays, 0)
                pending_keys = [
                    key for key in attempted_keys if _is_retryable(result.errors.get(key), delay)
                ]
                if pending_keys:
                    self._sleep(delay)
        except TransientError as error:
            if not result.responses:
                raise
            result.errors.update(dict.fromkeys(pending_keys, error))
        return result

    def _send_batch(
        self,
        service: ApiResource,
        keys: Sequence[str],
        build_request: Callable[[str], ApiRequest],
        result: BatchResult,
    ) -> None:
        def record_part(index: str, response: JsonObject, http_error: HttpError | None) -> None:
            key = keys[int(index)]
            if http_error is None:
                result.responses[key] = response
                result.errors.pop(key, None)
                return
            error = classify_http_error(http_error, self._clock.get_now())
            if isinstance(error, ReauthRequiredError | PermissionDeniedError):
                raise error
            result.errors[key] = error

        batch = service.new_batch_http_request(callback=record_part)
        for index, key in enumerate(keys):
            batch.add(build_request(key), request_id=str(index))
        max_response_bytes = MAX_BATCH_RESPONSE_BYTES if len(keys) > 1 else None
        with self._classify_errors():
            batch.execute(http=replace(self._http, max_response_bytes=max_response_bytes))

    @contextmanager
    def _classify_errors(self) -> Iterator[None]:
        """Raise only `GoogleError`, doubling the retry delay while failures are consecutive."""
        try:
            try:
                yield
            except BatchError:
                raise UnconfirmedRequestError("Google's batch response is malformed") from None
            except HttpError as error:
                raise classify_http_error(error, self._clock.get_now()) from None
        except TransientError as error:
            error.retry_after_seconds = max(error.retry_after_seconds, self._backoff_seconds)
            self._backoff_seconds = min(self._backoff_seconds * 2, MAX_BACKOFF_SECONDS)
            raise
        self._backoff_seconds = 1


def _is_retryable(error: GoogleError | None, delay_seconds: float) -> bool:
    return isinstance(error, TransientError) and error.retry_after_seconds <= delay_seconds
