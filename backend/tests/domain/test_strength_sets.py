import pytest

from app.domain.strength.sets import estimate_one_rep_max_kg, find_best_set, sum_volume_kg
from app.schemas.exercises import ExerciseSetRead
from tests.contract import load_contract_cases


@pytest.mark.parametrize(
    "case", load_contract_cases("strength-sets"), ids=lambda case: case["name"]
)
def test_set_figures_match_the_contract(case):
    sets = [ExerciseSetRead(**fields) for fields in case["sets"]]
    exercise_id = case.get("exerciseId", "bench_press")

    best_set = find_best_set(sets, exercise_id)

    assert best_set is sets[case["expected"]["bestIndex"]]
    assert estimate_one_rep_max_kg(best_set, exercise_id) == pytest.approx(
        case["expected"]["oneRepMaxKg"]
    )
    assert sum_volume_kg(sets, exercise_id) == case["expected"]["volumeKg"]
