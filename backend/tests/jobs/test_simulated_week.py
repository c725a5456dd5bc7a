"""Runs the schedule at every full local hour of a week, for a user who logs each day."""

from collections import Counter
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

import pytest

from app.domain.coach.coach_schedule import JobKind
from app.domain.local_time import get_local_datetime
from tests.coach_steps import list_coach_messages, register_device
from tests.goal_steps import create_goal

ENTRY_TIME = time(8)
REPORT_TIME = time(21)
MESSAGE_TIMES = {time(9), time(17), time(19)}


class Week(NamedTuple):
    timezone: str
    first_date: date

    @property
    def dates(self):
        return [self.first_date + timedelta(days=offset) for offset in range(7)]


@pytest.fixture(
    params=[
        pytest.param(Week("Asia/Seoul", date(2027, 3, 11)), id="seoul"),
        pytest.param(Week("Asia/Kathmandu", date(2027, 3, 11)), id="kathmandu_45_minute_offset"),
        pytest.param(Week("America/New_York", date(2027, 3, 11)), id="new_york_dst"),
        pytest.param(Week("Europe/Madrid", date(2027, 3, 25)), id="madrid_dst"),
    ]
)
def week(request):
    return request.param


@pytest.fixture
async def client_after_week(week, create_client, clock, run_due_jobs):
    """A Pro Max user who has set a goal and logged water on each date of `week`."""
    start_time = datetime.combine(week.first_date, time(7), ZoneInfo(week.timezone))
    clock.now = start_time.astimezone(UTC)
    client = await create_client(tier="promax", timezone=week.timezone)
    await register_device(client, "device-token")
    while (local_now := get_local_datetime(clock.now, week.timezone)).date() in week.dates:
        await run_due_jobs(clock.now.isoformat())
        if local_now.time() == ENTRY_TIME:
            await client.put_entry("water", timezone=week.timezone)
            if local_now.date() == week.first_date:
                await create_goal(client)
        clock.now += timedelta(hours=1)
    return client


def list_local_times(records, timezone):
    instants = sorted(datetime.fromisoformat(record["updatedAt"]) for record in records)
    return [get_local_datetime(instant, timezone) for instant in instants]


async def test_report_is_written_each_day_at_21(client_after_week, week):
    reports = await client_after_week.list_records("reports")

    report_times = [at.replace(tzinfo=None) for at in list_local_times(reports, week.timezone)]
    assert report_times == [datetime.combine(day, REPORT_TIME) for day in week.dates]


async def test_messages_are_written_when_their_occasion_arises(client_after_week, week):
    messages = await list_coach_messages(client_after_week)

    assert {at.time() for at in list_local_times(messages, week.timezone)} == MESSAGE_TIMES


async def test_daily_message_count_peaks_at_two(client_after_week, week):
    messages = await list_coach_messages(client_after_week)

    counts_by_date = Counter(at.date() for at in list_local_times(messages, week.timezone))
    assert max(counts_by_date.values()) == 2


async def test_users_in_two_timezones_get_only_their_own_push(
    create_client, run_due_jobs, push_sender
):
    for token, timezone in [("madrid", "Europe/Madrid"), ("new-york", "America/New_York")]:
        client = await create_client(tier="promax", timezone=timezone)
        await register_device(client, token)
        await client.put_entry("water", timezone=timezone)

    await run_due_jobs("2027-01-10T20:00:00+00:00", JobKind.REPORT)
    await run_due_jobs("2027-01-11T02:00:00+00:00", JobKind.REPORT)

    pushes = zip(push_sender.tokens, push_sender.times, strict=True)
    utc_hours = [(token, at.astimezone(UTC).hour) for token, at in pushes]
    assert utc_hours == [("madrid", 20), ("new-york", 2)]


async def test_each_record_is_pushed_once_when_written(client_after_week, week, push_sender):
    reports = await client_after_week.list_records("reports")
    messages = await list_coach_messages(client_after_week)

    assert push_sender.times == list_local_times(reports + messages, week.timezone)
