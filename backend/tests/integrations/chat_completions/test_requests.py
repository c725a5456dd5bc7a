from dataclasses import replace

from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.language_model import PromptMessage
from tests.fakes.completions_server import REQUEST

IMAGE_PART = {"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,YWJj"}}


def build_photo_request(text):
    return replace(REQUEST, messages=[PromptMessage("user", text, jpeg_image=b"abc")])


async def test_requests_streamed_json_without_thinking(server, create_model):
    await create_model().complete_json(REQUEST)

    assert server.requests[0].url.path == "/v1/chat/completions"
    assert server.bodies[0] == {
        "model": "test-model",
        "messages": [{"role": "user", "content": "물 두 잔"}],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "Answer", "schema": {"type": "object"}},
        },
        "temperature": 0,
        "reasoning_effort": "none",
        "max_tokens": 4096,
        "stream": True,
        "stream_options": {"include_usage": True},
    }


async def test_sends_the_api_key_as_a_bearer_token(server, create_model):
    await create_model(api_key="key-1").complete_json(REQUEST)

    assert server.requests[0].headers["authorization"] == "Bearer key-1"


async def test_image_precedes_its_text(server, create_model):
    await create_model().complete_json(build_photo_request("Lunch"))

    parts = server.bodies[0]["messages"][0]["content"]
    assert parts == [IMAGE_PART, {"type": "text", "text": "Lunch"}]


async def test_empty_text_part_is_omitted(server, create_model):
    await create_model().complete_json(build_photo_request(""))

    assert server.bodies[0]["messages"][0]["content"] == [IMAGE_PART]


async def test_request_option_replaces_a_default(server, create_model):
    await create_model(request_options={"reasoning_effort": "low"}).complete_json(REQUEST)

    assert server.bodies[0]["reasoning_effort"] == "low"


async def test_null_request_option_removes_its_key(server, create_model):
    await create_model(request_options={"max_tokens": None}).complete_json(REQUEST)

    assert "max_tokens" not in server.bodies[0]


def test_request_options_are_read_as_json(monkeypatch):
    monkeypatch.setenv("LLM_REQUEST_OPTIONS", '{"max_tokens": null, "top_k": 20}')

    assert LanguageModelSettings().request_options == {"max_tokens": None, "top_k": 20}
