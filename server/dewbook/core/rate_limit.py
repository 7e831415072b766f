import math
import time
from contextlib import suppress

from limits import RateLimitItem
from redis import RedisError

from dewbook.core.errors import RateLimitError
from dewbook.core.resources import Resources


class RateLimit:
    """A counter in Redis, shared by all API processes and identified by `key_parts`."""

    def __init__(self, resources: Resources, limit: RateLimitItem, *key_parts: str) -> None:
        self._limiter = resources.rate_limiter
        self._limit = limit
        self._key_parts = key_parts

    def count_request(self) -> None:
        """Count one request, and raise `RateLimitError` when it exceeds the limit."""
        if not self._limiter.hit(self._limit, *self._key_parts):
            raise self._create_error()

    def check_capacity(self) -> None:
        """Raise `RateLimitError` when the limit is reached, without counting a request."""
        if not self._limiter.test(self._limit, *self._key_parts):
            raise self._create_error()

    def count_if_available(self) -> None:
        """Like `count_request`, but allow the request while Redis is down."""
        with suppress(RedisError):
            self.count_request()

    def reset_count(self) -> None:
        self._limiter.clear(self._limit, *self._key_parts)

    def _create_error(self) -> RateLimitError:
        reset_time = self._limiter.get_window_stats(self._limit, *self._key_parts).reset_time
        return RateLimitError(
            f"The limit of {self._limit} is exceeded",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
