from typing import Annotated

from fastapi import APIRouter, Query

from eurogauge.context import ContextDependency
from eurogauge.keys import parse_key_pattern
from eurogauge.search.criteria import SearchFilters, parse_area_codes, parse_frequencies
from eurogauge.search.schemas import Scheme, SearchResponse
from eurogauge.search.service import search_series

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["search"])

TextQuery = Annotated[
    str,
    Query(
        max_length=MAX_QUERY_LENGTH,
        description="Words, or a whole or partial series key",
        examples=["mortgage rate spain"],
    ),
]
KeyPatternQuery = Annotated[
    str,
    Query(
        alias="keyPattern",
        description="A dataset id or a key pattern. Without it, the search covers all datasets.",
        examples=["EXR.D.GBP+USD..."],
    ),
]
FrequencyQuery = Annotated[str, Query(description="Comma-separated A, H, Q, M, W or D", examples=["M,Q"])]
AreaQuery = Annotated[str, Query(description="Comma-separated country or area codes", examples=["DE,U2"])]


@router.get("/search")
async def get_search_results(
    context: ContextDependency,
    query: TextQuery = "",
    key_pattern: KeyPatternQuery = "",
    frequency: FrequencyQuery = "",
    area: AreaQuery = "",
    scheme: Scheme = "published",
) -> SearchResponse:
    """Return the matching series, best first, and the codes that would narrow the search."""
    filters = SearchFilters(
        published_only=scheme == "published",
        key_pattern=parse_key_pattern(key_pattern, "keyPattern") if key_pattern.strip() else None,
        frequencies=parse_frequencies(frequency),
        area_codes=parse_area_codes(area),
    )
    return await search_series(context, query, filters)
