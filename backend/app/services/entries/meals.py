from uuid import UUID

from app.models.entries import MealEntry
from app.schemas.entries import MealWrite
from app.services.context import UserContext
from app.services.entries.entries import build_entry_values
from app.services.entries.meal_values import build_meal_values
from app.services.foods.food_corrections import record_corrections
from app.services.sync.records import save_record


async def save_meal(context: UserContext, entry_id: UUID, write: MealWrite) -> MealEntry:
    values = build_entry_values(context, write, write.eaten_at) | build_meal_values(write)
    meal = await save_record(context, MealEntry, entry_id, values)
    await record_corrections(context, meal)
    return meal
