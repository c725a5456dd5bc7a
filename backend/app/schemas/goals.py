from uuid import UUID

from pydantic import Field

from app.domain.goals import GoalMetric, GoalState
from app.schemas.base import LocalDate, Name, RecordRead, RecordWrite


class GoalWrite(RecordWrite):
    set_id: UUID
    title: Name
    metric: GoalMetric
    target: float = Field(ge=0, le=100_000)
    start_date: LocalDate
    state: GoalState = GoalState.ACTIVE


class GoalRead(RecordRead, GoalWrite):
    pass


class GoalCheckInWrite(RecordWrite):
    goal_id: UUID
    date: LocalDate
    met: bool


class GoalCheckInRead(RecordRead, GoalCheckInWrite):
    pass
