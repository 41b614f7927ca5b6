import pytest

from tests.metadata.builders import describe_series


@pytest.mark.parametrize(
    ("attributes", "values", "expected_decimals"),
    [
        ({}, [422.839], 2),
        ({"DECIMALS": "0"}, [2902035.25], 0),
        ({"DECIMALS": "1", "UNIT": "PCCH"}, [3.489572442704003], 1),
        ({"DECIMALS": "7", "UNIT": "PCPA"}, [2, None, 2.5], 2),
        ({"DECIMALS": "14", "UNIT": "PT"}, [2.17881536043655], 3),
        ({"DECIMALS": "5"}, [0.85, 0.85365], 5),
        ({"DECIMALS": "4"}, [24.705], 3),
        ({"DECIMALS": "4"}, [], 4),
    ],
)
def test_decimals_drop_the_digits_that_no_value_uses(attributes, values, expected_decimals):
    assert describe_series(values=values, **attributes).decimals == expected_decimals


@pytest.mark.parametrize(("code", "expected_frequency"), [("B", "D"), ("S", "H"), ("H", "H"), ("W", "W")])
def test_maps_the_ecb_frequency(code, expected_frequency):
    assert describe_series(f"XYZ.{code}").frequency == expected_frequency


@pytest.mark.parametrize(
    ("key", "expected_flags"),
    [
        ("FM.B.U2.EUR.4F.KR.DFR.LEV", (True, True)),
        ("FM.D.U2.EUR.4F.KR.DFR.LEV", (True, False)),
        ("FM.B.U2.EUR.4F.KR.DFR.CHG", (False, True)),
        ("FM.B.U2.EUR.4F.BB.U2_10Y.YLD", (False, False)),
        ("FM.M.KR.KRW.4F.BB.KR_10Y.YLD", (False, False)),
    ],
)
def test_flags_policy_rates_and_event_series(key, expected_flags):
    series = describe_series(key)

    assert (series.is_policy_rate, series.is_event_series) == expected_flags


def test_area_is_the_primary_of_several_geography_dimensions():
    series = describe_series("ILM.W.U2.C.T000000.Z5.Z01")

    assert [dimension.id for dimension in series.dimensions if dimension.is_geography] == [
        "REF_AREA",
        "COUNT_AREA",
    ]
    assert dict(series.area) == {"dimension_id": "REF_AREA", "code": "U2", "name": "Euro area"}
