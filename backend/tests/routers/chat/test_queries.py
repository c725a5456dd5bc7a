"""Today is Sunday, 10 January 2027, and the week starts on Monday."""

import pytest

from app.domain.preferences import Locale
from app.domain.queries.queries import Aggregation, QueryMetric
from app.services.queries.queries import answer_query
from tests.fakes.answers import build_water_answer
from tests.routers.chat.query_data import RANGE_DASH, log_entry, log_run


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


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


async def test_lower_count_is_worded_as_fewer(client, ask):
    await log_entry(client, "water", "2026-11-30", glasses=8)
    await log_entry(client, "water", "2026-12-01", glasses=5)

    assert (await ask("water", range="last_month"))["note"] == "3 glasses fewer than November"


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


@pytest.fixture
async def weight_change_card(client, ask):
    for day, kg in [("2026-12-30", 70), ("2027-01-01", 69), ("2027-01-09", 68.8)]:
        await log_entry(client, "weights", day, kg=kg)
    return await ask("weight", range="this_month", aggregation="change")


async def test_weight_change_chart_starts_with_the_range(weight_change_card):
    assert weight_change_card["chart"]["points"][0]["label"] == "Jan 1"


async def test_weight_change_chart_spans_the_change(weight_change_card):
    [first, *_, last] = weight_change_card["chart"]["points"]

    assert last["value"] - first["value"] == pytest.approx(weight_change_card["value"])


async def test_draft_is_not_counted(client, ask):
    await log_entry(client, "workouts", "2027-01-09", distanceKm=5, isDraft=True)

    assert (await ask("distance"))["value"] is None


async def test_query_reads_the_writes_of_its_own_message(ask):
    assert (await ask("water", build_water_answer(glasses=3)))["value"] == 3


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
