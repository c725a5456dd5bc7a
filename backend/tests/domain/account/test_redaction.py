import pytest

from app.domain.account.tracking import Tracking
from tests.contract import load_contract_cases

CASES = load_contract_cases("redaction")


def build_tracking(case):
    return Tracking(**dict.fromkeys(case["hiddenTopics"], False))


@pytest.mark.parametrize("case", CASES)
def test_sentences_with_hidden_figures_are_removed(case):
    assert build_tracking(case).redact_text(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES)
def test_every_partial_result_is_a_prefix_of_the_final_one(case):
    for length in range(len(case["text"]) + 1):
        partial_result = build_tracking(case).redact_text(case["text"][:length], is_partial=True)

        assert case["expected"].startswith(partial_result)
