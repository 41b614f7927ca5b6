"""Fetches listings from the ECB into the series index."""

import asyncio
from collections.abc import Iterable
from functools import partial

from eurogauge.context import AppContext
from eurogauge.ecb.structure_requests import build_subset_ref
from eurogauge.errors import NoDataError, RejectedRequestError, ResponseTooLargeError, UnavailableError
from eurogauge.search.index import select_listing_states, store_listing
from eurogauge.search.listings import Listing, ListingState
from eurogauge.search.matching import match_segments, select_first_keys
from eurogauge.search.rows import IndexRow, parse_index_rows
from eurogauge.workers import run_parser

# A user cannot narrow a published listing, so its cap is only a safeguard.
MAX_PUBLISHED_SERIES_COUNT = 100_000
# Converts a cap on series into one on the download. A series with two long titles takes about this much.
BYTES_PER_SERIES = 500
# Index rows take far longer to build, per byte of the message, than observations.
MAX_INLINE_LISTING_BYTES = 64_000


async def read_listing_states(context: AppContext, dataset_id: str) -> dict[str, ListingState]:
    async with context.create_session() as session:
        return await select_listing_states(session, dataset_id)


async def read_listing_state(context: AppContext, listing: Listing) -> ListingState | None:
    return (await read_listing_states(context, listing.pattern.dataset_id)).get(listing.name)


async def is_listing_due(context: AppContext, listing: Listing) -> bool:
    state = await read_listing_state(context, listing)
    # The listings differ if a user requested a featured pattern before it was loaded as published.
    return state is None or state.is_expired or state.listing != listing


async def fetch_rows(context: AppContext, listing: Listing) -> list[IndexRow] | None:
    """Return None if a listing that the user can narrow exceeds the size cap."""
    dataset_id = listing.pattern.dataset_id
    reference = build_subset_ref(listing.subset_id) if listing.subset_id else dataset_id
    max_count = MAX_PUBLISHED_SERIES_COUNT if listing.is_published else context.settings.listing_max_series
    timeout_seconds = None if listing.is_published else context.settings.listing_timeout_seconds
    try:
        body = await context.ecb.fetch_listing(
            reference, listing.pattern, max_count * BYTES_PER_SERIES, timeout_seconds
        )
        return await run_parser(
            parse_index_rows, body, dataset_id, max_count, max_inline_bytes=MAX_INLINE_LISTING_BYTES
        )
    except NoDataError:
        return []
    except (RejectedRequestError, ResponseTooLargeError) as error:
        if isinstance(error, ResponseTooLargeError) and not listing.is_published:
            return None
        # The pattern was validated, so the client is not at fault.
        raise UnavailableError(f"the ECB could not list {listing.name}: {error}") from error


async def has_indexed_series(context: AppContext, listing: Listing) -> bool:
    if listing.subset_id:
        state = await read_listing_state(context, listing)
        return state is not None and state.series_count > 0
    async with context.create_session() as session:
        return bool(await select_first_keys(session, match_segments(listing.pattern), max_count=1))


async def load_listing(context: AppContext, listing: Listing) -> None:
    rows = await fetch_rows(context, listing)
    if rows == [] and await has_indexed_series(context, listing):
        raise UnavailableError(f"the ECB listed no series for {listing.name}; the stored ones are kept")
    async with context.create_session.begin() as session:
        await store_listing(session, listing, rows)


def start_listing_load(context: AppContext, listing: Listing) -> asyncio.Task[None]:
    return context.tasks.start_task(f"load listing {listing.name}", partial(load_listing, context, listing))


async def load_due_listings(context: AppContext, listings: Iterable[Listing]) -> None:
    """Load them one at a time, since the ECB refuses bursts."""
    for listing in listings:
        if await is_listing_due(context, listing):
            await asyncio.shield(start_listing_load(context, listing))
