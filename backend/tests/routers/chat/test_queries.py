"""Today is Sunday, 10 January 2027, and the week starts on Monday."""

import pytest

from app.domain.preferences import Locale
from app.domain.queries.queries import Aggregation, QueryMetric
from app.services.queries.queries import answer_query
from tests.fakes.answers import build_water_answer

RANGE_DASH = "\N{THIN SPACE}–\N{THIN SPACE}"


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


@pytest.fixture
def ask(send_answer):
    async def ask(metric, *operations, **fields):
        records = await send_answer({"action": "query", "metric": metric, **fields}, *operations)
        return records["messages"][-1]["cards"][-1]

    return ask


async def log_entry(client, collection, day, **fields):
    time_field = "eatenAt" if collection == "meals" else "at"
    fields[time_field] = f"{day}T08:00:00Z"
    (await client.put_entry(collection, **fields)).raise_for_status()


async def log_run(client, day, km, activity="Running"):
    await log_entry(client, "workouts", day, activity=activity, distanceKm=km)


def build_item(name, kcal):
    return {"name": name, "kcal": kcal, "nutritionSource": "stated"}


async def test_distance_counts_only_the_filtered_activity_in_the_range(client, ask):
    await log_run(client, "2026-12-01", 5)
    await log_run(client, "2026-12-31", 3.2, activity="Jogging")
    await log_run(client, "2026-12-10", 20, activity="Cycling")
    await log_run(client, "2027-01-01", 7)

    card = await ask("distance", range="last_month", filter="running")

    assert (card["title"], card["figure"], card["caption"]) == (
        "Running · December",
        [{"value": "8.2", "unit": "km"}],
        "in 2 workouts",
    )


async def test_month_is_charted_by_week(client, ask):
    await log_run(client, "2026-12-07", 5)
    await log_run(client, "2026-12-08", 3)

    points = (await ask("distance", range="2026-12"))["chart"]["points"]

    assert [(point["label"], point["value"]) for point in points] == [
        ("Dec 1", 5), ("8", 3), ("15", None), ("22", None), ("29", None)
    ]  # fmt: skip


async def test_total_is_compared_with_the_period_before(client, ask):
    await log_run(client, "2026-11-30", 4)
    await log_run(client, "2026-12-01", 13.5)

    assert (await ask("distance", range="last_month"))["note"] == "9.5 km more than November"


async def test_unfinished_month_is_compared_with_as_many_days(client, ask):
    await log_run(client, "2026-12-10", 4)
    await log_run(client, "2026-12-11", 50)
    await log_run(client, "2027-01-02", 3)

    note = (await ask("distance", range="this_month"))["note"]

    assert note == f"1 km less than Dec 1{RANGE_DASH}10"


async def test_longest_run_is_one_workout_and_links_to_its_day(client, ask):
    await log_run(client, "2025-03-01", 8)
    await log_run(client, "2027-01-02", 5)
    await log_run(client, "2027-01-02", 6)

    card = await ask("distance", aggregation="max")

    assert (card["value"], card["link"]["date"]) == (8, "2025-03-01")


async def test_mean_skips_days_without_entries_as_stats_does(client, ask):
    await log_entry(client, "meals", "2026-12-28", kcal=1800)
    await log_entry(client, "meals", "2026-12-30", kcal=2100)
    stats = await client.get_json("/stats", period="week", date="2027-01-10")

    card = await ask("kcal", range="last_week", aggregation="mean")

    assert card["value"] == stats["previousAverages"]["kcalIn"] == 1950


async def test_weight_change_equals_that_of_stats(client, ask):
    for day, kg in [("2026-12-30", 70), ("2027-01-04", 69.4), ("2027-01-09", 68.8)]:
        await log_entry(client, "weights", day, kg=kg)
    stats = await client.get_json("/stats", period="month", date="2027-01-10")

    card = await ask("weight", range="this_month", aggregation="change")

    assert card["value"] == stats["weightChangeKg"] < 0


async def test_draft_is_not_counted(client, ask):
    await log_entry(client, "workouts", "2027-01-09", distanceKm=5, isDraft=True)

    assert (await ask("distance"))["value"] is None


async def test_query_reads_the_writes_of_its_own_message(ask):
    assert (await ask("water", build_water_answer(glasses=3)))["value"] == 3


async def test_food_filter_counts_only_the_matching_items(client, ask):
    items = [build_item("Boiled eggs", 140), build_item("Eggplant", 60)]
    await log_entry(client, "meals", "2027-01-10", kcal=200, items=items)

    assert (await ask("kcal", filter="egg"))["value"] == 140


async def test_meal_type_filter_counts_only_those_meals(client, ask):
    await log_entry(client, "meals", "2027-01-10", kcal=500, mealType="lunch")
    await log_entry(client, "meals", "2027-01-10", kcal=90, mealType="snack")

    assert (await ask("kcal", filter="Lunches"))["value"] == 500


async def test_generic_filter_excludes_nothing(client, ask):
    await log_run(client, "2027-01-09", 5)

    assert (await ask("workouts", filter="workouts"))["value"] == 1


async def test_last_meal_with_a_food_gives_its_date(client, ask):
    await log_entry(client, "meals", "2027-01-03", description="Pizza margherita")
    await log_entry(client, "meals", "2027-01-05")

    card = await ask("meals", aggregation="last", filter="pizza")

    assert card["figure"][0]["value"] == "Jan 3"


