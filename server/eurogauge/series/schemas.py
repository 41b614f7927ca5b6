from datetime import datetime
from typing import Literal

from eurogauge.observations import Observation
from eurogauge.schemas import ApiModel, DataResponse

Frequency = Literal["A", "H", "Q", "M", "W", "D"]


class SeriesDimension(ApiModel):
    id: str
    name: str
    code: str
    label: str
    is_geography: bool


class SeriesArea(ApiModel):
    """The value of the primary geography dimension."""

    dimension_id: str
    code: str
    name: str


class SeriesRef(ApiModel):
    key: str
    dataset_id: str
    title: str
    indicator: str
    """The title without the area."""
    area: SeriesArea | None
    unit: str
    base_unit: str
    """The unit without its multiplier."""
    unit_multiplier: int
    """The power of ten that `unit` includes. Values are never rescaled."""
    currency: str | None
    """For money amounts only: the ISO code, or XDC for domestic currency."""
    decimals: int
    frequency: Frequency
    published: bool
    is_percentage: bool
    is_policy_rate: bool
    is_event_series: bool
    """Whether the series lists only the dates on which a policy rate changed."""
    successor_dataset_id: str | None
    dimensions: list[SeriesDimension]


class FetchedSeriesRef(SeriesRef):
    fetched_at: datetime
    is_stale: bool
    """Whether the stored copy has expired and its revalidation is unfinished or has failed."""


class Series(FetchedSeriesRef):
    dataset_name: str
    updated_at: datetime | None
    observations: list[Observation]


class LatestSeries(FetchedSeriesRef):
    latest: Observation
    previous: Observation | None
    sparkline: list[Observation]
    """Ends at `latest`. For a policy rate: the value at the window's start, each change, and `latest`."""


class LatestFailure(ApiModel):
    key: str
    """The requested key, trimmed, in upper case and with the codes of each segment sorted."""
    reason: Literal["no_data", "unavailable"]


class SeriesResponse(DataResponse):
    series: list[Series]
    is_stale: bool


class LatestResponse(DataResponse):
    series: list[LatestSeries]
    failures: list[LatestFailure]
    is_stale: bool
