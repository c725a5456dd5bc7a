#!/usr/bin/env bash
# Dumps the database of DATABASE_URL into OUTPUT_DIRECTORY, and deletes expired dumps.
set -euo pipefail
umask 077

output_directory="${1:?Usage: back-up-database.sh OUTPUT_DIRECTORY}"
partial_path="$output_directory/haru-partial.tmp"
retention_days=28
# libpq does not accept SQLAlchemy's driver suffix.
database_url="${DATABASE_URL:?}"
database_url="${database_url/#postgresql+psycopg:/postgresql:}"

# Deleted accounts must leave backups within 30 days, so expiry does not depend on a new dump.
find "$output_directory" -maxdepth 1 -type f -name 'haru-*' \
  -mmin "+$((retention_days * 24 * 60))" -delete

pg_dump --format=custom --file="$partial_path" --dbname="$database_url"
mv "$partial_path" "$output_directory/haru-$(date -u +%Y%m%dT%H%M%SZ).dump"
