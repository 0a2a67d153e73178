"""Assembles the FastAPI application from settings and adapters."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypedDict

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from askolotl.adapters import AdapterFactory
from askolotl.ask.router import router as ask_router
from askolotl.database import create_database_engine
from askolotl.dictionary.router import router as dictionary_router
from askolotl.error_handlers import add_error_handlers
from askolotl.health.router import router as health_router
from askolotl.middleware import ConcurrencyLimitMiddleware, NoStoreMiddleware
from askolotl.qotd.router import router as qotd_router
from askolotl.quota.router import router as quota_router
from askolotl.safety.router import router as safety_router
from askolotl.services import Services, build_services
from askolotl.settings import ServerSettings

MAX_BODY_BYTES = 3 * 1024 * 1024
# Time beyond the deadline for uploading the body and charging the quota.
REQUEST_GRACE_SECONDS = 30
ROUTERS = (ask_router, dictionary_router, qotd_router, quota_router, safety_router, health_router)


class LifespanState(TypedDict):
    services: Services


def build_app(settings: ServerSettings, open_adapters: AdapterFactory) -> FastAPI:
    """Builds the application; `open_adapters` is entered at start-up and exited at shutdown."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[LifespanState]:
        engine = create_database_engine(settings.database_url)
        async with open_adapters() as adapters:
            services = build_services(settings, adapters, engine)
            await services.quota.purge_expired_rows()
            purge_task = asyncio.create_task(services.quota.purge_rows_periodically())
            try:
                yield {"services": services}
            finally:
                purge_task.cancel()
                await asyncio.wait([purge_task])
                await engine.dispose()

    app = FastAPI(
        title="Askolotl",
        version="1.0.0",
        lifespan=run_lifespan,
        # The interactive docs load scripts from a CDN; the schema is committed as openapi.json.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(
        ConcurrencyLimitMiddleware,
        limit=settings.max_concurrent_requests,
        timeout_seconds=settings.request_deadline_seconds + REQUEST_GRACE_SECONDS,
    )
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
