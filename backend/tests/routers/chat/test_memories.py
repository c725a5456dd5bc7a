from datetime import timedelta

import pytest

from app.domain.chat.memories import MAX_FACT_LENGTH
from app.services.sync.erasure import erase_deleted_records
from tests.fakes.answers import build_fact


async def list_facts(client):
    return [memory["fact"] for memory in await client.list_records("memories")]


async def delete_only_memory(client):
    [memory] = await client.list_records("memories")
    return (await client.delete(f"/memories/{memory['id']}")).json()


async def test_fact_is_in_a_later_request(send_answer, read_next_context):
    await send_answer(build_fact("Allergic to peanuts"))

    assert (await read_next_context())["memories"] == {"0": "Allergic to peanuts"}


async def test_deleted_fact_is_in_no_part_of_a_later_request(client, send_answer, language_model):
    await send_answer(build_fact("Allergic to peanuts"), text="I can't eat peanuts")
    await send_answer(reply="That has no peanuts in it.")
    await delete_only_memory(client)

    await client.send_chat()

    assert "peanuts" not in str(language_model.requests[-1].messages)


async def test_deletion_erases_the_stored_text(client, send_answer):
    await send_answer(build_fact("Allergic to peanuts"))

    assert (await delete_only_memory(client))["fact"] == ""


async def test_another_user_cannot_delete_a_fact(client, create_client, send_answer):
    await send_answer(build_fact("Vegetarian"))
    [memory] = await client.list_records("memories")

    response = await (await create_client()).delete(f"/memories/{memory['id']}")

    assert response.status_code == 404


async def test_repeated_fact_is_stored_once(client, send_answer):
    await send_answer(build_fact("Likes kimchi"))

    await send_answer(build_fact("likes  Kimchi."))

    assert await list_facts(client) == ["Likes kimchi"]


async def test_newer_fact_replaces_the_one_it_contradicts(client, send_answer):
    await send_answer(build_fact("Vegetarian"))

    await send_answer(build_fact("Eats fish again", replaces=0))

    assert await list_facts(client) == ["Eats fish again"]


async def test_card_of_a_replacement_has_the_earlier_fact(send_answer):
    await send_answer(build_fact("Vegetarian"))

    records = await send_answer(build_fact("Eats fish again", replaces=0))

    assert records["messages"][-1]["cards"][0]["removed"]["fact"] == "Vegetarian"


async def test_forgotten_fact_is_in_no_part_of_a_later_request(client, send_answer, language_model):
    await send_answer(build_fact("Loves durian"))
    await send_answer({"action": "forget", "memory": 0}, text="Forget that I love durian")

    await client.send_chat()

    assert "durian" not in str(language_model.requests[-1].messages)


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (31, False)])
async def test_card_keeps_a_forgotten_fact_for_30_days(
    app, client, clock, send_answer, day_count, is_kept
):
    await send_answer(build_fact("Loves durian"))
    await send_answer({"action": "forget", "memory": 0})

    now = clock.now + timedelta(days=day_count)
    await erase_deleted_records(app.state.runtime.session_factory, now)

    assert ("durian" in str(await client.list_records("messages"))) == is_kept


async def test_replacement_that_does_not_fit_keeps_the_earlier_fact(client, send_answer):
    facts = ["Asthma", *(syllable * MAX_FACT_LENGTH for syllable in "가나다")]
    await send_answer(*(build_fact(fact, category="condition") for fact in facts))

    records = await send_answer(build_fact("라" * MAX_FACT_LENGTH, 3, category="allergy"))

    assert records["messages"][-1]["cards"][0]["outcome"] == "full"
    assert set(await list_facts(client)) == set(facts)
