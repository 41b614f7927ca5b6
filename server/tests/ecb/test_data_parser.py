import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eurogauge.ecb.data_parser import parse_data_message
from eurogauge.errors import UnavailableError
from tests.data_messages import build_data_message

USD = "EXR.M.USD.EUR.SP00.A"
GBP = "EXR.M.GBP.EUR.SP00.A"


def parse_message(message):
    return parse_data_message(json.dumps(message).encode(), "EXR")


def parse_values(message):
    return {
        series.key: [(item["period"], item["value"]) for item in series.observations]
        for series in parse_message(message)
    }


def build_message_with_entry(entry, attributes=None):
    message = build_data_message({USD: {"2024-01": 1}}, attributes)
    message["dataSets"][0]["series"]["0:0:0:0:0"] = entry
    return message


def test_resolves_periods_that_series_share_in_order_of_first_appearance():
    message = build_data_message({USD: {"2024-03": 3}, GBP: {"2024-02": 2, "2024-01": 1}})

    assert parse_values(message) == {GBP: [("2024-01", 1), ("2024-02", 2)], USD: [("2024-03", 3)]}


def test_sorts_series_by_key():
    assert list(parse_values(build_data_message({USD: {}, GBP: {}}))) == [GBP, USD]


def test_keeps_a_year_apart_from_its_first_month():
    message = build_data_message({"EXR.A.USD.EUR.SP00.A": {"2023": 1}, USD: {"2023-01": 2}})

    assert parse_values(message) == {"EXR.A.USD.EUR.SP00.A": [("2023", 1)], USD: [("2023-01", 2)]}


@given(st.dictionaries(st.dates().map(str), st.none() | st.floats(allow_nan=False, allow_infinity=False)))
def test_returns_any_history_unchanged_in_ascending_order(history):
    assert parse_values(build_data_message({USD: history})) == {USD: sorted(history.items())}


@pytest.mark.parametrize("value", [None, "NaN", float("nan"), float("inf")])
def test_reads_a_value_that_is_not_a_finite_number_as_null(value):
    assert parse_values(build_data_message({USD: {"2024-01": value}})) == {USD: [("2024-01", None)]}


def test_reads_the_status_after_an_attribute_with_no_values():
    history = {"2024-01": (1, "A"), "2024-02": (2, "E"), "2024-03": (None, None)}

    [series] = parse_message(build_data_message({USD: history}))

    assert [observation["status"] for observation in series.observations] == ["A", "E", ""]


def test_reads_the_status_as_the_first_attribute():
    message = build_message_with_entry({"observations": {"0": [1, 0, None]}})
    message["structure"]["attributes"]["observation"].reverse()

    assert parse_message(message)[0].observations[0]["status"] == "A"


def test_omits_an_attribute_with_a_null_index_and_keeps_index_zero():
    message = build_message_with_entry({"attributes": [None, 0]}, {"TITLE": "Unused", "DECIMALS": "4"})

    [series] = parse_message(message)

    assert {name: value.code for name, value in series.attributes.items()} == {"DECIMALS": "4"}


def test_reads_a_text_attribute_that_has_no_id():
    message = build_data_message({USD: {}}, {"TITLE": "US dollar/Euro"})
    del message["structure"]["attributes"]["series"][0]["values"][0]["id"]

    assert parse_message(message)[0].get_code("TITLE") == "US dollar/Euro"


def test_ignores_declared_data_set_attributes():
    message = build_data_message({USD: {"2024-01": 1}})
    message["structure"]["attributes"]["dataSet"] = [{"id": "COMMENT_DSET", "values": []}]

    assert parse_values(message) == {USD: [("2024-01", 1)]}


def test_reads_a_message_with_no_attributes():
    message = build_message_with_entry({"observations": {"0": [1.5]}})
    del message["structure"]["attributes"]

    assert parse_message(message)[0].observations == [{"period": "2024-01", "value": 1.5, "status": ""}]


def test_reads_a_message_of_keys_only():
    message = build_message_with_entry({})
    del message["structure"]["dimensions"]["observation"]

    assert parse_values(message) == {USD: []}


def test_takes_each_value_from_the_newest_data_set():
    message = build_data_message({USD: {"2024-01": 1, "2024-02": 2}})
    message["dataSets"].append({"series": {"0:0:0:0:0": {"observations": {"1": [2.5]}}}})

    assert parse_values(message) == {USD: [("2024-01", 1), ("2024-02", 2.5)]}


@pytest.mark.parametrize(
    "message",
    [
        pytest.param({"status": 500}, id="no data message"),
        pytest.param(build_message_with_entry({"observations": {"7": [1]}}), id="period index"),
        pytest.param(build_message_with_entry({"observations": {"-1": [1]}}), id="negative period index"),
        pytest.param(build_message_with_entry({"observations": {"0": []}}), id="no value"),
        pytest.param(build_message_with_entry({"observations": {"0": ["high"]}}), id="text value"),
        pytest.param(build_data_message({USD: {"2024-13": 1}}), id="invalid period"),
        pytest.param(build_data_message({"EXR.M.USD": {"2024-01": 1}}), id="short key"),
    ],
)
def test_refuses_a_malformed_message(message):
    with pytest.raises(UnavailableError, match="malformed data message for dataset EXR"):
        parse_message(message)
