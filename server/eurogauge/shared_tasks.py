import asyncio
import logging
from collections.abc import Callable, Coroutine
from typing import Any

from eurogauge.errors import EurogaugeError, NoDataError

logger = logging.getLogger(__name__)


class SharedTasks:
    """Runs at most one task per name. A task outlives the request that started it."""

    def __init__(self) -> None:
        self._tasks: dict[str, asyncio.Task[None]] = {}

    def start_task(self, name: str, run: Callable[[], Coroutine[Any, Any, None]]) -> asyncio.Task[None]:
        """Return the running task called `name`, or start one.

        Wait for it with `asyncio.wait` or `asyncio.shield`, which do not cancel it for the other callers.
        """
        if name not in self._tasks:
            self._tasks[name] = asyncio.create_task(run(), name=name)
            self._tasks[name].add_done_callback(self._remove_task)
        return self._tasks[name]

    async def cancel_tasks(self) -> None:
        for task in self._tasks.values():
            task.cancel()
        await asyncio.gather(*self._tasks.values(), return_exceptions=True)

    def _remove_task(self, task: asyncio.Task[None]) -> None:
        del self._tasks[task.get_name()]
        error = None if task.cancelled() else task.exception()
        if isinstance(error, NoDataError):
            logger.info("Task %r found no data", task.get_name())
        elif isinstance(error, EurogaugeError):
            logger.warning("Task %r failed: %s", task.get_name(), error)
        elif error:
            logger.error("Task %r failed", task.get_name(), exc_info=error)
