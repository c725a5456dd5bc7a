"""The model's answer to a chat message.

Amounts have no bounds here: the record's own schema checks them, so that one impossible
value rejects one entry and not the whole answer.
"""

from typing import Annotated, Literal

from pydantic import Field

from app.ai.structured_output import AnswerModel
from app.domain.chat.messages import ChipAction
from app.domain.entries.entries import MealType
from app.domain.habits.cycle import Flow
from app.domain.habits.fasting import FastPlan
from app.domain.habits.promises import Mission
from app.domain.limits import MAX_ENTRIES_PER_MESSAGE, MAX_MESSAGE_LENGTH
from app.domain.preferences import Locale
from app.schemas.base import STORABLE_TEXT, Name

MAX_CHIP_COUNT = 3
MAX_FACTS_PER_MESSAGE = 3
MAX_CORRECTIONS_PER_MESSAGE = 6

Text = Annotated[str, STORABLE_TEXT]
EnergyUnit = Literal["kcal", "kj", "kcal_per_100g", "kj_per_100g"]
DistanceUnit = Literal["km", "m", "mi"]
WaterUnit = Literal["glass", "ml", "l", "fl_oz"]
WeightUnit = Literal["kg", "lb"]
CorrectionUnit = Literal["g", "kcal", "kj", "min", "reps", DistanceUnit, WaterUnit, WeightUnit]


class TimedAnswer(AnswerModel):
    kind: str
    days_ago: int
    time: str | None


class EntryAnswer(TimedAnswer):
    confidence: float


class MealItemAnswer(AnswerModel):
    name: Text
    standard_name: Text
    grams: float
    is_amount_stated: bool
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    sugar_g: float
    are_macros_stated: bool
    stated_energy: float | None
    stated_unit: EnergyUnit | None


class MealAnswer(EntryAnswer):
    kind: Literal["meal"]
    meal_type: MealType | None
    items: list[MealItemAnswer]


class WorkoutAnswer(EntryAnswer):
    kind: Literal["workout"]
    name: Text
    standard_name: Text
    met: float
    minutes: float | None
    distance: float | None
    distance_unit: DistanceUnit | None
    sets: int | None
    reps: int | None
    stated_kcal: float | None


class WaterAnswer(EntryAnswer):
    kind: Literal["water"]
    amount: float
    unit: WaterUnit


class WeightAnswer(EntryAnswer):
    kind: Literal["weight"]
    amount: float
    unit: WeightUnit


class FastAnswer(TimedAnswer):
    kind: Literal["fast_start", "fast_end"]
    plan: FastPlan | None
    hours: float | None
    """The stated duration of a finished fast."""


class PeriodAnswer(AnswerModel):
    kind: Literal["period"]
    days_ago: int
    flow: Flow


class PromiseAnswer(AnswerModel):
    kind: Literal["promise"]
    title: Text
    time: str
    repeat_days: list[int]
    days_ahead: int | None
    mission: Mission


AnyEntryAnswer = (
    MealAnswer
    | WorkoutAnswer
    | WaterAnswer
    | WeightAnswer
    | FastAnswer
    | PeriodAnswer
    | PromiseAnswer
)


class CorrectionAnswer(AnswerModel):
    """A change to one of the context's recent entries. A null field keeps the stored value."""

    entry_index: int
    item_index: int | None
    amount: float | None
    unit: CorrectionUnit | None
    days_ago: int | None
    time: str | None
    meal_type: MealType | None


class FactAnswer(AnswerModel):
    fact: Text
    replaces_index: int | None


class ChatAnswer(AnswerModel):
    language: Locale
    entries: list[AnyEntryAnswer] = Field(max_length=MAX_ENTRIES_PER_MESSAGE)
    corrections: list[CorrectionAnswer] = Field(max_length=MAX_CORRECTIONS_PER_MESSAGE)
    deletions: list[int] = Field(max_length=MAX_CORRECTIONS_PER_MESSAGE)
    facts: list[FactAnswer] = Field(max_length=MAX_FACTS_PER_MESSAGE)
    reply: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), STORABLE_TEXT]
    suggestions: list[Name] = Field(max_length=MAX_CHIP_COUNT)
    actions: list[ChipAction] = Field(max_length=MAX_CHIP_COUNT)
