import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.ai.chat_context import ChatContext, EntryContext, ItemContext, TodayContext, WeekContext
from app.ai.chat_prompt import build_chat_prompt
from app.domain.entries.entries import MIN_SAVE_CONFIDENCE
from app.domain.preferences import Locale
from app.domain.queries.queries import QueryMetric
from app.integrations.language_model import CompletionRequest, PromptMessage
from app.services.chat.answer import ChatAnswer
from app.services.chat.prompt import INSTRUCTION_VARIANTS
from dev.keyword_model.chat.answer import build_chat_answer
from dev.keyword_model.data import load_table
from dev.keyword_model.parsing.quantities import Quantity
from dev.keyword_model.parsing.sentences import parse_annotated_text
from dev.keyword_model.parsing.times import ClockTime
from eval.cases import LOGGING_CASES_PATH, load_cases

CASES = load_cases(LOGGING_CASES_PATH)
CASE_WORDS = sorted({word for case in CASES for word in " ".join(case.messages).split()})
QUESTIONS_BY_METRIC = {
    "kcal": "How many calories this week?",
    "protein": "How much protein today?",
    "carbs": "How many carbs today?",
    "fat": "How much fat today?",
    "sugar": "How much sugar today?",
    "meals": "What did I eat yesterday?",
    "top_foods": "What do I eat most?",
    "workouts": "How many workouts this month?",
    "workout_minutes": "How long did I exercise this week?",
    "kcal_burned": "How much did I burn this week?",
    "distance": "How far did I go this month?",
    "water": "How much water this week?",
    "weight": "What's my weight?",
    "fasting_hours": "How long did I fast this week?",
    "mood": "How was my mood this week?",
    "waist": "What is my waist?",
    "hips": "What are my hips?",
    "body_fat": "What is my body fat?",
    "steps": "How many steps today?",
    "sleep": "How did I sleep?",
    "logged_days": "How many days did I log?",
    "entries": "What's in my diary for Monday?",
    "promises": "How are my promises?",
    "left_today": "What's left today?",
    "streak": "What's my streak?",
    "weight_goal": "How far is my goal weight?",
    "goals": "How are my goals?",
    "active_fast": "How is my fast?",
    "cycle": "When is my next period?",
}
RECENT_ENTRIES = [
    EntryContext(index=0, kind="meal", summary="lunch", items=[ItemContext(name="Egg")]),
    EntryContext(index=1, kind="workout", summary="Running, 30 min"),
]


def send_text(text, jpeg_image=None, **context_fields):
    defaults = {
        "local_time": "Sunday 2027-01-10 18:00",
        "locale": "en",
        "units": "metric",
        "may_recommend": True,
        "today": TodayContext(kcal_target=2000, glasses_target=8, kcal_in=1200),
        "week": WeekContext(logged_days=5, average_kcal_in=1750),
        "recent_entries": RECENT_ENTRIES,
    }
    context = ChatContext(**defaults | context_fields)
    prompt = build_chat_prompt(
        INSTRUCTION_VARIANTS, context, PromptMessage("user", text, jpeg_image)
    )
    return build_chat_answer(CompletionRequest(prompt, "ChatAnswer", {}))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,5 l", Quantity(1.5, "l")),
        ("1,200 kcal", Quantity(1200, "kcal")),
        ("two hundred grams", Quantity(200, "g")),
        ("half an hour", Quantity(30, "min")),
        ("treinta y cinco minutos", Quantity(35, "min")),
        ("삼십 분", Quantity(30, "min")),
        ("hora y media", Quantity(90, "min")),
        ("1万歩", Quantity(10_000, "steps")),
        ("四十五分", Quantity(45, "min")),
    ],
)
def test_amount_is_read_from_digits_or_words(text, expected):
    assert parse_annotated_text(text).list_values(Quantity) == [expected]


@pytest.mark.parametrize(
    "text", ["at 7:30 pm", "a las 7 y media de la tarde", "저녁 7시 반", "19時30分"]
)
def test_time_of_day_is_read_in_each_language(text):
    assert parse_annotated_text(text).list_values(ClockTime) == [ClockTime("19:30")]


