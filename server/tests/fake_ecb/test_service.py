import json
from io import BytesIO

import pytest
from pysdmx.io import read_sdmx

from dev.fake_ecb.catalog import load_dataflows

RATE_KEY = "FM.B.U2.EUR.4F.KR.DFR.LEV"
RATE_PATH = "/service/data/FM/B.U2.EUR.4F.KR.DFR.LEV"
RATE_VALIDATOR = {"If-Modified-Since": "Wed, 23 Dec 2026 00:00:00 GMT"}


def get_values(response, section, component_id):
    components = response.json()["structure"][section]["series"]
    return next(component["values"] for component in components if component["id"] == component_id)


def get_series_entries(response):
    return list(response.json()["dataSets"][0]["series"].values())


async def test_pattern_combines_alternatives_and_wildcards(client):
    response = await client.get("/service/data/ECB,EXR/A.USD+JPY...")

    assert get_values(response, "dimensions", "CURRENCY") == [
        {"id": "USD", "name": "US dollar"},
        {"id": "JPY", "name": "Japanese yen"},
    ]


async def test_subset_listing_has_attributes_and_no_observations(client):
    response = await client.get("/service/data/ECB.DISS,MOBILE_KEY_6,1.0?detail=nodata")

    assert get_series_entries(response) == [{"attributes": [0, 0, 0, 0, 0, 0]}]


async def test_every_title_is_marked_as_a_sample(client):
    responses = [await client.get(f"/service/data/{flow_id}?detail=nodata") for flow_id in load_dataflows()]

    titles = [
        title["name"] for response in responses for title in get_values(response, "attributes", "TITLE")
    ]
    assert {title.split()[-1] for title in titles} == {"(sample)"}


@pytest.mark.parametrize(
    ("path", "status_code", "content_type"),
    [
        ("/service/data/EXR/D.USD", 400, "text/html; charset=utf-8"),
        ("/service/data/EXR/D.XXX.EUR.SP00.A", 404, "application/problem+json"),
        ("/service/dataflow/ECB/GFS/latest", 404, "application/problem+json"),
    ],
)
async def test_errors_have_the_status_and_content_type_of_the_ecb(client, path, status_code, content_type):
    response = await client.get(path)

    assert (response.status_code, response.headers["Content-Type"]) == (status_code, content_type)


async def test_unchanged_series_is_not_sent_again(client):
    response = await client.get(RATE_PATH, headers=RATE_VALIDATOR)

    assert response.status_code == 304


async def test_revision_changes_the_newest_value_for_a_conditional_request(client):
    await client.put("/revision", params={"key": RATE_KEY, "change": 0.25})

    [entry] = get_series_entries(await client.get(RATE_PATH, headers=RATE_VALIDATOR))

    assert [value for value, _ in entry["observations"].values()][-2:] == [2.5, 3.0]


async def test_dataflow_list_maps_a_subset_to_its_dataset(client):
    response = await client.get("/service/dataflow")

    message = read_sdmx(BytesIO(response.content), validate=True)
    [annotation] = message.get_dataflow("Dataflow=ECB.DISS:GFS_PUB(1.0)").annotations
    assert (annotation.title, annotation.text) == ("MAPPED_FLOW_ID", "GFS")


async def test_structure_is_valid_sdmx_ml(client):
    response = await client.get("/service/dataflow/ECB/EST/latest?references=all")

    [structure] = read_sdmx(BytesIO(response.content), validate=True).get_data_structure_definitions()
    dimension_ids = [dimension.id for dimension in structure.components.dimensions]
    assert dimension_ids == ["FREQ", "BENCHMARK_ITEM", "DATA_TYPE_EST", "TIME_PERIOD"]


@pytest.mark.parametrize(
    ("fault", "status_code", "body_prefix"),
    [("status=503", 503, "<!DOCTYPE"), ("body=html", 200, "<!DOCTYPE"), ("body=empty", 200, "")],
)
async def test_fault_replaces_the_response(client, fault, status_code, body_prefix):
    await client.put(f"/fault?{fault}")

    response = await client.get(RATE_PATH)

    assert (response.status_code, response.text[:9]) == (status_code, body_prefix)


async def test_truncated_body_is_incomplete_json(client):
    await client.put("/fault?body=truncated")

    response = await client.get(RATE_PATH, headers=RATE_VALIDATOR)

    assert response.text.startswith('{"header"')
    with pytest.raises(json.JSONDecodeError):
        response.json()


async def test_empty_fault_restores_the_service(client):
    await client.put("/fault?status=503")
    await client.put("/fault")

    assert (await client.get(RATE_PATH)).status_code == 200


async def test_request_log_holds_the_sdmx_requests_since_it_was_cleared(client):
    await client.get("/service/dataflow")
    await client.delete("/requests")
    await client.get("/service/data/EST?detail=nodata")

    assert (await client.get("/requests")).json() == ["/service/data/EST?detail=nodata"]
