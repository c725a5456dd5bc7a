import pytest


async def test_account_without_a_profile_has_default_targets(create_client):
    client = await create_client(is_onboarded=False)

    assert (await client.get_json("/account"))["targets"] == {
        "calorieTarget": 2000,
        "waterTargetGlasses": 8,
        "glassMl": 250,
        "proteinTargetG": None,
        "fatTargetG": None,
        "proteinG": 100,
        "carbsG": 250,
        "fatG": 67,
    }


async def test_patch_changes_only_the_given_fields(client):
    account = (await client.patch("/account", json={"locale": "ja"})).json()

    assert (account["locale"], account["units"]) == ("ja", "metric")


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "../etc/passwd", None])
async def test_invalid_timezone_is_rejected(client, timezone):
    response = await client.patch("/account", json={"timezone": timezone})

    assert response.json()["parameters"] == {"field": "timezone"}


@pytest.mark.parametrize(("region", "expected"), [("US", 7), ("ES", 1), ("JP", 7), (None, 1)])
async def test_first_weekday_follows_the_region(client, region, expected):
    response = await client.patch("/account", json={"region": region})

    assert response.json()["firstWeekday"] == expected


async def test_first_weekday_of_the_phone_overrides_the_region(client):
    response = await client.patch("/account", json={"region": "US", "firstWeekday": 1})

    assert response.json()["firstWeekday"] == 1


@pytest.mark.parametrize("first_weekday", [0, 8, None])
async def test_invalid_first_weekday_is_rejected(client, first_weekday):
    response = await client.patch("/account", json={"firstWeekday": first_weekday})

    assert response.json()["parameters"] == {"field": "firstWeekday"}


async def test_profile_patch_keeps_the_other_targets(client):
    await client.patch("/profile", json={"calorieTarget": 1800})

    targets = (await client.patch("/profile", json={"glassMl": 300})).json()["targets"]

    assert (targets["calorieTarget"], targets["glassMl"]) == (1800, 300)


async def test_target_changed_after_westward_travel_stays_in_force(create_client, clock):
    client = await create_client(timezone="Pacific/Auckland")
    await client.patch("/profile", json={"waterTargetGlasses": 6})
    await client.patch("/account", json={"timezone": "America/Los_Angeles"})
    await client.patch("/profile", json={"waterTargetGlasses": 10})

    clock.advance_time(days=1)

    assert (await client.get_json("/account"))["targets"]["waterTargetGlasses"] == 10


async def test_patch_after_westward_travel_keeps_the_other_targets(create_client):
    client = await create_client(timezone="Pacific/Auckland")
    await client.patch("/profile", json={"calorieTarget": 1800})
    await client.patch("/account", json={"timezone": "America/Los_Angeles"})

    response = await client.patch("/profile", json={"waterTargetGlasses": 10})

    assert response.json()["targets"]["calorieTarget"] == 1800


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/account", {"locale": "ja"}),
        ("PATCH", "/profile", {"glassMl": 300}),
        ("PUT", "/account/consent", {"granted": False}),
    ],
)
async def test_write_returns_the_account_at_its_new_revision(client, method, path, body):
    account = (await client.request(method, path, json=body)).json()

    assert account["revision"] == (await client.get_json("/sync"))["cursor"]
