from datetime import date, timedelta

import pytest
from sqlalchemy import event


@pytest.fixture
def get_stats(client):
    async def get_stats(period, day="2027-01-10"):
        return await client.get_json("/stats", period=period, date=day)

    return get_stats


async def put_entry_on(client, day, collection, **fields):
    time_field = "eatenAt" if collection == "meals" else "at"
    response = await client.put_entry(collection, **{time_field: f"{day}T09:00:00Z"}, **fields)
    response.raise_for_status()


def list_metric(stats, name):
    return [day[name] for day in stats["days"]]


@pytest.mark.parametrize(("region", "start_date"), [("ES", "2027-01-04"), ("US", "2027-01-10")])
async def test_week_starts_on_the_first_weekday_of_the_region(create_client, region, start_date):
    client = await create_client(region=region)

    assert (await client.get_json("/stats", period="week"))["startDate"] == start_date


async def test_week_starts_on_the_first_weekday_of_the_phone(client):
    await client.patch("/account", json={"firstWeekday": 6})

    assert (await client.get_json("/stats", period="week"))["startDate"] == "2027-01-09"


async def test_date_defaults_to_the_local_today(create_client):
    client = await create_client(timezone="Pacific/Auckland")

    assert (await client.get_json("/stats"))["startDate"] == "2027-01-11"


@pytest.mark.parametrize("query", [{"period": "decade"}, {"date": "0001-01-01"}])
async def test_invalid_query_is_rejected(client, query):
    assert (await client.get("/stats", params=query)).json()["code"] == "validation_failed"


async def test_day_without_entries_is_null(client, get_stats):
    await put_entry_on(client, "2027-01-05", "meals", kcal=600)

    assert list_metric(await get_stats("week"), "kcalIn") == [None, 600] + [None] * 5


async def test_steps_add_no_calories_out(client, get_stats):
    await client.put_entry("workouts", kcalBurned=280)
    await client.put_record("/health-days", date="2027-01-10", steps=8000)

    [day] = (await get_stats("day"))["days"]

    assert (day["kcalOut"], day["steps"]) == (280, 8000)


async def test_each_day_has_the_target_in_force_on_it(client, clock, get_stats):
    for day, glasses in [("2026-11-01", 5), ("2026-12-01", 6), ("2027-01-06", 10)]:
        clock.set_time(f"{day}T09:00:00Z")
        await client.patch("/profile", json={"waterTargetGlasses": glasses})

    assert list_metric(await get_stats("week"), "waterTargetGlasses") == [6, 6] + [10] * 5


async def test_day_before_sign_up_has_the_targets_set_at_sign_up(client, get_stats):
    await client.patch("/profile", json={"waterTargetGlasses": 6})

    assert list_metric(await get_stats("day", "2027-01-05"), "waterTargetGlasses") == [6]


async def test_first_target_set_after_sign_up_changes_no_earlier_day(client, clock, get_stats):
    clock.set_time("2027-01-12T09:00:00Z")

    await client.patch("/profile", json={"waterTargetGlasses": 6})

    assert list_metric(await get_stats("week", "2027-01-12"), "waterTargetGlasses")[0] == 8


async def test_previous_period_is_averaged_over_its_logged_days(client, get_stats):
    for day, glasses in [("2026-12-27", 1), ("2026-12-28", 4), ("2027-01-03", 7)]:
        await put_entry_on(client, day, "water", glasses=glasses)

    assert (await get_stats("week"))["previousAverages"]["glasses"] == 5.5


async def test_month_takes_as_many_statements_as_a_week(app, get_stats):
    engine = app.state.runtime.autocommit_session_factory.kw["bind"].sync_engine
    executions = []
    event.listen(engine, "before_cursor_execute", lambda *arguments: executions.append(arguments))

    await get_stats("week")
    week_statement_count = len(executions)
    executions.clear()
    await get_stats("month")

    assert len(executions) == week_statement_count


