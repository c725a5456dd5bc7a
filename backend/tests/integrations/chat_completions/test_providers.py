"""The chat request, with the `LLM_REQUEST_OPTIONS` that docs/ai.md gives for each server."""

import pytest

from app.ai.json_schema import build_json_schema
from app.domain.errors import AppError
from app.integrations.language_model import CompletionRequest, PromptMessage
from app.services.chat.answer import ChatAnswer
from tests.fakes.provider_server import ProviderServer

CHAT_REQUEST = CompletionRequest(
    [PromptMessage("user", "Two eggs")], "ChatAnswer", build_json_schema(ChatAnswer)
)
NO_REASONING = ("reasoning_effort", "none")
GRAMMAR_KEYWORDS = ("$ref", "prefixItems", "multipleOf", "uniqueItems", "contains")
GEMINI_KEYWORDS = ("$ref", "maxItems", "const", "oneOf", "default")

SERVERS_WITHOUT_OPTIONS = [
    pytest.param(ProviderServer(rejected_schema_keywords=GRAMMAR_KEYWORDS), id="self-hosted"),
    pytest.param(ProviderServer(rejected_schema_keywords=GEMINI_KEYWORDS), id="Gemini Flash"),
]
SERVERS_WITH_OPTIONS = [
    pytest.param(
        ProviderServer(rejected_keys=("max_tokens",), rejected_schema_keywords=("oneOf",)),
        {"max_tokens": None, "max_completion_tokens": 4096, "temperature": None},
        id="OpenAI reasoning models",
    ),
    pytest.param(
        ProviderServer(rejected_keys=("reasoning_effort",), rejected_schema_keywords=("oneOf",)),
        {"reasoning_effort": None},
        id="OpenAI 4o and 4.1",
    ),
    pytest.param(
        ProviderServer(rejected_values=(NO_REASONING,), rejected_schema_keywords=GEMINI_KEYWORDS),
        {"reasoning_effort": "low"},
        id="Gemini Pro",
    ),
    pytest.param(
        ProviderServer(rejected_values=(NO_REASONING,), rejected_schema_keywords=GRAMMAR_KEYWORDS),
        {"reasoning_effort": None, "chat_template_kwargs": {"enable_thinking": False}},
        id="older llama.cpp and vLLM",
    ),
]


@pytest.mark.parametrize("server", SERVERS_WITHOUT_OPTIONS)
async def test_default_request_is_accepted(create_model):
    assert await create_model().complete_json(CHAT_REQUEST) == "{}"


@pytest.mark.parametrize(("server", "options"), SERVERS_WITH_OPTIONS)
async def test_request_with_the_documented_options_is_accepted(create_model, options):
    assert await create_model(request_options=options).complete_json(CHAT_REQUEST) == "{}"


@pytest.mark.parametrize("server", [ProviderServer(rejected_keys=("max_tokens",))])
async def test_request_without_the_required_options_is_final(create_model):
    with pytest.raises(AppError) as raised:
        await create_model().complete_json(CHAT_REQUEST)

    assert raised.value.code == "model_request_rejected"
