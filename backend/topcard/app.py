"""The application factory that the production entry, the development entry and tests share."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from topcard.config import Config
from topcard.context import AppContext, Services
from topcard.database import create_database_engine
from topcard.errors import add_error_handlers
from topcard.events.hub import EventHub
from topcard.jobs import run_scheduler
from topcard.limits.rate import RateLimiter
from topcard.limits.size import RequestSizeMiddleware
from topcard.logs import RequestLogMiddleware
from topcard.routes import router


@asynccontextmanager
async def _run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.callback(context.engine.dispose)
        stack.callback(context.services.language_model.close)
        await stack.enter_async_context(app.state.event_hub.listen_for_events())
        if context.config.is_scheduler_enabled:
            stack.enter_context(run_scheduler(context))
        yield


def create_api() -> FastAPI:
    """Return the routes without their services, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Topcard",
        version="0.1.0",
        lifespan=_run_background_services,
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    app.include_router(router)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestSizeMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    return app


def create_app(config: Config, services: Services) -> FastAPI:
    app = create_api()
    engine = create_database_engine(config.database_url)
    app.state.context = AppContext(config, services, engine)
    app.state.event_hub = EventHub(engine.url)
    app.state.rate_limiter = RateLimiter()
    return app
