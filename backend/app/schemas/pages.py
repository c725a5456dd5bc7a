from uuid import UUID

from app.schemas.base import Schema
from app.schemas.record_set import RecordSet


class RecordPage(Schema):
    """The response of every paged list."""

    records: RecordSet
    """The page's records, newest first, and the records that they reference."""
    next_cursor: UUID | None
    """The `cursor` parameter of the next page. Null on the last page."""
