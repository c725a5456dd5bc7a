from uuid import UUID

from app.domain.entries import NutritionSource, infer_meal_type
from app.domain.local_time import get_local_datetime
from app.domain.nutrition import Nutrition
from app.models.entries import MealEntry
from app.schemas.entries import MealItem, MealWrite
from app.services.context import UserContext
from app.services.entries import build_entry_values
from app.services.food_corrections import record_corrections
from app.services.records import save_record


async def save_meal(context: UserContext, entry_id: UUID, write: MealWrite) -> MealEntry:
    values = build_entry_values(context, write, write.eaten_at)
    wall_time = get_local_datetime(write.eaten_at, write.timezone).time()
    values["meal_type"] = write.meal_type or infer_meal_type(wall_time)
    values["items"] = [item.model_dump() for item in _reconcile_items(write)]
    meal = await save_record(context, MealEntry, entry_id, values)
    # Also on a replay, which thereby completes a request that failed between the two statements.
    await record_corrections(context, meal)
    return meal


def _reconcile_items(write: MealWrite) -> list[MealItem]:
    """A total that differs from the meal's only item is the user's own figure for that item."""
    if len(write.items) != 1 or abs(write.items[0].kcal - write.kcal) < 1:
        return write.items
    totals = write.model_dump(include=set(Nutrition._fields))
    return [write.items[0].model_copy(update=totals | {"nutrition_source": NutritionSource.STATED})]
