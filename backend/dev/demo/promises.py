"""Promises with streaks, one of them longer than the 30 days that a device stores."""

from dataclasses import dataclass
from datetime import time, timedelta
from uuid import UUID, uuid4

from app.domain.habits.promises import Mission
from app.domain.local_time import resolve_wall_time
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.schemas.promises import PromiseCheckWrite, PromiseWrite
from app.services.context import UserContext
from app.services.habits.promise_checks import save_promise_check
from app.services.habits.promises import save_promise

PROMISE_AGE_DAYS = 33


@dataclass(frozen=True)
class DemoPromise:
    titles: dict[str, str]
    time: str
    streak_day_count: int
    repeat_days: tuple[int, ...] = (1, 2, 3, 4, 5, 6, 7)
    """For a weekly promise, the weekdays on which it was done."""
    mission: Mission = Mission.NONE
    is_any_time: bool = False
    times_per_week: int | None = None
    rest_days_ago: int | None = None


DEMO_PROMISES = [
    DemoPromise(
        {
            "en": "Out of bed at 7",
            "es": "Levantarme a las 7",
            "ko": "7시에 일어나기",
            "ja": "7時に起きる",
        },
        time="07:00",
        streak_day_count=PROMISE_AGE_DAYS,
        mission=Mission.MATH,
    ),
    DemoPromise(
        {
            "en": "Walk after lunch",
            "es": "Pasear después de comer",
            "ko": "점심 먹고 산책",
            "ja": "昼食後に散歩",
        },
        time="12:30",
        streak_day_count=9,
        rest_days_ago=4,
    ),
    DemoPromise(
        {"en": "Evening swim", "es": "Nadar por la tarde", "ko": "저녁 수영", "ja": "夕方に水泳"},
        time="18:30",
        streak_day_count=28,
        repeat_days=(2, 4),
        is_any_time=True,
        times_per_week=2,
    ),
    DemoPromise(
        {
            "en": "Stretch before bed",
            "es": "Estirar antes de dormir",
            "ko": "자기 전에 스트레칭",
            "ja": "寝る前にストレッチ",
        },
        time="22:30",
        streak_day_count=2,
    ),
]


async def seed_promises(context: UserContext) -> None:
    for demo in DEMO_PROMISES:
        write = PromiseWrite(
            title=demo.titles[context.user.locale],
            time=demo.time,
            repeat_days=list(demo.repeat_days),
            start_date=context.calendar_date - timedelta(days=PROMISE_AGE_DAYS),
            mission=demo.mission,
            is_any_time=demo.is_any_time,
            times_per_week=demo.times_per_week,
            updated_at=compute_next_version(context.now),
        )
        promise = await save_promise(context, uuid4(), write)
        for days_ago in range(demo.streak_day_count, -1, -1):
            await _check_if_due(context, promise.id, demo, days_ago)


async def _check_if_due(
    context: UserContext, promise_id: UUID, demo: DemoPromise, days_ago: int
) -> None:
    day = context.calendar_date - timedelta(days=days_ago)
    checked_at = resolve_wall_time(day, time.fromisoformat(demo.time), context.user.timezone)
    if day.isoweekday() not in demo.repeat_days or checked_at > context.now:
        return
    is_rest = days_ago == demo.rest_days_ago
    write = PromiseCheckWrite(
        promise_id=promise_id,
        date=day,
        done_at=None if is_rest else checked_at,
        is_rest=is_rest,
        updated_at=checked_at,
    )
    check_id = derive_daily_id(promise_id, Collection.PROMISE_CHECKS, day)
    await save_promise_check(context, check_id, write)
