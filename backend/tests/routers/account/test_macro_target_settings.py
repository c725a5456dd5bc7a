async def patch_targets(client, **changes):
    return (await client.patch("/profile", json=changes)).json()["targets"]


async def test_protein_target_stays_when_the_calorie_target_changes(client):
    await patch_targets(client, proteinTargetG=140)

    targets = await patch_targets(client, calorieTarget=1900)

    assert (targets["proteinG"], targets["carbsG"], targets["fatG"]) == (140, 193, 63)


async def test_null_restores_the_default(client):
    await patch_targets(client, calorieTarget=2000, fatTargetG=90)

    assert (await patch_targets(client, fatTargetG=None))["fatG"] == 67


async def test_past_day_keeps_its_protein_target(client, clock):
    await patch_targets(client, proteinTargetG=120)
    clock.set_time("2027-01-11T12:00:00Z")

    await patch_targets(client, proteinTargetG=150)

    stats = await client.get_json("/stats", period="day", date="2027-01-10")
    assert stats["targets"]["proteinG"] == 120


async def test_older_patch_changes_only_the_target_that_is_not_newer(client, clock):
    clock.set_time("2027-01-11T12:00:00Z")
    await patch_targets(client, proteinTargetG=150, updatedAt="2027-01-11T11:00:00Z")

    targets = await patch_targets(
        client, proteinTargetG=120, fatTargetG=70, updatedAt="2027-01-11T10:00:00Z"
    )

    assert (targets["proteinG"], targets["fatG"]) == (150, 70)


async def test_export_has_the_protein_target(client):
    await patch_targets(client, proteinTargetG=140)

    export = await client.get_json("/account/export")

    assert export["tables"]["datedTargets"][-1]["proteinTargetG"] == 140


async def test_protein_goal_starts_at_the_protein_target(client):
    await patch_targets(client, proteinTargetG=140)

    catalog = (await client.get_json("/goals/proposals"))["catalog"]

    assert "Eat 140 g of protein a day" in [proposal["title"] for proposal in catalog]
