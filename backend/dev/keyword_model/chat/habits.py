"""Reads fasts, period days and promises."""

from typing import Any

from app.domain.chat.stated_days import WEEKDAY_NAMES
from app.domain.habits.cycle import Flow
from app.domain.habits.fasting import FastPlan
from app.services.chat.operations.fast_end import FastEndOperation
from app.services.chat.operations.fast_start import FastStartOperation
from app.services.chat.operations.period import PeriodOperation
from app.services.chat.operations.promise import PromiseOperation
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.data import get_cue
from dev.keyword_model.parsing.annotated_text import AnnotatedText
from dev.keyword_model.parsing.statements import Statement
from dev.keyword_model.parsing.times import ClockTime, RelativeDay, Weekday

REPEATS_BY_CUE = {"workdays": "weekdays", "weekends": "weekends", "every_day": "daily"}


def read_fast(statement: Statement) -> FastStartOperation | FastEndOperation | None:
    annotated_text = statement.annotated_text
    if not annotated_text.has_cue("fast"):
        return None
    plan = next((plan for plan in FastPlan if plan in annotated_text.folded), None)
    hours = statement.sum_minutes() / 60
    is_finished = annotated_text.has_cue("ending") or (
        hours > 0 and not annotated_text.has_cue("starting")
    )
    if hours and annotated_text.has_cue("ongoing"):
        return None
    # The plans 12:12 and 14:10 also parse as times.
    times = (time.text for time in annotated_text.list_values(ClockTime) if time.text != plan)
    fields: dict[str, Any] = {
        "plan": plan or next((plan for plan in FastPlan if plan.fasting_hours == hours), None),
        "day": statement.days_ago,
        "time": next(times, None),
    }
    if is_finished:
        return FastEndOperation(action="fast_end", hours=hours or None, **fields)
    return FastStartOperation(action="fast_start", **fields)


def read_period_days(statements: list[Statement]) -> list[PeriodOperation]:
    """The flow may follow in a clause of its own: "my period started, pretty heavy"."""
    flows_by_days_ago: dict[int, Flow] = {}
    for statement in statements:
        annotated_text, days_ago = statement.annotated_text, statement.days_ago or 0
        if annotated_text.has_cue("period") and not annotated_text.has_cue("period_remark"):
            usual_flow = Flow.LIGHT if annotated_text.has_cue("ending") else Flow.MEDIUM
            flows_by_days_ago.setdefault(days_ago, usual_flow)
        if days_ago in flows_by_days_ago and statement.subject is None:
            stated_flows = filter(annotated_text.has_cue, (Flow.SPOTTING, Flow.LIGHT, Flow.HEAVY))
            flows_by_days_ago[days_ago] = next(stated_flows, flows_by_days_ago[days_ago])
    return [
        PeriodOperation(action="period", day=days_ago, flow=flow)
        for days_ago, flow in flows_by_days_ago.items()
    ]


def read_promise(request: AnnotatedText, phrases: Phrasebook) -> PromiseOperation | None:
    """Return None if `request` names no time."""
    time = request.find_value(ClockTime)
    if time is None:
        return None
    weekdays = [WEEKDAY_NAMES[day.iso_number - 1] for day in request.list_values(Weekday)]
    repeat = [name for cue, name in REPEATS_BY_CUE.items() if request.has_cue(cue)][:1]
    if not repeat and (len(weekdays) > 1 or request.has_cue("every_week")):
        repeat = weekdays
    days = [*weekdays, *(day.days_ago for day in request.list_values(RelativeDay))]
    return PromiseOperation.model_validate(
        {
            "action": "promise",
            "name": _read_title(request) or phrases.format_phrase("promise_title"),
            "time": time.text,
            "repeat": repeat,
            "day": days[0] if days and not repeat else None,
        }
    )


def _read_title(request: AnnotatedText) -> str:
    """Return the text without its request cues and its schedule."""
    spans = request.list_cue_spans("promise", "notification_request", "every_week", *REPEATS_BY_CUE)
    spans += [
        (start, end)
        for start, end, value in request.mentions
        if isinstance(value, ClockTime | RelativeDay | Weekday)
    ]
    title, removed_count = request.remove_spans(spans), 1
    while removed_count:
        title, removed_count = get_cue("title_filler").subn("", title)
    noun_suffix = "기" if title and request.has_cue("quoted_verb") else ""
    return title[:1].upper() + title[1:] + noun_suffix
