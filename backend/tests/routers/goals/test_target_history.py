import random

import pytest

from tests.goal_steps import create_goal, put_goal


async def set_water_target(client, glass_count):
    response = await client.patch("/profile", json={"waterTargetGlasses": glass_count})
    response.raise_for_status()


async def get_goal_progress(client):
    return (await client.get("/goals/progress")).json()["goals"][0]


async def test_title_of_a_measurable_goal_follows_its_target(client):
    goal = await create_goal(client, title="Move 15 minutes", metric="workout_minutes", target=30)

    assert goal["title"] == "Move 30 minutes a day"


async def test_title_of_a_measurable_goal_follows_the_language(client):
    await create_goal(client)

    await client.patch("/account", json={"locale": "es"})

    assert (await get_goal_progress(client))["title"] == "Beber 8 vasos al día"


async def test_water_goal_sets_the_water_target(client):
    await create_goal(client, target=10)

    assert (await client.get("/account")).json()["targets"]["waterTargetGlasses"] == 10


async def test_water_target_sets_the_open_water_goal(client):
    await create_goal(client, target=10)

    await set_water_target(client, 6)

    assert (await get_goal_progress(client))["target"] == 6


@pytest.mark.parametrize("seed", range(5))
async def test_change_of_target_never_alters_a_past_day(client, clock, seed):
    generator = random.Random(seed)
    goal = await create_goal(client)
    for _ in range(6):
        await client.put_entry("water", glasses=generator.randint(4, 10))
        expected_days = (await get_goal_progress(client))["days"]
        clock.advance_time(days=1)

        for target in generator.choices(range(2, 13), k=2):
            if generator.random() < 0.5:
                await set_water_target(client, target)
            else:
                (await put_goal(client, goal["id"], target=target)).raise_for_status()

        assert (await get_goal_progress(client))["days"][:-1] == expected_days
