"""The keyword model was written with these cases in view, so they measure no accuracy here."""

import pytest

from dev.keyword_model.model import KeywordModel
from eval.cases import load_cases
from eval.report import format_failure
from eval.runner import run_case

TEXT_CASES = [case for case in load_cases() if case.photo_text is None]


@pytest.fixture
def language_model():
    return KeywordModel()


@pytest.mark.parametrize("locale", ["en", "es", "ko", "ja"])
async def test_ordinary_sentences_store_the_expected_rows(app, locale):
    cases = [case for case in TEXT_CASES if case.locale == locale]

    results = [await run_case(app.state.runtime, case) for case in cases]

    assert [format_failure(result) for result in results if not result.is_correct] == []
