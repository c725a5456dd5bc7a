"""Rows that were stored before an input bound was tightened."""

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import update

from app.models.cycle import CycleEntry
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.models.goals import Goal
from app.models.health_days import HealthDaily
from app.models.promises import DailyPromise
from tests.sample_records import create_sample_records


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


@pytest.fixture
def update_stored_rows(client, open_context):
    async def update_stored_rows(model, **values):
        await create_sample_records(client, open_context)
        async with open_context(client.user_id) as context:
            statement = update(model).where(model.user_id == client.user_id).values(values)
            await context.session.execute(statement)

    return update_stored_rows


@pytest.mark.parametrize(
    ("collection", "model", "column", "value"),
    [
        ("meals", MealEntry, "kcal", 9000),
        ("workouts", WorkoutEntry, "duration_min", 2000),
        ("water", WaterEntry, "glasses", 50),
        ("weights", WeightEntry, "kg", 20),
        ("fasts", FastSession, "timezone", "Removed/Zone"),
        ("cycleDays", CycleEntry, "note", "n" * 600),
        ("promises", DailyPromise, "title", "t" * 300),
        ("goals", Goal, "target", 200_000),
        ("healthDays", HealthDaily, "steps", 300_000),
    ],
    ids=lambda value: str(value)[:12],
)
async def test_row_outside_the_input_bounds_syncs(
    client, update_stored_rows, collection, model, column, value
):
    await update_stored_rows(model, **{column: value})

    [record] = await client.list_records(collection)

    assert record[to_camel(column)] == value


async def test_meal_item_outside_the_input_bounds_syncs(client, update_stored_rows):
    item = {"name": "Stew", "grams": 9000, "kcal": 9000, "nutrition_source": "stated"}
    await update_stored_rows(MealEntry, items=[item])

    [meal] = await client.list_records("meals")

    assert meal["items"][0]["grams"] == 9000
