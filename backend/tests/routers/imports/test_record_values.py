"""The values of the records that another app's rows become."""

from io import BytesIO
from zipfile import ZipFile

from tests.import_requests import (
    OATS_ROW,
    STRONG_FILE,
    build_food_file,
    import_file,
)


async def test_meal_has_the_values_and_the_local_time_of_its_row(client):
    await import_file(client, build_food_file(OATS_ROW), timezone="Asia/Seoul")

    [meal] = await client.list_records("meals")
    assert (meal["eatenAt"], meal["localDate"]) == ("2027-01-03T23:10:00.000Z", "2027-01-04")
    assert (meal["kcal"], meal["proteinG"], meal["items"][0]["grams"]) == (152, 5.3, 40)


async def test_form_that_saves_an_imported_meal_changes_none_of_its_values(client, clock):
    row = "2027-01-04,12:00,Uncategorized,Oats,40 g,152.5,27,2.6,5"
    await import_file(client, build_food_file(row))
    [meal] = await client.list_records("meals")
    clock.advance_time(minutes=1)

    version = {"updatedAt": client.create_version()}
    response = await client.put(f"/entries/meals/{meal['id']}", json=meal | version)

    assert response.json() | {"updatedAt": meal["updatedAt"], "revision": meal["revision"]} == meal


async def test_daily_totals_become_readings_and_water_entries(client):
    content = BytesIO()
    with ZipFile(content, "w") as archive:
        for name, value in {"steps": 9000, "sleep-hours": 7.5, "water-intake": 6000}.items():
            rows = f"Date,Value,Secondary Value,Last Updated\n12/24/2026,{value},0,"
            archive.writestr(f"{name}.csv", rows)

    await import_file(client, content.getvalue(), weightUnit="kg")

    records = (await client.get_json("/sync"))["records"]
    readings = {(day["steps"], day["sleepMin"]) for day in records["healthDays"]}
    assert readings == {(9000, None), (None, 450)}
    assert sorted(entry["glasses"] for entry in records["water"]) == [4, 20]


async def test_row_of_today_without_a_time_is_not_placed_in_the_future(client):
    await import_file(client, build_food_file("2027-01-10,,Dinner,Soup,1 bowl,200,,,"))

    [meal] = await client.list_records("meals")
    assert meal["eatenAt"] == "2027-01-10T12:00:00.000Z"


async def test_workout_equals_the_same_one_from_the_form(client):
    await client.put_entry("weights", kg=80, at="2027-01-02T08:00:00Z")
    await import_file(client, STRONG_FILE, weightUnit="kg")
    [imported] = await client.list_records("workouts")

    exercises = [
        {"name": "Squat (Barbell)", "sets": [{"reps": 8, "loadKg": 60}]},
        {"name": "Tyre Drag", "sets": [{"reps": 8, "loadKg": 40}]},
    ]
    response = await client.put_entry("workouts", durationMin=60, exercises=exercises)

    for name in ("activityId", "met", "bodyWeightKg", "kcalBurned", "exercises"):
        assert imported[name] == response.json()[name]
    assert [item["exerciseId"] for item in imported["exercises"]] == ["squat", "custom:tyre drag"]


async def test_workout_uses_the_body_weight_of_its_date(client):
    await client.put_entry("weights", kg=80, at="2027-01-02T08:00:00Z")
    await client.put_entry("weights", kg=77, at="2027-01-09T08:00:00Z")

    await import_file(client, STRONG_FILE, weightUnit="kg")

    [workout] = await client.list_records("workouts")
    assert workout["bodyWeightKg"] == 80
