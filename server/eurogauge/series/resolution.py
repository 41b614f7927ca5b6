"""Decides, for each requested pattern, how long to wait for the ECB and which stored series answer it."""

import asyncio
import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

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
    # The `series_keys` that the ECB's latest response lacked.
    absent_keys: set[str]
    # Set if a refresh was due, and is unfinished or has failed.
    refresh_error: EurogaugeError | None

    @property
    def fresh_keys(self) -> set[str]:
        return set() if self.refresh_error else set(self.series_keys) - self.absent_keys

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


async def derive_key_patterns(session: AsyncSession, keys: list[str]) -> dict[str, StoredPattern]:
    """Store a pattern for each of `keys` whose series has arrived as part of a wider pattern."""
    rows = await repository.select_series(session, keys, include_history=False)
    derived = {
        key: StoredPattern(
            pattern=key,
            series_keys=[key],
            last_modified=None,
            fetched_at=rows[key].fetched_at,
            requested_at=datetime.now(UTC),
        )
        # A fixed order prevents a deadlock between concurrent requests.
        for key in sorted(rows)
    }
    for pattern in derived.values():
        await repository.upsert_pattern(session, pattern)
    return derived


async def register_request(context: AppContext, patterns: dict[str, KeyPattern]) -> dict[str, StoredPattern]:
    """Validate the new patterns, postpone the expiry of the stored ones, and return the stored ones."""
    now = datetime.now(UTC)
    async with context.create_session.begin() as session:
        stored = await repository.select_patterns(session, patterns)
        if new_names := [name for name in patterns if name not in stored]:
            await check_segment_counts(session, [patterns[name] for name in new_names])
            stored |= await derive_key_patterns(session, new_names)
        if any(now - row.requested_at > REQUEST_TIME_RESOLUTION for row in stored.values()):
            await repository.update_request_time(session, stored, now)
    return stored


async def refresh_expired_patterns(
    context: AppContext, patterns: dict[str, KeyPattern], stored: dict[str, StoredPattern], deadline: float
) -> dict[str, EurogaugeError | None]:
    """Wait until `deadline` at most, and return the error or None of each refresh that was due."""
    fetch_timeout = deadline - time.monotonic()
    revalidation_timeout = min(fetch_timeout, context.settings.revalidation_wait_seconds)
    # The short wait applies only if there are stored figures to answer with.
    revalidated_names = set(stored) if any(row.series_keys for row in stored.values()) else set()
    due_names = [name for name in patterns if not is_fresh(context, stored.get(name))]
    recent_errors = {name: context.revalidation_backoff.get_error(name) for name in due_names}
    tasks = {name: start_refresh(context, patterns[name]) for name in due_names if not recent_errors[name]}
    waits = [
        asyncio.wait([task], timeout=revalidation_timeout if name in revalidated_names else fetch_timeout)
        for name, task in tasks.items()
    ]
    await asyncio.gather(*waits)
    return recent_errors | {name: get_refresh_error(task) for name, task in tasks.items()}


async def resolve_patterns(context: AppContext, requested: list[KeyPattern]) -> list[Resolution]:
    deadline = time.monotonic() + context.settings.fetch_wait_seconds
    patterns = {str(pattern): pattern for pattern in requested}
    stored = await register_request(context, patterns)
    outcomes = await refresh_expired_patterns(context, patterns, stored, deadline)
    if outcomes:
        async with context.create_session() as session:
            stored = await repository.select_patterns(session, patterns)
    return [
        Resolution(
            pattern=name,
            series_keys=stored[name].series_keys if name in stored else [],
            absent_keys=set(stored[name].absent_since_by_key) if name in stored else set(),
            # Another instance may have succeeded where this one has not.
            refresh_error=None if is_fresh(context, stored.get(name)) else outcomes.get(name),
        )
        for name in patterns
    ]
