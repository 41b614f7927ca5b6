import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from eurogauge.context import AppContext, ContextDependency
from eurogauge.errors import UnavailableError


@asynccontextmanager
async def limit_duration(timeout_seconds: float, subject: str) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise UnavailableError(f"{subject} did not answer within {timeout_seconds:g} s") from error


def limit_fetch_wait(context: AppContext) -> AbstractAsyncContextManager[None]:
    """Bound the total wait of the enclosed `get_catalog` and `get_structure` calls. Their loads go on."""
    return limit_duration(context.settings.fetch_wait_seconds, "the ECB")


async def limit_request_duration(context: ContextDependency) -> AsyncIterator[None]:
    """Under overload, a request's waits for the ECB and for database connections would add up."""
    async with limit_duration(context.settings.request_timeout_seconds, "the server"):
        yield
