import pytest

from eurogauge.periods import parse_period


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [
        ("2025", ["2025-01-01", "2025-12-31"]),
        ("2024-S2", ["2024-07-01", "2024-12-31"]),
        ("2026-Q2", ["2026-04-01", "2026-06-30"]),
        ("2024-02", ["2024-02-01", "2024-02-29"]),
        ("2026-W01", ["2025-12-29", "2026-01-04"]),
        ("2026-W53", ["2026-12-28", "2027-01-03"]),
        ("2026-11-10", ["2026-11-10", "2026-11-10"]),
    ],
)
def test_parses_the_dates_of_a_period(period, expected_dates):
    assert [str(day) for day in parse_period(period)] == expected_dates


@pytest.mark.parametrize(
    "period",
    [
        "",
        "24",
        "0000",
        "2024-00",
        "2024-13",
        "2024-Q5",
        "2024-S3",
        "2025-W53",
        "9999-W52",
        "2023-02-29",
        "٢٠٢٤",
    ],
)
def test_refuses_a_period_that_is_not_in_the_calendar(period):
    with pytest.raises(ValueError, match=r"format|year|month|week|day"):
        parse_period(period)
