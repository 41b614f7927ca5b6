"""Shared by the tests of /datasets and /search."""

import asyncio
from datetime import timedelta
from urllib.parse import unquote

import httpx
import psycopg

from dev.fake_ecb.app import create_fake_ecb

TABLES = ("stored_dataset", "stored_structure", "stored_listing")
FAKE_ECB = create_fake_ecb()


class ControlledEcb(httpx.ASGITransport):
    """The fake ECB, with faults for single paths. Paths are relative to the service URL."""

    def __init__(self):
        super().__init__(FAKE_ECB)
        self.paths = []
        self.status_by_prefix = {}
        self.substitute_paths = {}
        self._gate_by_prefix = {}

    def hold_responses(self, prefix):
        """Withhold the responses to paths with `prefix` until the returned event is set."""
        return self._gate_by_prefix.setdefault(prefix, asyncio.Event())

    async def handle_async_request(self, request):
        path = unquote(request.url.path).removeprefix("/service")
        self.paths.append(path)
        for prefix, gate in self._gate_by_prefix.items():
            if path.startswith(prefix):
                await gate.wait()
        for prefix, status in self.status_by_prefix.items():
            if path.startswith(prefix):
                return httpx.Response(status)
        request.url = request.url.copy_with(path=f"/service{self.substitute_paths.get(path, path)}")
        return await super().handle_async_request(request)


def backdate_fetches(server, tables=TABLES, **interval):
    with psycopg.connect(server.context.settings.database_url) as connection:
        for table in tables:
            connection.execute(f"UPDATE {table} SET fetched_at = fetched_at - %s", [timedelta(**interval)])


async def wait_for_loads():
    loads = [task for task in asyncio.all_tasks() if task.get_name().startswith(("load ", "indexing of "))]
    await asyncio.gather(*loads, return_exceptions=True)


async def get_search(server, **parameters):
    return await server.client.get("/search", params=parameters)


async def run_search(server, **parameters):
    return (await get_search(server, **parameters)).raise_for_status().json()


async def find_keys(server, **parameters):
    return [series["key"] for series in (await run_search(server, **parameters))["series"]]


def read_facet(result, dimension_id):
    [facet] = [facet for facet in result["facets"] if facet["dimensionId"] == dimension_id]
    return {code["id"]: code["seriesCount"] for code in facet["codes"]}
