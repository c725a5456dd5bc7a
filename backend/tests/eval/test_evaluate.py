import json

import pytest
from starlette.responses import Response

from app.integrations.chat_completions.settings import LanguageModelSettings
from dev.loopback import serve_on_loopback
from eval.cases import EvalCase
from eval.evaluate import ModelUnavailableError, evaluate_model
from tests.fakes.answers import build_answer, build_water_answer
from tests.fakes.completions_server import CompletionsServer, build_completion


def build_water_case(glasses, **overrides):
    expected = {"water": [{"glasses": glasses}]}
    return EvalCase(
        id="water", locale="en", messages=[f"{glasses} glasses"], expected=expected, **overrides
    )


@pytest.fixture
def server():
    """Answers every message with two glasses of water."""
    server = CompletionsServer()
    content = json.dumps(build_answer(build_water_answer(2)))
    usage = {"prompt_tokens": 900, "completion_tokens": 60}
    server.response = build_completion(content, usage=usage)
    return server


@pytest.fixture
def evaluate_cases(app, server, capsys):
    async def evaluate_cases(*cases):
        async with serve_on_loopback(server) as base_url:
            await evaluate_model(app.state.runtime, LanguageModelSettings(base_url=base_url), cases)
        return capsys.readouterr().out

    return evaluate_cases


async def test_accuracy_counts_the_cases_whose_stored_rows_match(evaluate_cases):
    output = await evaluate_cases(build_water_case(2), build_water_case(3))

    assert "Accuracy: 1/2 (50%)" in output
    assert "FAIL water: 3 glasses" in output


async def test_summary_has_latency_and_tokens(evaluate_cases):
    output = await evaluate_cases(build_water_case(2))

    assert "Latency per message: median" in output
    assert "Mean tokens per call: 900 in, 60 out" in output


async def test_invalid_answer_fails_its_case(evaluate_cases, server):
    server.response = build_completion("not JSON")

    assert "error: model_answer_invalid" in await evaluate_cases(build_water_case(2))


async def test_photo_case_sends_an_image(evaluate_cases, server):
    await evaluate_cases(build_water_case(2, photo_text="Energy 450 kcal"))

    assert server.bodies[0]["messages"][-1]["content"][0]["type"] == "image_url"


async def test_unavailable_model_stops_the_run(evaluate_cases, server):
    server.response = Response(status_code=404)

    with pytest.raises(ModelUnavailableError):
        await evaluate_cases(build_water_case(2))
