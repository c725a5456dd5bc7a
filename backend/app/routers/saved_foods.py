from uuid import UUID

from fastapi import APIRouter

from app.models.saved_foods import SavedFood
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.saved_foods import SavedFoodRead, SavedFoodWrite
from app.services.foods import saved_foods
from app.services.sync.records import delete_record

router = APIRouter(prefix="/saved-foods", tags=["foods"])


@router.put("/{id}")
async def save_food(context: Context, id: UUID, body: SavedFoodWrite) -> SavedFoodRead:
    return SavedFoodRead.model_validate(await saved_foods.save_food(context, id, body))


@router.delete("/{id}")
async def delete_food(context: Context, id: UUID, version: DeletionVersion = None) -> SavedFoodRead:
    return SavedFoodRead.model_validate(await delete_record(context, SavedFood, id, version))
