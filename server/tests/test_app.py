import asyncio

import httpx
import psycopg
import pytest
from alembic import command

from dev.database import (
    build_alembic_config,
    create_temporary_database,
    replace_database_name,
)
from eurogauge.config import Settings
from tests.data_messages import StubEcb


async def test_health_answers_200_when_the_database_answers(start_server):
    server = await start_server(StubEcb())

    assert (await server.client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/series?key=EXR.D.USD.EUR.SP00.A"])
async def test_answers_503_when_the_database_is_unavailable(start_server, database_url, path):
    server = await start_server(
        StubEcb(), database_url=replace_database_name(database_url, "eurogauge_absent")
    )

    response = await server.client.get(path)

    assert (response.status_code, response.json()) == (503, {"detail": "the database is unavailable"})


async def test_answers_503_when_a_database_query_outlasts_the_request_timeout(start_server, database_url):
    server = await start_server(StubEcb(), request_timeout_seconds=0.1)
    await server.client.get("/health")

    with psycopg.connect(database_url) as connection:
        connection.execute("LOCK TABLE stored_pattern")
        response = await asyncio.wait_for(server.client.get("/series?key=EXR.D.USD.EUR.SP00.A"), timeout=30)

    assert (response.status_code, response.json()) == (
        503,
        {"detail": "the server did not answer within 0.1 s"},
    )


async def test_answers_429_with_retry_after_above_the_rate_limit(start_server):
    server = await start_server(StubEcb(), rate_limit_per_minute=2)

    responses = [await server.client.get(path) for path in ["/series", "/latest", "/series"]]

    assert [response.status_code for response in responses] == [422, 422, 429]
    assert responses[2].json() == {"detail": "the rate limit of 2 requests per minute is exceeded"}
    assert 1 <= int(responses[2].headers["Retry-After"]) <= 60


async def test_rate_limit_counts_each_client_separately(start_server):
    server = await start_server(StubEcb(), rate_limit_per_minute=1)
    await server.client.get("/series")

    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(server.app, client=("127.0.0.2", 1))
    ) as client:
        response = await client.get("http://127.0.0.1/series")

    assert response.status_code == 422


async def test_rate_limit_exempts_health(start_server):
    server = await start_server(StubEcb(), rate_limit_per_minute=1)
    await server.client.get("/series")

    assert (await server.client.get("/health")).status_code == 200


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"), [([], None), (["http://localhost:8081"], "http://localhost:8081")]
)
async def test_allows_only_the_configured_origins(start_server, cors_origins, expected_header):
    server = await start_server(StubEcb(), cors_origins=cors_origins)

    response = await server.client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_reads_origins_as_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://127.0.0.1:8081")

    assert Settings(database_url="").cors_origins == ["http://localhost:8081", "http://127.0.0.1:8081"]


async def test_compresses_responses(start_server):
    server = await start_server(StubEcb())

    assert (await server.client.get("/openapi.json")).headers["Content-Encoding"] == "gzip"


async def test_scheduler_starts_background_requests_without_delaying_a_user(start_server):
    ecb = StubEcb()
    ecb.fault = httpx.Response(404)
    server = await start_server(ecb, scheduler_enabled=True, ecb_background_interval_seconds=3600)
    await ecb.wait_for_requests(1)

    response = await server.client.get("/series?key=HICP.M.U2.N.000000.4D0.ANR")

    assert response.status_code == 404
    assert len(ecb.requests) == 2


def test_migrations_match_the_models(migrated_database_url):
    # Raises if autogenerate finds a difference.
    command.check(build_alembic_config(migrated_database_url))


def test_reversing_every_migration_leaves_no_table():
    with create_temporary_database("migrations") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            ).fetchall()

    assert tables == [("alembic_version",)]
