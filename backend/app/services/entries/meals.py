from uuid import UUID

from app.domain.entries.entries import EntrySource, NutritionSource, infer_meal_type
from app.domain.foods.nutrition import Nutrition
from app.domain.local_time import get_local_datetime
from app.models.entries import MealEntry
from app.schemas.entries import MealFields, MealItem, MealItemRead, MealWrite
from app.services.context import UserContext
from app.services.entries.entries import build_entry_values
from app.services.foods.food_corrections import record_corrections
from app.services.sync.records import save_record


async def save_meal(context: UserContext, entry_id: UUID, write: MealWrite) -> MealEntry:
    values = build_entry_values(context, write, write.eaten_at)
    wall_time = get_local_datetime(write.eaten_at, write.timezone).time()
    values["meal_type"] = write.meal_type or infer_meal_type(wall_time)
    values["items"] = [item.model_dump() for item in _reconcile_items(write)]
    meal = await save_record(context, MealEntry, entry_id, values)
    await record_corrections(context, meal)
    return meal


def get_nutrition(source: MealItemRead | MealFields) -> Nutrition:
    return Nutrition(**source.model_dump(include=set(Nutrition._fields)))


def _reconcile_items(write: MealWrite) -> list[MealItem]:
    """A total that differs from the meal's only item is the user's own value for that item."""
    stated_fields = get_nutrition(write)._asdict() | {"nutrition_source": NutritionSource.STATED}
    if not write.items and write.source != EntrySource.FORM:
        # Chat always writes items, so this is an edit that replaces them with a total.
        return [MealItem(name=write.description, **stated_fields)]
    if len(write.items) == 1 and abs(write.items[0].kcal - write.kcal) >= 1:
        return [write.items[0].model_copy(update=stated_fields)]
    return write.items
