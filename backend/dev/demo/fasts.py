"""Overnight fasts that fit between the demo's dinners and breakfasts."""

from datetime import date, time, timedelta
from uuid import uuid4

from app.domain.habits.fasting import FastPlan
from app.domain.local_time import resolve_wall_time
from app.schemas.fasts import FastWrite
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import update_profile
from app.services.context import UserContext
from app.services.habits.fasts import save_fast
from dev.demo.timeline import build_write_fields, create_random, is_logged_date, list_past_dates

PLAN = FastPlan.HOURS_12
FASTING_DAY_COUNT = 60


async def seed_fasts(context: UserContext) -> None:
    await update_profile(context, ProfilePatch(fasting_plan=PLAN, fasting_note_accepted=True))
    for day in list_past_dates(context)[-FASTING_DAY_COUNT:]:
        is_end_logged = is_logged_date(context, day + timedelta(days=1))
        if is_end_logged and create_random("fasting day", day).random() < 0.8:
            await _seed_fast(context, day)
    await _seed_fast(context, context.today)


async def _seed_fast(context: UserContext, day: date) -> None:
    """Save the fast that starts on the evening of `day`, in its state at `context.now`."""
    random = create_random("fast", day)
    start_at = resolve_wall_time(day, time(19, random.randrange(20)), context.user.timezone)
    end_at = start_at + timedelta(hours=PLAN.fasting_hours, minutes=random.randint(-10, 40))
    if start_at <= context.now:
        write = FastWrite(
            plan=PLAN,
            start_at=start_at,
            end_at=end_at if end_at <= context.now else None,
            **build_write_fields(context),
        )
        await save_fast(context, uuid4(), write)
