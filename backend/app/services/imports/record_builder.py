"""Turns a parsed row into records, through the schemas and the rules that forms use."""

from bisect import bisect_right
from dataclasses import asdict
from datetime import date, datetime, time
from operator import itemgetter
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from app.domain.entries.entries import (
    USUAL_MEAL_TIMES,
    EntrySource,
    MealType,
    NutritionSource,
    convert_volume_to_glasses,
    infer_meal_type,
)
from app.domain.entries.workout_energy import DEFAULT_BODY_WEIGHT_KG
from app.domain.foods.nutrition import Nutrition
from app.domain.imports.records import (
    ImportedCycleDay,
    ImportedDay,
    ImportedEntry,
    ImportedMeal,
    ImportedMeasurement,
    ImportedRecord,
    ImportedSleep,
    ImportedSteps,
    ImportedSymptoms,
    ImportedWater,
    ImportedWeight,
    ImportedWorkout,
    ImportSource,
    ParsedRow,
)
from app.domain.imports.sources.diaries import find_meal_type_by_label
from app.domain.limits import MAX_FUTURE_OFFSET, MAX_GLASSES_PER_ENTRY
from app.domain.local_time import get_local_date, resolve_wall_time
from app.domain.sync.records import IMPORTED_VERSION, Collection, derive_daily_id
from app.domain.units import round_half_up
from app.locales.queries import PHRASES
from app.schemas.base import RecordWrite
from app.schemas.cycle import CycleDayWrite
from app.schemas.entries import MealWrite, WaterWrite, WeightWrite, WorkoutWrite
from app.schemas.health_days import HealthDayWrite
from app.schemas.measurements import MeasurementWrite
from app.schemas.mood_days import MoodDayWrite
from app.services.entries.workout_values import build_workout_values
from app.services.imports.staging import TargetAccount

ID_NAMESPACE = UUID("6f0c1b52-8d3e-4a77-9c41-5e2a7b90d6f3")
"""The same for every account, so a row is recognised after Haru's export has moved its record."""
DEFAULT_TIME = time(12)
DEFAULT_WEIGHT_TIME = time(7)


class BuiltRecord(NamedTuple):
    collection: Collection
    id: UUID
    values: dict[str, Any]
    legacy_id: UUID | None = None
    """The id under which the account may already have the row: it derives from the user's id."""


