"""An in-memory rate limiter; each worker counts separately."""

import time
from collections.abc import Callable, Hashable, Iterator, MutableMapping
from itertools import count

from cachetools import TTLCache

from askolotl.errors import RateLimitedError

WINDOW_SECONDS = 60
MAX_TRACKED_KEYS = 20_000


class RateLimiter:
    """Admits `limit_per_minute` requests per key in a window that starts at its first request."""

    def __init__(self, limit_per_minute: int, timer: Callable[[], float] = time.monotonic) -> None:
        self._limit_per_minute = limit_per_minute
        # A counter advances in place, because assigning to a key would restart its window.
        self._counters: MutableMapping[Hashable, Iterator[int]] = TTLCache(
            MAX_TRACKED_KEYS, WINDOW_SECONDS, timer
        )

    def admit_request(self, key: Hashable) -> None:
        """Counts a request for `key`, and raises `RateLimitedError` if it is over the limit."""
        if next(self._counters.setdefault(key, count(1))) > self._limit_per_minute:
            raise RateLimitedError(f"more than {self._limit_per_minute} requests per minute")
