import pytest

from app.domain.limits import MAX_ENTRIES_PER_MESSAGE, MAX_MESSAGE_LENGTH
from tests.fakes.answers import build_water_answer, build_weight_answer
from tests.routers.chat.cards import get_card, get_reply


@pytest.mark.parametrize(("repeat_count", "expected_count"), [(2, 2), (3, 1), (50, 1)])
async def test_run_of_three_identical_operations_counts_once(
    send_answer, repeat_count, expected_count
):
    records = await send_answer(*[build_water_answer()] * repeat_count)

    assert len(records["water"]) == expected_count


async def test_operations_past_the_limit_are_reported(send_answer):
    days = range(MAX_ENTRIES_PER_MESSAGE + 1)

    records = await send_answer(*(build_water_answer(day=day) for day in days))

    assert len(records["water"]) == MAX_ENTRIES_PER_MESSAGE
    assert get_reply(records)["text"].startswith("I could only do")


@pytest.mark.parametrize("operation", [{"action": "teleport"}, {}, "water", {"action": "amend"}])
async def test_unknown_operation_gets_no_confirming_reply(send_answer, operation):
    records = await send_answer(operation, reply="Done!")

    assert get_reply(records)["text"].startswith("I couldn't do that")


async def test_mistyped_value_is_named_on_the_card(send_answer):
    records = await send_answer(build_weight_answer("heavy"))

    assert get_card(records)["error"]["parameters"] == {"field": "kg"}


async def test_failed_operation_leaves_none_of_its_writes(client, send_answer):
    await send_answer({"action": "period_end", "start_day": 2, "day": "tomorrow"})

    assert await client.list_records("cycleDays") == []


async def test_empty_repeated_and_surplus_suggestions_are_dropped(send_answer):
    records = await send_answer(suggestions=["", "A", "A", "B", "C", "D"])

    assert get_reply(records)["suggestions"] == ["A", "B", "C"]


async def test_suggestion_that_names_a_button_becomes_an_action(send_answer):
    reply = get_reply(await send_answer(suggestions=["add_glass", "contact_helpline"]))

    assert (reply["suggestions"], reply["actions"]) == ([], ["add_glass"])


async def test_long_reply_is_truncated(send_answer):
    records = await send_answer(reply="a" * (MAX_MESSAGE_LENGTH + 1))

    assert len(get_reply(records)["text"]) == MAX_MESSAGE_LENGTH


async def test_empty_reply_is_replaced(send_answer):
    assert get_reply(await send_answer(reply=" "))["text"].startswith("I didn't catch that")
