"""A fixed-window request limit, counted separately in each server process."""

import threading
from collections import Counter
from datetime import datetime

from fastapi.requests import HTTPConnection

from topcard.errors import RateLimitError


class RateLimiter:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._minute_index = 0
        self._request_counts: Counter[str] = Counter()

    def count_request(self, key: str, requests_per_minute: int, now: datetime) -> None:
        """Raise `RateLimitError` when `key` exceeds `requests_per_minute` in this minute."""
        minute_index = int(now.timestamp() // 60)
        with self._lock:
            if minute_index != self._minute_index:
                self._minute_index = minute_index
                self._request_counts.clear()
            self._request_counts[key] += 1
            if self._request_counts[key] > requests_per_minute:
                raise RateLimitError(f"More than {requests_per_minute} requests in a minute.")


def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    rate_limiter: RateLimiter = connection.app.state.rate_limiter
    return rate_limiter
