"""Derives a meal's columns without database access, for forms, chat and imports."""

from typing import Any

from pydantic import ValidationError

from app.domain.entries.entries import infer_meal_type
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_datetime
from app.schemas.entries import MealWrite
from app.services.foods.meal_items import build_item_fields, dump_totals, list_meal_items


def build_meal_values(write: MealWrite) -> dict[str, Any]:
    """Return the fields of `write`, with its meal type and items that add up to its totals."""
    try:
        items = list_meal_items(write)
    except ValidationError as error:
        message = "Scaling the items to kcal puts a nutrient out of range."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="kcal") from error
    wall_time = get_local_datetime(write.eaten_at, write.timezone).time()
    return {
        **write.model_dump(exclude={"items"}),
        **build_item_fields(items),
        **dump_totals(write),
        "meal_type": write.meal_type or infer_meal_type(wall_time),
        "items": [item.model_dump() for item in items],
    }
