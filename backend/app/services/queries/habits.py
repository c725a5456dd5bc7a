"""Answers about goals and promises."""

from datetime import timedelta
from uuid import UUID

from app.domain.goals.goals import GOAL_DAY_COUNT
from app.domain.habits.streaks import PromiseHistory, count_kept_dates, count_streak, is_weekly
from app.domain.queries.filters import is_name_match
from app.domain.queries.queries import Measure
from app.domain.queries.ranges import count_days
from app.domain.stats.periods import list_dates
from app.domain.sync.retention import RETAINED_DAY_COUNT
from app.models.promises import DailyPromise, PromiseCheck
from app.schemas.queries import FigurePart, QueryCard, QueryLink, QueryRow
from app.services.goals.goal_progress import find_open_week
from app.services.habits.promise_streaks import build_history, select_settled_checks
from app.services.habits.promises import list_schedules
from app.services.queries.query import Query
from app.services.sync.records import select_records

MAX_PROMISE_ROWS = 10
MIN_SHOWN_STREAK = 2


async def answer_goals(query: Query) -> QueryCard:
    formatter, link = query.formatter, QueryLink(screen="goals")
    week = await find_open_week(query.context)
    if week is None:
        return query.build_empty_card("no_goals", link=link)
    met_count = sum(goal.met_day_count for goal in week.goals)
    return query.build_card(
        value=met_count,
        figure=[FigurePart(value=f"{met_count} / {week.day_number * len(week.goals)}")],
        caption=formatter.format_phrase("met"),
        rows=[
            QueryRow(
                label=goal.title,
                value_text=f"{goal.met_day_count} / {week.day_number}",
                progress=goal.met_day_count / week.day_number,
            )
            for goal in week.goals
        ],
        note=formatter.format_phrase("goal_day", day=week.day_number, count=GOAL_DAY_COUNT),
        link=link,
    )


async def answer_promises(query: Query) -> QueryCard:
    link = QueryLink(screen="promises")
    dates = list_dates(query.visible_dates)
    checks_by_promise = await _load_checks(query)
    rows, done_total, due_total = [], 0, 0
    for promise in await _list_promises(query):
        schedules = list_schedules(query.context, promise)
        history = build_history(query.context, schedules, checks_by_promise.get(promise.id, []))
        done_count, due_count = count_kept_dates(history, dates)
        if due_count:
            done_total, due_total = done_total + done_count, due_total + due_count
            row = _build_promise_row(query, promise, done_count, due_count)
            row.detail = _describe_streak(query, history)
            rows.append(row)
    if not rows:
        return query.build_empty_card("no_promises", link=link)
    omitted_count = len(rows) - MAX_PROMISE_ROWS
    return query.build_card(
        value=done_total,
        figure=[FigurePart(value=f"{done_total} / {due_total}")],
        caption=query.formatter.format_phrase("kept"),
        rows=rows[:MAX_PROMISE_ROWS],
        note=query.formatter.format_phrase("more_rows", count=omitted_count)
        if omitted_count > 0
        else None,
        link=link,
    )


async def _list_promises(query: Query) -> list[DailyPromise]:
    """A deleted promise still counts on its past dates, until its title is erased."""
    statement = select_records(query.context, DailyPromise, include_deleted=True)
    promises = await query.context.session.scalars(statement.order_by(DailyPromise.time))
    return [
        promise
        for promise in promises
        if promise.title
        and (not query.filter_text or is_name_match(query.filter_text, promise.title))
    ]


async def _load_checks(query: Query) -> dict[UUID, list[PromiseCheck]]:
    """Include the days before the range, on which a running streak can have its last check."""
    start, end = query.visible_dates
    statement = select_settled_checks(query.context).where(
        PromiseCheck.date.between(start - timedelta(RETAINED_DAY_COUNT), end)
    )
    checks_by_promise: dict[UUID, list[PromiseCheck]] = {}
    for check in await query.context.session.scalars(statement):
        checks_by_promise.setdefault(check.promise_id, []).append(check)
    return checks_by_promise


def _build_promise_row(
    query: Query, promise: DailyPromise, done_count: int, due_count: int
) -> QueryRow:
    if count_days(query.dates) == 1:
        value_text = query.formatter.format_phrase("done" if done_count else "not_done")
        return QueryRow(label=promise.title, value_text=value_text)
    value_text = f"{done_count} / {due_count}"
    return QueryRow(label=promise.title, value_text=value_text, progress=done_count / due_count)


def _describe_streak(query: Query, history: PromiseHistory) -> str | None:
    end = query.visible_dates.end
    streak = count_streak(history, end)
    if streak < MIN_SHOWN_STREAK:
        return None
    measure = Measure.WEEKS if is_weekly(history.schedules, end) else Measure.DAYS
    count = query.formatter.format_quantity(streak, measure)
    return query.formatter.format_phrase("streak", count=count)
