"""Writes listings to the series index, and reads what it holds."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import (
    Boolean,
    ColumnElement,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import defer
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.database import acquire_advisory_lock
from eurogauge.keys import KeyPattern
from eurogauge.search.listings import EMPTY_LISTING_TTL, LISTING_RETENTION, Listing, ListingState
from eurogauge.search.models import IndexedSeries, StoredListing
from eurogauge.search.rows import IndexRow, collect_words
from eurogauge.search.vocabulary import insert_words

# Other requests run between batches.
INSERT_BATCH_SIZE = 250


def is_any_of(column: SQLColumnExpression[Any], values: Collection[str]) -> ColumnElement[bool]:
    """Unlike IN, this needs one bind parameter however many values there are."""
    return column == any_(literal(list(values), ARRAY(Text)))


async def select_published_keys(session: AsyncSession, keys: Collection[str]) -> set[str]:
    statement = select(IndexedSeries.key).where(
        IndexedSeries.published, is_any_of(col(IndexedSeries.key), keys)
    )
    return set(await session.exec(statement))


def build_listing_state(stored: StoredListing) -> ListingState:
    pattern = KeyPattern(stored.dataset_id, tuple(map(tuple, stored.segments)))
    listing = Listing(pattern, stored.is_published, stored.subset_id)
    return ListingState(
        listing, stored.is_too_large, stored.is_confirmed, stored.series_count, stored.fetched_at
    )


async def select_listing_states(session: AsyncSession, dataset_id: str) -> dict[str, ListingState]:
    statement = select(StoredListing).where(StoredListing.dataset_id == dataset_id)
    rows = await session.exec(statement.options(defer(StoredListing.series_keys)))  # type: ignore[arg-type]
    return {row.name: build_listing_state(row) for row in rows}


async def select_published_listing_names(session: AsyncSession) -> set[str]:
    statement = select(StoredListing.name).where(StoredListing.is_published, StoredListing.is_confirmed)
    return set(await session.exec(statement))


async def select_probe_listing(session: AsyncSession, names: Collection[str]) -> Listing | None:
    """Return the smallest of the listings `names` that has series, or None if none is unconfirmed."""
    statement = select(StoredListing).where(col(StoredListing.name).in_(names)).limit(1)
    if not await session.scalar(statement.where(~col(StoredListing.is_confirmed))):
        return None
    series_count = col(StoredListing.series_count)
    smallest = await session.scalar(statement.where(series_count > 0).order_by(series_count))
    return build_listing_state(smallest).listing if smallest else None


def build_weighted_vector(parameter: str, weight: str) -> ColumnElement[Any]:
    # The English configuration would drop the codes IT, AT and BE, and its stems break prefix matching.
    return func.setweight(
        func.to_tsvector("simple", bindparam(parameter, type_=Text)), literal_column(f"'{weight}'")
    )


async def upsert_rows(
    session: AsyncSession, listing: Listing, rows: Sequence[IndexRow], fetched_at: datetime
) -> None:
    statement = insert(IndexedSeries).values(
        dataset_id=listing.pattern.dataset_id,
        published=listing.is_published or bindparam("is_featured", type_=Boolean),
        words=build_weighted_vector("primary_words", "A")
        .concat(build_weighted_vector("secondary_words", "B"))
        .concat(build_weighted_vector("other_words", "D")),
        fetched_at=fetched_at,
    )
    statement = statement.on_conflict_do_update(
        index_elements=["key"],
        set_={**statement.excluded, "published": statement.excluded.published | IndexedSeries.published},
    )
    connection = await session.connection()
    for start in range(0, len(rows), INSERT_BATCH_SIZE):
        await connection.execute(statement, rows[start : start + INSERT_BATCH_SIZE])


async def lock_listings(session: AsyncSession, dataset_id: str) -> None:
    """Serialise the writers of one dataset, since its listings share rows."""
    await acquire_advisory_lock(session, f"listings {dataset_id}")


async def release_keys(session: AsyncSession, dataset_id: str, keys: set[str]) -> None:
    """Unpublish the `keys` that no published listing holds, and delete those that no listing holds."""
    statement = select(StoredListing).where(StoredListing.dataset_id == dataset_id)
    listings = (await session.exec(statement)).all()
    unpublished_keys = keys.difference(*(item.series_keys for item in listings if item.is_published))
    unlisted_keys = keys.difference(*(item.series_keys for item in listings))
    await session.exec(delete(IndexedSeries).where(is_any_of(col(IndexedSeries.key), unlisted_keys)))
    await session.exec(
        update(IndexedSeries)
        .where(is_any_of(col(IndexedSeries.key), unpublished_keys))
        .values(published=False)
    )


async def is_empty_answer_confirmed(session: AsyncSession, previous: StoredListing | None) -> bool:
    """An outage can answer 404 too, so the ECB must repeat the answer after it has listed other series."""
    if previous is None:
        return False
    statement = select(StoredListing.name).where(
        StoredListing.series_count > 0, StoredListing.fetched_at > previous.fetched_at
    )
    return previous.is_confirmed or (await session.exec(statement.limit(1))).first() is not None


async def store_listing(session: AsyncSession, listing: Listing, rows: Sequence[IndexRow] | None) -> None:
    """Replace the listing's series. `rows` is None if the ECB's answer exceeded the size cap."""
    dataset_id = listing.pattern.dataset_id
    await lock_listings(session, dataset_id)
    previous = await session.get(StoredListing, listing.name)
    keys = [row["key"] for row in rows or []]
    removed_keys = set(previous.series_keys).difference(keys) if previous else set()
    stored = StoredListing(
        name=listing.name,
        dataset_id=dataset_id,
        segments=[list(codes) for codes in listing.pattern.segments],
        subset_id=listing.subset_id,
        is_published=listing.is_published,
        is_too_large=rows is None,
        is_confirmed=rows is None or bool(rows) or await is_empty_answer_confirmed(session, previous),
        series_count=len(keys),
        series_keys=keys,
        fetched_at=datetime.now(UTC),
    )
    await session.merge(stored)
    await upsert_rows(session, listing, rows or [], stored.fetched_at)
    if removed_keys:
        await release_keys(session, dataset_id, removed_keys)
    await insert_words(session, collect_words(rows or []))


async def delete_unused_listings(session: AsyncSession, retained_names: Collection[str]) -> None:
    """Delete the listings past their retention, except `retained_names`, and the series only they hold."""
    now, fetched_at = datetime.now(UTC), col(StoredListing.fetched_at)
    is_empty = (col(StoredListing.series_count) == 0) & ~col(StoredListing.is_too_large)
    is_unused = (
        (fetched_at < now - LISTING_RETENTION) | (is_empty & (fetched_at < now - EMPTY_LISTING_TTL)),
        col(StoredListing.name).not_in(retained_names),
    )
    for dataset_id in sorted(set(await session.exec(select(StoredListing.dataset_id).where(*is_unused)))):
        await lock_listings(session, dataset_id)
        statement = delete(StoredListing).where(col(StoredListing.dataset_id) == dataset_id, *is_unused)
        key_lists = (await session.exec(statement.returning(col(StoredListing.series_keys)))).scalars()
        await release_keys(session, dataset_id, set().union(*key_lists))
