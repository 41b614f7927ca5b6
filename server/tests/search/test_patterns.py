from itertools import product

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eurogauge.keys import KeyPattern, parse_key_pattern
from eurogauge.search.patterns import contains_pattern, merge_patterns

SEGMENTS = st.sampled_from([(), ("A",), ("B",), ("A", "B")])
PATTERNS = st.builds(KeyPattern, st.sampled_from("XY"), st.tuples(SEGMENTS, SEGMENTS))
KEYS = [".".join(parts) for parts in product("XY", "ABC", "ABC")]


def select_keys(*patterns):
    return {key for key in KEYS for pattern in patterns if pattern.matches_key(key)}


@given(st.lists(PATTERNS))
def test_merging_preserves_the_matching_keys(patterns):
    assert select_keys(*merge_patterns(patterns)) == select_keys(*patterns)


@given(PATTERNS, PATTERNS)
def test_containment_agrees_with_the_matching_keys(outer, inner):
    assert contains_pattern(outer, inner) == (select_keys(inner) <= select_keys(outer))


@pytest.mark.parametrize(("outer", "inner", "expected"), [("X", "X.A.", True), ("X.A.", "X", False)])
def test_a_dataset_id_is_the_widest_pattern(outer, inner, expected):
    assert contains_pattern(parse_key_pattern(outer), parse_key_pattern(inner)) is expected


def test_merges_the_patterns_that_differ_in_one_segment():
    patterns = map(parse_key_pattern, ["EXR.D.USD", "EXR.M.JPY", "EXR.D.GBP"])

    assert list(map(str, merge_patterns(patterns))) == ["EXR.D.GBP+USD", "EXR.M.JPY"]
