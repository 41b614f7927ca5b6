"""Serves the stored catalog and structures. Missing ones are awaited; expired ones refresh meanwhile."""

import asyncio
from datetime import datetime

from eurogauge.context import AppContext
from eurogauge.datasets.categories import build_categories
from eurogauge.datasets.loader import (
    CATALOG_TTL,
    STRUCTURE_TTL,
    needs_fetch,
    start_catalog_load,
    start_structure_load,
)
from eurogauge.datasets.models import Catalog, StoredDataset, StoredStructure
from eurogauge.datasets.names import SUCCESSOR_DATASET_IDS, get_dataset_name
from eurogauge.datasets.repository import select_catalog, select_dimensions
from eurogauge.datasets.schemas import (
    Dataset,
    DatasetResponse,
    DatasetsResponse,
    DatasetSummary,
    DimensionWithCodes,
)
from eurogauge.errors import NoDataError
from eurogauge.featured import FEATURED_ENTRIES
from eurogauge.timeouts import limit_fetch_wait

FEATURED_DATASET_IDS = {pattern.dataset_id for entry in FEATURED_ENTRIES for pattern in entry.patterns}


def get_catalog_fetch_time(catalog: Catalog) -> datetime:
    return min(dataset.fetched_at for dataset in catalog.values())


async def read_catalog(context: AppContext) -> Catalog:
    async with context.create_session() as session:
        return await select_catalog(session)


async def get_catalog(context: AppContext) -> Catalog:
    while not (catalog := await read_catalog(context)):
        await asyncio.shield(start_catalog_load(context))
    if needs_fetch(get_catalog_fetch_time(catalog), CATALOG_TTL):
        start_catalog_load(context)
    return catalog


async def read_structure(context: AppContext, dataset_id: str) -> StoredStructure | None:
    async with context.create_session() as session:
        return await session.get(StoredStructure, dataset_id)


async def get_structure(context: AppContext, dataset: StoredDataset) -> StoredStructure:
    while not (structure := await read_structure(context, dataset.id)):
        await asyncio.shield(start_structure_load(context, dataset))
    if needs_fetch(structure.fetched_at, STRUCTURE_TTL):
        start_structure_load(context, dataset)
    return structure


def list_dimensions(structure: StoredStructure) -> list[DimensionWithCodes]:
    return [
        DimensionWithCodes(**dimension, codes=structure.codes_by_dimension[dimension["id"]])
        for dimension in structure.dimensions
    ]


def summarize_dataset(dataset: StoredDataset) -> DatasetSummary:
    return DatasetSummary(
        id=dataset.id,
        name=get_dataset_name(dataset.id, dataset.ecb_name),
        published=bool(dataset.subset_ids) or dataset.id in FEATURED_DATASET_IDS,
        successor_dataset_id=SUCCESSOR_DATASET_IDS.get(dataset.id),
    )


async def build_datasets_response(context: AppContext) -> DatasetsResponse:
    async with limit_fetch_wait(context):
        catalog = await get_catalog(context)
    async with context.create_session() as session:
        dimensions = await select_dimensions(session)
    return DatasetsResponse(
        categories=build_categories(catalog),
        datasets=[
            Dataset(**summarize_dataset(dataset).model_dump(), dimensions=dimensions.get(dataset.id, []))
            for dataset in catalog.values()
        ],
        source_name=context.source_name,
        fetched_at=get_catalog_fetch_time(catalog),
    )


async def build_dataset_response(context: AppContext, dataset_id: str) -> DatasetResponse:
    async with limit_fetch_wait(context):
        dataset = (await get_catalog(context)).get(dataset_id.strip().upper())
        if dataset is None:
            raise NoDataError(f"id {dataset_id!r} is an unknown dataset")
        structure = await get_structure(context, dataset)
    return DatasetResponse(
        **summarize_dataset(dataset).model_dump(),
        dimensions=list_dimensions(structure),
        source_name=context.source_name,
        fetched_at=structure.fetched_at,
    )
