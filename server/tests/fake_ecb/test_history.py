import json
from datetime import date
from pathlib import Path

import pytest

from dev.fake_ecb.catalog import filter_series, load_dataflows
from dev.fake_ecb.history import generate_history

BASKETS_PATH = Path(__file__).parents[3] / "src/modules/baskets/baskets.json"
BASKET_SERIES = [series for basket in json.loads(BASKETS_PATH.read_bytes()) for series in basket["series"]]
TODAY = date(2027, 1, 8)


def find_series(key):
    dataset_id, _, pattern = key.partition(".")
    return filter_series(load_dataflows()[dataset_id].series, pattern)


def get_observations(key, today=TODAY):
    [series] = find_series(key)
    observations = generate_history(series, today).observations
    return {observation.period.id: (observation.value, observation.status) for observation in observations}


def test_every_basket_key_has_a_series():
    keys = {series[field] for series in BASKET_SERIES for field in ("key", "alternateKey") if field in series}

    assert [key for key in keys if not find_series(key)] == []


def test_every_country_pattern_covers_the_euro_area_or_the_eu():
    patterns = {
        series["countryPattern"].format(area="") for series in BASKET_SERIES if "countryPattern" in series
    }

    country_counts = {
        sum(series.codes["REF_AREA"].isalpha() for series in find_series(pattern)) for pattern in patterns
    }

    assert country_counts == {21, 27}


@pytest.mark.parametrize(
    ("key", "first_period", "last_period"),
    [
        ("EXR.D.USD.EUR.SP00.A", "1999-01-04", "2027-01-07"),
        ("EXR.D.BGN.EUR.SP00.A", "2000-07-19", "2025-12-31"),
        ("ILM.W.U2.C.T000000.Z5.Z01", "1999-W01", "2026-W53"),
        ("HICP.M.U2.N.000000.4D0.ANR", "1997-01", "2026-12"),
        ("MNA.Q.Y.I10.W2.S1.S1.B.B1GQ._Z._Z._Z.EUR.LR.GY", "1996-Q1", "2026-Q3"),
        ("EXR.H.USD.EUR.SP00.A", "1999-S1", "2026-S2"),
        ("EXR.A.USD.EUR.SP00.A", "1999", "2026"),
    ],
)
def test_history_runs_from_the_first_anchor_to_the_last_published_period(key, first_period, last_period):
    periods = list(get_observations(key))

    assert (periods[0], periods[-1]) == (first_period, last_period)


def test_past_values_are_the_same_on_a_later_day():
    earlier = get_observations("EXR.D.USD.EUR.SP00.A")
    later = get_observations("EXR.D.USD.EUR.SP00.A", date(2028, 3, 1))

    assert earlier.items() < later.items()


def test_event_series_lists_only_rate_changes():
    observations = get_observations("FM.B.U2.EUR.4F.KR.DFR.LEV")

    assert list(observations.items())[-2:] == [("2026-09-16", (2.5, "A")), ("2026-12-23", (2.75, "A"))]


def test_fixed_refinancing_rate_has_no_observations_during_variable_rate_tenders():
    periods = list(get_observations("FM.D.U2.EUR.4F.KR.MRR_FR.LEV"))

    assert periods[periods.index("2000-06-27") + 1] == "2008-10-15"


def test_holiday_before_2013_is_a_null_observation():
    assert get_observations("EXR.D.USD.EUR.SP00.A")["2012-05-01"] == (None, "H")


def test_future_period_is_a_forecast():
    _, status = get_observations("EWT.M.U2.N.WT.INWS._T.4F0.GY")["2027-09"]

    assert status == "F"
