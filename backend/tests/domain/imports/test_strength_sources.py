from datetime import date, time

import pytest

from app.domain.imports.records import (
    ImportedExercise,
    ImportedMeasurement,
    ImportedSet,
    ImportedWeight,
    ImportedWorkout,
)
from app.domain.units import KG_PER_POUND, KM_PER_MILE
from tests.domain.imports import samples
from tests.domain.imports.samples import read_error, read_records, read_skips

JANUARY_15 = date(2027, 1, 15)
STRONG_HEADER = "Date,Workout Name,Exercise Name,Set Order,kg,Reps\n"


def test_strong_sets_with_one_start_form_one_workout():
    exercises = [
        ImportedExercise("Squat (Barbell)", [ImportedSet(reps=8, load_kg=62.5)]),
        ImportedExercise("Plank", [ImportedSet(seconds=60)]),
    ]

    assert read_records(samples.STRONG_COMMA, weight_unit="kg") == [
        ImportedWorkout(JANUARY_15, time(18), "Legs", duration_min=65, exercises=exercises)
    ]


def test_strong_unit_of_a_row_takes_precedence_over_the_answer():
    [workout] = read_records(samples.STRONG_UNIT_COLUMNS, weight_unit="lb")

    assert [item.load_kg for item in workout.exercises[0].sets] == [135 * KG_PER_POUND, 62.5]


def test_strong_warm_up_is_marked_and_rest_timer_is_not_a_set():
    assert read_records(samples.STRONG_UNIT_HEADERS)[0].exercises[0].sets == [
        ImportedSet(reps=8, load_kg=40, is_warm_up=True),
        ImportedSet(reps=5, load_kg=60),
    ]


def test_run_becomes_a_workout_whose_minutes_are_counted_once():
    workouts = read_records(samples.STRONG_UNIT_HEADERS)

    assert [(item.name, item.duration_min, item.distance_km) for item in workouts] == [
        ("Legs", 50, None),
        ("Running", 15, 2.5),
    ]


def test_strong_2017_layout_has_the_unit_as_its_column_name():
    [workout] = read_records(samples.STRONG_2017)

    assert workout.exercises[0].sets == [ImportedSet(reps=8, load_kg=60)]


@pytest.mark.parametrize("reps", ["8", "8.0"])
def test_strong_translated_header_is_matched_by_position(reps):
    header = "Date,Entraînement,Durée,Exercice,Série,Poids,Réps,Distance,Secondes,Notes,RPE"
    translated = header + "\n" + samples.STRONG_COMMA.partition("\n")[2].replace(",8,", f",{reps},")

    assert read_records(translated, weight_unit="kg") == read_records(
        samples.STRONG_COMMA, weight_unit="kg"
    )


@pytest.mark.parametrize(
    ("duration", "expected_minutes"),
    [("2h", 120), ("38min", 38), ("1h 2min", 62), ("1時間5分", 65), ("45s", 1), ("73h 4m", None)],
)
def test_strong_duration(duration, expected_minutes):
    [workout] = read_records(samples.STRONG_COMMA.replace("1h 5m", duration), weight_unit="kg")

    assert workout.duration_min == expected_minutes


def test_sets_sorted_by_exercise_still_form_their_workouts():
    content = STRONG_HEADER + (
        "2027-01-04 18:00,A,Bench,1,60,8\n2027-01-06 18:00,A,Bench,1,60,8\n"
        "2027-01-04 18:00,A,Squat,1,80,8\n2027-01-06 18:00,A,Squat,1,80,8\n"
    )

    assert [len(workout.exercises) for workout in read_records(content)] == [2, 2]


def test_bad_set_is_skipped_without_its_workout():
    content = STRONG_HEADER + "2027-01-04,A,Squat,1,80,8\n2027-01-04,A,Squat,2,8000,8\n"

    assert read_skips(content) == [(3, "out_of_range")]
    assert read_records(content)[0].exercises[0].sets == [ImportedSet(reps=8, load_kg=80)]


def test_set_beyond_the_limit_of_an_exercise_is_skipped():
    assert read_skips(STRONG_HEADER + "2027-01-04,A,Squat,1,80,8\n" * 101) == [
        (102, "out_of_range")
    ]


def test_loads_of_an_incomplete_strong_file_are_not_read_as_body_weights():
    content = "Date,Exercise Name,Weight\n2027-01-04,Squat,80\n"

    assert read_error(content, weight_unit="kg").reason == "unknown_format"


def test_hevy_imperial_workouts_are_converted():
    sets = [
        ImportedSet(reps=10, load_kg=100 * KG_PER_POUND, is_warm_up=True),
        ImportedSet(reps=8, load_kg=135 * KG_PER_POUND),
    ]

    assert read_records(samples.HEVY_WORKOUTS) == [
        ImportedWorkout(
            JANUARY_15, time(23, 30), "Legs", 65, exercises=[ImportedExercise("Squat", sets)]
        ),
        ImportedWorkout(date(2027, 1, 4), time(7), "Running", 30, distance_km=3 * KM_PER_MILE),
    ]


def test_hevy_measurement_has_a_weight_and_body_values():
    assert read_records(samples.HEVY_MEASUREMENTS) == [
        ImportedWeight(JANUARY_15, time(8), 70.5),
        ImportedMeasurement(JANUARY_15, waist_cm=80, body_fat_percent=21.5),
    ]
