from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.db.base import JsonObject
from app.domain.entries.entries import EntrySource, MealType
from app.models.search_text import build_names_sql, build_search_text_column
from app.models.synced import SyncedRecord, build_sync_indexes


class Entry(SyncedRecord):
    """A logged event. `local_date` is its diary date, which no later setting alters."""

    __abstract__ = True

    local_date_sources = ("at", "timezone")

    timezone: Mapped[str]
    local_date: Mapped[date]
    source: Mapped[EntrySource]
    is_draft: Mapped[bool]


class MealEntry(Entry):
    __tablename__ = "meal_entries"
    __table_args__ = build_sync_indexes("local_date")

    local_date_sources = ("eaten_at", "timezone")

    eaten_at: Mapped[datetime]
    meal_type: Mapped[MealType]
    description: Mapped[str]
    kcal: Mapped[int]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    sugar_g: Mapped[float | None]
    fiber_g: Mapped[float | None]
    sodium_mg: Mapped[float | None]
    items: Mapped[list[JsonObject]]
    photo_id: Mapped[UUID | None]
    search_text: Mapped[str | None] = build_search_text_column(
        f"description || ' ' || {build_names_sql('items')}"
    )


class WorkoutEntry(Entry):
    __tablename__ = "workout_entries"
    __table_args__ = build_sync_indexes("local_date")

    at: Mapped[datetime]
    activity: Mapped[str]
    activity_id: Mapped[str | None]
    duration_min: Mapped[int | None]
    is_duration_estimated: Mapped[bool]
    distance_km: Mapped[float | None]
    sets: Mapped[int | None]
    reps: Mapped[int | None]
    exercises: Mapped[list[JsonObject] | None]
    met: Mapped[float]
    body_weight_kg: Mapped[float]
    kcal_burned: Mapped[int]
    is_kcal_computed: Mapped[bool]
    search_text: Mapped[str | None] = build_search_text_column(
        f"activity || ' ' || {build_names_sql('exercises')}"
    )


class WaterEntry(Entry):
    __tablename__ = "water_entries"
    __table_args__ = build_sync_indexes("local_date")

    at: Mapped[datetime]
    glasses: Mapped[int]


class WeightEntry(Entry):
    __tablename__ = "weight_entries"
    __table_args__ = build_sync_indexes("local_date", "at")

    at: Mapped[datetime]
    kg: Mapped[float]
