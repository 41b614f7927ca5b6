"""Fetches the catalog and the datasets' structures from the ECB, and stores them."""

import asyncio
from datetime import UTC, datetime, timedelta
from functools import partial

from eurogauge.context import AppContext
from eurogauge.datasets.models import StoredDataset, StoredStructure
from eurogauge.datasets.names import get_dimension_name
from eurogauge.datasets.repository import replace_catalog, upsert_structure
from eurogauge.datasets.schemas import Dimension
from eurogauge.ecb.structure_parser import ParsedDimension
from eurogauge.ecb.structure_requests import fetch_datasets, fetch_dimensions
from eurogauge.metadata.areas import get_area_name, is_geography_dimension

CATALOG_TTL = timedelta(days=1)
STRUCTURE_TTL = timedelta(days=7)


def needs_fetch(fetched_at: datetime | None, ttl: timedelta) -> bool:
    """`fetched_at` is None if nothing is stored."""
    return fetched_at is None or datetime.now(UTC) - fetched_at >= ttl


async def load_catalog(context: AppContext) -> None:
    datasets = await fetch_datasets(context.ecb)
    fetched_at = datetime.now(UTC)
    catalog = {
        dataset.id: StoredDataset(
            id=dataset.id,
            agency_id=dataset.agency_id,
            ecb_name=dataset.name,
            subset_ids=dataset.subset_ids,
            fetched_at=fetched_at,
        )
        for dataset in datasets
    }
    async with context.create_session.begin() as session:
        await replace_catalog(session, catalog)


def describe_dimension(dimension: ParsedDimension, position: int) -> Dimension:
    return Dimension(
        id=dimension.id,
        name=get_dimension_name(dimension.id, dimension.name),
        position=position,
        is_geography=is_geography_dimension(dimension.id),
    )


def describe_codes(dimension: ParsedDimension) -> list[dict[str, str]]:
    is_geography = is_geography_dimension(dimension.id)
    return [
        {"id": code, "label": get_area_name(code, label) if is_geography else label.strip()}
        for code, label in dimension.label_by_code.items()
    ]


async def load_structure(context: AppContext, dataset: StoredDataset) -> None:
    dimensions = await fetch_dimensions(context.ecb, dataset.agency_id, dataset.id)
    structure = StoredStructure(
        dataset_id=dataset.id,
        dimensions=[
            describe_dimension(dimension, position).model_dump()
            for position, dimension in enumerate(dimensions, start=1)
        ],
        codes_by_dimension={dimension.id: describe_codes(dimension) for dimension in dimensions},
        fetched_at=datetime.now(UTC),
    )
    async with context.create_session.begin() as session:
        await upsert_structure(session, structure)


def start_catalog_load(context: AppContext) -> asyncio.Task[None]:
    return context.tasks.start_task("load catalog", partial(load_catalog, context))


def start_structure_load(context: AppContext, dataset: StoredDataset) -> asyncio.Task[None]:
    return context.tasks.start_task(f"load structure {dataset.id}", partial(load_structure, context, dataset))
