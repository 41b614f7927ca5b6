"""Reads and writes the catalog and the datasets' structures."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.datasets.models import Catalog, StoredDataset, StoredStructure


async def select_catalog(session: AsyncSession) -> Catalog:
    datasets = await session.exec(select(StoredDataset).order_by(StoredDataset.id))
    return {dataset.id: dataset for dataset in datasets}


async def replace_catalog(session: AsyncSession, catalog: Catalog) -> None:
    # Another instance may be replacing it too. This mode does not block readers.
    await (await session.connection()).execute(text("LOCK TABLE stored_dataset IN EXCLUSIVE MODE"))
    await session.exec(delete(StoredDataset))
    session.add_all(catalog.values())


async def upsert_structure(session: AsyncSession, structure: StoredStructure) -> None:
    statement = insert(StoredStructure).values(structure.model_dump())
    await session.exec(
        statement.on_conflict_do_update(index_elements=["dataset_id"], set_=statement.excluded)
    )


async def select_dimensions(session: AsyncSession) -> dict[str, Sequence[dict[str, Any]]]:
    """Return the dimensions, without codes, of each dataset id whose structure is stored."""
    return dict((await session.exec(select(StoredStructure.dataset_id, StoredStructure.dimensions))).all())


async def select_dimension_counts(session: AsyncSession, dataset_ids: Collection[str]) -> dict[str, int]:
    """Omit the datasets whose structure is not stored."""
    statement = select(StoredStructure.dataset_id, func.jsonb_array_length(StoredStructure.dimensions))
    rows = await session.exec(statement.where(col(StoredStructure.dataset_id).in_(dataset_ids)))
    return dict(rows.all())


async def select_structure_fetch_time(session: AsyncSession, dataset_id: str) -> datetime | None:
    statement = select(StoredStructure.fetched_at).where(StoredStructure.dataset_id == dataset_id)
    return (await session.exec(statement)).first()
