from datetime import date, timedelta
from types import SimpleNamespace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eurogauge.series.history import select_recent_observations, summarize_history

SUNDAY = date(2026, 11, 15)
DAILY = SimpleNamespace(frequency="D", is_policy_rate=False)
MONTHLY = SimpleNamespace(frequency="M", is_policy_rate=False)
POLICY_RATE = SimpleNamespace(frequency="D", is_policy_rate=True)


def build_history(values_by_period, status="A"):
    return [
        {"period": period, "value": value, "status": status} for period, value in values_by_period.items()
    ]


def build_daily_history(first_day, values, step_days=1):
    return build_history(
        {str(first_day + timedelta(index * step_days)): value for index, value in enumerate(values)}
    )


def list_periods(observations):
    return [observation["period"] for observation in observations]


def test_latest_on_a_sunday_is_fridays_observation():
    summary = summarize_history(build_history({"2026-11-12": 1.09, "2026-11-13": 1.1}), DAILY, SUNDAY)

    assert summary.latest == {"period": "2026-11-13", "value": 1.1, "status": "A"}


def test_a_single_value_has_no_previous():
    assert summarize_history(build_history({"2026-01": 1}), MONTHLY, SUNDAY).previous is None


def test_a_history_of_nulls_has_no_summary():
    assert summarize_history(build_history({"2026-01": None}), MONTHLY, SUNDAY) is None


def test_a_forecast_is_not_the_latest():
    history = build_history({"2026-01": 1}) + build_history({"2026-02": 2}, status="F")

    assert summarize_history(history, MONTHLY, SUNDAY).latest["period"] == "2026-01"


@pytest.mark.parametrize(
    ("today", "expected_period"), [(date(2026, 11, 22), "2026-10"), (date(2026, 11, 23), "2026-11")]
)
def test_a_period_that_ends_more_than_seven_days_ahead_is_not_the_latest(today, expected_period):
    history = build_history({"2026-10": 1, "2026-11": 2, "2026-12": 3})

    assert summarize_history(history, MONTHLY, today).latest["period"] == expected_period


def test_projections_headline_a_series_with_nothing_else():
    summary = summarize_history(build_history({"2027-01": 1, "2027-02": 2}, status="F"), MONTHLY, SUNDAY)

    assert list_periods([summary.latest, summary.previous]) == ["2027-02", "2027-01"]


def test_sparkline_of_a_discontinued_daily_series_covers_its_last_year():
    history = build_daily_history(date(2024, 1, 1), [1.9558] * 731)

    periods = list_periods(summarize_history(history, DAILY, SUNDAY).sparkline)

    assert (periods[0], periods[-1], len(set(periods))) == ("2024-12-31", "2025-12-31", 64)


def test_sparkline_counts_back_from_a_leap_day():
    history = build_history({"2023-02-27": 1, "2023-02-28": 2, "2024-02-29": 3})

    assert list_periods(summarize_history(history, DAILY, SUNDAY).sparkline) == ["2023-02-28", "2024-02-29"]


def test_sparkline_of_a_monthly_series_covers_five_years_with_its_gaps():
    history = build_history({"2021-08": 1, "2021-09": 2, "2023-01": None, "2026-09": 3, "2026-10": None})

    sparkline = summarize_history(history, MONTHLY, SUNDAY).sparkline

    assert list_periods(sparkline) == ["2021-09", "2023-01", "2026-09"]


def test_sparkline_of_a_daily_policy_rate_has_only_its_changes_and_ends():
    history = build_daily_history(date(2026, 9, 1), [2.0, 2.0, 2.25, 2.25, 2.5, 2.5, 2.5])

    sparkline = summarize_history(history, POLICY_RATE, SUNDAY).sparkline

    assert list_periods(sparkline) == ["2026-09-01", "2026-09-03", "2026-09-05", "2026-09-07"]


def test_sparkline_of_an_event_series_starts_with_the_rate_in_force():
    history = build_history({"2016-03-16": -0.4, "2019-09-18": -0.5, "2022-07-27": 0, "2026-09-16": 2.5})

    sparkline = summarize_history(history, POLICY_RATE, SUNDAY).sparkline

    assert list_periods(sparkline) == ["2019-09-18", "2022-07-27", "2026-09-16"]


@given(
    values=st.lists(st.sampled_from([None, 1.0, 1.0, 2.0]), max_size=30), elapsed_days=st.integers(0, 2000)
)
def test_recent_observations_give_the_latest_pair_of_the_whole_history_at_any_later_date(
    values, elapsed_days
):
    history = build_daily_history(date(2026, 1, 1), values, step_days=60)
    later_day = SUNDAY + timedelta(elapsed_days)

    def find_pair(observations):
        summary = summarize_history(observations, DAILY, later_day)
        return summary and (summary.latest, summary.previous)

    assert find_pair(select_recent_observations(history, DAILY, SUNDAY)) == find_pair(history)


@given(values=st.lists(st.sampled_from([None, 1.0, 1.0, 2.0]), max_size=30))
def test_recent_observations_give_the_summary_of_a_whole_policy_rate_history(values):
    history = build_daily_history(date(2000, 1, 1), values, step_days=500)

    recent = select_recent_observations(history, POLICY_RATE, SUNDAY)

    assert summarize_history(recent, POLICY_RATE, SUNDAY) == summarize_history(history, POLICY_RATE, SUNDAY)
