"""Lists the codes with which a search can be narrowed."""

from collections import defaultdict
from dataclasses import replace

from sqlalchemy import Integer, literal, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.datasets.models import Catalog
from eurogauge.datasets.names import SUCCESSOR_DATASET_IDS, get_dataset_name
from eurogauge.datasets.schemas import DimensionWithCodes
from eurogauge.metadata.areas import find_area_dimension_id
from eurogauge.search.coverage import Coverage
from eurogauge.search.criteria import SearchFilters, SearchQuery
from eurogauge.search.matching import Condition, build_condition
from eurogauge.search.models import IndexedSeries
from eurogauge.search.patterns import get_segment, replace_segment
from eurogauge.search.schemas import Facet, FacetCode
from eurogauge.search.scope import FREQUENCY_DIMENSION_ID

DATASET_FACET_ID = "DATASET"

# Dimension position -> code -> series count
CodeCounts = dict[int, dict[str, int]]


async def select_dataset_facet(session: AsyncSession, condition: Condition, catalog: Catalog) -> Facet:
    statement = select(IndexedSeries.dataset_id, func.count()).where(condition)
    codes = [
        FacetCode(id=dataset_id, label=get_dataset_name(dataset_id, dataset.ecb_name), series_count=count)
        for dataset_id, count in await session.exec(statement.group_by(IndexedSeries.dataset_id))
        if (dataset := catalog.get(dataset_id))
    ]
    codes.sort(key=lambda code: (code.id in SUCCESSOR_DATASET_IDS, -(code.series_count or 0), code.id))
    return Facet(dimension_id=DATASET_FACET_ID, codes=codes)


def remove_dimension_filter(
    filters: SearchFilters, dimension: DimensionWithCodes, area_dimension_id: str | None
) -> SearchFilters:
    if filters.key_pattern and get_segment(filters.key_pattern, dimension.position):
        filters = replace(filters, key_pattern=replace_segment(filters.key_pattern, dimension.position, ()))
    if dimension.id == FREQUENCY_DIMENSION_ID:
        return replace(filters, frequencies=())
    return replace(filters, area_codes=()) if dimension.id == area_dimension_id else filters


async def count_codes(session: AsyncSession, condition: Condition, positions: list[int]) -> CodeCounts:
    dimension = func.unnest(literal(positions, ARRAY(Integer))).table_valued("position").render_derived()
    position, code = dimension.c.position, col(IndexedSeries.codes)[dimension.c.position]
    statement = select(position, code, func.count()).join_from(IndexedSeries, dimension, true())
    counts: CodeCounts = {position: {} for position in positions}
    for row_position, row_code, count in await session.exec(
        statement.where(condition).group_by(position, code)
    ):
        counts[row_position][row_code] = count
    return counts


def build_dimension_facet(dimension: DimensionWithCodes, count_by_code: dict[str, int] | None) -> Facet:
    labels = {code.id: code.label for code in dimension.codes}
    if count_by_code is None:
        codes = [FacetCode(id=code, label=label, series_count=None) for code, label in labels.items()]
    else:
        # A code that is newer than the stored structure has no label yet.
        labels |= {code: code for code in sorted(count_by_code.keys() - labels.keys())}
        codes = [
            FacetCode(id=code, label=label, series_count=count_by_code[code])
            for code, label in labels.items()
            if code in count_by_code
        ]
    return Facet(dimension_id=dimension.id, codes=codes)


async def select_dimension_facets(
    session: AsyncSession, query: SearchQuery | None, filters: SearchFilters, coverage: Coverage
) -> list[Facet]:
    """Use the structure's codes where nothing narrows the dataset, or the index lacks series to count."""
    scope = coverage.scope
    is_narrowed = query or scope.published_only or filters.area_codes or any(scope.pattern.segments)
    area_dimension_id = find_area_dimension_id([dimension.id for dimension in scope.dimensions])
    # The dimensions that have no filter of their own share one statement.
    positions_by_filters = defaultdict(list)
    for dimension in scope.dimensions:
        if is_narrowed and coverage.covers_dimension(dimension.position):
            other_filters = remove_dimension_filter(filters, dimension, area_dimension_id)
            positions_by_filters[other_filters].append(dimension.position)
    counts: CodeCounts = {}
    for other_filters, positions in positions_by_filters.items():
        counts |= await count_codes(session, build_condition(query, other_filters), positions)
    return [
        build_dimension_facet(dimension, counts.get(dimension.position)) for dimension in scope.dimensions
    ]
