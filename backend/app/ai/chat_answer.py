"""The model's answer to a chat message.

Amounts have no bounds here: the entry's own schema checks them, so that one impossible
value rejects one entry and not the whole answer.
"""

from typing import Annotated, Literal

from pydantic import Field

from app.ai.structured_output import AnswerModel
from app.domain.entries import MealType
from app.domain.limits import MAX_ENTRIES_PER_MESSAGE, MAX_MESSAGE_LENGTH
from app.domain.messages import ChipAction
from app.schemas.base import STORABLE_TEXT, Name

MAX_CHIP_COUNT = 3


class EntryAnswer(AnswerModel):
    kind: str
    confidence: float
    days_ago: int
    time: str | None


class MealItemAnswer(AnswerModel):
    name: str
    standard_name: str
    grams: float
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float


class MealAnswer(EntryAnswer):
    kind: Literal["meal"]
    meal_type: MealType | None
    items: list[MealItemAnswer]


class WorkoutAnswer(EntryAnswer):
    kind: Literal["workout"]
    name: str
    standard_name: str
    met: float
    minutes: float | None
    distance: float | None
    distance_unit: Literal["km", "m", "mi"] | None
    sets: int | None
    reps: int | None
    stated_kcal: int | None


class WaterAnswer(EntryAnswer):
    kind: Literal["water"]
    amount: float
    unit: Literal["glass", "ml", "l", "fl_oz"]


class WeightAnswer(EntryAnswer):
    kind: Literal["weight"]
    amount: float
    unit: Literal["kg", "lb"]


AnyEntryAnswer = MealAnswer | WorkoutAnswer | WaterAnswer | WeightAnswer


class ChatAnswer(AnswerModel):
    entries: list[AnyEntryAnswer] = Field(max_length=MAX_ENTRIES_PER_MESSAGE)
    reply: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), STORABLE_TEXT]
    suggestions: list[Name] = Field(max_length=MAX_CHIP_COUNT)
    actions: list[ChipAction] = Field(max_length=MAX_CHIP_COUNT)
