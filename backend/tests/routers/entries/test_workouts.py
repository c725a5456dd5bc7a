async def save_workout(client, entry_id=None, **fields):
    return (await client.put_entry("workouts", entry_id, **fields)).json()


async def test_kcal_uses_70_kg_without_a_weigh_in(client):
    assert (await save_workout(client))["kcalBurned"] == 280


async def test_kcal_uses_the_latest_weight(client):
    await client.put_entry("weights", kg=65)
    await client.put_entry("weights", kg=90, at="2027-01-01T08:00:00Z")

    assert (await save_workout(client))["kcalBurned"] == 260


async def test_edit_after_a_later_weigh_in_keeps_the_original_weight(client):
    workout = await save_workout(client)
    await client.put_entry("weights", kg=100)

    assert (await save_workout(client, workout["id"], durationMin=60))["kcalBurned"] == 560


async def test_stated_kcal_overrides_the_formula(client):
    assert (await save_workout(client, kcalBurned=310))["kcalBurned"] == 310


async def test_distance_alone_gets_an_estimated_duration(client):
    workout = await save_workout(client, durationMin=None, distanceKm=4.5)

    assert (workout["durationMin"], workout["isDurationEstimated"]) == (30, True)


async def test_activity_table_takes_precedence_over_a_given_met(client):
    assert (await save_workout(client, met=20))["met"] == 8


async def test_unlisted_activity_uses_the_given_met(client):
    assert (await save_workout(client, activity="Quidditch", met=6))["kcalBurned"] == 210


async def test_workout_without_any_amount_is_rejected(client):
    assert (await save_workout(client, durationMin=None))["code"] == "validation_failed"


async def test_activity_is_found_inside_a_longer_name(client):
    workout = await save_workout(client, activity="Morning run")

    assert workout["activityId"] == "running"
