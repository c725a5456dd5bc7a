"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncEngine

from app.config import Settings
from app.data.foods import load_food_catalog
from app.db.connection_timeout import limit_checkout_duration
from app.db.engine import (
    create_autocommit_session_factory,
    create_database_engine,
    create_session_factory,
)
from app.db.readiness import ReadinessProbe
from app.db.revision_listener import RevisionListener
from app.integrations.container import Integrations
from app.routers.body_limit import BodyLimitMiddleware
from app.routers.errors import register_error_handlers
from app.routers.registry import ROUTERS
from app.routers.request_log import RequestLogMiddleware
from app.routers.response_headers import ResponseHeadersMiddleware
from app.schemas.errors import ErrorRead
from app.services.runtime import Runtime


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    engine = _create_engine(settings)
    readiness_engine = _create_engine(settings.model_copy(update={"database_pool_size": 1}))
    listener = RevisionListener(settings.database_url)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        await asyncio.to_thread(load_food_catalog)
        listener_task = asyncio.create_task(listener.listen_forever())
        yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()
        await readiness_engine.dispose()

    app = build_routed_app()
    app.router.lifespan_context = lifespan
    app.state.runtime = Runtime(
        settings=settings,
        integrations=integrations,
        session_factory=create_session_factory(engine),
        autocommit_session_factory=create_autocommit_session_factory(engine),
        readiness_probe=ReadinessProbe(engine, readiness_engine),
        revision_listener=listener,
    )
    return app


def _create_engine(settings: Settings) -> AsyncEngine:
    engine = create_database_engine(settings)
    limit_checkout_duration(engine, settings.database_timeout_seconds)
    return engine


def build_routed_app() -> FastAPI:
    """Return the application without its runtime, which is enough to describe the API."""
    app = FastAPI(
        title="Haru API",
        version="1.0.0",
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        responses={"default": {"model": ErrorRead, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
