"""Replays answers that a model wrote from the prompt alone, through the production adapter."""

import shutil
from pathlib import Path

import pytest

from eval.cases import OPERATION_CASES_PATH, load_cases
from eval.replay import replay_answers

ANSWERS_DIRECTORY = Path(__file__).with_name("answers")
CASES_BY_ID = {case.id: case for case in load_cases(OPERATION_CASES_PATH)}
ANSWERED_CASE_IDS = sorted({path.name.partition(".")[0] for path in ANSWERS_DIRECTORY.iterdir()})


@pytest.mark.parametrize("case_id", ANSWERED_CASE_IDS)
async def test_written_answers_give_the_expected_rows_and_cards(app, tmp_path, capsys, case_id):
    # A replay writes the request of an unanswered turn into its directory.
    directory = shutil.copytree(ANSWERS_DIRECTORY, tmp_path / "answers")

    await replay_answers(app.state.runtime, directory, [CASES_BY_ID[case_id]])

    assert "Accuracy: 1/1" in capsys.readouterr().out
