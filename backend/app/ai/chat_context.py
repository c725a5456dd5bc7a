"""The user data in the chat prompt. It contains indexes, and never a user id or a record id."""

from typing import Literal

from pydantic import BaseModel, Field

from app.domain.habits.fasting import FastPlan
from app.domain.preferences import CoachTone, Locale, Sex, Units


class ProfileContext(BaseModel):
    sex: Sex
    age: int
    height_cm: int | None = None
    goal_weight_kg: float | None = None
    preferences: list[str]


class DayContext(BaseModel):
    """The values of a hidden topic are None, here and in the other summaries."""

    kcal_in: int | None = 0
    protein_g: int | None = 0
    glasses: int | None = 0
    workout_min: int | None = 0
    steps: int | None = None
    sleep_min: int | None = None


class TodayContext(DayContext):
    kcal_target: int | None = None
    glasses_target: int | None = None


class WeekContext(BaseModel):
    """Today and the 6 days before. An average excludes the days without that metric."""

    logged_days: int = 0
    workouts: int | None = 0
    workout_min: int | None = 0
    average_kcal_in: int | None = None
    average_glasses: int | None = None
    weight_change_kg: float | None = None


class FastContext(BaseModel):
    plan: FastPlan
    elapsed_hours: float


class GoalContext(BaseModel):
    title: str
    days_elapsed: int
    days_met: int


class ItemContext(BaseModel):
    name: str
    grams: int | None = None


class SavedFoodContext(BaseModel):
    name: str
    brand: str | None = None


class EntryContext(BaseModel):
    index: int
    kind: str
    summary: str
    day: str | None = None
    is_draft: bool | None = None
    items: list[ItemContext] | None = None


class MessageContext(BaseModel):
    role: Literal["user", "haru"]
    text: str


class ChatContext(BaseModel):
    local_time: str
    locale: Locale
    tone: CoachTone = CoachTone.WARM
    units: Units
    may_recommend: bool
    never_mention: list[str] | None = None
    """The topics that the user hides."""
    today: TodayContext
    week: WeekContext | None = None
    yesterday: DayContext | None = None
    """None if yesterday has no entry."""
    profile: ProfileContext | None = None
    weight_kg: float | None = None
    active_fast: FastContext | None = None
    goals: list[GoalContext] = []
    promises: list[str] = []
    saved_foods: list[SavedFoodContext] = []
    """Those that the message seems to mention."""
    recent_entries: list[EntryContext] = []
    """Ordered by last change, newest first."""
    memories: dict[int, str] = {}
    """Facts by index. The pinned ones are first."""
    pinned_memory_count: int = Field(default=0, exclude=True)
    conversation: list[MessageContext] = []
    """Oldest first. As messages of their own, plain replies would be examples of a wrong format."""
