from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.domain.entries.health_matching import SampleState
from app.domain.sync.records import Collection
from app.models.synced import UserOwnedRow


class HealthSampleLink(UserOwnedRow):
    """Links a health app's sample to the entry that counts it. It holds no measured value."""

    __tablename__ = "health_sample_links"
    __table_args__ = (Index(None, "user_id", "start_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Derived from the sample's id. The entry that the sample creates has the same one."""
    collection: Mapped[Collection]
    device_id: Mapped[UUID]
    """The device that read the sample first."""
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    state: Mapped[SampleState]
    entry_id: Mapped[UUID]
    entry_version: Mapped[datetime | None]
    """The `updated_at` that the import wrote. Any other one means an edit or a deletion."""
