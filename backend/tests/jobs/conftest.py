"""The clock starts on 2027-01-10 at 12:00 UTC."""

import pytest

from app.domain.account.devices import DevicePlatform
from app.services.coach.job_runner import run_job
from app.services.coach.runtime import WorkerRuntime
from app.services.coach.scheduler import claim_due_jobs
from tests.fakes.coach_model import CoachModel
from tests.fakes.push import RecordingPushSender


@pytest.fixture
def coach_model():
    return CoachModel()


@pytest.fixture
def push_sender(clock):
    return RecordingPushSender(clock)


@pytest.fixture
def runtime(app, clock, coach_model, push_sender):
    """A worker that has credentials only for iOS."""
    session_factory = app.state.runtime.session_factory
    return WorkerRuntime(session_factory, clock, coach_model, {DevicePlatform.IOS: push_sender})


@pytest.fixture
def run_due_jobs(runtime, clock):
    """Return a function that moves the clock to `instant`, and runs the due jobs of `kinds`."""

    async def run_due_jobs(instant, *kinds):
        clock.set_time(instant)
        for key in await claim_due_jobs(runtime):
            if not kinds or key.kind in kinds:
                await run_job(runtime, key)

    return run_due_jobs


@pytest.fixture
async def subscriber(create_client):
    """A consenting Pro Max user in UTC, with one glass of water on January 10."""
    client = await create_client(tier="promax")
    await client.put_entry("water")
    return client
