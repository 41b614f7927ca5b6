from eurogauge.schemas import ApiModel, DataResponse


class Category(ApiModel):
    id: str
    name: str
    parent_id: str | None
    dataset_ids: list[str]
    """In display order. A dataset can belong to several categories."""


class Code(ApiModel):
    id: str
    label: str


class Dimension(ApiModel):
    id: str
    name: str
    position: int
    """The index of the dimension's segment in a series key, where the dataset id has index 0."""
    is_geography: bool


class DimensionWithCodes(Dimension):
    codes: list[Code]


class DatasetSummary(ApiModel):
    id: str
    name: str
    published: bool
    successor_dataset_id: str | None


class Dataset(DatasetSummary):
    dimensions: list[Dimension]
    """Empty until the dataset's structure is stored. /datasets/{id} loads it on first use."""


class DatasetsResponse(DataResponse):
    categories: list[Category]
    datasets: list[Dataset]


class DatasetResponse(DataResponse, DatasetSummary):
    dimensions: list[DimensionWithCodes]
