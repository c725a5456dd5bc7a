from datetime import timedelta

import pytest

from app.domain.errors import AppError, ErrorCode
from app.integrations.push.sender import PushOutcome
from app.services.account.devices import list_devices
from app.services.coach.scheduler import claim_due_jobs
from tests.coach_steps import register_device

REPORT_TIME = "2027-01-10T21:00Z"


@pytest.fixture(autouse=True)
async def device(subscriber):
    (await register_device(subscriber)).raise_for_status()


async def test_message_push_has_no_content(run_due_jobs, push_sender):
    await run_due_jobs("2027-01-10T17:00Z")

    [push] = push_sender.messages
    assert (push.body, push.data) == ("There's a new message for you.", {"kind": "coach_message"})


async def test_report_push_names_its_report(subscriber, run_due_jobs, push_sender):
    await run_due_jobs(REPORT_TIME, "report")

    [report] = await subscriber.list_records("reports")
    assert push_sender.messages[0].data == {"kind": "report", "reportId": report["id"]}


async def test_push_expires_when_quiet_hours_start(run_due_jobs, push_sender):
    await run_due_jobs(REPORT_TIME, "report")

    assert push_sender.messages[0].time_to_live == timedelta(hours=1)


@pytest.mark.parametrize(
    ("setting", "remaining_kind"),
    [("coachNotifications", "report"), ("reportNotifications", "coach_message")],
)
async def test_setting_mutes_only_its_own_pushes(
    subscriber, run_due_jobs, push_sender, setting, remaining_kind
):
    await subscriber.patch("/account", json={setting: False})

    await run_due_jobs(REPORT_TIME)

    assert [push.data["kind"] for push in push_sender.messages] == [remaining_kind]


async def test_late_report_is_pushed_when_quiet_hours_end(run_due_jobs, push_sender, clock):
    await run_due_jobs("2027-01-10T23:00Z")
    await run_due_jobs("2027-01-11T07:59Z")

    await run_due_jobs("2027-01-11T08:00Z")

    assert push_sender.times == [clock.now]


async def test_report_that_was_read_is_not_pushed(subscriber, run_due_jobs, push_sender):
    await run_due_jobs("2027-01-10T23:00Z")
    [report] = await subscriber.list_records("reports")
    read_at = "2027-01-10T23:10:00Z"
    await subscriber.put_record("/reports", report["id"], readAt=read_at, updatedAt=read_at)

    await run_due_jobs("2027-01-11T08:00Z")

    assert push_sender.messages == []


async def test_retry_goes_only_to_the_device_that_failed(
    subscriber, create_client, run_due_jobs, push_sender
):
    email = (await subscriber.get_json("/account"))["email"]
    await register_device(await create_client(email, tier="promax"), "token-2")
    push_sender.results_by_token["token-1"] = AppError(ErrorCode.SERVICE_UNAVAILABLE, "HTTP 429")
    await run_due_jobs(REPORT_TIME, "report")
    push_sender.results_by_token.clear()

    await run_due_jobs("2027-01-10T21:05Z", "report")

    assert push_sender.tokens == ["token-2", "token-1"]


async def test_unregistered_token_is_deleted(subscriber, run_due_jobs, push_sender, open_context):
    push_sender.results_by_token["token-1"] = PushOutcome.TOKEN_UNREGISTERED

    await run_due_jobs(REPORT_TIME, "report")

    async with open_context(subscriber.user_id) as context:
        assert await list_devices(context) == []


async def test_platform_without_credentials_is_not_retried(
    subscriber, run_due_jobs, runtime, clock
):
    await register_device(subscriber, platform="android")
    await run_due_jobs(REPORT_TIME)

    clock.advance_time(minutes=10)

    assert await claim_due_jobs(runtime) == []
