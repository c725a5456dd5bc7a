"""Answers about the present: today's targets, the streak, the active fast and the cycle."""

from datetime import timedelta

from app.domain.habits.cycle_prediction import CyclePrediction
from app.domain.local_time import get_local_datetime
from app.domain.queries.queries import Measure, QueryMetric
from app.domain.stats.periods import DateRange
from app.locales.queries import METRIC_NAMES
from app.schemas.queries import FigurePart, QueryCard, QueryLink, QueryRow
from app.services.account.targets import get_targets
from app.services.habits.cycle import find_prediction
from app.services.habits.fasts import find_active_fast
from app.services.queries.query import Query
from app.services.stats.day_totals import list_day_totals
from app.services.stats.logging_streak import read_logging_streak


async def answer_left_today(query: Query) -> QueryCard:
    formatter = query.formatter
    [totals] = await list_day_totals(query.context, query.today, query.today)
    targets = await get_targets(query.context, query.today)
    left_kcal = targets.calorie_target - (totals.kcal_in or 0)
    target = formatter.format_number(targets.calorie_target, Measure.KCAL)
    amounts = [
        (QueryMetric.PROTEIN, Measure.GRAMS, totals.protein_g, targets.protein_g),
        (QueryMetric.CARBS, Measure.GRAMS, totals.carbs_g, targets.carbs_g),
        (QueryMetric.FAT, Measure.GRAMS, totals.fat_g, targets.fat_g),
    ]
    if query.context.user.tracking.water:
        amounts.append(
            (QueryMetric.WATER, Measure.GLASSES, totals.glasses, targets.water_target_glasses)
        )
    return query.build_card(
        value=left_kcal,
        figure=formatter.build_figure(abs(left_kcal), Measure.KCAL),
        caption=formatter.format_phrase("left" if left_kcal >= 0 else "over", target=target),
        rows=[_build_remainder_row(query, *amount) for amount in amounts],
    )


async def answer_streak(query: Query) -> QueryCard:
    streak = await read_logging_streak(query.context)
    if streak.day_count == 0:
        return query.build_empty_card("no_streak", value=0)
    [part] = query.formatter.build_figure(streak.day_count, Measure.DAYS)
    part.value += "+" if streak.is_capped else ""
    caption = query.formatter.format_phrase("in_a_row")
    return query.build_card(value=streak.day_count, figure=[part], caption=caption)


async def answer_active_fast(query: Query) -> QueryCard:
    formatter, link = query.formatter, QueryLink(screen="fasting")
    fast = await find_active_fast(query.context)
    if fast is None:
        return query.build_empty_card("no_fast", link=link)
    duration = timedelta(hours=fast.plan.fasting_hours)
    goal_minutes = duration / timedelta(minutes=1)
    elapsed_minutes = max(0, (query.context.now - fast.start_at) // timedelta(minutes=1))
    rows = []
    for key, instant in (("fast_started", fast.start_at), ("fast_goal", fast.start_at + duration)):
        local_time = get_local_datetime(instant, query.context.user.timezone)
        day = formatter.format_relative_date(local_time.date())
        value_text = f"{day} {formatter.format_time(local_time)}"
        rows.append(QueryRow(label=formatter.format_phrase(key), value_text=value_text))
    return query.build_card(
        value=elapsed_minutes,
        figure=formatter.build_figure(elapsed_minutes, Measure.DURATION),
        caption=formatter.format_phrase(
            "of_target", target=formatter.format_quantity(goal_minutes, Measure.DURATION)
        ),
        progress=min(1, elapsed_minutes / goal_minutes),
        rows=rows,
        note=_describe_remainder(query, goal_minutes - elapsed_minutes, Measure.DURATION),
        link=link,
    )


async def answer_cycle(query: Query) -> QueryCard:
    formatter, link = query.formatter, QueryLink(screen="cycle")
    prediction = await find_prediction(query.context)
    if prediction and prediction.is_paused:
        return query.build_empty_card("cycle_paused", link=link)
    if prediction is None or prediction.is_stale:
        return query.build_empty_card("no_period", link=link)
    values_by_key = {
        "cycle_day": str((prediction.today - prediction.last_start).days + 1),
        "last_period": formatter.format_date(prediction.last_start),
    }
    if not query.context.user.fertile_window_hidden:
        fertile_window = DateRange(prediction.fertile_start, prediction.fertile_end)
        values_by_key["fertile_days"] = formatter.format_range(fertile_window)
    if length := prediction.mean_cycle_length:
        values_by_key["cycle_length"] = formatter.format_quantity(length, Measure.DAYS)
    return query.build_card(
        value=(prediction.next_start - prediction.today).days,
        figure=[FigurePart(value=formatter.format_date(prediction.next_start))],
        caption=_describe_due_date(query, prediction),
        rows=[
            QueryRow(label=formatter.format_phrase(key), value_text=text)
            for key, text in values_by_key.items()
        ],
        note=formatter.format_phrase("cycle_note"),
        link=link,
    )


def _build_remainder_row(
    query: Query, metric: QueryMetric, measure: Measure, value: float | None, target: int
) -> QueryRow:
    return QueryRow(
        label=METRIC_NAMES[metric][query.formatter.language],
        value_text=_describe_remainder(query, target - round(value or 0), measure),
        progress=min(1, (value or 0) / target) if target else 1,
    )


def _describe_remainder(query: Query, remainder: float, measure: Measure) -> str:
    if remainder <= 0:
        return query.formatter.format_phrase("reached")
    amount = query.formatter.format_quantity(remainder, measure)
    return query.formatter.format_phrase("amount_left", amount=amount)


def _describe_due_date(query: Query, prediction: CyclePrediction) -> str | None:
    late_day_count = (prediction.today - prediction.due_date).days
    remaining_day_count = (prediction.next_start - prediction.today).days
    if late_day_count > 0:
        phrase_key, day_count = "days_late", late_day_count
    elif remaining_day_count < 0:
        # The mean cycle is longer than the clamped one, so the period is not late yet.
        return None
    elif prediction.mean_cycle_length is None:
        phrase_key, day_count = "first_estimate", remaining_day_count
    else:
        phrase_key, day_count = (
            "in_days" if remaining_day_count else "due_today",
            remaining_day_count,
        )
    count = query.formatter.format_quantity(day_count, Measure.DAYS)
    return query.formatter.format_phrase(phrase_key, count=count)
