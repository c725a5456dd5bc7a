import pytest

from tests.goal_steps import close_goal_set, create_goal, put_check_in


@pytest.fixture
def finish_week(client, clock):
    """Return a function that closes a week of one goal and returns the next proposals."""

    async def finish_week(met_day_count, **goal_fields):
        goal = await create_goal(client, **goal_fields)
        clock.advance_time(days=6)
        for day_index in range(met_day_count):
            await put_check_in(client, goal, f"2027-01-{10 + day_index}")
        await close_goal_set(client)
        return (await client.get_json("/goals/proposals"))["proposals"]

    return finish_week


@pytest.mark.parametrize(
    ("met_day_count", "expected"),
    [(6, (9, "harder")), (5, (8, "same")), (4, (8, "same")), (3, (7, "easier"))],
)
async def test_target_follows_the_result_of_the_last_week(finish_week, met_day_count, expected):
    [proposal] = await finish_week(met_day_count, target=8)

    assert (proposal["target"], proposal["adjustment"]) == expected


async def test_harder_sugar_goal_has_a_lower_limit(finish_week):
    [proposal] = await finish_week(7, metric="sugar_grams", target=50)

    assert proposal["title"] == "Keep sugar to 40 g a day"


async def test_harder_bedtime_is_earlier(finish_week):
    [proposal] = await finish_week(7, metric="manual", target=1, title="In bed by 11:00 PM")

    assert proposal["title"] == "In bed by 10:30 PM"


async def test_target_past_the_hardest_level_stays(finish_week):
    [proposal] = await finish_week(7, target=12)

    assert (proposal["target"], proposal["adjustment"]) == (12, "same")


async def test_goal_that_the_user_wrote_is_repeated(finish_week):
    [proposal] = await finish_week(7, metric="manual", target=1, title="Call {mum}")

    assert proposal["title"] == "Call {mum}"


@pytest.mark.parametrize(
    ("met_day_count", "expected"),
    [(4, ["water_glasses", "workout_minutes"]), (3, ["water_glasses"])],
)
async def test_preference_is_added_unless_the_week_was_hard(
    client, finish_week, met_day_count, expected
):
    await client.patch("/profile", json={"preferences": ["drink_more_water", "move_more"]})

    proposals = await finish_week(met_day_count)

    assert [proposal["metric"] for proposal in proposals] == expected


async def test_fasting_is_dropped_once_the_user_is_underweight(client, finish_week):
    await client.put_entry("weights", kg=50)

    proposals = await finish_week(5, metric="manual", target=1, title="No food after 9:00 PM")

    assert [proposal["metric"] for proposal in proposals] == ["water_glasses", "workout_minutes"]


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("es", "Acostarme antes de las 23:00"),
        ("ko", "밤 11:00까지 잠자리에 들기"),
        ("ja", "毎晩7時間眠る"),
    ],
)
async def test_titles_are_in_the_language_of_the_user(create_client, locale, expected):
    client = await create_client(locale=locale)

    catalog = (await client.get_json("/goals/proposals"))["catalog"]

    assert expected in [proposal["title"] for proposal in catalog]
