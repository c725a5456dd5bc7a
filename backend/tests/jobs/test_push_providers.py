"""The job runner with the production push adapters, against loopback servers."""

from dataclasses import replace

import pytest

from app.domain.account.devices import DevicePlatform
from tests.coach_steps import register_device
from tests.fakes.apns_server import ApnsServer, build_rejection
from tests.fakes.fcm_server import FcmServer

REPORT_TIME = "2027-01-10T21:00Z"
QUIET_TIME = "2027-01-10T23:00Z"
QUIET_HOURS_END = "2027-01-11T08:00Z"


@pytest.fixture
def apns():
    return ApnsServer()


@pytest.fixture
def fcm():
    return FcmServer()


@pytest.fixture
async def runtime(runtime, apns, fcm, tmp_path):
    async with apns.connect_sender(tmp_path) as ios, fcm.connect_sender(tmp_path) as android:
        senders = {DevicePlatform.IOS: ios, DevicePlatform.ANDROID: android}
        yield replace(runtime, push_senders=senders)


@pytest.fixture
async def iphone(subscriber):
    await register_device(subscriber, "ios-token", "ios")
    return subscriber


@pytest.fixture
async def android_phone(subscriber, create_client):
    client = await create_client((await subscriber.get_json("/account"))["email"], tier="promax")
    await register_device(client, "android-token", "android")
    return client


async def test_waiting_push_skips_only_the_device_that_signed_out(
    iphone, android_phone, run_due_jobs, apns, fcm
):
    await run_due_jobs(QUIET_TIME, "report")
    await iphone.post("/auth/sign-out")

    await run_due_jobs(QUIET_HOURS_END, "report")

    assert (len(apns.bodies), len(fcm.messages)) == (0, 1)


async def test_waiting_push_is_dropped_with_its_account(
    iphone, android_phone, run_due_jobs, apns, fcm
):
    await run_due_jobs(QUIET_TIME, "report")
    await iphone.delete("/account")

    await run_due_jobs(QUIET_HOURS_END, "report")

    assert (apns.bodies, fcm.messages) == ([], [])


async def test_failed_push_is_not_retried_after_sign_out(android_phone, run_due_jobs, fcm):
    fcm.responses = [(503, "")]
    await run_due_jobs(REPORT_TIME, "report")
    await android_phone.post("/auth/sign-out")

    await run_due_jobs("2027-01-10T21:30Z", "report")

    assert len(fcm.messages) == 1


@pytest.mark.parametrize(("minute", "expected_count"), [(14, 1), (15, 2)])
async def test_apns_server_error_is_retried_after_15_minutes(
    iphone, run_due_jobs, apns, minute, expected_count
):
    apns.responses = [build_rejection(503, "ServiceUnavailable")]
    await run_due_jobs(REPORT_TIME, "report")

    await run_due_jobs(f"2027-01-10T21:{minute}Z", "report")

    assert len(apns.bodies) == expected_count


@pytest.mark.parametrize(("minute", "expected_count"), [(19, 1), (20, 2)])
async def test_fcm_is_retried_after_its_retry_after(
    android_phone, run_due_jobs, fcm, minute, expected_count
):
    fcm.responses = [(429, "")]
    fcm.response_headers = {"Retry-After": "1200"}
    await run_due_jobs(REPORT_TIME, "report")

    await run_due_jobs(f"2027-01-10T21:{minute}Z", "report")

    assert len(fcm.messages) == expected_count


async def test_bad_device_token_is_not_retried(iphone, run_due_jobs, apns):
    apns.responses = [build_rejection(400, "BadDeviceToken")]
    await run_due_jobs(REPORT_TIME, "report")

    await run_due_jobs("2027-01-10T21:30Z", "report")

    assert len(apns.bodies) == 1


async def test_bad_device_token_gets_the_next_push(iphone, run_due_jobs, apns):
    apns.responses = [build_rejection(400, "BadDeviceToken")]
    await run_due_jobs("2027-01-10T17:00Z")

    await run_due_jobs(REPORT_TIME, "report")

    assert [body["body"]["kind"] for body in apns.bodies] == ["coach_message", "report"]
