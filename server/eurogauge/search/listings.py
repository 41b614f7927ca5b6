"""Decides which listings the index needs. A listing is one request to the ECB for a list of series."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from eurogauge.datasets.loader import needs_fetch
from eurogauge.datasets.models import StoredDataset
from eurogauge.featured import FEATURED_ENTRIES
from eurogauge.keys import KeyPattern
from eurogauge.search.patterns import contains_pattern, merge_patterns

LISTING_TTL = timedelta(days=1)
# The ECB has answered 404 for valid keys during outages.
EMPTY_LISTING_TTL = timedelta(hours=1)
# A listing in use is refetched daily, so an older one is unused. A size cap is remembered as long.
LISTING_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class Listing:
    """The series of a key pattern, or those of a subset of the pattern's dataset."""

    pattern: KeyPattern
    is_published: bool
    subset_id: str | None = None

    @property
    def name(self) -> str:
        return self.subset_id or str(self.pattern)


@dataclass(frozen=True)
class ListingState:
    listing: Listing
    is_too_large: bool
    is_confirmed: bool
    series_count: int
    fetched_at: datetime

    @property
    def is_expired(self) -> bool:
        if self.listing.is_published and not self.is_confirmed:
            return True
        if self.is_too_large:
            return needs_fetch(self.fetched_at, LISTING_RETENTION)
        return needs_fetch(self.fetched_at, LISTING_TTL if self.series_count else EMPTY_LISTING_TTL)


# Background requests are 8 s apart, so merging shortens the first indexing by minutes.
FEATURED_LISTINGS = [
    Listing(pattern, is_published=True)
    for pattern in merge_patterns(
        pattern for entry in FEATURED_ENTRIES for pattern in merge_patterns(entry.patterns)
    )
]


def list_published_listings(datasets: Iterable[StoredDataset]) -> list[Listing]:
    """Return the listings that hold the published series of `datasets`, featured ones first."""
    subset_ids = {dataset.id: dataset.subset_ids for dataset in datasets}
    return [listing for listing in FEATURED_LISTINGS if listing.pattern.dataset_id in subset_ids] + [
        Listing(KeyPattern(dataset_id), is_published=True, subset_id=subset_id)
        for dataset_id in subset_ids
        for subset_id in subset_ids[dataset_id]
    ]


def find_covering_listing(states: Iterable[ListingState], pattern: KeyPattern) -> Listing | None:
    """Return the newest stored listing that holds every series of `pattern`."""
    candidates = [
        state
        for state in states
        if not state.is_too_large
        and not state.listing.subset_id
        # An empty listing may be the result of an outage.
        and (state.series_count or not state.is_expired)
        and contains_pattern(state.listing.pattern, pattern)
    ]
    return max(candidates, key=lambda state: state.fetched_at).listing if candidates else None


def exceeds_size_cap(states: Iterable[ListingState], pattern: KeyPattern) -> bool:
    """Return whether `pattern`, or a part of it, is known to be too large to list."""
    return any(
        state.is_too_large and not state.is_expired and contains_pattern(pattern, state.listing.pattern)
        for state in states
    )
