from typing import Annotated

from fastapi import APIRouter, Path

from eurogauge.context import ContextDependency
from eurogauge.datasets.schemas import DatasetResponse, DatasetsResponse
from eurogauge.datasets.service import build_dataset_response, build_datasets_response

router = APIRouter(tags=["datasets"])


@router.get("/datasets")
async def get_datasets(context: ContextDependency) -> DatasetsResponse:
    """Return the category tree and every dataset."""
    return await build_datasets_response(context)


@router.get("/datasets/{id}")
async def get_dataset(
    context: ContextDependency, dataset_id: Annotated[str, Path(alias="id", examples=["EXR"])]
) -> DatasetResponse:
    """Return one dataset with the codes of each dimension."""
    return await build_dataset_response(context, dataset_id)
