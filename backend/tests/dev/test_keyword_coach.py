import pytest

from app.ai.coach_message import CoachAnswer, CoachContext, build_coach_prompt
from app.ai.report import ReportAnswer, ReportContext, build_report_prompt
from app.ai.structured_output import request_answer
from app.domain.coach.occasions import Occasion, Topic
from app.domain.preferences import Locale
from app.schemas.reports import ReportMetrics
from dev.keyword_model.data import load_table
from dev.keyword_model.model import KeywordModel

METRICS = ReportMetrics(
    meal_count=1,
    kcal_in=263,
    calorie_target=2000,
    workout_min=45,
    glasses=11,
    water_target_glasses=8,
    fasting_hours=None,
    steps=None,
    has_weight_entry=False,
    kept_promise_count=0,
    week_workout_count=1,
    week_logged_day_count=1,
)


@pytest.mark.parametrize("locale", Locale)
async def test_report_cites_the_metrics(locale):
    prompt = build_report_prompt(ReportContext(locale=locale, figures=METRICS))

    activity, intake = (await request_answer(KeywordModel(), prompt, ReportAnswer)).paragraphs

    assert "45" in activity
    assert "263" in intake
    assert "11" in intake


@pytest.mark.parametrize("locale", Locale)
async def test_message_cites_the_occasion(locale):
    occasion = Occasion(Topic.GOAL_UNMET, "Move {more}", value=12, target=40)
    prompt = build_coach_prompt(CoachContext(locale=locale, occasion=occasion))

    answer = await request_answer(KeywordModel(), prompt, CoachAnswer)

    assert all(part in answer.message for part in ("Move {more}", "12", "40"))


def test_every_topic_has_a_template():
    assert set(load_table("coach")) == set(Topic)


@pytest.mark.parametrize("table_name", ["coach", "report"])
def test_every_template_has_four_languages(table_name):
    assert all(set(texts) == set(Locale) for texts in load_table(table_name).values())
