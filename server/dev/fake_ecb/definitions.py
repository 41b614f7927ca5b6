"""The format of the TOML files under data/."""

from datetime import date
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, model_validator


def parse_pairs(text: str) -> dict[str, str]:
    """Parse whitespace-separated `name=value` pairs; TOML inline tables cannot span lines."""
    return dict(pair.split("=") for pair in text.split())


def parse_anchors(text: str) -> dict[str, str]:
    """Parse pairs named by date, where a year or a month stands for its first day."""
    return {f"{period}-01-01"[:10]: value for period, value in parse_pairs(text).items()}


NumberByCode = Annotated[dict[str, float], BeforeValidator(parse_pairs)]


class Definition(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Dimension(Definition):
    name: str
    codes: dict[str, str]


class SeriesGroup(Definition):
    """The series of one key pattern, which share a trend and their attributes."""

    key: str
    """`+` joins codes. `*` is the dimension's codes in `factors` or `offsets`, or else all."""
    title: str
    """`{DIMENSION}` is replaced with the label of the series' code."""
    unit: str | None = None
    """`{DIMENSION}` is replaced with the series' code."""
    unit_multiplier: int = 0
    index_base: str | None = None
    decimals: int
    declared_decimals: int | None = None
    """The DECIMALS attribute, where it differs from the precision of the values."""

    anchors: Annotated[dict[date, float], BeforeValidator(parse_anchors)]
    """The trend, in ascending date order. After `nan` there are no observations until the next."""
    shape: Literal["linear", "step", "policy_rate"] = "linear"
    noise: float = 0
    """The standard deviation around the trend."""
    factors: dict[str, NumberByCode] = {}
    """Multipliers of the trend, by dimension id and code."""
    offsets: dict[str, NumberByCode] = {}
    """Addends to the trend, by dimension id and code."""

    lag_days: int
    """Days from a period's end to its publication. A negative lag yields projections."""
    end: date = date.max
    latest_status: str = "A"
    missing: Annotated[dict[str, str], BeforeValidator(parse_pairs)] = {}
    """The status of each period whose value is null."""


class Dataset(Definition):
    id: str
    name: str
    agency: str = "ECB"
    structure_id: str
    dimension_ids: Annotated[list[str], BeforeValidator(lambda text: text.split())]
    dimensions: dict[str, Dimension]
    unit_attribute: str = "UNIT"
    subsets: dict[str, str] = {}
    """The key pattern of each ECB.DISS dataflow. An empty pattern selects every series."""
    series: list[SeriesGroup]
    """A key that several groups contain belongs to the first."""

    @model_validator(mode="before")
    @classmethod
    def apply_series_defaults(cls, document: dict[str, Any]) -> dict[str, Any]:
        defaults = document.pop("defaults", {})
        return document | {"series": [defaults | group for group in document["series"]]}
