import asyncio

import pytest

from app.domain.preferences import Preference
from tests.fakes.answers import build_answer

ANSWERS = {
    "sex": "female",
    "birthYear": 1994,
    "heightCm": 166,
    "weightKg": 68,
    "goalWeightKg": 64,
    "bodyType": "average",
    "activityLevel": "light",
    "preferences": ["drink_more_water"],
}


@pytest.fixture
async def new_client(create_client):
    return await create_client(is_onboarded=False, has_ai_consent=False)


async def put_profile(client, **changes):
    return await client.put("/profile", json=ANSWERS | changes)


async def preview_profile(client, **changes):
    return (await client.post("/profile/preview", json=ANSWERS | changes)).json()


async def list_proposed_titles(client, **changes):
    preview = await preview_profile(client, **changes)
    return [proposal["title"] for proposal in preview["goals"]["proposals"]]


@pytest.mark.parametrize("body_type", ["slim", "full"])
async def test_calorie_target_is_stored_regardless_of_body_type(new_client, body_type):
    account = (await put_profile(new_client, bodyType=body_type)).json()

    assert account["targets"]["calorieTarget"] == 1540


async def test_weight_becomes_the_first_entry(new_client):
    await put_profile(new_client)

    [weight] = await new_client.list_records("weights")
    assert (weight["kg"], weight["localDate"]) == (68, "2027-01-10")


@pytest.mark.parametrize("collection", ["weights", "messages"])
async def test_concurrent_repeat_creates_one_record(new_client, collection):
    await asyncio.gather(put_profile(new_client), put_profile(new_client))

    assert len(await new_client.list_records(collection)) == 1


async def test_repeat_keeps_settings_that_onboarding_does_not_ask(new_client):
    await put_profile(new_client)
    await new_client.patch("/profile", json={"fastingPlan": "14:10"})

    account = (await put_profile(new_client)).json()

    assert account["profile"]["fastingPlan"] == "14:10"


@pytest.mark.parametrize(("preferences", "expected"), [(["track_cycle"], True), ([], False)])
async def test_cycle_tracking_follows_the_preference(new_client, preferences, expected):
    account = (await put_profile(new_client, preferences=preferences)).json()

    assert account["profile"]["cycleTracking"] is expected


@pytest.mark.parametrize(("birth_year", "expected"), [(2009, 200), (2010, 422)])
async def test_only_an_adult_can_onboard(new_client, birth_year, expected):
    assert (await put_profile(new_client, birthYear=birth_year)).status_code == expected


async def test_patch_rejects_the_birth_year_of_a_minor(client):
    response = await client.patch("/profile", json={"birthYear": 2015})

    assert response.json()["parameters"] == {"field": "birthYear"}


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("en", "drink more water"),
        ("es", "beber más agua"),
        ("ko", "물 더 마시기"),
        ("ja", "水分補給"),
    ],
)
async def test_greeting_names_the_preferences(create_client, locale, expected):
    client = await create_client(is_onboarded=False, locale=locale)

    await put_profile(client)

    [greeting] = await client.list_records("messages")
    assert expected in greeting["text"]


async def test_greeting_uses_no_ai(new_client, language_model):
    account = (await put_profile(new_client)).json()

    assert (language_model.requests, account["aiUsage"]["remaining"]) == ([], 15)


async def test_preview_stores_no_profile(new_client):
    await preview_profile(new_client)

    assert (await new_client.get_json("/account"))["profile"] is None


async def test_all_preferences_give_three_goals_that_include_water(new_client):
    assert await list_proposed_titles(new_client, preferences=list(Preference)) == [
        "Drink 8 glasses a day",
        "Move 20 minutes a day",
        "Keep sugar to 50 g a day",
    ]


async def test_body_type_decides_the_goals_without_a_preference(new_client):
    titles = await list_proposed_titles(new_client, preferences=[], bodyType="athletic")

    assert titles == ["Move 30 minutes a day", "In bed by 11:00 PM"]


