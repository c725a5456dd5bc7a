"""Imported steps and sleep."""

from datetime import date

from app.domain.sync.records import compute_next_version
from app.schemas.health_days import HealthDayWrite
from app.services.context import UserContext
from app.services.entries.health_days import save_health_day
from dev.demo.timeline import create_random, list_past_dates


async def seed_health_days(context: UserContext) -> None:
    for day in list_past_dates(context):
        random = create_random("health", day)
        await _save_day(context, day, random.randint(4200, 12_500), random.randint(360, 480))
    await _save_day(context, context.today, steps=6240, sleep_min=440)


async def _save_day(context: UserContext, day: date, steps: int, sleep_min: int) -> None:
    version = compute_next_version(context.now)
    write = HealthDayWrite(date=day, steps=steps, sleep_min=sleep_min, updated_at=version)
    await save_health_day(context, write)
