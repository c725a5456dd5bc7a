import pytest

from tests.health_samples import PHONE_B, build_run, build_weight, list_values, post_samples
from tests.import_requests import import_file

TYPED_ENTRY_CASES = [
    ("weights", {"kg": 70}, 1),
    ("weights", {"kg": 71.5}, 2),
    ("weights", {"kg": 70.2, "at": "2027-01-09T07:00:00Z"}, 2),
    ("workouts", {"activity": "Jogging", "durationMin": 35}, 1),
    ("workouts", {"durationMin": None, "distanceKm": 5}, 1),
    ("workouts", {"durationMin": 60, "at": "2027-01-10T07:10:00Z"}, 1),
    ("workouts", {"durationMin": 60}, 2),
    ("workouts", {"activity": "Yoga"}, 2),
    ("workouts", {"at": "2027-01-09T07:00:00Z"}, 2),
]
SAMPLES = {"weights": [build_weight()], "workouts": [build_run(distanceKm=5.2)]}
COPIED_RUN = build_run("copy", "2027-01-10T07:02:00Z", minutes=27, activityId=None)
EARLIER_RUN = build_run("earlier", "2027-01-10T05:00:00Z")
MATCHING_FIELDS = {"weights": {"kg": 70}, "workouts": {}}


async def travel_to_previous_date(client):
    """In this time zone, the samples' 07:00 UTC is on January 9."""
    (await client.patch("/account", json={"timezone": "America/Los_Angeles"})).raise_for_status()


@pytest.mark.parametrize(("collection", "fields", "expected_count"), TYPED_ENTRY_CASES)
async def test_typed_first_and_read_later(client, collection, fields, expected_count):
    await client.put_entry(collection, **fields)

    await post_samples(client, **SAMPLES)

    expected_sources = ["apple_health", "form"][-expected_count:]
    assert await list_values(client, collection, "source") == expected_sources


@pytest.mark.parametrize(("collection", "fields", "expected_count"), TYPED_ENTRY_CASES)
async def test_read_first_and_typed_later(client, collection, fields, expected_count):
    await post_samples(client, **SAMPLES)

    await client.put_entry(collection, **fields)

    expected_sources = ["apple_health", "form"][-expected_count:]
    assert await list_values(client, collection, "source") == expected_sources


async def test_replaced_sample_is_not_imported_again(client):
    await post_samples(client, **SAMPLES)
    await client.put_entry("workouts")

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["form"]


async def test_replaced_sample_returns_after_an_undo(client):
    await post_samples(client, **SAMPLES)
    typed = (await client.put_entry("workouts")).json()
    await client.delete(f"/entries/workouts/{typed['id']}")

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["apple_health"]


async def test_replaced_sample_returns_if_the_typed_entry_moves_to_another_date(client):
    await post_samples(client, **SAMPLES)
    typed = (await client.put_entry("workouts")).json()
    await client.put_entry("workouts", typed["id"], at="2027-01-09T12:00:00Z")

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["apple_health", "form"]


async def test_sample_is_imported_once_the_entry_that_was_typed_first_is_deleted(client):
    typed = (await client.put_entry("workouts")).json()
    await post_samples(client, **SAMPLES)
    await client.delete(f"/entries/workouts/{typed['id']}")

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["apple_health"]


async def test_sample_is_imported_once_the_entry_that_was_typed_first_moves(client):
    typed = (await client.put_entry("workouts")).json()
    await post_samples(client, **SAMPLES)
    await client.put_entry("workouts", typed["id"], at="2027-01-09T12:00:00Z")

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["apple_health", "form"]


@pytest.mark.parametrize("collection", ["weights", "workouts"])
async def test_replaced_sample_stays_replaced_in_another_time_zone(client, collection):
    await post_samples(client, **SAMPLES)
    await client.put_entry(collection, **MATCHING_FIELDS[collection])
    await travel_to_previous_date(client)

    await post_samples(client, **SAMPLES)

    assert await list_values(client, collection, "source") == ["form"]


@pytest.mark.parametrize("collection", ["weights", "workouts"])
async def test_first_read_in_another_time_zone_matches_the_typed_entry(client, collection):
    await client.put_entry(collection, **MATCHING_FIELDS[collection])
    await travel_to_previous_date(client)

    await post_samples(client, **SAMPLES)

    assert await list_values(client, collection, "source") == ["form"]


async def test_draft_replaces_nothing(client):
    await post_samples(client, **SAMPLES)

    await client.put_entry("workouts", isDraft=True)

    assert await list_values(client, "workouts", "source") == ["apple_health", "form"]


async def test_typed_workout_covers_only_one_sample(client):
    await client.put_entry("workouts")

    await post_samples(client, workouts=[EARLIER_RUN, build_run()])

    assert await list_values(client, "workouts", "source") == ["apple_health", "form"]


async def test_saving_a_typed_workout_again_replaces_no_second_sample(client):
    await post_samples(client, workouts=[EARLIER_RUN, build_run()])
    typed = (await client.put_entry("workouts")).json()

    await client.put_entry("workouts", typed["id"], durationMin=31)

    assert await list_values(client, "workouts", "source") == ["apple_health", "form"]


async def test_workout_from_two_apps_keeps_the_copy_with_a_distance(client):
    await post_samples(client, workouts=[COPIED_RUN, build_run(distanceKm=5.2)])

    assert await list_values(client, "workouts", "distanceKm") == [5.2]


async def test_workout_with_another_id_on_a_second_device_counts_once(client):
    await post_samples(client, workouts=[build_run()])

    await post_samples(client, PHONE_B, workouts=[COPIED_RUN])

    assert await list_values(client, "workouts", "durationMin") == [30]


async def test_late_copy_of_a_deleted_entry_is_not_imported(client):
    await post_samples(client, workouts=[build_run()])
    [entry] = await client.list_records("workouts")
    await client.delete(f"/entries/workouts/{entry['id']}")

    await post_samples(client, workouts=[build_run(), COPIED_RUN])

    assert await list_values(client, "workouts", "id") == []


async def test_copy_takes_over_when_the_source_deletes_the_original(client):
    await post_samples(client, workouts=[build_run(), COPIED_RUN])

    await post_samples(client, workouts=[COPIED_RUN])

    assert await list_values(client, "workouts", "durationMin") == [27]


@pytest.mark.parametrize(
    ("at", "kg", "expected_count"),
    [
        ("2027-01-10T07:00:20Z", 70.3, 1),
        ("2027-01-10T00:00:00Z", 70.2, 1),
        ("2027-01-10T11:00:00Z", 70.5, 2),
    ],
)
async def test_weight_from_two_apps_counts_once(client, at, kg, expected_count):
    await post_samples(client, weights=[build_weight(), build_weight("other", at, kg)])

    assert len(await list_values(client, "weights", "kg")) == expected_count


async def test_entries_restored_from_an_export_are_not_imported_again(client, create_client):
    await post_samples(client, **SAMPLES)
    new_client = await create_client()
    await import_file(new_client, await client.get_json("/account/export"))

    await post_samples(new_client, **SAMPLES)

    assert await list_values(new_client, "workouts", "source") == ["apple_health"]


async def test_entry_from_a_history_file_replaces_the_imported_one(client, create_client):
    source_client = await create_client()
    await source_client.put_entry("workouts")
    await post_samples(client, **SAMPLES)
    await import_file(client, await source_client.get_json("/account/export"))

    await post_samples(client, **SAMPLES)

    assert await list_values(client, "workouts", "source") == ["form"]
