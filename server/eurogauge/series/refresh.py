"""The one path that fetches whole histories from the ECB and stores them."""

import asyncio
from datetime import UTC, datetime, timedelta
from functools import partial

from pydantic_core import from_json, to_json

from eurogauge.context import AppContext
from eurogauge.ecb.client import EcbResponse
from eurogauge.ecb.data_parser import ParsedSeries, parse_data_message
from eurogauge.errors import EurogaugeError, NoDataError, RejectedRequestError, UnavailableError
from eurogauge.keys import KeyPattern
from eurogauge.metadata.series_ref import build_series_ref
from eurogauge.series import repository
from eurogauge.series.history import select_recent_observations
from eurogauge.series.models import StoredPattern, StoredSeries
from eurogauge.series.parameters import find_dimension_counts
from eurogauge.series.revisions import mark_revisions
from eurogauge.workers import run_parser

# A series that a pattern's responses lack for this long counts as withdrawn.
ABSENT_SERIES_RETENTION = timedelta(days=7)


def is_fresh(context: AppContext, stored: StoredPattern | None) -> bool:
    ttl = timedelta(seconds=context.settings.series_ttl_seconds)
    return stored is not None and datetime.now(UTC) - stored.fetched_at < ttl


async def load_stored_pattern(context: AppContext, pattern: KeyPattern) -> StoredPattern | None:
    async with context.create_session() as session:
        return await session.get(StoredPattern, str(pattern))


def build_series_row(
    series: ParsedSeries, stored: StoredSeries | None, pattern_row: StoredPattern
) -> StoredSeries:
    series_ref = build_series_ref(series)
    stored_history = from_json(stored.observations_json) if stored else []
    # Values in different units are not comparable. The unit includes the multiplier and the index base.
    has_same_unit = stored is not None and stored.series_ref["unit"] == series_ref.unit
    history = mark_revisions(series.observations, stored_history) if has_same_unit else series.observations
    # The Last-Modified of a pattern advances when any of its series changes.
    earlier_update = stored.updated_at if stored and stored_history == history else None
    return StoredSeries(
        key=series.key,
        series_ref=series_ref.model_dump(),
        dataset_name=series.dataset_name,
        observations_json=to_json(history).decode(),
        recent_observations=select_recent_observations(history, series_ref, pattern_row.fetched_at.date()),
        updated_at=min(filter(None, [earlier_update, pattern_row.last_modified]), default=None),
        fetched_at=pattern_row.fetched_at,
    )


async def store_histories(
    context: AppContext, pattern_row: StoredPattern, parsed: list[ParsedSeries]
) -> None:
    async with context.create_session.begin() as session:
        await repository.lock_histories(session, parsed[0].dataset_id)
        stored = await repository.select_series(session, pattern_row.series_keys, include_history=True)
        # A slow response must not overwrite the response to a later request.
        newer_keys = {key for key, row in stored.items() if row.fetched_at > pattern_row.fetched_at}
        rows = [
            build_series_row(item, stored.get(item.key), pattern_row)
            for item in parsed
            if item.key not in newer_keys
        ]
        await repository.upsert_series(session, rows)
        await repository.upsert_pattern(session, pattern_row)


async def record_fetch(context: AppContext, pattern_row: StoredPattern, dataset_id: str) -> None:
    async with context.history_write_semaphore, context.create_session.begin() as session:
        await repository.lock_histories(session, dataset_id)
        await repository.update_fetch_time(session, pattern_row.series_keys, pattern_row.fetched_at)
        await repository.upsert_pattern(session, pattern_row)


async def parse_histories(body: bytes, pattern: KeyPattern) -> list[ParsedSeries]:
    parsed = await run_parser(parse_data_message, body, pattern.dataset_id)
    histories = [series for series in parsed if series.observations and pattern.matches_key(series.key)]
    if not histories:
        raise NoDataError("the ECB sent a message with no observations")
    return histories


def find_absent_series(stored: StoredPattern, returned_keys: set[str], now: datetime) -> dict[str, str]:
    """Return the time of first absence of each stored key that is neither returned nor withdrawn."""
    absent_since_by_key = {
        key: stored.absent_since_by_key.get(key, now.isoformat())
        for key in stored.series_keys
        if key not in returned_keys
    }
    return {
        key: absent_since
        for key, absent_since in absent_since_by_key.items()
        if now - datetime.fromisoformat(absent_since) < ABSENT_SERIES_RETENTION
    }


async def request_history(
    context: AppContext, pattern: KeyPattern, stored: StoredPattern | None
) -> EcbResponse:
    if stored is None:
        return await context.ecb.fetch_history(pattern)
    # A 304 keeps the stored unit and title. One unconditional request a day rebuilds them with current rules.
    is_fetched_today = stored.fetched_at.astimezone(UTC).date() == datetime.now(UTC).date()
    # A 304 would not say whether an absent series has returned.
    is_conditional = is_fetched_today and not stored.absent_since_by_key
    return await context.ecb.revalidate_history(pattern, stored.last_modified if is_conditional else None)


async def has_valid_segment_count(context: AppContext, pattern: KeyPattern) -> bool:
    """Return False also if the dataset's dimension count is unknown."""
    async with context.create_session() as session:
        dimension_counts = await find_dimension_counts(session, [pattern])
    return dimension_counts.get(pattern.dataset_id) == len(pattern.segments)


async def fetch_and_store_pattern(
    context: AppContext, pattern: KeyPattern, stored: StoredPattern | None
) -> None:
    """No database connection is held during the upstream request."""
    now = datetime.now(UTC)
    build_pattern_row = partial(StoredPattern, pattern=str(pattern), fetched_at=now, requested_at=now)
    try:
        response = await request_history(context, pattern, stored)
        if stored and not response.is_modified:
            pattern_row = build_pattern_row(
                series_keys=stored.series_keys, last_modified=stored.last_modified
            )
            await record_fetch(context, pattern_row, pattern.dataset_id)
            return
        # Parsing waits too, because a parsed history takes several times the memory of its message.
        async with context.history_write_semaphore:
            parsed = await parse_histories(response.body, pattern)
            returned_keys = {item.key for item in parsed}
            absent_since_by_key = find_absent_series(stored, returned_keys, now) if stored else {}
            pattern_row = build_pattern_row(
                series_keys=sorted(returned_keys.union(absent_since_by_key)),
                absent_since_by_key=absent_since_by_key,
                last_modified=response.last_modified,
            )
            await store_histories(context, pattern_row, parsed)
    except NoDataError:
        # Otherwise one absent key would make every request for its basket wait for the ECB.
        await record_fetch(context, build_pattern_row(series_keys=[], last_modified=None), pattern.dataset_id)
        raise
    except RejectedRequestError as error:
        if await has_valid_segment_count(context, pattern):
            raise UnavailableError("the ECB answered a valid key with 400") from error
        raise


async def refresh_pattern(context: AppContext, pattern: KeyPattern) -> None:
    stored = await load_stored_pattern(context, pattern)
    # Another task or instance may have stored the pattern since the caller looked.
    if is_fresh(context, stored):
        return
    try:
        await fetch_and_store_pattern(context, pattern, stored)
    except EurogaugeError as error:
        if stored:
            context.revalidation_backoff.record_error(stored.pattern, error)
        raise


def start_refresh(context: AppContext, pattern: KeyPattern) -> asyncio.Task[None]:
    """Concurrent callers share one task per pattern."""
    return context.tasks.start_task(f"refresh {pattern}", partial(refresh_pattern, context, pattern))
