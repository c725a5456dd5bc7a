"""Stores parsed products in batches. Each batch commits, so a load can be stopped and rerun."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from itertools import islice

from pydantic_core import to_json
from sqlalchemy import NullPool, create_engine, text

from app.db.base import JsonObject
from app.db.engine import build_driver_url
from app.models.products import Product
from app.services.products.open_food_facts import SkipReason

BATCH_SIZE = 5000

_COLUMN_NAMES = Product.__table__.c.keys()
_NEW_VALUES = ", ".join(f"excluded.{name}" for name in _COLUMN_NAMES)
# One JSON parameter holds a whole batch. An unchanged row is not rewritten.
_UPSERT_STATEMENT = text(f"""
    INSERT INTO products
    SELECT * FROM json_populate_recordset(NULL::products, CAST(:rows AS json))
    ON CONFLICT (barcode) DO UPDATE SET ({", ".join(_COLUMN_NAMES)}) = ({_NEW_VALUES})
    WHERE products IS DISTINCT FROM excluded
""")


@dataclass
class LoadSummary:
    loaded_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)


def load_products(
    database_url: str,
    parsed_rows: Iterable[JsonObject | SkipReason],
    on_progress: Callable[[LoadSummary], None] | None = None,
) -> LoadSummary:
    summary = LoadSummary()
    remaining_rows = iter(parsed_rows)
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )
    with engine.connect() as connection:
        while batch := list(islice(remaining_rows, BATCH_SIZE)):
            products = [row for row in batch if not isinstance(row, SkipReason)]
            # One statement cannot write a barcode twice, so its last row wins.
            unique_products = list({row["barcode"]: row for row in products}.values())
            connection.execute(_UPSERT_STATEMENT, {"rows": to_json(unique_products).decode()})
            summary.loaded_count += len(products)
            summary.skipped_counts.update(row for row in batch if isinstance(row, SkipReason))
            if on_progress:
                on_progress(summary)
        # This also merges the indexes' pending lists, which every search would read.
        connection.execute(text("VACUUM ANALYZE products"))
    return summary
