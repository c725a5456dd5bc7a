from uuid import uuid4

import pytest

from app.domain.chat.memories import (
    MAX_FACT_LENGTH,
    MAX_MEMORY_COUNT,
    MemoryCategory,
    count_fact_bytes,
)
from app.services.chat.memories import (
    get_last_deletion_revision,
    list_memories,
    list_prompt_memories,
    save_fact,
)
from tests.contract import load_contract_cases


@pytest.fixture
async def context(client, open_context):
    async with open_context(client.user_id) as context:
        yield context


async def state_fact(context, fact, category=MemoryCategory.OTHER, replaced_id=None):
    return (await save_fact(context, fact, uuid4(), replaced_id, category)).memory


async def state_numbered_facts(context, fact_count):
    for index in range(fact_count):
        await state_fact(context, f"Fact {index}")


async def list_facts(context):
    return [memory.fact for memory in await list_memories(context)]


@pytest.mark.parametrize("case", load_contract_cases("fact-bytes"), ids=lambda case: case["name"])
def test_byte_count_matches_the_contract(case):
    assert count_fact_bytes(case["facts"]) == case["expected"]


async def test_oldest_unpinned_fact_is_evicted_at_the_limit(context):
    await state_fact(context, "Allergic to peanuts", MemoryCategory.ALLERGY)

    await state_numbered_facts(context, MAX_MEMORY_COUNT)

    facts = await list_facts(context)
    assert (len(facts), facts[-2:]) == (MAX_MEMORY_COUNT, ["Fact 1", "Allergic to peanuts"])


async def test_restated_fact_becomes_the_newest(context):
    await state_numbered_facts(context, 2)

    await state_fact(context, "fact  0.")

    assert await list_facts(context) == ["Fact 0", "Fact 1"]


async def test_restating_does_not_unpin_a_fact(context):
    await state_fact(context, "No peanuts", MemoryCategory.ALLERGY)

    assert (await state_fact(context, "No peanuts")).category == MemoryCategory.ALLERGY


async def test_long_fact_is_shortened(context):
    memory = await state_fact(context, "x" * (MAX_FACT_LENGTH + 1))

    assert memory.fact == "x" * (MAX_FACT_LENGTH - 1) + "…"


async def test_fact_that_replaces_itself_stays(context):
    memory = await state_fact(context, "Vegetarian")

    await state_fact(context, "Vegetarian", replaced_id=memory.id)

    assert await list_facts(context) == ["Vegetarian"]


async def test_replacement_is_not_a_deletion_by_the_user(context):
    memory = await state_fact(context, "Vegetarian")

    await state_fact(context, "Eats fish", replaced_id=memory.id)

    assert await get_last_deletion_revision(context) == 0


@pytest.mark.parametrize(
    ("fact", "message_text"),
    [("Likes kimchi", "forget that I like kimchi"), ("辛いものが好き", "辛いものは忘れて")],
)
async def test_prompt_has_an_old_fact_that_the_message_mentions(context, fact, message_text):
    await state_fact(context, fact)
    await state_numbered_facts(context, 100)

    assert (await list_prompt_memories(context, message_text))[0].fact == fact
