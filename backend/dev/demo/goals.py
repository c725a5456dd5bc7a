"""Three closed weeks of goals, the last with a recap, and an open one on its fifth day."""

from datetime import date, time, timedelta
from uuid import UUID, uuid4

from app.ai.recap import RecapAnswer
from app.domain.goals.goal_proposals import GOAL_DEFINITIONS, GoalKind
from app.domain.goals.goals import GOAL_DAY_COUNT, MANUAL_TARGET, GoalMetric
from app.domain.preferences import Locale, Preference
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.locales.goals import build_goal_title
from app.models.goals import Goal
from app.schemas.goals import GoalCheckInWrite, GoalWrite
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import update_profile
from app.services.context import UserContext
from app.services.goals.goal_closing import close_goal_set
from app.services.goals.goal_progress import get_due_week
from app.services.goals.goal_recap import save_recap
from app.services.goals.goals import save_goal, save_goal_check_in
from dev.demo.timeline import backdate_context

LEVELS_BY_START_DAYS_AGO = {
    25: {GoalKind.WATER: 7},
    18: {GoalKind.WATER: 7, GoalKind.WORKOUT: 20},
    11: {GoalKind.WATER: 8, GoalKind.WORKOUT: 20, GoalKind.BEDTIME: 1410},
    4: {GoalKind.WATER: 8, GoalKind.BEDTIME: 1380},
}
PREFERENCES = [Preference.DRINK_MORE_WATER, Preference.MOVE_MORE, Preference.SLEEP_EARLIER]
CHECKED_DAY_NUMBERS = (1, 2, 4, 6)
RECAP_SET_START_DAYS_AGO = 11
RECAP_REPLIES = {
    Locale.EN: "Three goals at once is a lot, and you kept coming back to each of them.",
    Locale.ES: "Tres objetivos a la vez es mucho, y no abandonaste ninguno.",
    Locale.KO: "목표 세 개를 한꺼번에, 하나도 놓지 않고 이어 왔어요.",
    Locale.JA: "3つの目標に同時に取り組み、どれも投げ出しませんでしたね。",
}
"""Model-written."""


async def seed_goals(context: UserContext) -> None:
    await update_profile(context, ProfilePatch(preferences=PREFERENCES))
    for days_ago, levels_by_kind in LEVELS_BY_START_DAYS_AGO.items():
        set_id = uuid4()
        start_date = context.today - timedelta(days=days_ago)
        for index, (kind, level) in enumerate(levels_by_kind.items()):
            morning = backdate_context(context, start_date, time(8, index))
            goal = await _seed_goal(morning, set_id, kind, level)
            if goal.metric == GoalMetric.MANUAL:
                await _seed_check_ins(context, goal.id, start_date)
        if days_ago == RECAP_SET_START_DAYS_AGO:
            day_after_set = start_date + timedelta(days=GOAL_DAY_COUNT)
            await _seed_recap(backdate_context(context, day_after_set, time(7, 50)), set_id)
        elif days_ago >= GOAL_DAY_COUNT:
            await close_goal_set(context, set_id)


async def _seed_recap(context: UserContext, set_id: UUID) -> None:
    answer = RecapAnswer(reply=RECAP_REPLIES[context.user.locale])
    await save_recap(context, await get_due_week(context, set_id), answer)


async def _seed_goal(context: UserContext, set_id: UUID, kind: GoalKind, level: int) -> Goal:
    metric = GOAL_DEFINITIONS[kind].metric
    goal = GoalWrite(
        set_id=set_id,
        title=build_goal_title(kind, level, context.user.locale),
        metric=metric,
        target=MANUAL_TARGET if metric == GoalMetric.MANUAL else level,
        updated_at=compute_next_version(context.now),
    )
    return await save_goal(context, uuid4(), goal)


async def _seed_check_ins(context: UserContext, goal_id: UUID, start_date: date) -> None:
    version = compute_next_version(context.now)
    for day_number in CHECKED_DAY_NUMBERS:
        day = start_date + timedelta(days=day_number - 1)
        if day < context.today:
            check_in = GoalCheckInWrite(goal_id=goal_id, date=day, met=True, updated_at=version)
            check_in_id = derive_daily_id(goal_id, Collection.GOAL_CHECK_INS, day)
            await save_goal_check_in(context, check_in_id, check_in)
