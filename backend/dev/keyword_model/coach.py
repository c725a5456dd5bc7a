"""Generates proactive messages and reports from the metrics in their prompts."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import asdict

from app.ai.coach_message import CoachAnswer, CoachContext
from app.ai.report import ReportAnswer, ReportContext
from app.domain.preferences import Locale
from app.integrations.language_model import CompletionRequest
from app.locales.numbers import format_number
from app.schemas.reports import ReportMetrics
from dev.keyword_model.data import load_table

CALORIE_TOLERANCE = 0.15


def build_coach_answer(request: CompletionRequest) -> CoachAnswer:
    context = CoachContext.model_validate_json(request.messages[-1].text)
    template = load_table("coach")[context.occasion.topic][context.locale]
    return CoachAnswer(message=_render_template(template, asdict(context.occasion), context.locale))


def build_report_answer(request: CompletionRequest) -> ReportAnswer:
    context = ReportContext.model_validate_json(request.messages[-1].text)
    met_goal = next((goal.title for goal in context.goals if goal.is_met), None)
    values = context.figures.model_dump() | {"goal": met_goal}
    separator = "" if context.locale == Locale.JA else " "

    def join_sentences(keys: Iterable[str]) -> str:
        template = separator.join(load_table("report")[key][context.locale] for key in keys)
        return _render_template(template, values, context.locale)

    paragraphs = (
        join_sentences(_iterate_activity_keys(context.figures, has_met_goal=bool(met_goal))),
        join_sentences(_iterate_intake_keys(context.figures)),
    )
    suggestions = (join_sentences([key]) for key in _iterate_suggestion_keys(context.figures))
    return ReportAnswer(
        paragraphs=[paragraph for paragraph in paragraphs if paragraph],
        suggestion=next(text for text in suggestions if text != context.previous_suggestion),
    )


def _render_template(template: str, values: Mapping[str, object], locale: Locale) -> str:
    formatted_values = {
        name: format_number(value, locale) if isinstance(value, int | float) else value
        for name, value in values.items()
        if not isinstance(value, bool)
    }
    return template.format_map(formatted_values)


def _iterate_activity_keys(figures: ReportMetrics, *, has_met_goal: bool) -> Iterator[str]:
    if figures.workout_min:
        yield "workout"
        if figures.week_workout_count > 1:
            yield "week_workouts"
    else:
        if figures.steps:
            yield "steps"
        yield "logged_days"
    if has_met_goal:
        yield "goal_met"


def _iterate_intake_keys(figures: ReportMetrics) -> Iterator[str]:
    if figures.kcal_in is not None and figures.calorie_target:
        deviation = figures.kcal_in / figures.calorie_target - 1
        if abs(deviation) <= CALORIE_TOLERANCE:
            yield "meals_near_target"
        else:
            yield "meals_above_target" if deviation > 0 else "meals_below_target"
    if figures.glasses:
        yield "water_met" if figures.glasses >= figures.water_target_glasses else "water_unmet"


def _iterate_suggestion_keys(figures: ReportMetrics) -> Iterator[str]:
    if (figures.glasses or 0) < figures.water_target_glasses:
        yield "suggest_water"
    yield "suggest_stretch" if figures.workout_min else "suggest_walk"
    yield "suggest_vegetables"
