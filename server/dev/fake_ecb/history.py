"""Generates a series' observations from its trend and seeded noise."""

import bisect
import calendar
import math
import random
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from dev.fake_ecb.catalog import Series
from dev.fake_ecb.periods import Period, iterate_periods

NOISE_CORRELATION_DAYS = 90
HOLIDAYS = {(1, 1), (5, 1), (12, 25), (12, 26)}
# The ECB lists holidays as null observations up to this year, and omits later ones.
LAST_YEAR_WITH_HOLIDAY_ROWS = 2012


@dataclass
class Observation:
    period: Period
    value: float | None
    status: str


@dataclass(frozen=True)
class Revision:
    """A change to a series' newest value."""

    change: float
    revised_at: datetime


@dataclass(frozen=True)
class History:
    series: Series
    observations: list[Observation]


def generate_history(series: Series, today: date, revision: Revision | None = None) -> History:
    """Return the observations published by `today`. A period's value is the same on any day."""
    periods = list_periods(series, today)
    observations = [
        create_observation(series, period, value, today)
        for period, value in zip(periods, generate_values(series, periods), strict=True)
        if not math.isnan(value)
    ]
    latest = observations[-1]
    if latest.status == "A":
        latest.status = series.group.latest_status
    if revision and latest.value is not None:
        latest.value = round(latest.value + revision.change, series.group.decimals)
    return History(series, observations)


def get_publication_time(series: Series, today: date) -> datetime:
    """Return when the newest observation of `series` was published."""
    latest_period = list_periods(series, today)[-1]
    day = latest_period.end + timedelta(days=series.group.lag_days)
    return datetime.combine(day, time.min, UTC)


def list_periods(series: Series, today: date) -> list[Period]:
    group = series.group
    frequency = series.codes["FREQ"]
    last_day = min(today - timedelta(days=group.lag_days), group.end)
    periods = iterate_periods(frequency, min(group.anchors), last_day)
    if group.shape == "policy_rate" and frequency == "B":
        return [period for period in periods if period.start in group.anchors]
    if has_business_calendar(series):
        return [period for period in periods if is_listed_day(period.start)]
    return list(periods)


def has_business_calendar(series: Series) -> bool:
    return series.codes["FREQ"] in ("B", "D") and series.group.shape != "policy_rate"


def is_holiday(day: date) -> bool:
    return (day.month, day.day) in HOLIDAYS


def is_listed_day(day: date) -> bool:
    if day.weekday() >= calendar.SATURDAY:
        return False
    return not is_holiday(day) or day.year <= LAST_YEAR_WITH_HOLIDAY_ROWS


def create_observation(series: Series, period: Period, value: float, today: date) -> Observation:
    if period.id in series.group.missing:
        return Observation(period, None, series.group.missing[period.id])
    if has_business_calendar(series) and is_holiday(period.start):
        return Observation(period, None, "H")
    return Observation(period, value, "F" if period.end > today else "A")


def generate_values(series: Series, periods: list[Period]) -> Iterator[float]:
    group = series.group
    anchors = list(group.anchors.items())
    factor = math.prod(select_adjustments(series, group.factors))
    offset = sum(select_adjustments(series, group.offsets))
    for period, noise in zip(periods, generate_noise(series.key, periods), strict=True):
        trend = interpolate_trend(anchors, period.midpoint, is_linear=group.shape == "linear")
        # Adding 0.0 turns a rounded -0.0 into 0.0.
        yield round((trend + group.noise * noise) * factor + offset, group.decimals) + 0.0


def select_adjustments(series: Series, adjustments: dict[str, dict[str, float]]) -> list[float]:
    return [
        by_code[series.codes[dimension_id]]
        for dimension_id, by_code in adjustments.items()
        if series.codes[dimension_id] in by_code
    ]


def generate_noise(seed: str, periods: list[Period]) -> Iterator[float]:
    """Yield first-order autoregressive noise with unit variance at any frequency."""
    generator = random.Random(seed)
    noise = 0.0
    for period in periods:
        correlation = math.exp(-period.day_count / NOISE_CORRELATION_DAYS)
        noise = correlation * noise + math.sqrt(1 - correlation**2) * generator.gauss()
        yield noise


def interpolate_trend(anchors: list[tuple[date, float]], day: date, *, is_linear: bool) -> float:
    index = bisect.bisect_right(anchors, day, lo=1, key=lambda anchor: anchor[0])
    start_day, start_value = anchors[index - 1]
    if not is_linear or index == len(anchors):
        return start_value
    end_day, end_value = anchors[index]
    return start_value + (end_value - start_value) * ((day - start_day) / (end_day - start_day))
