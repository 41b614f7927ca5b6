"""Turns a listing's message into rows of the series index."""

from collections.abc import Iterable
from typing import TypedDict

from eurogauge.datasets.names import get_dataset_name
from eurogauge.ecb.data_parser import ParsedSeries, parse_data_message
from eurogauge.errors import ResponseTooLargeError
from eurogauge.featured import FEATURED_ENTRIES, FeaturedEntry, find_featured_entry
from eurogauge.metadata.series_ref import build_series_ref
from eurogauge.search.models import Tier
from eurogauge.search.terms import split_words
from eurogauge.series.schemas import SeriesRef


class IndexRow(TypedDict):
    key: str
    codes: list[str]
    frequency: str
    area_code: str | None
    is_featured: bool
    tier: int
    featured_index: int | None
    primary_words: str
    secondary_words: str
    other_words: str
    series_ref_json: str


def get_tier(series: SeriesRef, entry: FeaturedEntry | None) -> Tier:
    if entry is None:
        return Tier.SUPERSEDED if series.successor_dataset_id else Tier.OTHER
    if series.key in entry.basket_keys:
        return Tier.BASKET
    return Tier.BASKET_COUNTRY if entry.basket_keys else Tier.FEATURED


def join_words(*texts: str) -> str:
    return " ".join(dict.fromkeys(split_words(" ".join(texts))))


def build_index_row(parsed: ParsedSeries) -> IndexRow:
    series = build_series_ref(parsed)
    entry = find_featured_entry(series.key) if series.published else None
    codes = [dimension.code for dimension in series.dimensions]
    return IndexRow(
        key=series.key,
        codes=codes,
        frequency=series.frequency,
        area_code=series.area.code if series.area else None,
        is_featured=entry is not None,
        tier=get_tier(series, entry).value,
        featured_index=FEATURED_ENTRIES.index(entry) if entry else None,
        primary_words=join_words(entry.title if entry else "", series.area.name if series.area else ""),
        secondary_words=join_words(series.indicator, entry.keywords if entry else ""),
        other_words=join_words(
            series.dataset_id,
            get_dataset_name(series.dataset_id, parsed.dataset_name),
            series.unit,
            *codes,
            *(dimension.label for dimension in series.dimensions),
        ),
        series_ref_json=series.model_dump_json(),
    )


def collect_words(rows: Iterable[IndexRow]) -> set[str]:
    words: set[str] = set()
    for row in rows:
        words.update(row["primary_words"].split(), row["secondary_words"].split(), row["other_words"].split())
    return words


def parse_index_rows(body: bytes, dataset_id: str, max_series_count: int) -> list[IndexRow]:
    series = parse_data_message(body, dataset_id)
    if len(series) > max_series_count:
        raise ResponseTooLargeError(
            f"the listing has {len(series)} series; the maximum is {max_series_count}"
        )
    return list(map(build_index_row, series))
