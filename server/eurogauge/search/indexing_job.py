"""The background job that stores the catalog, the published series and the datasets' structures.

Each step is skipped while its stored result is fresh, so a run resumes where a restart stopped the last.
"""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial

from eurogauge.context import AppContext
from eurogauge.datasets.loader import (
    CATALOG_TTL,
    STRUCTURE_TTL,
    needs_fetch,
    start_catalog_load,
    start_structure_load,
)
from eurogauge.datasets.repository import select_structure_fetch_time
from eurogauge.datasets.service import get_catalog_fetch_time, read_catalog
from eurogauge.search.index import delete_unused_listings, select_probe_listing
from eurogauge.search.listings import list_published_listings
from eurogauge.search.loader import is_listing_due, start_listing_load


async def is_catalog_due(context: AppContext) -> bool:
    catalog = await read_catalog(context)
    return not catalog or needs_fetch(get_catalog_fetch_time(catalog), CATALOG_TTL)


async def is_structure_due(context: AppContext, dataset_id: str) -> bool:
    async with context.create_session() as session:
        return needs_fetch(await select_structure_fetch_time(session, dataset_id), STRUCTURE_TTL)


async def run_step(
    context: AppContext, is_due: Callable[[], Awaitable[bool]], start_load: Callable[[], asyncio.Task[None]]
) -> None:
    """A failed load is logged by its task and does not raise here. The next run tries it again."""
    if await is_due():
        async with context.pacer.pace_request():
            # A user's request may have loaded it during the wait.
            if await is_due():
                await asyncio.wait([start_load()])


async def probe_ecb(context: AppContext, listing_names: list[str]) -> None:
    """Reload a listing that has series. Its success lets the next run confirm the empty listings."""
    async with context.create_session() as session:
        listing = await select_probe_listing(session, listing_names)
    if listing:
        async with context.pacer.pace_request():
            await asyncio.wait([start_listing_load(context, listing)])


async def refresh_index(context: AppContext) -> None:
    await run_step(context, partial(is_catalog_due, context), partial(start_catalog_load, context))
    datasets = (await read_catalog(context)).values()
    listings = list_published_listings(datasets)
    for listing in listings:
        await run_step(
            context, partial(is_listing_due, context, listing), partial(start_listing_load, context, listing)
        )
    listing_names = [listing.name for listing in listings]
    await probe_ecb(context, listing_names)
    for dataset in datasets:
        await run_step(
            context,
            partial(is_structure_due, context, dataset.id),
            partial(start_structure_load, context, dataset),
        )
    async with context.create_session.begin() as session:
        await delete_unused_listings(session, listing_names)
