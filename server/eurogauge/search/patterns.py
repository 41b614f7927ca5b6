"""Set operations on key patterns."""

from collections.abc import Iterable
from itertools import zip_longest

from eurogauge.keys import KeyPattern

# The ECB expands a pattern into individual keys, so a request grows slower with each one.
MAX_MERGED_COMBINATION_COUNT = 300


def get_segment(pattern: KeyPattern, position: int) -> tuple[str, ...]:
    return pattern.segments[position - 1] if position <= len(pattern.segments) else ()


def replace_segment(pattern: KeyPattern, position: int, codes: Iterable[str]) -> KeyPattern:
    segments = list(pattern.segments)
    segments[position - 1] = tuple(sorted(set(codes)))
    return KeyPattern(pattern.dataset_id, tuple(segments))


def contains_pattern(outer: KeyPattern, inner: KeyPattern) -> bool:
    """Return whether every key that matches `inner` also matches `outer`."""
    return outer.dataset_id == inner.dataset_id and all(
        not outer_codes or (inner_codes and set(inner_codes).issubset(outer_codes))
        for outer_codes, inner_codes in zip_longest(outer.segments, inner.segments, fillvalue=())
    )


def build_union(first: KeyPattern, second: KeyPattern) -> KeyPattern | None:
    """Return a pattern for exactly the keys of both. There is one if they differ in a single segment."""
    if first.dataset_id != second.dataset_id:
        return None
    pairs = enumerate(zip(first.segments, second.segments, strict=True), start=1)
    differences = [(position, codes) for position, codes in pairs if codes[0] != codes[1]]
    if len(differences) != 1:
        return None
    [(position, (first_codes, second_codes))] = differences
    return replace_segment(
        first, position, first_codes + second_codes if first_codes and second_codes else ()
    )


def merge_patterns(patterns: Iterable[KeyPattern]) -> list[KeyPattern]:
    """Return fewer patterns for the same keys. Each one joins the first earlier one that it can."""
    merged: list[KeyPattern] = []
    for pattern in patterns:
        for index, earlier in enumerate(merged):
            union = build_union(earlier, pattern)
            if union and union.combination_count <= MAX_MERGED_COMBINATION_COUNT:
                merged[index] = union
                break
        else:
            merged.append(pattern)
    return merged
