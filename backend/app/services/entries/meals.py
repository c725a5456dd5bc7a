from uuid import UUID

from pydantic import ValidationError

from app.domain.entries.entries import infer_meal_type
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_datetime
from app.models.entries import MealEntry
from app.schemas.entries import MealWrite
from app.services.context import UserContext
from app.services.entries.entries import build_entry_values
from app.services.foods.food_corrections import record_corrections
from app.services.foods.meal_items import build_item_fields, dump_totals, list_meal_items
from app.services.sync.records import save_record


async def save_meal(context: UserContext, entry_id: UUID, write: MealWrite) -> MealEntry:
    """Store the totals that `write` has, and items that add up to them."""
    try:
        items = list_meal_items(write)
    except ValidationError as error:
        message = "Scaling the items to kcal puts a nutrient out of range."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="kcal") from error
    wall_time = get_local_datetime(write.eaten_at, write.timezone).time()
    values = {
        **build_entry_values(context, write, write.eaten_at),
        **build_item_fields(items),
        **dump_totals(write),
        "meal_type": write.meal_type or infer_meal_type(wall_time),
        "items": [item.model_dump() for item in items],
    }
    meal = await save_record(context, MealEntry, entry_id, values)
    await record_corrections(context, meal)
    return meal
