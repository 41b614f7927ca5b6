import httpx
import pytest

from eurogauge.keys import parse_key_pattern
from eurogauge.series.jobs import expire_histories, list_basket_patterns, prefetch_baskets
from eurogauge.series.repository import select_series
from tests.series.helpers import ABSENT_KEY, GBP, GBP_AND_USD, USD, get_latest, get_series, read_keys


@pytest.fixture
def small_basket(monkeypatch):
    patterns = [parse_key_pattern(key) for key in (ABSENT_KEY, USD, GBP)]
    monkeypatch.setattr("eurogauge.series.jobs.list_basket_patterns", lambda: patterns)


async def list_keys_after_expiry(server):
    await expire_histories(server.context)
    async with server.context.create_session() as session:
        return sorted(await select_series(session, [GBP, USD], include_history=False))


def test_prefetch_starts_with_the_headlines():
    dataset_ids = [pattern.dataset_id for pattern in list_basket_patterns()[:7]]

    assert dataset_ids == ["FM", "HICP", "BSI", "GFS", "GFS", "EXR", "MIR"]


@pytest.mark.usefixtures("small_basket")
async def test_prefetch_stores_basket_series_although_others_fail(server, ecb):
    await prefetch_baskets(server.context)
    ecb.fault = httpx.Response(503)

    assert read_keys(await get_latest(server, USD, GBP)) == [USD, GBP]


@pytest.mark.usefixtures("small_basket")
async def test_prefetch_skips_a_fresh_series(server, ecb):
    await get_series(server, USD)

    await prefetch_baskets(server.context)

    assert sum("D.USD.EUR" in request.url.path for request in ecb.requests) == 1


async def test_expiry_deletes_only_the_histories_that_nobody_requests(server, backdate_rows):
    await get_series(server, GBP_AND_USD)
    backdate_rows(days=91)
    await get_series(server, USD)

    assert await list_keys_after_expiry(server) == [USD]


async def test_expiry_keeps_a_requested_history_that_the_ecb_no_longer_serves(server, ecb, backdate_rows):
    await get_series(server, USD)
    backdate_rows(days=91)
    ecb.fault = httpx.Response(404)
    await get_series(server, USD)

    assert await list_keys_after_expiry(server) == [USD]


async def test_an_expired_pattern_is_fetched_again_in_full(server, backdate_rows):
    await get_series(server, GBP_AND_USD)
    backdate_rows(days=91)
    await expire_histories(server.context)

    assert read_keys(await get_series(server, GBP_AND_USD)) == [GBP, USD]
