from dataclasses import replace

import pytest
from starlette.responses import HTMLResponse, JSONResponse

from app.domain.errors import AppError
from app.integrations.http_client import create_http_client
from app.integrations.language_model import (
    ChatCompletionsModel,
    CompletionRequest,
    LanguageModelSettings,
    PromptMessage,
)
from tests.fakes.completions_server import CompletionsServer, build_completion
from tests.loopback import find_free_port, serve_on_loopback

REQUEST = CompletionRequest([PromptMessage("user", "물 두 잔")], "Answer", {"type": "object"})


@pytest.fixture
async def server():
    server = CompletionsServer()
    async with serve_on_loopback(server) as base_url:
        server.base_url = f"{base_url}/v1"
        yield server


async def complete_json(base_url, request=REQUEST, **settings):
    async with create_http_client() as http_client:
        model_settings = LanguageModelSettings(base_url=base_url, model="test-model", **settings)
        return await ChatCompletionsModel(model_settings, http_client).complete_json(request)


async def get_error_code(base_url, **settings):
    with pytest.raises(AppError) as raised:
        await complete_json(base_url, **settings)
    return raised.value.code


async def test_returns_the_content_of_the_completion(server):
    server.response = build_completion('{"reply": "좋아요"}')

    assert await complete_json(server.base_url) == '{"reply": "좋아요"}'


async def test_requests_strict_json_without_thinking_or_streaming(server):
    await complete_json(server.base_url)

    assert server.requests[0].url.path == "/v1/chat/completions"
    assert server.bodies[0] == {
        "model": "test-model",
        "messages": [{"role": "user", "content": "물 두 잔"}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "Answer", "schema": {"type": "object"}, "strict": True},
        },
        "temperature": 0,
        "reasoning_effort": "none",
        "max_tokens": 4096,
        "stream": False,
    }


async def test_sends_the_api_key_as_a_bearer_token(server):
    await complete_json(server.base_url, api_key="key-1")

    assert server.requests[0].headers["authorization"] == "Bearer key-1"


async def test_sends_an_image_as_a_data_uri(server):
    request = replace(REQUEST, messages=[PromptMessage("user", "Lunch", jpeg_image=b"abc")])

    await complete_json(server.base_url, request)

    image_part = server.bodies[0]["messages"][0]["content"][1]
    assert image_part["image_url"] == {"url": "data:image/jpeg;base64,YWJj"}


@pytest.mark.parametrize(
    "response",
    [
        JSONResponse({"error": "server busy"}, 503),
        JSONResponse({"error": {"message": "model not found"}}, 404),
        JSONResponse({"choices": []}),
        HTMLResponse("<h1>Proxy error</h1>"),
    ],
)
async def test_response_without_a_completion_means_unavailable(server, response):
    server.response = response

    assert await get_error_code(server.base_url) == "model_unavailable"


async def test_slow_server_means_unavailable(server):
    server.delay_seconds = 0.5

    assert await get_error_code(server.base_url, timeout_seconds=0.05) == "model_unavailable"


async def test_refused_connection_means_unavailable():
    assert await get_error_code(f"http://127.0.0.1:{find_free_port()}") == "model_unavailable"


@pytest.mark.parametrize("response", [build_completion('{"a', "length"), build_completion(None)])
async def test_truncated_or_empty_answer_is_invalid(server, response):
    server.response = response

    assert await get_error_code(server.base_url) == "model_answer_invalid"
