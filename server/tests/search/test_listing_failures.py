import pytest

from tests.explorer import (
    backdate_fetches,
    get_search,
    run_search,
    wait_for_loads,
)
from tests.search.helpers import ALL_FUNDS, ALL_PRICES, summarize_search


@pytest.mark.parametrize(("scheme", "status"), [("all", 503), ("all", 400), ("published", 503)])
async def test_a_load_that_fails_between_polls_ends_in_a_503(polled_server, ecb, scheme, status):
    gate = ecb.hold_responses("/data/")
    ecb.status_by_prefix["/data/"] = status
    await run_search(polled_server, keyPattern="IVF", scheme=scheme)

    gate.set()
    await wait_for_loads()

    assert (await get_search(polled_server, keyPattern="IVF", scheme=scheme)).status_code == 503


async def test_a_retry_after_a_503_loads_again(server, ecb):
    ecb.status_by_prefix["/data/"] = 503
    await get_search(server, **ALL_FUNDS)
    ecb.status_by_prefix.clear()

    assert await summarize_search(server, **ALL_FUNDS) == ("complete", 30)


async def test_one_failed_subset_leaves_the_other_published_matches_partial(server, ecb):
    ecb.status_by_prefix["/data/ECB.DISS,MOBILE_ICP"] = 503

    assert await summarize_search(server, keyPattern="ICP") == ("partial", 1)


async def test_a_504_for_a_wide_listing_asks_for_narrower_filters(server, ecb):
    ecb.status_by_prefix["/data/"] = 504

    assert await summarize_search(server, **ALL_PRICES) == ("limit_exceeded", 0)


async def test_a_wide_listing_that_times_out_asks_for_narrower_filters(start_server, ecb):
    server = await start_server(ecb, listing_timeout_seconds=0.01)
    ecb.hold_responses("/data/")

    assert await summarize_search(server, **ALL_PRICES) == ("limit_exceeded", 0)


async def test_the_next_search_does_not_repeat_a_listing_that_timed_out(server, ecb):
    ecb.status_by_prefix["/data/"] = 504
    await get_search(server, **ALL_PRICES)
    ecb.paths.clear()

    await get_search(server, **ALL_PRICES, query="energy")

    assert ecb.paths == []


async def test_a_timeout_is_not_remembered_as_a_size_cap(server, ecb, monkeypatch):
    monkeypatch.setattr("eurogauge.search.polled_loads.FAILURE_RETENTION_SECONDS", 0)
    ecb.status_by_prefix["/data/"] = 504
    await get_search(server, **ALL_PRICES)
    ecb.status_by_prefix.clear()
    ecb.substitute_paths["/data/HICP/M....."] = "/data/HICP/M.DE.N.000000.4D0.ANR"

    assert await summarize_search(server, **ALL_PRICES) == ("complete", 1)


@pytest.mark.parametrize(
    ("key_pattern", "scheme"), [("HICP.M..N.000000.4D0.ANR", "all"), ("HICP", "published")]
)
async def test_a_504_that_narrower_filters_cannot_avoid_is_a_503(server, ecb, key_pattern, scheme):
    ecb.status_by_prefix["/data/"] = 504

    assert (await get_search(server, keyPattern=key_pattern, scheme=scheme)).status_code == 503


async def test_a_404_for_a_pattern_with_indexed_series_is_a_503(server, ecb):
    await run_search(server, keyPattern="IVF")
    ecb.status_by_prefix["/data/"] = 404

    assert (await get_search(server, **ALL_FUNDS)).status_code == 503


@pytest.mark.parametrize("dataset_id", ["EXR", "IVF"], ids=["featured patterns", "subset"])
async def test_a_404_for_a_first_published_listing_is_partial(server, ecb, dataset_id):
    ecb.status_by_prefix["/data/"] = 404

    assert await summarize_search(server, keyPattern=dataset_id) == ("partial", 0)


async def test_a_later_search_reloads_an_empty_published_listing(server, ecb, monkeypatch):
    monkeypatch.setattr("eurogauge.search.polled_loads.FAILURE_RETENTION_SECONDS", 0)
    ecb.status_by_prefix["/data/"] = 404
    await run_search(server, keyPattern="IVF")
    ecb.status_by_prefix.clear()

    assert await summarize_search(server, keyPattern="IVF") == ("complete", 5)


async def test_an_empty_featured_listing_does_not_hide_a_pasted_key(server, ecb):
    ecb.status_by_prefix["/data/"] = 404
    await run_search(server, keyPattern="EXR")
    ecb.status_by_prefix.clear()

    assert await summarize_search(server, query="EXR.D.USD.EUR.SP00.A", scheme="all") == ("complete", 1)


async def test_an_expired_empty_listing_is_not_reported_as_complete(server, polled_server, ecb):
    ecb.status_by_prefix["/data/"] = 404
    await run_search(server, **ALL_FUNDS)
    backdate_fetches(server, hours=1)
    ecb.hold_responses("/data/")

    assert await summarize_search(polled_server, **ALL_FUNDS) == ("loading", 0)


@pytest.mark.parametrize("status", [404, 503])
async def test_a_failed_refresh_keeps_the_indexed_series(server, ecb, status):
    await run_search(server, **ALL_FUNDS)
    backdate_fetches(server, days=2)
    ecb.status_by_prefix["/"] = status

    await run_search(server, **ALL_FUNDS)
    await wait_for_loads()

    assert await summarize_search(server, **ALL_FUNDS) == ("complete", 30)
