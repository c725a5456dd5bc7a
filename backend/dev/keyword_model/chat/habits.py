"""Reads fasts, period days and promises."""

from app.ai.chat_answer import FastAnswer, PeriodAnswer, PromiseAnswer
from app.domain.habits.cycle import Flow
from app.domain.habits.fasting import FastPlan
from app.domain.habits.promises import Mission
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.data import get_cue
from dev.keyword_model.parsing.annotated_text import AnnotatedText
from dev.keyword_model.parsing.statements import Statement
from dev.keyword_model.parsing.times import ClockTime, RelativeDay, Weekday

REPEAT_DAYS_BY_CUE = {
    "workdays": [1, 2, 3, 4, 5],
    "weekends": [6, 7],
    "every_day": [1, 2, 3, 4, 5, 6, 7],
}


def read_fast(statement: Statement) -> FastAnswer | None:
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
    return FastAnswer(
        kind="fast_end" if is_finished else "fast_start",
        plan=plan or next((plan for plan in FastPlan if plan.fasting_hours == hours), None),
        hours=hours if hours and is_finished else None,
        days_ago=statement.days_ago or 0,
        # The plans 12:12 and 14:10 also parse as times.
        time=next(
            (time.text for time in annotated_text.list_values(ClockTime) if time.text != plan), None
        ),
    )


def read_period_days(statements: list[Statement]) -> list[PeriodAnswer]:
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
        PeriodAnswer(kind="period", days_ago=days_ago, flow=flow)
        for days_ago, flow in flows_by_days_ago.items()
    ]


def read_promise(
    request: AnnotatedText, today_weekday: int, phrases: Phrasebook
) -> PromiseAnswer | None:
    """Return None if `request` names no time."""
    time = request.find_value(ClockTime)
    if time is None:
        return None
    repeat_days = _read_repeat_days(request)
    return PromiseAnswer(
        kind="promise",
        title=_read_title(request) or phrases.format_phrase("promise_title"),
        time=time.text,
        repeat_days=repeat_days,
        days_ahead=None if repeat_days else _read_days_ahead(request, today_weekday),
        mission=Mission.NONE,
    )


def _read_repeat_days(request: AnnotatedText) -> list[int]:
    for cue, repeat_days in REPEAT_DAYS_BY_CUE.items():
        if request.has_cue(cue):
            return repeat_days
    weekdays = [weekday.iso_number for weekday in request.list_values(Weekday)]
    return weekdays if len(weekdays) > 1 or request.has_cue("every_week") else []


def _read_days_ahead(request: AnnotatedText, today_weekday: int) -> int | None:
    if weekday := request.find_value(Weekday):
        return (weekday.iso_number - today_weekday) % 7
    day = request.find_value(RelativeDay)
    return -day.days_ago if day else None


def _read_title(request: AnnotatedText) -> str:
    """Return the text without its request cues and its schedule."""
    spans = request.list_cue_spans(
        "promise", "notification_request", "every_week", *REPEAT_DAYS_BY_CUE
    )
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
