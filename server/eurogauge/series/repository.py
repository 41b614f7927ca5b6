"""SQL statements on stored patterns and series. The caller owns the transaction."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.database import acquire_advisory_lock
from eurogauge.series.models import StoredPattern, StoredSeries


async def select_patterns(session: AsyncSession, patterns: Collection[str]) -> dict[str, StoredPattern]:
    rows = await session.exec(select(StoredPattern).where(col(StoredPattern.pattern).in_(patterns)))
    return {row.pattern: row for row in rows}


async def select_series(
    session: AsyncSession, keys: Collection[str], *, include_history: bool
) -> dict[str, StoredSeries]:
    statement = select(StoredSeries).where(col(StoredSeries.key).in_(keys))
    if not include_history:
        statement = statement.options(defer(StoredSeries.observations_json))  # type: ignore[arg-type]
    return {row.key: row for row in await session.exec(statement)}


async def lock_histories(session: AsyncSession, dataset_id: str) -> None:
    """Serialise writes to a dataset's series. Row locks would not cover new series."""
    await acquire_advisory_lock(session, f"histories {dataset_id}")


async def upsert_series(session: AsyncSession, rows: Sequence[StoredSeries]) -> None:
    statement = insert(StoredSeries)
    statement = statement.on_conflict_do_update(index_elements=["key"], set_=statement.excluded)
    if rows:
        await session.exec(statement, params=[dict(row) for row in rows])


async def upsert_pattern(session: AsyncSession, row: StoredPattern) -> None:
    """Never replace a row with an older one, or a row that lists series with one that lists none."""
    statement = insert(StoredPattern).values(dict(row))
    is_replaceable = col(StoredPattern.fetched_at) <= row.fetched_at
    is_empty = func.cardinality(StoredPattern.series_keys) == 0
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["pattern"],
            set_=statement.excluded,
            where=(is_replaceable | is_empty) if row.series_keys else is_empty,
        )
    )


async def update_fetch_time(session: AsyncSession, keys: Collection[str], fetched_at: datetime) -> None:
    statement = update(StoredSeries).where(col(StoredSeries.key).in_(keys))
    await session.exec(statement.values(fetched_at=func.greatest(StoredSeries.fetched_at, fetched_at)))


async def update_request_time(
    session: AsyncSession, patterns: Collection[str], requested_at: datetime
) -> None:
    """Skip the rows that another request is updating: waiting for them could deadlock."""
    pattern = col(StoredPattern.pattern)
    unlocked_patterns = select(pattern).where(pattern.in_(patterns)).with_for_update(skip_locked=True)
    statement = update(StoredPattern).where(pattern.in_(unlocked_patterns))
    await session.exec(statement.values(requested_at=requested_at))


async def delete_unrequested(session: AsyncSession, cutoff: datetime) -> None:
    """Delete the patterns last requested before `cutoff`, then the series that no pattern lists."""
    await session.exec(delete(StoredPattern).where(col(StoredPattern.requested_at) < cutoff))
    is_listed = col(StoredSeries.key).in_(select(func.unnest(StoredPattern.series_keys)))
    # The fetch time protects a series whose pattern is being stored by a concurrent transaction.
    await session.exec(delete(StoredSeries).where(col(StoredSeries.fetched_at) < cutoff, ~is_listed))
