from typing import Annotated

from fastapi import APIRouter, Query

from app.domain.limits import MAX_NAME_LENGTH
from app.domain.preferences import Locale
from app.routers.dependencies import ReadOnlyContext
from app.schemas.foods import FoodRead, PortionRead
from app.services.foods import foods

router = APIRouter(tags=["catalogs"])


@router.get("/foods")
async def search_foods(
    context: ReadOnlyContext,
    query: Annotated[str, Query(max_length=MAX_NAME_LENGTH)],
    locale: Locale | None = None,
) -> list[FoodRead]:
    """`query` may be in any language. Names are in `locale`, by default the account's.

    Packaged products follow the catalog's foods, under their own names.
    """
    return await foods.search_foods(context.session, query, locale or context.user.locale)


@router.get("/foods/portions")
async def list_food_portions(
    context: ReadOnlyContext,
    food_id: Annotated[str, Query(alias="foodId", max_length=MAX_NAME_LENGTH)],
    locale: Locale | None = None,
) -> list[PortionRead]:
    """The household portions of a meal item's food. Empty if the catalog lacks `foodId`."""
    return foods.list_portions(food_id, locale or context.user.locale)
