"""Finds the user's saved foods by the names that a message uses."""

import re
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from app.domain.foods.food_names import tokenize_name
from app.models.saved_foods import SavedFood
from app.schemas.saved_foods import SavedFoodRead
from app.services.context import UserContext
from app.services.foods.food_corrections import build_item_key
from app.services.prebuilt_queries import fetch_user_rows, prebuild_record_query
from app.services.sync.records import select_records

MAX_MENTIONED_FOODS = 5
MIN_MENTIONED_SHARE = 0.5
POSSESSIVE = re.compile(r"^((my|our|mis?|내|나의|제)\s+|私の|僕の|うちの)", re.IGNORECASE)

_NAMES_QUERY = (
    prebuild_record_query(SavedFood)
    .with_only_columns(SavedFood.id, SavedFood.name, SavedFood.brand)
    .order_by(SavedFood.revision.desc())
)


class SavedFoodName(NamedTuple):
    id: UUID
    name: str
    brand: str | None

    def list_spellings(self) -> list[str]:
        branded = [f"{self.brand} {self.name}", f"{self.name} {self.brand}"] if self.brand else []
        return [self.name, *branded]


async def list_mentioned_foods(context: UserContext, text: str) -> list[SavedFoodName]:
    """Return the foods that have the largest share of their name's tokens in `text`."""
    text_tokens = set(tokenize_name(text))

    def compute_share(spelling: str) -> float:
        tokens = set(tokenize_name(POSSESSIVE.sub("", spelling)))
        return len(tokens & text_tokens) / max(len(tokens), 1)

    foods = await _list_names(context)
    shares = {food: max(map(compute_share, food.list_spellings())) for food in foods}
    mentioned_foods = [food for food in foods if shares[food] >= MIN_MENTIONED_SHARE]
    return sorted(mentioned_foods, key=shares.__getitem__, reverse=True)[:MAX_MENTIONED_FOODS]


async def find_saved_foods(context: UserContext, names: Iterable[str]) -> dict[str, SavedFoodRead]:
    """Return the saved food of each of `names` that has one. "My granola" also finds "Granola"."""
    ids_by_key = {
        build_item_key(spelling): food.id
        for food in reversed(await _list_names(context))
        for spelling in food.list_spellings()
    }
    ids_by_name = {
        name: food_id
        for name in names
        if (
            food_id := ids_by_key.get(build_item_key(name))
            or ids_by_key.get(build_item_key(POSSESSIVE.sub("", name)))
        )
    }
    if not ids_by_name:
        return {}
    query = select_records(context, SavedFood).where(SavedFood.id.in_(ids_by_name.values()))
    foods_by_id = {food.id: food for food in await context.session.scalars(query)}
    return {
        name: SavedFoodRead.model_validate(foods_by_id[food_id])
        for name, food_id in ids_by_name.items()
        if food_id in foods_by_id
    }


async def _list_names(context: UserContext) -> list[SavedFoodName]:
    """The last changed food comes first."""
    return [SavedFoodName(*row) for row in await fetch_user_rows(context, _NAMES_QUERY)]
