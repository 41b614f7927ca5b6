import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

import httpx
from fastapi import Depends, Request

from eurogauge.config import Settings
from eurogauge.database import (
    SessionFactory,
    create_database_engine,
    create_search_engine,
    create_session_factory,
)
from eurogauge.ecb.client import EcbClient
from eurogauge.ecb.pacer import BackgroundPacer
from eurogauge.search.polled_loads import PolledLoads
from eurogauge.series.backoff import RevalidationBackoff
from eurogauge.shared_tasks import SharedTasks
from eurogauge.workers import limit_worker_count

# A writer holds a database connection while it waits for its dataset's lock. The rest stay free for reads.
MAX_HISTORY_WRITERS = 3


@dataclass(frozen=True)
class AppContext:
    """The resources that the requests and jobs of one server instance share."""

    settings: Settings
    source_name: str
    create_session: SessionFactory
    create_search_session: SessionFactory
    ecb: EcbClient
    pacer: BackgroundPacer
    tasks: SharedTasks
    polled_loads: PolledLoads
    revalidation_backoff: RevalidationBackoff
    history_write_semaphore: asyncio.Semaphore


@asynccontextmanager
async def open_context(
    settings: Settings, source_name: str, ecb_transport: httpx.AsyncBaseTransport | None
) -> AsyncIterator[AppContext]:
    limit_worker_count()
    async with AsyncExitStack() as stack:
        engine = create_database_engine(settings.database_url)
        stack.push_async_callback(engine.dispose)
        search_engine = create_search_engine(settings.database_url)
        stack.push_async_callback(search_engine.dispose)
        # EcbClient applies its own timeout.
        http_client = httpx.AsyncClient(
            base_url=str(settings.ecb_api_url), transport=ecb_transport, timeout=None
        )
        await stack.enter_async_context(http_client)
        tasks = SharedTasks()
        stack.push_async_callback(tasks.cancel_tasks)
        yield AppContext(
            settings=settings,
            source_name=source_name,
            create_session=create_session_factory(engine),
            create_search_session=create_session_factory(search_engine),
            ecb=EcbClient(http_client, settings),
            pacer=BackgroundPacer(settings.ecb_background_interval_seconds),
            tasks=tasks,
            polled_loads=PolledLoads(tasks),
            revalidation_backoff=RevalidationBackoff(settings.revalidation_backoff_seconds),
            history_write_semaphore=asyncio.Semaphore(MAX_HISTORY_WRITERS),
        )


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]
