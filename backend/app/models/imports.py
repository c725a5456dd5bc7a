from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.domain.imports.records import ImportSource
from app.models.synced import UserOwnedRow


class Import(UserOwnedRow):
    """An upload that added at least one record."""

    __tablename__ = "imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    source: Mapped[ImportSource]
    created_at: Mapped[datetime]
    undone_at: Mapped[datetime | None]
    record_count: Mapped[int]
    first_date: Mapped[date | None]
    last_date: Mapped[date | None]
    restored_keys: Mapped[JsonObject | None]
    """For Haru's export: the names of the settings and the keys of the unsynced rows, by table."""


class ImportedRecordVersion(UserOwnedRow):
    """The version in which an import wrote a record. Undo keeps a record that has another one."""

    __tablename__ = "imported_records"

    collection: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    import_id: Mapped[UUID]
    version: Mapped[datetime]
