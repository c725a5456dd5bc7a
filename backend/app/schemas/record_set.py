from pydantic import Field

from app.schemas.base import Schema
from app.schemas.cycle import CycleDayRead
from app.schemas.entries import MealRead, WaterRead, WeightRead, WorkoutRead
from app.schemas.fasts import FastRead
from app.schemas.goals import GoalCheckInRead, GoalRead
from app.schemas.health_days import HealthDayRead
from app.schemas.measurements import MeasurementRead
from app.schemas.memories import MemoryRead
from app.schemas.messages import MessageRead
from app.schemas.mood_days import MoodDayRead
from app.schemas.promises import PromiseCheckRead, PromiseRead
from app.schemas.reports import ReportRead
from app.schemas.saved_foods import SavedFoodRead


class RecordSet(Schema):
    """Records by collection. The app merges any record set into its local copy."""

    meals: list[MealRead] = Field(default_factory=list)
    workouts: list[WorkoutRead] = Field(default_factory=list)
    water: list[WaterRead] = Field(default_factory=list)
    weights: list[WeightRead] = Field(default_factory=list)
    fasts: list[FastRead] = Field(default_factory=list)
    cycle_days: list[CycleDayRead] = Field(default_factory=list)
    mood_days: list[MoodDayRead] = Field(default_factory=list)
    measurements: list[MeasurementRead] = Field(default_factory=list)
    promises: list[PromiseRead] = Field(default_factory=list)
    promise_checks: list[PromiseCheckRead] = Field(default_factory=list)
    goals: list[GoalRead] = Field(default_factory=list)
    goal_check_ins: list[GoalCheckInRead] = Field(default_factory=list)
    messages: list[MessageRead] = Field(default_factory=list)
    memories: list[MemoryRead] = Field(default_factory=list)
    saved_foods: list[SavedFoodRead] = Field(default_factory=list)
    reports: list[ReportRead] = Field(default_factory=list)
    health_days: list[HealthDayRead] = Field(default_factory=list)
