import pytest

CYCLE_QUERY = {"action": "query", "metric": "cycle"}


@pytest.fixture(autouse=True)
async def log_period(client):
    await client.put_record("/entries/cycle-days", date="2027-01-01", flow="medium")


@pytest.mark.parametrize("is_hidden", [False, True])
async def test_cycle_card_has_the_fertile_window_unless_hidden(client, send_answer, is_hidden):
    await client.patch("/account", json={"fertileWindowHidden": is_hidden})

    [card] = (await send_answer(CYCLE_QUERY))["messages"][-1]["cards"]

    assert ("Fertile days" in [row["label"] for row in card["rows"]]) is not is_hidden


@pytest.mark.parametrize("is_hidden", [False, True])
async def test_context_has_an_earlier_cards_fertile_window_unless_hidden(
    client, send_answer, read_next_context, is_hidden
):
    await send_answer(CYCLE_QUERY)
    await client.patch("/account", json={"fertileWindowHidden": is_hidden})

    conversation = (await read_next_context())["conversation"]

    assert ("Fertile days" in conversation[-1]["text"]) is not is_hidden
