"""Creates a promise."""

from typing import Any, Literal
from uuid import uuid4

from app.ai.chat_fields import AnswerPart, Day, Text
from app.domain.chat.stated_days import WEEKDAY_NAMES, resolve_stated_day
from app.domain.chat.stated_times import parse_wall_time
from app.domain.habits.promises import Mission
from app.domain.sync.records import Collection, compute_next_version
from app.schemas.messages import AnyCard
from app.schemas.promises import EVERY_WEEKDAY, PromiseWrite
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.promises import save_promise

PROMPT = """\
promise: name, time, [repeat, per_week, mission, alarm, day]. Only when asked for a reminder (ask
for its time) or a habit (time: any). repeat: a list of daily, weekdays, weekends or weekday names;
omit it for once. mission: none, phrase, math or photo. alarm: false for no alarm."""

ANY_TIME = "any"
DEFAULT_FIELDS: dict[str, Any] = {"repeat_days": [], "time": "09:00"}
"""A promise without a time still stores one, which its editor offers."""

Repeat = Literal[
    "monday",
    "tuesday",
    "wednesday",
    "thursday",
    "friday",
    "saturday",
    "sunday",
    "daily",
    "weekdays",
    "weekends",
]
ISO_WEEKDAYS_BY_REPEAT = {
    **{name: [number] for number, name in enumerate(WEEKDAY_NAMES, start=1)},
    "daily": list(EVERY_WEEKDAY),
    "weekdays": [1, 2, 3, 4, 5],
    "weekends": [6, 7],
}


class PromiseOptions(AnswerPart):
    repeat: list[Repeat] | None = None
    per_week: int | None = None
    mission: Mission | None = None
    alarm: bool | None = None


class PromiseOperation(PromiseOptions, Operation):
    action: Literal["promise"]
    name: Text
    time: Text
    day: Day | None = None

    def get_title(self) -> str:
        return self.name


async def apply_operation(turn: ChatTurnContext, operation: PromiseOperation) -> list[AnyCard]:
    fields = build_schedule_fields(turn, operation, operation.day, operation.time)
    version = compute_next_version(turn.context.now)
    write = PromiseWrite(updated_at=version, title=operation.name, **DEFAULT_FIELDS | fields)
    return [build_created_card(await save_promise(turn.context, uuid4(), write))]


def build_schedule_fields(
    turn: ChatTurnContext, options: PromiseOptions, day: Day | None, time: str | None
) -> dict[str, Any]:
    """Return the write fields of the stated values only."""
    fields = options.model_dump(include={"mission", "alarm"}, exclude_none=True)
    if time and time.casefold().startswith(ANY_TIME):
        fields["is_any_time"] = True
    elif time:
        fields["is_any_time"] = False
        fields["time"] = f"{parse_wall_time(time, turn.user_state.written_at):%H:%M}"
    if day is not None:
        fields["start_date"] = resolve_stated_day(day, turn.calendar_date, is_upcoming=True)
    if options.repeat is not None:
        weekdays = {number for name in options.repeat for number in ISO_WEEKDAYS_BY_REPEAT[name]}
        fields |= {"repeat_days": sorted(weekdays), "times_per_week": None}
    if options.per_week == len(EVERY_WEEKDAY):
        fields |= {"repeat_days": list(EVERY_WEEKDAY), "times_per_week": None}
    elif options.per_week:
        fields["times_per_week"] = options.per_week
    return fields


DEFINITION = OperationDefinition(PromiseOperation, PROMPT, apply_operation, Collection.PROMISES)
