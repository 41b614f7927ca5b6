"""Parses and validates the parameters of a search."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import get_args

from eurogauge.errors import InvalidInputError
from eurogauge.keys import CODE_REGEX, KeyPattern, parse_key_pattern
from eurogauge.search.terms import Term, parse_terms
from eurogauge.series.schemas import Frequency

# The codes can become part of an upstream URL.
MAX_AREA_LENGTH = 500


@dataclass(frozen=True)
class SearchFilters:
    published_only: bool
    key_pattern: KeyPattern | None = None
    frequencies: tuple[str, ...] = ()
    area_codes: tuple[str, ...] = ()


@dataclass(frozen=True)
class SearchQuery:
    """What the user typed: words, or the start of a key. Text with neither, such as "%", matches nothing."""

    terms: Sequence[Term] = ()
    key_prefix: KeyPattern | None = None


def split_codes(text: str) -> tuple[str, ...]:
    return tuple(sorted({code.strip().upper() for code in text.split(",")} - {""}))


def parse_frequencies(text: str) -> tuple[str, ...]:
    frequencies = split_codes(text)
    if not set(frequencies).issubset(get_args(Frequency)):
        raise InvalidInputError(f"frequency {text!r} must list only {', '.join(get_args(Frequency))}")
    return frequencies


def parse_area_codes(text: str) -> tuple[str, ...]:
    if len(text) > MAX_AREA_LENGTH:
        raise InvalidInputError(f"area has {len(text)} characters; the maximum is {MAX_AREA_LENGTH}")
    area_codes = split_codes(text)
    if not all(map(CODE_REGEX.fullmatch, area_codes)):
        raise InvalidInputError(f"area {text!r} must be comma-separated codes, such as DE,U2")
    return area_codes


def parse_key_prefix(text: str, dataset_ids: Collection[str]) -> KeyPattern | None:
    """Return None unless `text` is one of `dataset_ids` followed by at least one segment."""
    try:
        pattern = parse_key_pattern("".join(text.split()).strip("\"'“”.,+"))
    except InvalidInputError:
        return None
    return pattern if pattern.segments and pattern.dataset_id in dataset_ids else None


def parse_query(text: str, dataset_ids: Collection[str]) -> SearchQuery | None:
    if not text.strip():
        return None
    key_prefix = parse_key_prefix(text, dataset_ids)
    return SearchQuery(key_prefix=key_prefix) if key_prefix else SearchQuery(terms=parse_terms(text))
