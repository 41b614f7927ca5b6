"""Loads the dataset definitions and expands them into dataflows and series."""

import itertools
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from dev.fake_ecb.definitions import Dataset, SeriesGroup

DATA_DIRECTORY = Path(__file__).parent / "data"
SUBSET_AGENCY = "ECB.DISS"


@dataclass(frozen=True)
class Series:
    dataset: Dataset
    group: SeriesGroup
    codes: dict[str, str]
    """The code of each dimension id, in key order."""

    @property
    def key(self) -> str:
        return ".".join([self.dataset.id, *self.codes.values()])

    @property
    def labels(self) -> dict[str, str]:
        return {
            dimension_id: self.dataset.dimensions[dimension_id].codes[code]
            for dimension_id, code in self.codes.items()
        }


@dataclass(frozen=True)
class Dataflow:
    """A whole dataset, or one of its published subsets."""

    agency: str
    id: str
    name: str
    dataset: Dataset
    series: list[Series]


@cache
def load_dataflows() -> dict[str, Dataflow]:
    dataflows = {}
    for dataset in load_datasets():
        series = expand_dataset(dataset)
        dataflows[dataset.id] = Dataflow(dataset.agency, dataset.id, dataset.name, dataset, series)
        for subset_id, pattern in dataset.subsets.items():
            name = f"{dataset.name} - Published series"
            subset = filter_series(series, pattern)
            dataflows[subset_id] = Dataflow(SUBSET_AGENCY, subset_id, name, dataset, subset)
    return dataflows


def filter_series(candidates: list[Series], pattern: str) -> list[Series]:
    """Select the series that match `pattern`, a key pattern without the dataset id."""
    if not pattern:
        return candidates
    segments = [set(segment.split("+")) - {""} for segment in pattern.split(".")]
    return [
        series
        for series in candidates
        if all(
            not allowed_codes or code in allowed_codes
            for code, allowed_codes in zip(series.codes.values(), segments, strict=True)
        )
    ]


def load_datasets() -> list[Dataset]:
    shared_dimensions = read_toml(DATA_DIRECTORY / "dimensions.toml")
    datasets = []
    for path in sorted(DATA_DIRECTORY.glob("datasets/*.toml")):
        document = read_toml(path)
        document["dimensions"] = shared_dimensions | document.get("dimensions", {})
        datasets.append(Dataset.model_validate(document | {"id": path.stem}))
    return datasets


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def expand_dataset(dataset: Dataset) -> list[Series]:
    series_by_codes: dict[tuple[str, ...], Series] = {}
    for group in dataset.series:
        segments = zip(dataset.dimension_ids, group.key.split("."), strict=True)
        code_lists = [expand_segment(dataset, group, *segment) for segment in segments]
        for codes in itertools.product(*code_lists):
            code_by_dimension = dict(zip(dataset.dimension_ids, codes, strict=True))
            series_by_codes.setdefault(codes, Series(dataset, group, code_by_dimension))
    return list(series_by_codes.values())


def expand_segment(dataset: Dataset, group: SeriesGroup, dimension_id: str, segment: str) -> list[str]:
    adjusted_codes = (group.factors | group.offsets).get(dimension_id)
    wildcard_codes = adjusted_codes or dataset.dimensions[dimension_id].codes
    return segment.replace("*", "+".join(wildcard_codes)).split("+")
