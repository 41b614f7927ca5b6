from unittest.mock import ANY

import pytest

from tests.series.helpers import (
    ABSENT_KEY,
    GBP,
    GBP_AND_USD,
    INFLATION,
    USD,
    get_series,
    read_keys,
    read_only_series,
    read_values,
)


async def test_returns_the_description_and_history_of_a_series(server, ecb):
    ecb.attributes = {"TITLE": "US dollar/Euro ECB reference exchange rate", "UNIT": "USD", "DECIMALS": "4"}

    response = await get_series(server, USD)

    assert response.json() == {
        "sourceName": "European Central Bank",
        "fetchedAt": ANY,
        "isStale": False,
        "series": [
            {
                "key": "EXR.D.USD.EUR.SP00.A",
                "datasetId": "EXR",
                "datasetName": "Exchange rates",
                "title": "US dollar/Euro",
                "indicator": "US dollar/Euro",
                "area": None,
                "unit": "USD per euro",
                "baseUnit": "USD per euro",
                "unitMultiplier": 0,
                "currency": None,
                "decimals": 4,
                "frequency": "D",
                "published": True,
                "isPercentage": False,
                "isPolicyRate": False,
                "isEventSeries": False,
                "successorDatasetId": None,
                "dimensions": ANY,
                "fetchedAt": ANY,
                "isStale": False,
                "updatedAt": "2024-06-03T14:00:00Z",
                "observations": [
                    {"period": "2024-05-30", "value": 1.0815, "status": "A"},
                    {"period": "2024-05-31", "value": 1.0852, "status": "A"},
                ],
            }
        ],
    }


async def test_returns_each_series_of_a_pattern(server):
    response = await get_series(server, "EXR.D.USD+XXX+GBP.EUR.SP00.A")

    assert read_keys(response) == [GBP, USD]


async def test_treats_spellings_of_one_pattern_as_one_request(server, ecb):
    await get_series(server, GBP_AND_USD)

    response = await server.client.get("/series?key=+exr/d.usd+gbp.eur.sp00.a")

    assert read_keys(response) == [GBP, USD]
    assert len(ecb.requests) == 1


async def test_keeps_the_full_precision_of_values(server, ecb):
    ecb.histories[INFLATION] = {"2024-01": 3.489572442704003, "2024-02": 1e-07, "2024-03": -1.5e22}

    assert read_values(await get_series(server, INFLATION)) == [3.489572442704003, 1e-07, -1.5e22]


async def test_does_not_rescale_an_amount(server, ecb):
    ecb.histories["ILM.W.U2.C.T000000.Z5.Z01"] = {"2020-W53": 16500000}
    ecb.attributes = {"UNIT": "EUR", "UNIT_MULT": "6"}

    response = await get_series(server, "ILM.W.U2.C.T000000.Z5.Z01")

    assert read_values(response) == [16500000]
    assert read_only_series(response)["unit"] == "EUR million"


async def test_keeps_null_values_and_adds_no_absent_periods(server, ecb):
    ecb.histories[INFLATION] = {"2024-01": 1.1, "2024-02": (None, "L"), "2024-05": (1.12, None)}

    assert read_only_series(await get_series(server, INFLATION))["observations"] == [
        {"period": "2024-01", "value": 1.1, "status": "A"},
        {"period": "2024-02", "value": None, "status": "L"},
        {"period": "2024-05", "value": 1.12, "status": ""},
    ]


@pytest.mark.parametrize(
    ("bounds", "expected_values"),
    [
        ({"start": "2024-03"}, [3, 4]),
        ({"end": "2023"}, [1]),
        ({"start": " 2024-q1 ", "end": "2024-Q1"}, [2, 3]),
        ({"start": "2024-01-31", "end": "2024-03-01"}, [2, 3]),
        ({"start": "", "end": ""}, [1, 2, 3, 4]),
    ],
)
async def test_returns_the_periods_that_overlap_the_range(server, ecb, bounds, expected_values):
    ecb.histories[INFLATION] = {"2023-12": 1, "2024-01": 2, "2024-03": 3, "2024-04": 4}

    assert read_values(await get_series(server, INFLATION, **bounds)) == expected_values


async def test_answers_404_for_an_empty_range(server):
    response = await get_series(server, USD, end="2020")

    assert response.status_code == 404


async def test_answers_404_for_an_absent_key(server):
    response = await get_series(server, ABSENT_KEY)

    assert response.status_code == 404
    assert response.json() == {"detail": "key 'EXR.D.XXX.EUR.SP00.A' has no data"}


@pytest.mark.parametrize(
    ("parameters", "expected_detail"),
    [
        ({}, "key is required"),
        ({"key": "EXR"}, "key 'EXR' must have a code for every dimension"),
        ({"key": "EXR.D..EUR.SP00.A"}, "key 'EXR.D..EUR.SP00.A' must have a code for every dimension"),
        ({"key": "EXR.D.USD"}, "key 'EXR.D.USD' has 2 segments; dataset EXR has 5 dimensions"),
        ({"key": "EXR.D.US$.EUR.SP00.A"}, "key 'EXR.D.US$.EUR.SP00.A' has the invalid segment 'US$'"),
        ({"key": "EXR" + ".A+B+C+D" * 5}, "has 1024 combinations; the maximum is 300"),
        ({"key": USD, "start": "2024-13"}, "start '2024-13' is not a period or date"),
        ({"key": USD, "end": "yesterday"}, "end 'yesterday' is not a period or date"),
        ({"key": USD, "start": "2025", "end": "2024"}, "start '2025' is after end '2024'"),
    ],
)
async def test_refuses_invalid_input_without_asking_the_ecb(server, ecb, parameters, expected_detail):
    response = await server.client.get("/series", params=parameters)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]
    assert ecb.requests == []
