"""The keyword model was written with these cases in view, so they measure no accuracy here."""

import pytest

from dev.keyword_model.model import KeywordModel
from eval.cases import LOGGING_CASES_PATH, load_cases
from eval.report import format_failure
from eval.runner import run_case

TEXT_CASES = [case for case in load_cases(LOGGING_CASES_PATH) if case.photo_text is None]


@pytest.fixture
def language_model():
    return KeywordModel()


@pytest.mark.parametrize("case", TEXT_CASES, ids=lambda case: f"{case.locale}: {case.messages[-1]}")
async def test_message_stores_the_expected_rows(app, case):
    result = await run_case(app.state.runtime, case)

    assert result.is_correct, format_failure(result)
