import asyncio
from contextlib import suppress

import pytest

from app.domain.errors import AppError
from tests.fakes.completions_server import REQUEST, build_completion


@pytest.fixture
async def start_blocked_call(server):
    """Return a function that starts a call that the server answers only when the test ends."""
    server.may_answer.clear()
    calls = []

    async def start_blocked_call(model):
        calls.append(asyncio.create_task(model.complete_json(REQUEST)))
        await server.wait_for_request()

    yield start_blocked_call
    server.may_answer.set()
    await asyncio.gather(*calls)


async def test_call_without_a_free_slot_is_busy(create_model, start_blocked_call):
    model = create_model(max_concurrency=1, slot_wait_seconds=0.01)
    await start_blocked_call(model)

    with pytest.raises(AppError) as raised:
        await model.complete_json(REQUEST)

    assert raised.value.code == "model_busy"


async def test_wait_for_a_slot_does_not_count_toward_the_timeout(server, create_model):
    server.delay_seconds = 0.15
    model = create_model(max_concurrency=1, timeout_seconds=1)

    answers = await asyncio.gather(*(model.complete_json(REQUEST) for _ in range(8)))

    assert answers == ["{}"] * 8


async def test_failed_call_frees_its_slot(server, create_model):
    model = create_model(max_concurrency=1, slot_wait_seconds=0.01)
    server.response = build_completion("")
    with suppress(AppError):
        await model.complete_json(REQUEST)
    server.response = build_completion("{}")

    assert await model.complete_json(REQUEST) == "{}"
