import asyncio

import httpx
import pytest

from eurogauge.database import POOL_SIZE
from eurogauge.metadata.titles import SHORTER_PHRASES
from eurogauge.series.repository import lock_histories
from tests.data_messages import StubEcb, build_data_message
from tests.series.helpers import (
    ABSENT_KEY,
    GBP,
    GBP_AND_USD,
    USD,
    get_latest,
    get_series,
    read_age_in_days,
    read_keys,
    read_only_series,
    read_values,
)

UNAVAILABLE_FAULTS = {
    "503": httpx.Response(503, html="<html>Unavailable</html>"),
    "403": httpx.Response(403),
    "HTML page": httpx.Response(200, html="<html>Maintenance</html>"),
    "truncated JSON": httpx.Response(200, content='{"dataSets":[{"series":{"0:0:0:0:0":'),
}
NO_DATA_FAULTS = {
    "404": httpx.Response(404),
    "empty body": httpx.Response(200),
    "no observations": httpx.Response(200, json=build_data_message({USD: {}})),
    "another series": httpx.Response(200, json=build_data_message({GBP: {"2024-05-31": 0.85}})),
}
ALL_FAULTS = UNAVAILABLE_FAULTS | NO_DATA_FAULTS | {"400": httpx.Response(400)}


async def test_serves_a_fresh_copy_from_any_instance_without_asking_the_ecb(server, ecb, start_server):
    await get_series(server, USD)

    response = await get_series(await start_server(ecb), USD)

    assert read_values(response) == [1.0815, 1.0852]
    assert len(ecb.requests) == 1


async def test_fetches_a_pattern_although_one_of_its_series_is_stored(server):
    await get_series(server, USD)

    assert read_keys(await get_series(server, GBP_AND_USD)) == [GBP, USD]


async def test_serves_a_series_that_arrived_with_a_pattern_when_the_ecb_fails(server, ecb, backdate_rows):
    await get_series(server, GBP_AND_USD)
    backdate_rows(days=2)
    ecb.fault = httpx.Response(503)

    response = await get_series(server, USD)

    assert read_values(response) == [1.0815, 1.0852]
    assert (response.json()["isStale"], read_age_in_days(response)) == (True, 2)


async def test_confirms_an_expired_copy_with_a_conditional_request(server, ecb, set_clock):
    set_clock("2024-06-04T09:00Z")
    await get_series(server, USD)
    set_clock("2024-06-04T10:00Z")

    body = (await get_series(server, USD)).json()

    assert ecb.requests[1].headers["If-Modified-Since"] == "Mon, 03 Jun 2024 14:00:00 GMT"
    assert (body["isStale"], body["fetchedAt"]) == (False, "2024-06-04T10:00:00Z")


async def test_applies_a_changed_title_rule_to_an_unchanged_series_the_next_day(
    server, ecb, set_clock, monkeypatch
):
    ecb.attributes = {"TITLE": "United States dollar/Euro"}
    set_clock("2024-06-04T23:00Z")
    await get_series(server, USD)
    monkeypatch.setitem(SHORTER_PHRASES, "United States", "US")
    set_clock("2024-06-05T01:00Z")

    assert read_only_series(await get_series(server, USD))["title"] == "US dollar/Euro"


async def test_replaces_an_expired_copy_that_has_changed(server, ecb, backdate_rows):
    await get_series(server, USD)
    backdate_rows(minutes=6)
    ecb.publish_update({USD: {"2024-05-30": 1.0815, "2024-05-31": 1.0852, "2024-06-03": 1.0842}})

    response = await get_series(server, USD)

    assert read_values(response) == [1.0815, 1.0852, 1.0842]
    assert read_only_series(response)["updatedAt"] == "2024-06-04T14:00:00Z"


async def test_keeps_the_update_time_of_a_series_that_has_not_changed(server, ecb, backdate_rows):
    await get_series(server, GBP_AND_USD)
    backdate_rows(minutes=6)
    ecb.publish_update({USD: {"2024-06-03": 1.0842}})

    response = await get_series(server, GBP_AND_USD)

    assert [series["updatedAt"][:10] for series in response.json()["series"]] == ["2024-06-03", "2024-06-04"]


@pytest.mark.parametrize("fault", ALL_FAULTS)
async def test_serves_the_stored_copy_with_its_own_date_after_a_fault(server, ecb, backdate_rows, fault):
    await get_series(server, USD)
    backdate_rows(weeks=3)
    ecb.fault = ALL_FAULTS[fault]
    await get_series(server, USD)

    response = await get_series(server, USD)

    assert read_values(response) == [1.0815, 1.0852]
    assert (response.json()["isStale"], read_age_in_days(response)) == (True, 21)


@pytest.mark.parametrize(("fault", "expected_request_count"), [("503", 3), ("404", 1)])
async def test_serves_a_stale_copy_without_asking_the_ecb_during_the_backoff(
    start_server, ecb, fault, expected_request_count
):
    server = await start_server(ecb, series_ttl_seconds=0, revalidation_backoff_seconds=60)
    await get_series(server, USD)
    ecb.fault = ALL_FAULTS[fault]
    ecb.requests.clear()

    stale_flags = {(await get_series(server, USD)).json()["isStale"] for _ in range(10)}

    assert (stale_flags, len(ecb.requests)) == ({True}, expected_request_count)


async def test_revalidates_again_after_the_backoff(start_server, ecb):
    server = await start_server(ecb, series_ttl_seconds=0, revalidation_backoff_seconds=0.05)
    await get_series(server, USD)
    ecb.fault = httpx.Response(503)
    await get_series(server, USD)
    ecb.fault = None

    await asyncio.sleep(0.05)

    assert (await get_series(server, USD)).json()["isStale"] is False


