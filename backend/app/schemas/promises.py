from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.domain.habits.promises import Mission
from app.schemas.base import Instant, LocalDate, Name, RecordRead, RecordWrite, WallTime

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
WeekdaySet = Annotated[
    list[IsoWeekday], Field(max_length=7), AfterValidator(lambda weekdays: sorted(set(weekdays)))
]


class PromiseWrite(RecordWrite):
    title: Name
    time: WallTime
    repeat_days: WeekdaySet
    """ISO weekdays. Empty means once, on `startDate`."""
    start_date: LocalDate | None = None
    """The first date on which the promise is due. Defaults to the next occurrence of `time`."""
    alarm: bool = True
    mission: Mission = Mission.NONE
    active: bool = True
    goal_id: UUID | None = None
    """The goal that this promise is the reminder of."""


class PromiseRead(RecordRead, PromiseWrite):
    start_date: LocalDate


class PromiseCheckWrite(RecordWrite):
    promise_id: UUID
    date: LocalDate
    done_at: Instant | None


class PromiseCheckRead(RecordRead, PromiseCheckWrite):
    streak: int
    """The number of consecutive due dates that were done, up to this one; 0 if it is not done."""
