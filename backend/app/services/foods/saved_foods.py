from uuid import UUID

from pydantic.alias_generators import to_camel

from app.domain.errors import AppError, ErrorCode
from app.domain.foods.barcodes import normalize_barcode
from app.domain.foods.labels import find_impossible_field
from app.domain.foods.saved_foods import SavedFoodKind
from app.models.saved_foods import SavedFood
from app.schemas.saved_foods import FoodLabel, SavedFoodWrite
from app.services.context import UserContext
from app.services.sync.records import save_record


async def save_food(context: UserContext, food_id: UUID, write: SavedFoodWrite) -> SavedFood:
    _check_content(write)
    if write.label:
        _check_label(write.label)
    barcode = normalize_barcode(write.barcode) if write.barcode else None
    return await save_record(context, SavedFood, food_id, write.model_dump() | {"barcode": barcode})


def _check_content(write: SavedFoodWrite) -> None:
    needs_label = write.kind == SavedFoodKind.FOOD
    if needs_label != (write.label is not None):
        message = "label is required for the kind food, and not allowed for any other."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="label")
    if needs_label == bool(write.items):
        message = "items is required for the kinds meal and recipe, and not allowed for food."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="items")
    if write.kind == SavedFoodKind.RECIPE and not (write.serving_count or write.cooked_grams):
        message = "A recipe needs servingCount or cookedGrams."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="servingCount")


def _check_label(label: FoodLabel) -> None:
    if field := find_impossible_field(label.get_nutrition(), label.get_basis_grams()):
        message = f"label.{to_camel(field)} contradicts the label's weight or its other values."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field=to_camel(field))
