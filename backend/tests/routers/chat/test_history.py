from tests.fakes.answers import build_answer, build_water_answer


async def test_pages_cover_every_message_once_newest_first(create_client, clock):
    client = await create_client(tier="pro")
    for index in range(30):
        await client.send_chat(str(index))
        clock.advance_time(seconds=1)

    first_page = await client.get_json("/messages")
    last_page = await client.get_json("/messages", cursor=first_page["nextCursor"])

    messages = first_page["records"]["messages"] + last_page["records"]["messages"]
    user_texts = [message["text"] for message in messages if message["role"] == "user"]
    assert user_texts == [str(index) for index in reversed(range(30))]
    assert last_page["nextCursor"] is None


async def test_page_has_the_current_state_of_each_card(client, language_model):
    language_model.queue_answers(build_answer(build_water_answer()))
    [entry] = (await client.send_chat()).json()["records"]["water"]
    await client.delete(f"/entries/water/{entry['id']}")

    [current_entry] = (await client.get_json("/messages"))["records"]["water"]

    assert current_entry["deletedAt"] is not None
