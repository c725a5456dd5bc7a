"""Targets by effective date, so that a change never alters a past day's result."""

from dataclasses import asdict, replace
from datetime import date

from sqlalchemy import bindparam, delete, select

from app.domain.account.targets import Targets
from app.models.users import DatedTargets
from app.services.context import UserContext
from app.services.sync.records import advance_revision

TARGETS_QUERY = (
    select(DatedTargets.calorie_target, DatedTargets.water_target_glasses, DatedTargets.glass_ml)
    .where(
        DatedTargets.user_id == bindparam("user_id"),
        DatedTargets.effective_date <= bindparam("day"),
    )
    .order_by(DatedTargets.effective_date.desc())
    .limit(1)
)


async def get_targets(context: UserContext, day: date) -> Targets:
    result = await context.session.execute(TARGETS_QUERY, {"user_id": context.user.id, "day": day})
    row = result.mappings().first()
    return Targets(**row) if row else Targets()


async def update_targets(context: UserContext, **changes: int) -> None:
    """Put the newest targets, with `changes` to their fields, in force from today."""
    await advance_revision(context)
    targets = replace(await get_targets(context, date.max), **changes)
    # Travel to an earlier time zone can leave a row that is dated tomorrow.
    await context.session.execute(
        delete(DatedTargets).where(
            DatedTargets.user_id == context.user.id, DatedTargets.effective_date > context.today
        )
    )
    await context.session.merge(
        DatedTargets(user_id=context.user.id, effective_date=context.today, **asdict(targets))
    )
