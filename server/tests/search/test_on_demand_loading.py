from unittest.mock import Mock

import pytest

from eurogauge.search.polled_loads import MAX_PENDING_LOADS
from tests.explorer import (
    backdate_fetches,
    find_keys,
    get_search,
    read_facet,
    run_search,
    wait_for_loads,
)
from tests.search.helpers import ALL_FUNDS, read_data_paths, summarize_search


@pytest.fixture
async def capped_server(start_server, ecb):
    """A server whose size cap admits the funds of one area, but not those of all."""
    return await start_server(ecb, listing_max_series=12)


async def test_an_empty_index_is_partial_across_datasets(server):
    assert await summarize_search(server, query="us dollar") == ("partial", 0)


async def test_a_dataset_opened_in_published_loads_its_subset(server, ecb):
    assert await summarize_search(server, keyPattern="IVF") == ("complete", 5)
    assert read_data_paths(ecb) == ["/data/ECB.DISS,IVF_PUB,1.0"]


async def test_an_unpublished_dataset_needs_no_listing_in_published(server, ecb):
    assert await summarize_search(server, keyPattern="BLS") == ("complete", 0)
    assert read_data_paths(ecb) == []


async def test_a_subset_does_not_count_as_the_whole_dataset(server):
    await run_search(server, keyPattern="IVF")

    assert await summarize_search(server, **ALL_FUNDS) == ("complete", 30)


async def test_loading_the_whole_dataset_keeps_its_subset_published(server):
    await run_search(server, keyPattern="IVF")
    await run_search(server, **ALL_FUNDS)

    assert await summarize_search(server, keyPattern="IVF") == ("complete", 5)


async def test_a_listing_answers_narrower_searches(server, ecb):
    await run_search(server, **ALL_FUNDS)

    assert await summarize_search(server, **ALL_FUNDS, area="DE") == ("complete", 5)
    assert read_data_paths(ecb) == ["/data/IVF"]


async def test_a_listing_does_not_answer_wider_searches(server):
    await run_search(server, **ALL_FUNDS, area="DE")

    assert await summarize_search(server, **ALL_FUNDS, area="DE,U2") == ("complete", 10)


async def test_a_pasted_key_loads_only_its_own_series(server, ecb):
    key = "LFSI.M.ES.S.UNEHRT.TOTAL0.15_74.F"

    assert await find_keys(server, query=key.lower(), scheme="all") == [key]
    assert read_data_paths(ecb) == ["/data/LFSI/M.ES.S.UNEHRT.TOTAL0.15_74.F"]


async def test_a_key_with_an_unfinished_last_code_loads_its_completions(server):
    keys = await find_keys(server, query="HICP.M.DE.N.000000.4D0.AN", scheme="all")

    assert keys == ["HICP.M.DE.N.000000.4D0.ANR"]


async def test_a_pattern_without_series_is_complete_and_empty(server):
    assert await summarize_search(server, keyPattern="EXR.D.XXX...", scheme="all") == ("complete", 0)


async def test_a_wrong_segment_count_never_reaches_the_ecb(server, ecb):
    await get_search(server, keyPattern="EXR.D", scheme="all")

    assert read_data_paths(ecb) == []


async def test_a_search_is_loading_until_its_listing_is_stored(polled_server, ecb):
    gate = ecb.hold_responses("/data/")
    assert await summarize_search(polled_server, **ALL_FUNDS) == ("loading", 0)

    gate.set()
    await wait_for_loads()

    assert await summarize_search(polled_server, **ALL_FUNDS) == ("complete", 30)


async def test_polls_share_one_load(polled_server, ecb):
    gate = ecb.hold_responses("/data/")
    for _ in range(2):
        await run_search(polled_server, **ALL_FUNDS)

    gate.set()
    await wait_for_loads()

    assert read_data_paths(ecb) == ["/data/IVF"]


async def test_refuses_a_load_above_the_pending_limit(polled_server, ecb):
    ecb.hold_responses("/data/")
    for index in range(MAX_PENDING_LOADS):
        await run_search(polled_server, **ALL_FUNDS, area=f"A{index}")

    assert (await get_search(polled_server, **ALL_FUNDS)).status_code == 503


async def test_the_size_cap_is_remembered(capped_server, server, ecb):
    assert await summarize_search(capped_server, **ALL_FUNDS) == ("limit_exceeded", 0)
    assert await summarize_search(server, **ALL_FUNDS, query="bond") == ("limit_exceeded", 0)
    assert read_data_paths(ecb) == ["/data/IVF"]


@pytest.mark.parametrize(("max_series", "expected"), [(29, ("limit_exceeded", 0)), (30, ("complete", 30))])
async def test_the_size_cap_also_counts_series(start_server, ecb, max_series, expected):
    server = await start_server(ecb, listing_max_series=max_series)

    assert await summarize_search(server, **ALL_FUNDS) == expected


async def test_a_pattern_wider_than_a_capped_one_is_not_requested(capped_server, ecb):
    await run_search(capped_server, **ALL_FUNDS, frequency="M,Q")

    assert await summarize_search(capped_server, **ALL_FUNDS) == ("limit_exceeded", 0)
    assert len(read_data_paths(ecb)) == 1


async def test_narrowing_a_capped_dataset_lists_its_series(capped_server):
    await run_search(capped_server, **ALL_FUNDS)

    assert await summarize_search(capped_server, **ALL_FUNDS, area="DE") == ("complete", 5)


async def test_skips_a_queued_load_that_is_no_longer_polled(polled_server, ecb, monkeypatch):
    clock = Mock(monotonic=Mock(return_value=0))
    monkeypatch.setattr("eurogauge.search.polled_loads.time", clock, raising=False)
    gate = ecb.hold_responses("/data/")
    for area in ("DE", "ES", "FR"):
        await run_search(polled_server, **ALL_FUNDS, area=area)
    clock.monotonic.return_value = 10
    await run_search(polled_server, **ALL_FUNDS, area="U2")

    gate.set()
    await wait_for_loads()

    assert sorted(path.split(".")[1] for path in read_data_paths(ecb)) == ["DE", "ES", "U2"]


async def test_a_facet_offers_the_codes_that_a_narrow_listing_lacks(server):
    result = await run_search(server, **ALL_FUNDS, area="DE")

    assert read_facet(result, "REF_AREA")["U2"] is None


async def test_an_expired_listing_is_served_while_it_refreshes(server, ecb):
    await run_search(server, **ALL_FUNDS)
    backdate_fetches(server, days=2)
    gate = ecb.hold_responses("/data/")
    ecb.substitute_paths["/data/IVF"] = "/data/IVF_PUB"

    assert await summarize_search(server, **ALL_FUNDS) == ("complete", 30)
    gate.set()
    await wait_for_loads()
    assert await summarize_search(server, **ALL_FUNDS) == ("complete", 5)


async def test_a_series_that_leaves_its_subset_stays_only_in_the_all_scheme(server, ecb):
    ecb.substitute_paths["/data/ECB.DISS,IVF_PUB,1.0"] = "/data/IVF"
    await run_search(server, **ALL_FUNDS)
    assert await summarize_search(server, keyPattern="IVF") == ("complete", 30)
    ecb.substitute_paths.clear()
    backdate_fetches(server, days=2)

    await run_search(server, keyPattern="IVF")
    await wait_for_loads()

    assert await summarize_search(server, keyPattern="IVF") == ("complete", 5)
    assert await summarize_search(server, query="ivf", scheme="all") == ("partial", 30)
