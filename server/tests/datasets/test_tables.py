import pytest

from eurogauge.datasets.categories import CATEGORY_TABLE, build_categories
from eurogauge.datasets.names import DATASET_NAMES, get_dataset_name, get_dimension_name


def test_the_same_datasets_have_a_category_and_a_name():
    categorised_ids = {member for _, _, members in CATEGORY_TABLE for member in members.split()}

    assert categorised_ids == set(DATASET_NAMES)


def test_dataset_names_are_distinct():
    assert len(set(DATASET_NAMES.values())) == len(DATASET_NAMES)


def test_dataset_names_fit_a_phone_row():
    assert [name for name in DATASET_NAMES.values() if len(name) > 32] == []


def test_a_new_dataset_keeps_the_name_that_the_ecb_gives_it():
    assert get_dataset_name("NEW", "Digital euro holdings") == "Digital euro holdings"


def test_a_new_dataset_is_listed_under_other():
    categories = build_categories({"EXR", "NEW"})

    assert [(item.id, item.dataset_ids) for item in categories] == [("01", ["EXR"]), ("other", ["NEW"])]


def test_a_dataset_can_have_two_categories():
    assert [category.id for category in build_categories({"MIR"})] == ["02", "04"]


@pytest.mark.parametrize(
    ("dimension_id", "ecb_name", "expected"),
    [
        ("ICP_ITEM", "Classification - ICP context", "Product"),
        ("BCS_CONCEPT", "Concept - BCS context", "Concept"),
        ("DATA_TYPE_EST", "Data type in the Euro short-term rate context", "Data type"),
        ("FREQ", "Frequency", "Frequency"),
    ],
)
def test_dimension_names_omit_jargon(dimension_id, ecb_name, expected):
    assert get_dimension_name(dimension_id, ecb_name) == expected
