import asyncio
import time
from collections.abc import Awaitable, Callable

from eurogauge.errors import EurogaugeError, UnavailableError
from eurogauge.shared_tasks import SharedTasks

# A listing can take minutes. This leaves half of the upstream connections to other requests.
MAX_RUNNING_LOADS = 2
MAX_PENDING_LOADS = 20
MAX_POLL_INTERVAL_SECONDS = 3
FAILURE_RETENTION_SECONDS = 120


class PolledLoads:
    """Loads that searches start and then poll for.

    A failure is retained, or the next poll would start the load again and the client would see `loading`
    for ever. An UnavailableError is reported only once, so that a retry does start it again.
    """

    def __init__(self, tasks: SharedTasks) -> None:
        self._tasks = tasks
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_LOADS)
        # Name of each pending load -> the time by which its next poll is due
        self._poll_deadlines: dict[str, float] = {}
        self._failures: dict[str, EurogaugeError] = {}

    async def poll_load(
        self, name: str, load: Callable[[], Awaitable[None]], timeout_seconds: float
    ) -> EurogaugeError | None:
        """Start the load unless it is pending, and wait for it. Return its error if it failed."""
        if name not in self._failures:
            if len(self._poll_deadlines.keys() | {name}) > MAX_PENDING_LOADS:
                return UnavailableError(f"{MAX_PENDING_LOADS} listings are already pending")
            self._poll_deadlines[name] = time.monotonic() + timeout_seconds + MAX_POLL_INTERVAL_SECONDS
            task = self._tasks.start_task(name, lambda: self._run_load(name, load))
            task.add_done_callback(lambda _: self._poll_deadlines.pop(name, None))
            await asyncio.wait([task], timeout=timeout_seconds)
        failure = self._failures.get(name)
        if isinstance(failure, UnavailableError):
            del self._failures[name]
        return failure

    async def _run_load(self, name: str, load: Callable[[], Awaitable[None]]) -> None:
        try:
            async with self._semaphore:
                # Each change of a filter queues a load. The abandoned ones would delay the current one.
                if time.monotonic() < self._poll_deadlines.get(name, 0):
                    await load()
        except Exception as error:
            self._failures[name] = (
                error if isinstance(error, EurogaugeError) else UnavailableError(f"{name} failed")
            )
            asyncio.get_running_loop().call_later(FAILURE_RETENTION_SECONDS, self._failures.pop, name, None)
            raise
