import pytest

LOGIN = {"email": "history@example.com", "tier": "promax", "has_history": True}


async def test_second_login_adds_no_records(create_client):
    first_sync = await (await create_client(**LOGIN)).get_json("/sync")
    second_sync = await (await create_client(**LOGIN)).get_json("/sync")

    assert second_sync["records"] == first_sync["records"]


@pytest.mark.parametrize("now", ["2027-01-10T00:05:00Z", "2027-01-10T21:00:00Z"])
async def test_chat_cards_refer_to_entries_of_today(create_client, clock, now):
    clock.set_time(now)
    client = await create_client(**LOGIN)

    entries = await client.get_json("/entries", date="2027-01-10")
    messages = await client.list_records("messages")

    cards = [card for message in messages for card in message["cards"]]
    card_ids = {card["recordId"] for card in cards if card["kind"] == "record"}
    logged_entries = entries["meals"] + entries["workouts"] + entries["weights"]
    assert card_ids == {entry["id"] for entry in logged_entries}


async def test_history_uses_the_login_locale(create_client):
    client = await create_client(**LOGIN, locale="ko")

    meals = (await client.get_json("/entries", date="2027-01-10"))["meals"]

    assert {meal["description"] for meal in meals} == {"바나나 오트밀", "비빔밥"}


async def test_history_gives_a_target_offer(create_client):
    offer = await (await create_client(**LOGIN)).get_json("/profile/target-offer")

    assert offer["offeredTarget"] != offer["currentTarget"]
