"""Builds batches for `POST /health-samples`. The test clock starts at noon on January 10."""

from datetime import datetime, timedelta

PHONE_A = "00000000-0000-4000-8000-00000000000a"
PHONE_B = "00000000-0000-4000-8000-00000000000b"


def build_weight(sample_id="weight", at="2027-01-10T07:00:00Z", kg=70.2):
    return {"id": sample_id, "at": at, "kg": kg}


def build_run(sample_id="run", at="2027-01-10T07:00:00Z", minutes=30, **fields):
    end_at = datetime.fromisoformat(at) + timedelta(minutes=minutes)
    times = {"at": at, "endAt": end_at.isoformat(), "durationMin": minutes}
    return {"id": sample_id, "activityId": "running", **times, **fields}


async def post_samples(client, device_id=PHONE_A, start_at="2026-12-12T00:00:00Z", **lists):
    batch = {"deviceId": device_id, "source": "apple_health", "startAt": start_at, **lists}
    (await client.post("/health-samples", json=batch)).raise_for_status()


async def list_values(client, collection, field):
    """Return `field` of each entry that is not deleted, sorted."""
    records = await client.list_records(collection)
    return sorted(record[field] for record in records if record["deletedAt"] is None)