class RecordBuilder:
    """Every id derives from the row, so a repeated row has the same id."""

    def __init__(self, account: TargetAccount, source: ImportSource, timezone: str) -> None:
        self._account = account
        self._source = source
        self._timezone = timezone
        self._latest_instant = account.now + MAX_FUTURE_OFFSET
        self._latest_date = get_local_date(self._latest_instant, timezone)
        self._entry_fields: dict[str, Any] = {
            "timezone": timezone,
            "source": EntrySource.IMPORT,
            "updated_at": IMPORTED_VERSION,
        }

    def is_in_future(self, record: ImportedRecord) -> bool:
        if record.date == self._latest_date and isinstance(record, ImportedEntry) and record.time:
            instant = resolve_wall_time(record.date, record.time, self._timezone)
            return instant > self._latest_instant
        return record.date > self._latest_date

    def build_records(self, row: ParsedRow) -> list[BuiltRecord]:
        """Raise `ValidationError` or `AppError` if a form would be rejected with these values."""
        match record := row.record:
            case ImportedMeal():
                return [self._build_entry(row, Collection.MEALS, self._build_meal(record))]
            case ImportedWorkout():
                return [self._build_entry(row, Collection.WORKOUTS, self._build_workout(record))]
            case ImportedWeight():
                return [self._build_entry(row, Collection.WEIGHTS, self._build_weight(record))]
            case ImportedWater():
                return [
                    self._build_entry(row, Collection.WATER, values, part_index)
                    for part_index, values in enumerate(self._build_water_parts(record))
                ]
            case ImportedMeasurement():
                return [self._build_day(record, Collection.MEASUREMENTS, MeasurementWrite)]
            case ImportedCycleDay():
                return [self._build_day(record, Collection.CYCLE_DAYS, CycleDayWrite)]
            case ImportedSymptoms():
                return [self._build_day(record, Collection.MOOD_DAYS, MoodDayWrite)]
            case ImportedSteps() | ImportedSleep():
                return [self._build_health_day(record)]

    def _build_entry(
        self, row: ParsedRow, collection: Collection, values: dict[str, Any], part_index: int = 0
    ) -> BuiltRecord:
        """The entry keeps the file's date, at whichever hour the user's day starts."""
        name = f"import:{self._source}:{row.key}:{part_index}"
        return BuiltRecord(
            collection,
            uuid5(ID_NAMESPACE, name),
            values | {"local_date": row.record.date},
            legacy_id=uuid5(self._account.user_id, name),
        )

    def _build_meal(self, meal: ImportedMeal) -> dict[str, Any]:
        """The meal has one item with the same values, so no scaling of items is needed."""
        name = self._get_meal_name(meal)
        nutrients = {field: getattr(meal, field) for field in Nutrition._fields}
        item = {"name": name, "grams": meal.grams, "nutrition_source": NutritionSource.STATED}
        default_time = USUAL_MEAL_TIMES[meal.meal_type or MealType.SNACK]
        meal_fields = {
            "eaten_at": self._resolve_time(meal.date, meal.time, default_time),
            "meal_type": meal.meal_type or infer_meal_type(meal.time or default_time),
            "description": name,
            "kcal": round_half_up(meal.kcal),
            "items": [item | nutrients],
        }
        return MealWrite.model_validate(nutrients | meal_fields | self._entry_fields).model_dump()

    def _get_meal_name(self, meal: ImportedMeal) -> str:
        """MyFitnessPal names a meal only by its type, which is translated for the account."""
        if meal.meal_type and find_meal_type_by_label(meal.name) == meal.meal_type:
            return PHRASES[meal.meal_type][self._account.locale]
        return meal.name

    def _build_workout(self, workout: ImportedWorkout) -> dict[str, Any]:
        workout_fields = {
            "at": self._resolve_time(workout.date, workout.time, DEFAULT_TIME),
            "activity": workout.name,
            "duration_min": workout.duration_min,
            "distance_km": workout.distance_km,
            "kcal_burned": workout.kcal_burned,
            "exercises": workout.exercises,
        }
        write = WorkoutWrite.model_validate(workout_fields | self._entry_fields)
        return build_workout_values(write, self._get_body_weight_kg(workout.date))

    def _build_weight(self, weight: ImportedWeight) -> dict[str, Any]:
        at = self._resolve_time(weight.date, weight.time, DEFAULT_WEIGHT_TIME)
        return WeightWrite(at=at, kg=weight.kg, **self._entry_fields).model_dump()

    def _build_water_parts(self, water: ImportedWater) -> list[dict[str, Any]]:
        """A day's total can exceed the bound of one entry."""
        at = self._resolve_time(water.date, None, DEFAULT_TIME)
        glass_count = convert_volume_to_glasses(water.ml, self._account.glass_ml)
        return [
            WaterWrite(
                at=at, glasses=min(remaining_count, MAX_GLASSES_PER_ENTRY), **self._entry_fields
            ).model_dump()
            for remaining_count in range(glass_count, 0, -MAX_GLASSES_PER_ENTRY)
        ]

    def _build_day(
        self, day: ImportedDay, collection: Collection, schema: type[RecordWrite]
    ) -> BuiltRecord:
        values = schema(**asdict(day), updated_at=IMPORTED_VERSION).model_dump()
        record_id = derive_daily_id(self._account.user_id, collection, day.date)
        return BuiltRecord(collection, record_id, values)

    def _build_health_day(self, day: ImportedSteps | ImportedSleep) -> BuiltRecord:
        """Each metric of a source counts as one more device, so it replaces no other reading."""
        name = f"import:{self._source}:{day.kind}"
        device_id, legacy_device_id = uuid5(ID_NAMESPACE, name), uuid5(self._account.user_id, name)
        write = HealthDayWrite(**asdict(day), device_id=device_id, updated_at=IMPORTED_VERSION)
        return BuiltRecord(
            Collection.HEALTH_DAYS,
            derive_daily_id(device_id, Collection.HEALTH_DAYS, day.date),
            write.model_dump(),
            legacy_id=derive_daily_id(legacy_device_id, Collection.HEALTH_DAYS, day.date),
        )

    def _resolve_time(self, day: date, stated_time: time | None, default_time: time) -> datetime:
        if stated_time is not None:
            return resolve_wall_time(day, stated_time, self._timezone)
        return min(resolve_wall_time(day, default_time, self._timezone), self._account.now)

    def _get_body_weight_kg(self, day: date) -> float:
        """Return the last weight up to `day`, or else the first one after it."""
        weights = self._account.weights
        if not weights:
            return DEFAULT_BODY_WEIGHT_KG
        _, kg = weights[max(0, bisect_right(weights, day, key=itemgetter(0)) - 1)]
        return kg
