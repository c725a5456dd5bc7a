from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.domain.foods.saved_foods import SavedFoodKind
from app.models.synced import SyncedRecord, build_sync_indexes


class SavedFood(SyncedRecord):
    """A meal entry copies the values that it uses, so no edit here changes an entry."""

    __tablename__ = "saved_foods"
    __table_args__ = build_sync_indexes()

    kind: Mapped[SavedFoodKind]
    name: Mapped[str]
    brand: Mapped[str | None]
    barcode: Mapped[str | None]
    label: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))
    items: Mapped[list[JsonObject]]
    serving_count: Mapped[float | None]
    cooked_grams: Mapped[float | None]
