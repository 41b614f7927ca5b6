import pytest

from tests.metadata.builders import describe_series

LABELS = {
    "ANR": "Annual rate of change",
    "CHG": "Change in percentage points compared to previous rate",
    "G3Y": "Growth rate %, over 3 years",
    "GOY": "Contribution to growth rate, over 1 year",
    "PERS": "Persons",
    "XDF_R_POP": "Domestic currency (incl. conversion to current currency) per capita",
    "XGO": "Gold fine troy ounces",
}


@pytest.mark.parametrize(
    ("key", "attributes", "expected_unit"),
    [
        ("MNA.Q", {"UNIT_MEASURE": "EUR", "UNIT_MULT": "1", "TRANSFORMATION": "GY"}, "% year on year"),
        ("MNA.Q", {"UNIT_MEASURE": "XDC", "UNIT_MULT": "6", "TRANSFORMATION": "G1"}, "% quarter on quarter"),
        ("INW.Q", {"UNIT_MEASURE": "IX", "TRANSFORMATION": "GY"}, "% year on year"),
        ("QSA.Q", {"UNIT_MEASURE": "XDC", "TRANSFORMATION": "G3Y"}, "% change"),
        ("HICP.M.U2.N.000000.4D0.ANR", {"UNIT": "PCCH"}, "% year on year"),
        ("RTD.M", {"UNIT": "PCCH", "TITLE": "M3, Annual growth rate"}, "% year on year"),
        ("RTD.M", {"UNIT": "PCCH"}, "% change"),
        ("EXR.M.USD.EUR.SP00.ANR", {"UNIT": "USD"}, "% year on year"),
        ("GFS.Q", {"UNIT_MEASURE": "XDC_R_B1GQ_CY"}, "% of GDP"),
        ("MIR.M", {"UNIT": "PCPA"}, "% per year"),
        ("IRS.M", {"UNIT": "PC"}, "% per year"),
        ("EST.B.EU000A2X2A25.WT", {"UNIT_MEASURE": "PC"}, "% per year"),
        ("EST.B.EU000A2X2A25.VL", {"UNIT_MEASURE": "PC"}, "%"),
        ("LFSI.M.I9.S.UNEHRT.TOTAL0.15_74.T", {"UNIT": "PC"}, "% of labour force"),
    ],
)
def test_a_percentage_has_no_multiplier_or_currency(key, attributes, expected_unit):
    series = describe_series(key, LABELS, **attributes)

    assert (series.unit, series.base_unit) == (expected_unit, expected_unit)
    assert (series.is_percentage, series.unit_multiplier, series.currency) == (True, 0, None)


@pytest.mark.parametrize(
    ("key", "attributes", "expected_unit"),
    [
        ("EXR.D.USD.EUR.SP00.A", {"UNIT": "USD", "UNIT_INDEX_BASE": "99Q1=100"}, "USD per euro"),
        ("EXR.D.E03.EUR.EN00.A", {"UNIT": "POINTS", "UNIT_INDEX_BASE": "99Q1=100"}, "Index, 1999 Q1 = 100"),
        (
            "BSI.M",
            {"UNIT": "EUR", "DATA_TYPE": "I", "UNIT_INDEX_BASE": "Dec10 = 100"},
            "Index, Dec 2010 = 100",
        ),
        ("STS.M", {"UNIT": "IX", "UNIT_INDEX_BASE": "2025=100"}, "Index, 2025 = 100"),
        ("STS.M", {"UNIT": "IX"}, "Index"),
        ("STS.M", {"UNIT": "PURE_NUMB", "UNIT_INDEX_BASE": "Total = 1000"}, "Number"),
        ("MNA.Q", {"UNIT_MEASURE": "EUR_R_B1GQ", "TRANSFORMATION": "GOY"}, "Percentage points"),
        ("FM.B.U2.EUR.4F.KR.DFR.CHG", {"UNIT": "PC"}, "Percentage points"),
        ("RAS.M", {"UNIT_MEASURE": "XGO"}, "Gold fine troy ounces"),
        ("PAY.A", {"UNIT_MEASURE": "XDF_R_POP"}, "Domestic currency per capita"),
        ("AME.A", {}, "Unit not stated"),
    ],
)
def test_a_level_is_neither_a_percentage_nor_money(key, attributes, expected_unit):
    series = describe_series(key, LABELS, **attributes)

    assert (series.unit, series.is_percentage, series.currency) == (expected_unit, False, None)


@pytest.mark.parametrize(
    ("attributes", "expected"),
    [
        ({"UNIT": "EUR", "UNIT_MULT": "6"}, ("EUR million", "EUR", 6, "EUR")),
        ({"UNIT": "USD"}, ("USD", "USD", 0, "USD")),
        ({"UNIT": "JPY", "UNIT_MULT": "4"}, ("JPY, in units of 10,000", "JPY", 4, "JPY")),
        ({"UNIT": "XDC", "UNIT_MULT": "6"}, ("Domestic currency, millions", "Domestic currency", 6, "XDC")),
        ({"UNIT": "PERS", "UNIT_MULT": "3"}, ("Persons, thousands", "Persons", 3, None)),
        ({"EXT_UNIT": "Mrd EURO-ATS"}, ("EUR billion", "EUR", 9, "EUR")),
        ({"EXT_UNIT": "Mrd PPS"}, ("PPS, billions", "PPS", 9, None)),
    ],
)
def test_an_amount_states_its_multiplier(attributes, expected):
    series = describe_series(labels=LABELS, **attributes)

    assert (series.unit, series.base_unit, series.unit_multiplier, series.currency) == expected
