"""Answers a search, either within one dataset or across all of them."""

from dataclasses import replace

from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.context import AppContext
from eurogauge.datasets.models import Catalog
from eurogauge.datasets.service import (
    get_catalog,
    get_catalog_fetch_time,
    get_structure,
    list_dimensions,
    summarize_dataset,
)
from eurogauge.errors import InvalidInputError, NoDataError
from eurogauge.metadata.areas import EURO_AREA_CODES
from eurogauge.search.coverage import Coverage, load_coverage
from eurogauge.search.criteria import SearchFilters, SearchQuery, parse_query
from eurogauge.search.facets import select_dataset_facet, select_dimension_facets
from eurogauge.search.index import select_published_listing_names
from eurogauge.search.listings import list_published_listings
from eurogauge.search.matching import build_condition, select_matches, select_suggestions
from eurogauge.search.models import IndexedSeries
from eurogauge.search.schemas import SearchResponse, SearchStatus
from eurogauge.search.scope import DatasetScope, build_scope_pattern
from eurogauge.search.terms import split_words
from eurogauge.search.vocabulary import complete_terms
from eurogauge.series.schemas import SeriesRef
from eurogauge.timeouts import limit_fetch_wait


def expand_euro_area(filters: SearchFilters) -> SearchFilters:
    """Datasets differ in their euro area code, so across them U2 stands for every composition."""
    if filters.key_pattern or "U2" not in filters.area_codes:
        return filters
    return replace(filters, area_codes=tuple(sorted({*filters.area_codes, *EURO_AREA_CODES})))


async def resolve_scope(
    context: AppContext, catalog: Catalog, query: SearchQuery | None, filters: SearchFilters
) -> DatasetScope | None:
    """Return None if neither the key pattern nor a typed key names a dataset."""
    key_prefix = query.key_prefix if query else None
    pattern = filters.key_pattern or key_prefix
    if pattern is None:
        return None
    dataset = catalog.get(pattern.dataset_id)
    if dataset is None:
        raise InvalidInputError(f"keyPattern {str(pattern)!r} names the unknown dataset {pattern.dataset_id}")
    dimensions = list_dimensions(await get_structure(context, dataset))
    if filters.key_pattern:
        filters.key_pattern.check_segment_count(len(dimensions), "keyPattern")
    if key_prefix and key_prefix.dataset_id != dataset.id:
        key_prefix = None
    scope_pattern = build_scope_pattern(dataset.id, dimensions, filters, key_prefix)
    return DatasetScope(dataset, dimensions, scope_pattern, filters.published_only)


async def select_index_status(session: AsyncSession, catalog: Catalog, published_only: bool) -> SearchStatus:
    """Across datasets, only the published series are ever indexed in full."""
    if not published_only:
        return "partial"
    required_names = {listing.name for listing in list_published_listings(catalog.values())}
    return "complete" if required_names <= await select_published_listing_names(session) else "partial"


def find_dataset_ids(catalog: Catalog, query: SearchQuery | None, filters: SearchFilters) -> list[str]:
    if filters.key_pattern or not query or not query.terms:
        return []
    matches = []
    for dataset in catalog.values():
        summary = summarize_dataset(dataset)
        words = split_words(f"{dataset.id} {summary.name} {dataset.ecb_name}")
        if (summary.published or not filters.published_only) and all(
            term.matches_words(words) for term in query.terms
        ):
            matches.append(summary)
    typed_ids = {term.word.upper() for term in query.terms}
    matches.sort(
        key=lambda item: (item.id not in typed_ids, bool(item.successor_dataset_id), not item.published)
    )
    return [summary.id for summary in matches]


def check_load_failure(coverage: Coverage, rows: list[IndexedSeries]) -> None:
    """Published series come from several listings, and one that fails does not hide the others' matches."""
    # An unconfirmed empty listing may be the ECB's true answer, so it is not reported as an error.
    if isinstance(coverage.failure, NoDataError):
        return
    if coverage.failure and coverage.status == "partial" and not (coverage.scope.published_only and rows):
        raise coverage.failure


def read_series_ref(row: IndexedSeries) -> SeriesRef:
    series = SeriesRef.model_validate_json(row.series_ref_json)
    series.published = row.published
    return series


async def search_series(context: AppContext, text: str, filters: SearchFilters) -> SearchResponse:
    filters = expand_euro_area(filters)
    async with limit_fetch_wait(context):
        catalog = await get_catalog(context)
        query = parse_query(text, catalog)
        scope = await resolve_scope(context, catalog, query, filters)
    coverage = await load_coverage(context, scope) if scope else None

    async with context.create_search_session() as session:
        # Read before the matches, so that a load that ends in between cannot make them look complete.
        status = (
            coverage.status
            if coverage
            else await select_index_status(session, catalog, filters.published_only)
        )
        query = await complete_terms(session, query)
        select_rows = select_suggestions if status == "limit_exceeded" else select_matches
        matches = await select_rows(session, query, filters)
        if coverage:
            check_load_failure(coverage, matches.rows)
        if coverage and filters.key_pattern:
            facets = await select_dimension_facets(session, query, filters, coverage)
        else:
            facets = [await select_dataset_facet(session, build_condition(query, filters), catalog)]

    return SearchResponse(
        status="limit_exceeded" if matches.exceeds_limit and status != "loading" else status,
        series=[read_series_ref(row) for row in matches.rows],
        facets=facets,
        dataset_ids=find_dataset_ids(catalog, query, filters),
        source_name=context.source_name,
        fetched_at=min((row.fetched_at for row in matches.rows), default=get_catalog_fetch_time(catalog)),
    )
