import asyncio
from collections.abc import Awaitable, Callable

from eurogauge.errors import EurogaugeError, UnavailableError
from eurogauge.shared_tasks import SharedTasks

# A listing can take minutes. This leaves half of the upstream connections to series requests.
MAX_RUNNING_LOADS = 2
MAX_PENDING_LOADS = 20
FAILURE_RETENTION_SECONDS = 60


class PolledLoads:
    """Loads that searches start and then poll for.

    A failure is kept until one poll has reported it. Otherwise the poll would start the load again, and
    the client would see `loading` for ever.
    """

    def __init__(self, tasks: SharedTasks) -> None:
        self._tasks = tasks
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_LOADS)
        self._pending_names: set[str] = set()
        self._failure_messages: dict[str, str] = {}

    async def poll_load(self, name: str, load: Callable[[], Awaitable[None]], timeout_seconds: float) -> None:
        """Start the load unless it is running, and wait for it. Raise UnavailableError if it failed."""
        if name not in self._failure_messages:
            if len(self._pending_names | {name}) > MAX_PENDING_LOADS:
                raise UnavailableError(f"{MAX_PENDING_LOADS} listings are already pending")
            self._pending_names.add(name)
            task = self._tasks.start_task(name, lambda: self._run_load(name, load))
            task.add_done_callback(lambda _: self._pending_names.discard(name))
            await asyncio.wait([task], timeout=timeout_seconds)
        if name in self._failure_messages:
            raise UnavailableError(self._failure_messages.pop(name))

    async def _run_load(self, name: str, load: Callable[[], Awaitable[None]]) -> None:
        try:
            async with self._semaphore:
                await load()
        except Exception as error:
            self._failure_messages[name] = (
                str(error) if isinstance(error, EurogaugeError) else f"{name} failed"
            )
            loop = asyncio.get_running_loop()
            loop.call_later(FAILURE_RETENTION_SECONDS, self._failure_messages.pop, name, None)
            raise