@pytest.mark.parametrize(
    ("tier", "expected"), [("pro", "No food after 9:00 PM"), ("promax", "Fast 12 hours a day")]
)
async def test_fasting_goal_depends_on_the_tier(create_client, tier, expected):
    client = await create_client(is_onboarded=False, tier=tier)

    assert await list_proposed_titles(client, preferences=["try_fasting"]) == [expected]


@pytest.mark.parametrize("list_name", ["proposals", "catalog"])
async def test_no_fasting_is_offered_toward_an_underweight_goal(create_client, list_name):
    client = await create_client(is_onboarded=False, tier="promax")

    preview = await preview_profile(client, preferences=["try_fasting"], goalWeightKg=50)

    titles = {proposal["title"] for proposal in preview["goals"][list_name]}
    assert titles.isdisjoint({"No food after 9:00 PM", "Fast 12 hours a day"})


async def test_suggested_target_uses_the_latest_weight(client):
    await client.put_entry("weights", kg=64)

    proposal = await client.get_json("/profile/calorie-target")

    assert proposal == {"calorieTarget": 1860, "basis": "maintenance"}


WELLBEING_ANSWERS = {
    "sex": "unstated",
    "birthYear": 1994,
    "preferences": [],
    "trackingPreset": "wellbeing",
}


async def test_preset_sets_the_switches(new_client):
    account = (await new_client.put("/profile", json=WELLBEING_ANSWERS)).json()

    shown_names = {name for name in account if name.endswith("Tracking") and account[name]}
    assert shown_names == {"moodTracking", "sleepTracking"}


@pytest.mark.parametrize(
    ("preset", "preferences", "is_hidden"),
    [("everything", [], False), ("wellbeing", [], True), ("wellbeing", ["track_cycle"], False)],
)
async def test_only_a_narrower_preset_hides_the_cycle(new_client, preset, preferences, is_hidden):
    answers = ANSWERS | {"trackingPreset": preset, "preferences": preferences}

    account = (await new_client.put("/profile", json=answers)).json()

    assert account["profile"]["cycleHidden"] is is_hidden


async def test_skipped_weight_creates_no_entry(new_client):
    (await new_client.put("/profile", json=WELLBEING_ANSWERS)).raise_for_status()

    assert await new_client.list_records("weights") == []


async def test_greeting_without_calories_has_no_target(new_client):
    await new_client.put("/profile", json=WELLBEING_ANSWERS)

    [greeting] = await new_client.list_records("messages")
    assert greeting["text"].endswith("you!\nJust tell me how you slept and how you feel.")


async def test_preview_proposes_only_tracked_goals(new_client):
    goals = (await new_client.post("/profile/preview", json=WELLBEING_ANSWERS)).json()["goals"]

    assert [goal["metric"] for goal in goals["proposals"]] == ["sleep_minutes"]
    assert {goal["metric"] for goal in goals["catalog"]} == {"sleep_minutes", "manual"}


async def test_calorie_target_needs_the_skipped_answers(new_client):
    await new_client.put("/profile", json=WELLBEING_ANSWERS)

    assert await new_client.get_json("/profile/calorie-target") is None


async def test_default_preset_requires_the_body_answers(new_client):
    assert (await put_profile(new_client, heightCm=None)).status_code == 422


async def test_repeat_keeps_later_switches(new_client):
    await new_client.put("/profile", json=WELLBEING_ANSWERS)
    await new_client.patch("/account", json={"waterTracking": True})

    account = (await new_client.put("/profile", json=WELLBEING_ANSWERS)).json()

    assert account["waterTracking"] is True


async def test_chat_sets_a_goal_weight_that_was_skipped(create_client, language_model):
    client = await create_client(is_onboarded=False)
    await client.put("/profile", json=WELLBEING_ANSWERS)
    operation = {"action": "set", "target": "goal_weight", "amount": 64, "unit": "kg"}
    language_model.queue_answers(build_answer(operation))

    await client.send_chat()

    assert (await client.get_json("/account"))["profile"]["goalWeightKg"] == 64
