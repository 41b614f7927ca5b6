"""Requests for the ECB's dataflow list and data structures."""

from eurogauge.ecb.client import EcbClient
from eurogauge.ecb.structure_parser import (
    SUBSET_AGENCY_ID,
    ParsedDataset,
    ParsedDimension,
    parse_datasets,
    parse_dimensions,
)
from eurogauge.workers import run_parser

# FM and five other datasets refer to a code list of 21 MB.
MAX_STRUCTURE_BYTES = 64_000_000


async def fetch_datasets(client: EcbClient) -> list[ParsedDataset]:
    # /dataflow/ECB would omit GFS, MNA and the other datasets that Eurostat and the IMF maintain.
    body = await client.fetch_structure("/dataflow", {}, MAX_STRUCTURE_BYTES)
    return await run_parser(parse_datasets, body)


async def fetch_dimensions(client: EcbClient, agency_id: str, dataset_id: str) -> list[ParsedDimension]:
    path = f"/dataflow/{agency_id}/{dataset_id}/latest"
    body = await client.fetch_structure(path, {"references": "all"}, MAX_STRUCTURE_BYTES)
    return await run_parser(parse_dimensions, body, dataset_id)


def build_subset_ref(subset_id: str) -> str:
    return f"{SUBSET_AGENCY_ID},{subset_id},1.0"
