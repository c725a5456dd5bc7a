"""Reads the logs, goals, promises and memories from which an occasion is chosen."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from app.domain.chat.messages import MessageRole
from app.domain.coach.coach_schedule import MORNING_END
from app.domain.coach.occasions import LOW_MOOD_DAYS, MEMORY_FOLLOW_UP_DAYS, CoachState, GoalStatus
from app.domain.entries.mood import count_low_days
from app.domain.habits.promises import is_promise_due
from app.domain.local_time import get_local_date, get_local_datetime, resolve_wall_time
from app.domain.stats.day_totals import DayTotals
from app.models.messages import Message
from app.models.mood_days import MoodDay
from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.goals import GoalProgress
from app.services.account.targets import get_targets
from app.services.chat.memories import list_memories
from app.services.coach.achievements import list_achievements
from app.services.context import UserContext
from app.services.goals.goal_progress import find_open_week
from app.services.habits.promise_streaks import select_settled_checks
from app.services.habits.promises import list_schedules
from app.services.stats.day_totals import list_day_totals
from app.services.stats.logging_streak import read_logging_streak
from app.services.sync.records import select_records

PROMISE_GRACE_PERIOD = timedelta(hours=1)


async def load_coach_state(context: UserContext) -> CoachState:
    days = await list_week_totals(context, context.today)
    week = await find_open_week(context)
    streak = await read_logging_streak(context)
    return CoachState(
        days=days,
        tracking=context.user.tracking,
        water_target_glasses=(await get_targets(context, context.today)).water_target_glasses,
        streak_through_yesterday=streak.day_count - int(days[-1].is_logged),
        goal_day=(context.today - week.start_date).days + 1 if week else 0,
        goals=list_goal_statuses(week.goals, context.today) if week else [],
        overdue_promise_titles=await _list_overdue_promise_titles(context),
        achievements=await _list_morning_achievements(context, days[:-1]),
        follow_up_facts=await _list_follow_up_facts(context),
        low_mood_day_count=await _count_low_mood_days(context),
        message_count=len(await list_message_times(context)),
    )


async def list_message_times(context: UserContext) -> list[datetime]:
    """Return the times of today's coach messages, including any that the user deleted."""
    query = select_records(context, Message, include_deleted=True).where(
        Message.role == MessageRole.COACH_PROACTIVE,
        Message.created_at >= resolve_wall_time(context.today, time.min, context.user.timezone),
    )
    return list(await context.session.scalars(query.with_only_columns(Message.created_at)))


async def list_week_totals(context: UserContext, end_date: date) -> list[DayTotals]:
    return await list_day_totals(context, end_date - timedelta(days=6), end_date)


def list_goal_statuses(goals: Sequence[GoalProgress], day: date) -> list[GoalStatus]:
    """The list is empty if `day` is outside the week of `goals`."""
    return [
        GoalStatus(
            goal.title, goal.metric, round(result.target), round(result.value or 0), result.met
        )
        for goal in goals
        for result in goal.days
        if result.date == day
    ]


async def list_kept_promise_ids(context: UserContext, day: date) -> list[UUID]:
    query = select_records(context, PromiseCheck).where(PromiseCheck.date == day)
    return [check.promise_id for check in await context.session.scalars(query) if check.done_at]


async def _list_overdue_promise_titles(context: UserContext) -> list[str]:
    checks = select_settled_checks(context).where(PromiseCheck.date == context.calendar_date)
    settled_ids = {check.promise_id for check in await context.session.scalars(checks)}
    query = select_records(context, DailyPromise).filter_by(active=True)
    promises = await context.session.scalars(query.order_by(DailyPromise.time.desc()))
    return [
        promise.title
        for promise in promises
        if promise.id not in settled_ids and _is_overdue(context, promise)
    ]


def _is_overdue(context: UserContext, promise: DailyPromise) -> bool:
    if promise.is_any_time or promise.times_per_week:
        return False
    if not is_promise_due(list_schedules(context, promise), context.calendar_date):
        return False
    wall_time = time.fromisoformat(promise.time)
    due_at = resolve_wall_time(context.calendar_date, wall_time, context.user.timezone)
    return due_at + PROMISE_GRACE_PERIOD <= context.now


async def _list_morning_achievements(context: UserContext, days: Sequence[DayTotals]) -> list[str]:
    is_morning = get_local_datetime(context.now, context.user.timezone).time() < MORNING_END
    return await list_achievements(context, days) if is_morning else []


async def _list_follow_up_facts(context: UserContext) -> list[str]:
    stated_on = context.today - timedelta(MEMORY_FOLLOW_UP_DAYS)
    return [
        memory.fact
        for memory in await list_memories(context)
        if get_local_date(memory.created_at, context.user.timezone) == stated_on
    ]


async def _count_low_mood_days(context: UserContext) -> int:
    first_date = context.today - timedelta(LOW_MOOD_DAYS)
    query = select_records(context, MoodDay).where(MoodDay.date >= first_date)
    days = await context.session.scalars(query)
    return count_low_days({day.date: day.mood for day in days if day.mood}, context.today)
