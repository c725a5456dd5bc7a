from datetime import timedelta

import pytest

from tests.routers.account.test_onboarding import ANSWERS

PATH = "/profile/target-offer"


async def log_days(client, clock, day_count):
    """Log 2,000 kcal at a steady weight on each day, and end on the following morning."""
    for _ in range(day_count):
        await client.put_entry("meals", kcal=2000, mealType="lunch")
        clock.advance_time(days=1)
        await client.put_entry("weights", kg=68)


@pytest.fixture
async def pro_max_client(create_client, clock):
    """A user who loses no weight at a target of 1,900 kcal."""
    clock.advance_time(days=-15)
    client = await create_client(tier="promax")
    await client.put("/profile", json=ANSWERS)
    await client.patch("/profile", json={"calorieTarget": 1900})
    await log_days(client, clock, 15)
    return client


async def test_the_offer_is_one_step_toward_the_deficit(pro_max_client):
    offer = await pro_max_client.get_json(PATH)

    assert (offer["expenditureKcal"], offer["offeredTarget"]) == (2000, 1750)


async def test_reading_the_offer_keeps_the_target(pro_max_client):
    await pro_max_client.get_json(PATH)

    assert (await pro_max_client.get_json("/account"))["targets"]["calorieTarget"] == 1900


@pytest.mark.parametrize("setting", ["targetOfferAnsweredOn", "calorieTarget"])
async def test_the_next_offer_comes_after_a_week(pro_max_client, clock, setting):
    values = {"targetOfferAnsweredOn": str(clock.now.date()), "calorieTarget": 1750}
    await pro_max_client.patch("/profile", json={setting: values[setting]})

    await log_days(pro_max_client, clock, 6)
    assert await pro_max_client.get_json(PATH) is None

    await log_days(pro_max_client, clock, 1)
    assert await pro_max_client.get_json(PATH) is not None


async def test_a_draft_does_not_count_as_intake(pro_max_client, clock):
    eaten_at = (clock.now - timedelta(days=1)).isoformat()
    await pro_max_client.put_entry("meals", kcal=1400, eatenAt=eaten_at, isDraft=True)

    assert (await pro_max_client.get_json(PATH))["expenditureKcal"] == 2000


async def test_a_day_with_a_food_of_unknown_kcal_is_ignored(pro_max_client, clock):
    items = [
        {"name": "Rice", "kcal": 1200, "nutritionSource": "stated"},
        {"name": "Stew", "kcal": 0, "nutritionSource": "unknown"},
    ]
    meal = await pro_max_client.put_entry("meals", kcal=1200, mealType="lunch", items=items)
    meal.raise_for_status()
    clock.advance_time(days=1)
    await log_days(pro_max_client, clock, 1)

    assert (await pro_max_client.get_json(PATH))["expenditureKcal"] == 2000


@pytest.mark.parametrize("setting", ["mealTracking", "calorieTracking", "weightTracking"])
async def test_a_hidden_topic_gives_no_offer(pro_max_client, setting):
    await pro_max_client.patch("/account", json={setting: False})

    assert await pro_max_client.get_json(PATH) is None


async def test_an_account_without_records_gets_no_offer(create_client):
    assert await (await create_client(tier="promax")).get_json(PATH) is None


@pytest.mark.parametrize("tier", ["basic", "pro"])
async def test_lower_tiers_are_rejected(create_client, tier):
    response = await (await create_client(tier=tier)).get(PATH)

    assert response.json()["code"] == "tier_required"
