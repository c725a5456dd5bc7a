import pytest

from app.domain.entries.workout_energy import compute_workout_kcal, estimate_duration_min
from app.schemas.exercises import ExerciseSetRead
from tests.contract import load_contract_cases


@pytest.mark.parametrize(
    "case", load_contract_cases("workout-energy"), ids=lambda case: case["name"]
)
def test_workout_energy_matches_the_contract(case):
    duration_min = case.get("durationMin") or estimate_duration_min(
        distance_km=case.get("distanceKm"),
        sets=case.get("sets"),
        reps=case.get("reps"),
        speed_kmh=case.get("speedKmh"),
        seconds_per_rep=case.get("secondsPerRep"),
        exercise_sets=[ExerciseSetRead(**fields) for fields in case.get("exerciseSets", [])],
    )

    kcal = compute_workout_kcal(case["met"], case["bodyWeightKg"], duration_min)

    assert {"durationMin": duration_min, "kcal": kcal} == case["expected"]
