"""Requests for the ECB's dataflow list and data structures."""

from eurogauge.ecb.client import EcbClient
from eurogauge.ecb.structure_parser import (
    SUBSET_AGENCY_ID,
    ParsedDataset,
    ParsedDimension,
    parse_datasets,
    parse_dimensions,
)
from eurogauge.errors import EurogaugeError, UnavailableError
from eurogauge.workers import run_parser

# FM and five other datasets refer to a code list of 21 MB.
MAX_STRUCTURE_BYTES = 64_000_000


async def fetch_message(client: EcbClient, path: str, parameters: dict[str, str]) -> bytes:
    """`path` holds no user input and names something that exists, so even a 400 or 404 is an outage."""
    try:
        return await client.fetch_structure(path, parameters, MAX_STRUCTURE_BYTES)
    except EurogaugeError as error:
        raise UnavailableError(str(error)) from error


async def fetch_datasets(client: EcbClient) -> list[ParsedDataset]:
    # /dataflow/ECB would omit GFS, MNA and the other datasets that Eurostat and the IMF maintain.
    body = await fetch_message(client, "/dataflow", {})
    return await run_parser(parse_datasets, body)


async def fetch_dimensions(client: EcbClient, agency_id: str, dataset_id: str) -> list[ParsedDimension]:
    path = f"/dataflow/{agency_id}/{dataset_id}/latest"
    body = await fetch_message(client, path, {"references": "all"})
    return await run_parser(parse_dimensions, body, dataset_id)


def build_subset_ref(subset_id: str) -> str:
    return f"{SUBSET_AGENCY_ID},{subset_id},1.0"
