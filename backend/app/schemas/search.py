from app.schemas.base import LocalDate, Schema
from app.schemas.record_set import RecordSet


class SearchPage(Schema):
    records: RecordSet
    """Each collection is newest first. A page has every match of its dates."""
    next_cursor: LocalDate | None
    """The page's oldest date, and the `cursor` parameter of the next page. Null on the last."""
    has_locked_matches: bool
    """Whether the tier's history window excluded a match."""