class TestWeight:
    async def test_trend_includes_days_before_the_period(self, client, get_stats):
        await put_entry_on(client, "2027-01-04", "weights", kg=66)
        await put_entry_on(client, "2027-01-10", "weights", kg=65)

        assert list_metric(await get_stats("day"), "weightTrendKg") == [65.5]

    async def test_trend_stops_at_today(self, client, get_stats):
        await client.put_entry("weights", kg=65)

        assert list_metric(await get_stats("month"), "weightTrendKg")[9:11] == [65, None]

    async def test_change_of_a_day_covers_one_week(self, client, get_stats):
        await put_entry_on(client, "2027-01-03", "weights", kg=66)
        await put_entry_on(client, "2027-01-10", "weights", kg=65.5)

        assert (await get_stats("day"))["weightChangeKg"] == -0.5

    @pytest.mark.parametrize("days", [["2027-01-09", "2027-01-10"], ["2027-01-04"]])
    async def test_too_few_days_give_no_change(self, client, get_stats, days):
        for day in days:
            await put_entry_on(client, day, "weights", kg=70)

        assert (await get_stats("day"))["weightChangeKg"] is None

    async def test_progress_starts_at_the_weight_when_the_goal_was_set(self, client, get_stats):
        await put_entry_on(client, "2026-12-15", "weights", kg=90)
        await put_entry_on(client, "2027-01-09", "weights", kg=70)

        (await client.patch("/profile", json={"goalWeightKg": 78})).raise_for_status()

        goal = (await get_stats("day"))["weightGoal"]
        assert (goal["direction"], goal["remainingKg"]) == ("gain", 8)

    async def test_progress_starts_at_the_profile_start_weight(self, client, get_stats):
        await client.put_entry("weights", kg=65)

        goal = (await get_stats("week"))["weightGoal"]

        assert (goal["startKg"], goal["goalKg"], goal["progress"]) == (68, 64, 0.75)


class TestHistoryWindow:
    async def test_days_before_the_last_30_are_locked(self, get_stats):
        stats = await get_stats("month", "2026-12-01")

        assert list_metric(stats, "isLocked") == [True] * 11 + [False] * 20

    @pytest.mark.parametrize(
        ("period", "day"),
        [
            ("day", "2026-12-05"),
            ("week", "2026-12-05"),
            ("week", "2026-12-12"),
            ("month", "2026-12-05"),
            ("month", "2027-01-10"),
        ],
    )
    async def test_locked_entries_do_not_change_the_response(self, client, get_stats, period, day):
        empty_stats = await get_stats(period, day)

        for collection in ("meals", "workouts", "water", "weights"):
            await put_entry_on(client, "2026-12-05", collection)

        assert await get_stats(period, day) == empty_stats

    async def test_locked_weight_counts_toward_an_unlocked_trend_point(self, client, get_stats):
        await put_entry_on(client, "2026-12-11", "weights", kg=67)
        await put_entry_on(client, "2026-12-12", "weights", kg=66)

        trend = list_metric(await get_stats("week", "2026-12-12"), "weightTrendKg")

        assert trend == [None] * 5 + [66.5, 66.5]

    async def test_pro_max_sees_old_days(self, create_client):
        client = await create_client(tier="promax")
        await put_entry_on(client, "2020-03-01", "water", glasses=4)

        assert list_metric(await client.get_json("/stats", date="2020-03-01"), "glasses") == [4]


class TestStreak:
    async def test_unlogged_today_does_not_end_it(self, client, get_stats):
        await put_entry_on(client, "2027-01-08", "meals")
        await put_entry_on(client, "2027-01-09", "weights")

        assert (await get_stats("day"))["streak"] == {"dayCount": 2, "isCapped": False}

    async def test_unlogged_yesterday_ends_it(self, client, get_stats):
        await put_entry_on(client, "2027-01-08", "water")
        await put_entry_on(client, "2027-01-10", "water")

        assert (await get_stats("day"))["streak"]["dayCount"] == 1

    async def test_draft_does_not_count(self, client, get_stats):
        await client.put_entry("water", isDraft=True)

        assert (await get_stats("day"))["streak"]["dayCount"] == 0

    async def test_counting_stops_at_one_year(self, client, get_stats):
        for days_ago in range(367):
            await put_entry_on(client, date(2027, 1, 10) - timedelta(days=days_ago), "water")

        assert (await get_stats("day"))["streak"] == {"dayCount": 365, "isCapped": True}


async def test_year_is_compared_with_the_year_before(create_client):
    client = await create_client(tier="promax")
    await put_entry_on(client, "2026-03-05", "meals", kcal=1800)

    stats = await client.get_json("/stats", period="year")

    assert (len(stats["days"]), stats["previousAverages"]["kcalIn"]) == (365, 1800)
