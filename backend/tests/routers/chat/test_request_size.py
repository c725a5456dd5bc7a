from uuid import uuid4

import pytest

from app.ai.structured_output import RETRY_NOTE
from app.domain.chat.memories import MAX_PINNED_FACT_BYTES, count_fact_bytes
from app.domain.limits import MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH
from app.services.chat.operations.registry import OPERATIONS
from tests.fakes import answers

LONG_MESSAGE = "밥" * MAX_MESSAGE_LENGTH
KOREAN_PROSE = ("아침에는 계란 두 개와 토스트를 먹고 공원에서 산책했어요. " * 100)[
    :MAX_MESSAGE_LENGTH
]
PINNED_FACTS = [f"{index}{'콩' * 96}00" for index in range(10)]
LONG_NAME = '김"' * (MAX_NAME_LENGTH // 2)


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax", locale="ko")


async def fill_context(client, send_answer):
    goal = {"setId": str(uuid4()), "title": LONG_NAME, "metric": "manual", "target": 1}
    for _ in range(3):
        (await client.put_record("/goals", startDate="2027-01-10", **goal)).raise_for_status()
    await send_answer(answers.build_fast_answer(), answers.build_weight_answer())
    await send_answer(*[answers.build_fact(fact, category="allergy") for fact in PINNED_FACTS])
    for index in range(10):
        await send_answer(
            answers.build_promise_answer(title=LONG_NAME),
            answers.build_meal_answer(*[answers.build_item_answer(LONG_NAME, kcal=10)] * 30),
            *[answers.build_fact(f"{index}{letter}{'콩' * 100}") for letter in "abc"],
            text=LONG_MESSAGE,
            reply=LONG_MESSAGE,
        )


@pytest.fixture
async def send_with_full_context(client, send_answer, language_model):
    """Return a function that sends a text and returns the texts of the prompt's messages."""
    assert count_fact_bytes(PINNED_FACTS) == MAX_PINNED_FACT_BYTES
    await fill_context(client, send_answer)

    async def send_with_full_context(text):
        await client.send_chat(text)
        return [message.text for message in language_model.requests[-1].messages]

    return send_with_full_context


@pytest.mark.parametrize(
    "text",
    [LONG_MESSAGE[:10], LONG_MESSAGE[:700], LONG_MESSAGE, "🍚" * MAX_MESSAGE_LENGTH],
    ids=["short", "medium", "longest_korean", "longest_emoji"],
)
async def test_text_with_a_full_context_and_the_retry_note_is_at_most_16000_bytes(
    send_with_full_context, text
):
    prompt_texts = await send_with_full_context(text)

    assert len("".join([*prompt_texts, RETRY_NOTE]).encode()) <= 16_000


async def test_longest_message_and_pinned_memories_are_not_cut(send_with_full_context):
    system_text, user_text = await send_with_full_context(LONG_MESSAGE)

    assert user_text == LONG_MESSAGE
    assert [fact for fact in PINNED_FACTS if fact not in system_text] == []


async def test_longest_korean_prose_keeps_every_operation(send_with_full_context):
    system_text, _ = await send_with_full_context(KOREAN_PROSE)

    assert [action for action in OPERATIONS if f"- {action}:" not in system_text] == []
