import asyncio
from copy import copy

from eurogauge.errors import EurogaugeError


class RevalidationBackoff:
    """Holds the error of each failed revalidation for `duration_seconds`, since the ECB refuses bursts."""

    def __init__(self, duration_seconds: float) -> None:
        self._duration_seconds = duration_seconds
        self._errors: dict[str, EurogaugeError] = {}

    def record_error(self, pattern: str, error: EurogaugeError) -> None:
        # A copy has no traceback, whose frames would keep the response body in memory.
        self._errors[pattern] = copy(error)
        asyncio.get_running_loop().call_later(self._duration_seconds, self._errors.pop, pattern, None)

    def get_error(self, pattern: str) -> EurogaugeError | None:
        return self._errors.get(pattern)
