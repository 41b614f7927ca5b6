import asyncio

import pytest

from tests.explorer import backdate_fetches, wait_for_loads


async def get_json(server, route):
    return (await server.client.get(route)).raise_for_status().json()


async def get_listed_dataset(server, dataset_id):
    return {item["id"]: item for item in (await get_json(server, "/datasets"))["datasets"]}[dataset_id]


async def test_an_empty_database_answers_after_one_upstream_request(server, ecb):
    result = await get_json(server, "/datasets")

    assert len(result["categories"]) == 9
    assert ecb.paths == ["/dataflow"]


async def test_a_stored_catalog_and_structure_need_no_further_request(server, ecb):
    await get_json(server, "/datasets/GFS")
    await get_json(server, "/datasets/GFS")

    assert ecb.paths == ["/dataflow", "/dataflow/ESTAT/GFS/latest"]


async def test_two_instances_can_store_the_catalog_at_once(server, start_server, ecb):
    servers = [server, await start_server(ecb)]

    responses = await asyncio.gather(*(item.client.get("/datasets/EXR") for item in servers))

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize(("dataset_id", "expected"), [("TRD", True), ("HICP", True), ("BLS", False)])
async def test_a_dataset_is_published_if_it_has_a_subset_or_a_featured_pattern(server, dataset_id, expected):
    assert (await get_listed_dataset(server, dataset_id))["published"] is expected


async def test_a_superseded_dataset_names_its_successor(server):
    assert (await get_listed_dataset(server, "ICP"))["successorDatasetId"] == "HICP"


async def test_the_list_gives_the_dimensions_of_a_stored_structure_without_codes(server):
    await get_json(server, "/datasets/HICP")

    dataset = await get_listed_dataset(server, "HICP")

    assert dataset["dimensions"][1] == {
        "id": "REF_AREA",
        "name": "Country or area",
        "position": 2,
        "isGeography": True,
    }


async def test_area_codes_have_short_labels(server):
    dataset = await get_json(server, "/datasets/ILM")

    assert dataset["dimensions"][1]["codes"] == [{"id": "U2", "label": "Euro area"}]


async def test_a_dataset_id_can_be_in_lower_case(server):
    assert (await get_json(server, "/datasets/exr"))["name"] == "Exchange rates"


@pytest.mark.parametrize(
    ("path", "quoted_id"), [("NOPE", "'NOPE'"), ("EXR_PUB", "'EXR_PUB'"), ("%00", r"'\x00'")]
)
async def test_an_unknown_dataset_is_named_in_a_404(server, path, quoted_id):
    response = await server.client.get(f"/datasets/{path}")

    assert (response.status_code, response.json()["detail"]) == (404, f"id {quoted_id} is an unknown dataset")


@pytest.mark.parametrize("status", [400, 404, 503])
async def test_a_failure_with_no_stored_catalog_is_a_503(server, ecb, status):
    ecb.status_by_prefix["/"] = status

    assert (await server.client.get("/datasets")).status_code == 503


async def test_a_slow_load_is_a_503_and_goes_on(server, start_server, ecb):
    await get_json(server, "/datasets")
    gate = ecb.hold_responses("/dataflow/ECB/EXR")
    short_wait_server = await start_server(ecb, fetch_wait_seconds=0.2)
    # On a busy machine, opening a database connection would use up every wait.
    await get_json(short_wait_server, "/health")
    while len(ecb.paths) < 2:
        assert (await short_wait_server.client.get("/datasets/EXR")).status_code == 503

    gate.set()
    await wait_for_loads()

    assert len((await get_listed_dataset(server, "EXR"))["dimensions"]) == 5


@pytest.mark.parametrize("route", ["/datasets", "/datasets/EXR"])
async def test_an_expired_copy_is_served_while_it_refreshes(server, route):
    first = await get_json(server, route)
    backdate_fetches(server, days=8)

    expired = await get_json(server, route)
    await wait_for_loads()

    assert expired["fetchedAt"] < first["fetchedAt"] < (await get_json(server, route))["fetchedAt"]


async def test_a_failed_refresh_keeps_the_stored_copy_and_its_date(server, ecb):
    await get_json(server, "/datasets/EXR")
    backdate_fetches(server, days=8)
    ecb.status_by_prefix["/"] = 404

    expired = await get_json(server, "/datasets/EXR")
    await wait_for_loads()

    assert await get_json(server, "/datasets/EXR") == expired
