"""Connections to PostgreSQL."""

from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.config import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    settings: DatabaseSettings, isolation_level: IsolationLevel | None = None
) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        # SQL parameters are health data and must stay out of logged exceptions.
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
