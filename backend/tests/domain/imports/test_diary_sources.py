from datetime import date, time

import pytest

from app.domain.imports.records import (
    ImportedExercise,
    ImportedMeal,
    ImportedMeasurement,
    ImportedSet,
    ImportedSleep,
    ImportedSteps,
    ImportedWater,
    ImportedWeight,
    ImportedWorkout,
)
from app.domain.units import KG_PER_POUND, ML_PER_FLUID_OUNCE
from tests.domain.imports import samples
from tests.domain.imports.samples import open_sample, read_records, read_skips

JANUARY_4 = date(2027, 1, 4)
JANUARY_15 = date(2027, 1, 15)


@pytest.mark.parametrize(
    ("sample", "expected_source"),
    [
        (samples.MYFITNESSPAL_NUTRITION, "myfitnesspal"),
        (samples.MYFITNESSPAL_MEASUREMENTS, "myfitnesspal"),
        (samples.CRONOMETER_BIOMETRICS, "cronometer"),
        (samples.LOSE_IT_WEIGHTS, "lose_it"),
        (samples.WITHINGS_WEIGHTS, "withings"),
        (samples.STRONG_COMMA, "strong"),
        (samples.HEVY_MEASUREMENTS, "hevy"),
        (samples.CLUE_DAYS, "clue"),
        (samples.DRIP_DAYS, "drip"),
    ],
    ids=lambda value: value[:16],
)
def test_source_is_recognized_by_its_columns(sample, expected_source):
    assert open_sample(sample, weight_unit="kg").source == expected_source


def test_myfitnesspal_meal_has_its_time_and_nutrients():
    assert read_records(samples.MYFITNESSPAL_NUTRITION)[0] == ImportedMeal(
        JANUARY_4, time(13, 25), "lunch", "Lunch", 1210.5, 35, 70, 20, 9, 6, 1700
    )


def test_renamed_meal_keeps_its_name_and_has_no_type():
    meal = read_records(samples.MYFITNESSPAL_NUTRITION)[1]

    assert (meal.name, meal.meal_type) == ("Second breakfast", None)


def test_myfitnesspal_girths_are_in_inches_when_weights_are_in_pounds():
    assert read_records(samples.MYFITNESSPAL_MEASUREMENTS, weight_unit="lb") == [
        ImportedWeight(JANUARY_4, None, 154 * KG_PER_POUND),
        ImportedWeight(JANUARY_15, None, 153.6 * KG_PER_POUND),
        ImportedMeasurement(JANUARY_4, waist_cm=81.28),
    ]


def test_myfitnesspal_exercises_are_cardio_sets_or_steps():
    squat = ImportedExercise("Squat", [ImportedSet(reps=8, load_kg=100 * KG_PER_POUND)] * 2)

    assert read_records(samples.MYFITNESSPAL_EXERCISES) == [
        ImportedWorkout(JANUARY_4, None, "Walking, brisk", duration_min=30, kcal_burned=140),
        ImportedWorkout(JANUARY_15, None, "Squat", exercises=[squat]),
        ImportedSteps(JANUARY_15, 9120),
    ]


def test_cronometer_serving_has_its_food_name_and_grams():
    assert read_records(samples.CRONOMETER_SERVINGS)[0] == ImportedMeal(
        JANUARY_4, time(8, 10), "breakfast", "Oats, Dry", 152, 5.3, 27, 2.6, 0.4, 4, grams=40
    )


def test_cronometer_serving_without_energy_is_skipped():
    assert read_skips(samples.CRONOMETER_SERVINGS) == [(4, "missing_value")]


def test_cronometer_biometrics_are_converted_by_the_unit_of_their_row():
    assert read_records(samples.CRONOMETER_BIOMETRICS) == [
        ImportedWeight(JANUARY_4, None, 70.2),
        ImportedWeight(JANUARY_15, None, 154.5 * KG_PER_POUND),
        ImportedSleep(JANUARY_15, 450),
        ImportedMeasurement(JANUARY_15, waist_cm=81, body_fat_percent=22.5),
    ]


def test_cronometer_energy_balance_is_not_a_workout():
    assert read_records(samples.CRONOMETER_EXERCISES) == [
        ImportedWorkout(JANUARY_4, None, "Running", duration_min=30, kcal_burned=281)
    ]


def test_lose_it_food_has_month_first_date_and_grouped_calories():
    assert read_records(samples.LOSE_IT_FOODS) == [
        ImportedMeal(JANUARY_4, None, "lunch", "Rice", 1050, 4, 42, 0.4, grams=800)
    ]


@pytest.mark.parametrize("sample", [samples.LOSE_IT_FOODS, samples.LOSE_IT_WEIGHTS], ids=len)
def test_lose_it_deleted_row_is_skipped(sample):
    assert read_skips(sample, weight_unit="lb") == [(3, "deleted")]


def test_lose_it_exercise_has_positive_calories():
    assert read_records(samples.LOSE_IT_EXERCISES) == [
        ImportedWorkout(JANUARY_4, None, "Walking", duration_min=30, kcal_burned=120)
    ]


@pytest.mark.parametrize(
    ("file_name", "value", "expected"),
    [
        ("steps.csv", '"8,500"', ImportedSteps(JANUARY_4, 8500)),
        ("sleep-hours (1).csv", "7.25", ImportedSleep(JANUARY_4, 435)),
        ("water-intake.csv", "64", ImportedWater(JANUARY_4, 64 * ML_PER_FLUID_OUNCE)),
        ("water-intake.csv", "1900", ImportedWater(JANUARY_4, 1900)),
    ],
)
def test_lose_it_daily_total_is_identified_by_its_file_name(file_name, value, expected):
    content = f"Date,Value,Secondary Value,Last Updated\n01/04/2027,{value},,\n"

    assert read_records(content, file_name=file_name) == [expected]


def test_withings_fat_mass_becomes_a_percentage():
    assert read_records(samples.WITHINGS_WEIGHTS) == [
        ImportedWeight(JANUARY_15, time(7, 12, 40), 80),
        ImportedWeight(JANUARY_4, time(7, 30, 2), 80.4),
        ImportedMeasurement(JANUARY_15, body_fat_percent=25),
    ]


def test_withings_header_in_any_language_gives_the_unit():
    content = 'Päivämäärä,"Paino (lb)","Rasvamassa (lb)"\n2027-01-04 07:30:02,154,\n'

    assert read_records(content) == [ImportedWeight(JANUARY_4, time(7, 30, 2), 154 * KG_PER_POUND)]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("2027-02-30,Lunch,500", "invalid_date"),
        ("Total,,500", "invalid_date"),
        ("2027-01-04,Lunch,lots", "invalid_number"),
        ("2027-01-04,Lunch,", "missing_value"),
        ("2027-01-04,Lunch,-5", "out_of_range"),
        ("2027-01-04,Lunch,99999", "out_of_range"),
        ("1970-01-01,Lunch,500", "out_of_range"),
        ("2027-01-04,Lunch,500,5", "malformed_row"),
    ],
)
def test_bad_row_is_skipped_with_its_line_and_reason(row, expected_reason):
    content = f"Date,Meal,Calories\n\n{row}\n2027-01-05,Lunch,500\n"

    assert read_skips(content) == [(3, expected_reason)]
