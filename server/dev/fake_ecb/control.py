"""The routes with which tests control and inspect the fake ECB."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from dev.fake_ecb.faults import Fault
from dev.fake_ecb.history import Revision
from dev.fake_ecb.service import find_dataflow, find_series, get_modification_time
from dev.fake_ecb.state import StateDependency

router = APIRouter()


@router.put("/fault", status_code=204)
def set_fault(fault: Annotated[Fault, Query()], state: StateDependency) -> None:
    """Apply `fault` to every later SDMX request. With no parameters, clear the fault."""
    state.fault = fault


@router.get("/requests")
def list_requests(state: StateDependency) -> list[str]:
    """Return the path and query of each SDMX request, in order of arrival."""
    return state.request_log


@router.delete("/requests", status_code=204)
def clear_requests(state: StateDependency) -> None:
    state.request_log.clear()


@router.put("/revision", status_code=204)
def set_revision(key: str, change: float, state: StateDependency) -> None:
    """Add `change` to the newest generated value of each series that matches `key`."""
    dataset_id, _, pattern = key.partition(".")
    now = state.clock().replace(microsecond=0)
    for series in find_series(find_dataflow(dataset_id), pattern):
        # Last-Modified has a resolution of one second, and must advance with each revision.
        revised_at = max(now, get_modification_time(series, state) + timedelta(seconds=1))
        state.revisions[series.key] = Revision(change, revised_at)
