from hashlib import sha256

from dev.database import ALEMBIC_CONFIG_PATH, prepare_database
from tests.releases.data_moves import DATABASE_MOVES, apply_moves
from tests.releases.first_release import list_lost_rows, read_tables

MIGRATION_PATH = ALEMBIC_CONFIG_PATH.parent / "alembic" / "versions" / "0001_create_the_schema.py"
MIGRATION_SHA256 = "808751d092890fcc7d1e637a41986c2536ebedcf91c554484b506eb674307774"


def test_the_released_migration_is_unchanged():
    checksum = sha256(MIGRATION_PATH.read_bytes()).hexdigest()

    assert checksum == MIGRATION_SHA256, "Migration 0001 is released. Add a new migration instead."


def test_the_fixture_fills_every_released_table(released_database_url):
    tables = read_tables(released_database_url)

    assert len(tables) == 30
    assert [name for name, rows in tables.items() if not rows] == []


def test_every_released_value_survives_the_upgrade(released_database_url):
    expected_tables = apply_moves(DATABASE_MOVES, read_tables(released_database_url))

    prepare_database(released_database_url)

    assert list_lost_rows(read_tables(released_database_url), expected_tables) == []
