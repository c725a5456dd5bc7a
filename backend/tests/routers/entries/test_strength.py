from datetime import timedelta

import pytest


def build_exercise(name="Bench press", load_kg=80, **fields):
    return {"name": name, "sets": [{"reps": 8, "loadKg": load_kg}] * 3, **fields}


@pytest.fixture
def put_workout(client, clock):
    async def put_workout(*exercises, days_ago=0, activity="Push day", **fields):
        at = (clock.now - timedelta(days=days_ago)).isoformat()
        return await client.put_entry(
            "workouts", activity=activity, durationMin=None, exercises=exercises, at=at, **fields
        )

    return put_workout


def list_loads(performances):
    return [performance["sets"][0]["loadKg"] for performance in performances]


async def test_the_estimated_duration_includes_rest(put_workout):
    workout = (await put_workout(build_exercise(), build_exercise("OHP"))).json()

    assert (workout["durationMin"], workout["kcalBurned"]) == (14, 57)


async def test_an_abbreviation_gets_the_id_and_muscle_group_of_its_exercise(put_workout):
    [exercise] = (await put_workout(build_exercise("OHP"))).json()["exercises"]

    assert (exercise["exerciseId"], exercise["muscleGroup"]) == ("overhead_press", "shoulders")


async def test_an_unknown_name_is_the_users_own_exercise(put_workout):
    response = await put_workout(build_exercise("Ｖiking  Press", muscleGroup="shoulders"))

    [exercise] = response.json()["exercises"]
    assert (exercise["exerciseId"], exercise["muscleGroup"]) == ("custom:viking press", "shoulders")


async def test_an_impossible_load_names_its_field(put_workout):
    response = await put_workout(build_exercise(load_kg=800))

    assert (response.status_code, "loadKg" in response.text) == (422, True)


async def test_a_set_without_reps_or_seconds_is_rejected(put_workout):
    response = await put_workout({"name": "Squat", "sets": [{"loadKg": 60}]})

    assert response.status_code == 422


async def test_baselines_have_the_best_and_last_sets_before_the_window(client, put_workout):
    for days_ago, load_kg in [(90, 70), (80, 100), (70, 75), (60, 85)]:
        await put_workout(build_exercise(load_kg=load_kg), days_ago=days_ago)

    assert list_loads(await client.get_json("/exercises/baselines")) == [100, 85]


async def test_a_workout_without_exercises_has_no_baseline(client):
    await client.put_entry("workouts")

    assert await client.get_json("/exercises/baselines") == []


async def test_a_deleted_workout_is_no_longer_the_best(client, put_workout):
    await put_workout(build_exercise(load_kg=70), days_ago=60)
    best = (await put_workout(build_exercise(load_kg=100), days_ago=80)).json()

    await client.delete(f"/entries/workouts/{best['id']}")

    assert list_loads(await client.get_json("/exercises/baselines")) == [70]


async def test_the_history_window_applies_to_an_exercise(client, put_workout):
    await put_workout(build_exercise(load_kg=70), days_ago=60)
    await put_workout(build_exercise(load_kg=80), build_exercise("Squat", 100))

    history = await client.get_json("/exercises/history", exerciseId="bench_press")

    assert (list_loads(history["performances"]), history["hasLockedDays"]) == ([80], True)


async def test_another_user_sees_no_history(create_client, put_workout):
    await put_workout(build_exercise())
    other_client = await create_client()

    assert await other_client.get_json("/exercises/baselines") == []


async def rename_exercise(client, name, exercise_id="custom:vikng press"):
    return await client.post("/exercises/rename", json={"exerciseId": exercise_id, "name": name})


async def list_synced_exercises(client):
    workouts = (await client.get_json("/sync"))["records"]["workouts"]
    return [exercise for workout in workouts for exercise in workout["exercises"]]


async def test_a_rename_reaches_workouts_before_the_history_window(client, put_workout):
    await put_workout(build_exercise("Vikng press"), days_ago=90)

    await rename_exercise(client, "Viking press")

    [baseline] = await client.get_json("/exercises/baselines")
    assert (baseline["exerciseId"], baseline["name"]) == ("custom:viking press", "Viking press")


async def test_a_rename_is_in_the_change_feed(client, put_workout):
    await put_workout(build_exercise("Vikng press"))
    cursor = (await client.get_json("/sync"))["cursor"]

    await rename_exercise(client, "Viking press")

    [workout] = (await client.get_json(f"/sync?cursor={cursor}"))["records"]["workouts"]
    assert workout["exercises"][0]["name"] == "Viking press"


async def test_a_rename_changes_a_title_that_is_the_old_name(client, put_workout):
    await put_workout(build_exercise("Vikng press"), activity="Vikng press")

    await rename_exercise(client, "Viking press")

    [workout] = (await client.get_json("/sync"))["records"]["workouts"]
    assert workout["activity"] == "Viking press"


async def test_a_rename_keeps_any_other_title(client, put_workout):
    await put_workout(build_exercise("Vikng press"), activity="Shoulders")

    await rename_exercise(client, "Viking press")

    [workout] = (await client.get_json("/sync"))["records"]["workouts"]
    assert workout["activity"] == "Shoulders"


async def test_a_rename_to_a_name_of_the_table_adopts_that_exercise(client, put_workout):
    await put_workout(build_exercise("Vikng press"))

    await rename_exercise(client, "OHP")

    [exercise] = await list_synced_exercises(client)
    assert (exercise["exerciseId"], exercise["muscleGroup"]) == ("overhead_press", "shoulders")


async def test_a_rename_merges_the_sets_of_one_workout(client, put_workout):
    await put_workout(build_exercise("Viking press", 40), build_exercise("Vikng press", 50))

    await rename_exercise(client, "Viking press")

    [exercise] = await list_synced_exercises(client)
    assert [item["loadKg"] for item in exercise["sets"]] == [40, 40, 40, 50, 50, 50]


async def test_a_rename_leaves_other_accounts_unchanged(client, create_client, put_workout):
    await put_workout(build_exercise("Vikng press"))

    await rename_exercise(await create_client(), "Viking press")

    assert [item["name"] for item in await list_synced_exercises(client)] == ["Vikng press"]


async def test_an_exercise_of_the_table_cannot_be_renamed(client):
    assert (await rename_exercise(client, "Chest", exercise_id="bench_press")).status_code == 422
