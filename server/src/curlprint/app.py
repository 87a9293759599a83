"""Builds the API from settings and services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from curlprint.body_limits import BodyLimitMiddleware
from curlprint.cache_control import CacheControlMiddleware
from curlprint.config import Settings
from curlprint.database import create_database_engine, create_session_factory
from curlprint.error_handlers import register_error_handlers
from curlprint.errors import ErrorResponse
from curlprint.events.broker import EventBroker
from curlprint.events.listener import run_event_listener
from curlprint.events.router import webhook_router
from curlprint.lock_timeout import configure_lock_timeout
from curlprint.observability.request_logging import RequestLoggingMiddleware
from curlprint.routers import ROUTERS
from curlprint.services import AppServices


def create_app(settings: Settings, services: AppServices) -> FastAPI:
    engine = create_database_engine(settings)
    configure_lock_timeout(engine)
    event_broker = EventBroker()

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with run_event_listener(engine, event_broker):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Curlprint API",
        version=version("curlprint"),
        lifespan=manage_lifespan,
        webhooks=webhook_router,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = create_session_factory(engine)
    app.state.event_broker = event_broker
    app.add_middleware(BodyLimitMiddleware)
    # Product lists shrink about eight times at level 3. Higher levels cost more than they save.
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=3)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
