"""The parts of /series that depend on the stored structures and the search index."""

import httpx
import pytest

from dev.fake_ecb.app import create_fake_ecb
from tests.series.helpers import get_series, read_only_series


@pytest.fixture
def ecb():
    return httpx.ASGITransport(create_fake_ecb())


@pytest.mark.parametrize(
    ("key", "expected_flag"),
    [
        pytest.param("HICP.M.DE.N.000000.4D0.ANR", True, id="featured"),
        pytest.param("EXR.M.USD.EUR.SP00.A", True, id="in a published subset"),
        pytest.param("HICP.M.DE.N.010000.4D0.ANR", False, id="neither"),
    ],
)
async def test_published_agrees_with_search(server, key, expected_flag):
    for scheme in ("published", "all"):
        search_response = await server.client.get("/search", params={"keyPattern": key, "scheme": scheme})

    assert read_only_series(search_response)["published"] is expected_flag
    assert read_only_series(await get_series(server, key))["published"] is expected_flag


async def test_checks_the_segment_count_against_a_stored_structure(server):
    await server.client.get("/datasets/EWT")

    response = await get_series(server, "EWT.M.U2")

    assert response.json() == {"detail": "key 'EWT.M.U2' has 2 segments; dataset EWT has 8 dimensions"}
