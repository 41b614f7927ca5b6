import asyncio
from unittest.mock import Mock

import httpx
import pytest

from eurogauge.config import Settings
from eurogauge.ecb.client import EcbClient
from eurogauge.errors import NoDataError, RejectedRequestError, ResponseTooLargeError, UnavailableError
from eurogauge.keys import parse_key_pattern
from tests.data_messages import StubEcb

USD = parse_key_pattern("EXR.D.USD.EUR.SP00.A")


def create_client(transport, **overrides):
    settings = Settings(database_url="", ecb_retry_delay_seconds=0, **overrides)
    return EcbClient(httpx.AsyncClient(base_url="http://127.0.0.1/service", transport=transport), settings)


def create_transport(*outcomes):
    return httpx.MockTransport(Mock(side_effect=outcomes))


@pytest.mark.parametrize(
    ("flow_ref", "pattern", "expected_path"),
    [
        ("EXR", parse_key_pattern("EXR.D.GBP+USD..SP00."), "/service/data/EXR/D.GBP+USD..SP00."),
        ("EST", parse_key_pattern("EST..."), "/service/data/EST"),
        ("ECB.DISS,EXR_PUB,1.0", parse_key_pattern("EXR"), "/service/data/ECB.DISS,EXR_PUB,1.0"),
    ],
)
async def test_builds_the_url_of_a_listing(flow_ref, pattern, expected_path):
    transport = httpx.MockTransport(lambda request: httpx.Response(200, content=request.url.raw_path))

    body = await create_client(transport).fetch_listing(flow_ref, pattern, max_bytes=1000)

    assert body.decode() == f"{expected_path}?format=jsondata&detail=nodata"


async def test_retries_server_and_connection_errors():
    transport = create_transport(
        httpx.Response(503), httpx.ConnectError("refused"), httpx.Response(200, text="{}")
    )

    response = await create_client(transport).fetch_history(USD)

    assert response.body == b"{}"


async def test_stops_after_three_attempts():
    transport = create_transport(*[httpx.Response(504)] * 3, httpx.Response(200, text="{}"))

    with pytest.raises(UnavailableError, match="with 504"):
        await create_client(transport).fetch_history(USD)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(404), NoDataError),
        (httpx.Response(200), NoDataError),
        (httpx.Response(400, html="<html></html>"), RejectedRequestError),
        (httpx.Response(406), UnavailableError),
        (httpx.Response(302, headers={"Location": "/maintenance"}), UnavailableError),
        (httpx.Response(200, html="<html></html>"), UnavailableError),
    ],
)
async def test_raises_a_typed_error_without_retrying(response, expected_error):
    transport = create_transport(response, httpx.Response(200, text="{}"))

    with pytest.raises(expected_error):
        await create_client(transport).fetch_history(USD)


async def test_ignores_an_invalid_last_modified_header():
    transport = create_transport(httpx.Response(200, text="{}", headers={"Last-Modified": "never"}))

    assert (await create_client(transport).fetch_history(USD)).last_modified is None


async def test_stops_an_endless_download_at_the_size_cap():
    async def generate_chunks():
        while True:
            yield b"0" * 100

    client = create_client(create_transport(httpx.Response(200, content=generate_chunks())))

    with pytest.raises(ResponseTooLargeError, match="exceeds 1000 bytes"):
        await client.fetch_listing("CSEC", parse_key_pattern("CSEC"), max_bytes=1000)


async def test_abandons_a_request_that_never_completes():
    ecb = StubEcb()
    ecb.may_respond.clear()

    with pytest.raises(UnavailableError, match="timed out"):
        await create_client(ecb, ecb_timeout_seconds=0.01).fetch_history(USD)


async def test_sends_at_most_four_requests_at_once():
    ecb = StubEcb()
    ecb.may_respond.clear()
    client = create_client(ecb)
    fetches = asyncio.gather(
        *(client.fetch_history(USD) for _ in range(3)),
        *(client.revalidate_history(USD, None) for _ in range(3)),
        return_exceptions=True,
    )
    await ecb.wait_for_requests(4)

    concurrent_count = len(ecb.requests)
    ecb.may_respond.set()
    await fetches

    assert (concurrent_count, len(ecb.requests)) == (4, 6)


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.revalidate_history(USD, None),
        lambda client: client.fetch_listing("EXR", USD, 1000),
    ],
    ids=["revalidations", "listings"],
)
async def test_sends_a_first_fetch_ahead_of_a_backlog(send_request):
    ecb = StubEcb()
    ecb.may_respond.clear()
    client = create_client(ecb)
    backlog = [send_request(client) for _ in range(10)]
    first_fetch = client.fetch_history(parse_key_pattern("EXR.D.GBP.EUR.SP00.A"))
    fetches = asyncio.gather(*backlog, first_fetch, return_exceptions=True)

    await ecb.wait_for_requests(4)
    ecb.may_respond.set()
    await fetches

    assert ecb.requests[3].url.path == "/service/data/EXR/D.GBP.EUR.SP00.A"


async def test_refuses_requests_while_the_queue_is_full():
    ecb = StubEcb()
    ecb.histories = {str(USD): {"2024-05-31": 1}}
    ecb.may_respond.clear()
    client = create_client(ecb, ecb_max_pending_requests=5)
    fetches = asyncio.gather(*(client.fetch_history(USD) for _ in range(5)))
    await ecb.wait_for_requests(4)

    with pytest.raises(UnavailableError, match="5 requests to the ECB are already pending"):
        await client.fetch_history(USD)
    ecb.may_respond.set()
    await fetches


async def test_does_not_count_a_finished_request_as_pending():
    transport = create_transport(httpx.Response(200, text="first"), httpx.Response(200, text="second"))
    client = create_client(transport, ecb_max_pending_requests=1)
    await client.fetch_history(USD)

    assert (await client.fetch_history(USD)).body == b"second"
