from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.domain.habits.promises import Mission
from app.schemas.base import Instant, LocalDate, Name, RecordRead, RecordWrite, Schema, WallTime

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
WeekdaySet = Annotated[
    list[IsoWeekday], Field(max_length=7), AfterValidator(lambda weekdays: sorted(set(weekdays)))
]


class PromiseFields(Schema):
    title: str
    time: str
    repeat_days: list[int]
    alarm: bool = True
    mission: Mission = Mission.NONE
    active: bool = True
    goal_id: UUID | None = None
    """The goal that this promise is the reminder of."""


class PromiseWrite(RecordWrite, PromiseFields):
    title: Name
    time: WallTime
    repeat_days: WeekdaySet
    """ISO weekdays. Empty means once, on `startDate`."""
    start_date: LocalDate | None = None
    """The first date on which the promise is due. Defaults to the next occurrence of `time`."""


class PastSchedule(Schema):
    repeat_days: list[int]
    start_date: LocalDate
    active: bool
    end_date: LocalDate
    """The last date on which this schedule applied."""


class PromiseRead(RecordRead, PromiseFields):
    start_date: LocalDate
    past_schedules: list[PastSchedule]
    """Oldest first. A date follows the first one that has not ended, or else the promise."""
    alarm_changed_at: Instant | None
    """An alarm that was due before this instant does not ring."""


class PromiseCheckFields(Schema):
    promise_id: UUID
    date: LocalDate
    done_at: Instant | None


class PromiseCheckWrite(RecordWrite, PromiseCheckFields):
    pass


class PromiseCheckRead(RecordRead, PromiseCheckFields):
    streak: int
    """The number of consecutive due dates that were done, up to this one; 0 if it is not done."""
