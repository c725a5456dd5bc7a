"""What stats need besides day totals, in one statement: targets, goal weights and the streak."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Date, Integer, Select, bindparam, cast, func, select, true

from app.domain.targets import Targets
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.models.profiles import Profile
from app.models.users import DatedTargets, User
from app.services.context import UserContext
from app.services.day_totals import build_counted_filter

MAX_STREAK_DAYS = 365
"""Each day of a streak costs one index lookup, so the limit bounds the statement's cost."""

DEFAULT_TARGETS = Targets()

_TODAY = bindparam("today", type_=Date)
_START_DATE = bindparam("start_date", type_=Date)


@dataclass(frozen=True)
class StatsBasis:
    start_weight_kg: float | None
    goal_weight_kg: float | None
    streak_day_count: int
    targets_by_effective_date: dict[date, Targets]
    """Newest first."""

    def get_targets(self, day: date) -> Targets:
        for effective_date, targets in self.targets_by_effective_date.items():
            if effective_date <= day:
                return targets
        return DEFAULT_TARGETS


def _build_is_logged(day: ColumnElement[date]) -> ColumnElement[bool]:
    # COALESCE stops at the first match; EXISTS may be planned as a scan of all the user's rows.
    lookups = (
        select(true())
        .where(build_counted_filter(model), model.local_date == day)
        .limit(1)
        .scalar_subquery()
        for model in (MealEntry, WaterEntry, WeightEntry, WorkoutEntry, FastSession)
    )
    return func.coalesce(*lookups).is_not(None)


def _build_streak_day_count() -> ColumnElement[int]:
    """Count back from yesterday to the first gap, and add today only if it is logged."""
    offsets = (
        func.generate_series(1, MAX_STREAK_DAYS)
        .table_valued("days_ago", with_ordinality="position")
        .render_derived()
    )
    # Ordering by the ordinality needs no sort, so the lookups stop at the first gap.
    past_day_count = (
        select(offsets.c.days_ago - 1)
        .where(~_build_is_logged(_TODAY - offsets.c.days_ago))
        .order_by(offsets.c.position)
        .limit(1)
        .scalar_subquery()
    )
    today_count = cast(_build_is_logged(_TODAY), Integer)
    return func.coalesce(past_day_count + today_count, MAX_STREAK_DAYS)


def _build_basis_query() -> Select[Any]:
    """Select one row for each set of targets in force in the range, and at least one row."""
    first_effective_date = (
        select(func.coalesce(func.max(DatedTargets.effective_date), _START_DATE))
        .where(DatedTargets.user_id == bindparam("user_id"))
        .where(DatedTargets.effective_date <= _START_DATE)
        .correlate(None)
        .scalar_subquery()
    )
    is_in_force = DatedTargets.effective_date.between(first_effective_date, bindparam("end_date"))
    return (
        select(
            Profile.start_weight_kg,
            Profile.goal_weight_kg,
            _build_streak_day_count().label("streak_day_count"),
            DatedTargets.effective_date,
            DatedTargets.calorie_target,
            DatedTargets.water_target_glasses,
            DatedTargets.glass_ml,
        )
        .select_from(User)
        .outerjoin(Profile)
        .outerjoin(DatedTargets, (DatedTargets.user_id == User.id) & is_in_force)
        .where(User.id == bindparam("user_id"))
        .order_by(DatedTargets.effective_date.desc())
    )


_BASIS_QUERY = _build_basis_query()


async def load_stats_basis(context: UserContext, start_date: date, end_date: date) -> StatsBasis:
    parameters = {
        "user_id": context.user.id,
        "today": context.today,
        "start_date": start_date,
        "end_date": end_date,
    }
    rows = (await context.session.execute(_BASIS_QUERY, parameters)).all()
    return StatsBasis(
        start_weight_kg=rows[0].start_weight_kg,
        goal_weight_kg=rows[0].goal_weight_kg,
        streak_day_count=rows[0].streak_day_count,
        targets_by_effective_date={
            row.effective_date: Targets(row.calorie_target, row.water_target_glasses, row.glass_ml)
            for row in rows
            if row.effective_date
        },
    )
