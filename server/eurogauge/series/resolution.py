"""Decides, for each requested pattern, how long to wait for the ECB and which stored series answer it."""

import asyncio
import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from eurogauge.context import AppContext
from eurogauge.errors import EurogaugeError, NoDataError, UnavailableError
from eurogauge.keys import KeyPattern
from eurogauge.series import repository
from eurogauge.series.models import StoredPattern
from eurogauge.series.parameters import check_segment_counts
from eurogauge.series.refresh import is_fresh, start_refresh

# The request time only decides expiry, which takes months, so most requests need not write it.
REQUEST_TIME_RESOLUTION = timedelta(hours=12)


@dataclass(frozen=True)
class Resolution:
    pattern: str
    series_keys: list[str]
    # Set if a refresh was due, and is unfinished or has failed.
    refresh_error: EurogaugeError | None

    @property
    def is_stale(self) -> bool:
        return self.refresh_error is not None

    def build_error(self) -> EurogaugeError:
        """Return the reason why the pattern has no figures."""
        if self.refresh_error is None or isinstance(self.refresh_error, NoDataError):
            return NoDataError(f"key {self.pattern!r} has no data")
        return type(self.refresh_error)(f"key {self.pattern!r}: {self.refresh_error}")


def get_refresh_error(task: asyncio.Task[None]) -> EurogaugeError | None:
    if not task.done():
        return UnavailableError("the ECB has not answered yet")
    error = task.exception()
    if error is None or isinstance(error, EurogaugeError):
        return error
    return UnavailableError("the ECB's response could not be stored")


async def register_request(context: AppContext, patterns: dict[str, KeyPattern]) -> dict[str, StoredPattern]:
    """Validate the new patterns, postpone the expiry of the stored ones, and return the stored ones."""
    now = datetime.now(UTC)
    async with context.create_session.begin() as session:
        stored = await repository.select_patterns(session, patterns)
        if new_patterns := [pattern for name, pattern in patterns.items() if name not in stored]:
            await check_segment_counts(session, new_patterns)
        if any(now - row.requested_at > REQUEST_TIME_RESOLUTION for row in stored.values()):
            await repository.update_request_time(session, stored, now)
    return stored


async def resolve_patterns(context: AppContext, requested: list[KeyPattern]) -> list[Resolution]:
    settings = context.settings
    deadline = time.monotonic() + settings.fetch_wait_seconds
    patterns = {str(pattern): pattern for pattern in requested}
    stored = await register_request(context, patterns)
    has_stored_data = any(row.series_keys for row in stored.values())

    def get_timeout(name: str) -> float:
        is_revalidation = name in stored and has_stored_data
        remaining_seconds = deadline - time.monotonic()
        return (
            min(remaining_seconds, settings.revalidation_wait_seconds)
            if is_revalidation
            else remaining_seconds
        )

    expired_names = [name for name in patterns if not is_fresh(context, stored.get(name))]
    tasks = {name: start_refresh(context, patterns[name]) for name in expired_names}
    await asyncio.gather(*(asyncio.wait([task], timeout=get_timeout(name)) for name, task in tasks.items()))
    # Errors are read before the rows, so that an old row is never reported as fresh.
    errors = {name: get_refresh_error(task) for name, task in tasks.items()}
    if tasks:
        async with context.create_session() as session:
            stored = await repository.select_patterns(session, patterns)
    return [
        Resolution(name, stored[name].series_keys if name in stored else [], errors.get(name))
        for name in patterns
    ]
