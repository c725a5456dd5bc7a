"""What stats need besides day totals, in one statement: dated targets and goal weights."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import Date, Executable, bindparam, func, select

from app.domain.account.targets import Targets
from app.models.profiles import Profile
from app.models.users import DatedTargets, User
from app.services.context import UserContext

DEFAULT_TARGETS = Targets()

_START_DATE = bindparam("start_date", type_=Date)


@dataclass(frozen=True)
class TargetHistory:
    start_weight_kg: float | None
    goal_weight_kg: float | None
    targets_by_effective_date: dict[date, Targets]
    """Newest first."""

    def get_targets(self, day: date) -> Targets:
        for effective_date, targets in self.targets_by_effective_date.items():
            if effective_date <= day:
                return targets
        return DEFAULT_TARGETS


def _build_basis_query() -> Executable:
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


async def load_target_history(
    context: UserContext, start_date: date, end_date: date
) -> TargetHistory:
    parameters = {
        "user_id": context.user.id,
        "start_date": start_date,
        "end_date": end_date,
    }
    rows = (await context.session.execute(_BASIS_QUERY, parameters)).all()
    return TargetHistory(
        start_weight_kg=rows[0].start_weight_kg,
        goal_weight_kg=rows[0].goal_weight_kg,
        targets_by_effective_date={
            row.effective_date: Targets(row.calorie_target, row.water_target_glasses, row.glass_ml)
            for row in rows
            if row.effective_date
        },
    )
