import json

import pytest

from dev.database import SERVER_DIRECTORY
from eurogauge.featured import FEATURED_ENTRIES, find_featured_entry, is_featured
from eurogauge.metadata.areas import EU_COUNTRY_CODES
from eurogauge.series.jobs import list_basket_patterns
from eurogauge.series.parameters import parse_series_key

APP_BASKETS = json.loads((SERVER_DIRECTORY.parent / "src/modules/baskets/baskets.json").read_bytes())
APP_SERIES = [series for basket in APP_BASKETS for series in basket["series"]]


def test_prefetches_exactly_the_keys_that_the_apps_baskets_request():
    requested_patterns = {
        parse_series_key(series[field].format(area="+".join(EU_COUNTRY_CODES)))
        for series in APP_SERIES
        for field in series.keys() & {"key", "alternateKey", "countryPattern"}
    }

    assert set(list_basket_patterns()) == requested_patterns


def test_has_the_titles_of_the_apps_baskets():
    titles = [find_featured_entry(series["key"]).title for series in APP_SERIES]

    assert titles == [series["title"] for series in APP_SERIES]


def test_marks_the_first_series_of_each_basket_as_a_headline():
    headline_keys = {entry.basket_keys[0] for entry in FEATURED_ENTRIES if entry.is_headline}

    assert headline_keys == {basket["series"][0]["key"] for basket in APP_BASKETS}


def test_no_basket_uses_the_superseded_icp_dataset():
    assert "ICP" not in {pattern.dataset_id for pattern in list_basket_patterns()}


@pytest.mark.parametrize(("frequency", "expected"), [("D", True), ("M", False)])
def test_features_only_the_daily_reference_rates(frequency, expected):
    assert is_featured(f"EXR.{frequency}.NOK.EUR.SP00.A") is expected
