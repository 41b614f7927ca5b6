import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from eurogauge.config import Settings
from eurogauge.context import open_context
from eurogauge.datasets.router import router as datasets_router
from eurogauge.error_handlers import ERROR_RESPONSES, register_error_handlers
from eurogauge.health import router as health_router
from eurogauge.jobs import create_scheduler
from eurogauge.rate_limit import ClientRateLimiter
from eurogauge.search.router import router as search_router
from eurogauge.series.router import router as series_router
from eurogauge.timeouts import limit_request_duration

ECB_SOURCE_NAME = "European Central Bank"
# Higher levels take several times as long on a daily history, and save little.
GZIP_LEVEL = 5
DATA_ROUTERS = [series_router, datasets_router, search_router]


def create_app(
    settings: Settings | None = None,
    source_name: str = ECB_SOURCE_NAME,
    ecb_transport: httpx.AsyncBaseTransport | None = None,
) -> FastAPI:
    settings = settings or Settings()
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, source_name, ecb_transport) as context:
            app.state.context = context
            scheduler = create_scheduler(context)
            scheduler.start(paused=not settings.scheduler_enabled)
            yield
            scheduler.shutdown()

    app = FastAPI(
        title="Eurogauge API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins)
    register_error_handlers(app)

    rate_limit = Depends(ClientRateLimiter(settings.rate_limit_per_minute).check_request)
    request_timeout = Depends(limit_request_duration, scope="function")
    for router in DATA_ROUTERS:
        app.include_router(router, dependencies=[rate_limit, request_timeout], responses=ERROR_RESPONSES)
    app.include_router(health_router)
    return app
