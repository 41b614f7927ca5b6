from typing import Literal

from eurogauge.datasets.schemas import Code
from eurogauge.schemas import ApiModel, DataResponse
from eurogauge.series.schemas import SeriesRef

Scheme = Literal["published", "all"]
SearchStatus = Literal["complete", "limit_exceeded", "loading", "partial"]


class FacetCode(Code):
    series_count: int | None
    """Null where the code comes from the dataset's structure, which does not say how many series use it."""


class Facet(ApiModel):
    """The codes that match every filter except that of the facet's own dimension."""

    dimension_id: str
    """DATASET in a search across datasets."""
    codes: list[FacetCode]


class SearchResponse(DataResponse):
    status: SearchStatus
    """complete: `series` holds every match.
    limit_exceeded: over 200 series match, or too many to list; `series` holds a few basket series.
    loading: the series are being listed, and `series` holds the matches so far; repeat the request.
    partial: `series` holds the indexed matches, and the ECB may have more.
    """
    series: list[SeriesRef]
    facets: list[Facet]
    dataset_ids: list[str]
    """In a search across datasets, those whose own id or name matches the query."""
