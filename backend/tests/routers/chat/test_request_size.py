from uuid import uuid4

import pytest

from app.domain.limits import MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH
from tests.fakes import answers

LONG_MESSAGE = "밥" * MAX_MESSAGE_LENGTH
LONG_NAME = '김"' * (MAX_NAME_LENGTH // 2)


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax", locale="ko")


async def fill_context(client, send_answer):
    goal = {"setId": str(uuid4()), "title": LONG_NAME, "metric": "manual", "target": 1}
    for _ in range(3):
        (await client.put_record("/goals", startDate="2027-01-10", **goal)).raise_for_status()
    await send_answer(answers.build_fast_answer(), answers.build_weight_answer())
    for index in range(10):
        await send_answer(
            answers.build_promise_answer(title=LONG_NAME),
            answers.build_meal_answer(*[answers.build_item_answer(LONG_NAME, kcal=10)] * 30),
            *[answers.build_fact(f"{index}{letter}{'콩' * 100}") for letter in "abc"],
            text=LONG_MESSAGE,
            reply=LONG_MESSAGE,
        )


@pytest.mark.parametrize("message_length", [10, 700, MAX_MESSAGE_LENGTH])
async def test_text_with_a_full_korean_context_is_at_most_16000_bytes(
    client, send_answer, language_model, message_length
):
    await fill_context(client, send_answer)

    await client.send_chat(LONG_MESSAGE[:message_length])

    messages = language_model.requests[-1].messages
    assert sum(len(message.text.encode()) for message in messages) <= 16_000
