import asyncio

import pytest

from dev.database import create_temporary_database
from eurogauge.config import Settings
from eurogauge.context import open_context
from eurogauge.keys import parse_key_pattern
from eurogauge.search.indexing_job import refresh_index
from eurogauge.search.listings import Listing
from eurogauge.search.loader import load_listing
from tests.conftest import TEST_SETTINGS
from tests.explorer import ControlledEcb


async def build_index(database_url):
    settings = Settings(database_url=database_url, **TEST_SETTINGS)
    async with open_context(settings, "Test", ControlledEcb()) as context:
        await refresh_index(context)
        await load_listing(context, Listing(parse_key_pattern("LFSI"), is_published=False))


@pytest.fixture(scope="session")
def indexed_database_url():
    with create_temporary_database("test") as url:
        asyncio.run(build_index(url))
        yield url


@pytest.fixture
async def indexed_server(start_server, indexed_database_url):
    """A server whose index holds the published series and all of LFSI. Tests must not change it."""
    return await start_server(ControlledEcb(), database_url=indexed_database_url)


@pytest.fixture
async def polled_server(start_server, ecb):
    """A server that answers without waiting for a listing."""
    return await start_server(ecb, listing_wait_seconds=0)
