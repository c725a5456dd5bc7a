from uuid import UUID

from pydantic import Field

from app.domain.goals.goal_proposals import GoalAdjustment
from app.domain.goals.goals import GoalMetric, GoalState
from app.schemas.base import LocalDate, Name, RecordRead, RecordWrite, Schema


class GoalFields(Schema):
    title: str
    metric: GoalMetric
    target: float


class GoalWrite(RecordWrite, GoalFields):
    set_id: UUID | None = None
    """Goals that are accepted together share it. Defaults to the open set, or else a new one."""
    title: Name
    """Replaced for a measurable goal, whose title follows from its target."""
    target: float = Field(ge=0, le=100_000)


class PastTarget(Schema):
    target: float
    end_date: LocalDate
    """The last date on which this target applied."""


class GoalRead(RecordRead, GoalFields):
    set_id: UUID
    start_date: LocalDate
    """The local date on which the set was accepted, or the day after the previous set's day 7."""
    state: GoalState
    """`active` or `closed`. `GET /goals/progress` derives `recap_due` from the date."""
    met_days: list[int]
    """The day numbers, from 1 to 7, on which the goal was met. Empty until it is closed."""
    past_targets: list[PastTarget]
    """Oldest first. A date has the first one that has not ended, or else `target`."""
    is_provisional: bool
    """True for a closed goal through day 8, while entries and check-ins still change `metDays`."""


class GoalCheckInFields(Schema):
    goal_id: UUID
    date: LocalDate
    met: bool


class GoalCheckInWrite(RecordWrite, GoalCheckInFields):
    pass


class GoalCheckInRead(RecordRead, GoalCheckInFields):
    pass


class GoalDay(Schema):
    date: LocalDate
    value: float | None
    """The day's total of the goal's metric. Null without entries and for a manual goal."""
    target: float
    is_target_reached: bool
    met: bool
    """The user's check-in if there is one, and otherwise `isTargetReached`."""


class GoalProgress(Schema):
    id: UUID
    title: str
    metric: GoalMetric
    target: float
    met_day_count: int
    days: list[GoalDay]
    """From day 1 to `dayNumber`."""


class GoalWeek(Schema):
    set_id: UUID
    start_date: LocalDate
    day_number: int
    """0 before `startDate`, then from 1 to 7. It remains 7 until the set is closed."""
    state: GoalState
    goals: list[GoalProgress]


class TargetRangeRead(Schema):
    minimum: int
    maximum: int
    step: int
    display_unit_size: int
    """The title shows the target divided by this."""


class GoalProposal(Schema):
    title: str
    metric: GoalMetric
    target: float
    target_range: TargetRangeRead | None = None
    adjustment: GoalAdjustment | None = None
    """Null for a goal that the previous week did not have."""


class GoalProposals(Schema):
    proposals: list[GoalProposal]
    """The goals of one set; never empty."""
    catalog: list[GoalProposal]
    """Every goal that this user can add, at its starting level."""
