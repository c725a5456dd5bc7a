"""Stores the values that a user stated for a food, to reuse when they name it again."""

from collections.abc import Iterable

from sqlalchemy import and_, bindparam
from sqlalchemy.dialects.postgresql import insert

from app.db.base import JsonObject
from app.domain.entries.entries import NutritionSource
from app.domain.foods.food_names import build_name_key
from app.domain.limits import MAX_NAME_LENGTH
from app.models.entries import MealEntry
from app.models.food_corrections import FoodCorrection
from app.schemas.entries import MealItemRead
from app.services.context import UserContext
from app.services.prebuilt_queries import fetch_user_rows, prebuild_record_query

_IS_SOURCE_MEAL = and_(
    FoodCorrection.user_id == MealEntry.user_id, FoodCorrection.meal_id == MealEntry.id
)
_CORRECTIONS_QUERY = (
    prebuild_record_query(MealEntry)
    .join(FoodCorrection, _IS_SOURCE_MEAL)
    .where(FoodCorrection.name_key.in_(bindparam("name_keys")))
    .with_only_columns(FoodCorrection.name_key, MealEntry.items)
)


async def record_corrections(context: UserContext, meal: MealEntry) -> None:
    """Index the stated items of `meal` by name, unless a newer meal states the same name."""
    name_keys = _index_stated_items(meal.items)
    if not name_keys or meal.is_draft:
        return
    correction = {"meal_id": meal.id, "corrected_at": meal.updated_at}
    upsert = insert(FoodCorrection).on_conflict_do_update(
        index_elements=[FoodCorrection.user_id, FoodCorrection.name_key],
        set_=correction,
        where=FoodCorrection.corrected_at <= meal.updated_at,
    )
    rows = [{"user_id": context.user.id, "name_key": key, **correction} for key in name_keys]
    await context.session.execute(upsert.values(rows))


async def find_corrections(context: UserContext, names: Iterable[str]) -> dict[str, MealItemRead]:
    """Return the corrected item of each of `names` that has one."""
    keys_by_name = {name: build_item_key(name) for name in names}
    rows = await fetch_user_rows(context, _CORRECTIONS_QUERY, name_keys=list(keys_by_name.values()))
    items_by_key = {key: _index_stated_items(items).get(key) for key, items in rows}
    return {
        name: MealItemRead.model_validate(item)
        for name, key in keys_by_name.items()
        if (item := items_by_key.get(key))
    }


def _index_stated_items(items: list[JsonObject]) -> dict[str, JsonObject]:
    return {
        build_item_key(item["name"]): item
        for item in items
        if item["nutrition_source"] == NutritionSource.STATED
    }


def build_item_key(name: str) -> str:
    """Normalisation empties a name of symbols and can lengthen another past the index's limit."""
    return build_name_key(name)[:MAX_NAME_LENGTH] or ascii(name)[:MAX_NAME_LENGTH]
