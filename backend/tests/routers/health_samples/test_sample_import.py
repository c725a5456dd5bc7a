import asyncio

import pytest

from app.domain.limits import MAX_HEALTH_SAMPLES
from tests.health_samples import (
    PHONE_A,
    PHONE_B,
    build_run,
    build_weight,
    list_values,
    post_samples,
)

OLDER_WEIGHT = build_weight("older", "2027-01-05T07:00:00Z", kg=71)


async def import_weight(client):
    await post_samples(client, weights=[build_weight()])
    [entry] = await client.list_records("weights")
    return entry


async def test_weight_becomes_an_entry_with_its_source(client):
    entry = await import_weight(client)

    assert (entry["kg"], entry["localDate"], entry["source"]) == (
        70.2,
        "2027-01-10",
        "apple_health",
    )


async def test_workout_keeps_the_measured_values(client):
    await post_samples(client, workouts=[build_run(distanceKm=5.204, kcal=341)])

    [run] = await client.list_records("workouts")
    assert (run["activity"], run["distanceKm"], run["kcalBurned"]) == ("Running", 5.2, 341)


async def test_workout_without_kcal_gets_the_met_estimate(client):
    await post_samples(client, weights=[build_weight(kg=60)], workouts=[build_run()])

    assert await list_values(client, "workouts", "kcalBurned") == [240]


async def test_unknown_activity_has_a_name_in_the_users_language(client):
    await client.patch("/account", json={"locale": "es"})

    await post_samples(client, workouts=[build_run(activityId=None)])

    assert await list_values(client, "workouts", "activity") == ["Entrenamiento"]


@pytest.mark.parametrize("device_id", [PHONE_A, PHONE_B])
async def test_repeated_read_writes_nothing(client, device_id):
    lists = {"weights": [build_weight()], "workouts": [build_run(), build_run("copy")]}
    await post_samples(client, **lists)
    cursor = (await client.get_json("/sync"))["cursor"]

    await post_samples(client, device_id, **lists)

    assert (await client.get_json("/sync"))["cursor"] == cursor


@pytest.mark.parametrize("device_id", [PHONE_A, PHONE_B])
async def test_entry_that_the_user_deleted_stays_deleted(client, device_id):
    entry = await import_weight(client)
    await client.delete(f"/entries/weights/{entry['id']}")

    await post_samples(client, device_id, weights=[build_weight()])

    assert await list_values(client, "weights", "kg") == []


@pytest.mark.parametrize("weights", [[build_weight()], [build_weight(kg=72)], []])
async def test_entry_that_the_user_edited_keeps_the_edit(client, clock, weights):
    entry = await import_weight(client)
    clock.set_time("2027-01-10T13:00:00Z")
    await client.put_entry("weights", entry["id"], kg=68, source="apple_health")

    await post_samples(client, weights=[*weights, OLDER_WEIGHT])

    assert await list_values(client, "weights", "kg") == [68, 71]


async def test_edit_at_the_source_updates_the_entry(client):
    await import_weight(client)

    await post_samples(client, weights=[build_weight(kg=72)])

    assert await list_values(client, "weights", "kg") == [72]


async def test_importing_device_follows_a_deletion(client):
    await import_weight(client)

    await post_samples(client, weights=[OLDER_WEIGHT])

    assert await list_values(client, "weights", "kg") == [71]


async def test_other_device_follows_no_deletion(client):
    await import_weight(client)

    await post_samples(client, PHONE_B, weights=[OLDER_WEIGHT])

    assert await list_values(client, "weights", "kg") == [70.2, 71]


async def test_empty_read_deletes_nothing(client):
    await import_weight(client)

    await post_samples(client, weights=[], workouts=[build_run()])

    assert await list_values(client, "weights", "kg") == [70.2]


async def test_sample_before_the_read_range_is_not_deleted(client):
    await post_samples(client, weights=[OLDER_WEIGHT])

    await post_samples(client, start_at="2027-01-06T00:00:00Z", weights=[build_weight()])

    assert await list_values(client, "weights", "kg") == [70.2, 71]


@pytest.mark.parametrize(("device_id", "expected_kg"), [(PHONE_A, [70.2, 71]), (PHONE_B, [71])])
async def test_only_the_importing_device_restores_a_removed_sample(client, device_id, expected_kg):
    await import_weight(client)
    await post_samples(client, weights=[OLDER_WEIGHT])

    await post_samples(client, device_id, weights=[build_weight(), OLDER_WEIGHT])

    assert await list_values(client, "weights", "kg") == expected_kg


@pytest.mark.parametrize("fields", [{"kg": 4.5}, {"at": "2027-01-11T07:00:00Z"}])
async def test_invalid_sample_is_skipped_without_its_batch(client, fields):
    await post_samples(client, weights=[build_weight(**fields), OLDER_WEIGHT])

    assert await list_values(client, "weights", "kg") == [71]


async def test_oversized_batch_is_rejected(client):
    batch = {"deviceId": PHONE_A, "source": "apple_health", "startAt": "2026-12-12T00:00:00Z"}
    weights = [build_weight()] * (MAX_HEALTH_SAMPLES + 1)

    response = await client.post("/health-samples", json=batch | {"weights": weights})

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("setting", "collection"), [("weightTracking", "weights"), ("workoutTracking", "workouts")]
)
async def test_hidden_topic_is_not_imported(client, setting, collection):
    await client.patch("/account", json={setting: False})

    await post_samples(client, weights=[build_weight()], workouts=[build_run()])

    assert await client.list_records(collection) == []


async def test_sample_before_the_day_start_belongs_to_the_previous_date(client, clock):
    await client.patch("/account", json={"dayStartHour": 4})
    clock.set_time("2027-01-13T12:00:00Z")

    await post_samples(client, workouts=[build_run(at="2027-01-13T01:00:00Z")])

    assert await list_values(client, "workouts", "localDate") == ["2027-01-12"]


async def test_export_names_the_source(client):
    await import_weight(client)

    [row] = (await client.get_json("/account/export"))["tables"]["weightEntries"]

    assert row["source"] == "apple_health"


async def test_two_accounts_import_the_same_sample_separately(client, create_client):
    other_client = await create_client()
    await import_weight(client)

    await post_samples(other_client, weights=[build_weight()])

    assert await list_values(other_client, "weights", "kg") == [70.2]


async def test_simultaneous_reads_by_two_devices_add_one_entry(client):
    await asyncio.gather(
        post_samples(client, PHONE_A, workouts=[build_run()]),
        post_samples(client, PHONE_B, workouts=[build_run("copy")]),
    )

    assert await list_values(client, "workouts", "durationMin") == [30]
