import time
from uuid import UUID

from django.core.cache.backends.locmem import LocMemCache
from rest_framework.exceptions import Throttled
from rest_framework.throttling import ScopedRateThrottle

# Counted in each process, because a Redis round trip would be a large part of a send.
_counters = LocMemCache("socket-throttles", {"OPTIONS": {"MAX_ENTRIES": 100_000}})
_throttle = ScopedRateThrottle()


def check_event_rate(*, scope: str, user_id: UUID) -> None:
    """Raises `Throttled` when the account has exceeded the rate that settings give `scope`."""
    limit, window_seconds = _throttle.parse_rate(_throttle.THROTTLE_RATES[scope])
    if limit is None or window_seconds is None:
        return
    key = f"{scope}:{user_id}:{time.time() // window_seconds}"
    _counters.add(key, 0, timeout=2 * window_seconds)
    if _counters.incr(key) > limit:
        raise Throttled
