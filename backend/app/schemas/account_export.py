from typing import Any

from app.schemas.base import Instant, Schema


class AccountExport(Schema):
    exported_at: Instant
    tables: dict[str, list[dict[str, Any]]]
    """The account's rows by table name, oldest first. Measurements are metric."""
