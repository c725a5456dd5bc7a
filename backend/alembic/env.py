from alembic import context
from sqlalchemy import NullPool, create_engine

import app.models  # noqa: F401  Registers the tables.
from app.config import DatabaseSettings
from app.db.base import Base
from app.db.engine import build_driver_url

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
