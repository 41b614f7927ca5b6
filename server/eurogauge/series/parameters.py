"""Validation of the query parameters of /series and /latest."""

from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.datasets.repository import select_dimension_counts
from eurogauge.errors import InvalidInputError
from eurogauge.featured import FEATURED_ENTRIES
from eurogauge.keys import KeyPattern, parse_key_pattern
from eurogauge.periods import UNBOUNDED_RANGE, DateRange, parse_period

MAX_COMBINATION_COUNT = 300
MAX_KEY_COUNT = 100
FEATURED_DIMENSION_COUNTS = {
    pattern.dataset_id: len(pattern.segments) for entry in FEATURED_ENTRIES for pattern in entry.patterns
}


def parse_series_key(text: str) -> KeyPattern:
    pattern = parse_key_pattern(text)
    if pattern.has_wildcard:
        raise InvalidInputError(f"key {text!r} must have a code for every dimension")
    if pattern.combination_count > MAX_COMBINATION_COUNT:
        raise InvalidInputError(
            f"key {text!r} has {pattern.combination_count} combinations; "
            f"the maximum is {MAX_COMBINATION_COUNT}"
        )
    return pattern


def parse_series_keys(text: str) -> list[KeyPattern]:
    """Parse a comma-separated list, and drop duplicates."""
    keys = [key for key in text.split(",") if key.strip()]
    if not 1 <= len(keys) <= MAX_KEY_COUNT:
        raise InvalidInputError(f"keys lists {len(keys)} keys; the allowed range is 1 to {MAX_KEY_COUNT}")
    return list(dict.fromkeys(map(parse_series_key, keys)))


async def find_dimension_counts(session: AsyncSession, patterns: list[KeyPattern]) -> dict[str, int]:
    stored_counts = await select_dimension_counts(session, {pattern.dataset_id for pattern in patterns})
    return FEATURED_DIMENSION_COUNTS | stored_counts


async def check_segment_counts(session: AsyncSession, patterns: list[KeyPattern]) -> None:
    """For a dataset that is not featured and has no stored structure, the ECB makes this check."""
    dimension_counts = await find_dimension_counts(session, patterns)
    for pattern in patterns:
        if pattern.dataset_id in dimension_counts:
            pattern.check_segment_count(dimension_counts[pattern.dataset_id])


def parse_range_bound(parameter: str, text: str | None) -> DateRange:
    period = (text or "").strip().upper()
    try:
        return parse_period(period) if period else UNBOUNDED_RANGE
    except ValueError as error:
        raise InvalidInputError(
            f"{parameter} {text!r} is not a period or date, such as 2024, 2024-Q2, 2024-05 or 2024-05-31"
        ) from error


def parse_date_range(start: str | None, end: str | None) -> DateRange:
    date_range = DateRange(parse_range_bound("start", start).start, parse_range_bound("end", end).end)
    if date_range.start > date_range.end:
        raise InvalidInputError(f"start {start!r} is after end {end!r}")
    return date_range
