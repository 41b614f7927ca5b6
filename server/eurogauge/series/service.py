"""Builds the responses of /series and /latest from stored series."""

from dataclasses import dataclass
from datetime import UTC, datetime

import msgspec
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.context import AppContext
from eurogauge.datasets.names import get_dataset_name
from eurogauge.errors import NoDataError, UnavailableError
from eurogauge.featured import is_featured
from eurogauge.keys import KeyPattern
from eurogauge.observations import Observation
from eurogauge.periods import UNBOUNDED_RANGE, DateRange
from eurogauge.search.index import select_published_keys
from eurogauge.series import repository
from eurogauge.series.history import slice_history, summarize_history
from eurogauge.series.models import StoredSeries
from eurogauge.series.resolution import Resolution, resolve_patterns
from eurogauge.series.schemas import (
    FetchedSeriesRef,
    LatestFailure,
    LatestResponse,
    LatestSeries,
    Series,
    SeriesResponse,
)


@dataclass(frozen=True)
class LoadedSeries:
    ref: FetchedSeriesRef
    row: StoredSeries


async def find_published_keys(session: AsyncSession, keys: list[str]) -> set[str]:
    """A featured series is published even before the search index holds it."""
    featured_keys = set(filter(is_featured, keys))
    if featured_keys.issuperset(keys):
        return featured_keys
    return featured_keys | await select_published_keys(session, keys)


async def load_resolved_series(
    context: AppContext, resolutions: list[Resolution], *, include_history: bool
) -> list[LoadedSeries]:
    """Return each series once, in the order of the request."""
    keys = list(dict.fromkeys(key for resolution in resolutions for key in resolution.series_keys))
    fresh_keys = {key for resolution in resolutions for key in resolution.fresh_keys}
    async with context.create_session() as session:
        rows = await repository.select_series(session, keys, include_history=include_history)
        published_keys = await find_published_keys(session, keys)

    def build_ref(row: StoredSeries) -> FetchedSeriesRef:
        fields = row.series_ref | {"published": row.key in published_keys}
        return FetchedSeriesRef(**fields, fetched_at=row.fetched_at, is_stale=row.key not in fresh_keys)

    return [LoadedSeries(build_ref(rows[key]), rows[key]) for key in keys if key in rows]


def slice_history_json(history_json: str, date_range: DateRange) -> msgspec.Raw | list[Observation]:
    """A whole history stays encoded: decoding, validating and encoding it would dominate the request."""
    if date_range == UNBOUNDED_RANGE:
        return msgspec.Raw(history_json)
    return slice_history(msgspec.json.decode(history_json), date_range)


async def load_series_json(context: AppContext, pattern: KeyPattern, date_range: DateRange) -> bytes:
    """Return an encoded SeriesResponse."""
    [resolution] = await resolve_patterns(context, [pattern])
    if not resolution.series_keys:
        raise resolution.build_error()
    loaded = await load_resolved_series(context, [resolution], include_history=True)
    histories = {item.ref.key: slice_history_json(item.row.observations_json, date_range) for item in loaded}
    series = [
        Series(
            **dict(item.ref),
            dataset_name=get_dataset_name(pattern.dataset_id, item.row.dataset_name),
            updated_at=item.row.updated_at,
            observations=[],
        )
        for item in loaded
        if histories[item.ref.key]
    ]
    if not series:
        raise NoDataError(f"key {resolution.pattern!r} has no observations between start and end")
    document = SeriesResponse(
        series=series,
        is_stale=any(item.is_stale for item in series),
        source_name=context.source_name,
        fetched_at=min(item.fetched_at for item in series),
    ).model_dump(mode="json", by_alias=True)
    for fields in document["series"]:
        fields["observations"] = histories[fields["key"]]
    return msgspec.json.encode(document)


async def load_latest(context: AppContext, patterns: list[KeyPattern]) -> LatestResponse:
    resolutions = await resolve_patterns(context, patterns)
    today = datetime.now(UTC).date()
    series = [
        LatestSeries(**dict(loaded.ref), **vars(summary))
        for loaded in await load_resolved_series(context, resolutions, include_history=False)
        if (summary := summarize_history(loaded.row.recent_observations, loaded.ref, today))
    ]
    found_keys = {item.key for item in series}
    errors = {
        item.pattern: item.build_error() for item in resolutions if found_keys.isdisjoint(item.series_keys)
    }
    unavailable = {key: error for key, error in errors.items() if isinstance(error, UnavailableError)}
    if not series:
        # A 503 takes precedence, because it tells the client that a retry can succeed.
        raise next(iter((unavailable or errors).values()))
    return LatestResponse(
        series=series,
        failures=[
            LatestFailure(key=key, reason="unavailable" if key in unavailable else "no_data")
            for key in errors
        ],
        is_stale=any(item.is_stale for item in series),
        source_name=context.source_name,
        fetched_at=min(item.fetched_at for item in series),
    )
