"""Targets by effective date, so that a change never alters a past day's result."""

from dataclasses import asdict, dataclass
from datetime import date
from typing import Any

from sqlalchemy import Row, bindparam, delete

from app.domain.account.targets import Targets
from app.models.users import DatedTargets
from app.services.context import UserContext
from app.services.goals.goal_targets import align_water_goal
from app.services.prebuilt_queries import fetch_user_rows, prebuild_user_query
from app.services.sync.records import advance_revision

_HISTORY_QUERY = (
    prebuild_user_query(DatedTargets)
    .where(DatedTargets.effective_date <= bindparam("end_date"))
    .order_by(DatedTargets.effective_date.desc())
)
_LATEST_QUERY = _HISTORY_QUERY.limit(1)


@dataclass(frozen=True)
class TargetHistory:
    targets_by_effective_date: dict[date, Targets]
    """Newest first."""
    initial_targets: Targets
    """For the days before the oldest effective date, such as imported ones."""

    def get_targets(self, day: date) -> Targets:
        for effective_date, targets in self.targets_by_effective_date.items():
            if effective_date <= day:
                return targets
        return self.initial_targets


async def load_target_history(context: UserContext, end_date: date) -> TargetHistory:
    """Return the targets of every day up to `end_date`."""
    sign_up_date = context.sign_up_date
    rows = await fetch_user_rows(context, _HISTORY_QUERY, end_date=max(end_date, sign_up_date))
    # An account that set its first targets after `sign_up_date` had the defaults until then.
    has_initial_targets = rows and rows[-1].effective_date <= sign_up_date
    return TargetHistory(
        {row.effective_date: _convert_row(row) for row in rows},
        initial_targets=_convert_row(rows[-1]) if has_initial_targets else Targets(),
    )


async def get_targets(context: UserContext, day: date) -> Targets:
    rows = await fetch_user_rows(context, _LATEST_QUERY, end_date=day)
    return _convert_row(rows[0]) if rows else Targets()


async def update_targets(context: UserContext, **changes: int | None) -> None:
    """Make the newest targets, with `changes` to their fields, effective from today."""
    await advance_revision(context)
    targets = (await get_targets(context, date.max)).apply_changes(changes)
    # Travel to an earlier time zone can leave a row that is dated tomorrow.
    await context.session.execute(
        delete(DatedTargets).where(
            DatedTargets.user_id == context.user.id, DatedTargets.effective_date > context.today
        )
    )
    await context.session.merge(
        DatedTargets(user_id=context.user.id, effective_date=context.today, **asdict(targets))
    )
    if "water_target_glasses" in changes:
        await align_water_goal(context, targets.water_target_glasses)


def _convert_row(row: Row[*tuple[Any, ...]]) -> Targets:
    return Targets(
        row.calorie_target,
        row.water_target_glasses,
        row.glass_ml,
        row.protein_target_g,
        row.fat_target_g,
    )
