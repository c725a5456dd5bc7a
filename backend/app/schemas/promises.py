from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from app.domain.habits.promises import MAX_TIMES_PER_WEEK, Mission
from app.schemas.base import Instant, LocalDate, Name, RecordRead, RecordWrite, Schema, WallTime

EVERY_WEEKDAY = (1, 2, 3, 4, 5, 6, 7)

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
WeekdaySet = Annotated[
    list[IsoWeekday], Field(max_length=7), AfterValidator(lambda weekdays: sorted(set(weekdays)))
]


class PromiseFields(Schema):
    title: str
    time: str
    is_any_time: bool = False
    """If true, `time` has no effect and `alarm` is stored as false."""
    repeat_days: list[int]
    times_per_week: int | None = None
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
    times_per_week: Annotated[int, Field(ge=1, le=MAX_TIMES_PER_WEEK)] | None = None
    """If set, any dates of a week count, and `repeatDays` is stored as every weekday."""
    start_date: LocalDate | None = None
    """The first date on which the promise is due. Defaults to the next occurrence of `time`."""

    @model_validator(mode="after")
    def normalize_schedule(self) -> Self:
        if self.is_any_time:
            self.alarm = False
        if self.times_per_week:
            self.repeat_days = list(EVERY_WEEKDAY)
        return self


class PastSchedule(Schema):
    repeat_days: list[int]
    start_date: LocalDate
    active: bool
    times_per_week: int | None = None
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
    is_rest: bool = False
    """A rest day keeps the streak without adding to it."""


class PromiseCheckWrite(RecordWrite, PromiseCheckFields):
    @model_validator(mode="after")
    def clear_rest_if_done(self) -> Self:
        """A date that is done is not a rest day."""
        if self.done_at:
            self.is_rest = False
        return self


class PromiseCheckRead(RecordRead, PromiseCheckFields):
    streak: int
    """The streak as of `date`, in weeks for a weekly promise; 0 unless done or a rest day."""
