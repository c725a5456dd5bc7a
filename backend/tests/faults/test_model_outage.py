"""Chat through the production adapter, against a model server that misbehaves."""

import json
from uuid import uuid4

import pytest

from app.integrations.chat_completions.model import ChatCompletionsModel
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.http_client import create_http_client
from dev.loopback import serve_on_loopback
from tests.fakes.answers import build_answer, build_water_answer
from tests.fakes.completions_server import CompletionsServer, build_completion
from tests.fakes.malformed_responses import MALFORMED_RESPONSES


@pytest.fixture
def model_server():
    return CompletionsServer()


@pytest.fixture
async def language_model(model_server):
    async with serve_on_loopback(model_server) as url, create_http_client() as http_client:
        yield ChatCompletionsModel(LanguageModelSettings(base_url=url), http_client)


@pytest.mark.parametrize("model_response", MALFORMED_RESPONSES)
async def test_malformed_response_is_retryable(client, model_server, model_response):
    model_server.response = model_response

    assert (await client.send_chat()).json()["code"] == "model_unavailable"


async def test_resend_after_a_prose_answer_is_saved_and_counted_once(client, model_server):
    client_id = uuid4()
    model_server.response = build_completion("Sure! I logged two glasses of water.")
    await client.send_chat(client_id=client_id)
    model_server.response = build_completion(json.dumps(build_answer(build_water_answer())))

    await client.send_chat(client_id=client_id)

    assert len(await client.list_records("water")) == 1
    assert await client.get_remaining_ai_uses() == 14
