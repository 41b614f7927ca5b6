"""Loads what a search within one dataset needs, and reports whether the index holds all of it."""

from dataclasses import dataclass
from functools import partial

from eurogauge.context import AppContext
from eurogauge.errors import EurogaugeError, NoDataError, ResponseTooLargeError, UpstreamTimeoutError
from eurogauge.keys import KeyPattern
from eurogauge.search.listings import (
    Listing,
    ListingState,
    exceeds_size_cap,
    find_covering_listing,
    list_published_listings,
)
from eurogauge.search.loader import load_due_listings, read_listing_states
from eurogauge.search.matching import MAX_SERIES_COUNT
from eurogauge.search.patterns import replace_segment
from eurogauge.search.schemas import SearchStatus
from eurogauge.search.scope import DatasetScope


@dataclass(frozen=True)
class Coverage:
    scope: DatasetScope
    states: dict[str, ListingState]
    failure: EurogaugeError | None = None

    @property
    def required_listings(self) -> list[Listing]:
        if self.scope.published_only:
            return list_published_listings([self.scope.dataset])
        pattern = self.scope.pattern
        return [find_covering_listing(self.states.values(), pattern) or Listing(pattern, is_published=False)]

    @property
    def status(self) -> SearchStatus:
        if self.covers_pattern(self.scope.pattern):
            return "complete"
        if not self.scope.published_only and exceeds_size_cap(self.states.values(), self.scope.pattern):
            return "limit_exceeded"
        if isinstance(self.failure, ResponseTooLargeError):
            return "limit_exceeded"
        return "partial" if self.failure else "loading"

    def covers_pattern(self, pattern: KeyPattern) -> bool:
        if self.scope.published_only:
            confirmed_names = {name for name, state in self.states.items() if state.is_confirmed}
            return all(listing.name in confirmed_names for listing in self.required_listings)
        return find_covering_listing(self.states.values(), pattern) is not None

    def covers_dimension(self, position: int) -> bool:
        """Return whether the index would still hold every match without that dimension's filter."""
        return self.covers_pattern(replace_segment(self.scope.pattern, position, ()))


async def load_required_listings(context: AppContext, coverage: Coverage) -> None:
    # Missing listings go first, so that a refresh that fails does not hold them up.
    listings = sorted(coverage.required_listings, key=lambda listing: listing.name in coverage.states)
    scope = coverage.scope
    try:
        await load_due_listings(context, listings)
    except UpstreamTimeoutError as error:
        if scope.published_only or scope.max_series_count <= MAX_SERIES_COUNT:
            raise
        # A huge listing times out before it reaches the size cap. So does any listing during an outage,
        # which is why this result is not stored like a size cap.
        raise ResponseTooLargeError(f"{scope.pattern} may be too large to list: {error}") from error
    if scope.published_only:
        states = await read_listing_states(context, scope.dataset.id)
        # Without a failure the status would stay `loading`, and each poll would repeat the requests.
        if not Coverage(scope, states).covers_pattern(scope.pattern):
            raise NoDataError(f"a published listing of {scope.dataset.id} is empty and unconfirmed")


async def poll_required_listings(
    context: AppContext, coverage: Coverage, timeout_seconds: float
) -> EurogaugeError | None:
    scope = coverage.scope
    subject = f"published {scope.dataset.id}" if scope.published_only else coverage.required_listings[0].name
    load = partial(load_required_listings, context, coverage)
    return await context.polled_loads.poll_load(f"indexing of {subject}", load, timeout_seconds)


async def load_coverage(context: AppContext, scope: DatasetScope) -> Coverage:
    """Wait briefly for missing listings. Expired ones are used while they refresh."""
    coverage = Coverage(scope, await read_listing_states(context, scope.dataset.id))
    if coverage.status == "loading":
        failure = await poll_required_listings(context, coverage, context.settings.listing_wait_seconds)
        return Coverage(scope, await read_listing_states(context, scope.dataset.id), failure)
    if coverage.status == "complete" and any(
        coverage.states[listing.name].is_expired for listing in coverage.required_listings
    ):
        await poll_required_listings(context, coverage, timeout_seconds=0)
    return coverage
