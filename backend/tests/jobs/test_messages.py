from datetime import date
from uuid import uuid4

import pytest

from app.domain.sync.records import Collection, derive_daily_id
from app.locales.coach import REMINDER_TEXTS
from app.services.chat.memories import save_fact
from app.services.coach.message_job import save_coach_message
from tests.coach_steps import list_coach_messages, withdraw_consent
from tests.goal_steps import create_goal

EVENING = "2027-01-10T17:00Z"
RECAP_EVENING = "2027-01-16T19:00Z"


async def test_model_words_the_occasion_that_code_picked(subscriber, run_due_jobs, coach_model):
    await run_due_jobs(EVENING)

    [message] = await list_coach_messages(subscriber)
    assert coach_model.contexts[0]["occasion"] == {"topic": "low_water", "value": 1, "target": 8}
    assert (message["text"], message["actions"]) == ("Worded by the model.", ["add_glass"])


async def test_coach_is_silent_without_an_occasion(subscriber, run_due_jobs):
    await subscriber.put_entry("water", glasses=6)

    await run_due_jobs(EVENING)

    assert await list_coach_messages(subscriber) == []


async def test_unchecked_promise_is_an_occasion(subscriber, run_due_jobs, coach_model):
    promise = {"title": "Stretch", "time": "15:00", "repeatDays": [], "startDate": "2027-01-10"}
    response = await subscriber.put_record("/promises", **promise, alarm=False, mission="none")
    response.raise_for_status()

    await run_due_jobs(EVENING)

    assert coach_model.contexts[0]["occasion"] == {"topic": "promise_overdue", "subject": "Stretch"}


@pytest.mark.parametrize("fields", [{"isAnyTime": True}, {"timesPerWeek": 3}])
async def test_flexible_promise_is_never_overdue(subscriber, run_due_jobs, coach_model, fields):
    promise = {"title": "Stretch", "time": "15:00", "repeatDays": [7], "startDate": "2027-01-10"}
    (await subscriber.put_record("/promises", **promise, **fields)).raise_for_status()

    await run_due_jobs(EVENING)

    assert coach_model.contexts[0]["occasion"]["topic"] == "low_water"


async def test_fact_is_followed_up_after_two_days(
    subscriber, run_due_jobs, coach_model, open_context
):
    async with open_context(subscriber.user_id) as context:
        await save_fact(context, "Left knee aches", uuid4())

    await run_due_jobs("2027-01-12T09:00Z")

    assert coach_model.contexts[0]["occasion"]["subject"] == "Left knee aches"


@pytest.mark.parametrize(
    "login", [{"tier": "basic"}, {"tier": "pro"}, {"tier": "promax", "has_ai_consent": False}]
)
async def test_reminder_is_a_template_without_coaching(
    create_client, run_due_jobs, coach_model, login
):
    client = await create_client(locale="ko", **login)
    await create_goal(client)

    await run_due_jobs(RECAP_EVENING)

    [message] = await list_coach_messages(client)
    assert message["text"] == REMINDER_TEXTS["recap_due"]["ko"]
    assert coach_model.contexts == []


async def test_answer_that_arrives_in_quiet_hours_is_dropped(
    subscriber, run_due_jobs, coach_model, clock
):
    async def delay_answer():
        clock.advance_time(minutes=1)

    coach_model.on_request = delay_answer
    await run_due_jobs("2027-01-10T21:59Z", "evening_message")

    assert len(coach_model.contexts) == 1
    assert await list_coach_messages(subscriber) == []


async def test_consent_is_checked_again_at_commit(subscriber, run_due_jobs, coach_model):
    coach_model.on_request = lambda: withdraw_consent(subscriber)

    await run_due_jobs(EVENING)

    assert await list_coach_messages(subscriber) == []


async def test_message_is_retried_within_its_window(subscriber, run_due_jobs, coach_model):
    coach_model.is_available = False
    await run_due_jobs(EVENING)
    coach_model.is_available = True

    await run_due_jobs("2027-01-10T17:05Z")

    assert len(await list_coach_messages(subscriber)) == 1


async def test_cap_counts_every_message_of_the_local_day(subscriber, run_due_jobs, open_context):
    async with open_context(subscriber.user_id) as context:
        await save_coach_message(context, "inactivity", "First")
        await save_coach_message(context, "short_sleep", "Second")

    await run_due_jobs(EVENING)

    assert len(await list_coach_messages(subscriber)) == 2


async def test_promise_missed_after_an_earlier_message_is_noticed(
    subscriber, run_due_jobs, coach_model
):
    promise = {"title": "Stretch", "time": "18:00", "repeatDays": []}
    (await subscriber.put_record("/promises", **promise)).raise_for_status()
    await run_due_jobs(EVENING)

    await run_due_jobs("2027-01-10T19:00Z")

    topics = [context["occasion"]["topic"] for context in coach_model.contexts]
    assert topics == ["low_water", "promise_overdue"]


async def test_short_sleep_that_arrives_after_9_is_noticed(subscriber, run_due_jobs, coach_model):
    await run_due_jobs("2027-01-11T09:00Z", "morning_message")
    day_id = derive_daily_id(subscriber.user_id, Collection.HEALTH_DAYS, date(2027, 1, 11))
    health_day = {"date": "2027-01-11", "steps": None, "sleepMin": 300}
    (await subscriber.put_record("/health-days", day_id, **health_day)).raise_for_status()

    await run_due_jobs("2027-01-11T09:30Z", "morning_message")

    assert coach_model.contexts[0]["occasion"] == {"topic": "short_sleep"}
