from typing import Annotated

from fastapi import APIRouter, Path

from eurogauge.context import ContextDependency
from eurogauge.datasets.schemas import DatasetResponse, DatasetsResponse

router = APIRouter(tags=["datasets"])


@router.get("/datasets")
async def get_datasets(context: ContextDependency) -> DatasetsResponse:
    """Return the category tree and every dataset."""
    raise NotImplementedError


@router.get("/datasets/{id}")
async def get_dataset(
    context: ContextDependency, dataset_id: Annotated[str, Path(alias="id", examples=["EXR"])]
) -> DatasetResponse:
    """Return one dataset with the codes of each dimension."""
    raise NotImplementedError
