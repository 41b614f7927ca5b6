from contextlib import ExitStack

import pytest

from dev.database import create_database
from dev.processes import run_fake_ecb, run_server
from tests.faults.deployment import Deployment
from tests.faults.postgres import run_postgres

# Shorter than the defaults, so that a fetch can outlast them in a quick test.
SERVER_SETTINGS = {
    "fetch_wait_seconds": 2,
    "revalidation_wait_seconds": 0.5,
    "revalidation_backoff_seconds": 0.05,
    "ecb_retry_delay_seconds": 0.05,
}


@pytest.fixture(scope="module")
def running_deployment():
    with ExitStack() as stack:
        postgres = stack.enter_context(run_postgres())
        create_database(postgres.database_url)
        ecb_url = stack.enter_context(run_fake_ecb())
        server_urls = [
            stack.enter_context(run_server(postgres.database_url, ecb_url, **SERVER_SETTINGS))
            for _ in range(2)
        ]
        yield Deployment(postgres, ecb_url, server_urls)


@pytest.fixture
def deployment(running_deployment):
    running_deployment.reset_state()
    return running_deployment