@pytest.mark.parametrize("language", Locale)
@pytest.mark.parametrize(("chip", "metric"), [("ask_week", "kcal"), ("ask_today", "left_today")])
def test_suggested_question_is_a_query_in_its_language(language, chip, metric):
    [text] = load_table("phrases")[chip][language]

    answer = send_text(text)

    assert (answer.language, answer.operations[0].metric) == (language, metric)


@pytest.mark.parametrize("text", ["Slept 7 hours", "Dormí 7 horas", "7시간 잤어", "7時間寝た"])
def test_suggested_sleep_message_logs_its_hours(text):
    assert send_text(text).operations[0].hours == 7


@pytest.mark.parametrize(
    "text", ["Feeling good today", "Hoy me siento bien", "오늘 기분 좋아", "今日は気分がいい"]
)
def test_suggested_mood_message_logs_its_mood(text):
    assert send_text(text).operations[0].feeling == "good"


@pytest.mark.parametrize(
    "text",
    ["My period started today", "Hoy empezó mi regla", "오늘 생리 시작했어", "今日生理が始まった"],
)
def test_suggested_cycle_message_logs_a_period_day(text):
    assert send_text(text).operations[0].action == "period"


@pytest.mark.parametrize("language", Locale)
def test_ideas_cite_the_remaining_energy(language):
    [text] = load_table("phrases")["ask_ideas"][language]

    assert "800" in send_text(text).reply


@pytest.mark.parametrize(("metric", "text"), QUESTIONS_BY_METRIC.items())
def test_question_is_read_as_a_query_of_its_metric(metric, text):
    [query] = send_text(text).operations

    assert query.metric == QueryMetric(metric)


def test_ideas_are_general_without_the_recommendations_feature():
    assert "Pro Max" in send_text("Ideas for dinner", may_recommend=False).reply


@pytest.mark.parametrize(
    "text", ["what did I eat yesterday?", "¿qué comí ayer?", "어제 뭐 먹었지?", "昨日何食べた？"]
)
def test_question_about_yesterday_is_a_query_of_that_day(text):
    [query] = send_text(text).operations

    assert (query.metric, query.range) == ("meals", "1")


def test_fact_that_is_not_stored_is_not_forgotten():
    answer = send_text("forget that I like tea", memories={0: "Allergic to peanuts"})

    assert "forget" not in [operation.action for operation in answer.operations]


def test_remark_about_a_food_is_only_a_draft():
    assert send_text("the pizza place was closed").operations[0].confidence < MIN_SAVE_CONFIDENCE


def test_grams_of_protein_are_not_the_weight_of_the_food():
    [meal] = send_text("a protein shake with 30 g of protein").operations

    assert meal.items[0].unit == "unstated"


def test_plan_offers_a_promise():
    assert "open_promise_form" in send_text("I'll run tomorrow").suggestions


def test_promise_title_leaves_out_the_schedule():
    [promise] = send_text("Remind me to go for a walk on Mondays and Fridays at 7 am").operations

    assert (promise.name, promise.repeat) == ("Go for a walk", ["monday", "friday"])


def test_deletion_finds_the_named_entry():
    assert send_text("delete the run").operations[0].entry == 1


def test_unreadable_message_says_so():
    assert send_text("qwerty").reply.startswith("I didn't understand")


def test_unknown_food_is_named_in_the_reply():
    assert "“zorblat”" in send_text("eggs and zorblat").reply


def test_photo_without_a_caption_gives_a_labelled_sample():
    answer = send_text("", jpeg_image=b"jpeg")

    assert answer.operations[0].items[0].name == "Sample meal"
    assert "real language model" in answer.reply


def test_photo_with_a_caption_gives_the_named_food():
    assert send_text("a banana", jpeg_image=b"jpeg").operations[0].items[0].name == "Banana"


def test_every_phrase_has_all_languages():
    assert [key for key, texts in load_table("phrases").items() if set(texts) != set(Locale)] == []


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(CASE_WORDS) | st.text("019.,:/-'§İ\n", max_size=4), max_size=12))
def test_any_mix_of_words_gives_a_valid_answer(words):
    answer = send_text(" ".join(words))

    assert ChatAnswer.model_validate_json(answer.model_dump_json()) == answer
