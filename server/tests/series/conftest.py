from datetime import timedelta

import psycopg
import pytest

from tests.data_messages import StubEcb


@pytest.fixture
def ecb():
    stub = StubEcb()
    stub.histories = {
        "EXR.D.USD.EUR.SP00.A": {"2024-05-30": 1.0815, "2024-05-31": 1.0852},
        "EXR.D.GBP.EUR.SP00.A": {"2024-05-30": 0.85105, "2024-05-31": 0.85365},
    }
    return stub


@pytest.fixture
async def server(start_server, ecb):
    # The waits are long enough never to elapse on a busy machine.
    return await start_server(ecb, fetch_wait_seconds=60, revalidation_wait_seconds=60)


@pytest.fixture
def backdate_rows(database_url):
    """A function that moves every stored fetch and request time into the past."""

    def subtract_interval(**interval):
        with psycopg.connect(database_url) as connection:
            age = {"age": timedelta(**interval)}
            connection.execute("UPDATE stored_series SET fetched_at = fetched_at - %(age)s", age)
            connection.execute(
                "UPDATE stored_pattern SET fetched_at = fetched_at - %(age)s, "
                "requested_at = requested_at - %(age)s",
                age,
            )

    return subtract_interval
