from datetime import UTC, datetime

import httpx

from tests.series.helpers import (
    ABSENT_KEY,
    GBP,
    GBP_AND_USD,
    INFLATION,
    USD,
    get_latest,
    read_keys,
    read_only_series,
)


async def test_returns_series_once_in_the_order_of_the_request(server):
    response = await get_latest(server, USD, GBP, USD.lower(), GBP_AND_USD)

    assert read_keys(response) == [USD, GBP]
    assert response.json()["failures"] == []


async def test_orders_periods_before_choosing_the_latest(server, ecb):
    ecb.histories[INFLATION] = {"2024-03": 3, "2024-01": 1, "2024-02": 2}

    series = read_only_series(await get_latest(server, INFLATION))

    assert (series["latest"]["value"], series["previous"]["value"]) == (3, 2)
    assert [observation["value"] for observation in series["sparkline"]] == [1, 2, 3]


async def test_skips_null_values(server, ecb):
    ecb.histories[INFLATION] = {"2024-01": 1.10, "2024-02": None, "2024-03": 1.12, "2024-04": None}

    series = read_only_series(await get_latest(server, INFLATION))

    assert (series["latest"]["value"], series["previous"]["value"]) == (1.12, 1.10)


async def test_gives_a_discontinued_series_its_own_period_and_its_successor(server, ecb):
    ecb.histories["ICP.M.U2.N.000000.4.ANR"] = {"2025-11": 2.1, "2025-12": 1.9}

    series = read_only_series(await get_latest(server, "ICP.M.U2.N.000000.4.ANR"))

    assert (series["latest"]["period"], series["successorDatasetId"]) == ("2025-12", "HICP")


async def test_gives_each_country_its_own_period_and_omits_one_with_no_values(server, ecb):
    ecb.histories = {
        "HICP.Q.DE.N.000000.4D0.ANR": {"2026-Q1": 2.1, "2026-Q2": 2.2},
        "HICP.Q.FR.N.000000.4D0.ANR": {"2026-Q1": 1.4},
        "HICP.Q.MT.N.000000.4D0.ANR": {"2026-Q1": None, "2026-Q2": None},
    }

    response = await get_latest(server, "HICP.Q.DE+FR+MT.N.000000.4D0.ANR")

    periods = {series["area"]["code"]: series["latest"]["period"] for series in response.json()["series"]}
    assert periods == {"DE": "2026-Q2", "FR": "2026-Q1"}


async def test_reports_an_absent_key_in_its_normalised_form(server):
    response = await get_latest(server, USD, " exr.d.yyy+xxx.eur.sp00.a")

    assert read_keys(response) == [USD]
    assert response.json()["failures"] == [{"key": "EXR.D.XXX+YYY.EUR.SP00.A", "reason": "no_data"}]


async def test_reports_a_series_with_no_values_as_no_data(server, ecb):
    ecb.histories[INFLATION] = {"2024-01": None}

    response = await get_latest(server, USD, INFLATION)

    assert response.json()["failures"] == [{"key": INFLATION, "reason": "no_data"}]


async def test_reports_a_failed_key_beside_a_stored_one(server, ecb):
    await get_latest(server, USD)
    ecb.fault = httpx.Response(503)

    response = await get_latest(server, USD, GBP)

    assert read_keys(response) == [USD]
    assert response.json()["failures"] == [{"key": GBP, "reason": "unavailable"}]


async def test_answers_404_when_no_key_has_data(server):
    assert (await get_latest(server, ABSENT_KEY, INFLATION)).status_code == 404


async def test_answers_503_when_a_retry_could_find_data(server, ecb):
    await get_latest(server, ABSENT_KEY)
    ecb.fault = httpx.Response(503)

    assert (await get_latest(server, ABSENT_KEY, USD)).status_code == 503


async def test_reports_the_age_of_its_oldest_series(server, ecb, backdate_rows):
    await get_latest(server, USD)
    backdate_rows(days=3)
    await get_latest(server, GBP)
    ecb.fault = httpx.Response(503)

    body = (await get_latest(server, GBP, USD)).json()

    assert [series["isStale"] for series in body["series"]] == [False, True]
    assert body["isStale"] is True
    assert (datetime.now(UTC) - datetime.fromisoformat(body["fetchedAt"])).days == 3


async def test_answers_for_dozens_of_keys_with_no_stored_copy(server, ecb):
    ecb.histories = {f"EXR.D.C{number}.EUR.SP00.A": {"2024-05-31": number} for number in range(40)}

    assert len(read_keys(await get_latest(server, *ecb.histories))) == 40


async def test_refuses_more_than_100_keys(server):
    response = await get_latest(server, *[USD] * 101)

    assert response.status_code == 422
    assert response.json() == {"detail": "keys lists 101 keys; the allowed range is 1 to 100"}


async def test_fetches_nothing_when_one_key_is_invalid(server, ecb):
    response = await get_latest(server, USD, "EXR.D.GBP")

    assert response.status_code == 422
    assert ecb.requests == []
