"""Connections to PostgreSQL."""

from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.config import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

POOL_TIMEOUT_SECONDS = 15
TCP_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
"""libpq's options, in seconds, but milliseconds for the last. They detect a dead peer, and keep a
firewall from dropping an idle connection."""


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Return a pool of autocommit connections. `create_session_factory` adds transactions."""
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        # SQL parameters are health data and must stay out of logged exceptions.
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"options": "-c timezone=UTC", **TCP_OPTIONS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    # `engine.execution_options` would make every statement dispatch connection events.
    options = {"isolation_level": "READ COMMITTED"}
    return async_sessionmaker(engine, expire_on_commit=False, execution_options=options)


def create_autocommit_session_factory(engine: AsyncEngine) -> SessionFactory:
    """Its sessions commit each statement, which saves the BEGIN and COMMIT round trips."""
    return async_sessionmaker(engine, autoflush=False)
