"""Calendars of SDMX periods."""

from collections.abc import Iterator
from datetime import date, timedelta
from typing import NamedTuple

ONE_DAY = timedelta(days=1)
MONTH_COUNTS = {"A": 12, "H": 6, "Q": 3, "M": 1}
ID_FORMATS = {"A": "{0}", "H": "{0}-S{1}", "Q": "{0}-Q{1}", "M": "{0}-{1:02}"}


class Period(NamedTuple):
    id: str
    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    @property
    def midpoint(self) -> date:
        return self.start + (self.end - self.start) / 2


def get_period(frequency: str, day: date) -> Period:
    """Return the period of `frequency` that contains `day`."""
    if frequency in ("B", "D"):
        return Period(day.isoformat(), day, day)
    if frequency == "W":
        year, week, _ = day.isocalendar()
        monday = date.fromisocalendar(year, week, 1)
        return Period(f"{year}-W{week:02}", monday, monday + timedelta(days=6))
    month_count = MONTH_COUNTS[frequency]
    index = (day.month - 1) // month_count
    year_carry, next_month_index = divmod((index + 1) * month_count, 12)
    return Period(
        id=ID_FORMATS[frequency].format(day.year, index + 1),
        start=date(day.year, index * month_count + 1, 1),
        end=date(day.year + year_carry, next_month_index + 1, 1) - ONE_DAY,
    )


def iterate_periods(frequency: str, first_day: date, last_day: date) -> Iterator[Period]:
    """Yield the periods from the one that contains `first_day` that end by `last_day`."""
    period = get_period(frequency, first_day)
    while period.end <= last_day:
        yield period
        period = get_period(frequency, period.end + ONE_DAY)