async def test_top_foods_merge_spellings(client, ask):
    for name in ("Rice", "eggs", "Egg"):
        await log_entry(client, "meals", "2027-01-09", description=name)

    rows = (await ask("top_foods"))["rows"]

    assert [row["valueText"] for row in rows] == ["2 times", "1 time"]


async def test_top_foods_omit_a_meal_that_is_named_by_its_type(client, ask):
    for name in ("Lunch", "Lunch", "Rice"):
        await log_entry(client, "meals", "2027-01-09", description=name, mealType="lunch")

    assert [row["label"] for row in (await ask("top_foods"))["rows"]] == ["Rice"]


async def test_entries_list_every_type_of_the_day(client, ask):
    for collection in ("meals", "workouts", "weights", "water", "water"):
        await log_entry(client, collection, "2027-01-05")

    rows = (await ask("entries", range="tuesday"))["rows"]

    assert {row["valueText"] for row in rows} == {"320 kcal", "30 min", "65 kg", "2 glasses"}


async def test_left_today_is_the_target_minus_the_meals(client, ask):
    await client.put_entry("meals", kcal=1278)

    assert (await ask("left_today"))["value"] == 722


async def test_active_fast_gives_the_elapsed_and_remaining_time(client, ask):
    await client.put_record(
        "/entries/fasts", plan="16:8", startAt="2027-01-09T22:30:00Z", timezone="UTC"
    )

    card = await ask("active_fast")

    assert (card["value"], card["note"]) == (810, "2 h 30 min left")


async def test_cycle_gives_the_estimated_start(client, ask):
    await client.put_record("/entries/cycle-days", date="2027-01-01", flow="medium")

    assert (await ask("cycle"))["figure"][0]["value"] == "Jan 29"


async def test_promises_count_the_due_days(client, ask):
    fields = {"title": "Stretch", "time": "07:00", "repeatDays": [1, 7], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields)

    card = await ask("promises", {"action": "complete", "name": "Stretch"}, range="this_week")

    assert card["figure"][0]["value"] == "1 / 2"


async def test_figure_is_in_the_users_units(client, ask):
    await client.patch("/account", json={"units": "imperial"})
    await client.put_entry("weights", kg=68)

    assert (await ask("weight"))["figure"] == [{"value": "149.9", "unit": "lb"}]


async def test_result_is_in_the_next_prompt(client, ask, read_next_context):
    await log_run(client, "2026-12-01", 5)
    await ask("distance", range="last_month")

    conversation = (await read_next_context())["conversation"]

    assert conversation[-1]["text"].endswith("Distance · December: 5 km in 1 workout")


async def test_range_without_entries_has_no_figure(ask):
    card = await ask("steps", range="last_week")

    assert (card["figure"], card["caption"]) == ([], "Nothing logged for this.")


@pytest.mark.parametrize(
    ("range_text", "expected_value"), [("2026-11", None), ("last_90_days", 3), ("all", 3)]
)
async def test_days_outside_the_history_window_are_locked(
    client, create_client, ask, range_text, expected_value
):
    await log_run(client, "2026-11-20", 5)
    await log_run(client, "2027-01-02", 3)
    await create_client((await client.get_json("/account"))["email"], tier="basic")

    card = await ask("distance", range=range_text)

    assert (card["hasLockedDays"], card["value"]) == (True, expected_value)


@pytest.mark.parametrize(
    ("range_text", "expected_label"),
    [
        ("all", f"Dec 12{RANGE_DASH}Jan 10"),
        ("2026-12", f"Dec 12{RANGE_DASH}31"),
        ("2026-11", "November"),
    ],
)
async def test_title_names_the_covered_dates_of_a_partly_locked_range(
    client, create_client, ask, range_text, expected_label
):
    await log_run(client, "2026-11-20", 5)
    await create_client((await client.get_json("/account"))["email"], tier="basic")

    card = await ask("distance", range=range_text)

    assert card["title"] == f"Distance · {expected_label}"


@pytest.mark.parametrize("locale", Locale)
async def test_every_metric_has_a_result_for_the_demo_account(create_client, open_context, locale):
    client = await create_client(tier="promax", has_history=True, locale=locale)
    await log_run(client, "2027-01-09", 5)

    async with open_context(client.user_id) as context:
        cards = [
            await answer_query(
                context, context.today, metric, range_text="last_30_days", aggregation=aggregation
            )
            for metric in QueryMetric
            for aggregation in Aggregation
        ]

    assert {card.metric for card in cards if card.value is None} <= {QueryMetric.ACTIVE_FAST}


async def test_run_without_a_distance_is_not_reported_as_absent(client, ask):
    await log_entry(client, "workouts", "2027-01-09", activity="Running", durationMin=30)

    card = await ask("distance", filter="running")

    assert card["caption"] == "No distance logged for this."


async def test_weekly_promise_counts_against_its_target(client, ask):
    fields = {"title": "Swim", "time": "07:00", "repeatDays": [], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields, timesPerWeek=3)

    card = await ask("promises", {"action": "complete", "name": "Swim"}, range="last_7_days")

    assert card["figure"][0]["value"] == "1 / 3"
