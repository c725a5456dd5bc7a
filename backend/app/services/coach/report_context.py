"""Computes everything that a report may cite."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy.orm import InstrumentedAttribute

from app.ai.report import ProteinContext, ReportContext
from app.domain.account.tracking import Tracking
from app.domain.entries.mood import Mood
from app.domain.goals.goal_proposals import is_metric_tracked
from app.domain.stats.day_totals import DayTotals
from app.domain.stats.periods import ONE_DAY
from app.domain.units import round_half_up
from app.models.entries import MealEntry, WorkoutEntry
from app.models.measurements import Measurement
from app.models.mood_days import MoodDay
from app.models.reports import Report
from app.schemas.reports import ReportMetrics
from app.services.account.targets import get_targets
from app.services.chat.memories import list_prompt_memories
from app.services.coach.achievements import list_achievements
from app.services.coach.coach_state import (
    list_goal_statuses,
    list_kept_promise_ids,
    list_week_totals,
)
from app.services.coach.reports import derive_report_id
from app.services.context import UserContext
from app.services.goals.goal_progress import list_progress_on_date
from app.services.sync.records import find_record, select_records

MAX_NAMED_ENTRIES = 8
UNLOGGED_METRICS_BY_TOPIC: dict[str, dict[str, object]] = {
    "meals": {"meal_count": None},
    "calories": {"kcal_in": None, "calorie_target": None},
    "weight": {"has_weight_entry": False},
    "workouts": {"workout_min": None, "week_workout_count": 0},
    "water": {"glasses": None},
    "steps": {"steps": None},
    "fasting": {"fasting_hours": None},
}


async def build_report_context(context: UserContext, day: date) -> ReportContext | None:
    """Return None if `day` has no entries."""
    days = await list_week_totals(context, day)
    if not days[-1].is_logged:
        return None
    tracking = context.user.tracking
    previous_report = await find_record(context, Report, derive_report_id(context, day - ONE_DAY))
    goals = list_goal_statuses(await list_progress_on_date(context, day), day)
    return ReportContext(
        locale=context.user.locale,
        tone=context.user.coach_tone,
        figures=_remove_hidden_metrics(await _compute_metrics(context, days), tracking),
        never_mention=tracking.list_hidden_topics(),
        sleep_min=days[-1].sleep_min if tracking.sleep else None,
        meals=await _list_entry_names(context, MealEntry.description, day)
        if tracking.meals
        else [],
        workouts=await _list_entry_names(context, WorkoutEntry.activity, day)
        if tracking.workouts
        else [],
        achievements=await list_achievements(context, days),
        protein=await _describe_protein(context, days[-1]) if tracking.calories else None,
        mood=await _find_mood(context, day) if tracking.mood else None,
        has_measurement=tracking.weight and await _has_measurement(context, day),
        goals=[goal for goal in goals if is_metric_tracked(goal.metric, tracking)],
        memories=[memory.fact for memory in await list_prompt_memories(context)],
        previous_suggestion=previous_report.suggestion if previous_report else None,
    )


async def _compute_metrics(context: UserContext, days: Sequence[DayTotals]) -> ReportMetrics:
    totals = days[-1]
    targets = await get_targets(context, totals.date)
    return ReportMetrics(
        meal_count=totals.meal_count,
        kcal_in=totals.kcal_in,
        calorie_target=targets.calorie_target,
        workout_min=totals.workout_min,
        glasses=totals.glasses,
        water_target_glasses=targets.water_target_glasses,
        fasting_hours=None if totals.fasting_hours is None else round(totals.fasting_hours, 1),
        steps=totals.steps,
        has_weight_entry=totals.weight_kg is not None,
        kept_promise_count=len(await list_kept_promise_ids(context, totals.date)),
        week_workout_count=sum(day.workout_count or 0 for day in days),
        week_logged_day_count=sum(day.is_logged for day in days),
    )


def _remove_hidden_metrics(metrics: ReportMetrics, tracking: Tracking) -> ReportMetrics:
    for topic in tracking.list_hidden_topics():
        metrics = metrics.model_copy(update=UNLOGGED_METRICS_BY_TOPIC.get(topic))
    return metrics


async def _describe_protein(context: UserContext, totals: DayTotals) -> ProteinContext | None:
    if not totals.protein_g:
        return None
    targets = await get_targets(context, totals.date)
    return ProteinContext(eaten_g=round_half_up(totals.protein_g), target_g=targets.protein_g)


async def _find_mood(context: UserContext, day: date) -> Mood | None:
    mood_day = await context.session.scalar(select_records(context, MoodDay).filter_by(date=day))
    return mood_day.mood if mood_day else None


async def _has_measurement(context: UserContext, day: date) -> bool:
    query = select_records(context, Measurement).filter_by(date=day)
    return await context.session.scalar(query) is not None


async def _list_entry_names(
    context: UserContext, name_column: InstrumentedAttribute[str], day: date
) -> list[str]:
    model = name_column.parent.class_
    query = (
        select_records(context, model)
        .with_only_columns(name_column)
        .where(~model.is_draft, model.local_date == day)
        .order_by(model.revision)
        .limit(MAX_NAMED_ENTRIES)
    )
    return list(await context.session.scalars(query))
