"""Logs how the user feels on one day."""

from functools import partial
from typing import Any, Literal

from app.ai.chat_fields import AnswerPart, Day, LongText
from app.domain.entries.mood import Mood, Symptom
from app.domain.sync.records import Collection
from app.schemas.messages import AnyCard
from app.schemas.mood_days import MoodDayRead
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.daily import save_daily_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
mood: [feeling, symptoms, note, day]. When they say how they feel. feeling: awful, low, okay, good
or great. symptoms: a list of tired, headache, cramps, bloated, sore, stressed, cravings, nausea,
poor_sleep, energetic; amend removes them."""


class MoodValues(AnswerPart):
    feeling: Mood | None = None
    symptoms: list[Symptom] | None = None
    note: LongText | None = None


class MoodOperation(MoodValues, Operation):
    action: Literal["mood"]
    day: Day | None = None


async def apply_operation(turn: ChatTurnContext, operation: MoodOperation) -> list[AnyCard]:
    day = turn.resolve_day(operation.day)
    build_fields = partial(_build_added_fields, operation)
    return [await save_daily_fields(turn, Collection.MOOD_DAYS, day, build_fields)]


def build_mood_fields(
    values: MoodValues, stored: MoodDayRead | None, removed_names: list[str] | None = None
) -> dict[str, Any]:
    """The stated symptoms join the stored ones, without those in `removed_names`."""
    fields: dict[str, Any] = {"mood": values.feeling, "note": values.note}
    fields = {name: value for name, value in fields.items() if value}
    if values.symptoms or removed_names:
        removed = {name.lower().replace(" ", "_") for name in removed_names or []}
        symptoms = {*(stored.symptoms if stored else []), *(values.symptoms or [])} - removed
        fields["symptoms"] = [symptom for symptom in Symptom if symptom in symptoms]
    return fields


def _build_added_fields(values: MoodValues, stored: MoodDayRead | None) -> dict[str, Any]:
    """A second note of one day follows the first."""
    fields = build_mood_fields(values, stored)
    if values.note and stored and stored.note:
        is_repeated = values.note in stored.note
        fields["note"] = stored.note if is_repeated else f"{stored.note}\n{values.note}"
    return fields


DEFINITION = OperationDefinition(MoodOperation, PROMPT, apply_operation, Collection.MOOD_DAYS)
