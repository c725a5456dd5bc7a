import pytest

from app.data.activities import find_activity
from app.data.exercises import find_exercise, load_exercises, load_import_names


def test_the_table_has_200_exercises_named_in_every_language():
    assert sum(all(exercise.names.values()) for exercise in load_exercises()) >= 200


def test_every_name_and_alias_finds_its_own_exercise():
    ambiguous_names = [
        name
        for exercise in load_exercises()
        for name in (exercise.id, *exercise.names.values(), *exercise.aliases)
        if find_exercise(name) is not exercise
    ]

    assert ambiguous_names == []


def test_every_exercise_has_a_known_activity():
    assert all(find_activity(exercise.activity_id) for exercise in load_exercises())


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("ＲＤＬs", "romanian_deadlift"),
        ("Pull Ups", "pull_up"),
        ("bench presses", "bench_press"),
        ("sentadillas", "squat"),
        ("사레레", "lateral_raise"),
        ("ラットプル", "lat_pulldown"),
    ],
)
def test_slang_and_spelling_variants_are_found(name, expected_id):
    assert find_exercise(name).id == expected_id


def test_every_import_name_finds_its_own_exercise():
    for exercise_id, names in load_import_names().items():
        assert {find_exercise(name).id for name in names} == {exercise_id}


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("Squat (Barbell)", "squat"),
        ("Squat (Smith Machine)", "smith_machine_squat"),
        ("Bench Press (Dumbbell)", "dumbbell_bench_press"),
        ("Bicep Curl (Barbell)", "barbell_curl"),
        ("Pull Up (Assisted)", "assisted_pull_up"),
    ],
)
def test_equipment_in_parentheses_selects_the_exercise(name, expected_id):
    assert find_exercise(name).id == expected_id


def test_other_equipment_does_not_match_the_barbell_exercise():
    assert find_exercise("Deadlift (Band)") is None
