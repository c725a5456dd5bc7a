"""The cards of a recap and of a report. Both show the current state of their records."""

from typing import Literal
from uuid import UUID

from app.domain.sync.records import Collection
from app.schemas.cards import Card


class RecapCard(Card):
    kind: Literal["recap"] = "recap"
    goal_ids: list[UUID]
    previous_best_met_count: int | None
    """The most met days, summed over its goals, of any earlier set. Null for the first set."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        return [(Collection.GOALS, goal_id) for goal_id in self.goal_ids]


class ReportCard(Card):
    kind: Literal["report"] = "report"
    report_id: UUID

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        return [(Collection.REPORTS, self.report_id)]
