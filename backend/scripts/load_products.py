"""Loads Open Food Facts' CSV export: `python -m scripts.load_products FILE`.

It needs only DATABASE_URL, and can run while the API serves requests.
"""

import argparse
import gzip
import io
import sys
from pathlib import Path

from app.config import DatabaseSettings
from app.services.products.open_food_facts import ExportFormatError, parse_export
from app.services.products.product_loader import LoadSummary, load_products

LICENCE_NOTICE = "Product data: Open Food Facts contributors, under the Open Database License 1.0."


def main() -> None:
    parser = argparse.ArgumentParser(description="Load Open Food Facts' CSV export.")
    parser.add_argument("file", type=Path, help="the export, as .csv or .csv.gz")
    path = parser.parse_args().file
    try:
        summary = load_export_file(DatabaseSettings().database_url, path)
    except (ExportFormatError, OSError, EOFError) as error:
        sys.exit(f"Cannot read {path}: {error}")
    print(f"Loaded {summary.loaded_count:,} rows and skipped {summary.skipped_counts.total():,}.")
    for reason, row_count in summary.skipped_counts.most_common():
        print(f"{row_count:>11,}  {reason}")
    print(LICENCE_NOTICE)


def load_export_file(database_url: str, path: Path) -> LoadSummary:
    with path.open("rb") as file:
        size_bytes = path.stat().st_size

        def print_progress(summary: LoadSummary) -> None:
            counts = f"{summary.loaded_count:,} loaded, {summary.skipped_counts.total():,} skipped"
            print(f"{file.tell() / size_bytes:4.0%}  {counts}", file=sys.stderr)

        content = gzip.GzipFile(fileobj=file) if path.suffix == ".gz" else file
        lines = io.TextIOWrapper(content, encoding="utf-8-sig", errors="replace", newline="\n")
        return load_products(database_url, parse_export(lines), print_progress)


if __name__ == "__main__":
    main()
