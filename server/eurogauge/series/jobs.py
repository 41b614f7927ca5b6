import asyncio
from datetime import UTC, datetime, timedelta

from eurogauge.context import AppContext
from eurogauge.featured import FEATURED_ENTRIES
from eurogauge.keys import KeyPattern, parse_key_pattern
from eurogauge.series import repository
from eurogauge.series.refresh import is_fresh, load_stored_pattern, start_refresh


def list_basket_patterns() -> list[KeyPattern]:
    """Return the headlines, then the other basket series, then the By country sets."""
    entries = sorted(FEATURED_ENTRIES, key=lambda entry: not entry.is_headline)
    basket_keys = [parse_key_pattern(key) for entry in entries for key in entry.basket_keys]
    return basket_keys + [entry.country_pattern for entry in entries if entry.country_pattern]


async def prefetch_baskets(context: AppContext) -> None:
    for pattern in list_basket_patterns():
        if is_fresh(context, await load_stored_pattern(context, pattern)):
            continue
        async with context.pacer.pace_request():
            # asyncio.wait does not raise the task's error, so one failed pattern does not stop the rest.
            await asyncio.wait([start_refresh(context, pattern)])


async def expire_histories(context: AppContext) -> None:
    cutoff = datetime.now(UTC) - timedelta(days=context.settings.series_retention_days)
    async with context.create_session.begin() as session:
        await repository.delete_unrequested(session, cutoff)
