import pytest

from eurogauge.series.revisions import mark_revisions
from tests.series.helpers import INFLATION, get_latest, get_series, read_only_series


@pytest.mark.parametrize(
    ("successive_values", "expected_revised_from"),
    [
        ([2.1, 2.1], None),
        ([2.1, 2.2], 2.1),
        ([0.0, 0.1], 0.0),
        ([2.1, 2.2, 2.2], 2.1),
        ([2.1, 2.2, 2.3], 2.2),
        ([2.1, 2.2, 2.1], 2.2),
        ([None, 2.1], None),
        ([2.1, None], 2.1),
        ([2.1, None, 2.1], None),
        ([2.1, None, 2.3], 2.1),
    ],
)
def test_keeps_the_most_recent_different_value(successive_values, expected_revised_from):
    history = []
    for value in successive_values:
        history = mark_revisions([{"period": "2024", "value": value, "status": "A"}], history)

    assert history[0].get("revisedFrom") == expected_revised_from


async def test_keeps_a_revision_across_a_later_release(server, ecb, backdate_rows):
    releases = {
        "Wed, 01 May 2024 09:00:00 GMT": {"2024-03": 2.4, "2024-04": 2.1},
        "Fri, 17 May 2024 09:00:00 GMT": {"2024-03": 2.4, "2024-04": 2.2},
        "Fri, 31 May 2024 09:00:00 GMT": {"2024-04": 2.2, "2024-05": 2.6},
    }
    for last_modified, history in releases.items():
        ecb.publish_update({INFLATION: history}, last_modified)
        backdate_rows(days=1)
        response = await get_series(server, INFLATION)

    assert read_only_series(response)["observations"] == [
        {"period": "2024-04", "value": 2.2, "status": "A", "revisedFrom": 2.1},
        {"period": "2024-05", "value": 2.6, "status": "A"},
    ]


async def test_latest_shows_a_revision_that_arrived_with_another_pattern(server, ecb):
    ecb.histories[INFLATION] = {"2024-04": (2.1, "E")}
    await get_latest(server, INFLATION)
    ecb.publish_update({INFLATION: {"2024-04": 2.2}})
    await get_series(server, "HICP.M.DE+U2.N.000000.4D0.ANR")

    series = read_only_series(await get_latest(server, INFLATION))

    assert series["latest"] == {"period": "2024-04", "value": 2.2, "status": "A", "revisedFrom": 2.1}


@pytest.mark.parametrize(
    ("earlier_attributes", "later_attributes"),
    [
        ({"UNIT": "IX", "UNIT_INDEX_BASE": "2015=100"}, {"UNIT": "IX", "UNIT_INDEX_BASE": "2025=100"}),
        ({"UNIT": "EUR", "UNIT_MULT": "6"}, {"UNIT": "EUR", "UNIT_MULT": "9"}),
    ],
    ids=["index base", "multiplier"],
)
async def test_marks_no_revision_when_the_unit_changes(
    server, ecb, backdate_rows, earlier_attributes, later_attributes
):
    key = "HICP.M.U2.N.000000.4D0.INX"
    ecb.attributes = earlier_attributes
    ecb.histories[key] = {"2024-04": 126.3}
    await get_series(server, key)
    backdate_rows(minutes=6)
    ecb.attributes = later_attributes
    ecb.publish_update({key: {"2024-04": 98.1}})

    series = read_only_series(await get_series(server, key))

    assert series["observations"] == [{"period": "2024-04", "value": 98.1, "status": "A"}]
