"""Periods are calendar labels with no time zone: 2026, 2026-S1, 2026-Q2, 2026-09, 2026-W41, 2026-11-10."""

import calendar
import re
from datetime import date
from typing import NamedTuple

PERIOD_REGEX = re.compile(r"\d{4}(-(S[12]|Q[1-4]|W\d\d|\d\d|\d\d-\d\d))?", re.ASCII)
MONTH_COUNT_BY_PREFIX = {"S": 6, "Q": 3}


class DateRange(NamedTuple):
    """Both dates are inclusive."""

    start: date
    end: date


UNBOUNDED_RANGE = DateRange(date.min, date.max)


def build_month_range(year: int, last_month: int, month_count: int) -> DateRange:
    start = date(year, last_month - month_count + 1, 1)
    _, day_count = calendar.monthrange(year, last_month)
    return DateRange(start, date(year, last_month, day_count))


def parse_period(period: str) -> DateRange:
    """Raise ValueError if `period` has an unknown format or is not in the calendar."""
    if not PERIOD_REGEX.fullmatch(period):
        raise ValueError(f"period {period!r} has an unknown format")
    year, suffix = int(period[:4]), period[5:]
    if "-" in suffix:
        day = date.fromisoformat(period)
        return DateRange(day, day)
    if not suffix:
        return build_month_range(year, 12, 12)
    if suffix[0] == "W":
        week = int(suffix[1:])
        return DateRange(date.fromisocalendar(year, week, 1), date.fromisocalendar(year, week, 7))
    month_count = MONTH_COUNT_BY_PREFIX.get(suffix[0], 1)
    return build_month_range(year, int(suffix.lstrip("SQ")) * month_count, month_count)
