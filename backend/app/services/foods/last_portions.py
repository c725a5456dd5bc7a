"""Finds the portion in which the user last ate a food."""

from collections.abc import Sequence
from datetime import timedelta

from app.models.entries import MealEntry
from app.schemas.entries import MealItemRead
from app.services.context import UserContext
from app.services.foods.food_corrections import build_item_key
from app.services.sync.records import select_records

MAX_PORTION_AGE = timedelta(days=90)
MAX_MEAL_COUNT = 300


async def list_recent_items(context: UserContext) -> list[MealItemRead]:
    """Return the items of the user's recent meals, last eaten first."""
    item_lists = await context.session.scalars(
        select_records(context, MealEntry)
        .where(~MealEntry.is_draft, MealEntry.local_date >= context.today - MAX_PORTION_AGE)
        .order_by(MealEntry.eaten_at.desc(), MealEntry.revision.desc())
        .limit(MAX_MEAL_COUNT)
        .with_only_columns(MealEntry.items)
    )
    return [MealItemRead.model_validate(item) for items in item_lists for item in items]


def find_last_item(
    recent_items: Sequence[MealItemRead], name: str, food_id: str | None
) -> MealItemRead | None:
    """Return the first of `recent_items` that has the display name or the catalog food."""
    key = build_item_key(name)
    for item in recent_items:
        if (food_id and item.food_id == food_id) or build_item_key(item.name) == key:
            return item
    return None
