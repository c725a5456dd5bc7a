"""Runs the schedule at every full local hour of a week, for four users who log each day."""

from collections import Counter
from datetime import UTC, date, datetime, time, timedelta

import pytest

from app.domain.local_time import get_local_datetime
from tests.coach_steps import list_coach_messages, register_device
from tests.goal_steps import create_goal

TIMEZONES = ("Asia/Seoul", "Asia/Kathmandu", "Europe/Madrid", "America/New_York")
STEP = timedelta(minutes=15)
ENTRY_TIME = time(8)


def get_token(timezone):
    return timezone.replace("/", "-")


async def simulate_week(clients_by_timezone, dates, clock, run_due_jobs):
    end_time = datetime.combine(dates[-1] + timedelta(days=1), time(4), UTC)
    while clock.now < end_time:
        clock.now += STEP
        if any(get_local_datetime(clock.now, timezone).minute == 0 for timezone in TIMEZONES):
            await run_due_jobs(clock.now.isoformat())
        for timezone, client in clients_by_timezone.items():
            local_now = get_local_datetime(clock.now, timezone)
            if local_now.time() == ENTRY_TIME and local_now.date() in dates:
                await client.put_entry("water", timezone=timezone)
                if local_now.date() == dates[0]:
                    await create_goal(client)


@pytest.mark.parametrize(
    "first_date", [date(2027, 3, 11), date(2027, 3, 25)], ids=["new_york_dst", "madrid_dst"]
)
async def test_week_keeps_every_cap_and_hour(
    create_client, clock, run_due_jobs, push_sender, first_date
):
    dates = [first_date + timedelta(days=offset) for offset in range(7)]
    clock.now = datetime.combine(first_date - timedelta(days=1), time(22), UTC)
    clients = {zone: await create_client(tier="promax", timezone=zone) for zone in TIMEZONES}
    for timezone, client in clients.items():
        await register_device(client, get_token(timezone))

    await simulate_week(clients, dates, clock, run_due_jobs)

    for timezone, client in clients.items():
        reports = list_local_times(await client.list_records("reports"), timezone)
        assert [(at.date(), at.time()) for at in reports] == [(day, time(21)) for day in dates]

        messages = list_local_times(await list_coach_messages(client), timezone)
        assert {at.time() for at in messages} == {time(9), time(17)}
        assert max(Counter(at.date() for at in messages).values()) == 2

        pushes = zip(push_sender.tokens, push_sender.times, strict=True)
        push_times = [at for token, at in pushes if token == get_token(timezone)]
        assert push_times == sorted(reports + messages)


def list_local_times(records, timezone):
    instants = sorted(datetime.fromisoformat(record["updatedAt"]) for record in records)
    return [get_local_datetime(instant, timezone) for instant in instants]
