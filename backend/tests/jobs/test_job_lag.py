from datetime import timedelta

from app.services.coach.job_lag import measure_job_lag
from app.services.coach.scheduler import claim_due_jobs


async def test_lag_is_the_age_of_the_oldest_unclaimed_job(subscriber, runtime, clock):
    clock.set_time("2027-01-10T21:00Z")
    await claim_due_jobs(runtime, batch_size=0)

    clock.advance_time(minutes=3)

    assert await measure_job_lag(runtime) == timedelta(minutes=3)


async def test_finished_jobs_have_no_lag(subscriber, runtime, run_due_jobs, clock):
    await run_due_jobs("2027-01-10T21:00Z")

    clock.advance_time(minutes=30)

    assert await measure_job_lag(runtime) == timedelta()
