import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


class BackgroundPacer:
    """Runs background requests one at a time with an interval between them: the ECB refuses bursts."""

    def __init__(self, interval_seconds: float) -> None:
        self._interval_seconds = interval_seconds
        self._lock = asyncio.Lock()
        self._next_start_time = time.monotonic()

    @asynccontextmanager
    async def pace_request(self) -> AsyncIterator[None]:
        """Enter this before starting a shared task, so that a user who joins the task is not paced."""
        async with self._lock:
            await asyncio.sleep(self._next_start_time - time.monotonic())
            try:
                yield
            finally:
                self._next_start_time = time.monotonic() + self._interval_seconds
