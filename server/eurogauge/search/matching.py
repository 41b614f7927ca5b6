"""Selects and ranks the indexed series that match a search."""

from dataclasses import dataclass
from itertools import takewhile
from typing import Any

from sqlalchemy import ColumnElement, cast, false, text, true, union_all
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.keys import KeyPattern
from eurogauge.metadata.areas import EURO_AREA_CODES
from eurogauge.search.criteria import SearchFilters, SearchQuery
from eurogauge.search.index import is_any_of
from eurogauge.search.models import IndexedSeries, Tier

Condition = ColumnElement[bool]

MAX_SERIES_COUNT = 200
MAX_SUGGESTION_COUNT = 5


# Whole words come before the tier, or "house" would rank the featured "household" series above those about
# houses. SQL text, because SQLAlchemy would traverse an expression of this size on every search.
RANKING = text(f"""
    tier = {Tier.SUPERSEDED},
    (SELECT count(*) FROM unnest(CAST(:whole_word_tsqueries AS tsquery[])) term WHERE words @@ term) DESC,
    tier,
    (SELECT count(*) FROM unnest(CAST(:title_tsqueries AS tsquery[])) term WHERE words @@ term) DESC,
    featured_index,
    published DESC,
    area_code = ANY(:euro_area_codes) DESC,
    key
""").bindparams(euro_area_codes=list(EURO_AREA_CODES))
SELECT_RANKED_ROWS = select(IndexedSeries).order_by(RANKING)
SELECT_PUBLISHED_KEYS = select(IndexedSeries.key).where(IndexedSeries.published)
SELECT_UNPUBLISHED_KEYS = select(IndexedSeries.key).where(~col(IndexedSeries.published))


@dataclass(frozen=True)
class Matches:
    """Above the limit, `rows` holds only the best few basket series."""

    rows: list[IndexedSeries]
    exceeds_limit: bool


def match_segments(pattern: KeyPattern) -> Condition:
    conditions = [
        is_any_of(col(IndexedSeries.codes)[position], codes)
        for position, codes in enumerate(pattern.segments, start=1)
        if codes
    ]
    leading_codes = [codes[0] for codes in takewhile(lambda codes: len(codes) == 1, pattern.segments)]
    if leading_codes:
        # Redundant, but the primary key's index can find this prefix.
        conditions.append(func.starts_with(IndexedSeries.key, ".".join([pattern.dataset_id, *leading_codes])))
    return and_(IndexedSeries.dataset_id == pattern.dataset_id, *conditions)


def match_key_prefix(key_prefix: KeyPattern) -> Condition:
    *leading_segments, last_codes = key_prefix.segments
    last_code = col(IndexedSeries.codes)[len(key_prefix.segments)]
    leading_pattern = KeyPattern(key_prefix.dataset_id, tuple(leading_segments))
    return match_segments(leading_pattern) & last_code.regexp_match(f"^({'|'.join(last_codes)})")


def match_query(query: SearchQuery) -> Condition:
    if query.key_prefix:
        return match_key_prefix(query.key_prefix)
    if not query.terms:
        return false()
    match_words = col(IndexedSeries.words).bool_op("@@")
    # With one condition per term, each lets the index skip the entries of the others.
    return and_(*(match_words(cast(term.build_tsquery(), TSQUERY)) for term in query.terms))


def build_condition(query: SearchQuery | None, filters: SearchFilters) -> Condition:
    conditions: list[Any] = []
    if query:
        conditions.append(match_query(query))
    if filters.key_pattern:
        conditions.append(match_segments(filters.key_pattern))
    if filters.frequencies:
        conditions.append(is_any_of(col(IndexedSeries.frequency), filters.frequencies))
    if filters.area_codes:
        conditions.append(is_any_of(col(IndexedSeries.area_code), filters.area_codes))
    if filters.published_only:
        conditions.append(IndexedSeries.published)
    return and_(true(), *conditions)


def build_ranking_parameters(query: SearchQuery | None) -> dict[str, list[str]]:
    terms = query.terms if query else ()
    return {
        "whole_word_tsqueries": [term.build_tsquery(allow_prefix=False) for term in terms],
        # Weight A is the basket title and the area. Weight B is the ECB's title and the keywords.
        "title_tsqueries": [term.build_tsquery(weights) for term in terms for weights in ("A", "AB")],
    }


async def select_ranked_rows(
    session: AsyncSession, condition: Condition, query: SearchQuery | None, max_count: int
) -> list[IndexedSeries]:
    statement = SELECT_RANKED_ROWS.where(condition).limit(max_count)
    return list(await session.exec(statement, params=build_ranking_parameters(query)))


async def select_suggestions(
    session: AsyncSession, query: SearchQuery | None, filters: SearchFilters
) -> Matches:
    condition = build_condition(query, filters) & (col(IndexedSeries.tier) <= Tier.BASKET_COUNTRY.value)
    return Matches(
        await select_ranked_rows(session, condition, query, MAX_SUGGESTION_COUNT), exceeds_limit=True
    )


async def select_first_keys(session: AsyncSession, condition: Condition, max_count: int) -> list[str]:
    # Published series have a much smaller index. A broad query reaches the limit there, and never scans
    # the whole one.
    keys = union_all(SELECT_PUBLISHED_KEYS.where(condition), SELECT_UNPUBLISHED_KEYS.where(condition))
    return list((await (await session.connection()).scalars(keys.limit(max_count))).all())


async def select_matches(session: AsyncSession, query: SearchQuery | None, filters: SearchFilters) -> Matches:
    """The limit applies before ranking, which would otherwise read every matching row."""
    keys = await select_first_keys(session, build_condition(query, filters), MAX_SERIES_COUNT + 1)
    if len(keys) > MAX_SERIES_COUNT:
        return await select_suggestions(session, query, filters)
    rows = await select_ranked_rows(session, is_any_of(col(IndexedSeries.key), keys), query, MAX_SERIES_COUNT)
    return Matches(rows, exceeds_limit=False)