async def test_retries_a_failed_first_fetch_without_a_backoff(start_server, ecb):
    server = await start_server(ecb, revalidation_backoff_seconds=60)
    ecb.fault = httpx.Response(503)
    await get_series(server, USD)
    ecb.fault = None

    assert (await get_series(server, USD)).status_code == 200


@pytest.mark.parametrize("fault", UNAVAILABLE_FAULTS)
async def test_answers_503_and_stores_nothing_when_the_ecb_fails(server, ecb, fault):
    ecb.fault = UNAVAILABLE_FAULTS[fault]
    failed_response = await get_series(server, USD)
    ecb.fault = None

    assert failed_response.status_code == 503
    assert read_values(await get_series(server, USD)) == [1.0815, 1.0852]


@pytest.mark.parametrize("fault", NO_DATA_FAULTS)
async def test_answers_404_when_the_ecb_sends_no_data(server, ecb, fault):
    ecb.fault = NO_DATA_FAULTS[fault]

    assert (await get_series(server, USD)).status_code == 404


async def test_answers_422_with_the_key_that_the_ecb_rejects(server, ecb):
    ecb.fault = httpx.Response(400)

    response = await get_series(server, "YC.B.U2")

    assert response.status_code == 422
    assert response.json()["detail"].startswith("key 'YC.B.U2'")


async def test_answers_503_when_the_ecb_rejects_a_valid_key(server, ecb):
    ecb.fault = httpx.Response(400)

    assert (await get_series(server, USD)).status_code == 503


async def test_latest_reports_a_rejected_valid_key_as_unavailable(server, ecb):
    await get_series(server, GBP)
    ecb.fault = httpx.Response(400)

    response = await get_latest(server, GBP, USD)

    assert response.json()["failures"] == [{"key": USD, "reason": "unavailable"}]


async def test_remembers_an_absent_key(server, ecb):
    await get_series(server, ABSENT_KEY)

    assert (await get_series(server, ABSENT_KEY)).status_code == 404
    assert len(ecb.requests) == 1


async def test_finds_a_formerly_absent_key_after_the_ttl(server, ecb, backdate_rows):
    await get_series(server, ABSENT_KEY)
    backdate_rows(minutes=6)
    ecb.histories[ABSENT_KEY] = {"2024-05-31": 7}

    assert read_values(await get_series(server, ABSENT_KEY)) == [7]


async def test_serves_the_stored_copy_while_revalidation_is_unfinished(server, ecb, start_server):
    await get_series(server, USD)
    expiring_server = await start_server(ecb, series_ttl_seconds=0, revalidation_wait_seconds=0.01)
    ecb.may_respond.clear()

    response = await get_series(expiring_server, USD)

    assert read_values(response) == [1.0815, 1.0852]
    assert response.json()["isStale"] is True


async def test_completes_a_slow_fetch_after_answering_503(ecb, start_server):
    server = await start_server(ecb, fetch_wait_seconds=0.01)
    ecb.may_respond.clear()
    first_response = await get_series(server, USD)
    ecb.may_respond.set()

    async with asyncio.timeout(30):
        while (retry_response := await get_series(server, USD)).status_code == 503:
            continue

    assert first_response.status_code == 503
    assert read_values(retry_response) == [1.0815, 1.0852]
    assert len(ecb.requests) == 1


async def test_shares_one_fetch_between_concurrent_requests(server, ecb):
    responses = await asyncio.gather(*(get(server, USD) for get in [get_series, get_latest] * 10))

    assert {response.status_code for response in responses} == {200}
    assert len(ecb.requests) == 1


async def test_holds_no_database_connection_during_a_fetch(server, ecb):
    ecb.may_respond.clear()
    keys = [f"EXR.D.C{number}.EUR.SP00.A" for number in range(2 * POOL_SIZE)]
    pending_request = asyncio.create_task(get_latest(server, *keys))
    await ecb.wait_for_requests(4)

    response = await server.client.get("/health")
    ecb.may_respond.set()
    await pending_request

    assert response.status_code == 200


async def test_waiting_writers_leave_database_connections_to_other_requests(server, ecb):
    ecb.histories = {f"EXR.D.C{number}.EUR.SP00.A": {"2024-05-31": 1} for number in range(2 * POOL_SIZE)}
    async with server.context.create_session.begin() as session:
        await lock_histories(session, "EXR")
        pending_request = asyncio.create_task(get_latest(server, *ecb.histories))
        await ecb.wait_for_requests(len(ecb.histories))

        response = await server.client.get("/health")
    await pending_request

    assert response.status_code == 200


async def test_does_not_let_a_slow_response_overwrite_a_newer_one(server, ecb, start_server):
    ecb.may_respond.clear()
    slow_request = asyncio.create_task(get_series(server, USD))
    await ecb.wait_for_requests(1)
    updated_ecb = StubEcb()
    updated_ecb.publish_update({USD: {"2024-05-30": 1.0815, "2024-05-31": 1.09}})
    await get_series(await start_server(updated_ecb), USD)

    ecb.may_respond.set()

    assert read_values(await slow_request) == [1.0815, 1.09]


async def test_serves_as_fresh_what_another_instance_stored_during_a_failed_fetch(server, start_server):
    failing_ecb = StubEcb()
    failing_ecb.fault = httpx.Response(503)
    failing_ecb.may_respond.clear()
    pending_request = asyncio.create_task(get_series(await start_server(failing_ecb), USD))
    await failing_ecb.wait_for_requests(1)
    await get_series(server, USD)

    failing_ecb.may_respond.set()

    assert (await pending_request).json()["isStale"] is False
