import asyncio
from datetime import date

import pytest

from app.domain.sync.records import Collection, derive_daily_id
from app.services.coach.scheduler import RETRY_INTERVAL, claim_due_jobs

LATE_EVENING = "2027-01-10T22:30Z"


@pytest.mark.parametrize("instant", ["2027-01-10T21:00Z", "2027-01-11T09:00Z"])
@pytest.mark.parametrize("login", [{"tier": "pro"}, {"tier": "promax", "has_ai_consent": False}])
async def test_user_without_coaching_is_not_enqueued(create_client, runtime, clock, login, instant):
    await (await create_client(**login)).put_entry("water")
    clock.set_time(instant)

    assert await claim_due_jobs(runtime) == []


@pytest.mark.parametrize("instant", ["2027-01-20T09:00Z", "2027-01-20T21:00Z"])
async def test_inactive_subscriber_is_not_enqueued(subscriber, runtime, clock, instant):
    clock.set_time(instant)

    assert await claim_due_jobs(runtime) == []


async def test_expired_subscriber_is_not_enqueued(subscriber, runtime, clock, open_context):
    async with open_context(subscriber.user_id) as context:
        context.user.tier_expires_at = context.now
    clock.set_time(LATE_EVENING)

    assert await claim_due_jobs(runtime) == []


async def test_steps_and_drafts_are_not_entries(create_client, runtime, clock):
    client = await create_client(tier="promax")
    day_id = derive_daily_id(client.user_id, Collection.HEALTH_DAYS, date(2027, 1, 10))
    health_day = {"date": "2027-01-10", "steps": 8000, "sleepMin": None}
    (await client.put_record("/health-days", day_id, **health_day)).raise_for_status()
    (await client.put_entry("meals", isDraft=True)).raise_for_status()
    clock.set_time(LATE_EVENING)

    assert await claim_due_jobs(runtime) == []


async def test_overlapping_passes_claim_a_job_once(subscriber, runtime, clock):
    clock.set_time(LATE_EVENING)

    first, second = await asyncio.gather(claim_due_jobs(runtime), claim_due_jobs(runtime))

    assert len(first + second) == 1


async def test_lost_task_is_claimed_again(subscriber, runtime, clock):
    clock.set_time(LATE_EVENING)
    [key] = await claim_due_jobs(runtime)

    clock.now += RETRY_INTERVAL

    assert await claim_due_jobs(runtime) == [key]


async def test_finished_job_is_not_claimed_again(subscriber, runtime, clock, run_due_jobs):
    await run_due_jobs("2027-01-10T21:00Z")

    clock.advance_time(minutes=45)

    assert await claim_due_jobs(runtime) == []


async def test_next_pass_continues_after_a_full_batch(create_client, runtime, clock):
    for _ in range(3):
        await (await create_client(tier="promax")).put_entry("water")
    clock.set_time(LATE_EVENING)

    batches = [await claim_due_jobs(runtime, batch_size=2) for _ in range(3)]

    assert [len(batch) for batch in batches] == [2, 1, 0]
