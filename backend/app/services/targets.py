"""Targets by effective date, so that a change never alters a past day's result."""

from dataclasses import asdict
from datetime import date

from sqlalchemy import bindparam, select

from app.domain.targets import Targets
from app.models.users import DatedTargets
from app.services.context import UserContext
from app.services.records import advance_revision

_TARGETS_QUERY = (
    select(DatedTargets.calorie_target, DatedTargets.water_target_glasses, DatedTargets.glass_ml)
    .where(
        DatedTargets.user_id == bindparam("user_id"),
        DatedTargets.effective_date <= bindparam("day"),
    )
    .order_by(DatedTargets.effective_date.desc())
    .limit(1)
)


async def get_targets(context: UserContext, day: date) -> Targets:
    result = await context.session.execute(_TARGETS_QUERY, {"user_id": context.user.id, "day": day})
    row = result.mappings().first()
    return Targets(**row) if row else Targets()


async def save_targets(context: UserContext, targets: Targets) -> None:
    """Put `targets` in force from today."""
    await advance_revision(context)
    await context.session.merge(
        DatedTargets(user_id=context.user.id, effective_date=context.today, **asdict(targets))
    )
