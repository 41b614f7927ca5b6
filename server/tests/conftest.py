from contextlib import AsyncExitStack
from dataclasses import dataclass

import httpx
import psycopg
import pytest
from asgi_lifespan import LifespanManager
from fastapi import FastAPI
from hypothesis import settings as hypothesis_settings
from psycopg import sql
from sqlmodel import SQLModel

from dev.database import create_temporary_database
from eurogauge.config import Settings
from eurogauge.context import AppContext
from eurogauge.main import create_app
from tests.explorer import ControlledEcb

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")

TEST_SETTINGS = {
    "ecb_api_url": "http://127.0.0.1/service",
    "ecb_background_interval_seconds": 0,
    "ecb_retry_delay_seconds": 0,
    "revalidation_backoff_seconds": 0,
    "scheduler_enabled": False,
    # Long enough never to elapse on a busy machine.
    "fetch_wait_seconds": 60,
    "listing_timeout_seconds": 60,
    "listing_wait_seconds": 60,
    "request_timeout_seconds": 60,
    "revalidation_wait_seconds": 60,
}


@dataclass
class Server:
    app: FastAPI
    client: httpx.AsyncClient
    context: AppContext


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database("test") as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of a database with empty tables."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table.name)))
    return migrated_database_url


@pytest.fixture
async def start_server(database_url, monkeypatch):
    """A function that starts the app in this process, with an httpx transport in place of the ECB."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)

    async with AsyncExitStack() as stack:

        async def start_app(ecb_transport, **overrides):
            settings = Settings(**{"database_url": database_url, **TEST_SETTINGS, **overrides})
            app = create_app(settings, ecb_transport=ecb_transport)
            await stack.enter_async_context(LifespanManager(app, startup_timeout=None, shutdown_timeout=None))
            client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://127.0.0.1")
            return Server(app, await stack.enter_async_context(client), app.state.context)

        yield start_app


@pytest.fixture
def ecb():
    return ControlledEcb()


@pytest.fixture
async def server(start_server, ecb):
    return await start_server(ecb)
