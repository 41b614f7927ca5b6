"""Calculations on a history: the observations of one series, in ascending order."""

from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import islice, pairwise

from eurogauge.observations import Observation
from eurogauge.periods import DateRange, parse_period
from eurogauge.series.schemas import SeriesRef

FORECAST_STATUS = "F"
# A policy rate is announced about a week before it applies, and is not a projection.
MAX_PUBLICATION_LEAD = timedelta(days=7)
MAX_SPARKLINE_POINTS = 64


@dataclass(frozen=True)
class HistorySummary:
    latest: Observation
    previous: Observation | None
    sparkline: list[Observation]


def get_start_date(observation: Observation) -> date:
    return parse_period(observation["period"]).start


def get_end_date(observation: Observation) -> date:
    return parse_period(observation["period"]).end


def slice_history(history: list[Observation], date_range: DateRange) -> list[Observation]:
    """Keep every period that overlaps `date_range`."""
    start_index = bisect_left(history, date_range.start, key=get_end_date)
    return history[start_index : bisect_right(history, date_range.end, key=get_start_date)]


def is_projection(observation: Observation, today: date) -> bool:
    return (
        observation["status"] == FORECAST_STATUS or get_end_date(observation) > today + MAX_PUBLICATION_LEAD
    )


def find_newest_pair(history: list[Observation], today: date) -> list[Observation]:
    """Return up to two values, newest first. Projections count only in a history with nothing else."""
    with_value = [observation for observation in reversed(history) if observation["value"] is not None]
    actual = (observation for observation in with_value if not is_projection(observation, today))
    return list(islice(actual, 2)) or with_value[:2]


def subtract_years(day: date, year_count: int) -> date:
    is_leap_day = (day.month, day.day) == (2, 29)
    return day.replace(year=day.year - year_count, day=28 if is_leap_day else day.day)


def sample_evenly(history: list[Observation], point_count: int) -> list[Observation]:
    if len(history) <= point_count:
        return history
    step = (len(history) - 1) / (point_count - 1)
    return [history[round(index * step)] for index in range(point_count)]


def select_rate_changes(history: list[Observation], window: DateRange) -> list[Observation]:
    """Return the observation in force at the window's start, each change of value, and the last one."""
    start_index = max(bisect_right(history, window.start, key=get_start_date) - 1, 0)
    rates = history[start_index : bisect_right(history, window.end, key=get_start_date)]
    return [rates[0]] + [
        current
        for previous, current in pairwise(rates)
        if current["value"] != previous["value"] or current is rates[-1]
    ]


def build_sparkline(history: list[Observation], series: SeriesRef, end_date: date) -> list[Observation]:
    year_count = 1 if series.frequency in ("D", "W") and not series.is_policy_rate else 5
    window = DateRange(subtract_years(end_date, year_count), end_date)
    if series.is_policy_rate:
        return select_rate_changes(history, window)
    return sample_evenly(slice_history(history, window), MAX_SPARKLINE_POINTS)


def summarize_history(history: list[Observation], series: SeriesRef, today: date) -> HistorySummary | None:
    """Return None if no observation has a value."""
    newest = find_newest_pair(history, today)
    if not newest:
        return None
    return HistorySummary(
        latest=newest[0],
        previous=newest[1] if len(newest) > 1 else None,
        sparkline=build_sparkline(history, series, get_start_date(newest[0])),
    )


def select_recent_observations(
    history: list[Observation], series: SeriesRef, today: date
) -> list[Observation]:
    """Reduce `history` to what `summarize_history` needs from `today` onwards.

    Periods after the latest one are kept, because a future period becomes the latest as time passes.
    """
    summary = summarize_history(history, series, today)
    if summary is None:
        return []
    tail_start = get_start_date(summary.previous or summary.latest)
    head = [observation for observation in summary.sparkline if get_start_date(observation) < tail_start]
    return head + slice_history(history, DateRange(tail_start, date.max))
