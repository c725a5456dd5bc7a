import pytest

from app.data.crisis_signals import detect_crisis_locale
from tests.contract import load_contract_cases


@pytest.mark.parametrize(
    "case", load_contract_cases("crisis-signals"), ids=lambda case: case["text"]
)
def test_only_a_signal_is_detected_with_its_language(case):
    assert detect_crisis_locale(case["text"]) == case["expected"]
