import pytest


@pytest.fixture
def set_target(send_answer):
    async def set_target(target, amount, unit):
        operation = {"action": "set", "target": target, "amount": amount, "unit": unit}
        return (await send_answer(operation))["messages"][-1]

    return set_target


async def read_settings(client):
    account = await client.get_json("/account")
    return account["targets"] | account["profile"]


@pytest.mark.parametrize(
    ("target", "amount", "unit", "field", "expected"),
    [
        ("water", 9, "glasses", "waterTargetGlasses", 9),
        ("water", 2.5, "liters", "waterTargetGlasses", 10),
        ("calories", 7531, "kj", "calorieTarget", 1800),
        ("protein", 140, "g", "proteinG", 140),
        ("fat", 55.4, "g", "fatG", 55),
        ("glass_size", 12, "fl_oz", "glassMl", 355),
        ("goal_weight", 135, "lb", "goalWeightKg", pytest.approx(61.235, abs=0.001)),
    ],
)
async def test_setting_is_stored(client, set_target, target, amount, unit, field, expected):
    await set_target(target, amount, unit)

    assert (await read_settings(client))[field] == expected


@pytest.mark.parametrize(
    ("target", "amount", "unit", "outcome"),
    [
        ("calories", 900, "kcal", "confirmation_required"),
        ("goal_weight", 45, "kg", "confirmation_required"),
        ("fat", 250, "g", "confirmation_required"),
        ("protein", 900, "g", "out_of_range"),
        ("calories", 300, "kcal", "out_of_range"),
        ("water", 8, "glasses", "unchanged"),
    ],
)
async def test_setting_is_not_stored(client, set_target, target, amount, unit, outcome):
    settings = await read_settings(client)

    [card] = (await set_target(target, amount, unit))["cards"]

    assert (card["outcome"], await read_settings(client)) == (outcome, settings)


@pytest.mark.parametrize(("amount", "unit"), [(900, "kcal"), (1800, "kg")])
async def test_unstored_setting_gets_no_confirming_reply(set_target, amount, unit):
    assert (await set_target("calories", amount, unit))["text"] != "Nice."


@pytest.mark.parametrize("is_resumed", [False, True])
async def test_promise_is_paused_or_resumed(client, send_answer, is_resumed):
    fields = {"title": "Stretch", "time": "22:00", "repeatDays": [7], "active": not is_resumed}
    await client.put_record("/promises", **fields)
    entry = {"kind": "promise", "name": "stretch"}

    records = await send_answer({"action": "pause", "entry": entry, "resume": is_resumed})

    assert records["promises"][0]["active"] is is_resumed


async def test_first_protein_target_reports_the_default_that_it_replaced(client, set_target):
    default_grams = (await read_settings(client))["proteinG"]

    [card] = (await set_target("protein", 140, "g"))["cards"]

    assert (card["previousValue"], card["wasDefault"]) == (default_grams, True)


async def test_rejected_setting_beside_a_stored_one_is_reported_as_partly_saved(send_answer):
    records = await send_answer(
        {"action": "set", "target": "water", "amount": 9, "unit": "glasses"},
        {"action": "set", "target": "calories", "amount": 300, "unit": "kcal"},
    )

    assert records["messages"][-1]["text"].startswith("I couldn't save all of that.")
