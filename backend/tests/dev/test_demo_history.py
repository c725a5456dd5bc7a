import pytest

from app.domain.preferences import Locale

LOGIN = {"email": "history@example.com", "tier": "promax", "has_history": True}


async def test_second_login_adds_no_records(create_client):
    first_sync = await (await create_client(**LOGIN)).get_json("/sync")
    second_sync = await (await create_client(**LOGIN)).get_json("/sync")

    assert second_sync["records"] == first_sync["records"]


@pytest.mark.parametrize("now", ["2027-01-10T00:05:00Z", "2027-01-10T21:00:00Z"])
async def test_todays_chat_cards_refer_to_entries_of_today(create_client, clock, now):
    clock.set_time(now)
    client = await create_client(**LOGIN)

    entries = await client.get_json("/entries", date="2027-01-10")
    messages = await client.list_records("messages")

    todays_messages = [message for message in messages if message["createdAt"] >= "2027-01-10"]
    cards = [card for message in todays_messages for card in message["cards"]]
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


async def test_history_has_an_import_from_before_sign_up(create_client):
    [stored_import] = await (await create_client(**LOGIN)).get_json("/imports")

    assert (stored_import["recordCount"], stored_import["lastDate"]) == (112, "2026-09-26")


async def test_history_has_entries_from_the_health_app(create_client):
    records = (await (await create_client(**LOGIN)).get_json("/sync"))["records"]

    assert "apple_health" in {weight["source"] for weight in records["weights"]}
    assert "apple_health" in {workout["source"] for workout in records["workouts"]}


@pytest.mark.parametrize("locale", Locale)
async def test_earlier_chat_has_a_recap_a_correction_and_a_query(create_client, locale):
    messages = await (await create_client(**LOGIN, locale=locale)).list_records("messages")

    cards = [card for message in messages for card in message["cards"]]
    assert {"recap", "query"} <= {card["kind"] for card in cards}
    assert {card["outcome"] for card in cards if card["kind"] == "record"} == {"created", "updated"}
