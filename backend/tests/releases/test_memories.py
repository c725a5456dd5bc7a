from uuid import uuid4

from app.domain.chat.memories import MAX_MEMORY_COUNT
from app.services.chat.memories import list_prompt_memories, save_fact


async def test_released_allergy_is_in_the_prompt_after_many_newer_facts(client, open_context):
    async with open_context(client.user_id) as context:
        for index in range(MAX_MEMORY_COUNT):
            await save_fact(context, f"Fact {index}", uuid4())

        memories = await list_prompt_memories(context)

    assert "Is allergic to peanuts" in [memory.fact for memory in memories]
