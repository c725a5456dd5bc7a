import json

import pytest

from eval.cases import EvalCase
from eval.replay import replay_answers
from tests.fakes.answers import build_answer, build_water_answer

CASE = EvalCase(
    id="water",
    locale="en",
    messages=["a glass of water", "two more"],
    expected={"water": [{"glasses": 1}, {"glasses": 2}]},
)


@pytest.fixture
def replay_glasses(app, tmp_path):
    """Return a function that answers one turn per glass count, and returns the captured paths."""

    async def replay_glasses(*glass_counts):
        for turn_number, glasses in enumerate(glass_counts, start=1):
            answer = json.dumps(build_answer(build_water_answer(glasses)))
            (tmp_path / f"water.{turn_number}.answer.txt").write_text(answer)
        return await replay_answers(app.state.runtime, tmp_path, [CASE])

    return replay_glasses


@pytest.mark.parametrize(
    ("glass_counts", "expected_name"), [([], "water.1.request.txt"), ([1], "water.2.request.txt")]
)
async def test_only_the_first_unanswered_turn_is_captured(
    replay_glasses, glass_counts, expected_name
):
    assert [path.name for path in await replay_glasses(*glass_counts)] == [expected_name]


async def test_captured_request_has_the_messages_and_no_schema(replay_glasses):
    [path] = await replay_glasses()

    assert path.read_text().endswith("[user]\na glass of water\n")
    assert "json_schema" not in path.read_text()


async def test_answered_case_is_scored(replay_glasses, capsys):
    await replay_glasses(1, 2)

    assert "Accuracy: 1/1" in capsys.readouterr().out
