from pydantic import Field

from app.schemas.account import AccountRead
from app.schemas.base import Schema
from app.schemas.record_set import RecordSet


class SyncPage(Schema):
    records: RecordSet
    account: AccountRead
    cursor: int
    has_more: bool
    is_snapshot: bool
    """If true, `records` replaces the device's copy instead of being merged into it."""
    overwritten_records: RecordSet = Field(default_factory=RecordSet)
    """The versions that another device's concurrent writes in this page replaced."""
    omitted_cycle_years: list[int] = Field(default=[])
    """The years with cycle days that a snapshot omits. `GET /entries/cycle-days` lists them."""
