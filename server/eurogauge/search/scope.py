"""Combines the filters of a search within one dataset into the key pattern that the ECB must list."""

import math
from dataclasses import dataclass

from eurogauge.datasets.models import StoredDataset
from eurogauge.datasets.schemas import DimensionWithCodes
from eurogauge.keys import KeyPattern
from eurogauge.metadata.areas import find_area_dimension_id
from eurogauge.metadata.frequencies import FREQUENCY_BY_CODE
from eurogauge.search.criteria import SearchFilters
from eurogauge.search.patterns import get_segment

FREQUENCY_DIMENSION_ID = "FREQ"


@dataclass(frozen=True)
class DatasetScope:
    """The series among which a search looks: the published ones, or else all that match `pattern`."""

    dataset: StoredDataset
    dimensions: list[DimensionWithCodes]
    pattern: KeyPattern
    published_only: bool

    @property
    def max_series_count(self) -> int:
        """The number of code combinations that `pattern` allows."""
        pairs = zip(self.pattern.segments, self.dimensions, strict=True)
        return math.prod(len(codes or dimension.codes) for codes, dimension in pairs)


def is_whole_key(key_prefix: KeyPattern, dimensions: list[DimensionWithCodes]) -> bool:
    """Return whether `key_prefix` has every segment, and its last code is not the start of a longer one."""
    last_codes = key_prefix.segments[-1]
    return len(key_prefix.segments) == len(dimensions) and not any(
        code.id.startswith(last_codes) and code.id not in last_codes for code in dimensions[-1].codes
    )


def build_scope_pattern(
    dataset_id: str,
    dimensions: list[DimensionWithCodes],
    filters: SearchFilters,
    key_prefix: KeyPattern | None,
) -> KeyPattern:
    """Return a pattern with a segment for each dimension, which every match of the search matches."""
    patterns = [filters.key_pattern] if filters.key_pattern else []
    if key_prefix:
        # The ECB matches only whole codes, so a last code that may be unfinished is omitted.
        leading_pattern = KeyPattern(dataset_id, key_prefix.segments[:-1])
        patterns.insert(0, key_prefix if is_whole_key(key_prefix, dimensions) else leading_pattern)
    frequency_codes = [code for code, name in FREQUENCY_BY_CODE.items() if name in filters.frequencies]
    codes_by_dimension = {
        FREQUENCY_DIMENSION_ID: tuple(sorted(frequency_codes)),
        find_area_dimension_id([dimension.id for dimension in dimensions]): filters.area_codes,
    }
    segments = []
    for dimension in dimensions:
        candidates = [get_segment(pattern, dimension.position) for pattern in patterns]
        segments.append(next(filter(None, candidates), codes_by_dimension.get(dimension.id, ())))
    return KeyPattern(dataset_id, tuple(segments))
