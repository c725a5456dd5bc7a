import pytest

from app.domain.account.calorie_text import remove_calorie_sentences
from tests.contract import load_contract_cases

CASES = load_contract_cases("calorie-text")


@pytest.mark.parametrize("case", CASES)
def test_sentences_with_calories_are_removed(case):
    assert remove_calorie_sentences(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES)
def test_every_partial_result_is_a_prefix_of_the_final_one(case):
    for length in range(len(case["text"]) + 1):
        partial_result = remove_calorie_sentences(case["text"][:length], is_partial=True)

        assert case["expected"].startswith(partial_result)
