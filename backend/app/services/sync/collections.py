"""The table of synced collections. Every list of record types on the server derives from it."""

from dataclasses import dataclass
from typing import Any, cast

from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlalchemy.orm import InstrumentedAttribute

from app.domain.foods.saved_foods import MAX_SAVED_FOODS
from app.domain.limits import MAX_PROMISES
from app.domain.sync import retention
from app.domain.sync.records import Collection
from app.models.cycle import CycleEntry
from app.models.entries import Entry, MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.models.goals import Goal, GoalCheckIn
from app.models.health_days import IS_TYPED_READING, HealthDaily
from app.models.measurements import Measurement
from app.models.memories import Memory
from app.models.messages import Message
from app.models.mood_days import MoodDay
from app.models.promises import DailyPromise, PromiseCheck
from app.models.reports import Report
from app.models.saved_foods import SavedFood
from app.models.synced import SyncedRecord


@dataclass(frozen=True)
class AllRows:
    """A snapshot has every live row."""


@dataclass(frozen=True)
class RowsLiveInHistoryWindow:
    """A snapshot has every live row, and the rows that were deleted in the history window."""


@dataclass(frozen=True)
class RowsInHistoryWindow:
    """A snapshot has the rows whose `date_column` is in the history window, or null."""


@dataclass(frozen=True)
class NewestRows:
    """A snapshot has the `row_count` rows with the greatest `sort_column`."""

    sort_column: SQLColumnExpression[Any]
    row_count: int


@dataclass(frozen=True)
class CollectionDefinition:
    model: type[SyncedRecord]
    snapshot_rule: AllRows | RowsLiveInHistoryWindow | RowsInHistoryWindow | NewestRows
    date_column: SQLColumnExpression[Any] | None = None
    """The local date that a record belongs to. None if the collection is not kept by day."""
    logged_filter: ColumnElement[bool] | None = None
    """Matches the rows that make their date a logged day. None if no row does."""
    is_day_entry: bool = False
    """Whether the day's entry list in Stats includes the collection."""
    has_quota: bool = True
    """False only if a daily limit already bounds the collection's growth."""
    max_live_count: int | None = None
    """A quota on the records that are not deleted, for a collection that a snapshot holds whole."""

    @property
    def date_column_name(self) -> str | None:
        column = cast("InstrumentedAttribute[Any] | None", self.date_column)
        return None if column is None else column.key

    def get_date_column(self) -> SQLColumnExpression[Any]:
        if self.date_column is None:
            raise TypeError(f"The definition of {self.model.__name__} has no date_column.")
        return self.date_column


def _define_entry_collection(model: type[Entry]) -> CollectionDefinition:
    return CollectionDefinition(
        model,
        RowsInHistoryWindow(),
        date_column=model.local_date,
        logged_filter=~model.is_draft,
        is_day_entry=True,
    )


COLLECTIONS: dict[Collection, CollectionDefinition] = {
    Collection.MEALS: _define_entry_collection(MealEntry),
    Collection.WORKOUTS: _define_entry_collection(WorkoutEntry),
    Collection.WATER: _define_entry_collection(WaterEntry),
    Collection.WEIGHTS: _define_entry_collection(WeightEntry),
    Collection.FASTS: CollectionDefinition(
        FastSession,
        RowsInHistoryWindow(),
        date_column=FastSession.local_date,
        logged_filter=true(),
        is_day_entry=True,
    ),
    Collection.CYCLE_DAYS: CollectionDefinition(
        CycleEntry,
        NewestRows(CycleEntry.date, retention.RETAINED_CYCLE_DAY_COUNT),
        date_column=CycleEntry.date,
        logged_filter=true(),
    ),
    Collection.MOOD_DAYS: CollectionDefinition(
        MoodDay, AllRows(), date_column=MoodDay.date, logged_filter=true()
    ),
    Collection.MEASUREMENTS: CollectionDefinition(
        Measurement, AllRows(), date_column=Measurement.date, logged_filter=true()
    ),
    Collection.PROMISES: CollectionDefinition(
        DailyPromise, RowsLiveInHistoryWindow(), max_live_count=MAX_PROMISES
    ),
    Collection.PROMISE_CHECKS: CollectionDefinition(
        PromiseCheck,
        RowsInHistoryWindow(),
        date_column=PromiseCheck.date,
        logged_filter=PromiseCheck.done_at.is_not(None),
    ),
    Collection.GOALS: CollectionDefinition(
        Goal, NewestRows(Goal.start_date, retention.RETAINED_GOAL_COUNT)
    ),
    Collection.GOAL_CHECK_INS: CollectionDefinition(
        GoalCheckIn,
        NewestRows(GoalCheckIn.date, retention.RETAINED_GOAL_CHECK_IN_COUNT),
        date_column=GoalCheckIn.date,
        logged_filter=true(),
    ),
    Collection.MESSAGES: CollectionDefinition(
        Message, NewestRows(Message.created_at, retention.RETAINED_MESSAGE_COUNT), has_quota=False
    ),
    Collection.MEMORIES: CollectionDefinition(Memory, AllRows()),
    Collection.SAVED_FOODS: CollectionDefinition(
        SavedFood, AllRows(), max_live_count=MAX_SAVED_FOODS
    ),
    Collection.REPORTS: CollectionDefinition(
        Report, NewestRows(Report.date, retention.RETAINED_REPORT_COUNT), date_column=Report.date
    ),
    Collection.HEALTH_DAYS: CollectionDefinition(
        HealthDaily,
        RowsInHistoryWindow(),
        date_column=HealthDaily.date,
        logged_filter=IS_TYPED_READING,
    ),
}

MODELS_BY_COLLECTION = {name: definition.model for name, definition in COLLECTIONS.items()}
COLLECTIONS_BY_MODEL = {definition.model: name for name, definition in COLLECTIONS.items()}
