from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from app.db.base import Base
from app.db.engine import build_driver_url


def test_migrations_produce_the_schema_of_the_models(database_url):
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
