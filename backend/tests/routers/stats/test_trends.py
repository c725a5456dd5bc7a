import pytest

from app.domain.stats.trends import TrendMetric
from tests.routers.stats.test_stats import put_entry_on


@pytest.fixture
async def pro_max_client(create_client):
    return await create_client(tier="promax", region="ES")


async def get_trend(client, metric, from_date=None, **query):
    from_query = {"from": from_date} if from_date else {}
    return await client.get_json(f"/trends/{metric}", **from_query, **query)


def list_points(trend, field="value"):
    return [(point["startDate"], point[field]) for point in trend["points"]]


@pytest.mark.parametrize("metric", TrendMetric)
async def test_metric_without_records_has_no_value(pro_max_client, metric):
    trend = await get_trend(pro_max_client, metric, "2026-01-01", to="2026-06-30")

    assert (trend["points"], trend["value"]) == ([], None)


async def test_missing_days_do_not_lower_the_mean(client):
    await put_entry_on(client, "2027-01-02", "meals", kcal=1000)
    await put_entry_on(client, "2027-01-08", "meals", kcal=2000)

    trend = await get_trend(client, "kcal", "2027-01-01")

    assert list_points(trend) == [("2027-01-02", 1000), ("2027-01-08", 2000)]
    assert (trend["value"], trend["dayCount"]) == (1500, 2)


async def test_six_months_have_a_daily_mean_per_week(pro_max_client):
    await put_entry_on(pro_max_client, "2026-11-03", "water", glasses=2)
    await put_entry_on(pro_max_client, "2026-11-03", "water", glasses=2)
    await put_entry_on(pro_max_client, "2026-11-08", "water", glasses=8)

    trend = await get_trend(pro_max_client, "water", "2026-07-11")

    assert list_points(trend) == [("2026-11-02", 6)]


async def test_workout_minutes_are_totalled(pro_max_client):
    await put_entry_on(pro_max_client, "2026-11-03", "workouts", durationMin=30)
    await put_entry_on(pro_max_client, "2026-11-20", "workouts", durationMin=45)

    trend = await get_trend(pro_max_client, "workout_minutes", "2026-01-11")

    assert list_points(trend) == [("2026-11-01", 75)]


async def test_range_defaults_to_the_first_value_and_today(pro_max_client):
    await put_entry_on(pro_max_client, "2019-05-17", "meals")

    trend = await get_trend(pro_max_client, "kcal")

    assert (trend["startDate"], trend["endDate"]) == ("2019-05-17", "2027-01-10")


@pytest.mark.parametrize("from_date", ["2026-10-11", None])
async def test_days_before_the_history_window_are_locked(client, from_date):
    await put_entry_on(client, "2026-12-11", "meals", kcal=3000)
    await put_entry_on(client, "2026-12-12", "meals", kcal=1000)

    trend = await get_trend(client, "kcal", from_date)

    assert trend["unlockedStartDate"] == "2026-12-12"
    assert list_points(trend) == [("2026-12-12", 1000)]


async def test_range_that_ends_before_the_history_window_has_no_weight(client):
    await put_entry_on(client, "2026-12-09", "weights", kg=70)

    trend = await get_trend(client, "weight", "2026-12-01", to="2026-12-10")

    assert (trend["points"], trend["value"]) == ([], None)


async def test_moving_average_reads_a_locked_weight(client):
    await put_entry_on(client, "2026-12-11", "weights", kg=70)
    await put_entry_on(client, "2026-12-12", "weights", kg=68)

    trend = await get_trend(client, "weight", "2026-12-01")

    assert list_points(trend, "movingAverage")[0] == ("2026-12-12", 69)


async def test_steady_loss_has_a_weekly_rate(client):
    for day, kg in {"2026-12-19": 73, "2026-12-26": 72, "2027-01-02": 71, "2027-01-09": 70}.items():
        await put_entry_on(client, day, "weights", kg=kg)

    trend = await get_trend(client, "weight", "2026-12-12", to="2027-01-09")

    assert trend["weight"]["weeklyRateKg"] == pytest.approx(-1)


async def test_measurement_has_its_last_value_and_change(client):
    await client.put_record("/entries/measurements", date="2027-01-02", waistCm=82)
    await client.put_record("/entries/measurements", date="2027-01-09", waistCm=80.5)

    trend = await get_trend(client, "waist")

    assert (trend["value"], trend["change"]) == (80.5, -1.5)


@pytest.mark.parametrize(
    "path",
    ["kcal?from=2027-01-05&to=2027-01-04", "kcal?from=2027-02-01", "kcal?from=0001-01-01", "mood"],
)
async def test_invalid_query_is_rejected(client, path):
    assert (await client.get(f"/trends/{path}")).json()["code"] == "validation_failed"
