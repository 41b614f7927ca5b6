import pytest

from eurogauge.metadata.areas import get_area_name
from tests.data_messages import DIMENSION_IDS
from tests.metadata.builders import describe_series

CZECH_PRICES = "HICP.M.CZ.N.000000.4D0.INX"


@pytest.mark.parametrize(
    ("attributes", "expected_title"),
    [
        ({"TITLE": "Prices ", "TITLE_COMPL": "Other"}, "Prices · Czechia"),
        ({"TITLE": 'Prices"'}, "Prices · Czechia"),
        ({"TITLE": 'Prices, "core"'}, 'Prices, "core" · Czechia'),
        ({"TITLE": " ", "TITLE_COMPL": "Czech Republic - Prices"}, "Prices · Czechia"),
        ({"COMMENT_TS": "Prices - Czech Republic - Total"}, "Prices - Total · Czechia"),
        ({"EXT_TITLE": "Trade with the Czech Republic"}, "Trade with the Czech Republic · Czechia"),
    ],
)
def test_title_is_a_clean_indicator_and_the_area(attributes, expected_title):
    assert describe_series(CZECH_PRICES, {"CZ": "Czech Republic"}, **attributes).title == expected_title


def test_title_falls_back_on_the_dimension_labels():
    series = describe_series("XYZ.M.A._Z.B", {"A": "Loans", "_Z": "Not applicable", "B": "Households"})

    assert series.title == "Loans, Households"


def test_title_of_national_accounts_falls_back_on_the_item_dimensions(monkeypatch):
    monkeypatch.setitem(DIMENSION_IDS, "GFS", "FREQ ADJUSTMENT STO INSTR_ASSET")

    assert describe_series("GFS.A.N.LE.GD", {"LE": "Stocks", "GD": "Debt"}).title == "Debt, Stocks"


@pytest.mark.parametrize(
    ("frequency", "expected_indicator"),
    [("D", "Deposit facility rate"), ("B", "Deposit facility rate (date of changes)")],
)
def test_title_tells_a_daily_policy_rate_from_its_event_series(frequency, expected_indicator):
    title = "Deposit facility - date of changes (raw data) - Level"

    assert (
        describe_series(f"FM.{frequency}.U2.EUR.4F.KR.DFR.LEV", TITLE=title).indicator == expected_indicator
    )


def test_title_tells_an_icp_rate_from_its_index():
    series = describe_series(
        "ICP.M.U2.N.000000.4.ANR", {"ANR": "Annual rate of change"}, TITLE="Overall index"
    )

    assert series.indicator == "Overall index - Annual rate of change"


@pytest.mark.parametrize(
    ("title", "expected_indicator"),
    [("Production - Working day adjusted", "Production, Energy"), ("Services, Credit", "Services, Credit")],
)
def test_rtd_uses_the_title_complement_only_for_an_ambiguous_title(title, expected_indicator):
    series = describe_series("RTD.M", TITLE=title, TITLE_COMPL="Production, Energy - Index")

    assert series.indicator == expected_indicator


@pytest.mark.parametrize(
    ("code", "label", "expected_name"),
    [
        ("U2", "Euro area (changing composition)", "Euro area"),
        ("I9", "Euro area 20 (fixed composition) as of 1 January 2023", "Euro area (20)"),
        (
            "I99",
            "Euro area 20 (fixed composition) not allocated",
            "Euro area 20 (fixed composition) not allocated",
        ),
        ("B6", "EU27 (fixed composition) as of 31 January 2020 (brexit)", "EU (27)"),
        ("B4", "EU 27 (fixed composition) as of 1 January 2007", "EU (27, 2007)"),
        ("B6", "Central African countries", "Central African countries"),
        ("W0", "World (all entities, including reference area, including IO)", "World"),
        ("DE", "Germany", "Germany"),
    ],
)
def test_shortens_an_area_name_without_changing_its_meaning(code, label, expected_name):
    assert get_area_name(code, label) == expected_name
