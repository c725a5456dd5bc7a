#!/usr/bin/env bash
# Restores DUMP_PATH into the empty database of TARGET_URL. A failed restore leaves it unchanged.
set -euo pipefail

usage="Usage: restore-database.sh DUMP_PATH TARGET_URL"
dump_path="${1:?$usage}"
target_url="${2:?$usage}"
# libpq does not accept SQLAlchemy's driver suffix.
target_url="${target_url/#postgresql+psycopg:/postgresql:}"

pg_restore --single-transaction --no-owner --no-privileges --dbname="$target_url" "$dump_path"

# Devices have pulled revisions that the dump lacks, so those numbers must not be reused.
# The time in microseconds exceeds every cursor by more than MAX_CURSOR_LAG, also after an earlier
# restore, which gives each device a snapshot.
psql --quiet --no-psqlrc --set=ON_ERROR_STOP=1 --dbname="$target_url" <<'SQL'
UPDATE users SET revision = extract(epoch FROM now()) * 1000000;
-- ANALYZE warns about each shared catalog, which only a superuser can analyze.
SET client_min_messages = error;
ANALYZE;
SQL
