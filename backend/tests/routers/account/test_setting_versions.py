from app.schemas.account import AccountPatch
from app.schemas.profiles import ProfilePatch

EARLIER = "2027-01-10T12:10:00.000Z"
LATER = "2027-01-10T12:20:00.000Z"


async def test_earlier_grant_does_not_undo_a_withdrawal(client):
    await client.put("/account/consent", json={"granted": False, "updatedAt": LATER})

    response = await client.put("/account/consent", json={"granted": True, "updatedAt": EARLIER})

    assert response.json()["hasAiConsent"] is False


async def test_earlier_target_does_not_replace_a_later_one(client):
    await client.patch("/profile", json={"calorieTarget": 1800, "updatedAt": LATER})

    response = await client.patch("/profile", json={"calorieTarget": 2500, "updatedAt": EARLIER})

    assert response.json()["targets"]["calorieTarget"] == 1800


async def test_earlier_patch_changes_its_other_fields(client):
    await client.patch("/account", json={"locale": "es", "updatedAt": LATER})

    patch = {"locale": "ko", "units": "imperial", "updatedAt": EARLIER}
    account = (await client.patch("/account", json=patch)).json()

    assert (account["locale"], account["units"]) == ("es", "imperial")


async def test_patch_without_a_version_applies(client):
    await client.patch("/account", json={"locale": "es", "updatedAt": LATER})

    assert (await client.patch("/account", json={"locale": "ko"})).json()["locale"] == "ko"


async def test_account_has_the_newest_version(client):
    await client.patch("/account", json={"locale": "es", "updatedAt": LATER})
    await client.patch("/profile", json={"glassMl": 300, "updatedAt": EARLIER})

    assert (await client.get_json("/account"))["settingsUpdatedAt"] == LATER


async def test_version_in_2100_is_rejected(client):
    patch = {"locale": "es", "updatedAt": "2100-01-01T00:00:00Z"}

    assert (await client.patch("/account", json=patch)).json()["code"] == "date_in_future"


def test_patches_share_no_setting_name():
    assert AccountPatch.model_fields.keys() & ProfilePatch.model_fields.keys() == {"updated_at"}
