from uuid import uuid4

import pytest

from tests.fakes.answers import (
    build_promise_answer,
    build_reference_answer,
    build_water_answer,
    build_workout_answer,
)
from tests.routers.chat.cards import get_card, get_reply

MONDAY_MORNING = "2027-01-04T07:00:00Z"
MONDAY_WEIGHT = {"kind": "weight", "day": "monday"}


@pytest.fixture
async def choice_reply(client, send_answer):
    """The reply to an amend that matches two weights."""
    await client.put_entry("weights", kg=65, at=MONDAY_MORNING)
    await client.put_entry("weights", kg=66, at="2027-01-04T21:00:00Z")
    return get_reply(await send_answer(build_reference_answer("amend", MONDAY_WEIGHT, kg=64)))


def post_choice(client, reply, record_id=None):
    record_id = record_id or reply["cards"][0]["choice"]["recordIds"][0]
    return client.post(f"/messages/{reply['id']}/cards/0/choice", json={"recordId": str(record_id)})


async def list_weights_kg(client):
    return sorted(weight["kg"] for weight in await client.list_records("weights"))


async def test_deletion_is_only_requested(client, send_answer):
    await send_answer(build_water_answer())

    records = await send_answer(build_reference_answer("delete"), reply="Deleted!")

    assert get_reply(records)["text"].startswith("Tap Delete")
    assert len(await client.list_records("water")) == 1


async def test_record_is_found_by_kind_and_weekday(client, send_answer):
    monday_weight = (await client.put_entry("weights", at=MONDAY_MORNING)).json()
    await client.put_entry("weights")

    records = await send_answer(build_reference_answer("delete", MONDAY_WEIGHT))

    assert get_card(records)["recordId"] == monday_weight["id"]


async def test_workout_is_found_by_a_synonym_of_its_activity(client, send_answer):
    run = (await client.put_entry("workouts", activity="Running")).json()
    await client.put_entry("workouts", activity="Yoga")

    records = await send_answer(
        build_reference_answer("delete", {"kind": "workout", "name": "run"})
    )

    assert get_card(records)["recordId"] == run["id"]


async def test_promise_is_found_by_a_part_of_its_title(send_answer):
    await send_answer(build_promise_answer(name="Take vitamins"), build_promise_answer())

    entry = {"kind": "promise", "name": "vitamin"}
    [promise] = (await send_answer(build_reference_answer("delete", entry)))["promises"]

    assert promise["title"] == "Take vitamins"


async def test_latest_picks_the_record_with_the_latest_time(client, send_answer):
    latest_weight = (await client.put_entry("weights")).json()
    await client.put_entry("weights", at=MONDAY_MORNING)

    entry = {"kind": "weight", "pick": "latest"}
    records = await send_answer(build_reference_answer("delete", entry))

    assert get_card(records)["recordId"] == latest_weight["id"]


async def test_no_match_gives_a_plain_statement(send_answer):
    records = await send_answer(build_reference_answer("delete", MONDAY_WEIGHT), reply="Done!")

    assert get_reply(records)["text"] == "I couldn't find that entry."
    assert get_card(records)["searchedDate"] == "2027-01-04"


async def test_locked_day_is_not_searched(client, send_answer):
    await client.put_entry("meals", eatenAt="2026-11-01T12:00:00Z")

    entry = {"kind": "meal", "day": "2026-11-01"}
    records = await send_answer(build_reference_answer("copy", entry))

    assert get_card(records)["error"]["code"] == "history_locked"


async def test_confirm_accepts_the_draft_among_the_matches(client, send_answer):
    await send_answer(build_workout_answer(confidence=0.5), build_workout_answer())

    await send_answer(build_reference_answer("confirm", {"kind": "workout"}))

    assert [item["isDraft"] for item in await client.list_records("workouts")] == [False, False]


async def test_confirming_a_saved_entry_changes_nothing(client, send_answer):
    [water] = (await send_answer(build_water_answer()))["water"]

    records = await send_answer(build_reference_answer("confirm"))

    assert (get_card(records)["outcome"], records["water"]) == ("unchanged", [water])


async def test_several_matches_change_nothing_until_one_is_chosen(client, choice_reply):
    assert choice_reply["cards"][0]["outcome"] == "choice_requested"
    assert await list_weights_kg(client) == [65, 66]


async def test_choice_applies_the_operation_to_that_record(client, choice_reply):
    records = (await post_choice(client, choice_reply)).json()

    assert get_card(records)["previousValues"] == {"kg": 66}
    assert await list_weights_kg(client) == [64, 65]


async def test_choice_needs_no_model_call(client, choice_reply, language_model):
    (await post_choice(client, choice_reply)).raise_for_status()

    assert len(language_model.requests) == 1


async def test_second_choice_changes_nothing(client, choice_reply):
    for record_id in choice_reply["cards"][0]["choice"]["recordIds"]:
        (await post_choice(client, choice_reply, record_id)).raise_for_status()

    assert await list_weights_kg(client) == [64, 65]


async def test_chosen_record_that_was_deleted_stays_deleted(client, choice_reply):
    await client.delete(f"/entries/weights/{choice_reply['cards'][0]['choice']['recordIds'][0]}")

    assert get_card((await post_choice(client, choice_reply)).json())["outcome"] == "not_found"


async def test_record_outside_the_choices_is_rejected(client, choice_reply):
    assert (await post_choice(client, choice_reply, uuid4())).status_code == 422


async def test_another_user_cannot_choose(create_client, choice_reply):
    assert (await post_choice(await create_client(), choice_reply)).status_code == 404


async def test_choice_replaces_the_request_to_choose(client, choice_reply):
    response = await post_choice(client, choice_reply)

    assert get_reply(response.json())["text"] == "Here you go."


async def test_choice_of_a_deletion_asks_for_its_confirmation(client, send_answer, choice_reply):
    reply = get_reply(await send_answer(build_reference_answer("delete", MONDAY_WEIGHT)))

    response = await post_choice(client, reply)

    assert get_reply(response.json())["text"].startswith("Tap Delete")
