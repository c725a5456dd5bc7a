from tests.routers.habits.cycle.cycle_requests import get_prediction, log_days


async def test_paused_prediction_has_no_phase(client):
    await log_days(client, "2027-01-01")

    await client.patch("/profile", json={"cyclePredictionsPaused": True})

    prediction = await get_prediction(client)
    assert (prediction["isPaused"], prediction["phase"]) == (True, None)


async def test_predictions_can_be_paused_twice_in_a_day(client):
    await log_days(client, "2027-01-01")

    for is_paused in (True, False, True):
        await client.patch("/profile", json={"cyclePredictionsPaused": is_paused})

    assert (await get_prediction(client))["isPaused"]


async def test_pause_of_300_days_leaves_the_average(sign_in_on):
    client = await sign_in_on("2027-03-01")
    await log_days(client, "2027-01-01", "2027-01-31")
    await client.patch("/profile", json={"cyclePredictionsPaused": True})

    client = await sign_in_on("2027-12-26")
    await client.patch("/profile", json={"cyclePredictionsPaused": False})
    await log_days(client, "2027-12-26")

    prediction = await get_prediction(client)
    assert (prediction["cycleLength"], prediction["isPaused"]) == (30, False)
