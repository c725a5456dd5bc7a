"""Remembers the values that a user gave for a food, to reuse when they name it again."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from app.db.base import Base, JsonObject
from app.domain.entries.entries import NutritionSource
from app.domain.foods.food_names import build_name_key
from app.domain.limits import MAX_NAME_LENGTH
from app.models.entries import MealEntry
from app.models.food_corrections import FoodCorrection
from app.schemas.entries import MealItemRead
from app.services.context import UserContext

_corrections = Base.metadata.tables[FoodCorrection.__tablename__]
_insertion = insert(_corrections)
_UPSERT_CORRECTION = _insertion.on_conflict_do_update(
    constraint=_corrections.primary_key,
    set_={name: _insertion.excluded[name] for name in ("meal_id", "corrected_at")},
    where=_corrections.c.corrected_at <= _insertion.excluded.corrected_at,
)
_CORRECTED_MEALS_QUERY = select(FoodCorrection.name_key, MealEntry.items).where(
    FoodCorrection.user_id == bindparam("user_id"),
    FoodCorrection.name_key == any_(bindparam("name_keys", type_=ARRAY(Text))),
    MealEntry.user_id == FoodCorrection.user_id,
    MealEntry.id == FoodCorrection.meal_id,
    MealEntry.deleted_at.is_(None),
)


async def record_corrections(context: UserContext, meal: MealEntry) -> None:
    """Index the stated items of `meal`. A meal without any costs no statement."""
    name_keys = _index_stated_items(meal.items)
    if name_keys and not meal.is_draft:
        row = {"user_id": context.user.id, "meal_id": meal.id, "corrected_at": meal.updated_at}
        rows = [row | {"name_key": name_key} for name_key in name_keys]
        await context.session.execute(_UPSERT_CORRECTION, rows)


async def find_corrections(context: UserContext, names: Iterable[str]) -> dict[str, MealItemRead]:
    """Return the corrected item of each of `names` that has one."""
    keys_by_name = {name: _build_correction_key(name) for name in names}
    parameters = {"user_id": context.user.id, "name_keys": list(keys_by_name.values())}
    rows = await context.session.execute(_CORRECTED_MEALS_QUERY, parameters)
    items_by_key = {key: _index_stated_items(items).get(key) for key, items in rows}
    return {
        name: MealItemRead.model_validate(item)
        for name, key in keys_by_name.items()
        if (item := items_by_key.get(key))
    }


def _index_stated_items(items: list[JsonObject]) -> dict[str, JsonObject]:
    return {
        _build_correction_key(item["name"]): item
        for item in items
        if item["nutrition_source"] == NutritionSource.STATED
    }


def _build_correction_key(name: str) -> str:
    """Normalisation empties a name of symbols and can lengthen another past the index's limit."""
    return build_name_key(name)[:MAX_NAME_LENGTH] or ascii(name)[:MAX_NAME_LENGTH]
