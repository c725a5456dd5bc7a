from uuid import UUID

from app.domain.entries import infer_meal_type
from app.domain.local_time import get_local_datetime
from app.models.entries import MealEntry
from app.schemas.entries import MealWrite
from app.services.context import UserContext
from app.services.entries import build_entry_values
from app.services.records import save_record


async def save_meal(context: UserContext, entry_id: UUID, write: MealWrite) -> MealEntry:
    values = build_entry_values(context, write, write.eaten_at)
    wall_time = get_local_datetime(write.eaten_at, write.timezone).time()
    values["meal_type"] = write.meal_type or infer_meal_type(wall_time)
    return await save_record(context, MealEntry, entry_id, values)
