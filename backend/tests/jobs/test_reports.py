import asyncio

from app.domain.billing.tiers import Tier
from app.services.coach.job_runner import run_job
from app.services.coach.scheduler import claim_due_jobs
from tests.coach_steps import withdraw_consent
from tests.goal_steps import close_goal_set, create_goal
from tests.import_requests import build_food_file, import_file

REPORT_TIME = "2027-01-10T21:00Z"


async def list_report_dates(client):
    return [report["date"] for report in await client.list_records("reports")]


async def test_no_report_is_written_before_21(subscriber, run_due_jobs):
    await run_due_jobs("2027-01-10T20:59Z")

    assert await list_report_dates(subscriber) == []


async def test_report_has_the_models_wording(subscriber, run_due_jobs):
    await run_due_jobs(REPORT_TIME)

    [report] = await subscriber.list_records("reports")
    assert (report["body"], report["suggestion"]) == ("First.\n\nSecond.", "Take a walk.")


async def test_report_keeps_the_metrics_that_it_was_written_from(subscriber, run_due_jobs):
    await subscriber.put_entry("meals", kcal=263)
    await subscriber.put_entry("workouts", durationMin=30)
    await run_due_jobs(REPORT_TIME)

    await subscriber.put_entry("meals", kcal=500)

    [report] = await subscriber.list_records("reports")
    expected = {"kcalIn": 263, "workoutMin": 30, "glasses": 1, "fastingHours": None}
    assert report["figures"].items() >= expected.items()


async def test_report_has_a_card_in_the_chat(subscriber, run_due_jobs):
    await run_due_jobs(REPORT_TIME)

    [report] = await subscriber.list_records("reports")
    messages = await subscriber.list_records("messages")
    cards = [card for message in messages for card in message["cards"]]
    assert cards == [{"kind": "report", "reportId": report["id"]}]


async def test_report_is_not_an_ai_use(subscriber, run_due_jobs):
    await run_due_jobs(REPORT_TIME)

    assert await subscriber.get_remaining_ai_uses() == 200


async def test_first_entry_after_21_gets_a_report(create_client, run_due_jobs):
    client = await create_client(tier="promax")
    await run_due_jobs("2027-01-10T23:00Z")
    await client.put_entry("water")

    await run_due_jobs("2027-01-10T23:16Z")

    assert await list_report_dates(client) == ["2027-01-10"]


async def test_model_outage_of_two_days_only_delays_a_report(subscriber, run_due_jobs, coach_model):
    coach_model.is_available = False
    await run_due_jobs(REPORT_TIME)
    assert await list_report_dates(subscriber) == []
    coach_model.is_available = True

    await run_due_jobs("2027-01-12T23:00Z")

    assert await list_report_dates(subscriber) == ["2027-01-10"]


async def test_scheduler_outage_past_midnight_only_delays_a_report(subscriber, run_due_jobs):
    await run_due_jobs("2027-01-11T03:00Z")

    assert await list_report_dates(subscriber) == ["2027-01-10"]


async def test_duplicate_tasks_call_the_model_once(subscriber, runtime, clock, coach_model):
    clock.set_time("2027-01-10T22:00Z")
    [key] = await claim_due_jobs(runtime)

    await asyncio.gather(run_job(runtime, key), run_job(runtime, key))

    assert len(coach_model.contexts) == 1


async def test_worker_with_an_expired_lease_does_not_overwrite_the_report(
    subscriber, run_due_jobs, coach_model, clock
):
    async def run_second_worker():
        coach_model.on_request = None
        await run_due_jobs("2027-01-10T21:06Z", "report")
        clock.advance_time(minutes=1)

    coach_model.on_request = run_second_worker
    await run_due_jobs(REPORT_TIME, "report")

    [report] = await subscriber.list_records("reports")
    assert report["updatedAt"] == "2027-01-10T21:06:00.000Z"


async def test_no_connection_is_held_during_a_model_call(
    subscriber, run_due_jobs, runtime, coach_model
):
    connection_counts = []

    async def count_connections():
        connection_counts.append(runtime.session_factory.kw["bind"].pool.checkedout())

    coach_model.on_request = count_connections
    await run_due_jobs(REPORT_TIME, "report", "evening_message")

    assert connection_counts == [0, 0]


async def test_consent_is_checked_again_at_commit(subscriber, run_due_jobs, coach_model):
    coach_model.on_request = lambda: withdraw_consent(subscriber)

    await run_due_jobs(REPORT_TIME, "report")

    assert await list_report_dates(subscriber) == []


async def test_tier_is_checked_again_at_commit(subscriber, run_due_jobs, coach_model, open_context):
    async def downgrade_user():
        async with open_context(subscriber.user_id) as context:
            context.user.tier = Tier.PRO

    coach_model.on_request = downgrade_user
    await run_due_jobs(REPORT_TIME, "report")

    assert await list_report_dates(subscriber) == []


async def test_queued_job_sends_nothing_after_consent_is_withdrawn(
    subscriber, runtime, clock, coach_model
):
    clock.set_time("2027-01-10T22:00Z")
    [key] = await claim_due_jobs(runtime)
    await withdraw_consent(subscriber)

    await run_job(runtime, key)

    assert coach_model.contexts == []


async def test_report_waits_for_15_minutes_without_an_entry(subscriber, run_due_jobs, clock):
    clock.set_time("2027-01-10T22:30Z")
    await subscriber.put_entry("water")
    await run_due_jobs("2027-01-10T22:31Z")
    await subscriber.put_entry("water")

    await run_due_jobs("2027-01-10T22:47Z")

    [report] = await subscriber.list_records("reports")
    assert report["figures"]["glasses"] == 3


async def test_backfilled_day_gets_no_report(create_client, run_due_jobs):
    client = await create_client(tier="promax")
    await client.put_entry("water", at="2027-01-09T18:00Z")

    await run_due_jobs("2027-01-10T13:00Z")

    assert await list_report_dates(client) == []


async def test_imported_day_gets_no_report(create_client, run_due_jobs):
    client = await create_client(tier="promax")
    await import_file(client, build_food_file("2027-01-09,,Lunch,Rice,150 g,195,42,0,4"))

    await run_due_jobs("2027-01-10T13:00Z")

    assert await list_report_dates(client) == []


async def test_report_of_day_7_has_the_goals_of_a_closed_set(
    subscriber, run_due_jobs, clock, coach_model
):
    await create_goal(subscriber)
    clock.set_time("2027-01-16T19:00Z")
    await subscriber.put_entry("water", glasses=8)
    await close_goal_set(subscriber)

    await run_due_jobs("2027-01-16T21:00Z", "report")

    assert [goal["title"] for goal in coach_model.contexts[0]["goals"]] == ["Drink 8 glasses a day"]
