import pytest

from app.domain.account.targets import Targets
from tests.contract import load_contract_cases


@pytest.mark.parametrize("case", load_contract_cases("macro-targets"), ids=str)
def test_macro_targets_match_the_contract(case):
    targets = Targets(
        calorie_target=case["calorieTarget"],
        protein_target_g=case["proteinTargetG"],
        fat_target_g=case["fatTargetG"],
    )

    grams = {"proteinG": targets.protein_g, "carbsG": targets.carbs_g, "fatG": targets.fat_g}
    assert grams == case["expected"]
