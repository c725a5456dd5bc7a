"""Weigh-ins and runs from Apple Health. A weigh-in that was also typed counts once."""

from datetime import date, time, timedelta
from uuid import uuid4

from app.domain.entries.entries import EntrySource
from app.schemas.health_samples import HealthSampleBatch, WeightSample, WorkoutSample
from app.services.context import UserContext
from app.services.health_samples.reconciliation import import_samples
from dev.demo.entries import compute_trend_kg
from dev.demo.timeline import backdate_context, create_random, is_logged_date, list_past_dates

READ_DAY_COUNT = 30
RUN_INTERVAL_DAYS = 6


async def seed_health_samples(context: UserContext) -> None:
    read_dates = list_past_dates(context)[-READ_DAY_COUNT:]
    dates = [day for day in read_dates if is_logged_date(context, day)]
    batch = HealthSampleBatch(
        device_id=uuid4(),
        source=EntrySource.APPLE_HEALTH,
        start_at=backdate_context(context, read_dates[0], time.min).now,
        weights=[_build_weigh_in(context, day) for day in dates],
        workouts=[_build_run(context, day) for day in dates[::-RUN_INTERVAL_DAYS]],
    )
    await import_samples(context, batch)


def _build_weigh_in(context: UserContext, day: date) -> WeightSample:
    at = backdate_context(context, day, time(7, 5)).now
    return WeightSample(id=f"weight-{day}", at=at, kg=round(compute_trend_kg(context, day), 1))


def _build_run(context: UserContext, day: date) -> WorkoutSample:
    random = create_random("run", day)
    at = backdate_context(context, day, time(5, 50)).now
    duration_min = random.randint(28, 45)
    return WorkoutSample(
        id=f"run-{day}",
        at=at,
        end_at=at + timedelta(minutes=duration_min),
        duration_min=duration_min,
        activity_id="running",
        distance_km=duration_min / random.uniform(6, 6.6),
    )
