import pytest

from tests.fakes.answers import (
    build_exercise_answer,
    build_reference_answer,
    build_strength_answer,
)
from tests.routers.chat.cards import get_card

TWO_EXERCISES = build_strength_answer(
    build_exercise_answer(sets=2), build_exercise_answer("Squat", sets=1, reps=5, kg=100)
)


def list_sets(records):
    [workout] = records["workouts"]
    return [
        (exercise["exerciseId"], item["loadKg"], item["reps"])
        for exercise in workout["exercises"]
        for item in exercise["sets"]
    ]


async def test_several_exercises_are_one_workout(send_answer):
    records = await send_answer(TWO_EXERCISES)

    assert list_sets(records) == [("bench_press", 80, 8), ("bench_press", 80, 8), ("squat", 100, 5)]


async def test_a_load_beside_sets_and_reps_is_kept(send_answer):
    records = await send_answer({"action": "workout", **build_exercise_answer()})

    assert list_sets(records) == [("bench_press", 80, 8)] * 3


async def test_pounds_are_stored_unrounded(send_answer):
    records = await send_answer(
        build_strength_answer(build_exercise_answer(sets=1, kg=None, lb=135))
    )

    assert list_sets(records) == [("bench_press", 135 * 0.45359237, 8)]


async def test_a_repeated_exercise_adds_sets(send_answer):
    answer = build_strength_answer(build_exercise_answer(sets=1), {"name": "bench", "reps": 6})

    assert list_sets(await send_answer(answer)) == [("bench_press", 80, 8), ("bench_press", 80, 6)]


async def test_a_bodyweight_set_does_not_inherit_the_previous_load(send_answer):
    answer = build_strength_answer(
        build_exercise_answer("Squat", sets=1), {"name": "Squat", "reps": 20, "bodyweight": True}
    )

    assert list_sets(await send_answer(answer)) == [("squat", 80, 8), ("squat", None, 20)]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [({"kg": 8000}, "loadKg"), ({"sets": 10**9}, "sets"), ({"reps": None}, "reps")],
)
async def test_an_impossible_value_names_its_field(send_answer, changes, expected_field):
    records = await send_answer(build_strength_answer(build_exercise_answer(**changes)))

    assert get_card(records)["error"]["parameters"]["field"] == expected_field


@pytest.mark.parametrize(
    ("changes", "expected_sets"),
    [
        ({"set": 2, "reps": 6}, [(80, 8), (80, 6)]),
        ({"set": 3, "kg": 85}, [(80, 8), (80, 8), (85, 8)]),
        ({"kg": 82.5}, [(82.5, 8), (82.5, 8)]),
        ({"sets": 1}, [(80, 8)]),
        ({"bodyweight": True}, [(None, 8), (None, 8)]),
        ({"set": 2, "bodyweight": True}, [(80, 8), (None, 8)]),
        ({"kg": 0, "reps": 6}, [(80, 6), (80, 6)]),
    ],
)
async def test_an_amend_changes_only_the_named_sets(
    send_answer, send_amend, changes, expected_sets
):
    await send_answer(TWO_EXERCISES)

    records = await send_amend(exercises=[{"name": "Bench press", **changes}])

    bench_sets = [("bench_press", *values) for values in expected_sets]
    assert list_sets(records) == [*bench_sets, ("squat", 100, 5)]


async def test_a_bare_load_amends_the_only_exercise(send_answer, send_amend):
    await send_answer(build_strength_answer())

    assert list_sets(await send_amend(kg=85)) == [("bench_press", 85, 8)] * 3


async def test_a_bare_load_is_ambiguous_between_exercises(send_answer, send_amend):
    await send_answer(TWO_EXERCISES)

    assert get_card(await send_amend(kg=85))["error"]["parameters"]["field"] == "exercises"


async def test_an_exercise_can_be_removed(send_answer, send_amend):
    await send_answer(TWO_EXERCISES)

    assert list_sets(await send_amend(remove=["bench"])) == [("squat", 100, 5)]


async def test_a_copy_has_the_same_sets(send_answer):
    original = await send_answer(TWO_EXERCISES | {"day": "yesterday"})

    copy = await send_answer(build_reference_answer("copy"))

    assert list_sets(copy) == list_sets(original)


@pytest.fixture
async def training_month(client, clock, send_answer):
    """Four weeks of three workouts, by chat and by form in turn. The bench gains 2.5 kg a week."""
    for week in range(4):
        for rest_days in (3, 2, 2):
            clock.advance_time(days=rest_days)
            load_kg = 60 + 2.5 * week
            if (week + rest_days) % 2:
                bench = build_exercise_answer(kg=load_kg)
                await send_answer(build_strength_answer(bench | {"kg": 99, "warmup": True}, bench))
            else:
                bench = {"name": "벤치", "sets": [{"reps": 8, "loadKg": load_kg}] * 3}
                (await client.put_entry("workouts", exercises=[bench])).raise_for_status()


@pytest.mark.usefixtures("training_month")
async def test_a_month_by_chat_and_by_form_has_the_right_best(send_answer):
    card = get_card(await send_answer({"action": "query", "metric": "best_set", "filter": "bench"}))

    assert (card["value"], card["note"]) == (67.5, "Estimated one-rep max: 85.5 kg")


@pytest.mark.usefixtures("training_month")
async def test_a_month_by_chat_and_by_form_has_the_right_volume(send_answer):
    query = {"action": "query", "metric": "volume", "range": "last_30_days"}

    card = get_card(await send_answer(query))

    assert card["value"] == 3 * 3 * 8 * (60 + 62.5 + 65 + 67.5)


async def test_a_best_set_card_names_its_metric_and_its_filter(send_answer):
    await send_answer(TWO_EXERCISES)

    card = get_card(await send_answer({"action": "query", "metric": "best_set", "filter": "bench"}))

    assert card["title"] == "Best set · Bench · All time"
