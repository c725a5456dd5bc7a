import json

import pytest

from tests.fakes.answers import build_answer, build_reference_answer


@pytest.fixture
def send_answer(client, language_model):
    """Return a function that sends a message, has it answered as given, and returns the records."""

    async def send_answer(*operations, text="Hello", **answer_fields):
        language_model.queue_answers(build_answer(*operations, **answer_fields))
        return (await client.send_chat(text)).raise_for_status().json()["records"]

    return send_answer


@pytest.fixture
def read_next_context(client, language_model):
    """Return a function that sends a message and returns the context that the model received."""

    async def read_next_context(**form_fields):
        await client.send_chat(**form_fields)
        system_message = language_model.requests[-1].messages[0]
        return json.loads(system_message.text.rpartition("\n")[2])

    return read_next_context


@pytest.fixture
def send_amend(send_answer):
    async def send_amend(**fields):
        return await send_answer(build_reference_answer("amend", **fields))

    return send_amend


@pytest.fixture
def ask(send_answer):
    async def ask(metric, *operations, **fields):
        records = await send_answer({"action": "query", "metric": metric, **fields}, *operations)
        return records["messages"][-1]["cards"][-1]

    return ask
