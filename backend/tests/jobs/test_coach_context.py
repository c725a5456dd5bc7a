"""What the model receives for a report or a proactive message."""

import pytest
from pydantic.alias_generators import to_snake

from app.domain.coach.coach_schedule import JobKind
from tests.coach_steps import register_device
from tests.fakes.coach_model import REPORT_ANSWER

REPORT_TIME = "2027-01-10T21:00Z"
NEXT_MORNING = "2027-01-11T09:00Z"


@pytest.fixture
def read_report_context(run_due_jobs, coach_model):
    async def read_report_context(instant=REPORT_TIME):
        await run_due_jobs(instant, JobKind.REPORT)
        return coach_model.contexts[-1]

    return read_report_context


async def log_new_best(client):
    for at, load_kg in [("2027-01-08T10:00Z", 60), ("2027-01-10T10:00Z", 62.5)]:
        exercises = [{"name": "Bench press", "sets": [{"reps": 8, "loadKg": load_kg}]}]
        (await client.put_entry("workouts", at=at, exercises=exercises)).raise_for_status()


async def log_ten_workout_days(client):
    for day in range(1, 11):
        await client.put_entry("workouts", at=f"2027-01-{day:02}T10:00Z")


@pytest.mark.parametrize(("units", "load"), [("metric", "62.5 kg"), ("imperial", "137.79 lb")])
async def test_report_has_a_best_in_the_users_units(subscriber, read_report_context, units, load):
    await subscriber.patch("/account", json={"units": units})
    await log_new_best(subscriber)

    context = await read_report_context()

    assert context["achievements"] == [f"set a personal best in Bench press: 8 reps with {load}"]


async def test_report_has_only_the_badges_of_its_day(subscriber, read_report_context):
    await log_ten_workout_days(subscriber)

    context = await read_report_context()

    assert context["achievements"] == ["earned the badge for workout days: 10"]


async def test_hidden_topic_has_no_achievement(subscriber, read_report_context):
    await log_ten_workout_days(subscriber)
    await log_new_best(subscriber)
    await subscriber.patch("/account", json={"workoutTracking": False})

    assert (await read_report_context())["achievements"] == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(2, 0), (3, 1), (4, 0)])
async def test_only_the_third_day_at_the_protein_target_is_an_achievement(
    subscriber, read_report_context, clock, day_count, expected_count
):
    await subscriber.patch("/profile", json={"proteinTargetG": 60})
    for day in range(10, 10 + day_count):
        clock.set_time(f"2027-01-{day}T12:30Z")
        await subscriber.put_entry("meals", proteinG=60)

    context = await read_report_context(f"2027-01-{day}T21:00Z")

    assert len(context["achievements"]) == expected_count


async def test_report_has_protein_and_its_target(subscriber, read_report_context):
    await subscriber.put_entry("meals", proteinG=41.6)

    assert (await read_report_context())["protein"] == {"eaten_g": 42, "target_g": 100}


async def test_report_has_the_mood(subscriber, read_report_context):
    await subscriber.put_record("/entries/mood-days", date="2027-01-10", mood="low")

    assert (await read_report_context())["mood"] == "low"


async def test_report_has_a_measurement_without_its_value(subscriber, read_report_context):
    await subscriber.put_record("/entries/measurements", date="2027-01-10", waistCm=78.5)

    context = await read_report_context()

    assert context["has_measurement"]
    assert "78.5" not in str(context)


async def test_yesterdays_best_is_a_morning_occasion(subscriber, run_due_jobs, coach_model):
    await log_new_best(subscriber)

    await run_due_jobs(NEXT_MORNING, JobKind.MORNING_MESSAGE)

    assert [context["occasion"]["topic"] for context in coach_model.contexts] == ["achievement"]


async def test_report_and_message_have_the_tone(subscriber, run_due_jobs, coach_model):
    await subscriber.patch("/account", json={"coachTone": "plain"})
    await log_new_best(subscriber)

    await run_due_jobs(NEXT_MORNING)

    assert [context["tone"] for context in coach_model.contexts] == ["plain", "plain"]


async def test_display_name_reaches_neither_the_model_nor_a_push(
    subscriber, run_due_jobs, coach_model, push_sender
):
    await subscriber.patch("/account", json={"displayName": "Wilhelmina"})
    await register_device(subscriber)

    await run_due_jobs(REPORT_TIME)

    assert push_sender.messages
    assert "Wilhelmina" not in str([coach_model.contexts, push_sender.messages])


async def test_report_has_no_hidden_calories(subscriber, read_report_context):
    await subscriber.put_entry("meals")
    await subscriber.patch("/account", json={"calorieTracking": False})

    context = await read_report_context()

    figures = {to_snake(name): value for name, value in context["figures"].items()}
    assert (figures["kcal_in"], figures["calorie_target"], figures["meal_count"]) == (None, None, 1)


async def test_report_loses_the_models_calorie_sentences(
    subscriber, read_report_context, monkeypatch
):
    monkeypatch.setitem(REPORT_ANSWER, "paragraphs", ["A good day. You ate 900 kcal.", "90 kcal!"])
    await subscriber.put_entry("meals")
    await subscriber.patch("/account", json={"calorieTracking": False})

    await read_report_context()

    [report] = await subscriber.list_records("reports")
    assert report["body"] == "A good day."
