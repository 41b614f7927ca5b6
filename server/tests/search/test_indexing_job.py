import asyncio

import psycopg
import pytest

from eurogauge.search.indexing_job import refresh_index
from tests.explorer import backdate_fetches, find_keys, run_search

LISTING_PATHS = [
    "/data/EST/B.EU000A2X2A25.WT",
    "/data/ECB.DISS,ILM_PUB,1.0",
    "/data/ECB.DISS,YC_PUB,1.0",
]
STRUCTURE_PATHS = ["/dataflow/ECB/EST/latest", "/dataflow/ECB/ILM/latest", "/dataflow/ECB/YC/latest"]


@pytest.fixture(autouse=True)
async def store_small_catalog(server, ecb, database_url):
    await server.client.get("/datasets")
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM stored_dataset WHERE id NOT IN ('EST', 'ILM', 'YC')")
    ecb.paths.clear()


async def test_loads_featured_patterns_then_subsets_then_structures(server, ecb):
    await refresh_index(server.context)

    assert ecb.paths == LISTING_PATHS + STRUCTURE_PATHS


async def test_waits_for_the_pacer_while_a_user_does_not(server, ecb):
    async with server.context.pacer.pace_request():
        job = asyncio.create_task(refresh_index(server.context))
        await run_search(server, keyPattern="YC")
        assert ecb.paths == ["/dataflow/ECB/YC/latest", "/data/ECB.DISS,YC_PUB,1.0"]
    await job

    assert len(ecb.paths) == 6


async def test_a_failing_dataset_does_not_block_the_others(server, ecb):
    ecb.status_by_prefix = {"/data/EST": 500, "/dataflow/ECB/EST": 400}

    await refresh_index(server.context)

    assert len(await find_keys(server, query="yield curve")) == 2
    assert ecb.paths[-1] == "/dataflow/ECB/YC/latest"


async def test_the_index_is_partial_until_every_listing_has_loaded(server, ecb):
    ecb.status_by_prefix["/data/EST"] = 500
    await refresh_index(server.context)
    assert (await run_search(server, query="estr"))["status"] == "partial"

    ecb.status_by_prefix.clear()
    await refresh_index(server.context)

    assert (await run_search(server, query="estr"))["status"] == "complete"


@pytest.mark.parametrize(("run_count", "expected_status"), [(1, "partial"), (2, "complete")])
@pytest.mark.parametrize("path", [LISTING_PATHS[0], LISTING_PATHS[-1]], ids=["first", "last"])
async def test_an_empty_listing_counts_once_the_ecb_repeats_it(server, ecb, path, run_count, expected_status):
    ecb.status_by_prefix[path] = 404
    for _ in range(run_count):
        await refresh_index(server.context)

    assert (await run_search(server, query="estr"))["status"] == expected_status


async def test_the_index_stays_partial_while_every_listing_is_empty(server, ecb):
    ecb.status_by_prefix["/data/"] = 404
    for _ in range(2):
        await refresh_index(server.context)

    assert (await run_search(server, query="estr"))["status"] == "partial"


async def test_a_confirmed_empty_listing_stays_confirmed_after_a_retry(server, ecb):
    ecb.status_by_prefix["/data/EST"] = 404
    for _ in range(2):
        await refresh_index(server.context)
    backdate_fetches(server, hours=1)

    await refresh_index(server.context)

    assert (await run_search(server, query="estr"))["status"] == "complete"


async def test_resumes_after_a_restart_with_only_the_missing_steps(server, start_server, ecb):
    ecb.status_by_prefix = {"/data/ECB.DISS,YC_PUB": 503, "/dataflow/": 503}
    await refresh_index(server.context)
    ecb.status_by_prefix.clear()
    ecb.paths.clear()

    await refresh_index((await start_server(ecb)).context)

    assert ecb.paths == ["/data/ECB.DISS,YC_PUB,1.0", *STRUCTURE_PATHS]


@pytest.mark.parametrize(
    ("days", "expected"), [(0, []), (1, LISTING_PATHS), (7, LISTING_PATHS + STRUCTURE_PATHS)]
)
async def test_refreshes_listings_daily_and_structures_weekly(server, ecb, days, expected):
    await refresh_index(server.context)
    backdate_fetches(server, tables=["stored_listing", "stored_structure"], days=days)
    ecb.paths.clear()

    await refresh_index(server.context)

    assert ecb.paths == expected


async def test_retries_a_confirmed_empty_listing_after_an_hour(server, ecb):
    ecb.status_by_prefix["/data/EST"] = 404
    for _ in range(2):
        await refresh_index(server.context)
    backdate_fetches(server, hours=1)
    ecb.paths.clear()

    await refresh_index(server.context)

    assert ecb.paths == ["/data/EST/B.EU000A2X2A25.WT"]


async def test_deletes_unused_listings_but_keeps_published_ones_through_an_outage(server, ecb):
    await refresh_index(server.context)
    assert len(await find_keys(server, keyPattern="YC", scheme="all")) == 5
    backdate_fetches(server, days=31)
    ecb.status_by_prefix["/"] = 503

    await refresh_index(server.context)

    assert len(await find_keys(server, query="yield curve", scheme="all")) == 2
