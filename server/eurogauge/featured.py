"""The series that `featured.toml` lists."""

import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from eurogauge.keys import KeyPattern, parse_key_pattern
from eurogauge.metadata.areas import EU_COUNTRY_CODES


@dataclass(frozen=True)
class FeaturedEntry:
    title: str
    keywords: str
    is_headline: bool
    basket_keys: tuple[str, ...]
    country_pattern: KeyPattern | None
    # Every series of the entry, including the basket keys and the country pattern.
    patterns: tuple[KeyPattern, ...]

    def matches_key(self, series_key: str) -> bool:
        return any(pattern.matches_key(series_key) for pattern in self.patterns)


def build_featured_entry(
    title: str,
    keywords: str,
    basket_keys: Sequence[str] = (),
    country_pattern: str = "",
    other_patterns: Sequence[str] = (),
    is_headline: bool = False,
) -> FeaturedEntry:
    eu_pattern = country_pattern.format(area="+".join(EU_COUNTRY_CODES))
    return FeaturedEntry(
        title=title,
        keywords=keywords,
        is_headline=is_headline,
        basket_keys=tuple(basket_keys),
        country_pattern=parse_key_pattern(eu_pattern) if eu_pattern else None,
        patterns=tuple(
            parse_key_pattern(text) for text in [*basket_keys, eu_pattern, *other_patterns] if text
        ),
    )


def load_featured_entries() -> list[FeaturedEntry]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [build_featured_entry(**fields) for fields in document["entries"]]


FEATURED_ENTRIES = load_featured_entries()


def find_featured_entry(series_key: str) -> FeaturedEntry | None:
    return next((entry for entry in FEATURED_ENTRIES if entry.matches_key(series_key)), None)


def is_featured(series_key: str) -> bool:
    return find_featured_entry(series_key) is not None
