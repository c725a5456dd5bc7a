import pytest

from app.domain.errors import AppError
from app.domain.foods.barcodes import normalize_barcode
from tests.contract import load_contract_cases

CASES = load_contract_cases("barcodes")
MESSAGES_BY_PROBLEM = {"length": "must have 8", "checkDigit": "check digit"}


@pytest.mark.parametrize("case", CASES["valid"], ids=lambda case: case["name"])
def test_barcode_is_normalized(case):
    assert normalize_barcode(case["text"]) == case["barcode"]


@pytest.mark.parametrize("case", CASES["invalid"], ids=lambda case: case["name"])
def test_invalid_barcode_is_rejected_with_its_cause(case):
    with pytest.raises(AppError, match=MESSAGES_BY_PROBLEM[case["problem"]]):
        normalize_barcode(case["text"])
