from uuid import UUID, uuid4

from app.domain.chat.memories import MAX_FACT_LENGTH, MAX_PINNED_FACT_BYTES, count_fact_bytes
from app.services.chat.memories import save_fact

LONGEST_FACT = "가" * MAX_FACT_LENGTH


async def put_memory(client, memory_id=None, fact="Vegetarian", category="diet"):
    return await client.put_record("/memories", memory_id, fact=fact, category=category)


async def fill_pinned_facts(client):
    for _ in range(MAX_PINNED_FACT_BYTES // count_fact_bytes([LONGEST_FACT])):
        (await put_memory(client, fact=LONGEST_FACT)).raise_for_status()


async def list_facts(client):
    return [memory["fact"] for memory in await client.list_records("memories")]


async def test_edit_replaces_the_text(client):
    memory_id = (await put_memory(client)).json()["id"]

    await put_memory(client, memory_id, fact="Vegan")

    assert await list_facts(client) == ["Vegan"]


async def test_pinned_fact_past_the_byte_limit_is_rejected(client):
    await fill_pinned_facts(client)

    response = await put_memory(client, fact=LONGEST_FACT)

    assert (response.status_code, response.json()["code"]) == (409, "memory_full")


async def test_unpinned_fact_is_accepted_at_the_byte_limit(client):
    await fill_pinned_facts(client)

    assert (await put_memory(client, fact=LONGEST_FACT, category="other")).status_code == 200


async def test_offline_deletion_of_a_replaced_fact_keeps_the_new_one(client, clock, open_context):
    old_id = (await put_memory(client)).json()["id"]
    async with open_context(client.user_id) as context:
        await save_fact(context, "Eats fish again", uuid4(), UUID(old_id))
    clock.advance_time(minutes=1)

    await client.delete(f"/memories/{old_id}", params={"updatedAt": client.create_version()})

    assert await list_facts(client) == ["Eats fish again"]
