"""A response to a pattern lacks a series that an earlier response had."""

from datetime import UTC, datetime, timedelta

import pytest

from eurogauge.series.jobs import expire_histories
from tests.series.helpers import GBP, GBP_AND_USD, USD, get_latest, get_series, read_age_in_days, read_keys


@pytest.fixture(autouse=True)
async def withdraw_pound(server, ecb, backdate_rows):
    await get_series(server, GBP_AND_USD)
    backdate_rows(days=100)
    del ecb.histories[GBP]
    await get_series(server, GBP_AND_USD)


def read_stale_flags(response):
    return {series["key"]: series["isStale"] for series in response.json()["series"]}


@pytest.mark.parametrize("get_response", [get_series, get_latest])
async def test_serves_the_absent_series_as_stale(server, get_response):
    assert read_stale_flags(await get_response(server, GBP_AND_USD)) == {GBP: True, USD: False}


async def test_a_later_revalidation_does_not_confirm_the_absent_series(start_server, ecb):
    response = await get_series(await start_server(ecb, series_ttl_seconds=0), GBP_AND_USD)

    assert (response.json()["isStale"], read_age_in_days(response)) == (True, 100)


async def test_a_series_that_returns_unmodified_is_fresh(start_server, ecb):
    ecb.histories[GBP] = {"2024-05-30": 0.85105, "2024-05-31": 0.85365}

    response = await get_series(await start_server(ecb, series_ttl_seconds=0), GBP_AND_USD)

    assert read_stale_flags(response) == {GBP: False, USD: False}


async def test_expiry_keeps_the_history_of_the_absent_series(server):
    await expire_histories(server.context)

    assert read_keys(await get_series(server, GBP_AND_USD)) == [GBP, USD]


@pytest.mark.parametrize(("day_count", "expected"), [(6, {GBP: True, USD: False}), (7, {USD: False})])
async def test_drops_a_series_after_seven_days_of_absence(start_server, ecb, set_clock, day_count, expected):
    server = await start_server(ecb, series_ttl_seconds=0)
    for days in range(1, day_count + 1):
        set_clock((datetime.now(UTC) + timedelta(days=days)).isoformat())
        response = await get_series(server, GBP_AND_USD)

    assert read_stale_flags(response) == expected
