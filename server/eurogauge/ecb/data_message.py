"""The members of an SDMX-JSON 1.0.0-wd data message that the parser reads."""

from pydantic import BaseModel, Field, NonNegativeInt
from typing_extensions import TypedDict


class ComponentValue(BaseModel):
    """The value of a text attribute has no id."""

    id: str | None = None
    name: str | None = None


class Component(BaseModel):
    """A dimension or an attribute, with the values that this message uses."""

    id: str
    name: str | None = None
    values: list[ComponentValue]


class TimePeriod(TypedDict):
    id: str


class TimeDimension(BaseModel):
    values: list[TimePeriod] = []


class Dimensions(BaseModel):
    series: list[Component] = []
    observation: list[TimeDimension] = []


class Attributes(BaseModel):
    series: list[Component] = []
    observation: list[Component] = []


class Structure(BaseModel):
    name: str = ""
    dimensions: Dimensions
    attributes: Attributes = Attributes()


class SeriesEntry(BaseModel):
    attributes: list[NonNegativeInt | None] = Field(default_factory=list)
    # Time period index -> [value, attribute value index, ...]
    observations: dict[NonNegativeInt, list[float | None]] = Field(default_factory=dict)


class DataSet(BaseModel):
    # Keyed by dimension value indexes, such as "0:3:0:0:0".
    series: dict[str, SeriesEntry] = {}


class DataMessage(BaseModel):
    data_sets: list[DataSet] = Field(alias="dataSets")
    structure: Structure
